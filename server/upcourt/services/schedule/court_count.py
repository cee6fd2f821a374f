"""Changes the court count of events. The caller holds their locks."""

from collections.abc import Collection, Sequence

from sqlalchemy import delete, func, insert, select

from upcourt.domain.waitlist import Lineup
from upcourt.errors import InvalidFieldError
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event
from upcourt.models.notifications import NotificationKind
from upcourt.services.context import Context
from upcourt.services.courts.spots import SlotsByMemberId, fill_open_slots
from upcourt.services.notifications.queue import notify_members


async def resize_event(
    context: Context,
    event: Event,
    court_count: int,
    previous_lineup: Lineup,
    locked_court_numbers: Collection[int],
) -> None:
    """Set the court count of an event whose courts may be published."""
    if max(locked_court_numbers, default=0) > court_count:
        message = f"Court {max(locked_court_numbers)} has a score, so it can’t be dropped."
        raise InvalidFieldError("courtCount", message)
    previous_slots = await _load_slots(context, event)
    await set_court_count(context, [event], court_count)
    if event.published_at and event.is_open(context.get_current_time()):
        await _free_slots_over_capacity(context, event, previous_lineup, locked_court_numbers)
        moved_ids = previous_slots.keys() & await fill_open_slots(context, event, previous_slots)
        await notify_members(
            context, NotificationKind.COURTS_PUBLISHED, moved_ids, event_id=event.id
        )


async def set_court_count(context: Context, events: Sequence[Event], court_count: int) -> None:
    """Delete the surplus court rows with their draft and published slots, or add empty ones.

    An event has court rows only from its first draft on.
    """
    if not events:
        return
    for event in events:
        event.court_count = court_count
        event.courts_version += 1
    is_affected = CourtAssignment.event_id.in_([event.id for event in events])
    await context.db.execute(
        delete(CourtAssignment).where(is_affected, CourtAssignment.court_number > court_count)
    )
    row_counts = await context.db.execute(
        select(CourtAssignment.group_id, CourtAssignment.event_id, func.count())
        .where(is_affected)
        .group_by(CourtAssignment.group_id, CourtAssignment.event_id)
    )
    missing_rows = [
        {"group_id": group_id, "event_id": event_id, "court_number": court_number}
        for group_id, event_id, row_count in row_counts
        for court_number in range(row_count + 1, court_count + 1)
    ]
    if missing_rows:
        await context.db.execute(insert(CourtAssignment), missing_rows)


async def _free_slots_over_capacity(
    context: Context, event: Event, previous_lineup: Lineup, locked_court_numbers: Collection[int]
) -> None:
    """Free the slots of the players last in the queue, for those whose court was deleted.

    The queue decides who plays, not the court number, which follows from rank.
    """
    locked_member_ids = set(
        await context.db.scalars(
            select(CourtSlot.member_id)
            .join(CourtAssignment)
            .where(
                CourtSlot.event_id == event.id,
                CourtAssignment.court_number.in_(locked_court_numbers),
            )
        )
    )
    queue = [
        member_id for member_id in previous_lineup.playing if member_id not in locked_member_ids
    ]
    surplus_ids = queue[event.capacity - len(locked_member_ids) :]
    await context.db.execute(
        delete(CourtSlot).where(
            CourtSlot.event_id == event.id, CourtSlot.member_id.in_(surplus_ids)
        )
    )


async def _load_slots(context: Context, event: Event) -> SlotsByMemberId:
    slots = await context.db.scalars(select(CourtSlot).where(CourtSlot.event_id == event.id))
    return {slot.member_id: slot for slot in slots}
