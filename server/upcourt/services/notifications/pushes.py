"""Composes the push of a delivery."""

from datetime import timedelta

from sqlalchemy import bindparam, select

from upcourt.gateways.push import Push
from upcourt.models.chat import Message, Thread, ThreadType
from upcourt.models.groups import Group, Membership
from upcourt.models.notifications import Delivery
from upcourt.schemas.notifications import NotificationTarget
from upcourt.services.chat.visibility import IS_MESSAGE_VISIBLE
from upcourt.services.context import Context
from upcourt.services.notifications.event_labels import format_event_start
from upcourt.services.notifications.kinds import PROMPT_KINDS
from upcourt.services.notifications.relevance import load_relevant_details
from upcourt.services.notifications.texts import render_text

# The app defines these ids in src/services/native/pushClient.ts.
RSVP_CATEGORY_ID = "rsvp"
LEAGUE_CHANNEL_ID = "league"
CHAT_CHANNEL_ID = "chat"

PUSH_LIFETIME = timedelta(days=2)
# A whole message can exceed the 4,096 bytes that APNs and FCM accept.
MAX_PREVIEW_LENGTH = 200

MESSAGE_QUERY = (
    select(Message.text, Membership.display_name, Thread, Group.name)
    .select_from(Message)
    .join(Message.sender)
    .join(Message.thread)
    .join(Group, Group.id == Thread.group_id)
    .where(Message.id == bindparam("message_id"), IS_MESSAGE_VISIBLE)
)


async def compose_push(context: Context, delivery: Delivery, user_id: int) -> Push | None:
    """Return None if `delivery` is outdated."""
    if delivery.message_id is not None:
        return await _compose_chat_push(context, delivery, user_id)
    return await _compose_league_push(context, delivery)


async def _compose_league_push(context: Context, delivery: Delivery) -> Push | None:
    details = await load_relevant_details(context, delivery)
    if details is None:
        return None
    text, event = render_text(details), details.event
    event_line = f"{event.series.name} · {format_event_start(event)}\n" if event else ""
    is_prompt = details.kind in PROMPT_KINDS
    default_expiry = context.get_current_time() + PUSH_LIFETIME
    return Push(
        title=text.title,
        body=event_line + text.body,
        data=details.build_target().model_dump(mode="json"),
        expires_at=event.starts_at if event and is_prompt else default_expiry,
        channel_id=LEAGUE_CHANNEL_ID,
        category_id=RSVP_CATEGORY_ID if is_prompt else None,
    )


async def _compose_chat_push(context: Context, delivery: Delivery, user_id: int) -> Push | None:
    rows = await context.db.execute(
        MESSAGE_QUERY, {"message_id": delivery.message_id, "user_id": user_id}
    )
    row = rows.first()
    if row is None:
        return None
    text, sender_name, thread, group_name = row
    target = NotificationTarget(kind=delivery.kind, group_id=thread.group_id, thread_id=thread.id)
    return Push(
        title=f"{sender_name} in {group_name}" if thread.type is ThreadType.GROUP else sender_name,
        body=text if len(text) <= MAX_PREVIEW_LENGTH else text[: MAX_PREVIEW_LENGTH - 1] + "…",
        data=target.model_dump(mode="json"),
        expires_at=context.get_current_time() + PUSH_LIFETIME,
        channel_id=CHAT_CHANNEL_ID,
    )
