from datetime import UTC, datetime

import pytest

from tests.support.notifications import list_notified_members_and_events
from tests.support.rsvps import get_event, get_rsvp
from tests.support.schedule_changes import (
    cancel_event,
    change_event,
    create_venue,
    finish_series,
    get_series_status,
    list_event_values,
)

AFTER_LAST_CALL = datetime(2027, 1, 12, 9, tzinfo=UTC)


async def test_new_date_moves_only_that_event(club):
    event = await club.create_event(weeks=2)

    await change_event(club, event, date="2027-01-14", startTime="20:00")

    expected_times = ["2027-01-14T20:00:00Z", "2027-01-19T19:00:00Z"]
    assert await list_event_values(club, event, "startsAt") == expected_times


async def test_new_date_keeps_duration(club):
    event = await club.create_event(weeks=2, durationMinutes=60)

    await change_event(club, event, date="2027-01-14", startTime="20:00")

    expected_times = ["2027-01-14T21:00:00Z", "2027-01-19T20:00:00Z"]
    assert await list_event_values(club, event, "endsAt") == expected_times


async def test_new_date_has_its_own_utc_offset(club):
    event = await club.create_event(firstDate="2027-03-23", timeZone="Europe/London")

    await change_event(club, event, date="2027-03-29")

    assert (await get_event(club.captain, event))["startsAt"] == "2027-03-29T19:00:00+01:00"


async def test_new_date_keeps_published_courts(club):
    event = await club.create_event()
    await club.publish_courts(event, [club.captain])

    await change_event(club, event, date="2027-01-14")

    detail = await get_event(club.captain, event)
    assert (detail["state"], detail["myRsvp"]["courtNumber"]) == ("assigned", 1)


async def test_new_date_keeps_spot_of_sub(club, fakes):
    event = await club.create_event()
    sub = await club.add_player(is_sub=True)
    fakes.clock.set_current_time(AFTER_LAST_CALL)
    await club.answer_event(event, [sub])

    await change_event(club, event, date="2027-01-16")

    assert (await get_rsvp(sub, event))["isStandby"] is False


async def test_new_date_for_last_event_reopens_series(club):
    event = await club.create_event(firstDate="2026-12-29", weeks=1)

    await change_event(club, event, date="2027-01-14")

    assert await get_series_status(club, event) == "active"


async def test_new_venue_notifies_respondents(club):
    event = await club.create_event()
    player = await club.add_player()
    await club.answer_event(event, [player])

    await change_event(club, event, venueId=(await create_venue(club))["id"])

    assert await list_notified_members_and_events(club, "eventChanged") == [
        (player.member_id, event["id"])
    ]


async def test_unchanged_values_notify_nobody(club):
    event = await club.create_event()
    await club.answer_event(event, [club.captain])

    await change_event(club, event)

    assert await list_notified_members_and_events(club, "eventChanged") == []


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("date", "2027-01-03", "Choose a date and time in the future."),
        ("courtCount", 7, "Riverside Club has only 6 courts."),
        ("venueId", 2**53 - 1, "Choose one of this group’s venues."),
    ],
)
async def test_invalid_change_is_refused_at_its_field(club, field_name, value, expected_message):
    event = await club.create_event()

    error = await change_event(club, event, expected_status=422, **{field_name: value})

    assert error["fields"] == {field_name: expected_message}


async def test_event_with_result_cannot_move(club):
    event = await club.create_event(playType="singles")
    [court] = await club.publish_courts(event, await club.add_players("AB"))
    await club.submit_result(court)

    error = await change_event(club, event, date="2027-01-14", expected_status=422)

    assert error["message"] == "This event has a score, so it can’t be moved."


async def test_event_of_series_finished_by_captain_cannot_move(club):
    event = await club.create_event(firstDate="2026-12-29")
    await finish_series(club, event)

    error = await change_event(club, event, date="2027-01-14", expected_status=422)

    assert error["message"] == "This series has finished, so its events can’t be moved."


async def test_cancelled_event_cannot_change(club):
    event = await club.create_event()
    await cancel_event(club, event)

    error = await change_event(club, event, date="2027-01-14", expected_status=409)

    assert error["code"] == "event_cancelled"
