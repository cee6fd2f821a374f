"""In every test, a player and the captain each have a device and a queued invite."""

import asyncio
from datetime import timedelta

import pytest

from tests.support.chat import send_message
from tests.support.notifications import get_device_token, register_device
from upcourt.gateways.errors import TemporarySendError
from upcourt.models.notifications import DeliveryQueue, NotificationKind
from upcourt.services.context import open_transaction
from upcourt.services.notifications import deliveries
from upcourt.services.notifications.queue import notify_members


@pytest.fixture(autouse=True)
async def register_devices(club, invited_player):
    await register_device(club.captain)
    await register_device(invited_player)


async def test_failed_push_does_not_repeat_others_of_its_batch(club, fakes, jobs, invited_player):
    fakes.push.refusals[get_device_token(club.captain)] = TemporarySendError("unavailable")
    await jobs.collect_pushes(invited_player)

    fakes.clock.advance_time(timedelta(hours=1))

    assert len(await jobs.collect_pushes(invited_player)) == 1


async def test_answer_drops_only_own_invite_from_batch(club, jobs, invited_player, event):
    await club.captain.put(f"/events/{event['id']}/rsvp", {"answer": "out"})

    assert await jobs.collect_pushes(club.captain) == []
    assert len(await jobs.collect_pushes(invited_player)) == 1


async def test_backlog_is_sent_in_several_batches(jobs, invited_player, fakes, monkeypatch):
    monkeypatch.setattr(deliveries, "PUSH_BATCH_SIZE", 1)

    await jobs.collect_pushes(invited_player)

    assert len(fakes.push.sent_pushes) == 2


async def test_muted_category_drops_only_own_push_from_batch(club, jobs, invited_player):
    await club.captain.put("/me/notification-settings/invitations", {"isEnabled": False})

    assert len(await jobs.collect_pushes(invited_player)) == 1


async def test_batch_does_not_wait_for_lock_on_other_delivery(club, thread, runtime):
    for _ in range(deliveries.PUSH_BATCH_SIZE):
        await send_message(club.captain, thread)

    async with open_transaction(runtime) as context:
        # The new delivery stays locked until this transaction ends.
        await notify_members(context, NotificationKind.REPORT_OPENED, [club.captain.member_id])

        assert await deliveries.attempt_next_batch(runtime, DeliveryQueue.PUSH)


async def test_stalled_push_times_out_and_is_retried(fakes, jobs, invited_player, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(deliveries, "PUSH_TIMEOUT_SECONDS", 0)
        patch.setattr(fakes.push, "send", lambda _token, _push: asyncio.Event().wait())
        await jobs.collect_pushes(invited_player)

    fakes.clock.advance_time(timedelta(minutes=1))

    assert len(await jobs.collect_pushes(invited_player)) == 1
