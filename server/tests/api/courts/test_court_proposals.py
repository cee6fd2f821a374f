from itertools import product

import pytest

from tests.support.courts import format_courts, get_draft, save_and_publish
from tests.support.results import build_correction_body
from tests.support.schedule_changes import cancel_event, change_event


def list_court_members(draft):
    return [set(court) - {"-"} for court in format_courts(draft)]


async def add_named_players(club, names):
    return dict(zip(names, await club.add_players(names), strict=True))


async def get_proposal(club, event, players, names):
    await club.answer_event(event, [players[name] for name in names])
    return await get_draft(club, event)


async def start_example_ladder(club):
    """Publish AD-BC, EH-FG and IL-JK. Return the players, those courts and the next event."""
    players = await add_named_players(club, "ABCDEFGHIJKL")
    first_event, next_event, _ = await club.create_events(format="ladder", courts=3)
    return players, await club.publish_courts(first_event, players.values()), next_event


async def record_results(club, courts):
    return [await club.record_result(court) for court in courts]


@pytest.mark.parametrize(
    ("series_format", "play_type", "assign_rule"),
    list(
        product(
            ["roundRobin", "ladder", "progressive"],
            ["singles", "doubles"],
            ["ranking", "rotation", "manual"],
        )
    ),
)
async def test_odd_count_with_absentees_and_newcomer_fills_from_court_one(
    club, series_format, play_type, assign_rule
):
    first_courts, next_names, expected_sizes = {
        "singles": (["A-B", "C-D"], "BCN", [2, 1]),
        "doubles": (["AB-CD", "EF-GH"], "BCDEFGN", [4, 3]),
    }[play_type]
    players = await add_named_players(club, "".join(first_courts).replace("-", ""))
    first_event, next_event, _ = await club.create_events(
        format=series_format, playType=play_type, assignRule=assign_rule, courts=2
    )
    await club.answer_event(first_event, players.values())
    await record_results(club, (await save_and_publish(club, first_event, first_courts))["courts"])
    players["N"] = await club.add_player("N")

    draft = await get_proposal(club, next_event, players, next_names)

    courts = list_court_members(draft)
    assert [player["displayName"] for player in draft["players"]] == list(next_names)
    if assign_rule == "manual":
        assert courts == [set(), set()]
    else:
        assert [len(court) for court in courts] == expected_sizes
        assert set().union(*courts) == set(next_names)


async def test_ladder_moves_winners_up_and_losers_down(club):
    players, courts, next_event = await start_example_ladder(club)
    await record_results(club, courts)

    draft = await get_proposal(club, next_event, players, "ABCDEFGHIJKL")

    assert list_court_members(draft) == [set("ADEH"), set("BCIL"), set("FGJK")]


async def test_ladder_puts_newcomer_and_sub_last(club):
    players, courts, next_event = await start_example_ladder(club)
    await record_results(club, courts)
    players |= {"M": await club.add_player("M"), "S": await club.add_player("S", is_sub=True)}

    draft = await get_proposal(club, next_event, players, "SMABCEFGHIJL")

    assert list_court_members(draft) == [set("AEHB"), set("CILF"), set("GJMS")]


async def test_ladder_promotes_winners_past_pending_court(club):
    players, courts, next_event = await start_example_ladder(club)
    await club.submit_result(courts[0])
    await record_results(club, courts[1:])

    draft = await get_proposal(club, next_event, players, "ABCDEFGHIJKL")

    assert list_court_members(draft) == [set("ABEH"), set("CDIL"), set("FGJK")]


async def test_ladder_follows_corrected_result(club):
    players, courts, next_event = await start_example_ladder(club)
    results = await record_results(club, courts)
    correction = build_correction_body("3-6 4-6")
    await club.captain.post(f"/results/{results[1]['id']}/correct", correction)

    draft = await get_proposal(club, next_event, players, "ABCDEFGHIJKL")

    assert list_court_members(draft) == [set("ADFG"), set("BCIL"), set("EHJK")]


async def test_ladder_compacts_to_fewer_courts(club):
    players, courts, next_event = await start_example_ladder(club)
    await record_results(club, courts)
    await change_event(club, next_event, courtCount=2)

    draft = await get_proposal(club, next_event, players, "ABEFHIJL")

    assert list_court_members(draft) == [set("AEHB"), set("ILFJ")]


async def test_manual_ladder_reports_previous_and_earned_courts(club):
    players = await add_named_players(club, "ABCD")
    first_event, next_event, _ = await club.create_events(
        format="ladder", playType="singles", assignRule="manual", courts=2
    )
    await club.answer_event(first_event, players.values())
    await record_results(
        club, (await save_and_publish(club, first_event, ["A-B", "C-D"]))["courts"]
    )

    draft = await get_proposal(club, next_event, players, "ABCD")

    hints = [
        (player["previousCourtNumber"], player["earnedCourtNumber"]) for player in draft["players"]
    ]
    assert hints == [(1, 1), (1, 2), (2, 1), (2, 2)]


async def test_ranking_points_seed_new_players(club):
    players = await add_named_players(club, "ABC")
    players["D"] = await club.add_player("D", ranking_points=10)

    draft = await get_proposal(club, await club.create_event(), players, "ABCD")

    assert format_courts(draft) == ["DC-AB"]


async def test_answer_order_decides_who_plays_regardless_of_rank(club):
    players = await add_named_players(club, "AB")
    players["C"] = await club.add_player("C", ranking_points=10)

    draft = await get_proposal(club, await club.create_event(playType="singles"), players, "ABC")

    assert format_courts(draft) == ["A-B"]


@pytest.mark.parametrize("previous_court", ["AB-CD", "AC-BD", "AD-BC"])
async def test_rotation_avoids_previous_partners(club, previous_court):
    players = await add_named_players(club, "ABCD")
    first_event, next_event, _ = await club.create_events(assignRule="rotation")
    await club.answer_event(first_event, players.values())
    await save_and_publish(club, first_event, [previous_court])

    [court] = format_courts(await get_proposal(club, next_event, players, "ABCD"))

    assert set(previous_court[:2]) not in [set(side) for side in court.split("-")]


async def test_previous_pairs_skip_cancelled_event(club):
    first, second, third = await club.add_players("ABC")
    events = await club.create_events(playType="singles")
    await club.publish_courts(events[0], [first, second])
    await club.publish_courts(events[1], [first, third])
    await cancel_event(club, events[1])

    draft = await get_draft(club, events[2])

    assert draft["previousPairs"] == [[first.member_id, second.member_id]]
