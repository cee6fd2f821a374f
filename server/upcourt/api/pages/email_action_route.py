"""The route class of the pages that an email links to."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute

from upcourt.api.pages.rendering import render_page
from upcourt.errors import AppError
from upcourt.services.notifications.link_tokens import InvalidLinkError


class EmailActionRoute(APIRoute):
    """Replies to an error with a page instead of JSON. The request's transaction still commits."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_request_or_error(request: Request) -> Response:
            try:
                return await handle_request(request)
            except RequestValidationError:
                return _render_error(InvalidLinkError())
            except AppError as error:
                return _render_error(error)

        return handle_request_or_error


def _render_error(error: AppError) -> HTMLResponse:
    return render_page(
        "message", error.status, heading="This link can’t be used", message=error.message
    )
