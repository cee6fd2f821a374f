from http import HTTPStatus

from fastapi import APIRouter

from upcourt.api.authorization import GroupForCaptain
from upcourt.api.dependencies import ConfirmedCaller, RequestContext
from upcourt.schemas.base import RowId
from upcourt.schemas.groups import (
    GroupList,
    GroupOverview,
    GroupRequest,
    GroupResponse,
    JoinGroupRequest,
)
from upcourt.services.groups import group_list, groups, joining, overview

router = APIRouter(tags=["groups"])


@router.get("/groups")
async def list_groups(caller: ConfirmedCaller, context: RequestContext) -> GroupList:
    return await group_list.list_groups(context, caller.user_id)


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


@router.get("/groups/{group_id}/overview")
async def get_group_overview(access: GroupForCaptain, context: RequestContext) -> GroupOverview:
    return await overview.get_group_overview(context, access.resource.id)


@router.post("/groups/{group_id}/invite-code")
async def regenerate_invite_code(access: GroupForCaptain, context: RequestContext) -> GroupResponse:
    return await groups.regenerate_invite_code(context, access.resource, access.member)


@router.delete("/me/removal-notices/{group_id}", status_code=HTTPStatus.NO_CONTENT)
async def dismiss_removal_notice(
    group_id: RowId, caller: ConfirmedCaller, context: RequestContext
) -> None:
    await group_list.dismiss_removal_notice(context, caller.user_id, group_id)
