from functools import partial

import pytest

from tests.support.chat import block_user, open_direct_thread, report_message, send_message
from tests.support.notifications import NotificationJobs, register_device
from upcourt.services.chat.presence import PRESENCE_LIFETIME, create_presence, renew_presences
from upcourt.services.context import open_transaction


@pytest.fixture
async def collect_pushes(runtime, fakes, club):
    """Register the captain's device, and return a function that lists the pushes it received."""
    await register_device(club.captain)
    return partial(NotificationJobs(runtime, fakes).collect_pushes, club.captain)


@pytest.fixture
async def presence_id(runtime, club):
    """A socket of the captain in another server process."""
    async with open_transaction(runtime) as context:
        return await create_presence(context, club.captain.user_id)


async def test_member_without_socket_gets_push(thread, ana, collect_pushes):
    await send_message(ana, thread, "See you at seven")

    [push] = await collect_pushes()

    assert "See you at seven" in push.body


async def test_connected_member_gets_no_push(club, thread, ana, open_socket, collect_pushes):
    await open_socket(club.captain)

    await send_message(ana, thread)

    assert await collect_pushes() == []


@pytest.mark.usefixtures("presence_id")
async def test_pushes_resume_when_presence_expires(fakes, thread, ana, collect_pushes):
    fakes.clock.advance_time(PRESENCE_LIFETIME)

    await send_message(ana, thread)

    assert len(await collect_pushes()) == 1


async def test_renewed_presence_prevents_push(
    runtime, fakes, thread, ana, presence_id, collect_pushes
):
    fakes.clock.advance_time(PRESENCE_LIFETIME)
    async with open_transaction(runtime) as context:
        await renew_presences(context, [presence_id])

    await send_message(ana, thread)

    assert await collect_pushes() == []


async def test_sender_gets_no_push(club, thread, collect_pushes):
    await send_message(club.captain, thread)

    assert await collect_pushes() == []


async def test_muted_thread_sends_no_push(club, thread, ana, collect_pushes):
    await club.captain.put(f"/threads/{thread['id']}/mute", {"isMuted": True})

    await send_message(ana, thread)

    assert await collect_pushes() == []


async def test_blocked_sender_causes_no_push(club, thread, ana, collect_pushes):
    await block_user(club.captain, ana)

    await send_message(ana, thread)

    assert await collect_pushes() == []


async def test_direct_message_sends_no_push_to_others(ana, ben, collect_pushes):
    await send_message(ana, await open_direct_thread(ana, ben))

    assert await collect_pushes() == []


async def test_report_notifies_captain_without_naming_reporter(ana, ben, collect_pushes):
    await report_message(ben, await send_message(ana, await open_direct_thread(ana, ben)))

    [push] = await collect_pushes()

    assert "Ben" not in str(push)
