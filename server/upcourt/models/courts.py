from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from upcourt.domain.enums import CourtSide
from upcourt.models.base import Entity
from upcourt.models.events import Event
from upcourt.models.groups import GroupEntity, Membership


class Slot(Entity):
    """A member on one side of a court. An open slot has no row."""

    __abstract__ = True

    assignment_id: Mapped[int] = mapped_column(
        ForeignKey("court_assignment.id", ondelete="CASCADE")
    )
    side: Mapped[CourtSide]
    member_id: Mapped[int] = mapped_column(ForeignKey("membership.id", ondelete="CASCADE"))


class DraftSlot(Slot):
    """An unpublished slot, which only captains see."""

    __tablename__ = "draft_slot"


class CourtSlot(Slot):
    """A published slot. `is_sub` is the roster flag at the time of publication."""

    __tablename__ = "court_slot"
    __table_args__ = (UniqueConstraint("event_id", "member_id"),)

    event_id: Mapped[int] = mapped_column(ForeignKey("event.id", ondelete="CASCADE"))
    is_sub: Mapped[bool]
    counts_in_standings: Mapped[bool]

    member: Mapped[Membership] = relationship(lazy="raise")


class CourtAssignment(GroupEntity):
    """One court of one event."""

    __tablename__ = "court_assignment"
    __table_args__ = (UniqueConstraint("event_id", "court_number"),)

    event_id: Mapped[int] = mapped_column(ForeignKey("event.id", ondelete="CASCADE"))
    court_number: Mapped[int]
    # When `slots` last changed.
    published_at: Mapped[datetime | None]

    event: Mapped[Event] = relationship(lazy="raise", innerjoin=True)
    slots: Mapped[list[CourtSlot]] = relationship(
        lazy="raise", cascade="all, delete-orphan", passive_deletes=True, order_by=CourtSlot.id
    )
