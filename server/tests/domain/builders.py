"""Builders for rule tests. A member is a letter, and their id is the letter's code point."""

from datetime import UTC, datetime, timedelta

from upcourt.domain.courts import Court
from upcourt.domain.enums import AssignRule, PlayType, SeriesFormat
from upcourt.domain.ladder import compute_ladder_positions
from upcourt.domain.matches import Match, PublishedEvent, list_scored_events
from upcourt.domain.pair_history import build_pair_history
from upcourt.domain.players import Player
from upcourt.domain.proposal import propose_courts
from upcourt.domain.score import SetScore
from upcourt.domain.standings import PointsRule, RosterMember, compute_standings

FIRST_START_TIME = datetime(2027, 1, 12, 19, tzinfo=UTC)
DEFAULT_POINTS_RULE = PointsRule(points_win=2, points_loss=0)


def parse_ids(letters):
    return tuple(ord(letter) for letter in letters)


def format_ids(member_ids):
    return "".join(chr(member_id) for member_id in member_ids)


def parse_court(text):
    """Parse a court such as "AD v BC"."""
    side_a, side_b = text.split(" v ")
    return Court(parse_ids(side_a), parse_ids(side_b))


def format_courts(courts):
    return [f"{format_ids(court.side_a)} v {format_ids(court.side_b)}" for court in courts]


def parse_sets(text):
    """Parse a score such as "6-3 6-4"."""
    return [SetScore(*map(int, set_text.split("-"))) for set_text in text.split()]


def build_match(court_number, court, score="", uncounted=""):
    return Match(
        court_number, parse_court(court), parse_sets(score), frozenset(parse_ids(uncounted))
    )


def build_event(*matches, week_index=0, court_count=3):
    return PublishedEvent(FIRST_START_TIME + timedelta(weeks=week_index), court_count, matches)


def build_roster(regulars, subs=""):
    return [
        RosterMember(ord(letter), name=letter, is_regular=letter in regulars)
        for letter in regulars + subs
    ]


def build_player(letter, **overrides):
    defaults = {
        "name": letter,
        "ranking_points": 0,
        "is_sub": False,
        "rank": None,
        "played": 0,
        "ladder_position": None,
    }
    return Player(member_id=ord(letter), **defaults | overrides)


def build_players(letters, roster, events, series_format):
    """Build the players named by `letters` from the standings and ladder after `events`."""
    rows = compute_standings(roster, events, DEFAULT_POINTS_RULE, series_format)
    ranks = {row.member_id: row.rank for row in rows}
    played_counts = {row.member_id: row.totals.played for row in rows}
    positions = compute_ladder_positions(events, series_format)
    sub_ids = {member.member_id for member in roster if not member.is_regular}
    return [
        build_player(
            chr(member_id),
            is_sub=member_id in sub_ids,
            rank=ranks.get(member_id),
            played=played_counts.get(member_id, 0),
            ladder_position=positions.get(member_id),
        )
        for member_id in parse_ids(letters)
    ]


def propose_next_courts(
    letters,
    roster,
    events=(),
    series_format=SeriesFormat.ROUND_ROBIN,
    play_type=PlayType.DOUBLES,
    assign_rule=AssignRule.RANKING,
    court_count=3,
):
    """Propose courts for the players named by `letters`, in waitlist order, after `events`."""
    earlier_courts = [[match.court for match in event.matches] for event in events]
    return propose_courts(
        series_format=series_format,
        play_type=play_type,
        assign_rule=assign_rule,
        players=build_players(letters, roster, events, series_format),
        history=build_pair_history(earlier_courts, play_type),
        court_count=court_count,
        week_count=10,
        has_approved_result=bool(list_scored_events(events)),
    )
