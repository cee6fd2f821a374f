from http import HTTPStatus

from fastapi import APIRouter

from upcourt.api.authorization import GroupForMember, MembershipForCaptain, MembershipForMember
from upcourt.api.dependencies import RequestContext
from upcourt.schemas.members import (
    InviteGuestRequest,
    MemberResponse,
    MergeGuestRequest,
    Roster,
    UpdateMemberRequest,
)
from upcourt.services.groups import guests, roster

router = APIRouter(tags=["members"])


@router.get("/groups/{group_id}/members")
async def list_members(access: GroupForMember, context: RequestContext) -> Roster:
    return await roster.list_members(context, access.member)


@router.patch("/members/{member_id}")
async def update_member(
    body: UpdateMemberRequest, access: MembershipForCaptain, context: RequestContext
) -> MemberResponse:
    return await roster.update_member(context, access.resource, access.member, body)


@router.delete("/members/{member_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_member(access: MembershipForMember, context: RequestContext) -> None:
    await roster.remove_member(context, access.resource, access.member)


@router.post("/members/{member_id}/invitation", status_code=HTTPStatus.NO_CONTENT)
async def invite_guest(
    body: InviteGuestRequest, access: MembershipForCaptain, context: RequestContext
) -> None:
    await guests.invite_guest(context, access.resource, access.member, body.email)


@router.post("/members/{member_id}/merge", status_code=HTTPStatus.NO_CONTENT)
async def merge_guest(
    body: MergeGuestRequest, access: MembershipForCaptain, context: RequestContext
) -> None:
    await guests.merge_guest(context, access.resource, access.member, body.member_id)
