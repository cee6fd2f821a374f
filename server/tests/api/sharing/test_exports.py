import csv

from tests.support.club import build_result_body
from tests.support.results import publish_match, publish_sides


async def export_file(club, event, kind, query=""):
    return await club.captain.get(f"/series/{event['seriesId']}/exports/{kind}{query}")


async def export_rows(club, event, kind):
    file = await export_file(club, event, kind)
    return list(csv.DictReader(file["content"].removeprefix("\ufeff").splitlines()))


async def play_singles(club, winner_name):
    winner, loser = await club.add_players([winner_name, "Tom Walsh"])
    event = await club.create_event(playType="singles")
    await club.record_result(await publish_sides(club, event, [winner], [loser]), "6-3 6-4")
    return event


async def test_standings_export_has_one_number_per_column(club):
    event = await play_singles(club, "Lucía Ferrer")

    rows = await export_rows(club, event, "standings")

    assert rows[0] == {
        "Rank": "1",
        "Player": "Lucía Ferrer",
        "Points": "2",
        "Played": "1",
        "Won": "1",
        "Lost": "0",
        "Sets won": "2",
        "Sets lost": "0",
        "Games won": "12",
        "Games lost": "7",
        "Win %": "100.0",
    }


async def test_results_export_has_one_number_per_column(club):
    match = await publish_match(club)
    body = build_result_body(match.court, "6-3 4-6 0-1", tiebreak={"a": 8, "b": 10})
    result = await club.captain.post("/results", body)
    await club.approve_result(result)

    [row] = await export_rows(club, match.event, "results")

    assert row == {
        "Week": "1",
        "Date": "2027-01-12",
        "Court": "1",
        "Side A": "A & D",
        "Side B": "B & C",
        "Winner": "B & C",
        "Outcome": "Completed",
        "Set 1 A": "6",
        "Set 1 B": "3",
        "Set 2 A": "4",
        "Set 2 B": "6",
        "Set 3 A": "0",
        "Set 3 B": "1",
        "Match tiebreak A": "8",
        "Match tiebreak B": "10",
    }


async def test_results_export_leaves_unplayed_sets_empty(club):
    players = await club.add_players("ABCD")
    events = await club.create_events(weeks=2)
    for event, score in zip(events, ["6-3", "6-3 7-5"], strict=True):
        [court] = await club.publish_courts(event, players)
        await club.record_result(court, score)

    rows = await export_rows(club, events[0], "results")

    assert [row["Set 2 A"] for row in rows] == ["", "7"]


async def test_results_export_uses_the_date_at_the_venue(club):
    match = await publish_match(club, timeZone="America/Los_Angeles")
    await club.record_result(match.court)

    [row] = await export_rows(club, match.event, "results")

    assert row["Date"] == "2027-01-12"


async def test_results_export_omits_pending_results(club):
    match = await publish_match(club)
    await club.submit_result(match.court, submitter=match.players["A"])

    assert await export_rows(club, match.event, "results") == []


async def test_results_export_omits_other_series(club):
    await play_singles(club, "Ana Ruiz")

    assert await export_rows(club, await club.create_event(name="Other"), "results") == []


async def test_exports_keep_a_formula_name_as_text(club):
    event = await play_singles(club, "=1+1")

    standings = await export_rows(club, event, "standings")
    [result] = await export_rows(club, event, "results")

    assert {standings[0]["Player"], result["Side A"], result["Winner"]} == {"'=1+1"}


async def test_export_is_named_after_the_series(club):
    event = await club.create_event(name="Winter 26/27")

    file = await export_file(club, event, "standings")

    assert file["fileName"] == "Winter-26-27-standings.csv"


async def test_export_follows_the_decimal_separator(club):
    file = await export_file(club, await club.create_event(), "results", "?decimalSeparator=,")

    assert file["content"].startswith('\ufeff"Week";"Date";')
