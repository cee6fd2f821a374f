"""Who has partnered and opposed whom in a series."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import combinations, product

from upcourt.domain.courts import Court, MemberId
from upcourt.domain.enums import PlayType

# Two members in ascending id order.
Pair = tuple[MemberId, MemberId]


@dataclass(frozen=True)
class PairHistory:
    """The full courts of each earlier event in date order, and the pairs that they formed."""

    events: Sequence[Sequence[Court]]
    partner_counts: Counter[Pair]
    opponent_counts: Counter[Pair]
    previous_partners: frozenset[Pair]
    previous_opponents: frozenset[Pair]

    def get_previous_pairs(self, play_type: PlayType) -> frozenset[Pair]:
        """Return the pairs not to repeat: partners in doubles and opponents in singles."""
        return self.previous_opponents if play_type is PlayType.SINGLES else self.previous_partners


def make_pair(first: MemberId, second: MemberId) -> Pair:
    return (first, second) if first < second else (second, first)


def list_partner_pairs(courts: Iterable[Court]) -> list[Pair]:
    sides = (side for court in courts for side in (court.side_a, court.side_b))
    return [make_pair(*partners) for side in sides for partners in combinations(side, 2)]


def list_opponent_pairs(courts: Iterable[Court]) -> list[Pair]:
    return [
        make_pair(*opponents)
        for court in courts
        for opponents in product(court.side_a, court.side_b)
    ]


def build_pair_history(
    earlier_events: Iterable[Iterable[Court]], play_type: PlayType
) -> PairHistory:
    """Count the pairs of `earlier_events`: published, not cancelled, and in date order.

    Partial courts are ignored, because their members did not play.
    """
    events = [[court for court in courts if court.is_full(play_type)] for courts in earlier_events]
    all_courts = [court for courts in events for court in courts]
    previous_courts = events[-1] if events else []
    return PairHistory(
        events=events,
        partner_counts=Counter(list_partner_pairs(all_courts)),
        opponent_counts=Counter(list_opponent_pairs(all_courts)),
        previous_partners=frozenset(list_partner_pairs(previous_courts)),
        previous_opponents=frozenset(list_opponent_pairs(previous_courts)),
    )
