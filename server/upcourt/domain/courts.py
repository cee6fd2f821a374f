"""The players on a court, as every assignment rule sees them."""

from dataclasses import dataclass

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
