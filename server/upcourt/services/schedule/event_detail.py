"""One event with everyone's RSVP, its published courts and their results."""

from collections import Counter
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import and_, bindparam, select

from upcourt.domain.enums import RsvpAnswer
from upcourt.domain.names import normalize_name
from upcourt.errors import MembershipRemovedError
from upcourt.models.events import Event, Rsvp
from upcourt.models.groups import Membership
from upcourt.schemas.events import Attendee, EventDetail, PublishedCourt
from upcourt.services.context import Context
from upcourt.services.courts.published_courts import list_published_courts
from upcourt.services.groups.members import IS_GUEST, is_active_member_of
from upcourt.services.schedule.event_summaries import build_event_summary, build_rsvp_status
from upcourt.services.schedule.lineups import compute_lineups


class AttendeeRow(NamedTuple):
    """The last three fields are null for a member who has not answered."""

    id: int
    display_name: str
    is_sub: bool
    is_guest: bool
    answer: RsvpAnswer | None
    answered_at: datetime | None
    is_answered_by_captain: bool | None


ATTENDEES_QUERY = (
    select(
        Membership.id,
        Membership.display_name,
        Membership.is_sub,
        IS_GUEST,
        Rsvp.answer,
        Rsvp.answered_at,
        Rsvp.is_answered_by_captain,
    )
    .outerjoin(Rsvp, and_(Rsvp.member_id == Membership.id, Rsvp.event_id == bindparam("event_id")))
    .where(is_active_member_of(bindparam("group_id")))
)


async def get_event_detail(context: Context, event: Event, member: Membership) -> EventDetail:
    courts = await list_published_courts(context, event)
    attendees = await _list_attendees(context, event, courts)
    rsvps = {attendee.id: attendee.rsvp for attendee in attendees}
    if member.id not in rsvps:
        raise MembershipRemovedError
    answer_counts = Counter(rsvp.answer for rsvp in rsvps.values())
    return EventDetail(
        **dict(build_event_summary(event, rsvps[member.id])),
        in_count=answer_counts[RsvpAnswer.IN],
        out_count=answer_counts[RsvpAnswer.OUT],
        no_answer_count=answer_counts[RsvpAnswer.NONE],
        attendees=attendees,
        courts=courts,
    )


async def _list_attendees(
    context: Context, event: Event, courts: list[PublishedCourt]
) -> list[Attendee]:
    court_numbers = {player.id: court.court_number for court in courts for player in court.players}
    result = await context.db.execute(
        ATTENDEES_QUERY, {"event_id": event.id, "group_id": event.group_id}
    )
    rows = [AttendeeRow(*row) for row in result]
    in_answers = [
        (event.id, row.id, row.answered_at, row.is_sub, row.id in court_numbers)
        for row in rows
        if row.answered_at and row.answer is RsvpAnswer.IN
    ]
    lineup = (await compute_lineups(context, [event], in_answers))[event.id]
    attendees = [
        Attendee(
            id=row.id,
            display_name=row.display_name,
            is_sub=row.is_sub,
            is_guest=row.is_guest,
            rsvp=build_rsvp_status(row.id, row.answer, court_numbers.get(row.id), lineup),
            is_answered_by_captain=bool(row.is_answered_by_captain),
        )
        for row in rows
    ]
    queue = lineup.playing + lineup.waitlisted + lineup.standby
    queue_indexes = {member_id: index for index, member_id in enumerate(queue)}

    def get_sort_key(attendee: Attendee) -> tuple[int, str]:
        return queue_indexes.get(attendee.id, len(queue)), normalize_name(attendee.display_name)

    return sorted(attendees, key=get_sort_key)
