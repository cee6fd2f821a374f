from collections.abc import Awaitable, Callable
from typing import Protocol

PayloadHandler = Callable[[str], Awaitable[None]]


class MessageBroker(Protocol):
    """Passes each published payload to the subscribers of every server process."""

    async def publish(self, payload: str) -> None: ...

    def subscribe(self, handler: PayloadHandler) -> None: ...


class InProcessBroker:
    def __init__(self) -> None:
        self._handlers: list[PayloadHandler] = []

    async def publish(self, payload: str) -> None:
        for handler in self._handlers:
            await handler(payload)

    def subscribe(self, handler: PayloadHandler) -> None:
        self._handlers.append(handler)
