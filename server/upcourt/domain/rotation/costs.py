"""The cost that the rotation rule minimises."""

from upcourt.domain.courts import Court
from upcourt.domain.pair_history import Pair, PairHistory, list_opponent_pairs, list_partner_pairs

# Each weight exceeds the largest sum of the lower terms for 40 courts and 52 weeks, so the terms
# are minimised in strict priority order.
PREVIOUS_EVENT_WEIGHT = 10**10
SERIES_REPEAT_WEIGHT = 10**6


def compute_repeat_cost(is_previous_pair: bool, pair_count: int) -> int:
    """Return the cost of a pair that has occurred `pair_count` times in the series."""
    return PREVIOUS_EVENT_WEIGHT * is_previous_pair + SERIES_REPEAT_WEIGHT * pair_count


def compute_partner_cost(pair: Pair, history: PairHistory) -> int:
    return compute_repeat_cost(pair in history.previous_partners, history.partner_counts[pair])


def compute_opponent_cost(pair: Pair, history: PairHistory) -> int:
    """Return the cost of `pair` as doubles opponents, which is the lowest-priority term."""
    return history.opponent_counts[pair]


def compute_court_cost(court: Court, history: PairHistory) -> int:
    partner_costs = (compute_partner_cost(pair, history) for pair in list_partner_pairs([court]))
    opponent_costs = (compute_opponent_cost(pair, history) for pair in list_opponent_pairs([court]))
    return sum(partner_costs) + sum(opponent_costs)
