from tests.domain.builders import DEFAULT_POINTS_RULE, build_event, build_match, build_roster
from upcourt.domain.enums import SeriesFormat
from upcourt.domain.standings import PointsRule, RosterMember, compute_standings
from upcourt.domain.totals import Totals


def compute_table(
    roster, events, points_rule=DEFAULT_POINTS_RULE, series_format=SeriesFormat.ROUND_ROBIN
):
    """Return the rows in rank order, keyed by the member's letter."""
    rows = compute_standings(roster, events, points_rule, series_format)
    return {chr(row.member_id): row for row in rows}


def test_approved_result_counts_for_both_partners():
    event = build_event(build_match(1, "AB v CD", "6-3 6-4"))

    table = compute_table(build_roster("ABCD"), [event])

    expected = Totals(won=1, sets_won=2, games_won=12, games_lost=7)
    assert table["A"].totals == table["B"].totals == expected


def test_winner_of_only_match_has_win_percentage_100():
    event = build_event(build_match(1, "AB v CD", "6-3 6-4"))

    table = compute_table(build_roster("ABCD"), [event])

    assert table["A"].totals.win_percentage == 100.0


def test_match_without_approved_result_does_not_count():
    event = build_event(build_match(1, "A v B"), build_match(2, "C v D", "6-3"))

    assert compute_table(build_roster("ABCD"), [event])["A"].totals == Totals()


def test_points_follow_points_rule():
    event = build_event(build_match(1, "A v B", "3-6"))

    table = compute_table(build_roster("AB"), [event], PointsRule(points_win=3, points_loss=1))

    assert (table["A"].points, table["B"].points) == (1, 3)


def test_points_take_precedence_over_set_difference():
    events = [
        build_event(build_match(1, "B v C", "7-6"), week_index=0),
        build_event(build_match(1, "B v C", "0-6 0-6"), week_index=1),
    ]

    assert list(compute_table(build_roster("ABC"), events)) == ["C", "B", "A"]


def test_set_difference_takes_precedence_over_game_difference():
    event = build_event(build_match(1, "A v B", "6-0 6-7 6-0"), build_match(2, "C v D", "7-6 7-6"))

    assert list(compute_table(build_roster("ABCD"), [event])) == ["C", "A", "B", "D"]


def test_game_difference_breaks_three_way_tie():
    events = [
        build_event(build_match(1, "A v B", "6-0"), week_index=0),
        build_event(build_match(1, "B v C", "6-4"), week_index=1),
        build_event(build_match(1, "C v A", "6-3"), week_index=2),
    ]

    assert list(compute_table(build_roster("ABC"), events)) == ["A", "C", "B"]


def test_full_tie_is_ordered_by_normalized_name_then_id():
    names = {"A": "Zoe", "D": "Emile", "C": "Émile", "B": "adam"}
    roster = [RosterMember(ord(letter), name, is_regular=True) for letter, name in names.items()]

    table = compute_table(roster, [])

    assert {letter: row.rank for letter, row in table.items()} == {"B": 1, "C": 2, "D": 3, "A": 4}


def test_regular_without_matches_is_listed():
    assert list(compute_table(build_roster("A", subs="S"), [])) == ["A"]


def test_sub_with_counted_match_is_listed():
    event = build_event(build_match(1, "S v A", "6-3"))

    assert list(compute_table(build_roster("A", subs="S"), [event])) == ["S", "A"]


def test_sub_with_uncounted_match_is_not_listed():
    event = build_event(build_match(1, "S v A", "6-3", uncounted="S"))

    assert list(compute_table(build_roster("A", subs="S"), [event])) == ["A"]


def test_uncounted_slot_excludes_only_its_own_member():
    event = build_event(build_match(1, "AS v BC", "6-3", uncounted="S"))

    table = compute_table(build_roster("ABCS"), [event])

    assert [table[letter].totals.played for letter in "ABCS"] == [1, 1, 1, 0]


def test_movement_is_rank_change_caused_by_latest_scored_event():
    events = [
        build_event(build_match(1, "B v A", "6-4"), week_index=0),
        build_event(build_match(1, "A v B", "6-0"), week_index=1),
        build_event(build_match(1, "A v B"), week_index=2),
    ]

    table = compute_table(build_roster("ABC"), events)

    assert {letter: row.movement for letter, row in table.items()} == {"A": 2, "B": -1, "C": -1}


def test_movement_is_zero_for_newly_listed_member():
    event = build_event(build_match(1, "S v A", "6-3"))

    assert compute_table(build_roster("A", subs="S"), [event])["S"].movement == 0


def test_ladder_winner_on_court_2_moves_up():
    event = build_event(build_match(2, "AB v CD", "6-3 6-4"))

    row = compute_table(build_roster("ABCD"), [event], series_format=SeriesFormat.LADDER)["A"]

    assert (row.next_court_number, row.court_movement) == (1, 1)


def test_round_robin_has_no_court_movement():
    event = build_event(build_match(2, "AB v CD", "6-3 6-4"))

    row = compute_table(build_roster("ABCD"), [event])["A"]

    assert (row.next_court_number, row.court_movement) == (None, 0)
