import pytest

from upcourt.domain.score import SideScore
from upcourt.domain.totals import Totals, compute_win_percentage


@pytest.mark.parametrize(
    ("won", "played", "expected"),
    [(1, 16, 6.3), (1, 3, 33.3), (2, 3, 66.7), (0, 4, 0), (4, 4, 100)],
)
def test_compute_win_percentage_rounds_half_up(won, played, expected):
    assert compute_win_percentage(won, played) == expected


def test_win_percentage_is_none_without_matches():
    assert Totals().win_percentage is None


def test_add_match_accumulates_wins_and_losses():
    totals = Totals()

    totals.add_match(SideScore(sets_won=2, sets_lost=0, games_won=12, games_lost=7))
    totals.add_match(SideScore(sets_won=1, sets_lost=2, games_won=10, games_lost=10))

    assert totals == Totals(won=1, lost=1, sets_won=3, sets_lost=2, games_won=22, games_lost=17)
