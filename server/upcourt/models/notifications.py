from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from upcourt.gateways.push import PushPlatform
from upcourt.models.base import Base, Entity


class NotificationKind(StrEnum):
    EMAIL_CODE = "emailCode"
    GROUP_INVITATION = "groupInvitation"
    EVENT_INVITE = "eventInvite"
    EVENT_REMINDER = "eventReminder"
    LAST_CALL = "lastCall"
    EVENT_CHANGED = "eventChanged"
    EVENT_CANCELLED = "eventCancelled"
    SERIES_CHANGED = "seriesChanged"
    SERIES_SHORTENED = "seriesShortened"
    COURTS_PUBLISHED = "courtsPublished"
    SPOT_GIVEN = "spotGiven"
    SPOT_LOST = "spotLost"
    PLAYER_DROPPED_OUT = "playerDroppedOut"
    RESULT_SUBMITTED = "resultSubmitted"
    RESULT_APPROVED = "resultApproved"
    RESULT_REJECTED = "resultRejected"
    RESULT_CORRECTED = "resultCorrected"
    CHAT_MESSAGE = "chatMessage"
    REPORT_OPENED = "reportOpened"


class NotificationCategory(StrEnum):
    """A set of kinds that a user switches on or off together."""

    INVITATIONS = "invitations"
    REMINDERS = "reminders"
    LAST_CALLS = "lastCalls"
    SCHEDULE_CHANGES = "scheduleChanges"
    COURTS = "courts"
    RESULTS = "results"
    CHAT = "chat"
    CAPTAIN_TASKS = "captainTasks"


class DeliveryQueue(StrEnum):
    """Each queue has its own workers, so that a backlog in one delays no other."""

    CODE_EMAIL = "codeEmail"
    EMAIL = "email"
    PUSH = "push"


class NotificationContent(Entity):
    """A kind and the ids that it refers to. Text is rendered from them when it is read or sent."""

    __abstract__ = True

    kind: Mapped[NotificationKind]
    event_id: Mapped[int | None] = mapped_column(ForeignKey("event.id", ondelete="CASCADE"))
    result_id: Mapped[int | None] = mapped_column(ForeignKey("result.id", ondelete="CASCADE"))
    subject_member_id: Mapped[int | None] = mapped_column(
        ForeignKey("membership.id", ondelete="CASCADE")
    )
    created_at: Mapped[datetime]


class Notification(NotificationContent):
    """An entry of a member's Notifications screen."""

    __tablename__ = "notification"
    __table_args__ = (Index(None, "member_id", "read_at"), Index(None, "created_at"))

    member_id: Mapped[int] = mapped_column(ForeignKey("membership.id", ondelete="CASCADE"))
    read_at: Mapped[datetime | None]


class Delivery(NotificationContent):
    """A push or an email that is still to be sent. The row is deleted after sending."""

    __tablename__ = "delivery"
    __table_args__ = (Index(None, "queue", "next_attempt_at"),)

    member_id: Mapped[int | None] = mapped_column(ForeignKey("membership.id", ondelete="CASCADE"))
    email_code_id: Mapped[int | None] = mapped_column(
        ForeignKey("email_code.id", ondelete="CASCADE")
    )
    invitation_id: Mapped[int | None] = mapped_column(
        ForeignKey("invitation.id", ondelete="CASCADE")
    )
    message_id: Mapped[int | None] = mapped_column(ForeignKey("message.id", ondelete="CASCADE"))
    queue: Mapped[DeliveryQueue]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # While a worker sends the delivery, the end of its lease.
    next_attempt_at: Mapped[datetime]


class Device(Base):
    """The push token of one sign-in. Signing out deletes it."""

    __tablename__ = "device"

    auth_token_id: Mapped[str] = mapped_column(
        ForeignKey("auth_token.id", ondelete="CASCADE"), primary_key=True
    )
    platform: Mapped[PushPlatform]
    token: Mapped[str] = mapped_column(String(512), unique=True)


class MutedCategory(Base):
    """The user gets no push or email of `category`. Its notifications are still listed."""

    __tablename__ = "muted_category"

    user_id: Mapped[int] = mapped_column(
        ForeignKey("user.id", ondelete="CASCADE"), primary_key=True
    )
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)


class UnsubscribedAddress(Base):
    """An address that gets no email except codes. It need not belong to a user."""

    __tablename__ = "unsubscribed_address"

    address_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
