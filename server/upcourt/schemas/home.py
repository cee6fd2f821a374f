from pydantic import Field

from upcourt.schemas.base import Schema
from upcourt.schemas.event_header import EventHeader
from upcourt.schemas.events import EventSummary, PublishedCourt
from upcourt.schemas.records import PlayedMatch


class NextEvent(EventSummary):
    taken_spot_count: int
    my_court: PublishedCourt | None


class ApprovalTask(Schema):
    event: EventHeader
    result_count: int


class ScoreTask(Schema):
    event: EventHeader
    assignment_id: int
    reject_reason: str | None = Field(description="Set if the court's latest score was rejected.")


class AnswerTask(Schema):
    series_id: int
    series_name: str
    event_count: int


class HomeTasks(Schema):
    results_to_approve: list[ApprovalTask]
    events_to_assign: list[EventHeader]
    scores_to_enter: list[ScoreTask]
    series_to_answer: AnswerTask | None


class HomeStanding(Schema):
    series_id: int
    series_name: str
    rank: int
    points: int
    won: int
    lost: int
    court_movement: int
    next_court_number: int | None


class GroupSetup(Schema):
    has_venue: bool
    has_series: bool
    has_players: bool = Field(description="There is another member or a pending invitation.")


class HomeResponse(Schema):
    next_event: NextEvent | None
    tasks: HomeTasks
    standing: HomeStanding | None
    last_match: PlayedMatch | None
    setup: GroupSetup
