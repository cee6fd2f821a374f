"""Inviting a guest by email, and merging a guest into another member."""

from sqlalchemy import delete, select

from upcourt.domain.enums import MemberKind
from upcourt.errors import ConflictError, InvalidFieldError
from upcourt.models.groups import Membership
from upcourt.models.invitations import Invitation
from upcourt.services.access import require_captain
from upcourt.services.context import Context
from upcourt.services.groups.guest_merge import has_shared_event, merge_history
from upcourt.services.groups.members import is_active_member_of, load_member_emails
from upcourt.services.groups.roster import lock_roster
from upcourt.services.groups.sent_invitations import (
    Invitee,
    create_invitations,
    find_invitation,
    resend_invitation,
)


async def invite_guest(
    context: Context, guest: Membership, captain: Membership, email: str
) -> None:
    await _lock_guest(context, guest, captain)
    if email in await load_member_emails(context, guest.group_id):
        message = "A member already has this address. If it’s the same person, merge the two."
        raise InvalidFieldError("email", message)
    invitation = await find_invitation(context, guest.group_id, email)
    if invitation and invitation.guest_id not in (None, guest.id):
        raise InvalidFieldError("email", "Another guest is already invited at this address.")

    # The link that went to a mistyped address must stop working.
    await context.db.execute(
        delete(Invitation).where(Invitation.guest_id == guest.id, Invitation.email != email)
    )
    if invitation:
        invitation.guest_id = guest.id
        await resend_invitation(context, invitation, captain)
    else:
        await create_invitations(context, captain, [Invitee(email, None, guest.id)])


async def merge_guest(
    context: Context, guest: Membership, captain: Membership, member_id: int
) -> None:
    await _lock_guest(context, guest, captain)
    member = await context.db.scalar(
        select(Membership).where(Membership.id == member_id, is_active_member_of(guest.group_id))
    )
    if member is None or member is guest:
        raise InvalidFieldError("memberId", "Choose another member of this group.")
    if await has_shared_event(context, guest.id, member.id):
        message = "They’re both on court at the same event, so they can’t be merged."
        raise InvalidFieldError("memberId", message)
    await merge_history(context, guest, member)


async def _lock_guest(context: Context, guest: Membership, captain: Membership) -> None:
    await lock_roster(context, guest, captain)
    require_captain(captain)
    if guest.kind is not MemberKind.GUEST:
        raise ConflictError("not_a_guest", f"{guest.display_name} has already joined the group.")
