"""`python -m upcourt` as a real process, with a real SMTP server."""

import asyncio
import re
from urllib.parse import urlsplit

import pytest
from websockets import CloseCode

from tests.support.api import PASSWORD, Api
from tests.support.chat import get_group_thread, send_message
from tests.support.mailbox import run_mailbox
from tests.support.processes import HOST, ServerProcess, wait_until
from tests.support.sockets import build_send_frame
from upcourt.services.notifications.subscriptions import build_unsubscribe_url


@pytest.fixture
async def mailbox(tmp_path):
    async with run_mailbox(tmp_path) as mailbox:
        yield mailbox


@pytest.fixture
async def server(runtime, mailbox, tmp_path):
    async with ServerProcess(runtime.settings, tmp_path, mailbox.port) as server:
        yield server


async def test_log_holds_no_token_code_password_or_message_text(server, mailbox, club):
    user = await Api(server.client, club.api.runtime).sign_up()
    [email_text] = await wait_until(lambda: mailbox.list_texts(user.email))
    code = re.search(r"\d{6}", email_text)[0]
    await user.post("/auth/confirm", {"code": code})
    await user.put("/me/device", {"platform": "ios", "token": "device-token"})
    await server.client.get(f"/join/{club.invite_code}")
    await user.post("/groups/join", {"code": club.invite_code})
    link_path = urlsplit(build_unsubscribe_url(club.api.runtime.settings, user.email)).path
    await server.client.get(link_path)
    await server.client.get(f"{link_path}/unknown")
    thread = await get_group_thread(club)
    await send_message(user, thread, "Private text")
    client = await server.open_socket(user)
    await client.send_request(build_send_frame(thread, "Private text"))
    await server.terminate()

    log_text = server.log_file.read_text()
    link_token = link_path.rpartition("/")[2]
    secrets = [user.token, "device-token", link_token, club.invite_code, code, PASSWORD]
    assert '"route": "/unsubscribe/{token}"' in log_text
    assert [text for text in [*secrets, user.email, "Private text"] if text in log_text] == []


async def test_sigterm_lets_running_request_finish(server):
    body = b'{"email": "ana@example.com"}'
    reader, writer = await asyncio.open_connection(HOST, server.port)
    writer.write(
        b"POST /auth/forgot-password HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\n"
        b"Content-Type: application/json\r\nContent-Length: %d\r\n\r\n" % len(body)
    )
    await reader.readuntil(b"100 Continue\r\n\r\n")

    shutdown = asyncio.create_task(server.terminate())
    await wait_until(lambda: not server.is_listening())
    writer.write(body)
    status_line = await reader.readline()
    writer.close()
    await shutdown

    assert status_line == b"HTTP/1.1 204 No Content\r\n"


async def test_socket_message_over_64_kb_closes_socket(server, club):
    client = await server.open_socket(club.captain)

    await client.connection.send("x" * (64 * 1024 + 1))

    assert await wait_until(lambda: client.connection.close_code) == CloseCode.MESSAGE_TOO_BIG
