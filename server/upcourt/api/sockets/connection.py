"""One authenticated socket and its queue of outgoing frames."""

import asyncio
from dataclasses import dataclass, field

from fastapi import WebSocket, status

from upcourt.services.accounts.tokens import Caller

# A client that falls further behind is disconnected, and catches up over REST.
MAX_QUEUED_FRAMES = 1000


@dataclass(eq=False)
class Connection:
    caller: Caller
    presence_id: int
    group_ids: set[int] = field(default_factory=set)
    # Keeps an earlier read of the user's access from overwriting a later one.
    access_lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    # Resolves to the WebSocket close code.
    close_code: asyncio.Future[int] = field(default_factory=asyncio.Future)
    _queued_frames: asyncio.Queue[str] = field(default_factory=asyncio.Queue)

    def queue_frame(self, text: str) -> None:
        """Never waits, so that a slow client delays no other."""
        if self._queued_frames.qsize() >= MAX_QUEUED_FRAMES:
            self.request_close(status.WS_1013_TRY_AGAIN_LATER)
        if not self.close_code.done():
            self._queued_frames.put_nowait(text)

    def request_close(self, code: int) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)

    async def write_frames(self, websocket: WebSocket) -> None:
        while True:
            await websocket.send_text(await self._queued_frames.get())
