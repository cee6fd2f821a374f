"""Edits series and events as a captain, and reads what members see afterwards."""

from tests.support.rsvps import get_event, parse_start_time


async def edit_series(club, event, *, expected_status=None, **changes):
    """Save the series of `event` with the camelCase `changes`."""
    path = f"/series/{event['seriesId']}"
    body = await club.captain.get(path) | changes
    return await club.captain.put(path, body, expected_status=expected_status)


async def finish_series(club, event):
    return await club.captain.post(f"/series/{event['seriesId']}/finish")


async def change_event(club, event, *, expected_status=None, **changes):
    """Save `event` with the camelCase `changes`."""
    detail = await get_event(club.captain, event)
    starts_at = parse_start_time(detail)
    body = {
        "date": f"{starts_at:%Y-%m-%d}",
        "startTime": f"{starts_at:%H:%M}",
        "venueId": detail["venue"]["id"],
        "courtCount": detail["courtCount"],
        **changes,
    }
    return await club.captain.put(f"/events/{event['id']}", body, expected_status=expected_status)


async def cancel_event(club, event, *, expected_status=None, **body):
    path = f"/events/{event['id']}/cancel"
    return await club.captain.post(path, body, expected_status=expected_status)


async def create_venue(club, *, expected_status=None, **overrides):
    body = {"name": "North Park", "addressText": "2 Park Road", "courtCount": 2, **overrides}
    path = f"/groups/{club.group_id}/venues"
    return await club.captain.post(path, body, expected_status=expected_status)


async def get_series_status(club, event):
    return (await club.captain.get(f"/series/{event['seriesId']}"))["status"]


async def list_event_values(club, event, field_name):
    """Return `field_name` of each event in the series of `event`, in date order."""
    events = await club.captain.get(f"/series/{event['seriesId']}/events")
    return [item[field_name] for item in events["items"]]
