"""A member's standings and unanswered events, by series."""

from dataclasses import dataclass

from sqlalchemy import and_, bindparam, exists, func, select

from upcourt.domain.enums import EventState, SeriesStatus
from upcourt.models.events import Event, Rsvp
from upcourt.models.groups import Membership
from upcourt.models.results import Standing
from upcourt.models.series import Series
from upcourt.schemas.home import AnswerTask, HomeStanding, NextEvent
from upcourt.services.context import Context

# Empty if `next_event_id` is null: without a next event, there is no later one.
UNANSWERED_EVENTS = (
    select(
        Event.series_id,
        func.count().label("event_count"),
        func.min(Event.starts_at).label("first_starts_at"),
    )
    .where(
        Event.group_id == bindparam("group_id"),
        Event.id != bindparam("next_event_id"),
        Event.starts_at > bindparam("current_time"),
        Event.state != EventState.CANCELLED,
        ~exists().where(Rsvp.event_id == Event.id, Rsvp.member_id == bindparam("member_id")),
    )
    .group_by(Event.series_id)
    .subquery()
)

IS_OWN_STANDING = and_(
    Standing.series_id == Series.id, Standing.member_id == bindparam("member_id")
)

SERIES_QUERY = (
    select(Series.id.label("series_id"), Series.name.label("series_name"))
    .add_columns(UNANSWERED_EVENTS.c.event_count, UNANSWERED_EVENTS.c.first_starts_at)
    .add_columns(Standing.rank, Standing.points, Standing.played, Standing.won, Standing.lost)
    .add_columns(Standing.court_movement, Standing.next_court_number)
    .outerjoin_from(Series, UNANSWERED_EVENTS, UNANSWERED_EVENTS.c.series_id == Series.id)
    .outerjoin(Standing, IS_OWN_STANDING)
    .where(Series.group_id == bindparam("group_id"))
    .order_by(
        Series.id != bindparam("next_series_id"),
        Series.status != SeriesStatus.ACTIVE,
        Series.id.desc(),
    )
)


@dataclass(frozen=True)
class SeriesProgress:
    # In the series of the next event, else in an active series, else in the newest.
    standing: HomeStanding | None
    # The series with the earliest unanswered event after the next event.
    series_to_answer: AnswerTask | None


async def load_series_progress(
    context: Context, member: Membership, next_event: NextEvent | None
) -> SeriesProgress:
    result = await context.db.execute(
        SERIES_QUERY,
        {
            "group_id": member.group_id,
            "member_id": member.id,
            "next_event_id": next_event.id if next_event else None,
            "next_series_id": next_event.series_id if next_event else None,
            "current_time": context.get_current_time(),
        },
    )
    rows = [dict(row) for row in result.mappings()]
    standing_row = next((row for row in rows if row["played"]), None)
    unanswered_row = min(
        (row for row in rows if row["event_count"]),
        key=lambda row: row["first_starts_at"],
        default=None,
    )
    return SeriesProgress(
        standing=HomeStanding(**standing_row) if standing_row else None,
        series_to_answer=(
            AnswerTask(**unanswered_row) if unanswered_row and not member.is_sub else None
        ),
    )
