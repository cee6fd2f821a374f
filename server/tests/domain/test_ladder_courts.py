from tests.domain.builders import (
    build_event,
    build_match,
    build_player,
    build_players,
    build_roster,
    format_ids,
)
from upcourt.domain.enums import SeriesFormat
from upcourt.domain.ladder import LadderPosition
from upcourt.domain.ladder_courts import group_by_ladder

ROSTER = build_roster("ABCDEFGHIJKLM", subs="S")
COURT_1 = build_match(1, "AD v BC", "6-3 6-4")
COURT_2 = build_match(2, "EH v FG", "6-3 6-4")
COURT_3 = build_match(3, "IL v JK", "6-3 6-4")


def group_players(players):
    return [format_ids(group) for group in group_by_ladder(players, court_size=4)]


def group_next_week(letters, matches=(COURT_1, COURT_2, COURT_3)):
    events = [build_event(*matches)]
    return group_players(build_players(letters, ROSTER, events, SeriesFormat.LADDER))


def test_winners_move_up_and_losers_move_down():
    assert group_next_week("ABCDEFGHIJKL") == ["ADEH", "BCIL", "FGJK"]


def test_absences_are_filled_from_lower_courts():
    assert group_next_week("SMABCEFGHIJL") == ["AEHB", "CILF", "GJMS"]


def test_pending_result_does_not_block_promotion():
    pending_match = build_match(1, "AD v BC")

    groups = group_next_week("ABCDEFGHIJKL", [pending_match, COURT_2, COURT_3])

    assert groups == ["ABEH", "CDIL", "FGJK"]


def test_corrected_result_promotes_other_side():
    corrected_match = build_match(2, "EH v FG", "3-6 4-6")

    groups = group_next_week("ABCDEFGHIJKL", [COURT_1, corrected_match, COURT_3])

    assert groups == ["ADFG", "BCIL", "EHJK"]


def test_eight_players_fill_two_courts():
    assert group_next_week("ABEFHIJL") == ["AEHB", "ILFJ"]


def test_returning_player_sorts_behind_next_lower_court():
    players = [
        build_player("A", rank=1, ladder_position=LadderPosition(1, played_latest_event=False)),
        build_player("B", rank=2, ladder_position=LadderPosition(2, played_latest_event=True)),
        build_player("C", rank=3, ladder_position=LadderPosition(3, played_latest_event=True)),
    ]

    assert group_players(players) == ["BAC"]


def test_equal_positions_sort_by_rank_then_ranking_points_then_id():
    position = LadderPosition(next_court_number=1)
    players = [
        build_player("B", ladder_position=position),
        build_player("A", ladder_position=position),
        build_player("C", ladder_position=position, ranking_points=10),
        build_player("D", ladder_position=position, rank=9),
    ]

    assert group_players(players) == ["DCAB"]


def test_new_regular_sorts_before_sub():
    players = [build_player("A", is_sub=True, ranking_points=10), build_player("B")]

    assert group_players(players) == ["BA"]
