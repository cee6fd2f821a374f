"""Carries a change of an account over to its memberships."""

from collections.abc import Sequence

from sqlalchemy import select

from upcourt.models.groups import Membership
from upcourt.services.context import Context
from upcourt.services.locks import lock_group
from upcourt.services.results.standings_cache import rebuild_group_standings


async def lock_user_memberships(context: Context, user_id: int) -> Sequence[Membership]:
    """Return the memberships of `user_id`, ended ones included, with their groups locked."""
    group_ids = await context.db.scalars(
        select(Membership.group_id)
        .where(Membership.user_id == user_id)
        .order_by(Membership.group_id)
    )
    for group_id in group_ids:
        await lock_group(context, group_id)
    members = await context.db.scalars(select(Membership).where(Membership.user_id == user_id))
    return members.all()


async def rename_member(context: Context, member: Membership, display_name: str) -> None:
    """The caller holds the lock of the group of `member`."""
    member.display_name = display_name
    # Names break ties in the standings.
    await rebuild_group_standings(context, member.group_id)
    context.mark_group_changed(member.group_id)
