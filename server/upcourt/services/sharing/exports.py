"""The standings and the approved results of a series as CSV files."""

from upcourt.domain.enums import CourtSide, ResultState
from upcourt.domain.score import SetScore, get_winning_side
from upcourt.domain.spreadsheets import (
    Cell,
    DecimalSeparator,
    build_file_name,
    escape_text,
    format_csv,
)
from upcourt.models.courts import CourtAssignment
from upcourt.models.events import Event
from upcourt.models.results import Result
from upcourt.models.series import Series
from upcourt.schemas.sharing import CsvFile
from upcourt.services.context import Context
from upcourt.services.notifications.event_labels import get_local_start
from upcourt.services.results.matches import MATCHES_QUERY
from upcourt.services.results.standings import get_standings

# Maps a column title to its field of StandingResponse.
STATISTIC_COLUMNS = {
    "Points": "points",
    "Played": "played",
    "Won": "won",
    "Lost": "lost",
    "Sets won": "sets_won",
    "Sets lost": "sets_lost",
    "Games won": "games_won",
    "Games lost": "games_lost",
    "Win %": "win_percentage",
}


async def export_standings(
    context: Context, series: Series, decimal_separator: DecimalSeparator
) -> CsvFile:
    table = await get_standings(context, series.id)
    header = ["Rank", "Player", *STATISTIC_COLUMNS]
    rows = [
        [
            standing.rank,
            escape_text(standing.display_name),
            *(getattr(standing, field_name) for field_name in STATISTIC_COLUMNS.values()),
        ]
        for standing in table.items
    ]
    return CsvFile(
        file_name=build_file_name(series.name, "standings"),
        content=format_csv([header, *rows], decimal_separator),
    )


async def export_results(
    context: Context, series: Series, decimal_separator: DecimalSeparator
) -> CsvFile:
    matches = await context.db.scalars(
        MATCHES_QUERY.where(
            Event.series_id == series.id, Result.state == ResultState.APPROVED
        ).order_by(Event.starts_at, Event.id, CourtAssignment.court_number)
    )
    results = matches.unique().all()
    set_count = max((len(result.sets) for result in results), default=0)
    score_titles = [*(f"Set {index + 1}" for index in range(set_count)), "Match tiebreak"]
    header = ["Week", "Date", "Court", "Side A", "Side B", "Winner", "Outcome"]
    header += [f"{title} {side.upper()}" for title in score_titles for side in CourtSide]
    rows = [_build_result_row(result, set_count) for result in results]
    return CsvFile(
        file_name=build_file_name(series.name, "results"),
        content=format_csv([header, *rows], decimal_separator),
    )


def _build_result_row(result: Result, set_count: int) -> list[Cell]:
    assignment = result.assignment
    row: list[Cell] = [
        assignment.event.week_number,
        get_local_start(assignment.event).date().isoformat(),
        assignment.court_number,
        *(_format_side(assignment, side) for side in CourtSide),
        _format_side(assignment, get_winning_side(result.set_scores)),
        result.outcome.capitalize(),
    ]
    unplayed_sets: list[SetScore | None] = [None] * (set_count - len(result.sets))
    # Each number has its own column, because a spreadsheet reads "6-3" as a date.
    for score in [*result.set_scores, *unplayed_sets, result.tiebreak_points]:
        row += [score.a, score.b] if score else [None, None]
    return row


def _format_side(assignment: CourtAssignment, side: CourtSide) -> str:
    names = [slot.member.display_name for slot in assignment.slots if slot.side is side]
    return escape_text(" & ".join(names))
