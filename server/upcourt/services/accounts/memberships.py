"""Propagates a change of an account to its memberships."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, delete, select

from upcourt.models.accounts import User
from upcourt.models.groups import Membership
from upcourt.models.notifications import Notification
from upcourt.services.context import Context
from upcourt.services.groups.removed_addresses import has_address
from upcourt.services.locks import lock_group
from upcourt.services.results.standings_cache import rebuild_group_standings


async def lock_user_memberships(context: Context, user_id: int) -> Sequence[Membership]:
    """Return the memberships of `user_id`, ended ones included, with their groups locked."""
    return await _lock_memberships(context, Membership.user_id == user_id)


async def confirm_address(context: Context, user: User) -> None:
    """Record that `user` owns their address, and link the memberships that it has by email."""
    user.email_verified = True
    for member in await _lock_memberships(context, has_address(context.settings, user.email)):
        await attach_account(context, member, user.id)
        await rename_member(context, member, user.display_name)


async def attach_account(context: Context, member: Membership, user_id: int) -> None:
    if member.user_id is None:
        # Notifications from before the account existed would all be listed as unread.
        await context.db.execute(delete(Notification).where(Notification.member_id == member.id))
    member.user_id = user_id
    member.email = None
    context.mark_access_changed(user_id)


async def rename_member(context: Context, member: Membership, display_name: str) -> None:
    """The caller holds the lock of the group of `member`."""
    member.display_name = display_name
    # Names break ties in the standings.
    await rebuild_group_standings(context, member.group_id)
    context.mark_group_changed(member.group_id)


async def _lock_memberships(
    context: Context, condition: ColumnElement[bool]
) -> Sequence[Membership]:
    group_ids = await context.db.scalars(
        select(Membership.group_id).where(condition).order_by(Membership.group_id)
    )
    for group_id in group_ids:
        await lock_group(context, group_id)
    members = await context.db.scalars(select(Membership).where(condition))
    return members.all()
