"""Frees and fills single spots without moving anyone else. The caller holds the event's lock."""

from upcourt.domain.enums import CourtSide, WaitlistPolicy
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event
from upcourt.models.groups import Membership
from upcourt.models.notifications import NotificationKind
from upcourt.services.context import Context
from upcourt.services.courts.assignments import build_court, load_assignments, load_result_states
from upcourt.services.groups.members import load_captain_ids
from upcourt.services.notifications.queue import notify_members
from upcourt.services.schedule.lineups import load_lineup

SlotsByMemberId = dict[int, CourtSlot]


async def release_spot(context: Context, event: Event, member_id: int) -> None:
    """Call while `member_id` is still In; after changing the RSVP, call `offer_open_slots`."""
    if not event.is_open(context.get_current_time()):
        return
    if event.published_at:
        await _free_slot(context, event, member_id)
        return
    lineup = await load_lineup(context, event)
    if member_id in lineup.playing:
        promoted_ids = lineup.waitlisted[:1]
        await notify_members(context, NotificationKind.SPOT_GIVEN, promoted_ids, event_id=event.id)


async def notify_displaced_member(context: Context, event: Event, member_id: int) -> None:
    """Call after `member_id` answers In. Under `mostByesFirst` that can take another's spot."""
    if event.published_at or event.series.waitlist_policy is not WaitlistPolicy.MOST_BYES_FIRST:
        return
    lineup = await load_lineup(context, event)
    if member_id in lineup.playing:
        displaced_ids = lineup.waitlisted[:1]
        await notify_members(context, NotificationKind.SPOT_LOST, displaced_ids, event_id=event.id)


async def offer_open_slots(context: Context, event: Event) -> None:
    member_ids = await fill_open_slots(context, event)
    await notify_members(context, NotificationKind.SPOT_GIVEN, member_ids, event_id=event.id)


async def fill_open_slots(
    context: Context, event: Event, previous_slots: SlotsByMemberId | None = None
) -> list[int]:
    """Give the open slots of a published future event to its waitlist. Return who got one."""
    current_time = context.get_current_time()
    if event.published_at is None or not event.is_open(current_time):
        return []
    lineup = await load_lineup(context, event)
    if not lineup.waitlisted:
        return []
    open_slots = await _list_open_slots(context, event)
    member_ids = lineup.waitlisted[: len(open_slots)]
    for member_id, (assignment, side) in zip(member_ids, open_slots, strict=False):
        member = await context.db.get_one(Membership, member_id)
        assignment.slots.append(
            CourtSlot(**build_slot_values(event, side, member, previous_slots or {}))
        )
        assignment.published_at = current_time
    return member_ids


def build_slot_values(
    event: Event, side: CourtSide, member: Membership, previous_slots: SlotsByMemberId
) -> dict[str, object]:
    """A member who only changes slot keeps the flags that their previous slot stored."""
    previous_slot = previous_slots.get(member.id)
    return {
        "event_id": event.id,
        "side": side,
        "member_id": member.id,
        "is_sub": previous_slot.is_sub if previous_slot else member.is_sub,
        "counts_in_standings": (
            previous_slot.counts_in_standings if previous_slot else not member.is_sub
        ),
    }


async def _list_open_slots(
    context: Context, event: Event
) -> list[tuple[CourtAssignment, CourtSide]]:
    """Return the open slots in court order, with those of empty courts last."""
    assignments = sorted(
        await load_assignments(context, event), key=lambda assignment: not assignment.slots
    )
    open_slots = []
    for assignment in assignments:
        court = build_court(assignment.slots)
        for side in CourtSide:
            open_count = event.series.play_type.side_size - len(court.get_side(side))
            open_slots += [(assignment, side)] * open_count
    return open_slots


async def _free_slot(context: Context, event: Event, member_id: int) -> None:
    result_states = await load_result_states(context, event)
    for assignment in await load_assignments(context, event):
        remaining_slots = [slot for slot in assignment.slots if slot.member_id != member_id]
        if remaining_slots == assignment.slots or assignment.court_number in result_states:
            continue
        assignment.slots = remaining_slots
        assignment.published_at = context.get_current_time()
        await notify_members(
            context,
            NotificationKind.PLAYER_DROPPED_OUT,
            await load_captain_ids(context, event.group_id) - {member_id},
            event_id=event.id,
            subject_member_id=member_id,
        )
