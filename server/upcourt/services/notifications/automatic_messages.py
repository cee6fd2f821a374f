"""Queues the invite, the reminder and the last call of each event, once each."""

from collections.abc import Sequence
from datetime import datetime

import structlog
from sqlalchemy import ColumnElement, and_, func, or_, select, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import contains_eager

from upcourt.domain.enums import EventState, RsvpAnswer, SeriesStatus
from upcourt.domain.prompts import PromptStep, assign_prompts
from upcourt.models.base import UtcDateTime
from upcourt.models.events import Event
from upcourt.models.groups import Membership
from upcourt.models.notifications import NotificationKind
from upcourt.models.series import Series
from upcourt.services.context import Context, open_transaction
from upcourt.services.notifications.answers import load_answers
from upcourt.services.notifications.kinds import KIND_BY_STEP
from upcourt.services.notifications.queue import notify_members
from upcourt.services.runtime import Runtime
from upcourt.services.schedule.lineups import load_lineups

# Events per transaction. An RSVP to one of them waits until its batch commits.
BATCH_SIZE = 25

OFFSET_COLUMNS = {
    PromptStep.INVITE: Series.invite_hours_before,
    PromptStep.REMINDER: Series.reminder_hours_before,
    PromptStep.LAST_CALL: Series.last_call_hours_before,
}
SENT_AT_COLUMNS = {
    PromptStep.INVITE: Event.invite_sent_at,
    PromptStep.REMINDER: Event.reminder_sent_at,
    PromptStep.LAST_CALL: Event.last_call_sent_at,
}

logger = structlog.get_logger()


async def queue_automatic_messages(runtime: Runtime) -> None:
    async with open_transaction(runtime) as context:
        event_ids = await _find_due_event_ids(context)
    for start_index in range(0, len(event_ids), BATCH_SIZE):
        batch_ids = event_ids[start_index : start_index + BATCH_SIZE]
        try:
            async with open_transaction(runtime) as context:
                await _process_batch(context, batch_ids)
        except OperationalError:
            # After a deadlock the batch stays due for the next run.
            logger.exception("automatic_messages_failed", event_ids=batch_ids)


def _is_step_due(step: PromptStep, current_time: datetime) -> ColumnElement[bool]:
    due_at = func.timestampadd(
        text("HOUR"), -OFFSET_COLUMNS[step], Event.starts_at, type_=UtcDateTime
    )
    return and_(SENT_AT_COLUMNS[step].is_(None), due_at <= current_time)


def _has_due_step(current_time: datetime) -> ColumnElement[bool]:
    return and_(
        Event.starts_at > current_time,
        Event.state != EventState.CANCELLED,
        Series.status == SeriesStatus.ACTIVE,
        or_(*(_is_step_due(step, current_time) for step in PromptStep)),
    )


async def _find_due_event_ids(context: Context) -> Sequence[int]:
    event_ids = await context.db.scalars(
        select(Event.id)
        .join(Event.series)
        .where(_has_due_step(context.get_current_time()))
        .order_by(Event.id)
    )
    return event_ids.all()


async def _process_batch(context: Context, event_ids: Sequence[int]) -> None:
    due_steps = await _lock_due_events(context, event_ids)
    answers = await load_answers(context, [event.id for event in due_steps])
    for event, steps in due_steps.items():
        await _run_steps(context, event, steps, answers[event.id])
    opened_events = [
        event
        for event, steps in due_steps.items()
        if PromptStep.LAST_CALL in steps and event.subs_opened_at is None
    ]
    if opened_events:
        await _notify_promoted_subs(context, opened_events)


async def _lock_due_events(
    context: Context, event_ids: Sequence[int]
) -> dict[Event, list[PromptStep]]:
    """Read the steps after taking the locks, because a simultaneous run may have sent them."""
    await context.db.execute(
        select(Event.state).where(Event.id.in_(event_ids)).order_by(Event.id).with_for_update()
    )
    current_time = context.get_current_time()
    rows = await context.db.execute(
        select(Event, *(_is_step_due(step, current_time) for step in PromptStep))
        .join(Event.series)
        .options(contains_eager(Event.series))
        .where(Event.id.in_(event_ids), _has_due_step(current_time))
    )
    return {
        event: [step for step, is_due in zip(PromptStep, due_flags, strict=True) if is_due]
        for event, *due_flags in rows
    }


async def _run_steps(
    context: Context, event: Event, steps: list[PromptStep], answers: dict[int, RsvpAnswer]
) -> None:
    for step in steps:
        setattr(event, SENT_AT_COLUMNS[step].key, context.get_current_time())
    if PromptStep.INVITE in steps and event.state is EventState.SCHEDULED:
        event.state = EventState.INVITING
    for step, member_ids in assign_prompts(steps, answers, event.capacity).items():
        await notify_members(context, KIND_BY_STEP[step], member_ids, event_id=event.id)
    context.mark_group_changed(event.group_id)


async def _notify_promoted_subs(context: Context, events: list[Event]) -> None:
    """The last call ends the standby of the subs who answered In before it."""
    lineups = await load_lineups(context, events)
    sub_answers = await load_answers(context, list(lineups), Membership.is_sub.is_(True))
    for event_id, lineup in lineups.items():
        promoted_ids = sub_answers[event_id].keys() & lineup.playing
        await notify_members(context, NotificationKind.SPOT_GIVEN, promoted_ids, event_id=event_id)
