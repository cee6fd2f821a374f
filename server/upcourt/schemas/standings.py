from pydantic import Field

from upcourt.domain.enums import SeriesFormat, SeriesStatus
from upcourt.schemas.base import Schema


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
    items: list[StandingResponse]


class StandingsSeries(Schema):
    id: int
    name: str
    format: SeriesFormat
    status: SeriesStatus
    latest_week_number: int | None = Field(description="The last week with an approved result.")


class GroupStandings(StandingsTable):
    series: list[StandingsSeries] = Field(
        description="Every series of the group. Without `seriesId`, `items` belongs to the first."
    )
