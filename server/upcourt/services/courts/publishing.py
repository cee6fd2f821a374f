"""Turns the draft of an event into its published courts."""

from dataclasses import replace

from sqlalchemy import delete, update
from sqlalchemy.dialects.mysql import insert

from upcourt.domain.enums import CourtSide, RsvpAnswer
from upcourt.errors import ConflictError
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.events import Event, Rsvp
from upcourt.models.notifications import NotificationKind
from upcourt.schemas.courts import CourtDraft
from upcourt.services.context import Context
from upcourt.services.courts.assignments import build_court, load_assignments, update_event_state
from upcourt.services.courts.draft_response import build_court_draft
from upcourt.services.courts.drafts import delete_draft, load_draft_layout, lock_courts
from upcourt.services.courts.planning import (
    CourtLayout,
    PlanningData,
    list_member_ids,
    load_planning_data,
)
from upcourt.services.courts.spots import SlotsByMemberId, build_slot_values, fill_open_slots
from upcourt.services.notifications.queue import notify_members
from upcourt.services.results.standings_cache import rebuild_standings
from upcourt.services.schedule.lineups import load_lineup

# A court number, and the two sides in any order.
Matchup = tuple[int, set[frozenset[int]]]


async def publish_draft(context: Context, event: Event, version: int) -> CourtDraft:
    await lock_courts(context, event, version)
    planning = await load_planning_data(context, event)
    layout = await load_draft_layout(context, planning)
    member_ids = list_member_ids(layout)
    if not event.has_draft or not member_ids:
        raise ConflictError("draft_empty", "Put players on a court before you publish.")

    current_time = context.get_current_time()
    if current_time < event.starts_at:
        _check_members_are_in(planning, member_ids)
    else:
        await _record_attendance(context, planning, member_ids)

    previous_layout = planning.get_published_layout()
    previous_slots = _map_slots(planning)
    await _replace_slots(context, planning, layout, previous_slots)
    await delete_draft(context, event)
    event.published_at = current_time
    event.subs_opened_at = event.subs_opened_at or current_time
    await fill_open_slots(context, event, previous_slots)
    await update_event_state(context, event)
    if planning.locked_courts:
        await rebuild_standings(context, event.series)
    if current_time < event.ends_at:
        await _notify_affected_members(context, planning, previous_layout)
    context.mark_group_changed(event.group_id)
    planning = replace(planning, lineup=await load_lineup(context, event))
    return build_court_draft(context, planning, planning.get_published_layout())


def _check_members_are_in(planning: PlanningData, member_ids: list[int]) -> None:
    lineup = planning.lineup
    allowed_ids = {*lineup.playing, *lineup.waitlisted, *list_member_ids(planning.locked_courts)}
    names = [
        planning.members[member_id].display_name
        for member_id in member_ids
        if member_id not in allowed_ids
    ]
    if names:
        verb = "is" if len(names) == 1 else "are"
        message = f"{', '.join(names)} {verb} no longer In. Take them off court to publish."
        raise ConflictError("player_not_in", message)


async def _record_attendance(
    context: Context, planning: PlanningData, member_ids: list[int]
) -> None:
    """Set the active members among `member_ids` to In, whatever they answered before the start."""
    current_time = context.get_current_time()
    rows = [
        {
            "event_id": planning.event.id,
            "member_id": member_id,
            "answer": RsvpAnswer.IN,
            "is_advance": False,
            "answered_at": current_time,
            "submitted_at": current_time,
        }
        for member_id in member_ids
        if planning.members[member_id].removed_at is None
    ]
    if rows:
        await context.db.execute(
            insert(Rsvp).values(rows).on_duplicate_key_update(answer=RsvpAnswer.IN)
        )


async def _replace_slots(
    context: Context, planning: PlanningData, layout: CourtLayout, previous_slots: SlotsByMemberId
) -> None:
    changed_assignments = [
        assignment
        for court_number, assignment in planning.assignments.items()
        if build_court(assignment.slots) != layout.get(court_number)
    ]
    changed_ids = [assignment.id for assignment in changed_assignments]
    await context.db.execute(delete(CourtSlot).where(CourtSlot.assignment_id.in_(changed_ids)))
    await context.db.execute(
        update(CourtAssignment)
        .where(CourtAssignment.id.in_(changed_ids))
        .values(published_at=context.get_current_time())
    )
    rows = [
        build_slot_values(planning.event, side, planning.members[member_id], previous_slots)
        | {"assignment_id": assignment.id}
        for assignment in changed_assignments
        if assignment.court_number in layout
        for side in CourtSide
        for member_id in layout[assignment.court_number].get_side(side)
    ]
    if rows:
        await context.db.execute(insert(CourtSlot), rows)
    # A query fills only the collections that are expired.
    for assignment in changed_assignments:
        context.db.expire(assignment, ["slots"])
    await load_assignments(context, planning.event)


def _map_slots(planning: PlanningData) -> SlotsByMemberId:
    assignments = planning.assignments.values()
    return {slot.member_id: slot for assignment in assignments for slot in assignment.slots}


async def _notify_affected_members(
    context: Context, planning: PlanningData, previous_layout: CourtLayout
) -> None:
    previous_matchups = _map_matchups(previous_layout)
    matchups = _map_matchups(planning.get_published_layout())
    changed_ids = [
        member_id
        for member_id in matchups
        if matchups[member_id] != previous_matchups.get(member_id)
    ]
    dropped_ids = set(planning.lineup.playing) - matchups.keys()
    event_id = planning.event.id
    await notify_members(context, NotificationKind.COURTS_PUBLISHED, changed_ids, event_id=event_id)
    await notify_members(context, NotificationKind.SPOT_LOST, dropped_ids, event_id=event_id)


def _map_matchups(layout: CourtLayout) -> dict[int, Matchup]:
    return {
        member_id: (court_number, {frozenset(court.side_a), frozenset(court.side_b)})
        for court_number, court in layout.items()
        for member_id in court.member_ids
    }
