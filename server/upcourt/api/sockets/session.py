"""Serves one socket: authenticates it, then answers its requests until it closes."""

import asyncio

from fastapi import WebSocket, status

from upcourt.api.error_handlers import report_database_outage
from upcourt.api.sockets.connection import Connection
from upcourt.api.sockets.hub import SocketHub
from upcourt.api.sockets.parsing import build_error_frame, parse_frame, receive_payload
from upcourt.database_errors import DATABASE_OUTAGE_ERRORS
from upcourt.errors import AppError, ConflictError, InvalidTokenError
from upcourt.schemas.frames import (
    AckFrame,
    AuthFrame,
    ClientFrame,
    ReadyFrame,
    ReportMessageFrame,
    SendMessageFrame,
    ServerFrame,
)
from upcourt.services.accounts.tokens import (
    Caller,
    decode_token_id,
    load_caller,
    require_confirmed_email,
)
from upcourt.services.chat.messages import send_message
from upcourt.services.chat.reporting import report_message
from upcourt.services.chat.threads import load_message_access, load_thread_access
from upcourt.services.context import Context, open_transaction
from upcourt.services.runtime import Runtime

AUTH_TIMEOUT_SECONDS = 10


async def serve_socket(websocket: WebSocket, hub: SocketHub) -> None:
    await websocket.accept()
    caller = await _authenticate_socket(websocket, hub.runtime)
    if caller is None:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return
    async with hub.register_connection(caller) as connection, asyncio.TaskGroup() as tasks:
        connection.queue_frame(ReadyFrame().model_dump_json())
        reader = tasks.create_task(_read_frames(websocket, connection, hub.runtime))
        writer = tasks.create_task(connection.write_frames(websocket))
        close_code = await connection.close_code
        reader.cancel()
        writer.cancel()
    await websocket.close(close_code)


async def _authenticate_socket(websocket: WebSocket, runtime: Runtime) -> Caller | None:
    try:
        payload = await asyncio.wait_for(receive_payload(websocket), AUTH_TIMEOUT_SECONDS)
    except TimeoutError:
        return None
    try:
        frame = parse_frame(payload)
        if not isinstance(frame, AuthFrame):
            raise InvalidTokenError
        async with open_transaction(runtime) as context:
            caller = await load_caller(context, decode_token_id(runtime.settings, frame.token))
            require_confirmed_email(caller)
            return caller
    except AppError as error:
        await websocket.send_text(build_error_frame(payload, error).model_dump_json())
        return None


async def _read_frames(websocket: WebSocket, connection: Connection, runtime: Runtime) -> None:
    while True:
        payload = await receive_payload(websocket)
        # Cancellation between a commit and its broadcast would hide the message from everyone.
        await asyncio.shield(_answer_frame(payload, connection, runtime))


async def _answer_frame(payload: bytes, connection: Connection, runtime: Runtime) -> None:
    """An unexpected error closes the socket, after which the app repeats the request over REST."""
    reply: ServerFrame
    try:
        frame = parse_frame(payload)
        async with open_transaction(runtime) as context:
            reply = await _handle_request(context, connection.caller.token_id, frame)
    except AppError as error:
        reply = build_error_frame(payload, error)
    except DATABASE_OUTAGE_ERRORS as error:
        reply = build_error_frame(payload, report_database_outage(error))
    connection.queue_frame(reply.model_dump_json())


async def _handle_request(context: Context, token_id: str, frame: ClientFrame) -> AckFrame:
    match frame:
        case SendMessageFrame():
            thread_access = await load_thread_access(context, frame.thread_id, token_id)
            message = await send_message(
                context, thread_access.resource, thread_access.member, frame
            )
            return AckFrame(client_id=frame.client_id, message=message)
        case ReportMessageFrame():
            access = await load_message_access(context, frame.message_id, token_id)
            await report_message(context, access.member, access.resource, frame.reason)
            return AckFrame(client_id=frame.client_id)
        case AuthFrame():
            raise ConflictError("already_authenticated", "You are already signed in.")
