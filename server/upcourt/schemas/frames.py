"""The JSON text frames of `/ws`."""

from typing import Literal

from upcourt.schemas.base import ClientId, RowId, Schema
from upcourt.schemas.chat import MessageResponse, SendMessageRequest
from upcourt.schemas.moderation import ReportRequest


class AuthFrame(Schema):
    """The first frame. It carries the token, which in the URL would reach access logs."""

    type: Literal["auth"]
    token: str


class SendMessageFrame(SendMessageRequest):
    type: Literal["message:send"]
    thread_id: RowId


class ReportMessageFrame(ReportRequest):
    type: Literal["message:report"]
    client_id: ClientId
    message_id: RowId


class ServerFrame(Schema, json_schema_serialization_defaults_required=True):
    """The option makes `type` a required property in OpenAPI, although it has a default."""


class ReadyFrame(ServerFrame):
    """The reply to `auth`. Every later change reaches this socket."""

    type: Literal["ready"] = "ready"


class AckFrame(ServerFrame):
    """The request `clientId` is committed. `message` is set in the reply to `message:send`."""

    type: Literal["ack"] = "ack"
    client_id: str
    message: MessageResponse | None = None


class ErrorFrame(ServerFrame):
    """`status` is an HTTP status. `clientId` is null if the refused frame had none."""

    type: Literal["error"] = "error"
    client_id: str | None
    status: int
    code: str
    message: str


class NewMessageFrame(ServerFrame):
    type: Literal["message:new"] = "message:new"
    group_id: int
    message: MessageResponse


class MessagesRemovedFrame(ServerFrame):
    type: Literal["message:removed"] = "message:removed"
    group_id: int
    thread_id: int
    sequence: int
    message_ids: list[int]


class GroupChangedFrame(ServerFrame):
    type: Literal["group:changed"] = "group:changed"
    group_id: int


ClientFrame = AuthFrame | SendMessageFrame | ReportMessageFrame
ThreadFrame = NewMessageFrame | MessagesRemovedFrame


class SocketProtocol(Schema):
    """The frames that each side sends."""

    client_frame: ClientFrame
    server_frame: ReadyFrame | AckFrame | ErrorFrame | ThreadFrame | GroupChangedFrame
