"""Listing, accepting and declining the invitations to a user's confirmed address."""

from sqlalchemy import bindparam, select

from upcourt.errors import NotFoundError
from upcourt.models.accounts import User
from upcourt.models.groups import Group, Membership
from upcourt.models.invitations import Invitation
from upcourt.schemas.groups import GroupResponse
from upcourt.schemas.invitations import ReceivedInvitation
from upcourt.services.context import Context
from upcourt.services.groups.groups import build_group_response
from upcourt.services.groups.joining import admit_user
from upcourt.services.groups.sent_invitations import delete_invitation
from upcourt.services.locks import lock_group

INVITATIONS_QUERY = (
    select(
        Invitation.id,
        Group.name.label("group_name"),
        Group.sport,
        Membership.display_name.label("inviter_name"),
    )
    .join(Invitation.group)
    .join(Invitation.invited_by)
    .join(User, User.email == Invitation.email)
    .where(User.id == bindparam("user_id"))
    .order_by(Invitation.id)
)


async def list_received_invitations(context: Context, user_id: int) -> list[ReceivedInvitation]:
    rows = await context.db.execute(INVITATIONS_QUERY, {"user_id": user_id})
    return [ReceivedInvitation.model_validate(row) for row in rows]


async def accept_invitation(context: Context, user_id: int, invitation_id: int) -> GroupResponse:
    user = await context.db.get_one(User, user_id)
    invitation = await _load_invitation(context, user, invitation_id)
    group = await lock_group(context, invitation.group_id)
    return build_group_response(context, group, await admit_user(context, group, user))


async def decline_invitation(context: Context, user_id: int, invitation_id: int) -> None:
    user = await context.db.get_one(User, user_id)
    await delete_invitation(context, await _load_invitation(context, user, invitation_id))


async def _load_invitation(context: Context, recipient: User, invitation_id: int) -> Invitation:
    invitation = await context.db.get(Invitation, invitation_id)
    if invitation is None or invitation.email != recipient.email:
        raise NotFoundError("This invitation is no longer open.")
    return invitation
