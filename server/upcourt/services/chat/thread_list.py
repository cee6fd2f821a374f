"""The Chat tab: a member's threads, and the members with whom they can start one."""

from collections.abc import Sequence

from sqlalchemy import bindparam, func, or_, select
from sqlalchemy.orm import joinedload

from upcourt.domain.names import normalize_name
from upcourt.models.chat import Message, ThreadType
from upcourt.models.groups import Membership
from upcourt.schemas.base import MemberSummary
from upcourt.schemas.chat import ContactList, ThreadList, ThreadResponse
from upcourt.services.chat.blocks import has_blocked, load_blocked_member_ids
from upcourt.services.chat.threads import get_or_create_thread, load_other_members
from upcourt.services.chat.unread import (
    ReadState,
    count_unread_by_thread,
    is_recent_message,
    load_read_states,
)
from upcourt.services.chat.visibility import IS_MESSAGE_VISIBLE
from upcourt.services.context import Context
from upcourt.services.groups.members import is_active_member_of

LAST_MESSAGE_IDS_QUERY = (
    select(func.max(Message.id)).where(IS_MESSAGE_VISIBLE).group_by(Message.thread_id)
)

MESSAGES_QUERY = (
    select(Message)
    .where(Message.id.in_(bindparam("message_ids")))
    .options(joinedload(Message.sender))
)


async def list_threads(context: Context, member: Membership) -> ThreadList:
    """Return the group thread, which the first call creates, and then the direct threads."""
    states = await load_read_states(context, member.id)
    if not any(state.thread_type is ThreadType.GROUP for state in states):
        await get_or_create_thread(context, member.group_id)
        states = await load_read_states(context, member.id)

    direct_ids = [state.thread_id for state in states if state.thread_type is ThreadType.DIRECT]
    other_members = await load_other_members(context, member, direct_ids)
    last_messages = await _load_last_messages(context, member, states)
    unread_counts = await count_unread_by_thread(context, member.user_id, states)
    blocked_ids = await load_blocked_member_ids(context, member)
    hidden_thread_ids = {
        thread_id for thread_id, other in other_members.items() if other.id in blocked_ids
    }
    threads = [
        ThreadResponse(
            id=state.thread_id,
            type=state.thread_type,
            other_member=other_members.get(state.thread_id),
            last_message=last_messages.get(state.thread_id),
            last_sequence=state.last_sequence,
            unread_count=unread_counts[state.thread_id],
            is_muted=state.is_muted,
        )
        for state in sorted(states, key=lambda state: state.thread_type is ThreadType.DIRECT)
        if state.thread_id not in hidden_thread_ids
    ]
    return ThreadList(items=threads, blocked_member_ids=blocked_ids)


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


async def _load_last_messages(
    context: Context, member: Membership, states: Sequence[ReadState]
) -> dict[int, Message]:
    is_recent = or_(False, *map(is_recent_message, states))
    last_ids = await context.db.scalars(
        LAST_MESSAGE_IDS_QUERY.where(is_recent), {"user_id": member.user_id}
    )
    messages = await context.db.scalars(MESSAGES_QUERY, {"message_ids": last_ids.all()})
    return {message.thread_id: message for message in messages}
