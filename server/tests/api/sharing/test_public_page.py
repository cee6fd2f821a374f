import re
from datetime import timedelta

from tests.support.courts import propose_draft
from tests.support.public_links import enable_link, fetch_url
from tests.support.results import publish_match, publish_sides
from tests.support.schedule_changes import cancel_event, finish_series


async def fetch_page(club, event):
    return await fetch_url(club, await enable_link(club, event))


async def test_page_is_closed_to_search_engines(club):
    page = await fetch_page(club, await club.create_event())

    assert page.headers["X-Robots-Tag"] == "noindex, nofollow"


async def test_page_abbreviates_names_in_courts_and_standings(club):
    players = await club.add_players(["Lucía Ferrer", "Tom Walsh"])
    first_event, second_event, _ = await club.create_events(playType="singles")
    [court] = await club.publish_courts(first_event, players)
    await club.record_result(court)
    await club.publish_courts(second_event, players)

    page = await fetch_page(club, first_event)

    assert page.text.count("Lucía F.") == 2
    assert "Ferrer" not in page.text


async def test_page_hides_a_surname_that_is_typed_first(club):
    event = await club.create_event(playType="singles")
    await club.publish_courts(event, await club.add_players(["RUIZ Ana", "Tom Walsh"]))

    page = await fetch_page(club, event)

    assert "Ana R." in page.text
    assert "RUIZ" not in page.text


async def test_page_omits_draft_courts(club):
    event = await club.create_event(playType="singles")
    await club.answer_event(event, await club.add_players(["Lucía Ferrer", "Tom Walsh"]))
    await propose_draft(club, event)

    page = await fetch_page(club, event)

    assert "once a captain publishes them" in page.text
    assert "Lucía" not in page.text


async def test_page_marks_an_open_slot(club):
    players = await club.add_players("ABC")
    event = await club.create_event()
    await publish_sides(club, event, players[:2], players[2:])

    assert (await fetch_page(club, event)).text.count("Open spot") == 1


async def test_page_advances_to_the_next_week(club, fakes):
    match = await publish_match(club)
    url = await enable_link(club, match.event)

    fakes.clock.advance_time(timedelta(days=10))

    assert "Week 2 courts" in (await fetch_url(club, url)).text


async def test_page_shows_a_cancellation_without_its_reason(club):
    match = await publish_match(club)
    await cancel_event(club, match.event, reason="Ana Ruiz is ill")

    page = await fetch_page(club, match.event)

    assert "This week is cancelled." in page.text
    assert "Ruiz" not in page.text


async def test_page_of_a_finished_series_has_only_the_final_standings(club):
    match = await publish_match(club)
    await club.record_result(match.court)
    await finish_series(club, match.event)

    page = await fetch_page(club, match.event)

    assert re.findall(r"<h2>(.*)</h2>", page.text) == ["Final standings"]


async def test_page_escapes_markup(club):
    page = await fetch_page(club, await club.create_event(name="<b>Cup</b>"))

    assert "<h1>&lt;b&gt;Cup&lt;/b&gt;</h1>" in page.text
