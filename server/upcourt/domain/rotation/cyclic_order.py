"""The player order that the circle method and the whist tables derive their rounds from."""

from collections import deque
from collections.abc import Sequence

from upcourt.domain.courts import MemberId


def rotate_members(member_ids: Sequence[MemberId], round_index: int) -> list[MemberId]:
    """Keep the last of `member_ids` fixed and rotate the others left by `round_index`."""
    rotating_ids = deque(member_ids)
    fixed_id = rotating_ids.pop()
    rotating_ids.rotate(-round_index)
    return [*rotating_ids, fixed_id]
