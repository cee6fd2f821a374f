"""A series is finished when its last event has ended and no result is pending."""

from datetime import datetime

from sqlalchemy import BindParameter, ColumnElement, and_, bindparam, exists, or_, select

from upcourt.domain.enums import EventState, ResultState, SeriesStatus
from upcourt.models.courts import CourtAssignment
from upcourt.models.events import Event
from upcourt.models.results import Result
from upcourt.models.series import Series
from upcourt.services.context import Context, open_transaction
from upcourt.services.runtime import Runtime


def is_upcoming_event(current_time: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    """Match the events that are not cancelled and have not ended."""
    return and_(Event.state != EventState.CANCELLED, Event.ends_at > current_time)


HAS_UPCOMING_EVENT = exists().where(
    Event.series_id == Series.id, is_upcoming_event(bindparam("current_time"))
)
HAS_PENDING_RESULT = (
    select(Result.id)
    .join(Result.assignment)
    .join(CourtAssignment.event)
    .where(
        Result.group_id == Series.group_id,
        Result.state == ResultState.PENDING,
        Event.series_id == Series.id,
    )
    .exists()
)
HAS_OPEN_ITEMS = or_(HAS_UPCOMING_EVENT, HAS_PENDING_RESULT)

HAS_OPEN_ITEMS_QUERY = select(HAS_OPEN_ITEMS).where(Series.id == bindparam("series_id"))

ENDED_SERIES_QUERY = select(Series.id).where(Series.status == SeriesStatus.ACTIVE, ~HAS_OPEN_ITEMS)


async def update_series_status(context: Context, series: Series) -> None:
    """Call after a change to the events or results of `series`, with its lock held."""
    has_open_items = await context.db.scalar(
        HAS_OPEN_ITEMS_QUERY, {"series_id": series.id, "current_time": context.get_current_time()}
    )
    is_active = has_open_items and not series.is_finished_by_captain
    series.status = SeriesStatus.ACTIVE if is_active else SeriesStatus.FINISHED


async def finish_ended_series(runtime: Runtime) -> None:
    async with open_transaction(runtime) as context:
        series_ids = await context.db.scalars(
            ENDED_SERIES_QUERY, {"current_time": context.get_current_time()}
        )
    for series_id in series_ids:
        async with open_transaction(runtime) as context:
            if series := await context.db.get(Series, series_id, with_for_update=True):
                await update_series_status(context, series)
                context.mark_group_changed(series.group_id)
