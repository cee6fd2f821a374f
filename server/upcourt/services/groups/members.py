"""Queries for the active members of a group."""

from collections.abc import Sequence

from sqlalchemy import BindParameter, ColumnElement, and_, bindparam, func, select

from upcourt.domain.enums import Role
from upcourt.models.accounts import User
from upcourt.models.groups import Membership
from upcourt.services.context import Context

MAX_MEMBER_COUNT = 500

IS_GUEST = and_(Membership.user_id.is_(None), Membership.email.is_(None))
# For a query that outer-joins User to Membership. Null for a guest.
MEMBER_EMAIL = func.coalesce(User.email, Membership.email)


def is_active_member_of(group_id: int | BindParameter[int]) -> ColumnElement[bool]:
    return and_(Membership.group_id == group_id, Membership.removed_at.is_(None))


CAPTAIN_IDS_QUERY = select(Membership.id).where(
    is_active_member_of(bindparam("group_id")), Membership.role == Role.CAPTAIN
)


async def load_active_members(context: Context, group_id: int) -> Sequence[Membership]:
    members = await context.db.scalars(select(Membership).where(is_active_member_of(group_id)))
    return members.all()


async def count_active_members(context: Context, group_id: int) -> int:
    counts = await context.db.scalars(select(func.count()).where(is_active_member_of(group_id)))
    return counts.one()


async def load_captain_ids(context: Context, group_id: int) -> set[int]:
    return set(await context.db.scalars(CAPTAIN_IDS_QUERY, {"group_id": group_id}))


async def load_member_emails(context: Context, group_id: int) -> set[str]:
    emails = await context.db.scalars(
        select(MEMBER_EMAIL)
        .outerjoin_from(Membership, User)
        .where(is_active_member_of(group_id), ~IS_GUEST)
    )
    return set(emails)
