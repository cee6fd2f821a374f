"""Cancelling events."""

from collections.abc import Sequence

from sqlalchemy import select

from upcourt.domain.enums import EventState, ResultState
from upcourt.errors import ConflictError
from upcourt.models.courts import CourtAssignment
from upcourt.models.events import Event
from upcourt.models.groups import Membership
from upcourt.models.notifications import NotificationKind
from upcourt.models.results import Result
from upcourt.services.context import Context
from upcourt.services.courts.assignments import load_result_states
from upcourt.services.locks import lock_series_and_event
from upcourt.services.schedule.change_notifications import notify_members_not_out
from upcourt.services.schedule.series_status import update_series_status


async def cancel_event(context: Context, event: Event, captain: Membership, reason: str) -> None:
    """Cancelling an event that is already cancelled succeeds and changes nothing."""
    await lock_series_and_event(context, event)
    if event.state is EventState.CANCELLED:
        return
    result_states = await load_result_states(context, event)
    if ResultState.APPROVED in result_states.values():
        message = "This event has an approved result, so it can’t be cancelled."
        raise ConflictError("event_has_result", message)
    if result_states:
        await _reject_pending_results(context, event, captain)
    event.is_customized = True
    await cancel_events(context, [event], reason or None, NotificationKind.EVENT_CANCELLED)
    await update_series_status(context, event.series)
    context.mark_group_changed(event.group_id)


async def cancel_events(
    context: Context, events: Sequence[Event], reason: str | None, kind: NotificationKind
) -> None:
    """The caller holds the locks of `events`, which have no pending or approved result."""
    for event in events:
        event.state = EventState.CANCELLED
        event.cancel_reason = reason
    await notify_members_not_out(context, kind, events)


async def _reject_pending_results(context: Context, event: Event, captain: Membership) -> None:
    pending_results = await context.db.scalars(
        select(Result)
        .join(Result.assignment)
        .where(CourtAssignment.event_id == event.id, Result.state == ResultState.PENDING)
    )
    for result in pending_results:
        result.mark_rejected(captain, "The event was cancelled.")
