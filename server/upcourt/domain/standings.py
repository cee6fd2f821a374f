"""The table of a series, rebuilt from its approved matches."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from upcourt.domain.courts import MemberId
from upcourt.domain.enums import SeriesFormat
from upcourt.domain.ladder import compute_ladder_positions
from upcourt.domain.matches import PublishedEvent, iterate_counted_scores, list_scored_events
from upcourt.domain.names import normalize_name
from upcourt.domain.totals import Totals


@dataclass(frozen=True, slots=True)
class RosterMember:
    """A current or former member. `is_regular` is true for an active member who is not a sub."""

    member_id: MemberId
    name: str
    is_regular: bool


@dataclass(frozen=True, slots=True)
class PointsRule:
    points_win: int
    points_loss: int

    def compute_points(self, totals: Totals) -> int:
        return totals.won * self.points_win + totals.lost * self.points_loss


@dataclass(frozen=True, slots=True)
class StandingRow:
    """One row of the table.

    `movement` (ranks) and `court_movement` (courts) are the changes caused by the latest event
    with an approved result. Positive is up.
    """

    member_id: MemberId
    rank: int
    points: int
    totals: Totals
    movement: int
    court_movement: int
    next_court_number: int | None


def compute_standings(
    members: Sequence[RosterMember],
    events: Iterable[PublishedEvent],
    points_rule: PointsRule,
    series_format: SeriesFormat,
) -> list[StandingRow]:
    """Return the table in rank order: every regular, plus any member with a counted match."""
    scored_events = list_scored_events(events)
    positions = compute_ladder_positions(scored_events, series_format)

    totals: defaultdict[MemberId, Totals] = defaultdict(Totals)
    _add_events(totals, scored_events[:-1])
    previous_ranks = _rank_members(members, totals, points_rule)
    _add_events(totals, scored_events[-1:])

    rows = []
    for member_id, rank in _rank_members(members, totals, points_rule).items():
        position = positions.get(member_id)
        rows.append(
            StandingRow(
                member_id=member_id,
                rank=rank,
                points=points_rule.compute_points(totals[member_id]),
                totals=totals[member_id],
                movement=previous_ranks.get(member_id, rank) - rank,
                court_movement=position.court_movement if position else 0,
                next_court_number=position.next_court_number if position else None,
            )
        )
    return rows


def _add_events(totals: defaultdict[MemberId, Totals], events: Iterable[PublishedEvent]) -> None:
    for event in events:
        for match in event.matches:
            for member_id, score in iterate_counted_scores(match):
                if score is not None:
                    totals[member_id].add_match(score)


def _rank_members(
    members: Sequence[RosterMember], totals: defaultdict[MemberId, Totals], points_rule: PointsRule
) -> dict[MemberId, int]:
    """Return the rank of each listed member, in rank order."""

    def get_sort_key(member: RosterMember) -> tuple[int, int, int, str, MemberId]:
        member_totals = totals[member.member_id]
        return (
            -points_rule.compute_points(member_totals),
            -member_totals.set_difference,
            -member_totals.game_difference,
            normalize_name(member.name),
            member.member_id,
        )

    listed_members = [
        member for member in members if member.is_regular or totals[member.member_id].played > 0
    ]
    listed_members.sort(key=get_sort_key)
    return {member.member_id: rank for rank, member in enumerate(listed_members, start=1)}
