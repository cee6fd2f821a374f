"""Creating, authorizing and locking threads, and each member's settings for one."""

from collections.abc import Sequence

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.mysql import insert

from upcourt.errors import NotFoundError
from upcourt.models.chat import Message, Thread, ThreadMember, ThreadType
from upcourt.models.groups import Membership
from upcourt.schemas.chat import DirectThreadResponse
from upcourt.services.access import Access, load_access
from upcourt.services.chat.blocks import require_reachable
from upcourt.services.context import Context
from upcourt.services.locks import lock_and_reload

OTHER_MEMBER_QUERY = (
    select(Membership)
    .join(ThreadMember)
    .where(
        ThreadMember.thread_id == bindparam("thread_id"), Membership.id != bindparam("member_id")
    )
)


async def load_thread_access(context: Context, thread_id: int, token_id: str) -> Access[Thread]:
    access = await load_access(context, Thread, thread_id, token_id)
    is_direct = access.resource.type is ThreadType.DIRECT
    if is_direct and not await context.db.get(ThreadMember, (thread_id, access.member.id)):
        raise NotFoundError
    return access


async def load_message_access(context: Context, message_id: int, token_id: str) -> Access[Message]:
    message = await context.db.get(Message, message_id)
    if message is None or message.removed_sequence is not None:
        raise NotFoundError
    access = await load_thread_access(context, message.thread_id, token_id)
    return Access(message, access.member)


async def lock_thread(context: Context, thread: Thread) -> None:
    """Serialize changes to the messages of `thread`, and reload its `last_sequence`."""
    await lock_and_reload(context, thread)


async def get_or_create_thread(
    context: Context, group_id: int, participant_ids: Sequence[int] = ()
) -> Thread:
    """Return the direct thread of `participant_ids` or, without any, the group thread."""
    key = {"group_id": group_id, "participant_key": ":".join(map(str, sorted(participant_ids)))}
    thread_type = ThreadType.DIRECT if participant_ids else ThreadType.GROUP
    await context.db.execute(
        insert(Thread).values(**key, type=thread_type).on_duplicate_key_update(type=thread_type)
    )
    thread = (await context.db.scalars(select(Thread).filter_by(**key))).one()
    for member_id in sorted(participant_ids):
        await context.db.execute(
            insert(ThreadMember)
            .values(thread_id=thread.id, member_id=member_id)
            .on_duplicate_key_update(member_id=member_id)
        )
    return thread


async def open_direct_thread(
    context: Context, member: Membership, other_member: Membership
) -> DirectThreadResponse:
    await require_reachable(context, member, other_member)
    thread = await get_or_create_thread(context, member.group_id, [member.id, other_member.id])
    return DirectThreadResponse(id=thread.id)


async def load_other_member(
    context: Context, direct_thread: Thread, member: Membership
) -> Membership:
    members = await context.db.scalars(
        OTHER_MEMBER_QUERY, {"thread_id": direct_thread.id, "member_id": member.id}
    )
    return members.one()


async def mark_thread_read(
    context: Context, thread: Thread, member: Membership, sequence: int
) -> None:
    """Advance the read marker to `sequence`. It never moves back or past the last message."""
    sequence = min(sequence, thread.last_sequence)
    await context.db.execute(
        insert(ThreadMember)
        .values(thread_id=thread.id, member_id=member.id, read_sequence=sequence)
        .on_duplicate_key_update(read_sequence=func.greatest(ThreadMember.read_sequence, sequence))
    )


async def set_thread_muted(
    context: Context, thread: Thread, member: Membership, *, is_muted: bool
) -> None:
    await context.db.execute(
        insert(ThreadMember)
        .values(thread_id=thread.id, member_id=member.id, is_muted=is_muted)
        .on_duplicate_key_update(is_muted=is_muted)
    )
