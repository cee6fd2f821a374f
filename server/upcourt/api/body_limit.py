"""Limits the size of request bodies. Starlette's own middleware cannot reply with JSON."""

from dataclasses import dataclass
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    message: str

    def check_size(self, byte_count: int) -> None:
        if byte_count > self.max_bytes:
            # While it reads a body, FastAPI converts any other exception to status 400.
            raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, self.message)


DEFAULT_BODY_LIMIT = BodyLimit(256 * 1024, "That’s too much to send at once. The limit is 256 KB.")
# Overrides for upload routes, keyed by operation id.
ROUTE_BODY_LIMITS = {
    "preview_import": BodyLimit(2 * 1024 * 1024, "That file is too big. The limit is 2 MB."),
}


class BodyLimitMiddleware:
    """Checks Content-Length before the first read, and a chunked body after each chunk."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = _limit_receive(scope, receive)
        await self._app(scope, receive, send)


def _limit_receive(scope: Scope, receive: Receive) -> Receive:
    received_byte_count = 0

    async def receive_within_limit() -> Message:
        nonlocal received_byte_count
        # Only a route reads the body, so the router has set scope["route"] by now.
        limit = ROUTE_BODY_LIMITS.get(scope["route"].name, DEFAULT_BODY_LIMIT)
        limit.check_size(int(Headers(scope=scope).get("content-length", 0)))
        message = await receive()
        received_byte_count += len(message.get("body", b""))
        limit.check_size(received_byte_count)
        return message

    return receive_within_limit
