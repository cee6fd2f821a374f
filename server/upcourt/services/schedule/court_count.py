"""Changes the court count of events. The caller holds their locks."""

from collections.abc import Collection, Sequence

from sqlalchemy import delete, func, insert, select

from upcourt.domain.waitlist import Lineup
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event
from upcourt.services.context import Context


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


async def free_slots_over_capacity(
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
