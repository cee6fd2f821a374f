"""Ladder movement: winners move up one court and losers move down one."""

from collections.abc import Iterable
from dataclasses import dataclass

from upcourt.domain.courts import MemberId
from upcourt.domain.enums import SeriesFormat
from upcourt.domain.matches import PublishedEvent, iterate_counted_scores, list_scored_events
from upcourt.domain.score import SideScore

FORMATS_WITH_MOVEMENT = frozenset({SeriesFormat.LADDER, SeriesFormat.PROGRESSIVE})


@dataclass(frozen=True, slots=True)
class LadderPosition:
    """A member's earned court, and their part in the latest event with an approved result.

    The defaults describe a member who missed that event.
    """

    next_court_number: int
    court_movement: int = 0
    played_latest_event: bool = False
    won_latest_event: bool = False

    @property
    def previous_court_number(self) -> int | None:
        return self.next_court_number + self.court_movement if self.played_latest_event else None


def compute_next_court_number(court_number: int, court_count: int, score: SideScore | None) -> int:
    """Return the court earned on `court_number`. `score` is None without an approved result."""
    if score is None:
        return court_number
    if score.is_win:
        return max(1, court_number - 1)
    return min(court_count, court_number + 1)


def compute_ladder_positions(
    events: Iterable[PublishedEvent], series_format: SeriesFormat
) -> dict[MemberId, LadderPosition]:
    """Return the position of each member whose most recent slot counts.

    The result is empty for a round robin, and until the first approved result.
    """
    if series_format not in FORMATS_WITH_MOVEMENT:
        return {}
    scored_events = list_scored_events(events)
    positions: dict[MemberId, LadderPosition] = {}
    # Events are visited latest first, so a member's first slot decides.
    seen_member_ids: set[MemberId] = set()
    for event in reversed(scored_events):
        is_latest_event = event is scored_events[-1]
        for match in event.matches:
            if seen_member_ids.issuperset(match.court.member_ids):
                continue
            for member_id, score in iterate_counted_scores(match):
                if member_id not in seen_member_ids:
                    positions[member_id] = _build_position(
                        match.court_number, event.court_count, score, is_latest_event
                    )
            seen_member_ids.update(match.court.member_ids)
    return positions


def _build_position(
    court_number: int, court_count: int, score: SideScore | None, is_latest_event: bool
) -> LadderPosition:
    next_court_number = compute_next_court_number(court_number, court_count, score)
    if not is_latest_event:
        return LadderPosition(next_court_number)
    return LadderPosition(
        next_court_number,
        court_movement=court_number - next_court_number,
        played_latest_event=True,
        won_latest_event=score is not None and score.is_win,
    )
