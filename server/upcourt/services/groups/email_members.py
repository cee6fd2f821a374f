"""Joining and leaving a group on the web, on proof of a link that was emailed."""

from sqlalchemy import select

from upcourt.models.groups import Membership
from upcourt.services.accounts.users import lock_user_by_email
from upcourt.services.context import Context
from upcourt.services.groups.departure import end_membership
from upcourt.services.groups.invitation_links import (
    resolve_invitation_link,
    resolve_membership_link,
)
from upcourt.services.groups.joining import activate_membership, admit_user, claim_membership
from upcourt.services.groups.removed_addresses import has_address
from upcourt.services.locks import lock_group
from upcourt.services.notifications.subscriptions import hash_address, set_subscription


async def accept_invitation_link(context: Context, token: str, display_name: str) -> Membership:
    """A confirmed account with the invited address joins under its own name instead."""
    invitation = await resolve_invitation_link(context, token)
    user = await lock_user_by_email(context, invitation.email)
    group = await lock_group(context, invitation.group_id)
    # The previous holder of a lock may have used the invitation.
    invitation = await resolve_invitation_link(context, token)
    if user and user.email_verified:
        return await admit_user(context, group, user)

    former_member = await context.db.scalar(
        select(Membership).where(
            Membership.group_id == group.id, has_address(context.settings, invitation.email)
        )
    )
    await context.db.delete(invitation)
    member = await claim_membership(context, group.id, former_member, invitation.guest_id)
    member.email = invitation.email
    await activate_membership(context, member, display_name)
    # Accepting is a request for league email, which overrides an earlier unsubscription.
    await set_subscription(context, hash_address(context.settings, member.email), is_enabled=True)
    return member


async def leave_by_link(context: Context, token: str) -> None:
    member = await resolve_membership_link(context, token)
    await lock_group(context, member.group_id)
    # The previous holder of the lock may have ended the membership or linked it to an account.
    member = await resolve_membership_link(context, token)
    await end_membership(context, member)
    member.email = None
