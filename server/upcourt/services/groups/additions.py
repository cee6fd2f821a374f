"""Adding guests and invitations to a group, any number at a time."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import exists, insert, select

from upcourt.domain.names import normalize_name
from upcourt.errors import ConflictError
from upcourt.models.groups import Membership
from upcourt.models.invitations import Invitation
from upcourt.services.context import Context
from upcourt.services.groups.members import (
    IS_GUEST,
    MAX_MEMBER_COUNT,
    count_active_members,
    is_active_member_of,
    load_member_emails,
)
from upcourt.services.groups.sent_invitations import Invitee, create_invitations, load_invitations
from upcourt.services.locks import lock_group
from upcourt.services.results.standings_cache import rebuild_group_standings


@dataclass(frozen=True)
class NewMember:
    """An invitee if `email` is set. Otherwise a guest, who needs a `display_name`."""

    display_name: str | None
    email: str | None


@dataclass(frozen=True)
class AdditionCounts:
    guest_count: int
    invited_count: int


async def add_members(
    context: Context, captain: Membership, new_members: Sequence[NewMember]
) -> AdditionCounts:
    """Skips repeated addresses, and those of members and of pending invitations."""
    group_id = captain.group_id
    await lock_group(context, group_id)
    invitations = await load_invitations(context, group_id)
    invitees = await _select_invitees(context, group_id, new_members, invitations)
    guests = [new_member for new_member in new_members if new_member.email is None]

    # An invited guest already counts as a member.
    reserved_count = sum(invitation.guest_id is None for invitation in invitations)
    added_count = len(guests) + sum(invitee.guest_id is None for invitee in invitees)
    member_count = await count_active_members(context, group_id)
    if added_count and member_count + reserved_count + added_count > MAX_MEMBER_COUNT:
        message = f"A group can have up to {MAX_MEMBER_COUNT} members, counting those invited."
        raise ConflictError("group_full", message)

    if invitees:
        await create_invitations(context, captain, invitees)
    if guests:
        await _insert_guests(context, group_id, guests)
    return AdditionCounts(guest_count=len(guests), invited_count=len(invitees))


async def _select_invitees(
    context: Context,
    group_id: int,
    new_members: Sequence[NewMember],
    invitations: Sequence[Invitation],
) -> list[Invitee]:
    """An invitee with the name of an uninvited guest is that guest."""
    known_emails = await load_member_emails(context, group_id)
    known_emails.update(invitation.email for invitation in invitations)
    guest_ids = await _map_uninvited_guests(context, group_id)
    invitees = []
    for new_member in new_members:
        name, email = new_member.display_name, new_member.email
        if email is not None and email not in known_emails:
            known_emails.add(email)
            guest_id = guest_ids.pop(normalize_name(name), None) if name else None
            invitees.append(Invitee(email, name, guest_id))
    return invitees


async def _map_uninvited_guests(context: Context, group_id: int) -> dict[str, int]:
    """Map each normalized name that exactly one uninvited guest has to that guest's id."""
    is_invited = exists().where(Invitation.guest_id == Membership.id)
    rows = await context.db.execute(
        select(Membership.id, Membership.display_name).where(
            is_active_member_of(group_id), IS_GUEST, ~is_invited
        )
    )
    names = {guest_id: normalize_name(name) for guest_id, name in rows}
    name_counts = Counter(names.values())
    return {name: guest_id for guest_id, name in names.items() if name_counts[name] == 1}


async def _insert_guests(context: Context, group_id: int, guests: Sequence[NewMember]) -> None:
    await context.db.execute(
        insert(Membership).values(group_id=group_id, joined_at=context.get_current_time()),
        [{"display_name": guest.display_name} for guest in guests],
    )
    await rebuild_group_standings(context, group_id)
    context.mark_group_changed(group_id)
