"""The players on a court, as every assignment rule sees them."""

from collections.abc import Sequence
from dataclasses import dataclass

from upcourt.domain.enums import CourtSide, PlayType

MemberId = int
Side = tuple[MemberId, ...]


@dataclass(frozen=True)
class Court:
    """Two opposing sides. On a partial court a side has fewer members than the play type needs."""

    side_a: Side
    side_b: Side

    @property
    def member_ids(self) -> tuple[MemberId, ...]:
        return self.side_a + self.side_b

    def is_full(self, play_type: PlayType) -> bool:
        return len(self.side_a) == len(self.side_b) == play_type.side_size

    def get_side(self, side: CourtSide) -> Side:
        return self.side_a if side is CourtSide.A else self.side_b


def split_by_rank(member_ids: Sequence[MemberId]) -> Court:
    """Split one court's `member_ids`, best first, into 1 + 4 against 2 + 3.

    Missing positions are skipped, so two members give 1 against 2.
    """
    return Court(side_a=(*member_ids[:1], *member_ids[3:]), side_b=tuple(member_ids[1:3]))
