"""Listing, editing and removing the members of a group."""

from sqlalchemy import select

from upcourt.domain.enums import MemberKind, Role
from upcourt.domain.names import normalize_name
from upcourt.errors import ConflictError, MembershipRemovedError, NotFoundError
from upcourt.models.accounts import User
from upcourt.models.groups import Membership
from upcourt.schemas.invitations import SentInvitation
from upcourt.schemas.members import MemberResponse, Roster, RosterMember, UpdateMemberRequest
from upcourt.services.access import require_captain
from upcourt.services.accounts.memberships import rename_member
from upcourt.services.context import Context
from upcourt.services.groups.departure import end_membership
from upcourt.services.groups.members import MEMBER_EMAIL, is_active_member_of, load_captain_ids
from upcourt.services.groups.removed_addresses import hash_removed_address
from upcourt.services.groups.sent_invitations import load_invitations
from upcourt.services.locks import lock_future_events, lock_group
from upcourt.services.results.standings_cache import rebuild_group_standings
from upcourt.services.schedule.change_notifications import notify_spot_changes
from upcourt.services.schedule.lineups import load_lineups


async def list_members(context: Context, caller: Membership) -> Roster:
    rows = await context.db.execute(
        select(Membership, MEMBER_EMAIL).outerjoin(User).where(is_active_member_of(caller.group_id))
    )
    members = [
        RosterMember(
            **dict(MemberResponse.model_validate(member)),
            email=email if caller.is_captain else None,
        )
        for member, email in rows
    ]
    members.sort(key=lambda member: (normalize_name(member.display_name), member.id))
    invitations = await load_invitations(context, caller.group_id) if caller.is_captain else []
    return Roster(
        items=members,
        invitations=[SentInvitation.model_validate(invitation) for invitation in invitations],
    )


async def update_member(
    context: Context, member: Membership, caller: Membership, request: UpdateMemberRequest
) -> MemberResponse:
    await lock_roster(context, member, caller)
    require_captain(caller)
    _check_changes_suit_kind(member, request)
    if request.display_name is not None:
        await rename_member(context, member, request.display_name)
    if request.role is Role.PLAYER:
        await _check_not_last_captain(context, member)
    if request.role is not None:
        member.role = request.role
    if request.ranking_points is not None:
        member.ranking_points = request.ranking_points
    if request.is_sub is not None:
        await _set_sub_flag(context, member, is_sub=request.is_sub)
    context.mark_group_changed(member.group_id)
    return MemberResponse.model_validate(member)


async def remove_member(context: Context, member: Membership, caller: Membership) -> None:
    """A captain can remove anyone. A member who removes themselves leaves the group."""
    await lock_roster(context, member, caller)
    is_leaving = member.id == caller.id
    if not is_leaving:
        require_captain(caller)
    await _check_not_last_captain(context, member)
    await end_membership(context, member)
    member.has_left = is_leaving
    member.has_removal_notice = not is_leaving and member.kind is MemberKind.ACCOUNT
    if member.email is not None:
        member.email = hash_removed_address(context.settings, member.email)


def _check_changes_suit_kind(member: Membership, request: UpdateMemberRequest) -> None:
    has_account = member.kind is MemberKind.ACCOUNT
    if has_account and request.display_name is not None:
        message = f"{member.display_name} has an account, and chooses their own name."
        raise ConflictError("member_has_account", message)
    if not has_account and request.role is Role.CAPTAIN:
        message = f"{member.display_name} needs an account in the app to be a captain."
        raise ConflictError("account_required", message)


async def _set_sub_flag(context: Context, member: Membership, *, is_sub: bool) -> None:
    events = await lock_future_events(context, member.group_id)
    open_events = [event for event in events if event.is_open(context.get_current_time())]
    previous_lineups = await load_lineups(context, open_events)
    member.is_sub = is_sub
    await notify_spot_changes(context, open_events, previous_lineups)
    await rebuild_group_standings(context, member.group_id)


async def lock_roster(context: Context, member: Membership, caller: Membership) -> None:
    """Reload both memberships, which the previous holder of the lock may have changed."""
    await lock_group(context, member.group_id)
    await context.db.refresh(caller)
    # A guest who was merged into another member has no row any more.
    is_deleted = await context.db.get(Membership, member.id, populate_existing=True) is None
    if caller.removed_at is not None:
        raise MembershipRemovedError
    if is_deleted or member.removed_at is not None:
        raise NotFoundError(f"{member.display_name} is no longer in this group.")


async def _check_not_last_captain(context: Context, member: Membership) -> None:
    if await load_captain_ids(context, member.group_id) == {member.id}:
        message = "A group needs a captain. Make someone else a captain first."
        raise ConflictError("last_captain", message)
