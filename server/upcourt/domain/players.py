"""A member who has a spot at an event, with the data that the assignment rules sort by."""

from dataclasses import dataclass

from upcourt.domain.courts import MemberId
from upcourt.domain.ladder import LadderPosition


@dataclass(frozen=True, slots=True)
class Player:
    """`rank` and `played` come from the member's standing; without one they are None and 0."""

    member_id: MemberId
    name: str
    ranking_points: int
    is_sub: bool
    rank: int | None
    played: int
    ladder_position: LadderPosition | None
    # The final rank in the series that seeds this one, if the member played in it.
    seed_rank: int | None = None
