"""Links with which a person without an account accepts an invitation, and later leaves."""

from sqlalchemy.orm import joinedload

from upcourt.errors import NotFoundError
from upcourt.models.groups import Membership
from upcourt.models.invitations import Invitation
from upcourt.services.context import Context
from upcourt.services.notifications.link_tokens import read_payload, sign_payload
from upcourt.settings import Settings

INVITATION_PURPOSE = "invitation"
MEMBERSHIP_PURPOSE = "membership"


def build_invitation_url(settings: Settings, invitation_id: int) -> str:
    token = sign_payload(settings, INVITATION_PURPOSE, str(invitation_id))
    return settings.build_public_url(f"/invitation/{token}")


def build_membership_url(settings: Settings, member_id: int) -> str:
    token = sign_payload(settings, MEMBERSHIP_PURPOSE, str(member_id))
    return settings.build_public_url(f"/membership/{token}")


async def load_invitation_details(context: Context, invitation_id: int) -> Invitation | None:
    relationships = (Invitation.group, Invitation.invited_by, Invitation.guest)
    options = [joinedload(relationship) for relationship in relationships]
    return await context.db.get(Invitation, invitation_id, options=options, populate_existing=True)


async def resolve_invitation_link(context: Context, token: str) -> Invitation:
    invitation_id = int(read_payload(context.settings, INVITATION_PURPOSE, token))
    invitation = await load_invitation_details(context, invitation_id)
    if invitation is None:
        raise NotFoundError(
            "This invitation has been accepted or withdrawn. If you accepted it, you’re all set."
        )
    return invitation


async def resolve_membership_link(context: Context, token: str) -> Membership:
    """Raise NotFoundError unless `token` names an active member who has no account."""
    member_id = int(read_payload(context.settings, MEMBERSHIP_PURPOSE, token))
    member = await context.db.get(Membership, member_id, populate_existing=True)
    if member is None or member.removed_at is not None:
        raise NotFoundError("You are no longer in this group.")
    if member.email is None:
        raise NotFoundError("You have an account now, so you’ll find this group in the app.")
    return member
