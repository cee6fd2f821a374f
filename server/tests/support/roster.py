"""Roster and invitation calls that several test modules make."""

from sqlalchemy import insert

from upcourt.models.groups import Membership
from upcourt.services.context import open_transaction


async def get_roster(club, caller=None):
    return await (caller or club.captain).get(f"/groups/{club.group_id}/members")


async def remove_member(club, player):
    await club.captain.delete(f"/members/{player.member_id}")


async def import_players(club, players, expected_status=None):
    path = f"/groups/{club.group_id}/members/import"
    return await club.captain.post(path, {"items": players}, expected_status=expected_status)


async def invite_emails(club, emails, expected_status=None):
    return await import_players(club, [{"email": email} for email in emails], expected_status)


async def create_invitation(club, email):
    """Return the path of the group's only invitation."""
    await invite_emails(club, [email])
    [invitation] = (await get_roster(club))["invitations"]
    return f"/invitations/{invitation['id']}"


async def insert_members(club, member_count):
    async with open_transaction(club.api.runtime) as context:
        await context.db.execute(
            insert(Membership).values(group_id=club.group_id, joined_at=context.get_current_time()),
            [{"display_name": f"Player {index}"} for index in range(member_count)],
        )
