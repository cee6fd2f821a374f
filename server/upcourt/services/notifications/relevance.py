"""Detects a delivery that became outdated while it was queued."""

from sqlalchemy import exists, select

from upcourt.domain.enums import EventState, ResultState, RsvpAnswer
from upcourt.models.events import Event
from upcourt.models.notifications import Delivery, Notification, NotificationKind
from upcourt.services.context import Context
from upcourt.services.notifications.answers import load_answer
from upcourt.services.notifications.details import NotificationDetails, load_details
from upcourt.services.notifications.kinds import PROMPT_KINDS
from upcourt.services.schedule.lineups import load_lineup

ANNOUNCED_RESULT_STATES = {
    NotificationKind.RESULT_SUBMITTED: ResultState.PENDING,
    NotificationKind.RESULT_APPROVED: ResultState.APPROVED,
    NotificationKind.RESULT_CORRECTED: ResultState.APPROVED,
    NotificationKind.RESULT_REJECTED: ResultState.REJECTED,
}


async def load_relevant_details(context: Context, delivery: Delivery) -> NotificationDetails | None:
    """Return None if the league message of `delivery` is outdated."""
    details_by_row = await load_details(context, Delivery, [delivery.id])
    details = next(iter(details_by_row.values()), None)
    return details if details and await _is_relevant(context, delivery, details) else None


async def _is_relevant(context: Context, delivery: Delivery, details: NotificationDetails) -> bool:
    if details.result:
        return details.result.state is ANNOUNCED_RESULT_STATES[details.kind]
    event = details.event
    # A change to a series also concerns the events after the one that it names.
    series_kinds = (NotificationKind.SERIES_CHANGED, NotificationKind.SERIES_SHORTENED)
    if event is None or details.kind in series_kinds:
        return True
    announces_cancellation = details.kind is NotificationKind.EVENT_CANCELLED
    is_cancelled = event.state is EventState.CANCELLED
    if is_cancelled != announces_cancellation or context.get_current_time() >= event.ends_at:
        return False
    if details.kind in PROMPT_KINDS:
        return await _needs_answer(context, details, event) and not await _has_newer_prompt(
            context, delivery
        )
    return await _matches_lineup(context, details, event)


async def _needs_answer(context: Context, details: NotificationDetails, event: Event) -> bool:
    if context.get_current_time() >= event.starts_at:
        return False
    answer = await load_answer(context, event.id, details.member_id)
    if details.kind is NotificationKind.LAST_CALL:
        return answer is not RsvpAnswer.IN
    return answer is RsvpAnswer.NONE


async def _has_newer_prompt(context: Context, delivery: Delivery) -> bool:
    newer_prompt = exists().where(
        Notification.member_id == delivery.member_id,
        Notification.event_id == delivery.event_id,
        Notification.kind.in_(PROMPT_KINDS),
        Notification.created_at > delivery.created_at,
    )
    return bool(await context.db.scalar(select(newer_prompt)))


async def _matches_lineup(context: Context, details: NotificationDetails, event: Event) -> bool:
    match details.kind:
        case NotificationKind.COURTS_PUBLISHED:
            return details.matchup is not None
        case NotificationKind.SPOT_GIVEN:
            return details.member_id in (await load_lineup(context, event)).playing
        case NotificationKind.SPOT_LOST:
            return details.member_id in (await load_lineup(context, event)).waitlisted
    return True
