"""Merges a guest into the membership of the same person, who joined separately."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime

from sqlalchemy import Select, and_, delete, exists, or_, select, tuple_, update
from sqlalchemy.orm import aliased

from upcourt.domain.enums import RsvpAnswer
from upcourt.domain.waitlist import Lineup
from upcourt.models.courts import CourtAssignment, CourtSlot, DraftSlot
from upcourt.models.events import Event, Rsvp
from upcourt.models.groups import Membership
from upcourt.models.results import Standing
from upcourt.models.series import Series
from upcourt.services.context import Context
from upcourt.services.locks import lock_future_events
from upcourt.services.results.standings_cache import rebuild_standings
from upcourt.services.schedule.change_notifications import notify_spot_changes
from upcourt.services.schedule.lineups import load_lineups
from upcourt.services.schedule.rsvps import store_answer

GuestRsvp = aliased(Rsvp)


async def has_shared_event(context: Context, guest_id: int, member_id: int) -> bool:
    """Whether both have a published slot in one event, which one person cannot."""
    is_shared = exists().where(
        CourtSlot.member_id == member_id, CourtSlot.event_id.in_(_select_slot_event_ids(guest_id))
    )
    return bool(await context.db.scalar(select(is_shared)))


async def merge_history(context: Context, guest: Membership, member: Membership) -> None:
    """Move the answers and slots of `guest` to `member`, and delete `guest`.

    The caller holds the group's lock, and has checked `has_shared_event`.
    """
    events = await lock_future_events(context, guest.group_id)
    open_events = [event for event in events if event.is_open(context.get_current_time())]
    previous_lineups = await _load_merged_lineups(context, open_events, guest.id, member.id)
    affected_series = await context.db.scalars(
        select(Series).join(Standing).where(Standing.member_id == guest.id)
    )

    out_times = await _load_newer_out_times(context, guest.id, member.id)
    await _delete_duplicate_rsvps(context, guest.id, member.id)
    await _delete_duplicate_draft_slots(context, guest.id, member.id)
    for model in (Rsvp, CourtSlot, DraftSlot):
        await context.db.execute(
            update(model).filter_by(member_id=guest.id).values(member_id=member.id)
        )
    member.ranking_points = member.ranking_points or guest.ranking_points
    await context.db.delete(guest)

    await notify_spot_changes(context, open_events, previous_lineups)
    # The guest's slot came with its In. Storing the member's Out again frees that slot.
    for event in open_events:
        if event.id in out_times:
            await store_answer(context, event, member, RsvpAnswer.OUT, out_times[event.id])
    for series in affected_series:
        await rebuild_standings(context, series)
    context.mark_group_changed(member.group_id)


async def _load_merged_lineups(
    context: Context, events: Sequence[Event], guest_id: int, member_id: int
) -> dict[int, Lineup]:
    """Count a spot of `guest_id` as one of `member_id`, so that it is not announced as new."""
    lineups = await load_lineups(context, events)
    return {
        event_id: replace(
            lineup,
            playing=[
                member_id if player_id == guest_id else player_id for player_id in lineup.playing
            ],
        )
        for event_id, lineup in lineups.items()
    }


def _select_slot_event_ids(member_id: int) -> Select[int]:
    return select(CourtSlot.event_id).where(CourtSlot.member_id == member_id).correlate(None)


async def _delete_duplicate_rsvps(context: Context, guest_id: int, member_id: int) -> None:
    """Keep the member's RSVP, unless the guest's holds a slot or is the same answer and earlier."""
    rows = await context.db.execute(
        select(
            Rsvp.event_id,
            or_(
                Rsvp.event_id.in_(_select_slot_event_ids(guest_id)),
                and_(GuestRsvp.answer == Rsvp.answer, GuestRsvp.answered_at < Rsvp.answered_at),
            ),
        )
        .join(GuestRsvp, GuestRsvp.event_id == Rsvp.event_id)
        .where(Rsvp.member_id == member_id, GuestRsvp.member_id == guest_id)
    )
    duplicate_keys = [
        (event_id, member_id if keeps_guest_rsvp else guest_id)
        for event_id, keeps_guest_rsvp in rows
    ]
    await context.db.execute(
        delete(Rsvp).where(tuple_(Rsvp.event_id, Rsvp.member_id).in_(duplicate_keys))
    )


async def _load_newer_out_times(
    context: Context, guest_id: int, member_id: int
) -> dict[int, datetime]:
    """Map event ids to the `submitted_at` of each member's Out that follows a guest's In."""
    rows = await context.db.execute(
        select(Rsvp.event_id, Rsvp.submitted_at)
        .join(GuestRsvp, GuestRsvp.event_id == Rsvp.event_id)
        .where(
            Rsvp.member_id == member_id,
            Rsvp.answer == RsvpAnswer.OUT,
            GuestRsvp.member_id == guest_id,
            GuestRsvp.answer == RsvpAnswer.IN,
            GuestRsvp.submitted_at < Rsvp.submitted_at,
        )
    )
    return dict(rows.all())


async def _delete_duplicate_draft_slots(context: Context, guest_id: int, member_id: int) -> None:
    event_ids = await context.db.scalars(
        select(CourtAssignment.event_id).join(DraftSlot).where(DraftSlot.member_id == member_id)
    )
    assignment_ids = select(CourtAssignment.id).where(CourtAssignment.event_id.in_(event_ids.all()))
    await context.db.execute(
        delete(DraftSlot).where(
            DraftSlot.member_id == guest_id, DraftSlot.assignment_id.in_(assignment_ids)
        )
    )
