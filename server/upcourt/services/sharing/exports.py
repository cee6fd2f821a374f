"""The standings and the approved results of a series as CSV files."""

from upcourt.domain.enums import CourtSide
from upcourt.domain.score import SetScore, get_winning_side
from upcourt.domain.spreadsheets import (
    Cell,
    DecimalSeparator,
    build_file_name,
    escape_text,
    format_csv,
)
from upcourt.models.series import Series
from upcourt.schemas.base import MemberSummary
from upcourt.schemas.results import MatchResponse
from upcourt.schemas.sharing import CsvFile
from upcourt.services.context import Context
from upcourt.services.results.matches import list_approved_matches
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
    matches = await list_approved_matches(context, series.id)
    set_count = max((len(match.result.sets) for match in matches), default=0)
    score_titles = [*(f"Set {index + 1}" for index in range(set_count)), "Match tiebreak"]
    header = ["Week", "Date", "Court", "Side A", "Side B", "Winner", "Outcome"]
    header += [f"{title} {side.upper()}" for title in score_titles for side in CourtSide]
    rows = [_build_result_row(match, set_count) for match in matches]
    return CsvFile(
        file_name=build_file_name(series.name, "results"),
        content=format_csv([header, *rows], decimal_separator),
    )


def _build_result_row(match: MatchResponse, set_count: int) -> list[Cell]:
    result = match.result
    side_a, side_b = _format_side(match.side_a), _format_side(match.side_b)
    winning_side = get_winning_side([SetScore(games.a, games.b) for games in result.sets])
    row: list[Cell] = [
        match.event.week_number,
        match.event.starts_at.date().isoformat(),
        match.court_number,
        side_a,
        side_b,
        side_a if winning_side is CourtSide.A else side_b,
        result.outcome.capitalize(),
    ]
    unplayed_sets = [None] * (set_count - len(result.sets))
    # Each number has its own column, because a spreadsheet reads "6-3" as a date.
    for score in [*result.sets, *unplayed_sets, result.tiebreak]:
        row += [score.a, score.b] if score else [None, None]
    return row


def _format_side(members: list[MemberSummary]) -> str:
    return escape_text(" & ".join(member.display_name for member in members))
