import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from tests.support.chat import (
    get_page,
    list_texts,
    open_direct_thread,
    remove_message,
    send_message,
)
from upcourt.schemas.chat import SendMessageRequest
from upcourt.services.accounts.tokens import decode_token_id
from upcourt.services.chat import messages
from upcourt.services.chat.threads import load_thread_access
from upcourt.services.context import open_transaction


async def test_members_read_group_messages_in_order(thread, ana, ben):
    await send_message(ana, thread, "First")
    await send_message(ben, thread, "Second")

    assert await list_texts(ben, thread) == ["First", "Second"]


async def test_three_retries_store_one_message(thread, ana):
    await asyncio.gather(*(send_message(ana, thread, "Once", client_id="same") for _ in range(3)))

    assert await list_texts(ana, thread) == ["Once"]


async def test_client_id_of_another_member_is_not_a_retry(thread, ana, ben):
    await send_message(ana, thread, "From Ana", client_id="same")
    await send_message(ben, thread, "From Ben", client_id="same")

    assert await list_texts(ana, thread) == ["From Ana", "From Ben"]


async def test_text_is_stored_verbatim(thread, ana):
    text = "<b>6–3</b>\n'; DROP TABLE message; -- {name} 100%"

    await send_message(ana, thread, text)

    assert await list_texts(ana, thread) == [text]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [(" \n ", "Fill this in."), ("🎾" * 2001, "Use at most 2,000 characters.")],
    ids=["blank", "too long"],
)
async def test_invalid_text_is_refused(thread, ana, text, expected_message):
    error = await send_message(ana, thread, text, expected_status=422)

    assert error["message"] == expected_message


async def test_message_over_rate_limit_succeeds_a_minute_later(thread, ana, fakes, monkeypatch):
    monkeypatch.setattr(messages, "MESSAGE_LIMIT", replace(messages.MESSAGE_LIMIT, max_attempts=1))
    await send_message(ana, thread, "First")
    await send_message(ana, thread, "Second", client_id="second", expected_status=429)

    fakes.clock.advance_time(timedelta(minutes=1))
    await send_message(ana, thread, "Second", client_id="second")

    assert await list_texts(ana, thread) == ["First", "Second"]


async def test_cursor_continues_with_older_messages(thread, ana, monkeypatch):
    monkeypatch.setattr(messages, "PAGE_SIZE", 2)
    for text in "ABC":
        await send_message(ana, thread, text)
    cursor = (await get_page(ana, thread))["nextCursor"]
    await send_message(ana, thread, "D")

    assert await list_texts(ana, thread, f"cursor={cursor}") == ["A"]


async def test_catch_up_returns_only_later_messages(thread, ana):
    seen = await send_message(ana, thread, "Seen")
    await send_message(ana, thread, "Missed")

    assert await list_texts(ana, thread, f"afterSequence={seen['sequence']}") == ["Missed"]


async def test_catch_up_lists_removal_of_earlier_message(club, thread, ana, ben):
    message = await send_message(ana, thread)
    await remove_message(club, message)

    page = await get_page(ben, thread, f"afterSequence={message['sequence']}")

    assert page["removedIds"] == [message["id"]]


async def test_catch_up_includes_message_of_slower_transaction(runtime, thread, ana, ben):
    async with open_transaction(runtime) as context:
        token_id = decode_token_id(runtime.settings, ana.token)
        access = await load_thread_access(context, thread["id"], token_id)
        request = SendMessageRequest(client_id="slow", text="Slow")
        await messages.send_message(context, access.resource, access.member, request)
        fast_send = asyncio.create_task(send_message(ben, thread, "Fast"))
        last_sequence = (await get_page(ben, thread))["lastSequence"]
    await fast_send

    assert await list_texts(ben, thread, f"afterSequence={last_sequence}") == ["Slow", "Fast"]


async def test_simultaneous_messages_get_consecutive_sequence_numbers(thread, ana, ben):
    sent = await asyncio.gather(*(send_message(sender, thread) for sender in [ana, ben] * 4))

    assert sorted(message["sequence"] for message in sent) == list(range(1, 9))


async def test_captain_cannot_read_direct_thread_of_others(club, ana, ben):
    direct_thread = await open_direct_thread(ana, ben)

    error = await club.captain.get(f"/threads/{direct_thread['id']}/messages", expected_status=404)

    assert error["code"] == "not_found"


async def test_non_member_cannot_send(api, thread):
    error = await send_message(await api.create_user(), thread, expected_status=404)

    assert error["code"] == "not_found"


async def test_removed_member_cannot_be_messaged(club, ana, ben):
    direct_thread = await open_direct_thread(ana, ben)
    await club.captain.delete(f"/members/{ben.member_id}")

    error = await send_message(ana, direct_thread, expected_status=403)

    assert error["code"] == "member_unreachable"
