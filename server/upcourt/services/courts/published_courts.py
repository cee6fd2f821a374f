"""The published courts of an event, as every member sees them."""

from itertools import groupby

from sqlalchemy import and_, bindparam, or_, select

from upcourt.domain.enums import CourtSide, ResultState
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event
from upcourt.models.groups import Membership
from upcourt.models.results import Result
from upcourt.schemas.events import CourtPlayer, PublishedCourt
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
        RESULT_BUNDLE,
        CourtSlot.side,
        CourtSlot.member_id,
        Membership.display_name,
        CourtSlot.is_sub,
        CourtSlot.counts_in_standings,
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
    for (court_id, court_number, result), slots in groupby(rows, lambda row: row[:3]):
        court = PublishedCourt(
            id=court_id,
            court_number=court_number,
            side_a=[],
            side_b=[],
            players=[],
            result=result if result["id"] else None,
        )
        for *_, side, member_id, name, is_sub, counts_in_standings in slots:
            (court.side_a if side is CourtSide.A else court.side_b).append(member_id)
            court.players.append(
                CourtPlayer(
                    id=member_id,
                    display_name=name,
                    is_sub=is_sub,
                    counts_in_standings=counts_in_standings,
                )
            )
        courts[court_id] = court
    return list(courts.values())
