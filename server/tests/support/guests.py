"""Guests and members by email, who have no account."""

from dataclasses import dataclass

from tests.support.accounts import deliver_emails, receive_code
from tests.support.notifications import find_link
from tests.support.roster import get_roster, import_players

EMAIL = "mia@example.com"


@dataclass(frozen=True)
class AccountlessMember:
    member_id: int
    email: str | None = None


async def add_entry(club, display_name, email=None):
    await import_players(club, [{"displayName": display_name, "email": email}])


async def find_member(club, display_name, caller=None):
    members = (await get_roster(club, caller))["items"]
    return next((member for member in members if member["displayName"] == display_name), None)


async def add_guest(club, display_name="Mia"):
    await add_entry(club, display_name)
    return AccountlessMember((await find_member(club, display_name))["id"])


async def invite_guest(club, guest, email=EMAIL, expected_status=None):
    path = f"/members/{guest.member_id}/invitation"
    return await club.captain.post(path, {"email": email}, expected_status=expected_status)


async def receive_invitation_url(api, email=EMAIL):
    return find_link((await deliver_emails(api, email))[-1], "Accept the invitation")


async def accept_on_web(api, email=EMAIL, display_name="Mia"):
    url = await receive_invitation_url(api, email)
    return await api.client.post(url, data={"display_name": display_name})


async def add_email_member(club):
    await add_entry(club, "Mia", EMAIL)
    await accept_on_web(club.api)
    return AccountlessMember((await find_member(club, "Mia"))["id"], EMAIL)


async def sign_up_and_confirm(api):
    user = await api.sign_up(EMAIL)
    await user.post("/auth/confirm", {"code": await receive_code(api, EMAIL)})
    return user


async def answer_for_member(club, event, member, answer="in", expected_status=None):
    path = f"/events/{event['id']}/rsvps/{member.member_id}"
    return await club.captain.put(path, {"answer": answer}, expected_status=expected_status)


async def publish_singles(club, member):
    """Publish `member` against the captain, and return the event and its court."""
    event = await club.create_event(playType="singles")
    await answer_for_member(club, event, member)
    [court] = await club.publish_courts(event, [club.captain])
    return event, court


async def play_singles(club, member):
    event, court = await publish_singles(club, member)
    await club.record_result(court)
    return event


async def get_played_counts(club, event):
    return {row["displayName"]: row["played"] for row in await club.get_standings(event)}
