"""Results together with their event, court and players."""

from collections.abc import Iterable, Sequence
from itertools import groupby
from typing import Any

from sqlalchemy import Row, bindparam, select
from sqlalchemy.orm import DictBundle, aliased

from upcourt.domain.enums import CourtSide, ResultState
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event
from upcourt.models.groups import Membership
from upcourt.models.results import Result
from upcourt.schemas.results import MatchResponse, PendingResultList
from upcourt.services.context import Context
from upcourt.services.schedule.event_summaries import EVENT_HEADER_BUNDLE, build_event_header

Submitter = aliased(Membership)

# The fields of a ResultResponse. Requires a join to Submitter.
RESULT_BUNDLE: DictBundle[Any] = DictBundle(
    "result",
    Result.id,
    Result.assignment_id,
    Result.sets,
    Result.tiebreak,
    Result.outcome,
    Result.state,
    Result.reject_reason,
    DictBundle("submitted_by", Submitter.id, Submitter.display_name),
)

# A row of PLAYER_ROWS_QUERY: one player of one result.
PlayerRow = Row[*tuple[Any, ...]]

PLAYER_ROWS_QUERY = (
    select(
        EVENT_HEADER_BUNDLE,
        RESULT_BUNDLE,
        CourtAssignment.court_number,
        CourtSlot.side,
        DictBundle("player", Membership.id, Membership.display_name),
    )
    .join_from(Result, Submitter, Result.submitted_by)
    .join(Result.assignment)
    .join(CourtAssignment.event)
    .join(Event.series)
    .join(CourtAssignment.slots)
    .join(CourtSlot.member)
)

MATCHES_BY_DATE_QUERY = PLAYER_ROWS_QUERY.order_by(
    Event.starts_at, Event.id, CourtAssignment.court_number, CourtSlot.id
)

PENDING_MATCHES_QUERY = MATCHES_BY_DATE_QUERY.where(
    Result.group_id == bindparam("group_id"), Result.state == ResultState.PENDING
)


async def list_pending_results(context: Context, group_id: int) -> PendingResultList:
    rows = await context.db.execute(PENDING_MATCHES_QUERY, {"group_id": group_id})
    return PendingResultList(items=[build_match(players) for players in group_by_result(rows)])


async def list_approved_matches(context: Context, series_id: int) -> list[MatchResponse]:
    rows = await context.db.execute(
        MATCHES_BY_DATE_QUERY.where(
            Event.series_id == series_id, Result.state == ResultState.APPROVED
        )
    )
    return [build_match(players) for players in group_by_result(rows)]


def group_by_result(rows: Iterable[PlayerRow]) -> list[list[PlayerRow]]:
    """The `rows` of one result must be consecutive."""
    return [list(players) for _, players in groupby(rows, lambda row: row.result["id"])]


def build_match(players: Sequence[PlayerRow]) -> MatchResponse:
    return MatchResponse(**get_match_fields(players))


def get_match_fields(players: Sequence[PlayerRow]) -> dict[str, Any]:
    return {
        "event": build_event_header(players[0].event),
        "court_number": players[0].court_number,
        "side_a": [row.player for row in players if row.side is CourtSide.A],
        "side_b": [row.player for row in players if row.side is CourtSide.B],
        "result": players[0].result,
    }
