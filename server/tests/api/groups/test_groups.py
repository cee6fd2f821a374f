from tests.support.chat import get_group_thread, send_message
from tests.support.roster import invite_emails, remove_member


async def test_create_group_makes_creator_captain(api):
    user = await api.create_user()

    group = await user.post("/groups", {"name": "Riverside", "sport": "padel"})

    assert group["myRole"] == "captain"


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
