"""Everything that the Home screen shows, in one reply."""

from sqlalchemy import bindparam, exists, or_, select

from upcourt.domain.enums import EventState, RsvpAnswer
from upcourt.models.events import Event, Rsvp
from upcourt.models.groups import Membership, Venue
from upcourt.models.invitations import Invitation
from upcourt.models.series import Series
from upcourt.schemas.home import GroupSetup, HomeResponse, NextEvent
from upcourt.services.context import Context
from upcourt.services.courts.published_courts import list_published_courts
from upcourt.services.home.event_tasks import list_tasks
from upcourt.services.home.series_progress import load_series_progress
from upcourt.services.results.match_history import find_last_match
from upcourt.services.schedule.event_summaries import (
    EVENT_ROWS_QUERY,
    build_event_summary,
    build_rsvp_status,
)
from upcourt.services.schedule.lineups import load_lineup

# An event in progress remains the next event only for the members who are In.
NEXT_EVENT_QUERY = (
    EVENT_ROWS_QUERY.where(
        Event.group_id == bindparam("group_id"),
        Event.state.not_in([EventState.CANCELLED, EventState.PLAYED]),
        Event.ends_at > bindparam("current_time"),
        or_(Event.starts_at > bindparam("current_time"), Rsvp.answer == RsvpAnswer.IN),
    )
    .order_by(Event.starts_at, Event.id)
    .limit(1)
)

SETUP_QUERY = select(
    exists().where(Venue.group_id == bindparam("group_id")).label("has_venue"),
    exists().where(Series.group_id == bindparam("group_id")).label("has_series"),
    or_(
        exists().where(
            Membership.group_id == bindparam("group_id"),
            Membership.id != bindparam("member_id"),
            Membership.removed_at.is_(None),
        ),
        exists().where(Invitation.group_id == bindparam("group_id")),
    ).label("has_players"),
)


async def get_home(context: Context, member: Membership) -> HomeResponse:
    next_event = await _find_next_event(context, member)
    progress = await load_series_progress(context, member, next_event)
    return HomeResponse(
        next_event=next_event,
        tasks=await list_tasks(context, member, progress.series_to_answer),
        standing=progress.standing,
        last_match=await find_last_match(context, member),
        setup=await _load_setup(context, member, next_event),
    )


async def _find_next_event(context: Context, member: Membership) -> NextEvent | None:
    current_time = context.get_current_time()
    rows = await context.db.execute(
        NEXT_EVENT_QUERY,
        {"group_id": member.group_id, "member_id": member.id, "current_time": current_time},
    )
    row = rows.first()
    if row is None:
        return None
    event, answer, court_number = row
    lineup = await load_lineup(context, event)
    courts = await list_published_courts(context, event) if court_number else []
    my_rsvp = build_rsvp_status(member.id, answer, court_number, lineup)
    return NextEvent(
        **dict(build_event_summary(event, my_rsvp)),
        taken_spot_count=len(lineup.playing),
        my_court=next((court for court in courts if court.court_number == court_number), None),
    )


async def _load_setup(
    context: Context, member: Membership, next_event: NextEvent | None
) -> GroupSetup:
    # Saves a query: an event implies a venue and a series, and either condition a second member.
    if next_event and (not member.is_captain or next_event.taken_spot_count > 1):
        return GroupSetup(has_venue=True, has_series=True, has_players=True)
    rows = await context.db.execute(
        SETUP_QUERY, {"group_id": member.group_id, "member_id": member.id}
    )
    return GroupSetup.model_validate(rows.one())
