from sqlalchemy.orm import joinedload

from upcourt.gateways.mail import Email
from upcourt.models.invitations import Invitation
from upcourt.services.context import Context
from upcourt.services.groups.groups import build_invite_url
from upcourt.services.notifications.subscriptions import build_unsubscribe_url
from upcourt.services.templating import render_email


async def compose_invitation_email(context: Context, invitation_id: int) -> Email | None:
    """Return None if the invitation is no longer pending."""
    options = [joinedload(Invitation.group), joinedload(Invitation.invited_by)]
    invitation = await context.db.get(Invitation, invitation_id, options=options)
    if invitation is None:
        return None
    group = invitation.group
    inviter_name = invitation.invited_by.display_name
    return render_email(
        "invitation",
        recipient=invitation.email,
        subject=f"{inviter_name} invited you to {group.name}",
        inviter_name=inviter_name,
        group=group,
        invite_url=build_invite_url(context, group),
        unsubscribe_url=build_unsubscribe_url(context.settings, invitation.email),
    )
