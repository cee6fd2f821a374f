"""Validation and totals of a match score."""

from collections.abc import Sequence
from typing import NamedTuple

from upcourt.domain.enums import CourtSide

MAX_SET_COUNT = 5
MAX_GAMES_PER_SET = 7
MAX_TIEBREAK_POINTS = 99


class SetScore(NamedTuple):
    """Games won by side A and side B. A match tiebreak is a set of 1–0."""

    a: int
    b: int


class SideScore(NamedTuple):
    """The totals of one match for one of its sides."""

    sets_won: int
    sets_lost: int
    games_won: int
    games_lost: int

    @property
    def is_win(self) -> bool:
        return self.sets_won > self.sets_lost


class ScoreError(ValueError):
    """An invalid score. `str(error)` is the message that the player sees."""

    message: str

    def __str__(self) -> str:
        return self.message


class TiedSetError(ScoreError):
    message = "A set cannot be tied."


class EmptyScoreError(ScoreError):
    message = "Enter at least one set."


class TooManySetsError(ScoreError):
    message = f"A match has at most {MAX_SET_COUNT} sets."


class GameCountError(ScoreError):
    message = f"Games in a set must be between 0 and {MAX_GAMES_PER_SET}."


class TiedMatchError(ScoreError):
    message = "Sets are level. Add a deciding set or tiebreak."


class TiedTiebreakError(ScoreError):
    message = "A tiebreak cannot be tied."


class TiebreakPointsError(ScoreError):
    message = f"Tiebreak points must be between 0 and {MAX_TIEBREAK_POINTS}."


class TiebreakMismatchError(ScoreError):
    message = "A match tiebreak counts as a last set of 1–0 for its winner."


def validate_score(sets: Sequence[SetScore], tiebreak: SetScore | None = None) -> None:
    """Raise the `ScoreError` of the first violated rule. `tiebreak` holds points, not games."""
    if tiebreak is not None:
        _validate_tiebreak(sets, tiebreak)
    if any(set_score.a == set_score.b for set_score in sets):
        raise TiedSetError
    if not sets:
        raise EmptyScoreError
    if len(sets) > MAX_SET_COUNT:
        raise TooManySetsError
    game_counts = [games for set_score in sets for games in (set_score.a, set_score.b)]
    if min(game_counts) < 0 or max(game_counts) > MAX_GAMES_PER_SET:
        raise GameCountError
    side_score = compute_side_score(sets, CourtSide.A)
    if side_score.sets_won == side_score.sets_lost:
        raise TiedMatchError


def _validate_tiebreak(sets: Sequence[SetScore], tiebreak: SetScore) -> None:
    if tiebreak.a == tiebreak.b:
        raise TiedTiebreakError
    if min(tiebreak.a, tiebreak.b) < 0 or max(tiebreak.a, tiebreak.b) > MAX_TIEBREAK_POINTS:
        raise TiebreakPointsError
    expected_last_set = SetScore(1, 0) if tiebreak.a > tiebreak.b else SetScore(0, 1)
    if not sets or sets[-1] != expected_last_set:
        raise TiebreakMismatchError


def format_score(
    sets: Sequence[SetScore], tiebreak: SetScore | None, first_side: CourtSide = CourtSide.A
) -> str:
    """Return text such as "6–4 3–6 [10–8]"."""

    def format_pair(score: SetScore) -> str:
        return f"{score.a}–{score.b}" if first_side is CourtSide.A else f"{score.b}–{score.a}"

    parts = [format_pair(set_score) for set_score in sets]
    if tiebreak is not None:
        parts[-1] = f"[{format_pair(tiebreak)}]"
    return " ".join(parts)


def compute_side_score(sets: Sequence[SetScore], side: CourtSide) -> SideScore:
    """Return the sets and games that `side` won and lost."""
    sets_a = sets_b = games_a = games_b = 0
    for a, b in sets:
        sets_a += a > b
        sets_b += b > a
        games_a += a
        games_b += b
    if side is CourtSide.A:
        return SideScore(sets_won=sets_a, sets_lost=sets_b, games_won=games_a, games_lost=games_b)
    return SideScore(sets_won=sets_b, sets_lost=sets_a, games_won=games_b, games_lost=games_a)


def get_winning_side(sets: Sequence[SetScore]) -> CourtSide:
    """Return the side that won the majority of `sets`, which must be a valid score."""
    return CourtSide.A if compute_side_score(sets, CourtSide.A).is_win else CourtSide.B
