from dataclasses import replace

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.domain.builders import DEFAULT_POINTS_RULE
from tests.domain.hypothesis_settings import seeded_settings
from tests.domain.season_strategies import generate_seasons
from upcourt.domain.enums import AssignRule, PlayType, SeriesFormat
from upcourt.domain.matches import list_scored_events
from upcourt.domain.score import get_winning_side
from upcourt.domain.standings import compute_standings

AUTOMATIC_RULES = [AssignRule.RANKING, AssignRule.ROTATION]

season_settings = settings(seeded_settings, max_examples=15)

pytestmark = pytest.mark.parametrize("play_type", PlayType)


def find_earned_court_numbers(events):
    """Return the court earned by each counted winner of the latest scored event."""
    return {
        member_id: max(1, match.court_number - 1)
        for event in list_scored_events(events)[-1:]
        for match in event.matches
        if match.approved_sets
        for member_id in match.court.get_side(get_winning_side(match.approved_sets))
        if member_id not in match.uncounted_member_ids
    }


@pytest.mark.parametrize("series_format", SeriesFormat)
@pytest.mark.parametrize("assign_rule", AssignRule)
@season_settings
@given(data=st.data())
def test_proposal_never_omits_or_duplicates_a_player(series_format, play_type, assign_rule, data):
    season = data.draw(generate_seasons(series_format, play_type, assign_rule))

    for week in season.weeks:
        assigned_ids = [member_id for court in week.proposal for member_id in court.member_ids]
        expected_ids = [] if assign_rule is AssignRule.MANUAL else week.player_ids
        assert sorted(assigned_ids) == sorted(expected_ids)


@pytest.mark.parametrize("series_format", SeriesFormat)
@pytest.mark.parametrize("assign_rule", AUTOMATIC_RULES)
@season_settings
@given(data=st.data())
def test_only_last_court_can_be_partial(series_format, play_type, assign_rule, data):
    season = data.draw(generate_seasons(series_format, play_type, assign_rule))

    for week in season.weeks:
        full_court_count = len(week.player_ids) // play_type.court_size
        assert all(court.is_full(play_type) for court in week.proposal[:full_court_count])


@pytest.mark.parametrize("series_format", SeriesFormat)
@pytest.mark.parametrize("assign_rule", AssignRule)
@season_settings
@given(data=st.data())
def test_wins_equal_losses_when_everyone_counts(series_format, play_type, assign_rule, data):
    season = data.draw(
        generate_seasons(series_format, play_type, assign_rule, everyone_counts=True)
    )

    rows = compute_standings(season.roster, season.events, DEFAULT_POINTS_RULE, series_format)

    assert sum(row.totals.won for row in rows) == sum(row.totals.lost for row in rows)
    assert sum(row.totals.set_difference for row in rows) == 0
    assert sum(row.totals.game_difference for row in rows) == 0


@pytest.mark.parametrize("series_format", SeriesFormat)
@pytest.mark.parametrize("assign_rule", AssignRule)
@season_settings
@given(data=st.data())
def test_standings_do_not_depend_on_input_order(series_format, play_type, assign_rule, data):
    season = data.draw(generate_seasons(series_format, play_type, assign_rule))
    shuffled_roster = data.draw(st.permutations(season.roster))
    shuffled_events = [
        replace(event, matches=data.draw(st.permutations(event.matches)))
        for event in data.draw(st.permutations(season.events))
    ]

    rows = compute_standings(shuffled_roster, shuffled_events, DEFAULT_POINTS_RULE, series_format)

    assert rows == compute_standings(
        season.roster, season.events, DEFAULT_POINTS_RULE, series_format
    )


@pytest.mark.parametrize("series_format", [SeriesFormat.LADDER, SeriesFormat.PROGRESSIVE])
@pytest.mark.parametrize("assign_rule", AUTOMATIC_RULES)
@season_settings
@given(data=st.data())
def test_latest_winner_is_never_below_earned_court(series_format, play_type, assign_rule, data):
    season = data.draw(generate_seasons(series_format, play_type, assign_rule))

    for week in season.weeks:
        earned_court_numbers = find_earned_court_numbers(week.earlier_events)
        for court_number, court in enumerate(week.proposal, start=1):
            for winner_id in earned_court_numbers.keys() & court.member_ids:
                assert court_number <= earned_court_numbers[winner_id]
