from fastapi import APIRouter

from upcourt.api.authorization import EventForCaptain, EventForMember
from upcourt.api.dependencies import RequestContext, TokenId
from upcourt.models.events import Event
from upcourt.schemas.base import RowId
from upcourt.schemas.rsvps import AdvanceRsvpRequest, AdvanceRsvpResponse, RsvpRequest, RsvpStatus
from upcourt.services.access import load_access
from upcourt.services.schedule import rsvps

router = APIRouter(tags=["rsvps"])


@router.put("/events/{event_id}/rsvp")
async def answer_event(
    body: RsvpRequest, access: EventForMember, context: RequestContext
) -> RsvpStatus:
    return await rsvps.answer_event(context, access.resource, access.member, body)


@router.put("/events/{event_id}/rsvps/{member_id}")
async def answer_for_member(
    member_id: RowId, body: RsvpRequest, access: EventForCaptain, context: RequestContext
) -> RsvpStatus:
    return await rsvps.answer_for_member(context, access.resource, access.member, member_id, body)


@router.post("/rsvps/advance")
async def answer_in_advance(
    body: AdvanceRsvpRequest, token_id: TokenId, context: RequestContext
) -> AdvanceRsvpResponse:
    access = await load_access(context, Event, body.event_ids[0], token_id)
    return await rsvps.answer_in_advance(context, access.member, body)
