"""Answering In or Out, for one event or for several in advance."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from upcourt.domain.enums import RsvpAnswer
from upcourt.errors import ConflictError
from upcourt.models.events import Event, Rsvp
from upcourt.models.groups import Membership
from upcourt.schemas.rsvps import AdvanceRsvpRequest, AdvanceRsvpResponse, RsvpRequest, RsvpStatus
from upcourt.services.access import load_access
from upcourt.services.context import Context
from upcourt.services.courts.spots import offer_open_slots, release_spot
from upcourt.services.locks import lock_event
from upcourt.services.schedule.event_checks import check_not_cancelled, check_not_started
from upcourt.services.schedule.event_summaries import load_event_summaries


async def answer_event(
    context: Context, event: Event, member: Membership, request: RsvpRequest
) -> RsvpStatus:
    submitted_at = _get_submission_time(context, request)
    await store_answer(context, event, member, request.answer, submitted_at)
    [summary] = await load_event_summaries(
        context, member, select(Event).where(Event.id == event.id)
    )
    return summary.my_rsvp


async def answer_in_advance(
    context: Context, user_id: int, request: AdvanceRsvpRequest
) -> AdvanceRsvpResponse:
    submitted_at = _get_submission_time(context, request)
    response = AdvanceRsvpResponse(applied_event_ids=[], skipped_event_ids=[])
    for event_id in sorted(set(request.event_ids)):
        access = await load_access(context, Event, event_id, user_id, joinedload(Event.series))
        try:
            await store_answer(
                context,
                access.resource,
                access.member,
                request.answer,
                submitted_at,
                is_advance=True,
            )
        except ConflictError:
            response.skipped_event_ids.append(event_id)
        else:
            response.applied_event_ids.append(event_id)
    return response


async def store_answer(
    context: Context,
    event: Event,
    member: Membership,
    answer: RsvpAnswer,
    submitted_at: datetime,
    *,
    is_advance: bool = False,
) -> None:
    """Store the answer of `member`, or change nothing and raise ConflictError."""
    await lock_event(context, event)
    rsvp = await context.db.get(Rsvp, (event.id, member.id))
    if rsvp and rsvp.answer is answer:
        rsvp.submitted_at = max(rsvp.submitted_at, submitted_at)
        rsvp.is_advance = is_advance
        return

    # Read after the lock, so that `answered_at` follows the order in which spots were given.
    current_time = context.get_current_time()
    check_not_cancelled(event)
    check_not_started(event, current_time)
    if rsvp is None:
        rsvp = Rsvp(event_id=event.id, member_id=member.id)
    elif submitted_at < rsvp.submitted_at:
        raise ConflictError("answer_outdated", "You’ve given a newer answer since then.")
    elif rsvp.answer is RsvpAnswer.IN:
        await release_spot(context, event, member.id)

    rsvp.answer = answer
    rsvp.is_advance = is_advance
    rsvp.answered_at = current_time
    rsvp.submitted_at = submitted_at
    context.db.add(rsvp)
    await offer_open_slots(context, event)
    context.mark_group_changed(event.group_id)


def _get_submission_time(context: Context, request: RsvpRequest) -> datetime:
    return context.get_current_time() - timedelta(milliseconds=request.age_ms)
