"""The recipients of the frames and pushes of a thread."""

from dataclasses import dataclass

from sqlalchemy import and_, bindparam, select

from upcourt.models.chat import SocketPresence, Thread, ThreadMember
from upcourt.models.groups import Membership
from upcourt.schemas.broadcasts import ThreadChanged
from upcourt.schemas.frames import ThreadFrame
from upcourt.services.chat.blocks import has_blocked
from upcourt.services.chat.visibility import IS_PARTICIPANT, THREAD_MEMBER_JOIN
from upcourt.services.context import Context


@dataclass(frozen=True)
class Recipient:
    member_id: int
    user_id: int
    # The member has no open socket and has not muted the thread.
    needs_push: bool


# After a burst of connections, outdated statistics make MySQL scan the table once per member.
IS_CONNECTED = (
    select(SocketPresence.id)
    .with_hint(SocketPresence, "FORCE INDEX (fk_socket_presence_user_id)")
    .where(
        SocketPresence.user_id == Membership.user_id,
        SocketPresence.expires_at > bindparam("current_time"),
    )
    .exists()
)

RECIPIENTS_QUERY = (
    select(
        Membership.id,
        Membership.user_id,
        and_(~IS_CONNECTED, ThreadMember.is_muted.is_not(True)),
    )
    .join_from(Membership, Thread, Thread.group_id == Membership.group_id)
    .outerjoin(ThreadMember, THREAD_MEMBER_JOIN)
    .where(
        Thread.id == bindparam("thread_id"),
        IS_PARTICIPANT,
        ~has_blocked(Membership.user_id, bindparam("sender_user_id")),
    )
)


async def load_recipients(
    context: Context, thread: Thread, sender_user_id: int | None = None
) -> list[Recipient]:
    """Return the participants of `thread` with an account that has not blocked `sender_user_id`."""
    rows = await context.db.execute(
        RECIPIENTS_QUERY,
        {
            "thread_id": thread.id,
            "sender_user_id": sender_user_id,
            "current_time": context.get_current_time(),
        },
    )
    return [
        Recipient(member_id, user_id, needs_push)
        for member_id, user_id, needs_push in rows
        if user_id is not None
    ]


def queue_frame(context: Context, recipients: list[Recipient], frame: ThreadFrame) -> None:
    user_ids = [recipient.user_id for recipient in recipients]
    context.queue_broadcast(ThreadChanged(user_ids=user_ids, frame=frame))
