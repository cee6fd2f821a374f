"""The courts that ladder movement gives the players of the next event."""

import math
from collections.abc import Sequence

from upcourt.domain.courts import MemberId
from upcourt.domain.ladder import LadderPosition
from upcourt.domain.players import Player
from upcourt.domain.ranking import sort_by_ranking


def group_by_ladder(players: Sequence[Player], court_size: int) -> list[list[MemberId]]:
    """Return the members of each court from court 1, in ladder order.

    Each court first takes the latest event's winners who earned it, so that a pending result or
    a returning player never cancels a promotion.
    """
    unassigned = _sort_by_ladder(players)
    groups: list[list[MemberId]] = []
    while unassigned:
        court_number = len(groups) + 1
        winners = [player for player in unassigned if _has_won_court(player, court_number)]
        others = [player for player in unassigned if not _has_won_court(player, court_number)]
        selected_ids = {player.member_id for player in (winners + others)[:court_size]}
        groups.append(
            [player.member_id for player in unassigned if player.member_id in selected_ids]
        )
        unassigned = [player for player in unassigned if player.member_id not in selected_ids]
    return groups


def _has_won_court(player: Player, court_number: int) -> bool:
    position = player.ladder_position
    return (
        position is not None
        and position.won_latest_event
        and position.next_court_number <= court_number
    )


def _sort_by_ladder(players: Sequence[Player]) -> list[Player]:
    """Return the players with a ladder position, then new regulars, then the remaining subs."""
    sort_keys = {
        player: _get_sort_key(player, player.ladder_position)
        for player in players
        if player.ladder_position is not None
    }
    unpositioned = sort_by_ranking(player for player in players if player.ladder_position is None)
    return [
        *sorted(sort_keys, key=lambda player: sort_keys[player]),
        *(player for player in unpositioned if not player.is_sub),
        *(player for player in unpositioned if player.is_sub),
    ]


def _get_sort_key(player: Player, position: LadderPosition) -> tuple[float, ...]:
    # A player who missed the latest event sorts one court lower, behind those who played.
    absence_penalty = 0 if position.played_latest_event else 1
    return (
        position.next_court_number + absence_penalty,
        absence_penalty,
        position.court_movement,
        math.inf if player.rank is None else player.rank,
        -player.ranking_points,
        player.member_id,
    )
