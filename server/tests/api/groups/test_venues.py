import pytest

from tests.support.schedule_changes import change_event, create_venue


async def list_venues(club):
    return (await club.captain.get(f"/groups/{club.group_id}/venues"))["items"]


async def test_created_venue_is_listed_with_exact_coordinates(club):
    await create_venue(club, lat=51.461312, lng=-0.303742)

    _, venue = await list_venues(club)

    assert (venue["name"], venue["lat"], venue["lng"]) == ("North Park", 51.461312, -0.303742)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("name", ""), ("addressText", " "), ("lat", 91), ("lng", -181), ("courtCount", 41)],
)
async def test_invalid_value_is_refused_at_its_field(club, field_name, value):
    error = await create_venue(club, expected_status=422, **{field_name: value})

    assert list(error["fields"]) == [field_name]


async def test_latitude_without_longitude_is_refused(club):
    error = await create_venue(club, lat=51.5, expected_status=422)

    assert error["message"] == "Enter both latitude and longitude, or neither."


async def test_update_replaces_every_field(club):
    venue = await create_venue(club, lat=51.5, lng=-0.3)
    body = {"name": "South Park", "addressText": "3 Park Road", "courtCount": 5}

    await club.captain.put(f"/venues/{venue['id']}", body)

    assert (await list_venues(club))[1] == {"id": venue["id"], "lat": None, "lng": None, **body}


async def test_court_count_below_upcoming_events_is_refused(club):
    venue = await create_venue(club, courtCount=4)
    await club.create_event(venueId=venue["id"], courts=3)

    body = venue | {"courtCount": 2}
    error = await club.captain.put(f"/venues/{venue['id']}", body, expected_status=422)

    assert error["fields"]["courtCount"].startswith("Upcoming events here use 3 courts.")


async def test_past_events_do_not_limit_court_count(club):
    venue = await create_venue(club, courtCount=4)
    await club.create_event(venueId=venue["id"], courts=3, firstDate="2026-12-29", weeks=1)

    updated_venue = await club.captain.put(f"/venues/{venue['id']}", venue | {"courtCount": 2})

    assert updated_venue["courtCount"] == 2


async def test_unused_venue_is_deleted(club):
    await club.captain.delete(f"/venues/{club.venue_id}")

    assert await list_venues(club) == []


async def test_venue_of_series_cannot_be_deleted(club):
    await club.create_event()

    error = await club.captain.delete(f"/venues/{club.venue_id}", expected_status=409)

    assert error["code"] == "venue_in_use"


async def test_venue_of_single_event_cannot_be_deleted(club):
    venue = await create_venue(club)
    await change_event(club, await club.create_event(), venueId=venue["id"])

    error = await club.captain.delete(f"/venues/{venue['id']}", expected_status=409)

    assert error["code"] == "venue_in_use"
