"""Ends a membership. Removal, leaving and account deletion share this code."""

from sqlalchemy import delete, select

from upcourt.domain.enums import EventState, Role, RsvpAnswer
from upcourt.models.courts import CourtAssignment, DraftSlot
from upcourt.models.events import Event, Rsvp
from upcourt.models.groups import Membership
from upcourt.models.invitations import Invitation
from upcourt.services.context import Context
from upcourt.services.courts.spots import offer_open_slots, release_spot
from upcourt.services.locks import lock_future_events, lock_group
from upcourt.services.results.standings_cache import rebuild_group_standings


async def end_membership(context: Context, member: Membership) -> None:
    """Withdraw the active `member` from future events and revoke access. Results stay."""
    await lock_group(context, member.group_id)
    await _withdraw_from_future_events(context, member)
    await _delete_future_draft_slots(context, member)
    await context.db.execute(delete(Invitation).where(Invitation.guest_id == member.id))
    member.removed_at = context.get_current_time()
    member.role = Role.PLAYER
    await rebuild_group_standings(context, member.group_id)
    if member.user_id is not None:
        context.mark_access_changed(member.user_id)
    context.mark_group_changed(member.group_id)


async def _withdraw_from_future_events(context: Context, member: Membership) -> None:
    # Unanswered events are locked too, or a simultaneous first answer could keep a slot.
    events = {event.id: event for event in await lock_future_events(context, member.group_id)}
    rsvps = await context.db.scalars(
        select(Rsvp).where(Rsvp.member_id == member.id, Rsvp.event_id.in_(events))
    )
    for rsvp in rsvps.all():
        event = events[rsvp.event_id]
        was_in = rsvp.answer is RsvpAnswer.IN and event.state is not EventState.CANCELLED
        if was_in:
            await release_spot(context, event, member.id)
        await context.db.delete(rsvp)
        if was_in:
            await offer_open_slots(context, event)


async def _delete_future_draft_slots(context: Context, member: Membership) -> None:
    future_assignment_ids = (
        select(CourtAssignment.id)
        .join(CourtAssignment.event)
        .where(Event.group_id == member.group_id, Event.starts_at > context.get_current_time())
    )
    await context.db.execute(
        delete(DraftSlot).where(
            DraftSlot.member_id == member.id, DraftSlot.assignment_id.in_(future_assignment_ids)
        ),
        execution_options={"synchronize_session": False},
    )
