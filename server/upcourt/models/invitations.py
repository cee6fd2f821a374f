from datetime import datetime

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from upcourt.models.groups import Group, GroupEntity, Membership


class Invitation(GroupEntity):
    """A pending invitation. Joining, declining and revoking delete the row."""

    __tablename__ = "invitation"
    __table_args__ = (UniqueConstraint("group_id", "email"),)

    email: Mapped[str] = mapped_column(String(254), index=True)
    # The name that the captain gave, which the recipient can change when accepting.
    display_name: Mapped[str | None] = mapped_column(String(40))
    # The guest whose history the recipient takes over.
    guest_id: Mapped[int | None] = mapped_column(
        ForeignKey("membership.id", ondelete="CASCADE"), unique=True
    )
    invited_by_id: Mapped[int] = mapped_column(ForeignKey("membership.id", ondelete="CASCADE"))
    # When the latest email was queued.
    sent_at: Mapped[datetime]

    group: Mapped[Group] = relationship(lazy="raise", innerjoin=True)
    invited_by: Mapped[Membership] = relationship(
        lazy="raise", innerjoin=True, foreign_keys=invited_by_id
    )
    guest: Mapped[Membership | None] = relationship(lazy="raise", foreign_keys=guest_id)

    @property
    def invitee_name(self) -> str | None:
        return self.guest.display_name if self.guest else self.display_name
