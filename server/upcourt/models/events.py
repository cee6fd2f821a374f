from datetime import datetime

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from upcourt.domain.enums import EventState, RsvpAnswer
from upcourt.models.base import Base
from upcourt.models.groups import GroupEntity, Venue
from upcourt.models.series import Series


class Event(GroupEntity):
    __tablename__ = "event"
    __table_args__ = (
        UniqueConstraint("series_id", "week_number"),
        Index(None, "group_id", "starts_at"),
    )

    series_id: Mapped[int] = mapped_column(ForeignKey("series.id", ondelete="CASCADE"))
    week_number: Mapped[int]
    venue_id: Mapped[int] = mapped_column(ForeignKey("venue.id"))
    court_count: Mapped[int]
    starts_at: Mapped[datetime] = mapped_column(index=True)
    ends_at: Mapped[datetime]
    state: Mapped[EventState] = mapped_column(default=EventState.SCHEDULED)
    # A captain changed this event on its own, so edits of the series skip it.
    is_customized: Mapped[bool] = mapped_column(default=False)
    cancel_reason: Mapped[str | None] = mapped_column(String(200))

    invite_sent_at: Mapped[datetime | None]
    reminder_sent_at: Mapped[datetime | None]
    last_call_sent_at: Mapped[datetime | None]
    # The latest "Remind now" and the latest "Call subs".
    manual_reminder_sent_at: Mapped[datetime | None]
    subs_called_at: Mapped[datetime | None]
    # The first "Call subs" or the first publication, whichever came first.
    subs_opened_at: Mapped[datetime | None]

    published_at: Mapped[datetime | None]
    has_draft: Mapped[bool] = mapped_column(default=False)
    # Optimistic lock for captains who edit the courts at the same time.
    courts_version: Mapped[int] = mapped_column(default=0)

    series: Mapped[Series] = relationship(lazy="raise", innerjoin=True)
    venue: Mapped[Venue] = relationship(lazy="raise", innerjoin=True)

    @property
    def capacity(self) -> int:
        return self.court_count * self.series.play_type.court_size

    @property
    def is_surplus(self) -> bool:
        """Whether shortening or finishing the series cancelled this event."""
        return self.state is EventState.CANCELLED and not self.is_customized

    def is_open(self, current_time: datetime) -> bool:
        """Whether spots can still be freed and filled."""
        return self.state is not EventState.CANCELLED and current_time < self.starts_at


class Rsvp(Base):
    """An In or Out answer. A member without a row has not answered."""

    __tablename__ = "rsvp"

    event_id: Mapped[int] = mapped_column(
        ForeignKey("event.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[int] = mapped_column(
        ForeignKey("membership.id", ondelete="CASCADE"), primary_key=True
    )
    answer: Mapped[RsvpAnswer]
    is_advance: Mapped[bool]
    is_answered_by_captain: Mapped[bool] = mapped_column(default=False)
    # When the server received the answer. Orders the members of one event.
    answered_at: Mapped[datetime]
    # When the member tapped, possibly offline. Orders the answers of one member.
    submitted_at: Mapped[datetime]
