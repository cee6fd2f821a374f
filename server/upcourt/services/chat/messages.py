"""Sending messages and reading a thread's history."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from upcourt.models.chat import Message, Thread, ThreadType
from upcourt.models.groups import Membership
from upcourt.schemas.chat import MessagePage, MessageQuery, MessageResponse, SendMessageRequest
from upcourt.schemas.frames import NewMessageFrame
from upcourt.services.chat.blocks import has_blocked, hide_sender_from_blockers, require_reachable
from upcourt.services.chat.recipients import load_recipients, queue_frame
from upcourt.services.chat.threads import load_other_members, lock_thread
from upcourt.services.chat.visibility import is_message_visible_to
from upcourt.services.context import Context
from upcourt.services.notifications.queue import queue_chat_pushes
from upcourt.services.rate_limits import RateLimit, consume_attempts

PAGE_SIZE = 50
MESSAGE_LIMIT = RateLimit(
    name="message",
    max_attempts=120,
    window=timedelta(minutes=1),
    message="You can send up to 120 messages a minute. Wait a moment, then try again.",
)


async def send_message(
    context: Context, thread: Thread, sender: Membership, request: SendMessageRequest
) -> MessageResponse:
    """Store and announce a message. A repeated `client_id` returns the stored one."""
    await lock_thread(context, thread)
    stored_message = await context.db.scalar(
        select(Message)
        .filter_by(sender_id=sender.id, thread_id=thread.id, client_id=request.client_id)
        .options(joinedload(Message.sender))
    )
    if stored_message:
        return MessageResponse.model_validate(stored_message)

    if thread.type is ThreadType.DIRECT:
        other_members = await load_other_members(context, sender, [thread.id])
        await require_reachable(context, sender, other_members[thread.id])
    await consume_attempts(context, MESSAGE_LIMIT, str(sender.id))
    await hide_sender_from_blockers(context, sender.user_id)

    thread.last_sequence += 1
    message = Message(
        thread_id=thread.id,
        sender=sender,
        sequence=thread.last_sequence,
        client_id=request.client_id,
        text=request.text,
        sent_at=context.get_current_time(),
    )
    context.db.add(message)
    await context.db.flush()

    response = MessageResponse.model_validate(message)
    recipients = await load_recipients(
        context, thread, ~has_blocked(Membership.user_id, sender.user_id)
    )
    queue_frame(context, recipients, NewMessageFrame(group_id=thread.group_id, message=response))
    push_ids = {recipient.member_id for recipient in recipients if recipient.needs_push}
    await queue_chat_pushes(context, message.id, push_ids - {sender.id})
    return response


async def list_messages(
    context: Context, thread: Thread, reader: Membership, query: MessageQuery
) -> MessagePage:
    end_sequence = thread.last_sequence + 1 if query.cursor is None else query.cursor
    result = await context.db.scalars(
        select(Message)
        .where(
            Message.thread_id == thread.id,
            Message.sequence > (query.after_sequence or 0),
            Message.sequence < end_sequence,
            is_message_visible_to(reader.user_id),
        )
        .options(joinedload(Message.sender))
        .order_by(Message.sequence.desc())
        .limit(PAGE_SIZE + 1)
    )
    newest_first = result.all()
    messages = list(reversed(newest_first[:PAGE_SIZE]))
    return MessagePage(
        items=[MessageResponse.model_validate(message) for message in messages],
        next_cursor=messages[0].sequence if len(newest_first) > PAGE_SIZE else None,
        removed_ids=await _load_removed_ids(context, thread, query.after_sequence),
        last_sequence=thread.last_sequence,
    )


async def _load_removed_ids(
    context: Context, thread: Thread, after_sequence: int | None
) -> list[int]:
    if after_sequence is None:
        return []
    message_ids = await context.db.scalars(
        select(Message.id).where(
            Message.thread_id == thread.id, Message.removed_sequence > after_sequence
        )
    )
    return list(message_ids)
