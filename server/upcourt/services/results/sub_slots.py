"""Whether a sub's match counts in the standings."""

from sqlalchemy import select

from upcourt.errors import ConflictError
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.schemas.results import UpdateSlotRequest
from upcourt.services.context import Context
from upcourt.services.locks import lock_series_and_event
from upcourt.services.results.standings_cache import rebuild_standings


async def update_sub_slot(
    context: Context, assignment: CourtAssignment, member_id: int, request: UpdateSlotRequest
) -> None:
    await lock_series_and_event(context, assignment.event)
    slot = await context.db.scalar(
        select(CourtSlot).where(
            CourtSlot.assignment_id == assignment.id, CourtSlot.member_id == member_id
        )
    )
    if slot is None or not slot.is_sub:
        raise ConflictError("not_a_sub_slot", "That player isn’t a sub on this court.")
    slot.counts_in_standings = request.counts_in_standings
    await rebuild_standings(context, assignment.event.series)
    context.mark_group_changed(assignment.group_id)
