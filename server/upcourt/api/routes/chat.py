from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from upcourt.api.authorization import GroupForMember, MembershipForMember
from upcourt.api.dependencies import RequestContext, TokenId
from upcourt.models.chat import Thread
from upcourt.schemas.base import RowId
from upcourt.schemas.chat import (
    ContactList,
    DirectThreadResponse,
    MessagePage,
    MessageQuery,
    MessageResponse,
    MuteRequest,
    ReadMarkerRequest,
    SendMessageRequest,
    ThreadList,
)
from upcourt.services.access import Access
from upcourt.services.chat import messages, thread_list, threads

router = APIRouter(tags=["chat"])


async def authorize_thread(
    thread_id: RowId, token_id: TokenId, context: RequestContext
) -> Access[Thread]:
    return await threads.load_thread_access(context, thread_id, token_id)


ThreadForParticipant = Annotated[Access[Thread], Depends(authorize_thread)]


@router.get("/groups/{group_id}/threads")
async def list_threads(access: GroupForMember, context: RequestContext) -> ThreadList:
    return await thread_list.list_threads(context, access.member)


@router.get("/groups/{group_id}/contacts")
async def list_contacts(access: GroupForMember, context: RequestContext) -> ContactList:
    return await thread_list.list_contacts(context, access.member)


@router.put("/members/{member_id}/thread")
async def open_direct_thread(
    access: MembershipForMember, context: RequestContext
) -> DirectThreadResponse:
    return await threads.open_direct_thread(context, access.member, access.resource)


@router.get("/threads/{thread_id}/messages")
async def list_messages(
    query: Annotated[MessageQuery, Query()], access: ThreadForParticipant, context: RequestContext
) -> MessagePage:
    return await messages.list_messages(context, access.resource, access.member, query)


@router.post("/threads/{thread_id}/messages", status_code=HTTPStatus.CREATED)
async def send_message(
    body: SendMessageRequest, access: ThreadForParticipant, context: RequestContext
) -> MessageResponse:
    return await messages.send_message(context, access.resource, access.member, body)


@router.put("/threads/{thread_id}/read-marker", status_code=HTTPStatus.NO_CONTENT)
async def mark_thread_read(
    body: ReadMarkerRequest, access: ThreadForParticipant, context: RequestContext
) -> None:
    await threads.mark_thread_read(context, access.resource, access.member, body.sequence)


@router.put("/threads/{thread_id}/mute", status_code=HTTPStatus.NO_CONTENT)
async def set_thread_muted(
    body: MuteRequest, access: ThreadForParticipant, context: RequestContext
) -> None:
    await threads.set_thread_muted(context, access.resource, access.member, is_muted=body.is_muted)
