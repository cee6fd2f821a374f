"""Threads, messages, blocks, reports and socket presence."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from upcourt.models.base import Base, Entity
from upcourt.models.groups import GroupEntity, Membership

MAX_MESSAGE_LENGTH = 2000
# For queries of a thread's latest messages. MySQL can otherwise choose to read the whole thread.
SEQUENCE_INDEX_HINT = "FORCE INDEX (uq_message_thread_id_sequence)"


class ThreadType(StrEnum):
    GROUP = "group"
    DIRECT = "direct"


class ReportState(StrEnum):
    OPEN = "open"
    DISMISSED = "dismissed"
    ACTIONED = "actioned"


class Thread(GroupEntity):
    """Each message and each removal takes the next sequence number under this row's lock.

    Sequence numbers therefore commit in order, which auto-incremented ids do not.
    """

    __tablename__ = "thread"
    __table_args__ = (UniqueConstraint("group_id", "participant_key"),)

    type: Mapped[ThreadType]
    # The sorted member ids of a direct thread, such as "3:17". Empty for the group thread.
    participant_key: Mapped[str] = mapped_column(String(40))
    last_sequence: Mapped[int] = mapped_column(default=0)


class ThreadMember(Base):
    """A participant of a direct thread, or a member who has read or muted the group thread."""

    __tablename__ = "thread_member"

    thread_id: Mapped[int] = mapped_column(
        ForeignKey("thread.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[int] = mapped_column(
        ForeignKey("membership.id", ondelete="CASCADE"), primary_key=True
    )
    read_sequence: Mapped[int] = mapped_column(default=0)
    is_muted: Mapped[bool] = mapped_column(default=False)


class Message(Entity):
    __tablename__ = "message"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        UniqueConstraint("sender_id", "thread_id", "client_id"),
        Index(None, "thread_id", "removed_sequence"),
    )

    thread_id: Mapped[int] = mapped_column(ForeignKey("thread.id", ondelete="CASCADE"))
    sender_id: Mapped[int] = mapped_column(ForeignKey("membership.id", ondelete="CASCADE"))
    sequence: Mapped[int]
    client_id: Mapped[str] = mapped_column(String(64))
    # A removed message keeps its text for its reports. An erased message has none.
    text: Mapped[str] = mapped_column(String(MAX_MESSAGE_LENGTH))
    sent_at: Mapped[datetime]
    # Null unless the message was removed or erased.
    removed_sequence: Mapped[int | None]

    thread: Mapped[Thread] = relationship(lazy="raise")
    sender: Mapped[Membership] = relationship(lazy="raise")


class UserBlock(Base):
    """Applies in every group that the two users share."""

    __tablename__ = "user_block"

    blocker_id: Mapped[int] = mapped_column(
        ForeignKey("user.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[int] = mapped_column(
        ForeignKey("user.id", ondelete="CASCADE"), primary_key=True
    )


class HiddenSender(Base):
    """A membership of a blocked user. Unlike a UserBlock, it outlives that user's account."""

    __tablename__ = "hidden_sender"

    blocker_id: Mapped[int] = mapped_column(
        ForeignKey("user.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[int] = mapped_column(
        ForeignKey("membership.id", ondelete="CASCADE"), primary_key=True
    )


class Report(GroupEntity):
    """A report of a message or, when `message_id` is null, of a member."""

    __tablename__ = "report"
    __table_args__ = (Index(None, "group_id", "state"),)

    message_id: Mapped[int | None] = mapped_column(ForeignKey("message.id", ondelete="CASCADE"))
    reported_member_id: Mapped[int] = mapped_column(ForeignKey("membership.id", ondelete="CASCADE"))
    reporter_id: Mapped[int] = mapped_column(ForeignKey("membership.id", ondelete="CASCADE"))
    reason: Mapped[str] = mapped_column(String(200))
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    created_at: Mapped[datetime]

    message: Mapped[Message | None] = relationship(lazy="raise")
    reported_member: Mapped[Membership] = relationship(
        lazy="raise", foreign_keys=reported_member_id
    )
    reporter: Mapped[Membership] = relationship(lazy="raise", foreign_keys=reporter_id)


class SocketPresence(Entity):
    """An open socket. Its process renews `expires_at`, so the rows of a crashed process expire."""

    __tablename__ = "socket_presence"

    user_id: Mapped[int] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"))
    expires_at: Mapped[datetime]
