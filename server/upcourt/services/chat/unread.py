"""Each member's position in their threads, and the unread counts that follow from it."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, Executable, and_, bindparam, func, or_, select, union_all

from upcourt.models.chat import Message, Thread, ThreadMember, ThreadType
from upcourt.models.groups import Membership
from upcourt.services.chat.visibility import IS_MESSAGE_VISIBLE, THREAD_MEMBER_JOIN
from upcourt.services.context import Context

# Counts and previews read only this many of a thread's latest messages. A badge ends at "99+".
RECENT_MESSAGE_COUNT = 200


@dataclass(frozen=True)
class ReadState:
    thread_id: int
    thread_type: ThreadType
    group_id: int
    last_sequence: int
    member_id: int
    joined_at: datetime
    read_sequence: int
    is_muted: bool


def is_recent_message(state: ReadState) -> ColumnElement[bool]:
    return and_(
        Message.thread_id == state.thread_id,
        Message.sequence > state.last_sequence - RECENT_MESSAGE_COUNT,
        Message.sequence <= state.last_sequence,
    )


def select_read_states(is_reader: ColumnElement[bool]) -> Executable:
    """Select a ReadState for each thread of each active membership that matches `is_reader`."""
    states = (
        select(
            Thread.id,
            Thread.type,
            Thread.group_id,
            Thread.last_sequence,
            Membership.id,
            Membership.joined_at,
            func.coalesce(ThreadMember.read_sequence, 0),
            func.coalesce(ThreadMember.is_muted, False),
        )
        .join_from(Membership, Thread, Thread.group_id == Membership.group_id)
        .where(is_reader, Membership.removed_at.is_(None))
    )
    # With OR in place of the union, MySQL would read every direct thread of the group.
    return union_all(
        states.outerjoin(ThreadMember, THREAD_MEMBER_JOIN).where(Thread.participant_key == ""),
        states.join(ThreadMember, THREAD_MEMBER_JOIN).where(Thread.type == ThreadType.DIRECT),
    )


MEMBER_STATES_QUERY = select_read_states(Membership.id == bindparam("member_id"))
USER_STATES_QUERY = select_read_states(Membership.user_id == bindparam("user_id"))

MESSAGE_COUNTS_QUERY = (
    select(Message.thread_id, func.count()).where(IS_MESSAGE_VISIBLE).group_by(Message.thread_id)
)


async def load_read_states(context: Context, member_id: int) -> list[ReadState]:
    rows = await context.db.execute(MEMBER_STATES_QUERY, {"member_id": member_id})
    return [ReadState(*row) for row in rows]


async def count_unread_by_thread(
    context: Context, user_id: int | None, states: Sequence[ReadState]
) -> Counter[int]:
    unread_ranges = [
        and_(
            is_recent_message(state),
            Message.sequence > state.read_sequence,
            Message.sender_id != state.member_id,
            Message.sent_at >= state.joined_at,
        )
        for state in states
        if state.read_sequence < state.last_sequence
    ]
    if not unread_ranges:
        return Counter()
    rows = await context.db.execute(
        MESSAGE_COUNTS_QUERY.where(or_(*unread_ranges)), {"user_id": user_id}
    )
    return Counter(dict(rows.all()))


async def count_unread_by_group(context: Context, user_id: int) -> Counter[int]:
    """Map group ids to the number of unread messages of `user_id`, without muted threads."""
    rows = await context.db.execute(USER_STATES_QUERY, {"user_id": user_id})
    all_states = [ReadState(*row) for row in rows]
    states = [state for state in all_states if not state.is_muted]
    thread_counts = await count_unread_by_thread(context, user_id, states)
    group_counts: Counter[int] = Counter()
    for state in states:
        group_counts[state.group_id] += thread_counts[state.thread_id]
    return group_counts
