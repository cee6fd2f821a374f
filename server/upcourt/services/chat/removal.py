"""Removing messages from their threads."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, select, update

from upcourt.models.chat import Message, Thread
from upcourt.schemas.frames import MessagesRemovedFrame
from upcourt.services.chat.recipients import load_recipients, queue_frame
from upcourt.services.chat.threads import lock_thread
from upcourt.services.context import Context


async def remove_messages(context: Context, thread: Thread, condition: ColumnElement[bool]) -> None:
    """Hide the messages of `thread` that match `condition` from every participant."""
    await lock_thread(context, thread)
    conditions = (Message.thread_id == thread.id, Message.removed_sequence.is_(None), condition)
    message_ids = list(await context.db.scalars(select(Message.id).where(*conditions)))
    if not message_ids:
        return
    thread.last_sequence += 1
    await context.db.execute(
        update(Message).where(*conditions).values(removed_sequence=thread.last_sequence)
    )
    frame = MessagesRemovedFrame(
        group_id=thread.group_id,
        thread_id=thread.id,
        sequence=thread.last_sequence,
        message_ids=message_ids,
    )
    queue_frame(context, await load_recipients(context, thread), frame)


async def erase_messages(context: Context, member_ids: Collection[int]) -> None:
    """Remove every message that `member_ids` sent, and delete its text."""
    is_erased = Message.sender_id.in_(member_ids)
    threads = await context.db.scalars(
        select(Thread)
        .where(Thread.id.in_(select(Message.thread_id).where(is_erased)))
        .order_by(Thread.id)
    )
    for thread in threads.all():
        await remove_messages(context, thread, is_erased)
    await context.db.execute(update(Message).where(is_erased).values(text=""))
