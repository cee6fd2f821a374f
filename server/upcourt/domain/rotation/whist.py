"""Whist tables: in n - 1 rounds, each of n players partners every other once and opposes twice."""

from collections.abc import Sequence

from upcourt.domain.courts import Court, MemberId
from upcourt.domain.pair_history import PairHistory, list_opponent_pairs, list_partner_pairs
from upcourt.domain.rotation.cyclic_order import rotate_members
from upcourt.domain.rotation.whist_starters import WHIST_STARTERS


def find_next_whist_round(
    member_ids: Sequence[MemberId], history: PairHistory, week_count: int
) -> list[Court] | None:
    """Return the next round of the table for `member_ids`, or None if no table applies.

    A table applies if all its rounds fit in `week_count` and every earlier event followed it.
    """
    round_count = len(member_ids) - 1
    if len(member_ids) not in WHIST_STARTERS or week_count < round_count:
        return None
    for round_index, courts in enumerate(history.events):
        if not _have_same_pairs(courts, _build_round(member_ids, round_index)):
            return None
    return _build_round(member_ids, round_index=len(history.events))


def _build_round(member_ids: Sequence[MemberId], round_index: int) -> list[Court]:
    order = rotate_members(member_ids, round_index)
    return [
        Court(
            side_a=tuple(order[index] for index in side_a),
            side_b=tuple(order[index] for index in side_b),
        )
        for side_a, side_b in WHIST_STARTERS[len(member_ids)]
    ]


def _have_same_pairs(courts: Sequence[Court], other_courts: Sequence[Court]) -> bool:
    return all(
        set(list_pairs(courts)) == set(list_pairs(other_courts))
        for list_pairs in (list_partner_pairs, list_opponent_pairs)
    )
