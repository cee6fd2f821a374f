from pydantic import Field

from upcourt.domain.enums import AssignRule
from upcourt.schemas.base import CourtCount, MemberSummary, RowId, Schema
from upcourt.schemas.event_header import EventHeader


class CourtRequest(Schema):
    court_number: CourtCount
    side_a: list[RowId] = Field(max_length=2)
    side_b: list[RowId] = Field(max_length=2)


class PublishCourtsRequest(Schema):
    version: int


class SaveCourtsRequest(Schema):
    version: int
    courts: list[CourtRequest] = Field(max_length=40)


class DraftCourt(Schema):
    id: int | None = Field(description="Null until a draft of the event is saved.")
    court_number: int
    side_a: list[int]
    side_b: list[int]
    is_locked: bool = Field(description="The court has a pending or approved result.")


class DraftPlayer(MemberSummary):
    is_sub: bool
    is_in: bool
    waitlist_position: int | None
    earned_court_number: int | None
    previous_court_number: int | None = Field(
        description="In a ladder, the court at the latest event with an approved result."
    )


class CourtDraft(Schema):
    """The courts as a captain edits them."""

    event: EventHeader
    version: int
    assign_rule: AssignRule
    has_started: bool = Field(
        description="From the start, any member can be on a court and open slots stay open."
    )
    courts: list[DraftCourt]
    published_courts: list[DraftCourt] | None
    players: list[DraftPlayer] = Field(description="Everyone who is or can be on a court.")
    previous_pairs: list[list[int]] = Field(
        description="The partners of the previous event; in singles, the opponents."
    )
