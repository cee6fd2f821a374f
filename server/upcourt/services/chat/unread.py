"""Each member's position in their threads, and the unread counts that follow from it."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Integer,
    Select,
    and_,
    bindparam,
    func,
    or_,
    select,
    union_all,
)

from upcourt.models.chat import SEQUENCE_INDEX_HINT, Message, Thread, ThreadMember, ThreadType
from upcourt.models.groups import Membership
from upcourt.services.chat.visibility import IS_MESSAGE_VISIBLE, THREAD_MEMBER_JOIN
from upcourt.services.context import Context

# A count reads only this many of a thread's latest messages. A badge ends at "99+".
MAX_UNREAD_COUNT = 200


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


def select_read_states(is_reader: ColumnElement[bool]) -> CompoundSelect[*tuple[Any, ...]]:
    """Select a ReadState for each thread of each active membership that matches `is_reader`."""
    states = (
        select(
            Thread.id.label("thread_id"),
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


USER_STATES_QUERY = select_read_states(Membership.user_id == bindparam("user_id"))


async def count_unread_by_thread(
    context: Context, user_id: int | None, states: Sequence[ReadState]
) -> Counter[int]:
    unread_states = [state for state in states if state.read_sequence < state.last_sequence]
    if not unread_states:
        return Counter()
    parameters = {
        f"{name}_{index}": value
        for index, state in enumerate(unread_states)
        for name, value in vars(state).items()
    }
    rows = await context.db.execute(
        _build_unread_counts_query(len(unread_states)), {"user_id": user_id, **parameters}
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


@lru_cache(maxsize=16)
def _build_unread_counts_query(thread_count: int) -> Select[int, int]:
    """The bounds are parameters, because with joined columns MySQL reads each whole thread."""
    return (
        select(Message.thread_id, func.count())
        .with_hint(Message, SEQUENCE_INDEX_HINT)
        .where(IS_MESSAGE_VISIBLE, or_(*map(_is_unread, range(thread_count))))
        .group_by(Message.thread_id)
    )


def _is_unread(index: int) -> ColumnElement[bool]:
    """The parameters are the fields of a ReadState, each with the suffix `index`."""
    last_sequence = bindparam(f"last_sequence_{index}", type_=Integer)
    return and_(
        Message.thread_id == bindparam(f"thread_id_{index}"),
        Message.sequence > bindparam(f"read_sequence_{index}"),
        Message.sequence > last_sequence - MAX_UNREAD_COUNT,
        Message.sequence <= last_sequence,
        Message.sender_id != bindparam(f"member_id_{index}"),
        Message.sent_at >= bindparam(f"joined_at_{index}"),
    )
