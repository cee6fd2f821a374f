"""Account deletion. Each group keeps an anonymous membership, which its results reference."""

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import aliased

from upcourt.domain.enums import Role
from upcourt.models.events import Event, Rsvp
from upcourt.models.groups import Group, Membership
from upcourt.models.invitations import Invitation
from upcourt.models.notifications import Notification
from upcourt.models.series import Series
from upcourt.schemas.auth import AccountDeletionPreview, DeleteAccountRequest, GroupToDelete
from upcourt.services.accounts.memberships import lock_user_memberships, rename_member
from upcourt.services.accounts.users import delete_user, lock_user
from upcourt.services.chat.removal import erase_messages
from upcourt.services.context import Context
from upcourt.services.groups.departure import end_membership
from upcourt.services.groups.members import load_active_members

FORMER_MEMBER_NAME = "Former member"


async def preview_deletion(context: Context, user_id: int) -> AccountDeletionPreview:
    """List the groups in which `user_id` is the last active member with an account."""
    other_member = aliased(Membership)
    has_other_account = exists().where(
        other_member.group_id == Group.id,
        other_member.removed_at.is_(None),
        other_member.user_id != user_id,
    )
    groups = await context.db.execute(
        select(Group.id, Group.name)
        .join(Membership, Membership.group_id == Group.id)
        .where(Membership.user_id == user_id, Membership.removed_at.is_(None), ~has_other_account)
        .order_by(Group.name)
    )
    return AccountDeletionPreview(
        groups_to_delete=[GroupToDelete.model_validate(group) for group in groups]
    )


async def delete_account(context: Context, user_id: int, request: DeleteAccountRequest) -> None:
    user = await lock_user(context, user_id)
    members = await lock_user_memberships(context, user_id)
    if request.erase_messages:
        await erase_messages(context, [member.id for member in members])

    preview = await preview_deletion(context, user_id)
    deleted_group_ids = {group.id for group in preview.groups_to_delete}
    for member in members:
        if member.group_id in deleted_group_ids:
            await _delete_group(context, member.group_id)
        else:
            await _anonymize_member(context, member)

    # An unconfirmed address may be someone else's, and so may the invitations to it.
    if user.email_verified:
        await context.db.execute(delete(Invitation).where(Invitation.email == user.email))
    await delete_user(context, user_id)


async def _delete_group(context: Context, group_id: int) -> None:
    # Events and series restrict the deletion of their venue, which the cascade may reach first.
    await context.db.execute(delete(Event).where(Event.group_id == group_id))
    await context.db.execute(delete(Series).where(Series.group_id == group_id))
    await context.db.execute(delete(Group).where(Group.id == group_id))


async def _anonymize_member(context: Context, member: Membership) -> None:
    if member.removed_at is None:
        # The successor comes first, so that a captain is notified of the freed slots.
        await _ensure_other_captain(context, member)
        await end_membership(context, member)
    await context.db.execute(delete(Rsvp).where(Rsvp.member_id == member.id))
    await context.db.execute(delete(Notification).where(Notification.member_id == member.id))
    await rename_member(context, member, FORMER_MEMBER_NAME)


async def _ensure_other_captain(context: Context, departing_member: Membership) -> None:
    candidates = [
        member
        for member in await load_active_members(context, departing_member.group_id)
        if member.user_id is not None and member is not departing_member
    ]
    if not any(member.is_captain for member in candidates):
        successor = min(candidates, key=lambda member: (member.joined_at, member.id))
        successor.role = Role.CAPTAIN
