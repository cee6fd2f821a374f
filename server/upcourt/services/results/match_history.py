"""A member's approved matches, latest first."""

from typing import TypedDict

from sqlalchemy import Executable, Subquery, and_, bindparam, or_, select, tuple_
from sqlalchemy.orm import Bundle, aliased

from upcourt.domain.enums import ResultState
from upcourt.domain.ladder import FORMATS_WITH_MOVEMENT, compute_next_court_number
from upcourt.domain.score import SetScore, compute_side_score
from upcourt.models.courts import CourtSlot
from upcourt.models.events import Event
from upcourt.models.groups import Membership
from upcourt.models.results import Result
from upcourt.models.series import Series
from upcourt.schemas.records import PlayedMatch, PlayedMatchPage
from upcourt.services.context import Context
from upcourt.services.results.matches import (
    PLAYER_ROWS_QUERY,
    PlayerRow,
    get_match_fields,
    group_by_result,
)

PAGE_SIZE = 10

OwnSlot = aliased(CourtSlot)
OwnMembership = aliased(Membership)

# The memberships of a RecordScope.
SCOPE_MEMBER_IDS = select(OwnMembership.id).where(
    or_(
        OwnMembership.id == bindparam("member_id"),
        and_(OwnMembership.user_id == bindparam("user_id"), OwnMembership.removed_at.is_(None)),
    )
)

LATEST_SLOTS_QUERY = (
    select(OwnSlot.assignment_id, OwnSlot.member_id, OwnSlot.side, OwnSlot.counts_in_standings)
    .join(Result, Result.assignment_id == OwnSlot.assignment_id)
    .join(Event, Event.id == OwnSlot.event_id)
    .where(OwnSlot.member_id.in_(SCOPE_MEMBER_IDS), Result.state == ResultState.APPROVED)
    .order_by(Event.starts_at.desc(), Event.id.desc())
    .limit(bindparam("limit"))
)


class RecordScope(TypedDict):
    """Query parameters for the membership `member_id`, and any active ones of `user_id`."""

    member_id: int
    user_id: int | None


def _select_matches(own_slots: Subquery) -> Executable:
    return (
        PLAYER_ROWS_QUERY.add_columns(Bundle("own_slot", *own_slots.c))
        .add_columns(Event.court_count, Series.format)
        .join(own_slots, own_slots.c.assignment_id == Result.assignment_id)
        .where(Result.state == ResultState.APPROVED)
        .order_by(Event.starts_at.desc(), Event.id.desc(), CourtSlot.id)
    )


LATEST_MATCHES_QUERY = _select_matches(LATEST_SLOTS_QUERY.subquery())


def get_visible_scope(member: Membership, viewer: Membership) -> RecordScope:
    """Include the matches of other groups only if `viewer` is `member`."""
    return RecordScope(
        member_id=member.id, user_id=viewer.user_id if member.id == viewer.id else None
    )


async def list_member_matches(
    context: Context, member: Membership, viewer: Membership, cursor: int | None = None
) -> PlayedMatchPage:
    """Return the matches before the one at the event with id `cursor`."""
    query = LATEST_MATCHES_QUERY
    if cursor is not None:
        cursor_key = (
            select(Event.starts_at, Event.id)
            .join(CourtSlot, CourtSlot.event_id == Event.id)
            .where(Event.id == cursor, CourtSlot.member_id.in_(SCOPE_MEMBER_IDS))
            .correlate(None)
            .scalar_subquery()
        )
        is_earlier = tuple_(Event.starts_at, Event.id) < cursor_key
        query = _select_matches(LATEST_SLOTS_QUERY.where(is_earlier).subquery())
    matches = await _load_matches(context, query, get_visible_scope(member, viewer), PAGE_SIZE + 1)
    items = matches[:PAGE_SIZE]
    next_cursor = items[-1].event.id if len(matches) > PAGE_SIZE else None
    return PlayedMatchPage(items=items, next_cursor=next_cursor)


async def find_last_match(context: Context, member: Membership) -> PlayedMatch | None:
    """Return the latest match in the group of `member`."""
    scope = RecordScope(member_id=member.id, user_id=None)
    matches = await _load_matches(context, LATEST_MATCHES_QUERY, scope, limit=1)
    return matches[0] if matches else None


async def _load_matches(
    context: Context, query: Executable, scope: RecordScope, limit: int
) -> list[PlayedMatch]:
    rows = await context.db.execute(query, {**scope, "limit": limit})
    return [_build_played_match(players) for players in group_by_result(rows)]


def _build_played_match(players: list[PlayerRow]) -> PlayedMatch:
    row = players[0]
    next_court_number = None
    if row.own_slot.counts_in_standings and row.format in FORMATS_WITH_MOVEMENT:
        sets = [SetScore(**games) for games in row.result["sets"]]
        score = compute_side_score(sets, row.own_slot.side)
        next_court_number = compute_next_court_number(row.court_number, row.court_count, score)
    return PlayedMatch(
        **get_match_fields(players),
        member_id=row.own_slot.member_id,
        counts_in_standings=row.own_slot.counts_in_standings,
        next_court_number=next_court_number,
    )
