from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from upcourt.domain.enums import Role, Sport
from upcourt.schemas.base import Name, Schema
from upcourt.schemas.invitations import ReceivedInvitation


class GroupRequest(Schema):
    name: Name
    sport: Sport
    description: Annotated[str, StringConstraints(strip_whitespace=True, max_length=500)] = ""


class JoinGroupRequest(Schema):
    code: str = Field(min_length=1, max_length=20)


class GroupResponse(Schema):
    id: int
    name: str
    sport: Sport
    description: str
    invite_code: str
    invite_url: str
    my_member_id: int
    my_role: Role


class GroupListItem(GroupResponse):
    member_count: int
    unread_count: int
    next_event_starts_at: datetime | None


class RemovalNotice(Schema):
    group_id: int
    group_name: str


class GroupList(Schema):
    items: list[GroupListItem]
    invitations: list[ReceivedInvitation]
    removal_notices: list[RemovalNotice]
    unread_notification_count: int


class GroupOverview(Schema):
    """The figures of the Manage group screen."""

    pending_result_count: int
    open_report_count: int
    active_series_count: int
    finished_series_count: int
    regular_count: int
    sub_count: int
    invitation_count: int
    venue_names: list[str]
