"""Reads the cached standings."""

from sqlalchemy import bindparam, func, select

from upcourt.domain.enums import ResultState, SeriesStatus
from upcourt.domain.totals import compute_win_percentage
from upcourt.errors import NotFoundError
from upcourt.models.courts import CourtAssignment
from upcourt.models.events import Event
from upcourt.models.groups import Membership
from upcourt.models.results import Result, Standing
from upcourt.models.series import Series
from upcourt.schemas.standings import (
    GroupStandings,
    StandingResponse,
    StandingsSeries,
    StandingsTable,
)
from upcourt.services.context import Context

STANDINGS_QUERY = (
    select(Standing.__table__, Membership.display_name)
    .join(Membership)
    .where(Standing.series_id == bindparam("series_id"))
    .order_by(Standing.rank)
)

# MySQL would turn EXISTS into a join that reads every result of the group.
FIRST_APPROVED_RESULT_ID = (
    select(Result.id)
    .join(Result.assignment)
    .where(CourtAssignment.event_id == Event.id, Result.state == ResultState.APPROVED)
    .limit(1)
    .scalar_subquery()
)

PROGRESS = (
    select(
        Event.series_id,
        func.max(Event.week_number).label("latest_week_number"),
        func.max(Event.starts_at).label("latest_starts_at"),
    )
    .where(Event.group_id == bindparam("group_id"), FIRST_APPROVED_RESULT_ID.is_not(None))
    .group_by(Event.series_id)
    .subquery()
)

SERIES_QUERY = (
    select(
        Series.id,
        Series.name,
        Series.format,
        Series.status,
        PROGRESS.c.latest_week_number,
    )
    .outerjoin(PROGRESS, PROGRESS.c.series_id == Series.id)
    .where(Series.group_id == bindparam("group_id"))
    .order_by(
        Series.status == SeriesStatus.FINISHED,
        PROGRESS.c.latest_starts_at.desc(),
        Series.first_date,
        Series.id,
    )
)


async def get_standings(context: Context, series_id: int) -> StandingsTable:
    rows = await context.db.execute(STANDINGS_QUERY, {"series_id": series_id})
    return StandingsTable(
        items=[
            StandingResponse(
                **row, win_percentage=compute_win_percentage(row["won"], row["played"])
            )
            for row in rows.mappings()
        ]
    )


async def get_group_standings(
    context: Context, group_id: int, series_id: int | None
) -> GroupStandings:
    """Return the table of `series_id`, or by default that of the group's first listed series."""
    all_series = await _list_series(context, group_id)
    series_ids = [series.id for series in all_series]
    if series_id is not None and series_id not in series_ids:
        raise NotFoundError
    if not series_ids:
        return GroupStandings(series=[], items=[])
    table = await get_standings(context, series_id or series_ids[0])
    return GroupStandings(series=all_series, items=table.items)


async def _list_series(context: Context, group_id: int) -> list[StandingsSeries]:
    """Return the active series before the finished ones, most recently played first."""
    rows = await context.db.execute(SERIES_QUERY, {"group_id": group_id})
    return [StandingsSeries.model_validate(row) for row in rows]
