from datetime import timedelta

import pytest

from tests.support.notifications import list_kinds
from tests.support.rsvps import get_rsvp

each_action = pytest.mark.parametrize("action", ["call-subs", "remind"])


@pytest.fixture
async def sub(club):
    return await club.add_player("Nico", is_sub=True)


async def test_call_subs_notifies_only_subs(club, player, sub, event):
    reply = await club.captain.post(f"/events/{event['id']}/call-subs")

    assert reply == {"recipientCount": 1}
    assert (await list_kinds(sub), await list_kinds(player)) == (["lastCall"], [])


async def test_call_subs_gives_open_spot_to_standby_sub(club, sub, event):
    await club.answer_event(event, [sub])

    await club.captain.post(f"/events/{event['id']}/call-subs")

    assert await list_kinds(sub) == ["spotGiven"]
    assert not (await get_rsvp(sub, event))["isStandby"]


async def test_remind_notifies_only_members_without_answer(club, player, event):
    await club.answer_event(event, [club.captain], "out")

    reply = await club.captain.post(f"/events/{event['id']}/remind")

    assert reply == {"recipientCount": 1}
    assert await list_kinds(player) == ["eventReminder"]


@each_action
async def test_action_is_limited_to_once_an_hour(club, fakes, sub, event, action):
    path = f"/events/{event['id']}/{action}"
    await club.captain.post(path)

    fakes.clock.advance_time(timedelta(minutes=55))
    await club.captain.post(path, expected_status=429)
    fakes.clock.advance_time(timedelta(minutes=5))
    await club.captain.post(path)

    assert len(await list_kinds(sub)) == 2


@each_action
async def test_action_requires_captain(player, event, action):
    error = await player.post(f"/events/{event['id']}/{action}", expected_status=403)

    assert error["code"] == "captain_required"


@each_action
async def test_action_is_refused_after_start(club, jobs, event, action):
    jobs.set_time_before(event, hours=0)

    error = await club.captain.post(f"/events/{event['id']}/{action}", expected_status=409)

    assert error["code"] == "event_started"
