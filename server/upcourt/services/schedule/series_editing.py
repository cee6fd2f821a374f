"""Editing a series, and finishing it early."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from upcourt.domain.enums import EventState, ResultState
from upcourt.errors import InvalidFieldError
from upcourt.models.courts import CourtAssignment
from upcourt.models.events import Event
from upcourt.models.notifications import NotificationKind
from upcourt.models.results import Result
from upcourt.models.series import Series
from upcourt.schemas.series import SeriesRequest, SeriesResponse, SeriesUpdateResponse
from upcourt.services.context import Context
from upcourt.services.courts.drafts import delete_draft
from upcourt.services.groups.venues import check_venue_has_courts
from upcourt.services.locks import lock_series
from upcourt.services.results.standings_cache import rebuild_standings
from upcourt.services.schedule.change_notifications import notify_spot_changes
from upcourt.services.schedule.event_cancellation import cancel_events
from upcourt.services.schedule.event_changes import keep_spots_open_to_subs
from upcourt.services.schedule.lineups import load_lineups
from upcourt.services.schedule.series import has_published_courts
from upcourt.services.schedule.series_status import update_series_status
from upcourt.services.schedule.series_weeks import (
    add_missing_weeks,
    cancel_surplus_weeks,
    update_weeks,
)


async def update_series(
    context: Context, series: Series, request: SeriesRequest
) -> SeriesUpdateResponse:
    events = await _lock_series_and_events(context, series)
    await _check_request(context, series, request)
    previous_lineups = await load_lineups(context, _filter_open_events(context, events))
    if request.play_type is not series.play_type:
        await _delete_drafts(context, events)
    for event in events:
        keep_spots_open_to_subs(event, context.get_current_time())
    for field_name, value in request.model_dump(by_alias=False, exclude={"weekday"}).items():
        setattr(series, field_name, value)

    updated_events = await update_weeks(context, series, events)
    cancelled_events = await cancel_surplus_weeks(context, series, events)
    added_count = await add_missing_weeks(context, series, events)
    await notify_spot_changes(context, _filter_open_events(context, events), previous_lineups)
    await update_series_status(context, series)
    await rebuild_standings(context, series)
    context.mark_group_changed(series.group_id)
    remaining_events = {event for event in events if event.state is not EventState.CANCELLED}
    return SeriesUpdateResponse(
        **dict(SeriesResponse.model_validate(series)),
        changed_event_count=len(updated_events) + len(cancelled_events) + added_count,
        unchanged_event_count=len(remaining_events - updated_events),
    )


async def finish_series(context: Context, series: Series) -> SeriesResponse:
    """Finish `series`, and cancel its future events that have no pending or approved result."""
    events = await _lock_series_and_events(context, series)
    open_events = _filter_open_events(context, events)
    scored_event_ids = set(
        await context.db.scalars(
            select(CourtAssignment.event_id)
            .join(Result)
            .where(
                CourtAssignment.event_id.in_([event.id for event in open_events]),
                Result.state != ResultState.REJECTED,
            )
        )
    )
    unplayed_events = [event for event in open_events if event.id not in scored_event_ids]
    await cancel_events(
        context, unplayed_events, "The series finished early", NotificationKind.SERIES_SHORTENED
    )
    series.is_finished_by_captain = True
    await update_series_status(context, series)
    context.mark_group_changed(series.group_id)
    return SeriesResponse.model_validate(series)


async def _lock_series_and_events(context: Context, series: Series) -> Sequence[Event]:
    await lock_series(context, series)
    events = await context.db.scalars(
        select(Event)
        .where(Event.series_id == series.id)
        .order_by(Event.id)
        .options(joinedload(Event.series))
        .with_for_update()
    )
    return events.all()


async def _check_request(context: Context, series: Series, request: SeriesRequest) -> None:
    await check_venue_has_courts(
        context, series.group_id, request.venue_id, request.courts, "courts"
    )
    if request.play_type is not series.play_type and await has_published_courts(context, series):
        message = f"Courts have been published, so this series stays {series.play_type}."
        raise InvalidFieldError("playType", message)
    if request.weeks > series.weeks and series.is_finished_by_captain:
        raise InvalidFieldError("weeks", "This series was finished early. Create a new one.")


async def _delete_drafts(context: Context, events: Sequence[Event]) -> None:
    for event in events:
        if event.has_draft:
            await delete_draft(context, event)


def _filter_open_events(context: Context, events: Sequence[Event]) -> list[Event]:
    current_time = context.get_current_time()
    return [event for event in events if event.is_open(current_time)]
