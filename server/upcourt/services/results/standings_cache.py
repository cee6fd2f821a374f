"""Rebuilds the `standing` rows from approved results."""

from sqlalchemy import bindparam, delete, insert, select

from upcourt.domain.enums import SeriesStatus
from upcourt.domain.standings import PointsRule, RosterMember, StandingRow, compute_standings
from upcourt.models.groups import Membership
from upcourt.models.results import Standing
from upcourt.models.series import Series
from upcourt.services.context import Context
from upcourt.services.results.season import load_published_events

IS_REGULAR = Membership.removed_at.is_(None) & ~Membership.is_sub

ROSTER_QUERY = select(Membership.id, Membership.display_name, IS_REGULAR).where(
    Membership.group_id == bindparam("group_id")
)

# Members who joined after a series finished stay out of its final table.
FINAL_ROSTER_QUERY = ROSTER_QUERY.with_only_columns(
    Membership.id,
    Membership.display_name,
    IS_REGULAR
    & Membership.id.in_(select(Standing.member_id).filter_by(series_id=bindparam("series_id"))),
)

STANDINGS_DELETE = delete(Standing).where(Standing.series_id == bindparam("series_id"))


async def rebuild_standings(context: Context, series: Series) -> None:
    """The caller holds the lock of `series`."""
    query = FINAL_ROSTER_QUERY if series.status is SeriesStatus.FINISHED else ROSTER_QUERY
    members = await context.db.execute(query, {"group_id": series.group_id, "series_id": series.id})
    rows = compute_standings(
        [RosterMember(*member) for member in members],
        await load_published_events(context, series.id),
        PointsRule(series.points_win, series.points_loss),
        series.format,
    )
    connection = await context.db.connection()
    await connection.execute(STANDINGS_DELETE, {"series_id": series.id})
    if rows:
        await connection.execute(
            insert(Standing), [_build_column_values(series.id, row) for row in rows]
        )


async def rebuild_group_standings(context: Context, group_id: int) -> None:
    """Call after a change to the roster of `group_id`, with the group's lock held."""
    active_series = await context.db.scalars(
        select(Series).where(Series.group_id == group_id, Series.status == SeriesStatus.ACTIVE)
    )
    for series in active_series:
        await rebuild_standings(context, series)


def _build_column_values(series_id: int, row: StandingRow) -> dict[str, int | None]:
    return {
        "series_id": series_id,
        "member_id": row.member_id,
        "rank": row.rank,
        "played": row.totals.played,
        "won": row.totals.won,
        "lost": row.totals.lost,
        "sets_won": row.totals.sets_won,
        "sets_lost": row.totals.sets_lost,
        "games_won": row.totals.games_won,
        "games_lost": row.totals.games_lost,
        "points": row.points,
        "movement": row.movement,
        "court_movement": row.court_movement,
        "next_court_number": row.next_court_number,
    }
