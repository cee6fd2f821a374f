from dataclasses import replace

import pytest

from tests.support.club import create_club
from tests.support.results import build_correction_body, publish_sides
from upcourt.services.results.match_history import PAGE_SIZE


async def get_record(player, viewer=None):
    return await (viewer or player).get(f"/members/{player.member_id}/record")


async def record_win(club, event, winner, loser, court_number=1):
    await club.record_result(await publish_sides(club, event, [winner], [loser], court_number))


async def join_club(club, player):
    group = await player.post("/groups/join", {"code": club.invite_code})
    return replace(player, member_id=group["myMemberId"])


def summarize_pairs(pairs):
    return [(pair["displayName"], pair["won"], pair["lost"]) for pair in pairs]


@pytest.fixture
async def two_group_players(api, club):
    """B beats A in another group, and A beats B in `club`. Returns their members in `club`."""
    a, b = await club.add_players("AB")
    other_club = await create_club(api)
    other_a, other_b = await join_club(other_club, a), await join_club(other_club, b)
    await record_win(
        other_club, await other_club.create_event(playType="singles"), other_b, other_a
    )
    await record_win(club, await club.create_event(playType="singles"), a, b)
    return a, b


@pytest.fixture
async def ladder_player(club):
    """Loses on court 1 in week 1, then wins on court 2 in week 2."""
    a, b = await club.add_players("AB")
    events = await club.create_events(format="ladder", playType="singles", courts=2)
    await record_win(club, events[0], b, a, court_number=1)
    await record_win(club, events[1], a, b, court_number=2)
    return a


async def test_pending_result_is_not_in_record(club, match):
    await club.submit_result(match.court)

    record = await get_record(match.players["A"])

    assert (record["totals"]["winPercentage"], record["matches"]["items"]) == (None, [])


async def test_totals_are_from_side_of_member(club, match):
    await club.record_result(match.court, "6-3 4-6 2-6")

    record = await get_record(match.players["B"])

    assert record["totals"] == {
        "played": 1,
        "won": 1,
        "lost": 0,
        "setsWon": 2,
        "setsLost": 1,
        "gamesWon": 15,
        "gamesLost": 12,
        "winPercentage": 100.0,
    }


async def test_record_separates_partners_from_opponents(club, match):
    await club.record_result(match.court)

    record = await get_record(match.players["A"])

    assert summarize_pairs(record["bestPartners"]) == [("D", 1, 0)]
    assert summarize_pairs(record["opponents"]) == [("B", 1, 0), ("C", 1, 0)]


async def test_corrected_match_appears_once(club, match):
    result = await club.record_result(match.court, "6-3")
    await club.captain.post(f"/results/{result['id']}/correct", build_correction_body("3-6"))

    assert (await get_record(match.players["A"]))["recentForm"] == [False]


async def test_own_record_covers_all_groups(two_group_players):
    record = await get_record(two_group_players[0])

    assert (record["totals"]["played"], len(record["matches"]["items"])) == (2, 2)


async def test_opponent_from_two_groups_is_listed_once(two_group_players):
    a, b = two_group_players

    [opponent] = (await get_record(a))["opponents"]

    assert (opponent["id"], opponent["won"], opponent["lost"]) == (b.member_id, 1, 1)


async def test_other_member_sees_record_of_shared_group_only(club, two_group_players):
    record = await get_record(two_group_players[0], viewer=club.captain)

    counts = [record["totals"]["played"], len(record["ranks"]), len(record["matches"]["items"])]
    assert counts == [1, 1, 1]


async def test_other_member_sees_history_of_shared_group_only(club, two_group_players):
    page = await club.captain.get(f"/members/{two_group_players[0].member_id}/matches")

    assert [item["event"]["groupId"] for item in page["items"]] == [club.group_id]


async def test_user_outside_group_gets_not_found(api, club):
    outsider = await api.create_user()

    error = await outsider.get(f"/members/{club.captain.member_id}/record", expected_status=404)

    assert error["code"] == "not_found"


async def test_rank_has_movement_of_latest_event(ladder_player):
    [series_rank] = (await get_record(ladder_player))["ranks"]

    assert (series_rank["rank"], series_rank["movement"]) == (1, 2)


async def test_ladder_weeks_list_courts_in_date_order(ladder_player):
    [series_rank] = (await get_record(ladder_player))["ranks"]

    assert series_rank["ladderWeeks"] == [
        {"weekNumber": 1, "courtNumber": 1},
        {"weekNumber": 2, "courtNumber": 2},
    ]


async def test_ladder_match_names_earned_court(ladder_player):
    items = (await get_record(ladder_player))["matches"]["items"]

    assert [(item["courtNumber"], item["nextCourtNumber"]) for item in items] == [(2, 1), (1, 2)]


async def test_history_continues_after_cursor(club):
    a, b = await club.add_players("AB")
    events = await club.create_events(playType="singles", weeks=PAGE_SIZE + 1)
    for event in reversed(events):
        await record_win(club, event, a, b)
    cursor = (await get_record(a))["matches"]["nextCursor"]

    page = await a.get(f"/members/{a.member_id}/matches?cursor={cursor}")

    assert [item["event"]["weekNumber"] for item in page["items"]] == [1]
    assert page["nextCursor"] is None
