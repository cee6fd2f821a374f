"""Rebuilds the `standing` rows from approved results."""

from sqlalchemy import and_, bindparam, delete, select
from sqlalchemy.dialects.mysql import insert

from upcourt.domain.enums import SeriesStatus
from upcourt.domain.standings import PointsRule, RosterMember, StandingRow, compute_standings
from upcourt.models.groups import Membership
from upcourt.models.results import Standing
from upcourt.models.series import Series
from upcourt.services.context import Context
from upcourt.services.results.season import load_published_events

IS_REGULAR = Membership.removed_at.is_(None) & ~Membership.is_sub

# Every current and former member, followed by the columns of their stored standing or nulls.
ROSTER_QUERY = (
    select(Membership.id, Membership.display_name, IS_REGULAR, Standing.__table__)
    .outerjoin(
        Standing,
        and_(Standing.member_id == Membership.id, Standing.series_id == bindparam("series_id")),
    )
    .where(Membership.group_id == bindparam("group_id"))
)

COLUMN_NAMES = Standing.__table__.columns.keys()
STANDING_INSERT = insert(Standing)
STANDING_UPSERT = STANDING_INSERT.on_duplicate_key_update(dict(STANDING_INSERT.inserted))

ColumnValues = dict[str, int | None]


async def rebuild_standings(context: Context, series: Series) -> None:
    """The caller holds the lock of `series`."""
    roster, stored_rows = await _load_roster(context, series)
    standings = compute_standings(
        roster,
        await load_published_events(context, series.id),
        PointsRule(series.points_win, series.points_loss),
        series.format,
    )
    rows = {row.member_id: _build_column_values(series.id, row) for row in standings}
    connection = await context.db.connection()
    if unlisted_ids := stored_rows.keys() - rows.keys():
        await connection.execute(
            delete(Standing).where(
                Standing.series_id == series.id, Standing.member_id.in_(unlisted_ids)
            )
        )
    changed_rows = [row for member_id, row in rows.items() if row != stored_rows.get(member_id)]
    if changed_rows:
        await connection.execute(STANDING_UPSERT, changed_rows)


async def rebuild_group_standings(context: Context, group_id: int) -> None:
    """Call after a change to the roster of `group_id`, with the group's lock held."""
    active_series = await context.db.scalars(
        select(Series).where(Series.group_id == group_id, Series.status == SeriesStatus.ACTIVE)
    )
    for series in active_series:
        await rebuild_standings(context, series)


async def _load_roster(
    context: Context, series: Series
) -> tuple[list[RosterMember], dict[int, ColumnValues]]:
    """Return the members of the group of `series`, and its stored rows by member id."""
    rows = await context.db.execute(
        ROSTER_QUERY, {"group_id": series.group_id, "series_id": series.id}
    )
    is_active = series.status is SeriesStatus.ACTIVE
    roster, stored_rows = [], {}
    for member_id, display_name, is_regular, *values in rows:
        stored_row = dict(zip(COLUMN_NAMES, values, strict=True))
        is_listed = stored_row["member_id"] is not None
        if is_listed:
            stored_rows[member_id] = stored_row
        # Members who joined after a series finished stay out of its final table.
        roster.append(
            RosterMember(member_id, display_name, is_regular and (is_active or is_listed))
        )
    return roster, stored_rows


def _build_column_values(series_id: int, row: StandingRow) -> ColumnValues:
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
