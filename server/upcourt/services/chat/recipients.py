"""Who hears about a change in a thread."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, and_, exists, select

from upcourt.models.chat import SocketPresence, Thread, ThreadMember
from upcourt.models.groups import Membership
from upcourt.schemas.broadcasts import ThreadChanged
from upcourt.schemas.frames import ThreadFrame
from upcourt.services.chat.visibility import IS_PARTICIPANT, THREAD_MEMBER_JOIN
from upcourt.services.context import Context


@dataclass(frozen=True)
class Recipient:
    member_id: int
    user_id: int
    # The member has no open socket and has not muted the thread.
    needs_push: bool


async def load_recipients(
    context: Context, thread: Thread, *conditions: ColumnElement[bool]
) -> list[Recipient]:
    """Return the participants of `thread` who have an account and match `conditions`."""
    is_connected = exists().where(
        SocketPresence.user_id == Membership.user_id,
        SocketPresence.expires_at > context.get_current_time(),
    )
    rows = await context.db.execute(
        select(
            Membership.id,
            Membership.user_id,
            and_(~is_connected, ThreadMember.is_muted.is_not(True)),
        )
        .join_from(Membership, Thread, Thread.group_id == Membership.group_id)
        .outerjoin(ThreadMember, THREAD_MEMBER_JOIN)
        .where(Thread.id == thread.id, IS_PARTICIPANT, *conditions)
    )
    return [
        Recipient(member_id, user_id, needs_push)
        for member_id, user_id, needs_push in rows
        if user_id is not None
    ]


def queue_frame(context: Context, recipients: list[Recipient], frame: ThreadFrame) -> None:
    user_ids = [recipient.user_id for recipient in recipients]
    context.queue_broadcast(ThreadChanged(user_ids=user_ids, frame=frame))
