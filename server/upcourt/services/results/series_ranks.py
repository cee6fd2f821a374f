"""A member's rank in each series, with the courts that they played on in a ladder."""

from sqlalchemy import and_, bindparam, select

from upcourt.domain.enums import EventState, SeriesStatus
from upcourt.domain.ladder import FORMATS_WITH_MOVEMENT
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event
from upcourt.models.results import Standing
from upcourt.models.series import Series
from upcourt.schemas.records import LadderWeek, SeriesRank
from upcourt.services.context import Context
from upcourt.services.results.match_history import SCOPE_MEMBER_IDS, RecordScope

IS_LADDER_EVENT = and_(
    Event.series_id == Series.id,
    Event.state != EventState.CANCELLED,
    Series.format.in_(FORMATS_WITH_MOVEMENT),
)
IS_COUNTED_SLOT = and_(
    CourtSlot.event_id == Event.id,
    CourtSlot.member_id == Standing.member_id,
    CourtSlot.counts_in_standings,
)

# A row per series and, in a ladder, per event. The court number is null for a missed event.
RANKS_QUERY = (
    select(
        Series.group_id,
        Series.id,
        Series.name,
        Standing.rank,
        Standing.movement,
        Event.week_number,
        CourtAssignment.court_number,
    )
    .join_from(Standing, Series)
    .outerjoin(Event, IS_LADDER_EVENT)
    .outerjoin(CourtSlot, IS_COUNTED_SLOT)
    .outerjoin(CourtAssignment, CourtAssignment.id == CourtSlot.assignment_id)
    .where(Standing.member_id.in_(SCOPE_MEMBER_IDS), Standing.played > 0)
    .order_by(
        Series.group_id != bindparam("group_id"),
        Series.status != SeriesStatus.ACTIVE,
        Series.id.desc(),
        Event.starts_at,
        Event.id,
    )
)


async def list_series_ranks(
    context: Context, scope: RecordScope, group_id: int
) -> list[SeriesRank]:
    """Return the series with a counted match within `scope`, those of `group_id` first."""
    rows = await context.db.execute(RANKS_QUERY, {**scope, "group_id": group_id})
    ranks: dict[int, SeriesRank] = {}
    for series_group_id, series_id, series_name, rank, movement, week_number, court_number in rows:
        if series_id not in ranks:
            ranks[series_id] = SeriesRank(
                group_id=series_group_id,
                series_id=series_id,
                series_name=series_name,
                rank=rank,
                movement=movement,
                ladder_weeks=[],
            )
        if court_number is not None:
            week = LadderWeek(week_number=week_number, court_number=court_number)
            ranks[series_id].ladder_weeks.append(week)
    return list(ranks.values())
