"""The published events of a series: the input of the standings and the ladder."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime

from upcourt.domain.courts import Court, MemberId
from upcourt.domain.enums import CourtSide
from upcourt.domain.score import SetScore, SideScore, compute_side_score


@dataclass(frozen=True, slots=True)
class Match:
    """A published court. `approved_sets` is empty until it has an approved result."""

    court_number: int
    court: Court
    approved_sets: Sequence[SetScore] = ()
    uncounted_member_ids: frozenset[MemberId] = frozenset()


@dataclass(frozen=True, slots=True)
class PublishedEvent:
    """A published event that is not cancelled, with one match for each published court."""

    starts_at: datetime
    court_count: int
    matches: Sequence[Match]


def list_scored_events(events: Iterable[PublishedEvent]) -> list[PublishedEvent]:
    """Return the `events` that have an approved result, in date order."""
    return sorted(
        (event for event in events if any(match.approved_sets for match in event.matches)),
        key=lambda event: event.starts_at,
    )


def iterate_counted_scores(match: Match) -> Iterator[tuple[MemberId, SideScore | None]]:
    """Yield each member whose slot counts, with their side's approved score or None."""
    for side, member_ids in (CourtSide.A, match.court.side_a), (CourtSide.B, match.court.side_b):
        score = compute_side_score(match.approved_sets, side) if match.approved_sets else None
        for member_id in member_ids:
            if member_id not in match.uncounted_member_ids:
                yield member_id, score
