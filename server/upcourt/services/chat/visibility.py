"""SQL conditions for the threads and the messages that a member may see."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, bindparam, or_, select

from upcourt.models.chat import HiddenSender, Message, Thread, ThreadMember, ThreadType
from upcourt.models.groups import Membership

# The ON clause that outer-joins ThreadMember to a query of Thread and Membership.
THREAD_MEMBER_JOIN = and_(
    ThreadMember.thread_id == Thread.id, ThreadMember.member_id == Membership.id
)
# Requires THREAD_MEMBER_JOIN.
IS_PARTICIPANT = and_(
    Membership.removed_at.is_(None),
    or_(Thread.type == ThreadType.GROUP, ThreadMember.member_id.is_not(None)),
)


def is_message_visible_to(user_id: SQLColumnExpression[int | None]) -> ColumnElement[bool]:
    hidden_sender_ids = select(HiddenSender.member_id).where(HiddenSender.blocker_id == user_id)
    return and_(Message.removed_sequence.is_(None), Message.sender_id.not_in(hidden_sender_ids))


# Requires the parameter `user_id`, which names the reader.
IS_MESSAGE_VISIBLE = is_message_visible_to(bindparam("user_id"))
