"""Entry points of the rotation rule."""

from collections.abc import Sequence
from itertools import permutations

from upcourt.domain.courts import Court, MemberId, split_by_rank
from upcourt.domain.enums import PlayType
from upcourt.domain.pair_history import PairHistory
from upcourt.domain.rotation.costs import compute_court_cost
from upcourt.domain.rotation.doubles import match_partners, match_sides
from upcourt.domain.rotation.singles import match_singles_opponents
from upcourt.domain.rotation.tabu_search import improve_courts
from upcourt.domain.rotation.whist import find_next_whist_round


def assign_by_rotation(
    member_ids: Sequence[MemberId], play_type: PlayType, history: PairHistory, week_count: int
) -> list[Court]:
    """Assign `member_ids`, given in waitlist order. The last of them get any partial court."""
    playing_count = len(member_ids) - len(member_ids) % play_type.court_size
    # The whist table and the circle method need the same player order at every event.
    playing_ids = sorted(member_ids[:playing_count])
    remaining_ids = member_ids[playing_count:]

    courts = _assign_full_courts(playing_ids, play_type, history, week_count)
    if remaining_ids:
        courts.append(split_by_rotation(remaining_ids, history))
    return courts


def split_by_rotation(member_ids: Sequence[MemberId], history: PairHistory) -> Court:
    """Return the lowest-cost split of one court. A tie keeps 1 + 4 against 2 + 3."""
    splits = (split_by_rank(order) for order in permutations(member_ids))
    return min(splits, key=lambda court: compute_court_cost(court, history))


def _assign_full_courts(
    member_ids: Sequence[MemberId], play_type: PlayType, history: PairHistory, week_count: int
) -> list[Court]:
    if not member_ids:
        return []
    if play_type is PlayType.SINGLES:
        return match_singles_opponents(member_ids, history)
    whist_round = find_next_whist_round(member_ids, history, week_count)
    if whist_round is not None:
        return whist_round
    sides = match_partners(member_ids, history)
    return improve_courts(match_sides(sides, history), history)
