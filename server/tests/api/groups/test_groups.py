import re

from tests.support.chat import get_group_thread, send_message
from tests.support.roster import insert_members, invite_emails, remove_member


async def test_create_group_makes_creator_captain(api):
    user = await api.create_user()

    group = await user.post("/groups", {"name": "Riverside", "sport": "padel"})

    assert group["myRole"] == "captain"


async def test_invite_code_has_six_unambiguous_characters(club):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{6}", club.invite_code)


async def test_create_group_reports_blank_name_at_its_field(api):
    user = await api.create_user()

    error = await user.post("/groups", {"name": " \n", "sport": "padel"}, expected_status=422)

    assert error["fields"] == {"name": "Fill this in."}


async def test_group_name_keeps_emoji(club):
    await club.captain.put(f"/groups/{club.group_id}", {"name": "Aces 🎾", "sport": "tennis"})

    groups = await club.captain.get("/groups")

    assert [group["name"] for group in groups["items"]] == ["Aces 🎾"]


async def test_list_groups_shows_next_event_in_series_time_zone(club):
    await club.create_events(timeZone="Europe/Madrid", firstDate="2027-01-12", startTime="19:00")

    groups = await club.captain.get("/groups")

    assert groups["items"][0]["nextEventStartsAt"] == "2027-01-12T19:00:00+01:00"


async def test_list_groups_counts_unread_messages(club):
    await send_message(await club.add_player(), await get_group_thread(club))

    groups = await club.captain.get("/groups")

    assert groups["items"][0]["unreadCount"] == 1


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


async def test_overview_counts_what_a_captain_manages(club):
    players = await club.add_players("AB")
    await club.add_player(is_sub=True)
    await remove_member(club, await club.add_player())
    await invite_emails(club, ["mia@example.com"])
    [court] = await club.publish_courts(await club.create_event(playType="singles"), players)
    await club.submit_result(court)

    overview = await club.captain.get(f"/groups/{club.group_id}/overview")

    assert overview == {
        "pendingResultCount": 1,
        "openReportCount": 0,
        "activeSeriesCount": 1,
        "finishedSeriesCount": 0,
        "regularCount": 3,
        "subCount": 1,
        "invitationCount": 1,
        "venueNames": ["Riverside Club"],
    }
