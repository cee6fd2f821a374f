"""Events as lists show them, each with the caller's RSVP."""

from collections.abc import Sequence
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import and_, bindparam, select, tuple_
from sqlalchemy.orm import Bundle, aliased, joinedload

from upcourt.domain.enums import RsvpAnswer
from upcourt.domain.waitlist import Lineup
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event, Rsvp
from upcourt.models.groups import Membership
from upcourt.models.series import Series
from upcourt.schemas.event_header import EventHeader
from upcourt.schemas.events import EventList, EventPage, EventPeriod, EventSummary
from upcourt.schemas.rsvps import RsvpStatus
from upcourt.schemas.venues import VenueResponse
from upcourt.services.context import Context
from upcourt.services.schedule.lineups import load_lineups

PAGE_SIZE = 60
CursorEvent = aliased(Event)

# Stands in for an Event in `build_event_header`, and loads faster. Requires a join to Series.
EVENT_HEADER_BUNDLE: Bundle[Any] = Bundle(
    "event",
    Event.id,
    Event.group_id,
    Event.series_id,
    Event.week_number,
    Event.starts_at,
    Event.ends_at,
    Event.state,
    Bundle("series", Series.name, Series.play_type, Series.weeks, Series.time_zone),
)

# An event, with a member's answer and court number.
EventRow = tuple[Event, RsvpAnswer | None, int | None]

EVENT_ROWS_QUERY = (
    select(Event, Rsvp.answer, CourtAssignment.court_number)
    .outerjoin(Rsvp, and_(Rsvp.event_id == Event.id, Rsvp.member_id == bindparam("member_id")))
    .outerjoin(
        CourtSlot,
        and_(CourtSlot.event_id == Event.id, CourtSlot.member_id == bindparam("member_id")),
    )
    .outerjoin(CourtAssignment, CourtAssignment.id == CourtSlot.assignment_id)
    .options(joinedload(Event.series), joinedload(Event.venue))
)

UPCOMING_EVENTS_QUERY = (
    EVENT_ROWS_QUERY.where(Event.group_id == bindparam("group_id"))
    .where(Event.ends_at > bindparam("current_time"))
    .order_by(Event.starts_at, Event.id)
    .limit(PAGE_SIZE + 1)
)

PAST_EVENTS_QUERY = (
    EVENT_ROWS_QUERY.where(Event.group_id == bindparam("group_id"))
    .where(Event.ends_at <= bindparam("current_time"))
    .order_by(Event.starts_at.desc(), Event.id.desc())
    .limit(PAGE_SIZE + 1)
)

SERIES_EVENTS_QUERY = EVENT_ROWS_QUERY.where(Event.series_id == bindparam("series_id")).order_by(
    Event.starts_at
)

SINGLE_EVENT_QUERY = EVENT_ROWS_QUERY.where(Event.id == bindparam("event_id"))


async def list_group_events(
    context: Context, member: Membership, period: EventPeriod, cursor: int | None
) -> EventPage:
    """Return the events after the one with id `cursor`, moving away from the present."""
    is_upcoming = period is EventPeriod.UPCOMING
    query = UPCOMING_EVENTS_QUERY if is_upcoming else PAST_EVENTS_QUERY
    if cursor is not None:
        sort_key = tuple_(Event.starts_at, Event.id)
        cursor_key = (
            select(CursorEvent.starts_at, CursorEvent.id)
            .where(CursorEvent.id == cursor, CursorEvent.group_id == member.group_id)
            .scalar_subquery()
        )
        query = query.where(sort_key > cursor_key if is_upcoming else sort_key < cursor_key)
    current_time = context.get_current_time()
    rows = await context.db.execute(
        query, {"group_id": member.group_id, "member_id": member.id, "current_time": current_time}
    )
    summaries = await _summarize_events(context, member, rows.all())
    items = summaries[:PAGE_SIZE]
    return EventPage(items=items, next_cursor=items[-1].id if len(summaries) > PAGE_SIZE else None)


async def list_series_events(context: Context, series_id: int, member: Membership) -> EventList:
    rows = await context.db.execute(
        SERIES_EVENTS_QUERY, {"series_id": series_id, "member_id": member.id}
    )
    return EventList(items=await _summarize_events(context, member, rows.all()))


async def load_event_summary(context: Context, event_id: int, member: Membership) -> EventSummary:
    rows = await context.db.execute(
        SINGLE_EVENT_QUERY, {"event_id": event_id, "member_id": member.id}
    )
    [summary] = await _summarize_events(context, member, rows.all())
    return summary


async def _summarize_events(
    context: Context, member: Membership, rows: Sequence[EventRow]
) -> list[EventSummary]:
    # Only a member who is In and has no court can be waitlisted or on standby.
    queued_events = [
        event
        for event, answer, court_number in rows
        if answer is RsvpAnswer.IN and not court_number
    ]
    lineups = await load_lineups(context, queued_events)
    return [
        build_event_summary(
            event, build_rsvp_status(member.id, answer, court_number, lineups.get(event.id))
        )
        for event, answer, court_number in rows
    ]


def build_rsvp_status(
    member_id: int, answer: RsvpAnswer | None, court_number: int | None, lineup: Lineup | None
) -> RsvpStatus:
    return RsvpStatus(
        answer=answer or RsvpAnswer.NONE,
        waitlist_position=lineup.get_waitlist_position(member_id) if lineup else None,
        is_standby=lineup is not None and member_id in lineup.standby,
        court_number=court_number,
    )


def build_event_header(event: Event) -> EventHeader:
    time_zone = ZoneInfo(event.series.time_zone)
    return EventHeader(
        id=event.id,
        group_id=event.group_id,
        series_id=event.series_id,
        series_name=event.series.name,
        play_type=event.series.play_type,
        week_number=event.week_number,
        week_count=event.series.weeks,
        starts_at=event.starts_at.astimezone(time_zone),
        ends_at=event.ends_at.astimezone(time_zone),
        state=event.state,
    )


def build_event_summary(event: Event, my_rsvp: RsvpStatus) -> EventSummary:
    return EventSummary(
        **dict(build_event_header(event)),
        venue=VenueResponse.model_validate(event.venue),
        court_count=event.court_count,
        capacity=event.capacity,
        cancel_reason=event.cancel_reason,
        is_surplus=event.is_surplus,
        my_rsvp=my_rsvp,
    )
