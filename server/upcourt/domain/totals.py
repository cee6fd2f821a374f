"""Match, set and game totals of one member, for a standing or a player's record."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from upcourt.domain.score import SideScore


def compute_win_percentage(won: int, played: int) -> float | None:
    """Return the percentage rounded half up to 0.1, or None when `played` is 0."""
    if played == 0:
        return None
    return float((Decimal(100 * won) / played).quantize(Decimal("0.1"), ROUND_HALF_UP))


@dataclass(slots=True)
class Totals:
    """An accumulator: start from `Totals()` and call `add_match` for each match."""

    won: int = 0
    lost: int = 0
    sets_won: int = 0
    sets_lost: int = 0
    games_won: int = 0
    games_lost: int = 0

    @property
    def played(self) -> int:
        return self.won + self.lost

    @property
    def set_difference(self) -> int:
        return self.sets_won - self.sets_lost

    @property
    def game_difference(self) -> int:
        return self.games_won - self.games_lost

    @property
    def win_percentage(self) -> float | None:
        return compute_win_percentage(self.won, self.played)

    def add_match(self, score: SideScore) -> None:
        if score.is_win:
            self.won += 1
        else:
            self.lost += 1
        self.sets_won += score.sets_won
        self.sets_lost += score.sets_lost
        self.games_won += score.games_won
        self.games_lost += score.games_lost
