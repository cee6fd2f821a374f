"""Validates client frames, and converts a failure to an `error` frame."""

from http import HTTPStatus
from typing import Annotated

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import Field, TypeAdapter, ValidationError

from upcourt.api.error_handlers import describe_validation_error
from upcourt.errors import AppError, InvalidInputError
from upcourt.schemas.base import ClientId, Schema
from upcourt.schemas.frames import ClientFrame, ErrorFrame

MAX_FRAME_BYTES = 32 * 1024

CLIENT_FRAME_ADAPTER = TypeAdapter[ClientFrame](Annotated[ClientFrame, Field(discriminator="type")])


class FrameTooLargeError(AppError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self) -> None:
        super().__init__("too_large", f"That is over the limit of {MAX_FRAME_BYTES // 1024} KB.")


class FrameIdentifier(Schema):
    client_id: ClientId


async def receive_payload(websocket: WebSocket) -> bytes:
    event = await websocket.receive()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(event["code"])
    text: str | None = event.get("text")
    return bytes(event["bytes"]) if text is None else text.encode()


def parse_frame(payload: bytes) -> ClientFrame:
    if len(payload) > MAX_FRAME_BYTES:
        raise FrameTooLargeError
    try:
        return CLIENT_FRAME_ADAPTER.validate_json(payload)
    except ValidationError as error:
        message = describe_validation_error(error.errors()[0])
        raise InvalidInputError("invalid_input", message) from error


def build_error_frame(payload: bytes, error: AppError) -> ErrorFrame:
    """The reply names the `clientId` of `payload`, even if the rest of it is invalid."""
    try:
        client_id = FrameIdentifier.model_validate_json(payload).client_id
    except ValidationError:
        client_id = None
    return ErrorFrame(
        client_id=client_id, status=error.status, code=error.code, message=error.message
    )
