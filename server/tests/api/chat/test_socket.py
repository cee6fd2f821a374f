import pytest
from websockets.exceptions import ConnectionClosed

from tests.support.chat import (
    list_reports,
    list_texts,
    open_direct_thread,
    remove_message,
    send_message,
)
from tests.support.roster import remove_member
from tests.support.sockets import build_send_frame
from upcourt.api.sockets.connection import MAX_QUEUED_FRAMES, Connection
from upcourt.services.accounts.tokens import Caller


async def rename_group(club):
    await club.captain.put(f"/groups/{club.group_id}", {"name": "Renamed", "sport": "padel"})


@pytest.mark.parametrize(
    "frame", [{"type": "auth", "token": "invalid"}, build_send_frame({"id": 1})]
)
async def test_first_frame_without_valid_token_gets_401_and_closes(open_socket, frame):
    client = await open_socket()

    assert (await client.send_request(frame))["status"] == 401
    with pytest.raises(ConnectionClosed):
        await client.receive_frame()


async def test_unconfirmed_account_cannot_connect(api, open_socket):
    user = await api.sign_up()
    client = await open_socket()

    reply = await client.send_request({"type": "auth", "token": user.token})

    assert reply["code"] == "email_unconfirmed"


async def test_2000_emoji_arrive_whole(thread, ana, ben, open_socket):
    sender, recipient = await open_socket(ana), await open_socket(ben)

    await sender.send_request(build_send_frame(thread, "🎾" * 2000))

    assert await recipient.receive_text() == "🎾" * 2000
    assert await list_texts(ben, thread) == ["🎾" * 2000]


async def test_retry_over_rest_after_lost_ack_stores_one_message(thread, ana, ben, open_socket):
    sender, recipient = await open_socket(ana), await open_socket(ben)
    await sender.send_frame(build_send_frame(thread, "Once", client_id="same"))
    await recipient.receive_text()
    sender.connection.transport.abort()

    await send_message(ana, thread, "Once", client_id="same")

    assert await list_texts(ben, thread) == ["Once"]


async def test_direct_message_skips_other_members(club, thread, ana, ben, open_socket):
    client = await open_socket(club.captain)

    await send_message(ana, await open_direct_thread(ana, ben), "Private")
    await send_message(ana, thread, "Public")

    assert await client.receive_text() == "Public"


async def test_message_reaches_every_socket_of_sender(thread, ana, open_socket):
    clients = [await open_socket(ana), await open_socket(ana)]

    await send_message(ana, thread, "Hello")

    assert [await client.receive_text() for client in clients] == ["Hello", "Hello"]


async def test_report_frame_opens_report(club, thread, ana, ben, open_socket):
    message = await send_message(ben, thread)
    client = await open_socket(ana)

    await client.send_request(
        {"type": "message:report", "clientId": "1", "messageId": message["id"], "reason": "Spam"}
    )

    assert [report["reason"] for report in await list_reports(club)] == ["Spam"]


async def test_removal_reaches_open_socket(club, thread, ana, open_socket):
    message = await send_message(ana, thread)
    client = await open_socket(ana)

    await remove_message(club, message)

    assert (await client.wait_for_frame("message:removed"))["messageIds"] == [message["id"]]


async def test_rsvp_sends_group_changed(club, ana, ben, open_socket):
    event = await club.create_event()
    client = await open_socket(ben)

    await club.answer_event(event, [ana])

    assert await client.receive_frame() == {"type": "group:changed", "groupId": club.group_id}


async def test_open_socket_follows_newly_joined_group(api, club, open_socket):
    user = await api.create_user()
    client = await open_socket(user)

    await user.post("/groups/join", {"code": club.invite_code})

    assert await client.receive_frame() == {"type": "group:changed", "groupId": club.group_id}


async def test_removed_member_receives_nothing_more(club, thread, ana, open_socket):
    client = await open_socket(ana)
    await remove_member(club, ana)
    # Consumes the `group:changed` that announces the removal.
    await client.send_request(build_send_frame(thread))

    await send_message(club.captain, thread)
    await rename_group(club)
    await client.send_frame(build_send_frame(thread))

    assert (await client.receive_frame())["code"] == "membership_removed"


async def test_sign_out_closes_socket_before_next_message(club, thread, ana, open_socket):
    client = await open_socket(ana)

    await ana.post("/auth/logout")
    await send_message(club.captain, thread)

    with pytest.raises(ConnectionClosed):
        await client.receive_frame()


@pytest.mark.parametrize(
    ("payload", "expected_status"),
    [("{not json", 422), ('{"type": "unknown"}', 422), (b"\xff\x00", 422), ("x" * 32769, 413)],
    ids=["malformed", "unknown type", "binary", "oversized"],
)
async def test_invalid_frame_harms_no_connection(
    club, thread, ana, open_socket, payload, expected_status
):
    sender, recipient = await open_socket(ana), await open_socket(club.captain)

    await sender.connection.send(payload)
    await sender.send_frame(build_send_frame(thread, "Still connected"))

    assert (await sender.receive_frame())["status"] == expected_status
    assert await recipient.receive_text() == "Still connected"


async def test_error_names_client_id_of_invalid_frame(thread, ana, open_socket):
    client = await open_socket(ana)

    reply = await client.send_request(build_send_frame(thread, "x" * 2001, client_id="long"))

    assert (reply["clientId"], reply["message"]) == ("long", "Use at most 2,000 characters.")


async def test_idle_socket_holds_no_database_connection(runtime, ana, open_socket):
    await open_socket(ana)

    assert runtime.engine.pool.checkedout() == 0


async def test_connection_with_full_queue_is_closed():
    connection = Connection(Caller(user_id=1, token_id="1", email_verified=True), presence_id=1)

    for _ in range(MAX_QUEUED_FRAMES + 1):
        connection.queue_frame("{}")

    assert connection.close_code.result() == 1013
