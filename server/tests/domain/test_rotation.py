import random
from itertools import combinations

import pytest

from upcourt.domain.courts import Court
from upcourt.domain.enums import PlayType
from upcourt.domain.pair_history import build_pair_history, list_opponent_pairs, list_partner_pairs
from upcourt.domain.rotation.assignment import assign_by_rotation, split_by_rotation
from upcourt.domain.rotation.costs import compute_court_cost
from upcourt.domain.rotation.lineup import EXCLUDED_SWAP, Lineup
from upcourt.domain.rotation.matching import find_minimum_cost_matching
from upcourt.domain.rotation.tabu_search import improve_courts
from upcourt.domain.rotation.whist import find_next_whist_round

TWO_COURTS = [Court((0, 1), (2, 3)), Court((4, 5), (6, 7))]
EMPTY_HISTORY = build_pair_history([], PlayType.DOUBLES)


def simulate_season(member_ids_by_week, play_type=PlayType.DOUBLES):
    events = []
    for member_ids in member_ids_by_week:
        history = build_pair_history(events, play_type)
        events.append(assign_by_rotation(member_ids, play_type, history, len(member_ids_by_week)))
    return build_pair_history(events, play_type)


def sample_attendance(roster_size, player_count, week_count):
    rng = random.Random(0)
    return [rng.sample(range(roster_size), player_count) for _ in range(week_count)]


def compute_total_cost(courts, history):
    return sum(compute_court_cost(court, history) for court in courts)


@pytest.mark.parametrize("player_count", range(4, 41, 4))
def test_full_attendance_gives_each_partner_once_and_each_opponent_twice(player_count):
    history = simulate_season(sample_attendance(player_count, player_count, player_count - 1))

    all_pairs = list(combinations(range(player_count), 2))
    assert history.partner_counts == dict.fromkeys(all_pairs, 1)
    assert history.opponent_counts == dict.fromkeys(all_pairs, 2)


def test_whist_table_restarts_after_last_round():
    history = simulate_season([range(8)] * 8)

    assert history.events[7] == history.events[0]


def test_whist_table_requires_enough_weeks():
    assert find_next_whist_round(range(8), EMPTY_HISTORY, week_count=6) is None


def test_whist_table_requires_at_most_40_players():
    assert find_next_whist_round(range(44), EMPTY_HISTORY, week_count=52) is None


def test_whist_table_requires_same_players_at_every_event():
    first_round = find_next_whist_round(range(8), EMPTY_HISTORY, week_count=7)
    history = build_pair_history([first_round], PlayType.DOUBLES)

    assert find_next_whist_round(range(1, 9), history, week_count=7) is None


@pytest.mark.parametrize("player_count", range(2, 25, 2))
def test_singles_full_attendance_gives_each_opponent_once(player_count):
    attendance = sample_attendance(player_count, player_count, player_count - 1)

    history = simulate_season(attendance, PlayType.SINGLES)

    assert history.opponent_counts == dict.fromkeys(combinations(range(player_count), 2), 1)


def test_changing_attendance_repeats_no_partner():
    history = simulate_season(sample_attendance(roster_size=16, player_count=12, week_count=12))

    assert max(history.partner_counts.values()) == 1


@pytest.mark.parametrize("play_type", PlayType)
def test_same_input_gives_same_courts(play_type):
    attendance = sample_attendance(roster_size=24, player_count=20, week_count=15)

    assert simulate_season(attendance, play_type) == simulate_season(attendance, play_type)


@pytest.mark.parametrize(
    ("play_type", "member_ids", "expected_ids"),
    [
        (PlayType.DOUBLES, [9, 1, 8, 2, 5], {5}),
        (PlayType.DOUBLES, [9, 1, 8, 2, 5, 3, 7], {5, 3, 7}),
        (PlayType.DOUBLES, [9, 1], {9, 1}),
        (PlayType.SINGLES, [9, 1, 5], {5}),
    ],
)
def test_partial_court_holds_last_members_in_waitlist_order(play_type, member_ids, expected_ids):
    courts = assign_by_rotation(member_ids, play_type, EMPTY_HISTORY, week_count=10)

    assert set(courts[-1].member_ids) == expected_ids


def test_previous_partner_costs_more_than_frequent_partner():
    older_events = [[Court((1, 2), (3, 4))]] * 5 + [[Court((1, 3), (2, 4))]] * 4
    previous_event = [Court((1, 4), (2, 3))]
    history = build_pair_history([*older_events, previous_event], PlayType.DOUBLES)

    assert split_by_rotation([1, 2, 3, 4], history) == Court((1, 3), (2, 4))


def test_split_by_rotation_keeps_rank_split_on_tie():
    assert split_by_rotation([1, 2, 3, 4], EMPTY_HISTORY) == Court((1, 4), (2, 3))


def test_find_minimum_cost_matching_minimizes_total_cost():
    costs = {"AB": 0, "CD": 9, "AC": 2, "BD": 2, "AD": 3, "BC": 3}

    matching = find_minimum_cost_matching("ABCD", lambda first, second: costs[first + second])

    assert matching == [("A", "C"), ("B", "D")]


def test_improve_courts_removes_all_avoidable_repeats():
    history = build_pair_history([TWO_COURTS], PlayType.DOUBLES)

    courts = improve_courts(TWO_COURTS, history)

    assert history.previous_partners.isdisjoint(list_partner_pairs(courts))
    assert history.previous_opponents.isdisjoint(list_opponent_pairs(courts))


@pytest.mark.parametrize(("first", "second"), [(0, 2), (1, 2), (5, 7), (0, 4), (3, 6)])
def test_swap_delta_equals_change_in_total_cost(first, second):
    history = simulate_season(sample_attendance(roster_size=10, player_count=8, week_count=6))
    lineup = Lineup(TWO_COURTS, history)
    delta = lineup.compute_swap_deltas()[first, second]

    lineup.swap_players(first, second)

    cost_before = compute_total_cost(TWO_COURTS, history)
    assert compute_total_cost(lineup.get_courts(), history) == cost_before + delta


def test_swap_of_partners_is_excluded():
    assert Lineup(TWO_COURTS, EMPTY_HISTORY).compute_swap_deltas()[0, 1] == EXCLUDED_SWAP
