"""A real WebSocket server on loopback, and its client."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager
from dataclasses import dataclass

import uvicorn
from fastapi import FastAPI
from websockets.asyncio.client import ClientConnection

from upcourt.api.routes.socket import router

# Only ends a test that would otherwise hang.
TIMEOUT_SECONDS = 30


@asynccontextmanager
async def run_socket_server(runtime):
    """Serve only `/ws`. As between two processes, REST calls reach it through the broker."""
    app = FastAPI()
    app.state.runtime = runtime
    app.include_router(router)
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        yield f"ws://127.0.0.1:{listener.getsockname()[1]}/ws"
        server.should_exit = True
        await task


def build_send_frame(thread, text="Hello", client_id="client-1"):
    return {"type": "message:send", "threadId": thread["id"], "text": text, "clientId": client_id}


@dataclass
class SocketClient:
    connection: ClientConnection

    async def authenticate_user(self, user):
        await self.send_frame({"type": "auth", "token": user.token})
        assert await self.receive_frame() == {"type": "ready"}

    async def send_frame(self, frame):
        await self.connection.send(json.dumps(frame))

    async def receive_frame(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), TIMEOUT_SECONDS))

    async def receive_text(self):
        """Return the text of the next frame, which must be `message:new`."""
        frame = await self.receive_frame()
        assert frame["type"] == "message:new"
        return frame["message"]["text"]

    async def send_request(self, frame):
        """Send `frame` and return its `ack` or `error`."""
        await self.send_frame(frame)
        return await self.wait_for_frame("ack", "error")

    async def wait_for_frame(self, *frame_types):
        while True:
            frame = await self.receive_frame()
            if frame["type"] in frame_types:
                return frame
