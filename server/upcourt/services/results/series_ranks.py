"""A member's rank in each series, with the courts that they played on in a ladder."""

from collections import defaultdict

from sqlalchemy import bindparam, select

from upcourt.domain.enums import EventState, SeriesStatus
from upcourt.domain.ladder import FORMATS_WITH_MOVEMENT
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event
from upcourt.models.results import Standing
from upcourt.models.series import Series
from upcourt.schemas.records import LadderWeek, SeriesRank
from upcourt.services.context import Context

RANKS_QUERY = (
    select(Series.group_id, Series.id, Series.name, Standing.rank, Standing.movement)
    .join(Standing, Standing.series_id == Series.id)
    .where(Standing.member_id.in_(bindparam("member_ids")), Standing.played > 0)
    .order_by(
        Series.group_id != bindparam("group_id"),
        Series.status != SeriesStatus.ACTIVE,
        Series.id.desc(),
    )
)

LADDER_WEEKS_QUERY = (
    select(Event.series_id, Event.week_number, CourtAssignment.court_number)
    .select_from(CourtAssignment)
    .join(CourtAssignment.slots)
    .join(CourtAssignment.event)
    .join(Event.series)
    .where(
        CourtSlot.member_id.in_(bindparam("member_ids")),
        CourtSlot.counts_in_standings,
        Event.state != EventState.CANCELLED,
        Series.format.in_(FORMATS_WITH_MOVEMENT),
    )
    .order_by(Event.starts_at, Event.id)
)


async def list_series_ranks(
    context: Context, member_ids: list[int], group_id: int
) -> list[SeriesRank]:
    """Return the series with a counted match of `member_ids`, those of `group_id` first."""
    rows = await context.db.execute(RANKS_QUERY, {"member_ids": member_ids, "group_id": group_id})
    ladder_weeks = await _load_ladder_weeks(context, member_ids)
    return [
        SeriesRank(
            group_id=series_group_id,
            series_id=series_id,
            series_name=series_name,
            rank=rank,
            movement=movement,
            ladder_weeks=ladder_weeks[series_id],
        )
        for series_group_id, series_id, series_name, rank, movement in rows
    ]


async def _load_ladder_weeks(
    context: Context, member_ids: list[int]
) -> defaultdict[int, list[LadderWeek]]:
    rows = await context.db.execute(LADDER_WEEKS_QUERY, {"member_ids": member_ids})
    weeks_by_series_id: defaultdict[int, list[LadderWeek]] = defaultdict(list)
    for series_id, week_number, court_number in rows:
        week = LadderWeek(week_number=week_number, court_number=court_number)
        weeks_by_series_id[series_id].append(week)
    return weeks_by_series_id
