from datetime import timedelta

import pytest

from tests.support.rsvps import parse_start_time


async def list_all_pages(club, period):
    path = f"/groups/{club.group_id}/events?period={period}"
    pages = [await club.captain.get(path)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await club.captain.get(f"{path}&cursor={cursor}"))
    return [[event["id"] for event in page["items"]] for page in pages]


@pytest.fixture
async def event_ids(club):
    """The ids of 81 events in schedule order. All but the first share a start time in pairs."""
    events = [
        *await club.create_events(weeks=41, firstDate="2027-01-12"),
        *await club.create_events(weeks=40, firstDate="2027-01-19"),
    ]
    return [event["id"] for event in sorted(events, key=parse_start_time)]


async def test_upcoming_events_are_paged_earliest_first(club, event_ids):
    assert await list_all_pages(club, "upcoming") == [event_ids[:60], event_ids[60:]]


async def test_past_events_are_paged_latest_first(club, fakes, event_ids):
    # Two steps, because a token expires after 180 days without use.
    fakes.clock.advance_time(timedelta(weeks=22))
    await club.captain.get("/me")
    fakes.clock.advance_time(timedelta(weeks=22))

    latest_first = event_ids[::-1]
    assert await list_all_pages(club, "past") == [latest_first[:60], latest_first[60:]]


async def test_event_in_progress_is_upcoming(club, fakes):
    event = await club.create_event(weeks=1, durationMinutes=90)
    fakes.clock.set_current_time(parse_start_time(event) + timedelta(minutes=60))

    assert await list_all_pages(club, "upcoming") == [[event["id"]]]


async def test_schedule_shows_the_waitlist_position(club):
    event = await club.create_event(playType="singles")
    await club.answer_event(event, [*await club.add_players("AB"), club.captain])

    schedule = await club.captain.get(f"/groups/{club.group_id}/events")

    assert schedule["items"][0]["myRsvp"]["waitlistPosition"] == 1


async def test_published_court_appears_in_schedule(club):
    players = await club.add_players("ABCD")
    await club.publish_courts(await club.create_event(), players)

    schedule = await players[0].get(f"/groups/{club.group_id}/events")

    assert [event["myRsvp"]["courtNumber"] for event in schedule["items"]] == [1, None, None]
