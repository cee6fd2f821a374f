"""Derives the events of a series from its settings."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import datetime, timedelta
from itertools import product

from sqlalchemy import insert

from upcourt.domain.enums import EventState
from upcourt.domain.recurrence import generate_start_times
from upcourt.errors import InvalidFieldError
from upcourt.models.events import Event
from upcourt.models.notifications import NotificationKind
from upcourt.models.series import Series
from upcourt.services.context import Context
from upcourt.services.schedule.change_notifications import notify_respondents
from upcourt.services.schedule.court_count import set_court_count
from upcourt.services.schedule.event_cancellation import cancel_events


@dataclass(frozen=True)
class WeekPlan:
    """The values of the `Event` columns that a series' settings decide."""

    week_number: int
    starts_at: datetime
    ends_at: datetime
    venue_id: int
    court_count: int


def plan_weeks(series: Series) -> list[WeekPlan]:
    start_times = generate_start_times(
        series.first_date, series.start_time, series.time_zone, series.weeks
    )
    duration = timedelta(minutes=series.duration_minutes)
    return [
        WeekPlan(week_number, starts_at, starts_at + duration, series.venue_id, series.courts)
        for week_number, starts_at in enumerate(start_times, start=1)
    ]


async def insert_events(context: Context, series: Series, plans: Sequence[WeekPlan]) -> None:
    if plans:
        await context.db.execute(
            insert(Event).values(group_id=series.group_id, series_id=series.id),
            [asdict(plan) for plan in plans],
        )


async def add_missing_weeks(context: Context, series: Series, events: Sequence[Event]) -> int:
    """Insert the future weeks that `events` lacks, and return their count."""
    current_time = context.get_current_time()
    week_numbers = {event.week_number for event in events}
    plans = [
        plan
        for plan in plan_weeks(series)
        if plan.week_number not in week_numbers and plan.starts_at > current_time
    ]
    await insert_events(context, series, plans)
    return len(plans)


async def cancel_surplus_weeks(
    context: Context, series: Series, events: Sequence[Event]
) -> list[Event]:
    """Cancel and return the editable events after the last week of `series`."""
    current_time = context.get_current_time()
    surplus_events = [
        event
        for event in events
        if event.week_number > series.weeks and _is_editable(event, current_time)
    ]
    await cancel_events(
        context, surplus_events, "The series was shortened", NotificationKind.SERIES_SHORTENED
    )
    return surplus_events


async def update_weeks(context: Context, series: Series, events: Sequence[Event]) -> set[Event]:
    """Apply the settings of `series` to its editable and restorable events.

    Return the events that changed.
    """
    current_time = context.get_current_time()
    plans = {plan.week_number: plan for plan in plan_weeks(series)}
    rescheduled_events = []
    resized_events = []
    for event in events:
        plan = plans.get(event.week_number)
        if plan is None:
            continue
        if _is_editable(event, current_time) or _is_restorable(event, plan, current_time):
            if not _is_scheduled_as_planned(event, plan):
                _reschedule_event(event, plan, current_time)
                rescheduled_events.append(event)
            if event.court_count != plan.court_count:
                resized_events.append(event)
    _check_start_times_differ(rescheduled_events, events)
    await set_court_count(context, resized_events, series.courts)
    await notify_respondents(context, NotificationKind.SERIES_CHANGED, rescheduled_events)
    return {*rescheduled_events, *resized_events}


def _is_editable(event: Event, current_time: datetime) -> bool:
    return (
        event.state is EventState.SCHEDULED
        and not event.is_customized
        and event.starts_at > current_time
    )


def _is_restorable(event: Event, plan: WeekPlan, current_time: datetime) -> bool:
    """Whether shortening the series cancelled `event`, and its week is still to come."""
    return (
        event.is_surplus
        and not event.series.is_finished_by_captain
        and plan.starts_at > current_time
    )


def _is_scheduled_as_planned(event: Event, plan: WeekPlan) -> bool:
    return (
        event.state is EventState.SCHEDULED
        and event.starts_at == plan.starts_at
        and event.ends_at == plan.ends_at
        and event.venue_id == plan.venue_id
    )


def _reschedule_event(event: Event, plan: WeekPlan, current_time: datetime) -> None:
    if plan.starts_at <= current_time:
        message = f"Week {plan.week_number} would move into the past. Choose a later date or time."
        raise InvalidFieldError("firstDate", message)
    event.state = EventState.SCHEDULED
    event.cancel_reason = None
    event.starts_at = plan.starts_at
    event.ends_at = plan.ends_at
    event.venue_id = plan.venue_id


def _check_start_times_differ(rescheduled_events: Sequence[Event], events: Sequence[Event]) -> None:
    """A rescheduled event must not share its `starts_at` with one that the edit skipped."""
    for event, other in product(rescheduled_events, events):
        is_other_event = other is not event and other.state is not EventState.CANCELLED
        if is_other_event and other.starts_at == event.starts_at:
            message = (
                f"Week {event.week_number} would clash with week {other.week_number}, "
                "which this edit can’t move. Change that event first."
            )
            raise InvalidFieldError("firstDate", message)
