"""Seeds a series with the final standings of another.

The seeding belongs to the series. Members' ranking points, which every series reads, do not change.
"""

from sqlalchemy import select

from upcourt.domain.enums import SeriesStatus
from upcourt.errors import InvalidFieldError
from upcourt.models.results import Standing
from upcourt.models.series import Series
from upcourt.services.context import Context


async def check_seed_series(context: Context, group_id: int, seed_series_id: int) -> None:
    status = await context.db.scalar(
        select(Series.status).where(Series.id == seed_series_id, Series.group_id == group_id)
    )
    if status is not SeriesStatus.FINISHED:
        message = "Only a finished series of this group can seed a new one."
        raise InvalidFieldError("seedSeriesId", message)


async def load_seed_ranks(context: Context, series: Series) -> dict[int, int]:
    """Return the final ranks, by member id, of those who played in the seed series of `series`."""
    if series.seed_series_id is None:
        return {}
    rows = await context.db.execute(
        select(Standing.member_id, Standing.rank).where(
            Standing.series_id == series.seed_series_id, Standing.played > 0
        )
    )
    return {row.member_id: row.rank for row in rows}
