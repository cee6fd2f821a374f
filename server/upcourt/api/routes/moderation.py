from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends

from upcourt.api.authorization import GroupForCaptain, MembershipForMember, restrict_to_captains
from upcourt.api.dependencies import ConfirmedCaller, RequestContext, TokenId
from upcourt.models.chat import Message, Report
from upcourt.schemas.base import RowId
from upcourt.schemas.moderation import BlockedUserList, ReportList, ReportRequest
from upcourt.services.access import Access, load_access
from upcourt.services.chat import blocks, reporting, reports, threads

router = APIRouter(tags=["moderation"])


async def authorize_message(
    message_id: RowId, caller: ConfirmedCaller, context: RequestContext
) -> Access[Message]:
    # The message is looked up before its thread's access query, so `caller` checks the token first.
    return await threads.load_message_access(context, message_id, caller.token_id)


async def authorize_report(
    report_id: RowId, token_id: TokenId, context: RequestContext
) -> Access[Report]:
    return await load_access(context, Report, report_id, token_id)


MessageForParticipant = Annotated[Access[Message], Depends(authorize_message)]
ReportForCaptain = Annotated[Access[Report], Depends(restrict_to_captains(authorize_report))]


@router.put("/members/{member_id}/block", status_code=HTTPStatus.NO_CONTENT)
async def block_member(access: MembershipForMember, context: RequestContext) -> None:
    await blocks.block_member(context, access.member, access.resource)


@router.get("/me/blocks")
async def list_blocked_users(caller: ConfirmedCaller, context: RequestContext) -> BlockedUserList:
    return await blocks.list_blocked_users(context, caller.user_id)


@router.delete("/me/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(user_id: RowId, caller: ConfirmedCaller, context: RequestContext) -> None:
    await blocks.unblock_user(context, caller.user_id, user_id)


@router.post("/messages/{message_id}/reports", status_code=HTTPStatus.NO_CONTENT)
async def report_message(
    body: ReportRequest, access: MessageForParticipant, context: RequestContext
) -> None:
    await reporting.report_message(context, access.member, access.resource, body.reason)


@router.post("/members/{member_id}/reports", status_code=HTTPStatus.NO_CONTENT)
async def report_member(
    body: ReportRequest, access: MembershipForMember, context: RequestContext
) -> None:
    await reporting.report_member(context, access.member, access.resource.id, body.reason)


@router.get("/groups/{group_id}/reports")
async def list_reports(access: GroupForCaptain, context: RequestContext) -> ReportList:
    return await reports.list_reports(context, access.member)


@router.post("/reports/{report_id}/dismiss", status_code=HTTPStatus.NO_CONTENT)
async def dismiss_report(access: ReportForCaptain, context: RequestContext) -> None:
    await reports.dismiss_report(context, access.resource, access.member)


@router.post("/reports/{report_id}/remove-message", status_code=HTTPStatus.NO_CONTENT)
async def remove_reported_message(access: ReportForCaptain, context: RequestContext) -> None:
    await reports.remove_reported_message(context, access.resource, access.member)
