"""The initial doubles assignment: one matching for partners, then one for opposing sides."""

from collections.abc import Sequence

from upcourt.domain.courts import Court, MemberId, Side
from upcourt.domain.pair_history import PairHistory, make_pair
from upcourt.domain.rotation.costs import compute_court_cost, compute_partner_cost
from upcourt.domain.rotation.matching import find_minimum_cost_matching


def match_partners(member_ids: Sequence[MemberId], history: PairHistory) -> Sequence[Side]:
    """Return the sides with the lowest total partner cost."""
    return find_minimum_cost_matching(
        member_ids, lambda first, second: compute_partner_cost(make_pair(first, second), history)
    )


def match_sides(sides: Sequence[Side], history: PairHistory) -> list[Court]:
    """Return the courts with the lowest total cost that keep `sides` unchanged."""
    matching = find_minimum_cost_matching(
        sides, lambda side_a, side_b: compute_court_cost(Court(side_a, side_b), history)
    )
    return [Court(side_a, side_b) for side_a, side_b in matching]
