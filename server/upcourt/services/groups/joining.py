"""Joining a group with its invite code."""

from datetime import timedelta

from sqlalchemy import func, select

from upcourt.domain.invite_codes import normalize_invite_code
from upcourt.errors import ConflictError, MembershipRemovedError, NotFoundError
from upcourt.models.accounts import User
from upcourt.models.groups import Group, Membership
from upcourt.schemas.groups import GroupResponse
from upcourt.services.context import Context
from upcourt.services.groups.groups import build_group_response
from upcourt.services.groups.members import is_active_member_of
from upcourt.services.locks import lock_group
from upcourt.services.rate_limits import RateLimit, limit_failures
from upcourt.services.results.standings_cache import rebuild_group_standings

MAX_MEMBER_COUNT = 500

WRONG_JOIN_CODES_LIMIT = RateLimit(
    name="wrong_join_codes",
    max_attempts=10,
    window=timedelta(minutes=15),
    message="That’s 10 wrong codes. Please wait 15 minutes and try again.",
)


async def join_group(context: Context, user_id: int, typed_code: str) -> GroupResponse:
    async with limit_failures(context, WRONG_JOIN_CODES_LIMIT, str(user_id)):
        group_id = await context.db.scalar(
            select(Group.id).where(Group.invite_code == normalize_invite_code(typed_code))
        )
        if group_id is None:
            raise NotFoundError("No group found for that code.")
    group = await lock_group(context, group_id)
    member = await context.db.scalar(
        select(Membership).where(Membership.group_id == group.id, Membership.user_id == user_id)
    )
    if member is None:
        member = await add_member(context, group, await context.db.get_one(User, user_id))
    elif member.removed_at is not None:
        raise MembershipRemovedError
    return build_group_response(group, member)


async def add_member(context: Context, group: Group, user: User) -> Membership:
    """Add `user` as a player. The caller holds the lock of `group`."""
    member_counts = await context.db.scalars(
        select(func.count()).where(is_active_member_of(group.id))
    )
    if member_counts.one() >= MAX_MEMBER_COUNT:
        raise ConflictError("group_full", f"A group can have up to {MAX_MEMBER_COUNT} members.")
    member = Membership(
        group_id=group.id,
        user_id=user.id,
        display_name=user.display_name,
        joined_at=context.get_current_time(),
    )
    context.db.add(member)
    await context.db.flush()
    await rebuild_group_standings(context, group.id)
    context.mark_access_changed(user.id)
    context.mark_group_changed(group.id)
    return member
