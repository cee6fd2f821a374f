"""Reads the RSVPs and the published slots of an event through the API."""

from datetime import datetime

HOUR_MS = 3_600_000


def parse_start_time(event):
    return datetime.fromisoformat(event["startsAt"])


async def get_event(user, event):
    return await user.get(f"/events/{event['id']}")


async def get_rsvp(user, event):
    return (await get_event(user, event))["myRsvp"]


async def send_answer(user, event, answer, age_ms=0, expected_status=None):
    body = {"answer": answer, "ageMs": age_ms}
    return await user.put(f"/events/{event['id']}/rsvp", body, expected_status=expected_status)


async def get_slots(user, event):
    """Map each member id on a published court to its court number and side."""
    return {
        member_id: (court["courtNumber"], side)
        for court in (await get_event(user, event))["courts"]
        for side in ("sideA", "sideB")
        for member_id in court[side]
    }
