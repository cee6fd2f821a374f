"""The court proposal for an event, for every series format, play type and assignment rule."""

from collections.abc import Sequence

from upcourt.domain.courts import Court, split_by_rank
from upcourt.domain.enums import AssignRule, PlayType, SeriesFormat
from upcourt.domain.ladder import FORMATS_WITH_MOVEMENT
from upcourt.domain.ladder_courts import group_by_ladder
from upcourt.domain.pair_history import PairHistory
from upcourt.domain.players import Player
from upcourt.domain.ranking import group_by_ranking
from upcourt.domain.rotation.assignment import assign_by_rotation, split_by_rotation


def propose_courts(
    *,
    series_format: SeriesFormat,
    play_type: PlayType,
    assign_rule: AssignRule,
    players: Sequence[Player],
    history: PairHistory,
    court_count: int,
    week_count: int,
    has_approved_result: bool,
) -> list[Court]:
    """Return the proposed courts from court 1. The same input gives the same proposal.

    `players` are the members who have a spot, in waitlist order. `court_count` belongs to the
    event; `week_count` and `has_approved_result` belong to the series.

    The manual rule returns `court_count` empty courts. The other rules assign every player and
    return no empty court; only their last court can be partial.
    """
    capacity = court_count * play_type.court_size
    if len(players) > capacity:
        raise ValueError(
            f"len(players) must be at most {capacity} for court_count={court_count}, "
            f"got {len(players)}"
        )

    if assign_rule is AssignRule.MANUAL:
        return [Court(side_a=(), side_b=()) for _ in range(court_count)]

    is_seeded = any(player.seed_rank is not None for player in players)
    if series_format in FORMATS_WITH_MOVEMENT and (has_approved_result or is_seeded):
        groups = group_by_ladder(players, play_type.court_size)
        if assign_rule is AssignRule.ROTATION:
            return [split_by_rotation(group, history) for group in groups]
        return [split_by_rank(group) for group in groups]

    if assign_rule is AssignRule.ROTATION:
        member_ids = [player.member_id for player in players]
        return assign_by_rotation(member_ids, play_type, history, week_count)
    return [split_by_rank(group) for group in group_by_ranking(players, play_type.court_size)]
