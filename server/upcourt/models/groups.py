from datetime import datetime

from sqlalchemy import Double, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from upcourt.domain.enums import MemberKind, Role, Sport
from upcourt.models.base import Entity


class Group(Entity):
    # GROUP is a reserved word in SQL.
    __tablename__ = "league_group"

    name: Mapped[str] = mapped_column(String(60))
    sport: Mapped[Sport]
    description: Mapped[str] = mapped_column(String(500))
    invite_code: Mapped[str] = mapped_column(String(6), unique=True)
    created_by_id: Mapped[int | None] = mapped_column(ForeignKey("user.id", ondelete="SET NULL"))
    created_at: Mapped[datetime]


class GroupEntity(Entity):
    """A row that belongs to one group. `group_id` decides who may access it."""

    __abstract__ = True

    group_id: Mapped[int] = mapped_column(
        ForeignKey("league_group.id", ondelete="CASCADE"), sort_order=-1
    )


class Membership(GroupEntity):
    """A person in one group, called a member in the API.

    League rows reference the membership and not the user, so history outlives an account.
    `display_name` mirrors the user's name while `user_id` is set.
    """

    __tablename__ = "membership"
    __table_args__ = (
        UniqueConstraint("group_id", "user_id"),
        UniqueConstraint("email", "group_id"),
    )

    user_id: Mapped[int | None] = mapped_column(ForeignKey("user.id", ondelete="SET NULL"))
    # Set only while `user_id` is null, and never to the address of a confirmed account.
    # After a removal, a keyed hash of the address.
    email: Mapped[str | None] = mapped_column(String(254))
    display_name: Mapped[str] = mapped_column(String(40))
    role: Mapped[Role] = mapped_column(default=Role.PLAYER)
    is_sub: Mapped[bool] = mapped_column(default=False)
    ranking_points: Mapped[int] = mapped_column(default=0)
    joined_at: Mapped[datetime]
    # When the member left or was removed.
    removed_at: Mapped[datetime | None]
    # The member left by choice, so the invite code readmits them.
    has_left: Mapped[bool] = mapped_column(default=False)
    # A captain removed the member, who has not dismissed the notice about it yet.
    has_removal_notice: Mapped[bool] = mapped_column(default=False)

    @property
    def is_captain(self) -> bool:
        return self.role is Role.CAPTAIN

    @property
    def kind(self) -> MemberKind:
        if self.user_id is not None:
            return MemberKind.ACCOUNT
        return MemberKind.GUEST if self.email is None else MemberKind.EMAIL


class Venue(GroupEntity):
    __tablename__ = "venue"

    name: Mapped[str] = mapped_column(String(60))
    address_text: Mapped[str] = mapped_column(String(200))
    lat: Mapped[float | None] = mapped_column(Double)
    lng: Mapped[float | None] = mapped_column(Double)
    court_count: Mapped[int]
