import re

from tests.support.roster import insert_members


async def test_invite_code_has_six_unambiguous_characters(club):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{6}", club.invite_code)


async def test_join_group_ignores_case_and_spaces(api, club):
    user = await api.create_user()
    typed_code = f" {club.invite_code[:3]} {club.invite_code[3:]}".lower()

    group = await user.post("/groups/join", {"code": typed_code})

    assert group["id"] == club.group_id


async def test_join_group_twice_keeps_one_membership(club):
    player = await club.add_player()

    group = await player.post("/groups/join", {"code": club.invite_code})

    assert group["myMemberId"] == player.member_id


async def test_join_group_rejects_unknown_code(api):
    user = await api.create_user()

    error = await user.post("/groups/join", {"code": "000000"}, expected_status=404)

    assert error["message"] == "No group found for that code."


async def test_join_group_is_refused_after_ten_wrong_codes(api, club):
    user = await api.create_user()
    for _ in range(10):
        await user.post("/groups/join", {"code": "000000"}, expected_status=404)

    error = await user.post("/groups/join", {"code": club.invite_code}, expected_status=429)

    assert error["message"] == "That’s 10 wrong codes. Please wait 15 minutes and try again."


async def test_join_group_is_refused_at_500_members(api, club):
    await insert_members(club, 498)
    await club.add_player()
    user = await api.create_user()

    error = await user.post("/groups/join", {"code": club.invite_code}, expected_status=409)

    assert error["message"] == "A group can have up to 500 members."


async def test_regenerated_invite_code_replaces_previous_code(api, club):
    user = await api.create_user()

    group = await club.captain.post(f"/groups/{club.group_id}/invite-code")

    await user.post("/groups/join", {"code": club.invite_code}, expected_status=404)
    assert (await user.post("/groups/join", {"code": group["inviteCode"]}))["id"] == club.group_id
