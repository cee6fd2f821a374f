import pytest

from tests.domain.builders import build_event, build_match
from upcourt.domain.enums import SeriesFormat
from upcourt.domain.ladder import (
    LadderPosition,
    compute_ladder_positions,
    compute_next_court_number,
)
from upcourt.domain.score import SideScore

WIN = SideScore(sets_won=1, sets_lost=0, games_won=6, games_lost=3)
LOSS = SideScore(sets_won=0, sets_lost=1, games_won=3, games_lost=6)


def compute_position(letter, events):
    return compute_ladder_positions(events, SeriesFormat.LADDER).get(ord(letter))


@pytest.mark.parametrize(
    ("court_number", "score", "expected"),
    [(2, WIN, 1), (1, WIN, 1), (2, LOSS, 3), (3, LOSS, 3), (2, None, 2)],
)
def test_compute_next_court_number_moves_one_court_within_bounds(court_number, score, expected):
    assert compute_next_court_number(court_number, court_count=3, score=score) == expected


def test_winner_of_court_1_has_no_court_movement():
    event = build_event(build_match(1, "A v B", "6-3"))

    assert compute_position("A", [event]) == LadderPosition(
        next_court_number=1, court_movement=0, played_latest_event=True, won_latest_event=True
    )


def test_loser_has_negative_court_movement():
    event = build_event(build_match(1, "A v B", "6-3"))

    assert compute_position("B", [event]) == LadderPosition(
        next_court_number=2, court_movement=-1, played_latest_event=True
    )


def test_member_without_approved_result_keeps_court():
    event = build_event(build_match(1, "A v B", "6-3"), build_match(2, "C v D"))

    assert compute_position("C", [event]) == LadderPosition(
        next_court_number=2, played_latest_event=True
    )


def test_absent_member_keeps_next_court_without_movement():
    events = [
        build_event(build_match(3, "A v B", "6-3"), week_index=0),
        build_event(build_match(1, "C v D", "6-3"), week_index=1),
    ]

    assert compute_position("A", events) == LadderPosition(next_court_number=2)


def test_event_without_approved_result_is_ignored():
    scored_event = build_event(build_match(2, "A v B", "6-3"), week_index=0)
    unscored_event = build_event(build_match(3, "A v B"), week_index=1)

    assert compute_position("A", [scored_event, unscored_event]).next_court_number == 1


def test_uncounted_sub_has_no_position():
    events = [
        build_event(build_match(2, "S v A", "6-3"), week_index=0),
        build_event(build_match(1, "S v B", "6-3", uncounted="S"), week_index=1),
    ]

    assert compute_position("S", events) is None
