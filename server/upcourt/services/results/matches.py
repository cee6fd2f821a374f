"""Results together with their event, court and players."""

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager, joinedload

from upcourt.domain.enums import CourtSide, ResultState
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event
from upcourt.models.results import Result
from upcourt.schemas.base import MemberSummary
from upcourt.schemas.results import MatchResponse, PendingResultList, ResultResponse
from upcourt.services.context import Context
from upcourt.services.schedule.event_summaries import build_event_header


async def list_pending_results(context: Context, group_id: int) -> PendingResultList:
    results = await context.db.scalars(
        select_matches()
        .where(Result.group_id == group_id, Result.state == ResultState.PENDING)
        .order_by(Event.starts_at, Event.id, CourtAssignment.court_number)
    )
    return PendingResultList(items=[build_match(result) for result in results.unique()])


def select_matches() -> Select[Result]:
    """Select results, joined to their court and event, with all that `build_match` reads."""
    with_assignment = contains_eager(Result.assignment)
    return (
        select(Result)
        .join(Result.assignment)
        .join(CourtAssignment.event)
        .options(
            with_assignment.contains_eager(CourtAssignment.event).joinedload(Event.series),
            with_assignment.joinedload(CourtAssignment.slots).joinedload(CourtSlot.member),
            joinedload(Result.submitted_by),
        )
    )


def build_match(result: Result) -> MatchResponse:
    assignment = result.assignment
    return MatchResponse(
        event=build_event_header(assignment.event),
        court_number=assignment.court_number,
        side_a=_list_side_members(assignment, CourtSide.A),
        side_b=_list_side_members(assignment, CourtSide.B),
        result=ResultResponse.model_validate(result),
    )


def _list_side_members(assignment: CourtAssignment, side: CourtSide) -> list[MemberSummary]:
    return [
        MemberSummary.model_validate(slot.member) for slot in assignment.slots if slot.side is side
    ]
