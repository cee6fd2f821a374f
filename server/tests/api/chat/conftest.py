from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect

from tests.support.sockets import SocketClient, run_socket_server


@pytest.fixture
async def open_socket(runtime):
    """Return a function that connects to `/ws` and, if given a user, authenticates as that user."""
    async with run_socket_server(runtime) as url, AsyncExitStack() as connections:

        async def open_socket(user=None):
            client = SocketClient(await connections.enter_async_context(connect(url, proxy=None)))
            if user:
                await client.authenticate_user(user)
            return client

        yield open_socket
