"""Sending, resending and revoking invitations."""

from datetime import timedelta

from sqlalchemy import delete, insert, select

from upcourt.errors import ConflictError, InvalidFieldError
from upcourt.models.accounts import User
from upcourt.models.groups import Membership
from upcourt.models.invitations import Invitation
from upcourt.schemas.invitations import InviteResponse
from upcourt.services.context import Context
from upcourt.services.groups.members import (
    MAX_MEMBER_COUNT,
    count_active_members,
    is_active_member_of,
)
from upcourt.services.locks import lock_group
from upcourt.services.notifications.queue import queue_invitation_emails
from upcourt.services.rate_limits import RateLimit, consume_attempts

INVITATION_EMAILS_LIMIT = RateLimit(
    name="invitation_emails",
    max_attempts=500,
    window=timedelta(days=1),
    message="You can send 500 invitation emails a day. Please try again tomorrow.",
)


async def invite_members(
    context: Context, captain: Membership, emails: list[str]
) -> InviteResponse:
    await lock_group(context, captain.group_id)
    new_emails = await _select_new_emails(context, captain.group_id, set(emails))
    await context.db.execute(
        insert(Invitation).values(
            group_id=captain.group_id, invited_by_id=captain.id, sent_at=context.get_current_time()
        ),
        [{"email": email} for email in new_emails],
    )
    invitation_ids = await context.db.scalars(
        select(Invitation.id).where(
            Invitation.group_id == captain.group_id, Invitation.email.in_(new_emails)
        )
    )
    await _queue_emails(context, captain, list(invitation_ids))
    return InviteResponse(
        invited_count=len(new_emails), skipped_count=len(set(emails)) - len(new_emails)
    )


async def resend_invitation(context: Context, invitation: Invitation, captain: Membership) -> None:
    invitation.invited_by_id = captain.id
    invitation.sent_at = context.get_current_time()
    await _queue_emails(context, captain, [invitation.id])


async def delete_invitation(context: Context, invitation: Invitation) -> None:
    await context.db.execute(delete(Invitation).where(Invitation.id == invitation.id))
    context.mark_group_changed(invitation.group_id)


async def _select_new_emails(context: Context, group_id: int, emails: set[str]) -> list[str]:
    """Return those of `emails` that need an invitation, after checking the group's capacity."""
    member_emails = await context.db.scalars(
        select(User.email).join(Membership).where(is_active_member_of(group_id))
    )
    pending_emails = set(
        await context.db.scalars(select(Invitation.email).where(Invitation.group_id == group_id))
    )
    new_emails = emails - set(member_emails) - pending_emails
    if not new_emails:
        raise InvalidFieldError("emails", "They’re already in the group or invited.")
    member_count = await count_active_members(context, group_id)
    if member_count + len(pending_emails) + len(new_emails) > MAX_MEMBER_COUNT:
        message = f"A group can have up to {MAX_MEMBER_COUNT} members, counting those invited."
        raise ConflictError("group_full", message)
    return sorted(new_emails)


async def _queue_emails(context: Context, captain: Membership, invitation_ids: list[int]) -> None:
    email_count = len(invitation_ids)
    await consume_attempts(context, INVITATION_EMAILS_LIMIT, str(captain.user_id), email_count)
    await queue_invitation_emails(context, invitation_ids)
    context.mark_group_changed(captain.group_id)
