"""Answering In or Out, for one event or for several in advance."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import selectinload

from upcourt.domain.enums import RsvpAnswer
from upcourt.errors import ConflictError, MembershipRemovedError, NotFoundError
from upcourt.models.events import Event, Rsvp
from upcourt.models.groups import Membership
from upcourt.schemas.rsvps import (
    AdvanceRsvpRequest,
    AdvanceRsvpResponse,
    RsvpRequest,
    RsvpStatus,
    SkippedEvent,
)
from upcourt.services.context import Context
from upcourt.services.courts.spots import notify_displaced_member, offer_open_slots, release_spot
from upcourt.services.groups.members import is_active_member_of
from upcourt.services.locks import lock_event
from upcourt.services.schedule.event_checks import check_event_open
from upcourt.services.schedule.event_summaries import load_event_summary


@dataclass(frozen=True)
class Submission:
    member_id: int
    answer: RsvpAnswer
    submitted_at: datetime
    is_advance: bool
    is_by_captain: bool = False


# Has no row for a removed member, and one null row for a member who has not answered.
RSVPS_QUERY = (
    select(Rsvp)
    .outerjoin_from(
        Membership,
        Rsvp,
        and_(Rsvp.member_id == Membership.id, Rsvp.event_id.in_(bindparam("event_ids"))),
    )
    .where(Membership.id == bindparam("member_id"), Membership.removed_at.is_(None))
)

EVENTS_LOCK_QUERY = (
    select(Event)
    .where(Event.id.in_(bindparam("event_ids")), Event.group_id == bindparam("group_id"))
    .order_by(Event.id)
    .options(selectinload(Event.series))
    .with_for_update()
    .execution_options(populate_existing=True)
)


async def answer_event(
    context: Context, event: Event, member: Membership, request: RsvpRequest
) -> RsvpStatus:
    submitted_at = _get_submission_time(context, request)
    await store_answer(context, event, member, request.answer, submitted_at)
    return (await load_event_summary(context, event.id, member)).my_rsvp


async def answer_for_member(
    context: Context, event: Event, captain: Membership, member_id: int, request: RsvpRequest
) -> RsvpStatus:
    submitted_at = _get_submission_time(context, request)
    await lock_event(context, event)
    # Read after the lock, which a simultaneous removal of the member holds.
    member = await context.db.scalar(
        select(Membership).where(Membership.id == member_id, is_active_member_of(event.group_id))
    )
    if member is None:
        raise NotFoundError("That player is no longer in this group.")
    rsvps = await _load_rsvps(context, member, [event.id])
    submission = Submission(
        member.id,
        request.answer,
        submitted_at,
        is_advance=False,
        is_by_captain=member.id != captain.id,
    )
    await _apply_submission(context, event, rsvps.get(event.id), submission)
    return (await load_event_summary(context, event.id, member)).my_rsvp


async def answer_in_advance(
    context: Context, member: Membership, request: AdvanceRsvpRequest
) -> AdvanceRsvpResponse:
    """Answer for events of the group of `member`, and report those that refuse the answer."""
    submitted_at = _get_submission_time(context, request)
    events = await _lock_events(context, member.group_id, set(request.event_ids))
    rsvps = await _load_rsvps(context, member, request.event_ids)
    submission = Submission(member.id, request.answer, submitted_at, is_advance=True)
    response = AdvanceRsvpResponse(applied_event_ids=[], skipped_events=[])
    for event in events:
        try:
            check_event_open(event, context.get_current_time())
            await _apply_submission(context, event, rsvps.get(event.id), submission)
        except ConflictError as error:
            response.skipped_events.append(SkippedEvent(event_id=event.id, message=error.message))
        else:
            response.applied_event_ids.append(event.id)
    return response


async def store_answer(
    context: Context, event: Event, member: Membership, answer: RsvpAnswer, submitted_at: datetime
) -> None:
    """Store the answer of `member`, or change nothing and raise ConflictError."""
    await lock_event(context, event)
    rsvps = await _load_rsvps(context, member, [event.id])
    submission = Submission(member.id, answer, submitted_at, is_advance=False)
    await _apply_submission(context, event, rsvps.get(event.id), submission)


async def _load_rsvps(
    context: Context, member: Membership, event_ids: list[int]
) -> dict[int, Rsvp]:
    """Call after locking the events, which waits for a simultaneous removal of `member`."""
    rows = await context.db.scalars(RSVPS_QUERY, {"member_id": member.id, "event_ids": event_ids})
    rsvps = rows.all()
    if not rsvps:
        raise MembershipRemovedError
    return {rsvp.event_id: rsvp for rsvp in rsvps if rsvp}


async def _lock_events(context: Context, group_id: int, event_ids: set[int]) -> Sequence[Event]:
    result = await context.db.scalars(
        EVENTS_LOCK_QUERY, {"event_ids": list(event_ids), "group_id": group_id}
    )
    events = result.all()
    if len(events) < len(event_ids):
        raise NotFoundError
    return events


async def _apply_submission(
    context: Context, event: Event, rsvp: Rsvp | None, submission: Submission
) -> None:
    """`rsvp` is the member's stored answer, read while holding the lock of `event`."""
    if rsvp and rsvp.answer is submission.answer:
        rsvp.submitted_at = max(rsvp.submitted_at, submission.submitted_at)
        rsvp.is_advance = submission.is_advance
        if rsvp.is_answered_by_captain and not submission.is_by_captain:
            rsvp.is_answered_by_captain = False
            context.mark_group_changed(event.group_id)
        return

    # Read after the lock, so that `answered_at` follows the order in which spots were given.
    current_time = context.get_current_time()
    check_event_open(event, current_time)
    if rsvp is None:
        rsvp = Rsvp(event_id=event.id, member_id=submission.member_id)
    elif submission.submitted_at < rsvp.submitted_at:
        raise ConflictError("answer_outdated", "A newer answer has been given since then.")
    elif rsvp.answer is RsvpAnswer.IN:
        await release_spot(context, event, submission.member_id)

    rsvp.answer = submission.answer
    rsvp.is_advance = submission.is_advance
    rsvp.is_answered_by_captain = submission.is_by_captain
    rsvp.answered_at = current_time
    rsvp.submitted_at = submission.submitted_at
    context.db.add(rsvp)
    if rsvp.answer is RsvpAnswer.IN:
        await notify_displaced_member(context, event, rsvp.member_id)
    await offer_open_slots(context, event)
    context.mark_group_changed(event.group_id)


def _get_submission_time(context: Context, request: RsvpRequest) -> datetime:
    return context.get_current_time() - timedelta(milliseconds=request.age_ms)
