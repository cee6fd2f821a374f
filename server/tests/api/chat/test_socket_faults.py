from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from websockets.exceptions import ConnectionClosed

from tests.support.outages import exhaust_pool
from tests.support.sockets import build_send_frame
from upcourt.services.chat import presence


@pytest.fixture
def short_renewal_interval(monkeypatch):
    monkeypatch.setattr(presence, "PRESENCE_RENEWAL_INTERVAL", timedelta(milliseconds=50))


async def test_database_outage_answers_frame_with_503(runtime, thread, ana, open_socket):
    client = await open_socket(ana)

    async with exhaust_pool(runtime):
        reply = await client.send_request(build_send_frame(thread, client_id="retry"))

    assert (reply["clientId"], reply["status"]) == ("retry", 503)


@pytest.mark.usefixtures("short_renewal_interval")
async def test_sign_out_without_broadcast_closes_socket(runtime, ana, open_socket, monkeypatch):
    client = await open_socket(ana)
    monkeypatch.setattr(runtime.gateways.broker, "publish", AsyncMock())

    await ana.post("/auth/logout")

    with pytest.raises(ConnectionClosed, match="1008"):
        await client.receive_frame()
