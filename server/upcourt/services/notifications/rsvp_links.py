"""Links with which one member answers one event from an email."""

from dataclasses import dataclass

from sqlalchemy import exists, select
from sqlalchemy.orm import joinedload

from upcourt.errors import NotFoundError
from upcourt.models.events import Event, Rsvp
from upcourt.models.groups import Group, Membership
from upcourt.schemas.rsvps import RsvpStatus
from upcourt.services.context import Context
from upcourt.services.notifications.link_tokens import read_payload, sign_payload
from upcourt.services.schedule.event_checks import check_event_open
from upcourt.services.schedule.event_summaries import load_event_summary
from upcourt.settings import Settings

TOKEN_PURPOSE = "rsvp"


@dataclass(frozen=True)
class RsvpLink:
    member: Membership
    group: Group
    event: Event
    is_answered_by_captain: bool


def build_rsvp_url(settings: Settings, member_id: int, event_id: int) -> str:
    token = sign_payload(settings, TOKEN_PURPOSE, f"{member_id}-{event_id}")
    return settings.build_public_url(f"/rsvp/{token}")


async def resolve_rsvp_link(context: Context, token: str) -> RsvpLink:
    """Raise an AppError unless `token` names an active member and an event that takes answers."""
    member_id, event_id = map(int, read_payload(context.settings, TOKEN_PURPOSE, token).split("-"))
    is_answered_by_captain = exists().where(
        Rsvp.event_id == event_id, Rsvp.member_id == member_id, Rsvp.is_answered_by_captain
    )
    rows = await context.db.execute(
        select(Membership, Group, Event, is_answered_by_captain)
        .join(Group, Group.id == Membership.group_id)
        .join(Event, Event.group_id == Group.id)
        .where(Membership.id == member_id, Membership.removed_at.is_(None), Event.id == event_id)
        .options(joinedload(Event.series), joinedload(Event.venue))
    )
    row = rows.first()
    if row is None:
        raise NotFoundError("You are no longer in this group, or the event was deleted.")
    link = RsvpLink(*row)
    check_event_open(link.event, context.get_current_time())
    return link


async def load_rsvp_status(context: Context, link: RsvpLink) -> RsvpStatus:
    summary = await load_event_summary(context, link.event.id, link.member)
    return summary.my_rsvp
