"""Results together with their event, court and players."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import contains_eager, joinedload, load_only

from upcourt.domain.enums import CourtSide, ResultState
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event
from upcourt.models.groups import Membership
from upcourt.models.results import Result
from upcourt.models.series import Series
from upcourt.schemas.base import MemberSummary
from upcourt.schemas.results import MatchResponse, PendingResultList, ResultResponse
from upcourt.services.context import Context
from upcourt.services.schedule.event_summaries import build_event_header

# Results, joined to their court and event, with only the columns that `build_match` reads.
MATCHES_QUERY = (
    select(Result)
    .join(Result.assignment)
    .join(CourtAssignment.event)
    .options(
        joinedload(Result.submitted_by).load_only(Membership.display_name),
        contains_eager(Result.assignment).options(
            load_only(CourtAssignment.court_number),
            joinedload(CourtAssignment.slots)
            .joinedload(CourtSlot.member)
            .load_only(Membership.display_name),
            contains_eager(CourtAssignment.event)
            .load_only(
                Event.group_id,
                Event.series_id,
                Event.week_number,
                Event.court_count,
                Event.starts_at,
                Event.ends_at,
                Event.state,
            )
            .joinedload(Event.series)
            .load_only(
                Series.name, Series.format, Series.play_type, Series.weeks, Series.time_zone
            ),
        ),
    )
)

PENDING_MATCHES_QUERY = MATCHES_QUERY.where(
    Result.group_id == bindparam("group_id"), Result.state == ResultState.PENDING
).order_by(Event.starts_at, Event.id, CourtAssignment.court_number)


async def list_pending_results(context: Context, group_id: int) -> PendingResultList:
    results = await context.db.scalars(PENDING_MATCHES_QUERY, {"group_id": group_id})
    return PendingResultList(items=[build_match(result) for result in results.unique()])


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
