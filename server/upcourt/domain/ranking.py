"""The ranking rule: the highest-ranked players share court 1."""

import math
from collections.abc import Iterable

from upcourt.domain.courts import MemberId
from upcourt.domain.names import normalize_name
from upcourt.domain.players import Player


def sort_by_ranking(players: Iterable[Player]) -> list[Player]:
    """Sort by rank. Players without a counted match follow, by seed, ranking points and name."""
    return sorted(players, key=_get_sort_key)


def group_by_ranking(players: Iterable[Player], court_size: int) -> list[list[MemberId]]:
    """Return the members of each court from court 1, best first."""
    member_ids = [player.member_id for player in sort_by_ranking(players)]
    return [
        member_ids[start : start + court_size] for start in range(0, len(member_ids), court_size)
    ]


def _get_sort_key(player: Player) -> tuple[float, float, int, str, MemberId]:
    rank = player.rank if player.rank is not None and player.played > 0 else math.inf
    seed_rank = math.inf if player.seed_rank is None else player.seed_rank
    return (rank, seed_rank, -player.ranking_points, normalize_name(player.name), player.member_id)
