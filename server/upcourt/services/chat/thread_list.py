"""The Chat tab: a member's threads, and the members with whom they can start one."""

from sqlalchemy import and_, bindparam, exists, select
from sqlalchemy.orm import DictBundle, aliased

from upcourt.domain.names import normalize_name
from upcourt.models.chat import SEQUENCE_INDEX_HINT, HiddenSender, Message, ThreadMember, ThreadType
from upcourt.models.groups import Membership
from upcourt.schemas.base import MemberSummary
from upcourt.schemas.chat import ContactList, ThreadList, ThreadResponse
from upcourt.services.chat.blocks import has_blocked, load_blocked_member_ids
from upcourt.services.chat.messages import MESSAGE_BUNDLE
from upcourt.services.chat.threads import get_or_create_thread
from upcourt.services.chat.unread import (
    ReadState,
    count_unread_by_thread,
    select_read_states,
)
from upcourt.services.chat.visibility import IS_MESSAGE_VISIBLE
from upcourt.services.context import Context
from upcourt.services.groups.members import is_active_member_of

READ_STATES = select_read_states(Membership.id == bindparam("member_id")).subquery()
OtherMember = aliased(Membership)

# Without `thread_id` in the order, MySQL sorts the whole thread.
LAST_VISIBLE_SEQUENCE = (
    select(Message.sequence)
    .with_hint(Message, SEQUENCE_INDEX_HINT)
    .where(Message.thread_id == READ_STATES.c.thread_id, IS_MESSAGE_VISIBLE)
    .order_by(Message.thread_id.desc(), Message.sequence.desc())
    .limit(1)
    .correlate(READ_STATES)
    .scalar_subquery()
)

IS_LAST_MESSAGE = and_(
    Message.thread_id == READ_STATES.c.thread_id, Message.sequence == LAST_VISIBLE_SEQUENCE
)
IS_OTHER_PARTICIPANT = and_(
    READ_STATES.c.type == ThreadType.DIRECT,
    ThreadMember.thread_id == READ_STATES.c.thread_id,
    ThreadMember.member_id != bindparam("member_id"),
)

HAS_HIDDEN_SENDERS = exists().where(HiddenSender.blocker_id == bindparam("user_id"))

THREADS_QUERY = (
    select(
        DictBundle("other_member", OtherMember.id, OtherMember.display_name),
        MESSAGE_BUNDLE,
        HAS_HIDDEN_SENDERS,
        READ_STATES,
    )
    .outerjoin_from(READ_STATES, ThreadMember, IS_OTHER_PARTICIPANT)
    .outerjoin(OtherMember, OtherMember.id == ThreadMember.member_id)
    .outerjoin(Message, IS_LAST_MESSAGE)
    .outerjoin(Message.sender)
    .order_by(READ_STATES.c.type == ThreadType.DIRECT, READ_STATES.c.thread_id)
)


async def list_threads(context: Context, member: Membership) -> ThreadList:
    """Return the group thread, which the first call creates, and then the direct threads."""
    threads = await _load_threads(context, member)
    if any(thread.type is ThreadType.GROUP for thread in threads.items):
        return threads
    await get_or_create_thread(context, member.group_id)
    return await _load_threads(context, member)


async def list_contacts(context: Context, member: Membership) -> ContactList:
    """Members who have blocked `member` are listed too, because their absence would reveal it."""
    rows = await context.db.execute(
        select(Membership.id, Membership.display_name).where(
            is_active_member_of(member.group_id),
            Membership.user_id.is_not(None),
            Membership.id != member.id,
            ~has_blocked(member.user_id, Membership.user_id),
        )
    )
    contacts = [MemberSummary.model_validate(row) for row in rows]
    return ContactList(
        items=sorted(contacts, key=lambda contact: normalize_name(contact.display_name))
    )


async def _load_threads(context: Context, member: Membership) -> ThreadList:
    result = await context.db.execute(
        THREADS_QUERY, {"member_id": member.id, "user_id": member.user_id}
    )
    rows = result.all()
    previews = {ReadState(*state): (other, message) for other, message, _, *state in rows}
    has_blocks = any(has_hidden_senders for _, _, has_hidden_senders, *_ in rows)
    blocked_ids = await load_blocked_member_ids(context, member) if has_blocks else []
    unread_counts = await count_unread_by_thread(context, member.user_id, list(previews))
    threads = [
        ThreadResponse(
            id=state.thread_id,
            type=state.thread_type,
            other_member=other_member if other_member["id"] else None,
            last_message=last_message if last_message["id"] else None,
            last_sequence=state.last_sequence,
            unread_count=unread_counts[state.thread_id],
            is_muted=state.is_muted,
        )
        for state, (other_member, last_message) in previews.items()
        if other_member["id"] not in blocked_ids
    ]
    return ThreadList(items=threads, blocked_member_ids=blocked_ids)
