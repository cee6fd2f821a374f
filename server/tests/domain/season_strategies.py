"""A Hypothesis strategy that plays a random season through the court proposals."""

from dataclasses import dataclass
from string import ascii_uppercase

from hypothesis import strategies as st

from tests.domain.builders import (
    build_event,
    build_roster,
    parse_ids,
    parse_sets,
    propose_next_courts,
)
from upcourt.domain.courts import Court, split_by_rank
from upcourt.domain.enums import AssignRule
from upcourt.domain.matches import Match, PublishedEvent
from upcourt.domain.standings import RosterMember

SUBS = "XYZ"
# The empty score is a court without an approved result.
SCORES = ["6-3 6-4", "0-6 5-7", "6-4 3-6 1-0", "6-3 2-6 0-6", "4-3", "3-4", ""]


@dataclass(frozen=True)
class Week:
    player_ids: tuple[int, ...]
    proposal: list[Court]
    earlier_events: list[PublishedEvent]


@dataclass(frozen=True)
class Season:
    roster: list[RosterMember]
    weeks: list[Week]
    events: list[PublishedEvent]


@st.composite
def generate_seasons(draw, series_format, play_type, assign_rule, everyone_counts=False):
    """Vary attendance, court count, results and the subs' counts flags from week to week."""
    rng = draw(st.randoms(use_true_random=True))
    regulars = ascii_uppercase[: rng.randint(2, 16)]
    roster = build_roster(regulars, SUBS)
    weeks, events = [], []
    for week_index in range(rng.randint(2, 6)):
        court_count = rng.randint(1, 4)
        max_player_count = min(len(roster), court_count * play_type.court_size)
        letters = rng.sample(
            regulars + SUBS, max(0, max_player_count - rng.choice([0, 0, 1, 2, 3]))
        )
        player_ids = parse_ids(letters)

        courts = propose_next_courts(
            letters, roster, events, series_format, play_type, assign_rule, court_count
        )
        weeks.append(Week(player_ids, courts, earlier_events=list(events)))
        if assign_rule is AssignRule.MANUAL:
            courts = assign_in_order(player_ids, play_type.court_size)

        uncounted_ids = (
            frozenset() if everyone_counts else frozenset(parse_ids(rng.sample(SUBS, 2)))
        )
        matches = [
            Match(
                court_number,
                court,
                approved_sets=parse_sets(rng.choice(SCORES)) if court.is_full(play_type) else (),
                uncounted_member_ids=uncounted_ids.intersection(court.member_ids),
            )
            for court_number, court in enumerate(courts, start=1)
        ]
        events.append(build_event(*matches, week_index=week_index, court_count=court_count))
    return Season(roster, weeks, events)


def assign_in_order(member_ids, court_size):
    return [
        split_by_rank(member_ids[start : start + court_size])
        for start in range(0, len(member_ids), court_size)
    ]
