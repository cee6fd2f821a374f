from pydantic import Field

from upcourt.domain.enums import MemberKind, Role
from upcourt.schemas.base import MemberSummary, Schema
from upcourt.schemas.results import MatchResponse
from upcourt.schemas.standings import TotalsResponse


class PlayedMatch(MatchResponse):
    """An approved match of the member `member_id`."""

    member_id: int
    counts_in_standings: bool
    next_court_number: int | None = Field(description="Null unless the match moved the ladder.")


class PlayedMatchPage(Schema):
    items: list[PlayedMatch]
    next_cursor: int | None


class RecordMember(MemberSummary):
    kind: MemberKind
    role: Role
    is_sub: bool
    is_active: bool


class LadderWeek(Schema):
    week_number: int
    court_number: int


class SeriesRank(Schema):
    group_id: int
    series_id: int
    series_name: str
    rank: int
    movement: int = Field(description="Ranks gained at the latest event.")
    ladder_weeks: list[LadderWeek] = Field(description="In date order. Empty for a round robin.")


class PairRecord(MemberSummary):
    """The wins and losses of the record's owner with, or against, this member."""

    group_id: int
    won: int
    lost: int


class PlayerRecord(Schema):
    member: RecordMember
    totals: TotalsResponse
    recent_form: list[bool] = Field(description="True for a win. The latest match is last.")
    streak_length: int
    ranks: list[SeriesRank] = Field(description="This group's active series come first.")
    best_partners: list[PairRecord]
    opponents: list[PairRecord] = Field(description="The most frequent opponent is first.")
    matches: PlayedMatchPage
