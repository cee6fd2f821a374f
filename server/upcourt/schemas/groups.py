from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from upcourt.domain.enums import Role, Sport
from upcourt.schemas.base import Name, Schema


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
    my_member_id: int
    my_role: Role


class GroupListItem(GroupResponse):
    member_count: int
    next_event_starts_at: datetime | None


class GroupList(Schema):
    items: list[GroupListItem]
