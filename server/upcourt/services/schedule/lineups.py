"""Loads the inputs of the waitlist rules, with a fixed number of queries for any event count."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, bindparam, case, func, select
from sqlalchemy.orm import aliased

from upcourt.domain.enums import EventState, PlayType, RsvpAnswer, WaitlistPolicy
from upcourt.domain.waitlist import InAnswer, Lineup, build_lineup, build_published_lineup
from upcourt.models.courts import CourtSlot
from upcourt.models.events import Event, Rsvp
from upcourt.models.groups import Membership
from upcourt.models.series import Series
from upcourt.services.context import Context

SLOT_OF_RSVP = and_(CourtSlot.event_id == Rsvp.event_id, CourtSlot.member_id == Rsvp.member_id)
SameCourtSlot = aliased(CourtSlot)

# Event id, member id, time of the answer, sub flag, and whether the member has a slot.
InAnswerRow = tuple[int, int, datetime, bool, bool]

IN_ANSWERS_QUERY = (
    select(
        Rsvp.event_id,
        Rsvp.member_id,
        Rsvp.answered_at,
        Membership.is_sub,
        CourtSlot.id.is_not(None),
    )
    .join(Membership, Membership.id == Rsvp.member_id)
    .outerjoin(CourtSlot, SLOT_OF_RSVP)
    .where(
        Rsvp.event_id.in_(bindparam("event_ids")),
        Rsvp.answer == RsvpAnswer.IN,
        Membership.removed_at.is_(None),
    )
)


async def load_lineup(context: Context, event: Event, *, include_subs: bool = False) -> Lineup:
    lineups = await load_lineups(context, [event], include_subs=include_subs)
    return lineups[event.id]


async def load_lineups(
    context: Context, events: Sequence[Event], *, include_subs: bool = False
) -> dict[int, Lineup]:
    """Map each event id to its lineup.

    `include_subs` treats the spots as open to subs already, as a publication would make them.
    """
    if not events:
        return {}
    rows = await context.db.execute(IN_ANSWERS_QUERY, {"event_ids": [event.id for event in events]})
    return await compute_lineups(context, events, rows, include_subs=include_subs)


async def compute_lineups(
    context: Context,
    events: Sequence[Event],
    rows: Iterable[InAnswerRow],
    *,
    include_subs: bool = False,
) -> dict[int, Lineup]:
    bye_counts = await _count_byes(context, events)
    answers: defaultdict[int, list[InAnswer]] = defaultdict(list)
    slot_holder_ids: defaultdict[int, set[int]] = defaultdict(set)
    for event_id, member_id, answered_at, is_sub, has_slot in rows:
        bye_count = bye_counts[event_id, member_id]
        answers[event_id].append(InAnswer(member_id, answered_at, is_sub, bye_count))
        if has_slot:
            slot_holder_ids[event_id].add(member_id)

    current_time = context.get_current_time()
    lineups = {}
    for event in events:
        subs_open_at = get_subs_open_time(event)
        if include_subs:
            subs_open_at = min(subs_open_at, current_time)
        lineups[event.id] = (
            build_published_lineup(answers[event.id], slot_holder_ids[event.id], subs_open_at)
            if event.published_at
            else build_lineup(answers[event.id], event.capacity, subs_open_at, current_time)
        )
    return lineups


def is_slot_on_full_court() -> ColumnElement[bool]:
    """A condition for a query that selects from CourtSlot and Series."""
    court_size = case(
        {play_type: play_type.court_size for play_type in PlayType}, value=Series.play_type
    )
    player_count = (
        select(func.count())
        .where(SameCourtSlot.assignment_id == CourtSlot.assignment_id)
        .scalar_subquery()
    )
    return player_count == court_size


def get_subs_open_time(event: Event) -> datetime:
    last_call_at = event.starts_at - timedelta(hours=event.series.last_call_hours_before)
    return min(last_call_at, event.subs_opened_at or last_call_at)


async def _count_byes(context: Context, events: Sequence[Event]) -> Counter[tuple[int, int]]:
    """Count, per event id and member id, the earlier events of the series that a member sat out.

    A member sat out if they were In and had no slot on a full court.
    """
    policy_events = [
        event for event in events if event.series.waitlist_policy is WaitlistPolicy.MOST_BYES_FIRST
    ]
    if not policy_events:
        return Counter()
    byes = await context.db.execute(
        select(Event.series_id, Event.starts_at, Rsvp.member_id)
        .select_from(Rsvp)
        .join(Event)
        .join(Event.series)
        .outerjoin(CourtSlot, SLOT_OF_RSVP)
        .where(
            Event.series_id.in_({event.series_id for event in policy_events}),
            Event.state.in_([EventState.ASSIGNED, EventState.PLAYED]),
            Rsvp.answer == RsvpAnswer.IN,
            ~is_slot_on_full_court(),
        )
    )
    return Counter(
        (event.id, member_id)
        for series_id, starts_at, member_id in byes
        for event in policy_events
        if event.series_id == series_id and starts_at < event.starts_at
    )
