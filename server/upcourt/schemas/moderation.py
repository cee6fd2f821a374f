from datetime import datetime

from pydantic import Field

from upcourt.models.chat import ReportState, ThreadType
from upcourt.schemas.base import MemberSummary, Reason, Schema


class ReportRequest(Schema):
    reason: Reason


class ReportedMessage(Schema):
    text: str = Field(description="Empty once the sender has erased it.")
    thread_type: ThreadType


class ReportResponse(Schema):
    id: int
    state: ReportState
    reason: str
    created_at: datetime
    reported_member: MemberSummary
    reporter: MemberSummary | None = Field(description="Null for the reported captain.")
    message: ReportedMessage | None = Field(description="Null in a report of a member.")
    can_decide: bool


class ReportList(Schema):
    items: list[ReportResponse]


class BlockedUser(Schema):
    id: int
    display_name: str


class BlockedUserList(Schema):
    items: list[BlockedUser]
