from http import HTTPStatus

from fastapi import APIRouter

from upcourt.api.authorization import GroupForCaptain
from upcourt.api.dependencies import ConfirmedCaller, RequestContext
from upcourt.schemas.groups import GroupList, GroupRequest, GroupResponse, JoinGroupRequest
from upcourt.services.groups import groups, joining

router = APIRouter(tags=["groups"])


@router.get("/groups")
async def list_groups(caller: ConfirmedCaller, context: RequestContext) -> GroupList:
    return await groups.list_groups(context, caller.user_id)


@router.post("/groups", status_code=HTTPStatus.CREATED)
async def create_group(
    body: GroupRequest, caller: ConfirmedCaller, context: RequestContext
) -> GroupResponse:
    return await groups.create_group(context, caller.user_id, body)


@router.post("/groups/join")
async def join_group(
    body: JoinGroupRequest, caller: ConfirmedCaller, context: RequestContext
) -> GroupResponse:
    return await joining.join_group(context, caller.user_id, body.code)


@router.put("/groups/{group_id}")
async def update_group(
    body: GroupRequest, access: GroupForCaptain, context: RequestContext
) -> GroupResponse:
    return groups.update_group(context, access.resource, access.member, body)
