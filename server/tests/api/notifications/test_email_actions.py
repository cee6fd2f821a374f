import pytest

from tests.support.api import ApiUser
from tests.support.club import create_club
from tests.support.notifications import find_link
from tests.support.roster import invite_emails
from tests.support.rsvps import get_rsvp

ONE_CLICK_FORM = {"List-Unsubscribe": "One-Click"}


@pytest.fixture
async def invite(jobs, invited_player):
    [email] = await jobs.collect_emails(invited_player)
    return email


@pytest.fixture
def in_url(invite):
    return find_link(invite, "I’m in")


async def get_answer(player, event):
    return (await get_rsvp(player, event))["answer"]


async def submit_answer(api, url, answer="in"):
    return await api.client.post(url, data={"answer": answer}, follow_redirects=True)


async def test_opening_rsvp_link_changes_nothing(api, in_url, player, event):
    page = await api.client.get(in_url)

    assert "Confirm you’re in" in page.text
    assert await get_answer(player, event) == "none"


async def test_submitting_rsvp_page_stores_answer(api, in_url, player, event):
    page = await submit_answer(api, in_url)

    assert "<h1>You’re in</h1>" in page.text
    assert await get_answer(player, event) == "in"


async def test_rsvp_page_shows_waitlist_position(api, club, in_url, event):
    await club.answer_event(event, await club.add_players("AB"))

    assert "You’re number 1 in line" in (await submit_answer(api, in_url)).text


async def test_older_offline_answer_does_not_overwrite_email_answer(api, in_url, player, event):
    await submit_answer(api, in_url, "out")

    body = {"answer": "in", "ageMs": 3_600_000}
    await player.put(f"/events/{event['id']}/rsvp", body, expected_status=409)

    assert await get_answer(player, event) == "out"


async def test_rsvp_link_works_for_its_member_only(api, club, in_url, player, event):
    altered_url = in_url.replace(f"/{player.member_id}-", f"/{club.captain.member_id}-")

    assert (await submit_answer(api, altered_url)).status_code == 404
    assert await get_answer(club.captain, event) == "none"


async def test_rsvp_link_works_for_its_event_only(api, club, in_url, event):
    other_event = await club.create_event()
    altered_url = in_url.replace(f"-{event['id']}.", f"-{other_event['id']}.")

    assert (await submit_answer(api, altered_url)).status_code == 404


async def test_rsvp_link_ends_at_start(api, jobs, in_url, event):
    jobs.set_time_before(event, hours=0)

    assert "This event has already started." in (await api.client.get(in_url)).text


async def test_rsvp_link_ends_with_membership(api, club, in_url, player):
    await club.captain.delete(f"/members/{player.member_id}")

    assert (await submit_answer(api, in_url)).status_code == 404


@pytest.mark.parametrize("path", ["/rsvp/é", "/rsvp/1-1.0?answer=i", "/unsubscribe/abc.def"])
async def test_broken_link_gets_error_page(api, path):
    page = await api.client.get(path)

    assert page.status_code == 404
    assert "<h1>This link can’t be used</h1>" in page.text


async def test_opening_unsubscribe_link_changes_nothing(api, invite, player):
    await api.client.get(find_link(invite, "Unsubscribe"))

    assert await player.get("/me/notification-settings") == {"disabledNames": []}


async def test_one_click_unsubscribe_stops_league_emails(api, jobs, invite, player, event):
    reply = await api.client.post(invite.unsubscribe_url, data=ONE_CLICK_FORM)
    await jobs.run_before(event, hours=48)

    assert reply.status_code == 200
    assert await jobs.collect_emails(player) == [invite]


async def test_unsubscribe_can_be_undone(api, jobs, invite, player, event):
    await api.client.post(invite.unsubscribe_url, data=ONE_CLICK_FORM)

    await api.client.post(invite.unsubscribe_url, data={"is_subscribed": "true"})
    await jobs.run_before(event, hours=48)

    assert len(await jobs.collect_emails(player)) == 2


async def test_unsubscribe_shows_in_settings(api, invite, player):
    await api.client.post(invite.unsubscribe_url, files={"List-Unsubscribe": (None, "One-Click")})

    assert await player.get("/me/notification-settings") == {"disabledNames": ["email"]}


async def test_unsubscribe_works_without_account(api, club, jobs):
    invitee = ApiUser(api.client, email="guest@example.com")
    emails = [invitee.email]
    await invite_emails(club, emails)
    [invitation] = await jobs.collect_emails(invitee)

    await api.client.post(invitation.unsubscribe_url, data=ONE_CLICK_FORM)
    other_club = await create_club(api, "Oak Hill")
    await invite_emails(other_club, emails)

    assert await jobs.collect_emails(invitee) == [invitation]
