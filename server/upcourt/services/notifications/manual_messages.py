"""The messages that a captain sends on demand: "Call subs" and "Remind now"."""

from datetime import datetime, timedelta

from upcourt.domain.enums import RsvpAnswer
from upcourt.domain.prompts import PromptStep, select_recipients
from upcourt.errors import RateLimitError
from upcourt.models.events import Event
from upcourt.models.groups import Membership
from upcourt.models.notifications import NotificationKind
from upcourt.schemas.notifications import EventMessageResponse
from upcourt.services.context import Context
from upcourt.services.groups.members import IS_GUEST
from upcourt.services.locks import lock_event
from upcourt.services.notifications.answers import load_answers
from upcourt.services.notifications.queue import notify_members
from upcourt.services.schedule.event_checks import check_event_open
from upcourt.services.schedule.lineups import load_lineup

MIN_INTERVAL = timedelta(hours=1)


async def call_subs(context: Context, event: Event) -> EventMessageResponse:
    """Open the spots of `event` to subs, and send a last call to the subs who are not In."""
    current_time = await _lock_open_event(context, event)
    _check_interval(event.subs_called_at, current_time, "You can call subs once an hour.")

    standby_ids = set((await load_lineup(context, event)).standby)
    event.subs_opened_at = event.subs_opened_at or current_time
    promoted_ids = standby_ids.intersection((await load_lineup(context, event)).playing)
    await notify_members(context, NotificationKind.SPOT_GIVEN, promoted_ids, event_id=event.id)

    answers = await load_answers(context, [event.id], Membership.is_sub.is_(True), ~IS_GUEST)
    called_ids = [
        member_id for member_id, answer in answers[event.id].items() if answer is not RsvpAnswer.IN
    ]
    await notify_members(context, NotificationKind.LAST_CALL, called_ids, event_id=event.id)
    if called_ids:
        event.subs_called_at = current_time
    context.mark_group_changed(event.group_id)
    return EventMessageResponse(recipient_count=len(promoted_ids) + len(called_ids))


async def remind_members(context: Context, event: Event) -> EventMessageResponse:
    current_time = await _lock_open_event(context, event)
    _check_interval(
        event.manual_reminder_sent_at, current_time, "You can send one reminder an hour."
    )

    answers = await load_answers(context, [event.id], ~IS_GUEST)
    member_ids = select_recipients(PromptStep.REMINDER, answers[event.id], event.capacity)
    await notify_members(context, NotificationKind.EVENT_REMINDER, member_ids, event_id=event.id)
    if member_ids:
        event.manual_reminder_sent_at = current_time
        context.mark_group_changed(event.group_id)
    return EventMessageResponse(recipient_count=len(member_ids))


async def _lock_open_event(context: Context, event: Event) -> datetime:
    """Return the time at which the lock was acquired."""
    await lock_event(context, event)
    current_time = context.get_current_time()
    check_event_open(event, current_time)
    return current_time


def _check_interval(last_sent_at: datetime | None, current_time: datetime, message: str) -> None:
    if last_sent_at and current_time - last_sent_at < MIN_INTERVAL:
        raise RateLimitError(message)
