import pytest

from upcourt.domain.courts import Court, split_by_rank
from upcourt.domain.enums import PlayType


@pytest.mark.parametrize(
    ("member_ids", "expected"),
    [
        ([1, 2, 3, 4], Court((1, 4), (2, 3))),
        ([1, 2, 3], Court((1,), (2, 3))),
        ([1, 2], Court((1,), (2,))),
        ([1], Court((1,), ())),
    ],
)
def test_split_by_rank_pairs_first_with_fourth(member_ids, expected):
    assert split_by_rank(member_ids) == expected


def test_is_full_depends_on_play_type():
    court = Court((1,), (2,))

    assert court.is_full(PlayType.SINGLES)
    assert not court.is_full(PlayType.DOUBLES)
