from pydantic import Field

from upcourt.schemas.base import Schema
from upcourt.schemas.series import SeriesSummary


class TotalsResponse(Schema):
    played: int
    won: int
    lost: int
    sets_won: int
    sets_lost: int
    games_won: int
    games_lost: int
    win_percentage: float | None


class StandingResponse(TotalsResponse):
    member_id: int
    display_name: str
    rank: int
    points: int
    movement: int = Field(description="Ranks gained at the latest event.")
    court_movement: int = Field(description="Courts gained at the latest event.")
    next_court_number: int | None


class StandingsTable(Schema):
    series: SeriesSummary
    items: list[StandingResponse]
