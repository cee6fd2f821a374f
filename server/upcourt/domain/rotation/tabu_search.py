"""Tabu search over swaps of two players, which optimises partners and opponents together."""

import random
from collections.abc import Sequence

import numpy as np

from upcourt.domain.courts import Court
from upcourt.domain.pair_history import PairHistory
from upcourt.domain.rotation.costs import compute_court_cost
from upcourt.domain.rotation.lineup import EXCLUDED_SWAP, Lineup

MAX_STEP_COUNT = 300
# The tenure is the number of steps for which an applied swap is forbidden.
MIN_TENURE = 3
MAX_TENURE = 11


def improve_courts(courts: Sequence[Court], history: PairHistory) -> list[Court]:
    """Return the lowest-cost assignment found by starting from the full doubles `courts`."""
    # The seed is the event index, so the same input gives the same result.
    rng = random.Random(len(history.events))
    lineup = Lineup(courts, history)
    player_count = len(lineup.member_ids)
    tabu_until_step = np.zeros((player_count, player_count), dtype=np.int64)

    cost = sum(compute_court_cost(court, history) for court in courts)
    best_cost, best_courts = cost, list(courts)
    for step in range(1, MAX_STEP_COUNT + 1):
        if best_cost == 0:
            break
        swap_deltas = lineup.compute_swap_deltas()
        swap_deltas[tabu_until_step >= step] = EXCLUDED_SWAP
        best_delta = int(swap_deltas.min())
        if best_delta == EXCLUDED_SWAP:
            break

        best_swaps = np.argwhere(swap_deltas == best_delta)
        first, second = best_swaps[rng.randrange(len(best_swaps))]
        lineup.swap_players(first, second)
        tenure = rng.randint(MIN_TENURE, MAX_TENURE)
        tabu_until_step[first, second] = tabu_until_step[second, first] = step + tenure

        cost += best_delta
        if cost < best_cost:
            best_cost, best_courts = cost, lineup.get_courts()
    return best_courts
