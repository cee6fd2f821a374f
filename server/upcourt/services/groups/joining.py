"""Joining a group, for the first time or again."""

from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import select

from upcourt.domain.invite_codes import normalize_invite_code
from upcourt.errors import AppError, ConflictError, MembershipRemovedError
from upcourt.models.accounts import User
from upcourt.models.groups import Group, Membership
from upcourt.schemas.groups import GroupResponse
from upcourt.services.accounts.memberships import attach_account, rename_member
from upcourt.services.context import Context
from upcourt.services.groups.groups import build_group_response
from upcourt.services.groups.guest_merge import has_shared_event, merge_history
from upcourt.services.groups.members import MAX_MEMBER_COUNT, count_active_members
from upcourt.services.groups.sent_invitations import find_invitation
from upcourt.services.locks import lock_group
from upcourt.services.rate_limits import RateLimit, limit_failures

WRONG_JOIN_CODES_LIMIT = RateLimit(
    name="wrong_join_codes",
    max_attempts=10,
    window=timedelta(minutes=15),
    message="That’s 10 wrong codes. Please wait 15 minutes and try again.",
)


class UnknownInviteCodeError(AppError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self) -> None:
        message = "No group found for that code."
        super().__init__("not_found", message, {"code": message})


async def join_group(context: Context, user_id: int, typed_code: str) -> GroupResponse:
    async with limit_failures(context, WRONG_JOIN_CODES_LIMIT, str(user_id)):
        group_id = await context.db.scalar(
            select(Group.id).where(Group.invite_code == normalize_invite_code(typed_code))
        )
        if group_id is None:
            raise UnknownInviteCodeError
    group = await lock_group(context, group_id)
    user = await context.db.get_one(User, user_id)
    return build_group_response(context, group, await admit_user(context, group, user))


async def admit_user(context: Context, group: Group, user: User) -> Membership:
    """Return the active membership of `user`, which is created or restored if necessary.

    This deletes any invitation to the user's address. The caller holds the lock of `group`.
    """
    invitation = await find_invitation(context, group.id, user.email)
    if invitation:
        await context.db.delete(invitation)
    member = await context.db.scalar(
        select(Membership).where(Membership.group_id == group.id, Membership.user_id == user.id)
    )
    if member and member.removed_at is None:
        return member
    if member and not member.has_left and invitation is None:
        raise MembershipRemovedError
    guest_id = invitation.guest_id if invitation else None
    member = await claim_membership(context, group.id, member, guest_id)
    await attach_account(context, member, user.id)
    await activate_membership(context, member, user.display_name)
    return member


async def claim_membership(
    context: Context, group_id: int, former_member: Membership | None, guest_id: int | None
) -> Membership:
    """Return the one membership with a joining person's history, which is created if necessary."""
    if guest_id is not None:
        guest = await context.db.get_one(Membership, guest_id, populate_existing=True)
        if former_member is None:
            return guest
        if not await has_shared_event(context, guest.id, former_member.id):
            # Restored first, because the answers of a removed member hold no spot.
            former_member.removed_at = None
            await merge_history(context, guest, former_member)
            return former_member
    if await count_active_members(context, group_id) >= MAX_MEMBER_COUNT:
        raise ConflictError("group_full", f"A group can have up to {MAX_MEMBER_COUNT} members.")
    return former_member or Membership(group_id=group_id, joined_at=context.get_current_time())


async def activate_membership(context: Context, member: Membership, display_name: str) -> None:
    member.removed_at = None
    member.has_left = False
    member.has_removal_notice = False
    context.db.add(member)
    await rename_member(context, member, display_name)
