"""Who has partnered and opposed whom in a series."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import chain, combinations, product

from upcourt.domain.courts import Court, MemberId
from upcourt.domain.enums import PlayType

# Two members in ascending id order.
Pair = tuple[MemberId, MemberId]


@dataclass(frozen=True)
class PairHistory:
    """The full courts of each earlier event in date order, and the pairs that they formed."""

    events: Sequence[Sequence[Court]]
    previous_partners: frozenset[Pair]
    previous_opponents: frozenset[Pair]

    @cached_property
    def partner_counts(self) -> Counter[Pair]:
        return Counter(list_partner_pairs(chain(*self.events)))

    @cached_property
    def opponent_counts(self) -> Counter[Pair]:
        return Counter(list_opponent_pairs(chain(*self.events)))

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
    """Return the history of `earlier_events`: published, not cancelled, and in date order.

    Partial courts are ignored, because their members did not play.
    """
    events = [[court for court in courts if court.is_full(play_type)] for courts in earlier_events]
    previous_courts = events[-1] if events else []
    return PairHistory(
        events=events,
        previous_partners=frozenset(list_partner_pairs(previous_courts)),
        previous_opponents=frozenset(list_opponent_pairs(previous_courts)),
    )
