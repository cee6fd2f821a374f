from fastapi import APIRouter

from upcourt.api.authorization import EventForCaptain
from upcourt.api.dependencies import RequestContext
from upcourt.schemas.notifications import EventMessageResponse
from upcourt.services.notifications import manual_messages

router = APIRouter(tags=["notifications"])


@router.post("/events/{event_id}/call-subs")
async def call_subs(access: EventForCaptain, context: RequestContext) -> EventMessageResponse:
    return await manual_messages.call_subs(context, access.resource)


@router.post("/events/{event_id}/remind")
async def remind_members(access: EventForCaptain, context: RequestContext) -> EventMessageResponse:
    return await manual_messages.remind_members(context, access.resource)
