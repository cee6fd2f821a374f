import asyncio
from contextlib import asynccontextmanager, suppress

import pytest
from websockets import CloseCode, ConnectionClosed

from tests.support.chat import list_texts, send_message
from tests.support.mailbox import wait_for_deliveries
from tests.support.processes import build_series_start, wait_until
from tests.support.sockets import build_send_frame


async def connect_with_retries(server, user):
    async def attempt_connection():
        with suppress(ConnectionClosed):
            return await server.open_socket(user)

    return await wait_until(attempt_connection)


async def wait_for_close_code(client):
    return await wait_until(lambda: client.connection.close_code)


@asynccontextmanager
async def stop_temporarily(process):
    await process.kill()
    try:
        yield
    finally:
        await process.start()


async def test_message_reaches_socket_on_other_process(servers, club, ana, thread):
    sender = await connect_with_retries(servers[0], club.captain)
    receiver = await connect_with_retries(servers[1], ana)

    await sender.send_request(build_send_frame(thread, "Court 2 tonight"))

    assert await receiver.receive_text() == "Court 2 tonight"


async def test_each_process_delivers_messages_once_and_in_order(servers, club, ana, thread):
    receivers = [await connect_with_retries(server, ana) for server in servers]
    texts = [f"Message {index}" for index in range(20)]

    for text in texts:
        await send_message(servers[0].bind_user(club.captain), thread, text)

    for receiver in receivers:
        assert [await receiver.receive_text() for _ in texts] == texts


async def test_removal_stops_messages_to_socket_on_other_process(servers, club, ana, thread):
    captain = servers[0].bind_user(club.captain)
    client = await connect_with_retries(servers[1], ana)
    await captain.delete(f"/members/{ana.member_id}")
    await client.wait_for_frame("group:changed")

    await send_message(captain, thread, "Members only")
    # Broadcasts keep their order, so the frame of this group follows any frame of the message.
    own_group = await servers[0].bind_user(ana).post("/groups", {"name": "Own", "sport": "padel"})

    while (frame := await client.receive_frame())["groupId"] != own_group["id"]:
        assert frame["type"] != "message:new"


async def test_removed_member_cannot_send_through_other_process(servers, club, ana, thread):
    client = await connect_with_retries(servers[1], ana)

    await servers[0].bind_user(club.captain).delete(f"/members/{ana.member_id}")

    assert (await client.send_request(build_send_frame(thread)))["code"] == "membership_removed"


async def test_sign_out_closes_socket_on_other_process(servers, ana):
    client = await connect_with_retries(servers[1], ana)

    await servers[0].bind_user(ana).post("/auth/logout")

    assert await wait_for_close_code(client) == CloseCode.POLICY_VIOLATION


async def test_processes_that_start_together_send_each_invite_once(servers, club, mailbox):
    await asyncio.gather(*(server.terminate() for server in servers))
    mailbox.messages.clear()
    players = await club.add_players("ABCDEFGH")
    for _ in range(5):
        await club.create_event(weeks=1, **build_series_start(day_count=4))

    await asyncio.gather(*(server.start() for server in servers))
    await wait_until(lambda: mailbox.messages)
    await wait_for_deliveries(club.api.runtime)

    assert [len(mailbox.list_texts(player.email)) for player in players] == [5] * 8


async def test_redis_outage_closes_sockets(servers, redis, ana):
    client = await connect_with_retries(servers[1], ana)

    async with stop_temporarily(redis):
        assert await wait_for_close_code(client) == CloseCode.TRY_AGAIN_LATER


async def test_new_socket_is_refused_during_redis_outage(servers, redis, ana):
    client = await connect_with_retries(servers[1], ana)

    async with stop_temporarily(redis):
        await wait_for_close_code(client)
        with pytest.raises(ConnectionClosed, match="1013"):
            await servers[1].open_socket(ana)


async def test_write_succeeds_during_redis_outage(servers, redis, ana, thread):
    async with stop_temporarily(redis):
        await send_message(servers[0].bind_user(ana), thread, "During the outage")

    assert await list_texts(servers[1].bind_user(ana), thread) == ["During the outage"]


async def test_chat_resumes_after_redis_restarts(servers, redis, club, ana, thread):
    clients = [await connect_with_retries(server, ana) for server in servers]
    async with stop_temporarily(redis):
        await asyncio.gather(*map(wait_for_close_code, clients))
    sender = await connect_with_retries(servers[0], club.captain)
    receiver = await connect_with_retries(servers[1], ana)

    await sender.send_request(build_send_frame(thread, "Back again"))

    assert await receiver.receive_text() == "Back again"


async def test_lost_broadcast_closes_sockets_on_other_process(servers, redis_relay, ana, thread):
    first_client, second_client = [await connect_with_retries(server, ana) for server in servers]
    redis_relay.is_dropping_data = True
    await send_message(servers[0].bind_user(ana), thread)
    await wait_for_close_code(first_client)

    redis_relay.is_dropping_data = False

    assert await wait_for_close_code(second_client) == CloseCode.TRY_AGAIN_LATER
