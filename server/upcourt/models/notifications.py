from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from upcourt.models.base import Entity


class NotificationKind(StrEnum):
    EMAIL_CODE = "emailCode"
    GROUP_INVITATION = "groupInvitation"
    EVENT_INVITE = "eventInvite"
    EVENT_REMINDER = "eventReminder"
    LAST_CALL = "lastCall"
    EVENT_CHANGED = "eventChanged"
    EVENT_CANCELLED = "eventCancelled"
    SERIES_CHANGED = "seriesChanged"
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

    member_id: Mapped[int] = mapped_column(ForeignKey("membership.id", ondelete="CASCADE"))
    read_at: Mapped[datetime | None]


class Delivery(NotificationContent):
    """A push or an email that is still to be sent. The row is deleted after sending."""

    __tablename__ = "delivery"

    member_id: Mapped[int | None] = mapped_column(ForeignKey("membership.id", ondelete="CASCADE"))
    email_code_id: Mapped[int | None] = mapped_column(
        ForeignKey("email_code.id", ondelete="CASCADE")
    )
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
