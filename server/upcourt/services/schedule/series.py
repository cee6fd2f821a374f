"""Creating and listing series."""

from datetime import timedelta

from sqlalchemy import insert, select

from upcourt.domain.enums import SeriesStatus
from upcourt.domain.recurrence import generate_start_times
from upcourt.models.events import Event
from upcourt.models.series import Series
from upcourt.schemas.series import CreateSeriesRequest, SeriesList, SeriesResponse
from upcourt.services.context import Context
from upcourt.services.groups.venues import load_venue_with_courts
from upcourt.services.locks import lock_group
from upcourt.services.results.standings_cache import rebuild_standings
from upcourt.services.schedule.series_status import update_series_status


async def create_series(
    context: Context, group_id: int, request: CreateSeriesRequest
) -> SeriesResponse:
    await lock_group(context, group_id)
    await load_venue_with_courts(context, group_id, request.venue_id, request.courts, "courts")
    series = Series(group_id=group_id, **request.model_dump(by_alias=False, exclude={"weekday"}))
    context.db.add(series)
    await context.db.flush()
    await _generate_events(context, series)
    await update_series_status(context, series)
    await rebuild_standings(context, series)
    context.mark_group_changed(group_id)
    return SeriesResponse.model_validate(series)


async def list_series(context: Context, group_id: int) -> SeriesList:
    """Return the active series before the finished ones, each newest first."""
    all_series = await context.db.scalars(
        select(Series)
        .where(Series.group_id == group_id)
        .order_by(Series.status == SeriesStatus.FINISHED, Series.id.desc())
    )
    return SeriesList(items=[SeriesResponse.model_validate(series) for series in all_series])


async def _generate_events(context: Context, series: Series) -> None:
    start_times = generate_start_times(
        series.first_date, series.start_time, series.time_zone, series.weeks
    )
    rows = [
        {
            "group_id": series.group_id,
            "series_id": series.id,
            "week_number": week_number,
            "venue_id": series.venue_id,
            "court_count": series.courts,
            "starts_at": starts_at,
            "ends_at": starts_at + timedelta(minutes=series.duration_minutes),
        }
        for week_number, starts_at in enumerate(start_times, start=1)
    ]
    await context.db.execute(insert(Event), rows)
