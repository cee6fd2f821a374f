from tests.domain.builders import parse_sets
from upcourt.domain.enums import CourtSide
from upcourt.domain.records import RecordedMatch, compute_record
from upcourt.domain.score import compute_side_score

SIDES = {"W": CourtSide.A, "L": CourtSide.B}


def build_matches(outcomes, partner_id=1, opponent_id=9):
    """`outcomes` has a W or an L for each match."""
    return [
        RecordedMatch(
            compute_side_score(parse_sets("6-3"), SIDES[outcome]), [partner_id], [opponent_id]
        )
        for outcome in outcomes
    ]


def test_record_without_matches_has_no_streak():
    assert compute_record([]).streak_length == 0


def test_recent_form_keeps_last_five_matches():
    assert compute_record(build_matches("LLWLWWW")).recent_form == [True, False, True, True, True]


def test_streak_can_be_longer_than_recent_form():
    assert compute_record(build_matches("WLWWWWWW")).streak_length == 6


def test_streak_counts_losses():
    assert compute_record(build_matches("LWLL")).streak_length == 2


def test_best_partners_are_ordered_by_wins_then_fewest_losses():
    matches = build_matches("WL", 1) + build_matches("W", 2) + build_matches("WWLL", 3)

    assert [member_id for member_id, _ in compute_record(matches).best_partners] == [3, 2, 1]


def test_partner_without_win_is_not_among_best():
    assert compute_record(build_matches("LL")).best_partners == []


def test_most_frequent_opponent_is_first():
    matches = build_matches("W", opponent_id=7) + build_matches("LL", opponent_id=8)

    assert [member_id for member_id, _ in compute_record(matches).opponents] == [8, 7]
