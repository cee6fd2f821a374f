"""Composes the pushes of a batch of deliveries."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased

from upcourt.gateways.push import Push
from upcourt.models.chat import Message, Thread, ThreadType
from upcourt.models.groups import Group, Membership
from upcourt.models.notifications import Delivery, NotificationKind
from upcourt.schemas.notifications import NotificationTarget
from upcourt.services.chat.visibility import is_message_visible_to
from upcourt.services.context import Context
from upcourt.services.notifications.details import NotificationDetails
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

Reader = aliased(Membership)

MESSAGES_QUERY = (
    select(Delivery.id, Thread, Group.name, Membership.display_name, Message.text)
    .join_from(Delivery, Message)
    .join(Message.sender)
    .join(Message.thread)
    .join(Group, Group.id == Thread.group_id)
    .join(Reader, Reader.id == Delivery.member_id)
    .where(Delivery.id.in_(bindparam("delivery_ids")), is_message_visible_to(Reader.user_id))
)


async def compose_pushes(context: Context, deliveries: Sequence[Delivery]) -> dict[int, Push]:
    """Map the ids of `deliveries` to their pushes, except for the outdated ones."""
    league_ids = [delivery.id for delivery in deliveries if delivery.message_id is None]
    chat_ids = [delivery.id for delivery in deliveries if delivery.message_id is not None]
    expires_at = context.get_current_time() + PUSH_LIFETIME
    pushes = {
        delivery_id: _build_league_push(details, expires_at)
        for delivery_id, details in (await load_relevant_details(context, league_ids)).items()
    }
    rows = await context.db.execute(MESSAGES_QUERY, {"delivery_ids": chat_ids})
    for delivery_id, thread, group_name, sender_name, text in rows:
        pushes[delivery_id] = _build_chat_push(thread, group_name, sender_name, text, expires_at)
    return pushes


def _build_league_push(details: NotificationDetails, default_expiry: datetime) -> Push:
    text, event = render_text(details), details.event
    event_line = f"{event.series.name} · {format_event_start(event)}\n" if event else ""
    is_prompt = details.kind in PROMPT_KINDS
    return Push(
        title=text.title,
        body=event_line + text.body,
        data=details.build_target().model_dump(mode="json"),
        expires_at=event.starts_at if event and is_prompt else default_expiry,
        channel_id=LEAGUE_CHANNEL_ID,
        category_id=RSVP_CATEGORY_ID if is_prompt else None,
    )


def _build_chat_push(
    thread: Thread, group_name: str, sender_name: str, text: str, expires_at: datetime
) -> Push:
    target = NotificationTarget(
        kind=NotificationKind.CHAT_MESSAGE, group_id=thread.group_id, thread_id=thread.id
    )
    return Push(
        title=f"{sender_name} in {group_name}" if thread.type is ThreadType.GROUP else sender_name,
        body=text if len(text) <= MAX_PREVIEW_LENGTH else text[: MAX_PREVIEW_LENGTH - 1] + "…",
        data=target.model_dump(mode="json"),
        expires_at=expires_at,
        channel_id=CHAT_CHANNEL_ID,
    )
