from datetime import timedelta

from tests.support.club import create_club
from tests.support.results import build_correction_body
from tests.support.schedule_changes import finish_series
from upcourt.services.schedule.series_status import finish_ended_series


async def get_group_standings(club, query="", **options):
    return await club.captain.get(f"/groups/{club.group_id}/standings{query}", **options)


async def get_rows_by_name(club, event):
    return {row["displayName"]: row for row in await club.get_standings(event)}


async def play_event(club, event, players):
    for court in await club.publish_courts(event, players):
        await club.record_result(court)


async def test_group_without_series_has_no_standings(club):
    assert await get_group_standings(club) == {"series": [], "items": []}


async def test_standings_default_to_most_recently_played_series(club):
    await club.create_event(name="Older")
    await play_event(club, await club.create_event(name="Played"), await club.add_players("ABCD"))
    await club.create_event(name="Newer")

    standings = await get_group_standings(club)

    assert [series["name"] for series in standings["series"]] == ["Played", "Older", "Newer"]
    assert standings["items"][0]["points"] == 2


async def test_finished_series_is_listed_after_active_series(club, fakes, runtime):
    event = await club.create_event(name="Autumn", weeks=1)
    await play_event(club, event, await club.add_players("ABCD"))
    await club.create_event(name="Winter", weeks=10)
    fakes.clock.advance_time(timedelta(weeks=2))
    await finish_ended_series(runtime)

    standings = await get_group_standings(club)

    assert [(series["name"], series["status"]) for series in standings["series"]] == [
        ("Winter", "active"),
        ("Autumn", "finished"),
    ]


async def test_series_id_selects_table(club):
    unplayed_event = await club.create_event()
    await play_event(club, await club.create_event(), await club.add_players("ABCD"))

    standings = await get_group_standings(club, f"?seriesId={unplayed_event['seriesId']}")

    assert {row["played"] for row in standings["items"]} == {0}


async def test_series_of_another_group_is_not_found(api, club):
    other_event = await (await create_club(api)).create_event()

    error = await get_group_standings(
        club, f"?seriesId={other_event['seriesId']}", expected_status=404
    )

    assert error["code"] == "not_found"


async def test_latest_week_ignores_pending_result(club):
    players = await club.add_players("ABCD")
    first_event, second_event, _ = await club.create_events()
    await play_event(club, first_event, players)
    [court] = await club.publish_courts(second_event, players)
    await club.submit_result(court)

    standings = await get_group_standings(club)

    assert standings["series"][0]["latestWeekNumber"] == 1


async def test_newcomer_is_listed_without_win_percentage(club):
    event = await club.create_event()
    await play_event(club, event, await club.add_players("ABCD"))

    await club.add_player("Newcomer")

    row = (await get_rows_by_name(club, event))["Newcomer"]
    assert (row["played"], row["winPercentage"]) == (0, None)


async def test_sub_who_played_is_not_listed(club):
    event = await club.create_event()
    sub = await club.add_player("Sub", is_sub=True)

    await play_event(club, event, [*await club.add_players("ABC"), sub])

    assert set(await get_rows_by_name(club, event)) == {"A", "B", "C", "Zoe Captain"}


async def test_ladder_rows_carry_court_movement_and_next_court(club):
    event = await club.create_event(format="ladder", playType="singles", courts=2)

    await play_event(club, event, await club.add_players("ABCD"))

    rows = await get_rows_by_name(club, event)
    positions = [(rows[name]["courtMovement"], rows[name]["nextCourtNumber"]) for name in "ABCD"]
    assert positions == [(0, 1), (-1, 2), (1, 1), (0, 2)]


async def test_round_robin_rows_have_no_next_court(club):
    event = await club.create_event(format="roundRobin")

    await play_event(club, event, await club.add_players("ABCD"))

    assert {row["nextCourtNumber"] for row in await club.get_standings(event)} == {None}


async def test_approved_result_ranks_winners_first(club):
    event = await club.create_event(assignRule="ranking")
    [court] = await club.publish_courts(event, await club.add_players("ABCD"))

    await club.record_result(court, "6-3 6-4")

    standings = await club.get_standings(event)
    assert [(row["displayName"], row["points"]) for row in standings[:2]] == [("A", 2), ("D", 2)]


async def test_correction_keeps_later_member_out_of_final_table(club):
    event = await club.create_event(playType="singles")
    [court] = await club.publish_courts(event, await club.add_players("AB"))
    result = await club.record_result(court)
    await finish_series(club, event)
    await club.add_player("Newcomer")

    await club.captain.post(f"/results/{result['id']}/correct", build_correction_body("3-6"))

    assert set(await get_rows_by_name(club, event)) == {"A", "B", "Zoe Captain"}
