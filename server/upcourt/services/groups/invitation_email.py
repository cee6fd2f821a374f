from upcourt.gateways.mail import Email
from upcourt.services.context import Context
from upcourt.services.groups.groups import build_invite_url
from upcourt.services.groups.invitation_links import build_invitation_url, load_invitation_details
from upcourt.services.notifications.subscriptions import build_unsubscribe_url
from upcourt.services.templating import render_email


async def compose_invitation_email(context: Context, invitation_id: int) -> Email | None:
    """Return None if the invitation is no longer pending."""
    invitation = await load_invitation_details(context, invitation_id)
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
        accept_url=build_invitation_url(context.settings, invitation.id),
        invite_url=build_invite_url(context, group),
        unsubscribe_url=build_unsubscribe_url(context.settings, invitation.email),
    )
