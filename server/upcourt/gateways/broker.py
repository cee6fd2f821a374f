from collections.abc import Awaitable, Callable
from contextlib import AbstractAsyncContextManager, nullcontext
from typing import Protocol

PayloadHandler = Callable[[str], Awaitable[None]]
GapHandler = Callable[[], None]


class MessageBroker(Protocol):
    """Passes each published payload to the subscribers of every server process."""

    is_connected: bool

    def connect(self, handle_gap: GapHandler) -> AbstractAsyncContextManager[None]:
        """Run the broker. It calls `handle_gap` whenever subscribers may have missed a payload."""

    async def publish(self, payload: str) -> None:
        """An outage must not raise an error, because the caller has already committed."""

    def subscribe(self, handler: PayloadHandler) -> None: ...


class InProcessBroker:
    def __init__(self) -> None:
        self.is_connected = True
        self._handlers: list[PayloadHandler] = []

    def connect(self, handle_gap: GapHandler) -> AbstractAsyncContextManager[None]:
        return nullcontext()

    async def publish(self, payload: str) -> None:
        for handler in self._handlers:
            await handler(payload)

    def subscribe(self, handler: PayloadHandler) -> None:
        self._handlers.append(handler)
