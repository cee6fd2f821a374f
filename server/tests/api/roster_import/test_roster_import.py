import asyncio

from tests.support.roster import get_roster, import_players, insert_members

ANA = {"displayName": "Ana Muñoz", "email": "ana@example.com"}
BEN = {"displayName": "Ben O'Hara", "email": None}


async def list_member_names(club):
    return [member["displayName"] for member in (await get_roster(club))["items"]]


async def test_import_adds_guests_and_invitations(club):
    counts = await import_players(club, [ANA, BEN])

    [invitation] = (await get_roster(club))["invitations"]
    assert counts == {"invitedCount": 1, "guestCount": 1}
    assert invitation["email"] == "ana@example.com"
    assert await list_member_names(club) == ["Ben O'Hara", "Zoe Captain"]


async def test_repeated_import_adds_nobody(club):
    await import_players(club, [ANA, BEN])

    assert await import_players(club, [ANA, BEN]) == {"invitedCount": 0, "guestCount": 0}


async def test_concurrent_imports_add_a_guest_once(club):
    await asyncio.gather(import_players(club, [BEN]), import_players(club, [BEN]))

    assert await list_member_names(club) == ["Ben O'Hara", "Zoe Captain"]


async def test_import_beyond_the_member_limit_adds_nobody(club):
    await insert_members(club, 498)
    roster = await get_roster(club)

    await import_players(club, [ANA, BEN], expected_status=409)

    assert await get_roster(club) == roster


async def test_player_needs_a_name_or_an_email(club):
    error = await import_players(club, [{}], expected_status=422)

    assert error["message"] == "Each player needs a name or an email address."
