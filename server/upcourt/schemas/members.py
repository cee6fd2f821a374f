from datetime import datetime
from typing import Annotated

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from upcourt.domain.enums import Role
from upcourt.schemas.base import MemberSummary, Schema
from upcourt.schemas.invitations import SentInvitation


class UpdateMemberRequest(Schema):
    """An omitted field keeps its stored value."""

    role: Role | SkipJsonSchema[None] = None
    is_sub: bool | SkipJsonSchema[None] = None
    ranking_points: Annotated[int, Field(ge=0, le=99_999)] | SkipJsonSchema[None] = None


class MemberResponse(MemberSummary):
    role: Role
    is_sub: bool
    ranking_points: int
    joined_at: datetime


class RosterMember(MemberResponse):
    email: str | None = Field(description="Null unless the caller is a captain.")


class Roster(Schema):
    items: list[RosterMember]
    invitations: list[SentInvitation] = Field(description="Empty unless the caller is a captain.")
