from datetime import datetime
from typing import Annotated

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from upcourt.domain.enums import MemberKind, Role
from upcourt.schemas.base import DisplayName, EmailAddress, MemberSummary, RowId, Schema
from upcourt.schemas.invitations import SentInvitation


class UpdateMemberRequest(Schema):
    """An omitted field keeps its stored value."""

    display_name: DisplayName | SkipJsonSchema[None] = None
    role: Role | SkipJsonSchema[None] = None
    is_sub: bool | SkipJsonSchema[None] = None
    ranking_points: Annotated[int, Field(ge=0, le=99_999)] | SkipJsonSchema[None] = None


class InviteGuestRequest(Schema):
    email: EmailAddress


class MergeGuestRequest(Schema):
    member_id: RowId = Field(description="The member who takes over the guest's history.")


class MemberResponse(MemberSummary):
    kind: MemberKind
    role: Role
    is_sub: bool
    ranking_points: int
    joined_at: datetime


class RosterMember(MemberResponse):
    email: str | None = Field(description="Null unless the caller is a captain.")


class Roster(Schema):
    items: list[RosterMember]
    invitations: list[SentInvitation] = Field(description="Empty unless the caller is a captain.")
