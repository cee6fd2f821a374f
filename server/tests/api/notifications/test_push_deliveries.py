from datetime import timedelta

import pytest

from tests.support.api import PASSWORD, ApiUser
from tests.support.notifications import get_device_token, list_kinds, register_device
from tests.support.rsvps import parse_start_time
from upcourt.gateways.errors import InvalidDeviceTokenError, PermanentSendError, TemporarySendError
from upcourt.services.notifications.attempts import MAX_PUSH_ATTEMPTS


@pytest.fixture
async def player(player):
    await register_device(player)
    return player


async def send_group_message(club, text):
    [thread] = (await club.captain.get(f"/groups/{club.group_id}/threads"))["items"]
    await club.captain.post(f"/threads/{thread['id']}/messages", {"text": text, "clientId": "1"})


async def test_invite_push_names_series_and_start(jobs, invited_player):
    [push] = await jobs.collect_pushes(invited_player)

    assert push.title == "Are you in?"
    assert push.body.startswith("Winter League · Tue 12 Jan, 19:00\n")


async def test_invite_push_targets_its_event(club, jobs, invited_player, event):
    [push] = await jobs.collect_pushes(invited_player)

    assert (push.data["groupId"], push.data["eventId"]) == (club.group_id, event["id"])


async def test_invite_push_has_rsvp_buttons(jobs, invited_player):
    [push] = await jobs.collect_pushes(invited_player)

    assert push.category_id == "rsvp"


async def test_invite_push_expires_at_start(jobs, invited_player, event):
    [push] = await jobs.collect_pushes(invited_player)

    assert push.expires_at == parse_start_time(event)


async def test_member_with_device_gets_no_email(jobs, invited_player):
    assert await jobs.collect_emails(invited_player) == []


async def test_member_gets_email_after_unregistering(jobs, invited_player):
    await invited_player.delete("/me/device")

    assert len(await jobs.collect_emails(invited_player)) == 1


async def test_signing_out_unregisters_device(jobs, invited_player):
    await invited_player.post("/auth/logout")

    assert await jobs.collect_pushes(invited_player) == []


async def test_token_belongs_to_its_latest_user(club, jobs, invited_player):
    await register_device(club.captain, get_device_token(invited_player))

    assert len(await jobs.collect_emails(invited_player)) == 1
    assert await jobs.collect_emails(club.captain) == []


async def test_refused_push_falls_back_to_email(fakes, jobs, invited_player):
    fakes.push.refusals[get_device_token(invited_player)] = PermanentSendError("refused")

    assert len(await jobs.collect_emails(invited_player)) == 1


@pytest.mark.parametrize(
    ("error", "expected_push_count"),
    [(InvalidDeviceTokenError("unregistered"), 0), (PermanentSendError("bad credentials"), 1)],
)
async def test_only_invalid_token_is_dropped(
    fakes, jobs, invited_player, event, error, expected_push_count
):
    fakes.push.refusals[get_device_token(invited_player)] = error
    await jobs.collect_pushes(invited_player)
    fakes.push.refusals.clear()

    await jobs.run_before(event, hours=48)

    assert len(await jobs.collect_pushes(invited_player)) == expected_push_count


async def test_retry_waits_as_long_as_service_asks(fakes, jobs, invited_player):
    error = TemporarySendError("unavailable", retry_after=timedelta(minutes=15))
    fakes.push.refusals[get_device_token(invited_player)] = error
    await jobs.collect_pushes(invited_player)
    fakes.push.refusals.clear()

    fakes.clock.advance_time(timedelta(minutes=10))
    assert await jobs.collect_pushes(invited_player) == []
    fakes.clock.advance_time(timedelta(minutes=5))
    assert len(await jobs.collect_pushes(invited_player)) == 1


async def test_exhausted_push_falls_back_to_email(fakes, jobs, invited_player):
    fakes.push.refusals[get_device_token(invited_player)] = TemporarySendError("unavailable")

    for _ in range(MAX_PUSH_ATTEMPTS - 1):
        assert await jobs.collect_emails(invited_player) == []
        fakes.clock.advance_time(timedelta(minutes=5))

    assert len(await jobs.collect_emails(invited_player)) == 1


async def test_failing_second_device_does_not_repeat_push(api, fakes, jobs, invited_player):
    credentials = {"email": invited_player.email, "password": PASSWORD}
    session = await api.anonymous.post("/auth/login", credentials)
    await register_device(ApiUser(api.client, session["token"]), "tablet")
    fakes.push.refusals["tablet"] = TemporarySendError("unavailable")
    await jobs.collect_pushes(invited_player)

    fakes.clock.advance_time(timedelta(hours=1))

    assert len(await jobs.collect_pushes(invited_player)) == 1


async def test_muted_category_is_listed_but_not_sent(jobs, invited_player):
    await invited_player.put("/me/notification-settings/invitations", {"isEnabled": False})

    assert await jobs.collect_pushes(invited_player) == []
    assert await jobs.collect_emails(invited_player) == []
    assert await list_kinds(invited_player) == ["eventInvite"]


async def test_chat_push_is_truncated(club, jobs, player):
    await send_group_message(club, "🎾" * 2000)

    [push] = await jobs.collect_pushes(player)

    assert (push.title, push.body) == ("Zoe Captain in Riverside Padel", "🎾" * 199 + "…")


async def test_chat_push_is_skipped_once_sender_is_blocked(club, jobs, player):
    await send_group_message(club, "Hello")

    await player.put(f"/members/{club.captain.member_id}/block")

    assert await jobs.collect_pushes(player) == []


async def test_block_does_not_withhold_chat_push_from_others(club, jobs, player):
    blocker = await club.add_player()
    await register_device(blocker)
    await send_group_message(club, "Hello")

    await blocker.put(f"/members/{club.captain.member_id}/block")

    assert len(await jobs.collect_pushes(player)) == 1


async def test_chat_message_is_never_emailed(club, jobs, player):
    await player.delete("/me/device")

    await send_group_message(club, "Hello")

    assert await jobs.collect_emails(player) == []
