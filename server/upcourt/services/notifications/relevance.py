"""Detects a delivery that became outdated while it was queued."""

from datetime import datetime

from sqlalchemy import bindparam, exists, or_, select

from upcourt.domain.enums import EventState, ResultState, RsvpAnswer
from upcourt.domain.waitlist import Lineup
from upcourt.models.events import Rsvp
from upcourt.models.notifications import Delivery, Notification, NotificationKind
from upcourt.services.context import Context
from upcourt.services.notifications.details import NotificationDetails, load_details
from upcourt.services.notifications.kinds import PROMPT_KINDS
from upcourt.services.schedule.lineups import load_lineups

ANNOUNCED_RESULT_STATES = {
    NotificationKind.RESULT_SUBMITTED: ResultState.PENDING,
    NotificationKind.RESULT_APPROVED: ResultState.APPROVED,
    NotificationKind.RESULT_CORRECTED: ResultState.APPROVED,
    NotificationKind.RESULT_REJECTED: ResultState.REJECTED,
}

SPOT_KINDS = (NotificationKind.SPOT_GIVEN, NotificationKind.SPOT_LOST)
# A change to a series also concerns the events after the one that it names.
SERIES_KINDS = (NotificationKind.SERIES_CHANGED, NotificationKind.SERIES_SHORTENED)

HAS_NEWER_PROMPT = exists().where(
    Notification.member_id == Delivery.member_id,
    Notification.event_id == Delivery.event_id,
    Notification.kind.in_(PROMPT_KINDS),
    Notification.created_at > Delivery.created_at,
)
# A last call also asks the members who are Out.
IS_ANSWERED = exists().where(
    Rsvp.member_id == Delivery.member_id,
    Rsvp.event_id == Delivery.event_id,
    or_(Rsvp.answer == RsvpAnswer.IN, Delivery.kind != NotificationKind.LAST_CALL),
)

OUTDATED_PROMPT_IDS_QUERY = select(Delivery.id).where(
    Delivery.id.in_(bindparam("delivery_ids")),
    Delivery.kind.in_(PROMPT_KINDS),
    or_(IS_ANSWERED, HAS_NEWER_PROMPT),
)


async def load_relevant_details(
    context: Context, delivery_ids: list[int]
) -> dict[int, NotificationDetails]:
    """Map the ids of league deliveries to their details, except for the outdated ones."""
    if not delivery_ids:
        return {}
    outdated_ids = await context.db.scalars(
        OUTDATED_PROMPT_IDS_QUERY, {"delivery_ids": delivery_ids}
    )
    details_by_row = await load_details(context, Delivery, list({*delivery_ids} - {*outdated_ids}))
    spot_events = {
        details.event
        for details in details_by_row.values()
        if details.event and details.kind in SPOT_KINDS
    }
    lineups = await load_lineups(context, list(spot_events))
    return {
        delivery.id: details
        for delivery, details in details_by_row.items()
        if _is_relevant(details, lineups, context.get_current_time())
    }


def _is_relevant(
    details: NotificationDetails, lineups: dict[int, Lineup], current_time: datetime
) -> bool:
    if details.result:
        return details.result.state is ANNOUNCED_RESULT_STATES[details.kind]
    event = details.event
    if event is None or details.kind in SERIES_KINDS:
        return True
    announces_cancellation = details.kind is NotificationKind.EVENT_CANCELLED
    is_cancelled = event.state is EventState.CANCELLED
    expires_at = event.starts_at if details.kind in PROMPT_KINDS else event.ends_at
    if is_cancelled != announces_cancellation or current_time >= expires_at:
        return False
    if details.kind in SPOT_KINDS:
        lineup = lineups[event.id]
        announces_spot = details.kind is NotificationKind.SPOT_GIVEN
        return details.member_id in (lineup.playing if announces_spot else lineup.waitlisted)
    return details.kind is not NotificationKind.COURTS_PUBLISHED or details.matchup is not None
