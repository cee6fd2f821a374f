"""Changing the date, time, venue or court count of one event."""

from datetime import datetime
from zoneinfo import ZoneInfo

from upcourt.domain.enums import EventState, ResultState
from upcourt.domain.recurrence import convert_to_utc
from upcourt.errors import InvalidFieldError
from upcourt.models.events import Event
from upcourt.models.notifications import NotificationKind
from upcourt.schemas.event_changes import ChangeEventRequest, EditableEvent, EventEditor
from upcourt.schemas.venues import VenueResponse
from upcourt.services.context import Context
from upcourt.services.courts.assignments import load_result_states, update_event_state
from upcourt.services.courts.spots import fill_open_slots
from upcourt.services.groups.venues import check_venue_has_courts, list_venues
from upcourt.services.locks import lock_series_and_event
from upcourt.services.results.standings_cache import rebuild_standings
from upcourt.services.schedule.change_notifications import notify_respondents, notify_spot_changes
from upcourt.services.schedule.court_count import resize_event
from upcourt.services.schedule.event_checks import check_not_cancelled
from upcourt.services.schedule.event_summaries import build_event_header
from upcourt.services.schedule.lineups import get_subs_open_time, load_lineup
from upcourt.services.schedule.series_status import update_series_status


async def get_event_editor(context: Context, event: Event) -> EventEditor:
    venues = await list_venues(context, event.group_id)
    lineup = await load_lineup(context, event)
    editable_event = EditableEvent(
        **dict(build_event_header(event)),
        venue=VenueResponse.model_validate(event.venue),
        court_count=event.court_count,
        has_result=bool(await load_result_states(context, event)),
        playing_count=len(lineup.playing),
        waitlisted_count=len(lineup.waitlisted),
    )
    return EventEditor(event=editable_event, venues=venues.items)


async def change_event(context: Context, event: Event, request: ChangeEventRequest) -> None:
    await lock_series_and_event(context, event)
    check_not_cancelled(event)
    starts_at = convert_to_utc(request.date, request.start_time, event.series.time_zone)
    has_new_time_or_venue = (starts_at, request.venue_id) != (event.starts_at, event.venue_id)
    if not has_new_time_or_venue and request.court_count == event.court_count:
        return

    await check_venue_has_courts(
        context, event.group_id, request.venue_id, request.court_count, "courtCount"
    )
    result_states = await load_result_states(context, event)
    previous_lineup = await load_lineup(context, event)
    event.is_customized = True
    event.venue_id = request.venue_id
    if starts_at != event.starts_at:
        _check_move(context, event, starts_at, has_result=bool(result_states))
        _move_event(context, event, starts_at)
    if request.court_count != event.court_count:
        await resize_event(context, event, request.court_count, previous_lineup, result_states)

    current_time = context.get_current_time()
    if has_new_time_or_venue and current_time < event.ends_at:
        await notify_respondents(context, NotificationKind.EVENT_CHANGED, [event])
    if current_time < event.starts_at:
        await fill_open_slots(context, event)
        await notify_spot_changes(context, [event], {event.id: previous_lineup})
    if ResultState.APPROVED in result_states.values():
        await update_event_state(context, event)
        await rebuild_standings(context, event.series)
    await update_series_status(context, event.series)
    context.mark_group_changed(event.group_id)


def keep_spots_open_to_subs(event: Event, current_time: datetime) -> None:
    """Call before the last call of `event` moves, so that a later one takes no sub's spot away."""
    subs_open_at = get_subs_open_time(event)
    if subs_open_at <= current_time:
        event.subs_opened_at = subs_open_at


def _check_move(context: Context, event: Event, starts_at: datetime, *, has_result: bool) -> None:
    if has_result:
        raise InvalidFieldError("date", "This event has a score, so it can’t be moved.")
    if event.series.is_finished_by_captain:
        raise InvalidFieldError("date", "This series has finished, so its events can’t be moved.")
    if starts_at <= context.get_current_time():
        raise InvalidFieldError("date", "Choose a date and time in the future.")


def _move_event(context: Context, event: Event, starts_at: datetime) -> None:
    keep_spots_open_to_subs(event, context.get_current_time())
    time_zone = ZoneInfo(event.series.time_zone)
    if starts_at.astimezone(time_zone).date() != event.starts_at.astimezone(time_zone).date():
        _reset_automatic_messages(event)
    event.ends_at += starts_at - event.starts_at
    event.starts_at = starts_at


def _reset_automatic_messages(event: Event) -> None:
    event.invite_sent_at = None
    event.reminder_sent_at = None
    event.last_call_sent_at = None
    if event.state is EventState.INVITING:
        event.state = EventState.SCHEDULED
