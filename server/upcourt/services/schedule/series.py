"""Creating and reading series."""

from zoneinfo import ZoneInfo

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased

from upcourt.domain.enums import SeriesStatus
from upcourt.models.events import Event
from upcourt.models.groups import Venue
from upcourt.models.series import Series
from upcourt.schemas.series import (
    CreateSeriesRequest,
    NewSeriesEditor,
    NextSeriesEvent,
    SeriesDetail,
    SeriesEditor,
    SeriesList,
    SeriesListItem,
    SeriesResponse,
)
from upcourt.services.context import Context
from upcourt.services.groups.venues import check_venue_has_courts, list_venues
from upcourt.services.locks import lock_group
from upcourt.services.results.standings_cache import rebuild_standings
from upcourt.services.schedule.series_seeding import check_seed_series
from upcourt.services.schedule.series_status import is_upcoming_event, update_series_status
from upcourt.services.schedule.series_weeks import insert_events, plan_weeks

NextEvent = aliased(Event)


async def create_series(
    context: Context, group_id: int, request: CreateSeriesRequest
) -> SeriesResponse:
    await lock_group(context, group_id)
    await check_venue_has_courts(context, group_id, request.venue_id, request.courts, "courts")
    if request.seed_series_id is not None:
        await check_seed_series(context, group_id, request.seed_series_id)
    series = Series(group_id=group_id, **request.model_dump(by_alias=False, exclude={"weekday"}))
    context.db.add(series)
    await context.db.flush()
    await insert_events(context, series, plan_weeks(series))
    await rebuild_standings(context, series)
    await update_series_status(context, series)
    context.mark_group_changed(group_id)
    return SeriesResponse.model_validate(series)


async def get_series_detail(context: Context, series: Series) -> SeriesDetail:
    return SeriesDetail(
        **dict(SeriesResponse.model_validate(series)),
        has_published_courts=await has_published_courts(context, series),
    )


async def get_series_editor(context: Context, series: Series) -> SeriesEditor:
    venues = await list_venues(context, series.group_id)
    return SeriesEditor(series=await get_series_detail(context, series), venues=venues.items)


async def get_new_series_editor(context: Context, group_id: int) -> NewSeriesEditor:
    venues = await list_venues(context, group_id)
    series = await context.db.scalar(
        select(Series)
        .where(Series.group_id == group_id, Series.status == SeriesStatus.FINISHED)
        .order_by(Series.id.desc())
        .limit(1)
    )
    return NewSeriesEditor(
        venues=venues.items,
        last_finished_series=SeriesResponse.model_validate(series) if series else None,
    )


async def has_published_courts(context: Context, series: Series) -> bool:
    query = select(exists().where(Event.series_id == series.id, Event.published_at.is_not(None)))
    return bool(await context.db.scalar(query))


async def list_series(context: Context, group_id: int) -> SeriesList:
    """Return the active series before the finished ones, each newest first."""
    next_event_id = (
        select(Event.id)
        .where(Event.series_id == Series.id, is_upcoming_event(context.get_current_time()))
        .order_by(Event.starts_at)
        .limit(1)
        .correlate(Series)
        .scalar_subquery()
    )
    rows = await context.db.execute(
        select(Series, Venue.name, NextEvent)
        .select_from(Series)
        .join(Venue, Venue.id == Series.venue_id)
        .outerjoin(NextEvent, (NextEvent.series_id == Series.id) & (NextEvent.id == next_event_id))
        .where(Series.group_id == group_id)
        .order_by(Series.status == SeriesStatus.FINISHED, Series.id.desc())
    )
    return SeriesList(items=[_build_list_item(*row) for row in rows])


def _build_list_item(series: Series, venue_name: str, event: Event | None) -> SeriesListItem:
    next_event = None
    if event:
        starts_at = event.starts_at.astimezone(ZoneInfo(series.time_zone))
        next_event = NextSeriesEvent(week_number=event.week_number, starts_at=starts_at)
    return SeriesListItem(
        **dict(SeriesResponse.model_validate(series)), venue_name=venue_name, next_event=next_event
    )
