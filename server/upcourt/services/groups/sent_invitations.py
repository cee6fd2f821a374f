"""Sending, resending and revoking invitations."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import timedelta

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import joinedload

from upcourt.models.groups import Membership
from upcourt.models.invitations import Invitation
from upcourt.services.context import Context
from upcourt.services.notifications.queue import queue_invitation_emails
from upcourt.services.rate_limits import RateLimit, consume_attempts

INVITATION_EMAILS_LIMIT = RateLimit(
    name="invitation_emails",
    max_attempts=500,
    window=timedelta(days=1),
    message="You can send 500 invitation emails a day. Please try again tomorrow.",
)


@dataclass(frozen=True)
class Invitee:
    email: str
    display_name: str | None
    guest_id: int | None


async def load_invitations(context: Context, group_id: int) -> Sequence[Invitation]:
    invitations = await context.db.scalars(
        select(Invitation)
        .where(Invitation.group_id == group_id)
        .order_by(Invitation.email)
        .options(joinedload(Invitation.guest))
    )
    return invitations.all()


async def find_invitation(context: Context, group_id: int, email: str) -> Invitation | None:
    invitations = await context.db.scalars(
        select(Invitation).filter_by(group_id=group_id, email=email)
    )
    return invitations.first()


async def create_invitations(
    context: Context, captain: Membership, invitees: Sequence[Invitee]
) -> None:
    """The caller holds the group's lock, and has checked that the addresses are new."""
    await context.db.execute(
        insert(Invitation)
        .values(
            group_id=captain.group_id, invited_by_id=captain.id, sent_at=context.get_current_time()
        )
        .execution_options(render_nulls=True),
        [asdict(invitee) for invitee in invitees],
    )
    invitation_ids = await context.db.scalars(
        select(Invitation.id).where(
            Invitation.group_id == captain.group_id,
            Invitation.email.in_([invitee.email for invitee in invitees]),
        )
    )
    await _queue_emails(context, captain, list(invitation_ids))


async def resend_invitation(context: Context, invitation: Invitation, captain: Membership) -> None:
    invitation.invited_by_id = captain.id
    invitation.sent_at = context.get_current_time()
    await _queue_emails(context, captain, [invitation.id])


async def delete_invitation(context: Context, invitation: Invitation) -> None:
    await context.db.execute(delete(Invitation).where(Invitation.id == invitation.id))
    context.mark_group_changed(invitation.group_id)


async def _queue_emails(context: Context, captain: Membership, invitation_ids: list[int]) -> None:
    email_count = len(invitation_ids)
    await consume_attempts(context, INVITATION_EMAILS_LIMIT, str(captain.user_id), email_count)
    await queue_invitation_emails(context, invitation_ids)
    context.mark_group_changed(captain.group_id)
