"""Queries for the court rows of an event."""

from collections.abc import Iterable, Sequence

from sqlalchemy import Row, and_, bindparam, func, select
from sqlalchemy.orm import joinedload

from upcourt.domain.courts import Court
from upcourt.domain.enums import CourtSide, EventState, ResultState
from upcourt.models.courts import CourtAssignment, CourtSlot, Slot
from upcourt.models.events import Event
from upcourt.models.results import Result
from upcourt.services.context import Context

ASSIGNMENTS_QUERY = (
    select(CourtAssignment)
    .where(CourtAssignment.event_id == bindparam("event_id"))
    .order_by(CourtAssignment.court_number)
    .options(joinedload(CourtAssignment.slots))
)

RESULT_STATES_QUERY = (
    select(CourtAssignment.court_number, Result.state)
    .join(Result)
    .where(CourtAssignment.event_id == bindparam("event_id"), Result.state != ResultState.REJECTED)
)

PLAYER_COUNT = (
    select(func.count()).where(CourtSlot.assignment_id == CourtAssignment.id).scalar_subquery()
)

# The state is null for a court without a pending or approved result.
FULL_COURT_STATES_QUERY = (
    select(Result.state)
    .outerjoin_from(
        CourtAssignment,
        Result,
        and_(Result.assignment_id == CourtAssignment.id, Result.state != ResultState.REJECTED),
    )
    .where(
        CourtAssignment.event_id == bindparam("event_id"), bindparam("court_size") == PLAYER_COUNT
    )
)


async def load_assignments(context: Context, event: Event) -> Sequence[CourtAssignment]:
    """Return the courts of `event` in order, with their published slots."""
    assignments = await context.db.scalars(ASSIGNMENTS_QUERY, {"event_id": event.id})
    return assignments.unique().all()


async def load_result_states(context: Context, event: Event) -> dict[int, ResultState]:
    """Map the court number of each court with a pending or approved result to that state.

    Such a court is locked: its slots never change.
    """
    rows = await context.db.execute(RESULT_STATES_QUERY, {"event_id": event.id})
    return dict(rows.all())


async def update_event_state(context: Context, event: Event) -> None:
    """A published event is `played` when every full court has an approved result."""
    result_states = await context.db.scalars(
        FULL_COURT_STATES_QUERY,
        {"event_id": event.id, "court_size": event.series.play_type.court_size},
    )
    is_played = set(result_states) == {ResultState.APPROVED}
    event.state = EventState.PLAYED if is_played else EventState.ASSIGNED


def build_court(slots: Iterable[Slot | Row[CourtSide, int]]) -> Court:
    sides: dict[CourtSide, list[int]] = {CourtSide.A: [], CourtSide.B: []}
    for slot in slots:
        sides[slot.side].append(slot.member_id)
    return Court(side_a=tuple(sides[CourtSide.A]), side_b=tuple(sides[CourtSide.B]))
