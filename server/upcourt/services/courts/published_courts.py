"""The published courts of an event, as every member sees them."""

from sqlalchemy import and_, or_, select
from sqlalchemy.orm import joinedload

from upcourt.domain.enums import ResultState
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event
from upcourt.models.results import Result
from upcourt.schemas.events import CourtPlayer, PublishedCourt
from upcourt.schemas.results import ResultResponse
from upcourt.services.context import Context
from upcourt.services.courts.assignments import build_court

# A result that was rejected before the court last changed belongs to other players.
RESULT_OF_CURRENT_PLAYERS = and_(
    Result.assignment_id == CourtAssignment.id,
    or_(Result.state != ResultState.REJECTED, Result.submitted_at >= CourtAssignment.published_at),
)


async def list_published_courts(context: Context, event: Event) -> list[PublishedCourt]:
    """Return the courts that have at least one player."""
    if event.published_at is None:
        return []
    rows = await context.db.execute(
        select(CourtAssignment, Result)
        .outerjoin(Result, RESULT_OF_CURRENT_PLAYERS)
        .where(CourtAssignment.event_id == event.id)
        .order_by(CourtAssignment.court_number, Result.id)
        .options(
            joinedload(CourtAssignment.slots, innerjoin=True).joinedload(CourtSlot.member),
            joinedload(Result.submitted_by),
        )
    )
    latest_results = dict(rows.unique().all())
    return [
        _build_published_court(assignment, result) for assignment, result in latest_results.items()
    ]


def _build_published_court(assignment: CourtAssignment, result: Result | None) -> PublishedCourt:
    court = build_court(assignment.slots)
    return PublishedCourt(
        id=assignment.id,
        court_number=assignment.court_number,
        side_a=list(court.side_a),
        side_b=list(court.side_b),
        players=[
            CourtPlayer(
                id=slot.member_id,
                display_name=slot.member.display_name,
                is_sub=slot.is_sub,
                counts_in_standings=slot.counts_in_standings,
            )
            for slot in assignment.slots
        ],
        result=ResultResponse.model_validate(result) if result else None,
    )
