from datetime import datetime

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from upcourt.models.groups import Group, GroupEntity, Membership


class Invitation(GroupEntity):
    """A pending invitation. Joining, declining and revoking delete the row."""

    __tablename__ = "invitation"
    __table_args__ = (UniqueConstraint("group_id", "email"),)

    email: Mapped[str] = mapped_column(String(254), index=True)
    invited_by_id: Mapped[int] = mapped_column(ForeignKey("membership.id", ondelete="CASCADE"))
    # When the latest email was queued.
    sent_at: Mapped[datetime]

    group: Mapped[Group] = relationship(lazy="raise", innerjoin=True)
    invited_by: Mapped[Membership] = relationship(lazy="raise", innerjoin=True)
