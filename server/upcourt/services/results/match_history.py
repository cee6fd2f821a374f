"""A member's approved matches, latest first."""

from sqlalchemy import bindparam, select, tuple_

from upcourt.domain.enums import ResultState
from upcourt.domain.ladder import FORMATS_WITH_MOVEMENT, compute_next_court_number
from upcourt.domain.score import compute_side_score
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event
from upcourt.models.groups import Membership
from upcourt.models.results import Result
from upcourt.schemas.records import PlayedMatch, PlayedMatchPage
from upcourt.services.context import Context
from upcourt.services.results.matches import MATCHES_QUERY, build_match

PAGE_SIZE = 10

OWN_MEMBER_IDS_QUERY = select(Membership.id).where(
    Membership.user_id == bindparam("user_id"), Membership.removed_at.is_(None)
)

IS_OWN_SLOT = CourtSlot.member_id.in_(bindparam("member_ids"))

LATEST_MATCHES_QUERY = (
    MATCHES_QUERY.join(CourtSlot, CourtSlot.assignment_id == CourtAssignment.id)
    .where(IS_OWN_SLOT, Result.state == ResultState.APPROVED)
    .order_by(Event.starts_at.desc(), Event.id.desc())
    .limit(bindparam("limit"))
)


async def list_member_matches(
    context: Context, member: Membership, viewer: Membership, cursor: int | None
) -> PlayedMatchPage:
    member_ids = await load_visible_member_ids(context, member, viewer)
    return await load_match_page(context, member_ids, cursor)


async def load_visible_member_ids(
    context: Context, member: Membership, viewer: Membership
) -> list[int]:
    """Return the memberships of `member` whose matches `viewer` may see."""
    if member.id != viewer.id:
        return [member.id]
    return list(await context.db.scalars(OWN_MEMBER_IDS_QUERY, {"user_id": viewer.user_id}))


async def load_match_page(
    context: Context, member_ids: list[int], cursor: int | None = None
) -> PlayedMatchPage:
    matches = await load_latest_matches(context, member_ids, PAGE_SIZE + 1, cursor)
    items = matches[:PAGE_SIZE]
    next_cursor = items[-1].event.id if len(matches) > PAGE_SIZE else None
    return PlayedMatchPage(items=items, next_cursor=next_cursor)


async def load_latest_matches(
    context: Context, member_ids: list[int], limit: int, before_event_id: int | None = None
) -> list[PlayedMatch]:
    """`member_ids` are memberships of one person."""
    query = LATEST_MATCHES_QUERY
    if before_event_id is not None:
        cursor_key = (
            select(Event.starts_at, Event.id)
            .join(CourtSlot, CourtSlot.event_id == Event.id)
            .where(Event.id == before_event_id, IS_OWN_SLOT)
            .correlate(None)
            .scalar_subquery()
        )
        query = query.where(tuple_(Event.starts_at, Event.id) < cursor_key)
    results = await context.db.scalars(query, {"member_ids": member_ids, "limit": limit})
    return [_build_played_match(result, member_ids) for result in results.unique()]


def _build_played_match(result: Result, member_ids: list[int]) -> PlayedMatch:
    assignment, event = result.assignment, result.assignment.event
    slot = next(slot for slot in assignment.slots if slot.member_id in member_ids)
    next_court_number = None
    if slot.counts_in_standings and event.series.format in FORMATS_WITH_MOVEMENT:
        score = compute_side_score(result.set_scores, slot.side)
        next_court_number = compute_next_court_number(
            assignment.court_number, event.court_count, score
        )
    return PlayedMatch(
        **dict(build_match(result)),
        member_id=slot.member_id,
        counts_in_standings=slot.counts_in_standings,
        next_court_number=next_court_number,
    )
