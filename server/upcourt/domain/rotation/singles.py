"""Singles rotation: one matching that minimises repeated opponents."""

from collections.abc import Sequence

from upcourt.domain.courts import Court, MemberId
from upcourt.domain.pair_history import Pair, PairHistory, make_pair
from upcourt.domain.rotation.costs import compute_repeat_cost
from upcourt.domain.rotation.cyclic_order import rotate_members
from upcourt.domain.rotation.matching import find_minimum_cost_matching


def match_singles_opponents(member_ids: Sequence[MemberId], history: PairHistory) -> list[Court]:
    """Return the lowest-cost courts for an even number of `member_ids`.

    Ties go to the earliest round of the circle method. An arbitrary tie-break can leave unplayed
    pairs that form no complete round, which forces a repeat before all members have met.
    """
    round_indices = _schedule_circle_method(member_ids)

    def compute_cost(first: MemberId, second: MemberId) -> int:
        pair = make_pair(first, second)
        repeat_cost = compute_repeat_cost(
            pair in history.previous_opponents, history.opponent_counts[pair]
        )
        return repeat_cost + round_indices[pair]

    matching = find_minimum_cost_matching(member_ids, compute_cost)
    return [Court(side_a=(first,), side_b=(second,)) for first, second in matching]


def _schedule_circle_method(member_ids: Sequence[MemberId]) -> dict[Pair, int]:
    """Return the index of the round in which each pair meets in a complete round robin.

    A round pairs the first member with the last, the second with the second to last, and so on.
    """
    round_indices = {}
    for round_index in range(len(member_ids) - 1):
        order = rotate_members(member_ids, round_index)
        for first, second in zip(order, reversed(order), strict=True):
            round_indices[make_pair(first, second)] = round_index
    return round_indices
