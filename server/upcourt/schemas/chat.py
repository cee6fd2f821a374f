from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from upcourt.domain.slurs import contains_slur
from upcourt.models.chat import MAX_MESSAGE_LENGTH, ThreadType
from upcourt.schemas.base import ClientId, MemberSummary, Schema

SequenceNumber = Annotated[int, Field(ge=0, le=2**31 - 1)]


def check_no_slur(text: str) -> str:
    if contains_slur(text):
        raise ValueError("This message has an offensive word that isn’t allowed. Please reword it.")
    return text


class SendMessageRequest(Schema):
    client_id: ClientId
    text: Annotated[
        str,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH),
        AfterValidator(check_no_slur),
    ]


class MessageResponse(Schema):
    id: int
    thread_id: int
    sequence: int
    client_id: str
    sender: MemberSummary
    text: str
    sent_at: datetime


class MessageQuery(Schema):
    cursor: SequenceNumber | None = Field(None, description="The `nextCursor` of a newer page.")
    after_sequence: SequenceNumber | None = Field(
        None, description="Return only what changed after this `lastSequence`."
    )


class MessagePage(Schema):
    """The newest messages that match the query, in ascending order."""

    items: list[MessageResponse]
    next_cursor: int | None
    removed_ids: list[int] = Field(description="The messages removed after `afterSequence`.")
    last_sequence: int


class ThreadResponse(Schema):
    id: int
    type: ThreadType
    other_member: MemberSummary | None = Field(description="Null for the group thread.")
    last_message: MessageResponse | None
    last_sequence: int
    unread_count: int
    is_muted: bool


class ThreadList(Schema):
    items: list[ThreadResponse]
    blocked_member_ids: list[int]


class DirectThreadResponse(Schema):
    id: int


class ContactList(Schema):
    items: list[MemberSummary]


class ReadMarkerRequest(Schema):
    sequence: SequenceNumber


class MuteRequest(Schema):
    is_muted: bool
