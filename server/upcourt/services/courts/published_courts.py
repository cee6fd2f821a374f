"""The published courts of an event, as every member sees them."""

from itertools import groupby
from operator import attrgetter

from sqlalchemy import and_, bindparam, or_, select

from upcourt.domain.enums import CourtSide, ResultState
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event
from upcourt.models.groups import Membership
from upcourt.models.results import Result
from upcourt.schemas.events import CourtPlayer, PublishedCourt
from upcourt.schemas.results import ResultResponse
from upcourt.services.context import Context
from upcourt.services.results.matches import RESULT_BUNDLE, Submitter

# A result that was rejected before the court last changed belongs to other players.
RESULT_OF_CURRENT_PLAYERS = and_(
    Result.assignment_id == CourtAssignment.id,
    or_(Result.state != ResultState.REJECTED, Result.submitted_at >= CourtAssignment.published_at),
)

# A row per slot and result. A court's latest result comes last.
SLOTS_QUERY = (
    select(
        CourtAssignment.id,
        CourtAssignment.court_number,
        CourtSlot.side,
        CourtSlot.member_id,
        CourtSlot.is_sub,
        CourtSlot.counts_in_standings,
        Membership.display_name,
        RESULT_BUNDLE,
    )
    .join(CourtAssignment.slots)
    .join(CourtSlot.member)
    .outerjoin(Result, RESULT_OF_CURRENT_PLAYERS)
    .outerjoin(Submitter, Result.submitted_by)
    .where(CourtAssignment.event_id == bindparam("event_id"))
    .order_by(CourtAssignment.court_number, Result.id, CourtSlot.id)
)


async def list_published_courts(context: Context, event: Event) -> list[PublishedCourt]:
    """Return the courts that have at least one player."""
    if event.published_at is None:
        return []
    rows = await context.db.execute(SLOTS_QUERY, {"event_id": event.id})
    courts = {}
    for (court_id, court_number, result), slot_rows in groupby(
        rows, attrgetter("id", "court_number", "result")
    ):
        slots = list(slot_rows)
        courts[court_id] = PublishedCourt(
            id=court_id,
            court_number=court_number,
            side_a=[slot.member_id for slot in slots if slot.side is CourtSide.A],
            side_b=[slot.member_id for slot in slots if slot.side is CourtSide.B],
            players=[
                CourtPlayer(
                    id=slot.member_id,
                    display_name=slot.display_name,
                    is_sub=slot.is_sub,
                    counts_in_standings=slot.counts_in_standings,
                )
                for slot in slots
            ],
            result=ResultResponse.model_validate(result) if result.id else None,
        )
    return list(courts.values())
