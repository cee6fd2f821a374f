"""Notifies members of a change to events: once each, with the first event that affects them."""

from collections import defaultdict
from collections.abc import Mapping, Sequence

from sqlalchemy import select

from upcourt.domain.enums import RsvpAnswer
from upcourt.domain.waitlist import Lineup
from upcourt.models.events import Event, Rsvp
from upcourt.models.groups import Membership
from upcourt.models.notifications import NotificationKind
from upcourt.services.context import Context
from upcourt.services.groups.members import load_active_members
from upcourt.services.notifications.queue import notify_members
from upcourt.services.schedule.lineups import load_lineups


async def notify_respondents(
    context: Context, kind: NotificationKind, events: Sequence[Event]
) -> None:
    """Notify the members who answered In or Out for any of `events`."""
    if events:
        answers = [RsvpAnswer.IN, RsvpAnswer.OUT]
        await _notify_members_once(
            context, kind, await _load_respondent_ids(context, events, answers)
        )


async def notify_members_not_out(
    context: Context, kind: NotificationKind, events: Sequence[Event]
) -> None:
    """`events` belong to one group."""
    if not events:
        return
    member_ids = {member.id for member in await load_active_members(context, events[0].group_id)}
    out_ids = await _load_respondent_ids(context, events, [RsvpAnswer.OUT])
    await _notify_members_once(
        context, kind, {event: member_ids - out_ids[event] for event in events}
    )


async def notify_spot_changes(
    context: Context, events: Sequence[Event], previous_lineups: Mapping[int, Lineup]
) -> None:
    """Notify the members who gained or lost a spot since `previous_lineups`, keyed by event id."""
    compared_events = [event for event in events if event.id in previous_lineups]
    lineups = await load_lineups(context, compared_events)
    promoted_ids = {}
    demoted_ids = {}
    for event in compared_events:
        previous_ids = set(previous_lineups[event.id].playing)
        current_ids = set(lineups[event.id].playing)
        promoted_ids[event] = current_ids - previous_ids
        demoted_ids[event] = previous_ids - current_ids
    await _notify_members_once(context, NotificationKind.SPOT_GIVEN, promoted_ids)
    await _notify_members_once(context, NotificationKind.SPOT_LOST, demoted_ids)


async def _load_respondent_ids(
    context: Context, events: Sequence[Event], answers: Sequence[RsvpAnswer]
) -> dict[Event, set[int]]:
    rows = await context.db.execute(
        select(Rsvp.event_id, Rsvp.member_id)
        .join(Membership, Membership.id == Rsvp.member_id)
        .where(
            Rsvp.event_id.in_([event.id for event in events]),
            Rsvp.answer.in_(answers),
            Membership.removed_at.is_(None),
        )
    )
    member_ids: defaultdict[int, set[int]] = defaultdict(set)
    for event_id, member_id in rows:
        member_ids[event_id].add(member_id)
    return {event: member_ids[event.id] for event in events}


async def _notify_members_once(
    context: Context, kind: NotificationKind, member_ids_by_event: Mapping[Event, set[int]]
) -> None:
    notified_ids: set[int] = set()
    for event in sorted(member_ids_by_event, key=lambda event: event.starts_at):
        member_ids = member_ids_by_event[event] - notified_ids
        await notify_members(context, kind, member_ids, event_id=event.id)
        notified_ids |= member_ids
