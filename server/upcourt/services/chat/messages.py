"""Sending messages and reading a thread's history."""

from datetime import timedelta
from typing import Any

from sqlalchemy import bindparam, insert, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import DictBundle, joinedload

from upcourt.models.chat import SEQUENCE_INDEX_HINT, Message, Thread, ThreadType
from upcourt.models.groups import Membership
from upcourt.schemas.chat import MessagePage, MessageQuery, MessageResponse, SendMessageRequest
from upcourt.schemas.frames import NewMessageFrame
from upcourt.services.chat.blocks import hide_sender_from_blockers, require_reachable
from upcourt.services.chat.recipients import load_recipients, queue_frame
from upcourt.services.chat.threads import load_other_member, lock_thread
from upcourt.services.chat.visibility import IS_MESSAGE_VISIBLE
from upcourt.services.context import Context
from upcourt.services.notifications.queue import queue_chat_pushes
from upcourt.services.rate_limits import RateLimit, consume_attempt_on_commit

PAGE_SIZE = 50
MESSAGE_LIMIT = RateLimit(
    name="message",
    max_attempts=120,
    window=timedelta(minutes=1),
    message="You can send up to 120 messages a minute. Wait a moment, then try again.",
)

MESSAGE_INSERT = insert(Message)

STORED_MESSAGE_QUERY = (
    select(Message)
    .filter_by(
        sender_id=bindparam("sender_id"),
        thread_id=bindparam("thread_id"),
        client_id=bindparam("client_id"),
    )
    .options(joinedload(Message.sender))
)

# The fields of a MessageResponse. Requires a join to the sender.
MESSAGE_BUNDLE: DictBundle[Any] = DictBundle(
    "message",
    Message.id,
    Message.thread_id,
    Message.sequence,
    Message.client_id,
    Message.text,
    Message.sent_at,
    DictBundle("sender", Membership.id, Membership.display_name),
)

HISTORY_QUERY = (
    select(MESSAGE_BUNDLE)
    .with_hint(Message, SEQUENCE_INDEX_HINT)
    .join(Message.sender)
    .where(
        Message.thread_id == bindparam("thread_id"),
        Message.sequence > bindparam("after_sequence"),
        Message.sequence < bindparam("end_sequence"),
        IS_MESSAGE_VISIBLE,
    )
    .order_by(Message.sequence.desc())
    .limit(PAGE_SIZE + 1)
)


async def send_message(
    context: Context, thread: Thread, sender: Membership, request: SendMessageRequest
) -> MessageResponse:
    """Store and announce a message. A repeated `client_id` returns the stored one."""
    await lock_thread(context, thread)
    values = {
        "thread_id": thread.id,
        "sender_id": sender.id,
        "sequence": thread.last_sequence + 1,
        "client_id": request.client_id,
        "text": request.text,
        "sent_at": context.get_current_time(),
    }
    connection = await context.db.connection()
    try:
        message_id = (await connection.execute(MESSAGE_INSERT, values)).lastrowid
    except IntegrityError:
        # `client_id` is a duplicate. MySQL rolls back only the failed statement.
        stored_messages = await context.db.scalars(STORED_MESSAGE_QUERY, values)
        return MessageResponse.model_validate(stored_messages.one())
    thread.last_sequence += 1

    # A refusal rolls the message back.
    if thread.type is ThreadType.DIRECT:
        await require_reachable(context, sender, await load_other_member(context, thread, sender))
    await consume_attempt_on_commit(context, MESSAGE_LIMIT, str(sender.id))
    await hide_sender_from_blockers(context, sender.user_id)

    response = MessageResponse(id=message_id, sender=sender, **values)
    recipients = await load_recipients(context, thread, sender.user_id)
    queue_frame(context, recipients, NewMessageFrame(group_id=thread.group_id, message=response))
    push_ids = {recipient.member_id for recipient in recipients if recipient.needs_push}
    await queue_chat_pushes(context, message_id, push_ids - {sender.id})
    return response


async def list_messages(
    context: Context, thread: Thread, reader: Membership, query: MessageQuery
) -> MessagePage:
    end_sequence = thread.last_sequence + 1 if query.cursor is None else query.cursor
    rows = await context.db.scalars(
        HISTORY_QUERY,
        {
            "thread_id": thread.id,
            "after_sequence": query.after_sequence or 0,
            "end_sequence": end_sequence,
            "user_id": reader.user_id,
        },
    )
    newest_first = rows.all()
    messages = list(reversed(newest_first[:PAGE_SIZE]))
    return MessagePage(
        items=messages,
        next_cursor=messages[0]["sequence"] if len(newest_first) > PAGE_SIZE else None,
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
