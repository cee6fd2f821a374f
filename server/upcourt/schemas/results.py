from pydantic import Field

from upcourt.domain.enums import MatchOutcome, ResultState
from upcourt.schemas.base import ClientId, MemberSummary, Reason, RowId, Schema
from upcourt.schemas.event_header import EventHeader


class ScorePair(Schema):
    """The games of a set, or the points of a match tiebreak, for side A and side B."""

    a: int
    b: int


class ScoreRequest(Schema):
    sets: list[ScorePair]
    tiebreak: ScorePair | None = None
    outcome: MatchOutcome = MatchOutcome.COMPLETED
    client_id: ClientId


class SubmitResultRequest(ScoreRequest):
    assignment_id: RowId
    side_a: list[RowId] = Field(max_length=2)
    side_b: list[RowId] = Field(max_length=2)


class RejectResultRequest(Schema):
    reason: Reason


class ApproveResultsRequest(Schema):
    result_ids: list[RowId] = Field(min_length=1)


class ApproveResultsResponse(Schema):
    approved_count: int
    skipped_count: int = Field(description="Results that were rejected or replaced.")


class UpdateSlotRequest(Schema):
    counts_in_standings: bool


class ResultResponse(Schema):
    id: int
    assignment_id: int
    sets: list[ScorePair]
    tiebreak: ScorePair | None
    outcome: MatchOutcome
    state: ResultState
    submitted_by: MemberSummary
    reject_reason: str | None


class MatchResponse(Schema):
    """A result with its event, court and players."""

    event: EventHeader
    court_number: int
    side_a: list[MemberSummary]
    side_b: list[MemberSummary]
    result: ResultResponse


class PendingResultList(Schema):
    items: list[MatchResponse]
