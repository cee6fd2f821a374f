import pytest

from tests.support.club import create_club
from tests.support.schedule_changes import (
    cancel_event,
    finish_series,
)


async def list_series(club):
    return (await club.captain.get(f"/groups/{club.group_id}/series"))["items"]


@pytest.mark.parametrize("week_count", [1, 10, 52])
async def test_series_has_one_event_per_week(club, week_count):
    events = await club.create_events(weeks=week_count)

    assert [event["weekNumber"] for event in events] == list(range(1, week_count + 1))


@pytest.mark.parametrize(
    ("time_zone", "expected_times"),
    [
        ("Europe/London", ["2027-03-23T19:00:00Z", "2027-03-30T19:00:00+01:00"]),
        ("America/New_York", ["2027-11-02T19:00:00-04:00", "2027-11-09T19:00:00-05:00"]),
    ],
)
async def test_events_keep_local_time_across_clock_change(club, time_zone, expected_times):
    events = await club.create_events(firstDate=expected_times[0][:10], timeZone=time_zone, weeks=2)

    assert [event["startsAt"] for event in events] == expected_times


async def test_event_lasts_90_minutes_by_default(club):
    event = await club.create_event(startTime="19:00")

    assert event["endsAt"] == "2027-01-12T20:30:00Z"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "  "),
        ("weekday", 3),
        ("weeks", 53),
        ("firstDate", "9999-12-28"),
        ("startTime", "19:00Z"),
        ("timeZone", "Mars/Olympus"),
        ("courts", 7),
        ("reminderHoursBefore", 120),
        ("lastCallHoursBefore", 48),
        ("lastCallHoursBefore", 0),
    ],
)
async def test_invalid_value_is_refused_at_its_field(club, field_name, value):
    body = club.build_series_body(**{field_name: value})

    error = await club.captain.post(f"/groups/{club.group_id}/series", body, expected_status=422)

    assert list(error["fields"]) == [field_name]


async def test_venue_of_another_group_is_refused(api, club):
    body = club.build_series_body(venueId=(await create_club(api)).venue_id)

    error = await club.captain.post(f"/groups/{club.group_id}/series", body, expected_status=422)

    assert error["fields"] == {"venueId": "Choose one of this group’s venues."}


async def test_list_names_next_event_that_is_not_cancelled(club):
    await cancel_event(club, await club.create_event(timeZone="Europe/Madrid"))

    [series] = await list_series(club)

    assert series["nextEvent"] == {"weekNumber": 2, "startsAt": "2027-01-19T19:00:00+01:00"}


async def test_list_puts_finished_series_last(club):
    await club.create_event(name="Older")
    await finish_series(club, await club.create_event(name="Newer"))

    assert [series["name"] for series in await list_series(club)] == ["Older", "Newer"]
