"""Gives each request and socket an id, and logs its outcome."""

import secrets
import time
from http import HTTPStatus

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from upcourt.api.error_handlers import build_error_reply
from upcourt.schemas.base import ErrorResponse

INTERNAL_ERROR = ErrorResponse(
    code="internal_error", message="Something went wrong on our side. Please try again."
)

logger = structlog.get_logger()


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self._app(scope, receive, send)
            return
        request_id = secrets.token_hex(8)
        with structlog.contextvars.bound_contextvars(request_id=request_id):
            await self._serve_request(scope, receive, send, request_id)

    async def _serve_request(
        self, scope: Scope, receive: Receive, send: Send, request_id: str
    ) -> None:
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
            elif message["type"] == "websocket.accept":
                status = HTTPStatus.SWITCHING_PROTOCOLS
            await send(message)

        try:
            await self._app(scope, receive, send_with_id)
        except Exception:
            logger.exception("request_failed")
            if scope["type"] == "http" and status is None:
                reply = build_error_reply(HTTPStatus.INTERNAL_SERVER_ERROR, INTERNAL_ERROR)
                await reply(scope, receive, send_with_id)
        logger.info(
            "request_finished",
            method=scope.get("method", "GET"),
            # The template and not the path, which may contain a link token or an invite code.
            route=scope["route"].path if "route" in scope else None,
            status=status,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )
