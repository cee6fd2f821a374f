"""In every test, Ana has blocked Ben."""

import pytest

from tests.support.chat import (
    block_user,
    get_group_thread,
    list_texts,
    list_threads,
    open_direct_thread,
    send_message,
)
from tests.support.club import create_club


@pytest.fixture(autouse=True)
async def direct_thread(ana, ben):
    """Their thread from before the block."""
    direct_thread = await open_direct_thread(ana, ben)
    await block_user(ana, ben)
    return direct_thread


async def test_history_omits_blocked_sender(thread, ana, ben):
    await send_message(ben, thread)

    assert await list_texts(ana, thread) == []


async def test_blocked_user_still_reads_group_messages_of_blocker(thread, ana, ben):
    await send_message(ana, thread, "Hello")

    assert await list_texts(ben, thread) == ["Hello"]


async def test_preview_omits_blocked_sender(club, thread, ana, ben):
    await send_message(club.captain, thread, "Visible")
    await send_message(ben, thread, "Hidden")

    summary = await get_group_thread(club, ana)

    assert summary["lastMessage"]["text"] == "Visible"


async def test_unread_count_omits_blocked_sender(club, thread, ana, ben):
    await send_message(club.captain, thread, "Visible")
    await send_message(ben, thread, "Hidden")

    summary = await get_group_thread(club, ana)

    assert summary["unreadCount"] == 1


async def test_socket_omits_blocked_sender(club, thread, ana, ben, open_socket):
    client = await open_socket(ana)

    await send_message(ben, thread, "Hidden")
    await send_message(club.captain, thread, "Visible")

    assert await client.receive_text() == "Visible"


async def test_neither_side_can_open_direct_thread(ana, ben):
    blocker_error = await open_direct_thread(ana, ben, expected_status=403)
    blocked_error = await open_direct_thread(ben, ana, expected_status=403)

    assert blocker_error["code"] == blocked_error["code"] == "member_unreachable"


async def test_neither_side_can_send_in_existing_thread(direct_thread, ana, ben):
    blocker_error = await send_message(ana, direct_thread, expected_status=403)
    blocked_error = await send_message(ben, direct_thread, expected_status=403)

    assert blocker_error["code"] == blocked_error["code"] == "member_unreachable"


async def test_refused_message_is_not_stored(direct_thread, ben):
    await send_message(ben, direct_thread, expected_status=403)

    assert await list_texts(ben, direct_thread) == []


async def test_refusal_does_not_mention_block(direct_thread, ben):
    error = await send_message(ben, direct_thread, expected_status=403)

    assert "block" not in str(error).lower()


async def test_direct_thread_is_hidden_only_from_blocker(club, ana, ben):
    assert [len(await list_threads(club, user)) for user in (ana, ben)] == [1, 2]


async def test_block_applies_in_other_groups(api, ana, ben):
    other_club = await create_club(api, "Oak Hill")
    for user in (ana, ben):
        await user.post("/groups/join", {"code": other_club.invite_code})
    other_thread = await get_group_thread(other_club)

    await send_message(ben, other_thread)

    assert await list_texts(ana, other_thread) == []


async def test_blocking_twice_lists_user_once(ana, ben):
    await block_user(ana, ben)

    assert (await ana.get("/me/blocks"))["items"] == [{"id": ben.user_id, "displayName": "Ben"}]


async def test_unblock_restores_history(thread, ana, ben):
    await send_message(ben, thread, "Hello")

    await ana.delete(f"/me/blocks/{ben.user_id}")

    assert await list_texts(ana, thread) == ["Hello"]


async def test_messages_stay_hidden_after_blocked_user_deletes_account(thread, ana, ben):
    await send_message(ben, thread)

    await ben.delete("/me")

    assert await list_texts(ana, thread) == []
