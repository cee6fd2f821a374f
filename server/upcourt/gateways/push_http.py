"""The HTTP handling that APNs and FCM share."""

from typing import Any

import httpx

from upcourt.gateways.errors import TemporarySendError


async def send_request(client: httpx.AsyncClient, request: httpx.Request) -> httpx.Response:
    try:
        return await client.send(request)
    except httpx.RequestError as error:
        raise TemporarySendError(f"request to {request.url.host} failed: {error!r}") from error


def read_json_object(response: httpx.Response) -> dict[str, Any]:
    """Return an empty object for any other body, such as the error page of a proxy."""
    try:
        body = response.json()
    except ValueError:
        return {}
    return body if isinstance(body, dict) else {}
