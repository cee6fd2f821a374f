"""Loads the published courts and approved scores of a series for the pure rules."""

from collections import defaultdict

from sqlalchemy import and_, bindparam, select

from upcourt.domain.courts import Court
from upcourt.domain.enums import CourtSide, EventState, ResultState
from upcourt.domain.matches import Match, PublishedEvent
from upcourt.domain.score import SetScore
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event
from upcourt.models.results import Result
from upcourt.services.context import Context

IS_PUBLISHED = and_(
    Event.series_id == bindparam("series_id"),
    Event.state.in_([EventState.ASSIGNED, EventState.PLAYED]),
)

SLOTS_QUERY = (
    select(
        CourtSlot.assignment_id,
        CourtSlot.side,
        CourtSlot.member_id,
        CourtSlot.counts_in_standings,
    )
    .join(Event)
    .where(IS_PUBLISHED)
    .order_by(CourtSlot.id)
)

COURTS_QUERY = (
    select(
        Event.id,
        Event.starts_at,
        Event.court_count,
        CourtAssignment.id,
        CourtAssignment.court_number,
        Result.sets,
    )
    .join(CourtAssignment, CourtAssignment.event_id == Event.id)
    .outerjoin(
        Result,
        and_(Result.assignment_id == CourtAssignment.id, Result.state == ResultState.APPROVED),
    )
    .where(IS_PUBLISHED)
    .order_by(Event.starts_at, Event.id, CourtAssignment.court_number)
)


async def load_published_events(context: Context, series_id: int) -> list[PublishedEvent]:
    """Return the published events of `series_id` that are not cancelled, in date order."""
    slots = await context.db.execute(SLOTS_QUERY, {"series_id": series_id})
    sides: defaultdict[tuple[int, CourtSide], list[int]] = defaultdict(list)
    uncounted_member_ids: defaultdict[int, set[int]] = defaultdict(set)
    for assignment_id, side, member_id, counts_in_standings in slots:
        sides[assignment_id, side].append(member_id)
        if not counts_in_standings:
            uncounted_member_ids[assignment_id].add(member_id)

    courts = await context.db.execute(COURTS_QUERY, {"series_id": series_id})
    events: dict[int, PublishedEvent] = {}
    matches: defaultdict[int, list[Match]] = defaultdict(list)
    for event_id, starts_at, court_count, assignment_id, court_number, sets in courts:
        if event_id not in events:
            events[event_id] = PublishedEvent(starts_at, court_count, matches[event_id])
        matches[event_id].append(
            Match(
                court_number=court_number,
                court=Court(
                    tuple(sides[assignment_id, CourtSide.A]),
                    tuple(sides[assignment_id, CourtSide.B]),
                ),
                approved_sets=[SetScore(**games) for games in sets or []],
                uncounted_member_ids=frozenset(uncounted_member_ids[assignment_id]),
            )
        )
    return list(events.values())
