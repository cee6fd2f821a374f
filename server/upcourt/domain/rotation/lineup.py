"""A mutable doubles assignment that evaluates all swaps of two players in one NumPy pass."""

from collections.abc import Callable, Sequence
from itertools import combinations

import numpy as np
from numpy.typing import NDArray

from upcourt.domain.courts import Court, MemberId
from upcourt.domain.pair_history import Pair, PairHistory, make_pair
from upcourt.domain.rotation.costs import compute_opponent_cost, compute_partner_cost

# Rows and columns are player indices.
CostMatrix = NDArray[np.int64]

# The cost delta of a swap that must not be selected.
EXCLUDED_SWAP = np.iinfo(np.int64).max


class Lineup:
    """Full doubles courts. A player index is a position in `member_ids` and never changes."""

    def __init__(self, courts: Sequence[Court], history: PairHistory) -> None:
        self.member_ids = [member_id for court in courts for member_id in court.member_ids]
        self._partner_costs = _build_cost_matrix(self.member_ids, history, compute_partner_cost)
        self._opponent_costs = _build_cost_matrix(self.member_ids, history, compute_opponent_cost)
        # The player index in each slot. The axes are court, side, and position within the side.
        self._slots = np.arange(len(self.member_ids)).reshape(len(courts), 2, 2)

    def get_courts(self) -> list[Court]:
        member_ids_by_slot = np.array(self.member_ids)[self._slots].tolist()
        return [Court(tuple(side_a), tuple(side_b)) for side_a, side_b in member_ids_by_slot]

    def swap_players(self, first: int, second: int) -> None:
        first_slot, second_slot = self._slots == first, self._slots == second
        self._slots[first_slot] = second
        self._slots[second_slot] = first

    def compute_swap_deltas(self) -> CostMatrix:
        """Return the change in total cost for a swap of each two players.

        Swaps that change no pair (a player with their partner or themself) are `EXCLUDED_SWAP`.
        """
        players = np.arange(len(self.member_ids))
        partners, first_opponents, second_opponents = self._find_court_neighbors()

        # slot_costs[p, q] is the cost of player p with the partner and opponents of player q.
        slot_costs = (
            self._partner_costs[:, partners]
            + self._opponent_costs[:, first_opponents]
            + self._opponent_costs[:, second_opponents]
        )
        replacement_deltas = slot_costs - slot_costs.diagonal()
        swap_deltas: CostMatrix = replacement_deltas + replacement_deltas.T

        # Two opponents who swap remain opponents, a pair that both of their slot costs omit.
        for opponents in (first_opponents, second_opponents):
            swap_deltas[players, opponents] += 2 * self._opponent_costs[players, opponents]

        swap_deltas[players, players] = EXCLUDED_SWAP
        swap_deltas[players, partners] = EXCLUDED_SWAP
        return swap_deltas

    def _find_court_neighbors(self) -> NDArray[np.int64]:
        """Return three rows, indexed by player: partner, first opponent and second opponent."""
        neighbors = {}
        for side_a, side_b in self._slots.tolist():
            for (first, second), opponents in ((side_a, side_b), (side_b, side_a)):
                neighbors[first] = (second, *opponents)
                neighbors[second] = (first, *opponents)
        return np.array([neighbors[player] for player in sorted(neighbors)]).T


def _build_cost_matrix(
    member_ids: Sequence[MemberId],
    history: PairHistory,
    compute_cost: Callable[[Pair, PairHistory], int],
) -> CostMatrix:
    costs = np.zeros((len(member_ids), len(member_ids)), dtype=np.int64)
    for (row, row_id), (column, column_id) in combinations(enumerate(member_ids), 2):
        costs[row, column] = compute_cost(make_pair(row_id, column_id), history)
    return costs + costs.T
