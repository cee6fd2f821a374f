import pytest

from tests.domain.builders import (
    build_event,
    build_match,
    build_roster,
    format_courts,
    propose_next_courts,
)
from upcourt.domain.courts import Court
from upcourt.domain.enums import AssignRule, PlayType, SeriesFormat
from upcourt.domain.pair_history import list_partner_pairs

ROSTER = build_roster("ABCDEFGHIJ")
# The table after this event is E, F, A, B, C, D, G, H, ignoring I and J, who did not play.
FIRST_EVENT = build_event(
    build_match(1, "AB v CD", "6-4"), build_match(2, "EF v GH", "6-0"), court_count=2
)


def test_ranking_assigns_ranks_1_to_4_to_court_1():
    courts = propose_next_courts("ABCDEFGH", ROSTER, [FIRST_EVENT])

    assert format_courts(courts) == ["EB v FA", "CH v DG"]


def test_ranking_leaves_last_court_partial():
    courts = propose_next_courts("ABCDEFGHIJ", ROSTER)

    assert format_courts(courts) == ["AD v BC", "EH v FG", "I v J"]


def test_ranking_pairs_adjacent_ranks_in_singles():
    courts = propose_next_courts("DCBA", ROSTER, play_type=PlayType.SINGLES)

    assert format_courts(courts) == ["A v B", "C v D"]


def test_rotation_separates_previous_partners():
    previous_courts = propose_next_courts("ABCDEFGH", ROSTER, assign_rule=AssignRule.ROTATION)
    court_1, court_2 = format_courts(previous_courts)
    event = build_event(build_match(1, court_1), build_match(2, court_2))

    courts = propose_next_courts("ABCDEFGH", ROSTER, [event], assign_rule=AssignRule.ROTATION)

    new_pairs = set(list_partner_pairs(courts)) - set(list_partner_pairs(previous_courts))
    assert len(new_pairs) == 4


@pytest.mark.parametrize("series_format", SeriesFormat)
def test_manual_rule_returns_empty_courts(series_format):
    courts = propose_next_courts(
        "ABCD", ROSTER, [FIRST_EVENT], series_format, assign_rule=AssignRule.MANUAL, court_count=2
    )

    assert courts == [Court((), ()), Court((), ())]


@pytest.mark.parametrize("series_format", [SeriesFormat.LADDER, SeriesFormat.PROGRESSIVE])
def test_winners_of_court_2_move_to_court_1(series_format):
    courts = propose_next_courts("ABCDEFGH", ROSTER, [FIRST_EVENT], series_format)

    assert format_courts(courts) == ["AF v BE", "CH v DG"]


@pytest.mark.parametrize("assign_rule", [AssignRule.RANKING, AssignRule.ROTATION])
def test_rule_seeds_ladder_until_first_approved_result(assign_rule):
    events = [build_event(build_match(1, "EF v GH"), build_match(2, "AB v CD"))]

    ladder_courts, round_robin_courts = (
        propose_next_courts("ABCDEFGH", ROSTER, events, series_format, assign_rule=assign_rule)
        for series_format in (SeriesFormat.LADDER, SeriesFormat.ROUND_ROBIN)
    )

    assert ladder_courts == round_robin_courts


def test_rotation_decides_only_sides_of_ladder_court():
    earlier_event = build_event(build_match(1, "AF v BE"), week_index=-1)

    courts = propose_next_courts(
        "ABCDEFGH",
        ROSTER,
        [earlier_event, FIRST_EVENT],
        SeriesFormat.LADDER,
        assign_rule=AssignRule.ROTATION,
    )

    assert format_courts(courts) == ["AE v BF", "CH v DG"]


@pytest.mark.parametrize("assign_rule", [AssignRule.RANKING, AssignRule.ROTATION])
def test_no_players_give_no_courts(assign_rule):
    assert propose_next_courts("", ROSTER, assign_rule=assign_rule) == []


def test_more_players_than_capacity_are_rejected():
    with pytest.raises(ValueError, match="at most 4 for court_count=1, got 5"):
        propose_next_courts("ABCDE", ROSTER, court_count=1)
