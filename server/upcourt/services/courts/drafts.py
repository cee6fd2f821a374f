"""Proposing, reading and saving the court draft of an event."""

from collections import defaultdict

from sqlalchemy import delete, insert, select

from upcourt.domain.courts import Court
from upcourt.domain.enums import CourtSide
from upcourt.errors import ConflictError, InvalidFieldError
from upcourt.models.courts import CourtAssignment, DraftSlot
from upcourt.models.events import Event
from upcourt.schemas.courts import CourtDraft, SaveCourtsRequest
from upcourt.services.context import Context
from upcourt.services.courts.assignments import build_court, load_assignments
from upcourt.services.courts.draft_response import build_court_draft
from upcourt.services.courts.planning import (
    CourtLayout,
    PlanningData,
    list_member_ids,
    load_planning_data,
    propose_layout,
)
from upcourt.services.locks import lock_series_and_event
from upcourt.services.schedule.event_checks import check_not_cancelled


async def get_draft(context: Context, event: Event) -> CourtDraft:
    """Return the saved draft, or else the published courts, or else an unsaved proposal."""
    planning = await load_planning_data(context, event)
    if event.has_draft:
        layout = await load_draft_layout(context, planning)
    elif event.published_at:
        layout = planning.get_published_layout()
    else:
        layout = await propose_layout(planning)
    return build_court_draft(context, planning, layout)


async def propose_draft(context: Context, event: Event, version: int | None = None) -> CourtDraft:
    """Replace the draft with the proposal of the series' rule."""
    await lock_courts(context, event, version)
    planning = await load_planning_data(context, event)
    layout = await propose_layout(planning)
    await _store_draft(context, planning, layout)
    return build_court_draft(context, planning, layout)


async def save_draft(context: Context, event: Event, request: SaveCourtsRequest) -> CourtDraft:
    await lock_courts(context, event, request.version)
    planning = await load_planning_data(context, event)
    layout = {
        court.court_number: Court(tuple(court.side_a), tuple(court.side_b))
        for court in request.courts
    }
    if len(layout) < len(request.courts):
        raise InvalidFieldError("courts", "Each court can appear only once.")
    _check_layout(planning, layout)
    await _store_draft(context, planning, layout)
    return build_court_draft(context, planning, layout)


async def lock_courts(context: Context, event: Event, expected_version: int | None) -> None:
    """An `expected_version` of None accepts any version."""
    await lock_series_and_event(context, event)
    check_not_cancelled(event)
    if expected_version not in (None, event.courts_version):
        raise ConflictError("courts_outdated", "These courts have changed since you opened them.")


async def load_draft_layout(context: Context, planning: PlanningData) -> CourtLayout:
    """Return the saved draft, with the courts that were locked since then as published."""
    locked_member_ids = list_member_ids(planning.locked_courts)
    rows = await context.db.execute(
        select(CourtAssignment.court_number, DraftSlot)
        .join(DraftSlot)
        .where(
            CourtAssignment.event_id == planning.event.id,
            DraftSlot.member_id.not_in(locked_member_ids),
        )
        .order_by(DraftSlot.id)
    )
    slots_by_court: defaultdict[int, list[DraftSlot]] = defaultdict(list)
    for court_number, slot in rows:
        slots_by_court[court_number].append(slot)
    layout = {court_number: build_court(slots) for court_number, slots in slots_by_court.items()}
    return layout | planning.locked_courts


async def delete_draft(context: Context, event: Event) -> None:
    assignment_ids = select(CourtAssignment.id).where(CourtAssignment.event_id == event.id)
    await context.db.execute(
        delete(DraftSlot).where(DraftSlot.assignment_id.in_(assignment_ids)),
        execution_options={"synchronize_session": False},
    )
    event.has_draft = False
    event.courts_version += 1


def _check_layout(planning: PlanningData, layout: CourtLayout) -> None:
    event = planning.event
    member_ids = list_member_ids(layout)
    side_sizes = [len(court.get_side(side)) for court in layout.values() for side in CourtSide]
    if max(layout, default=0) > event.court_count:
        raise InvalidFieldError("courts", f"This event has no court {max(layout)}.")
    if max(side_sizes, default=0) > event.series.play_type.side_size:
        raise InvalidFieldError("courts", "Singles has one player on each side.")
    if len(set(member_ids)) < len(member_ids):
        raise InvalidFieldError("courts", "A player can have only one spot.")
    if not planning.members.keys() >= set(member_ids):
        raise InvalidFieldError("courts", "Only members of this group can play.")
    for court_number, court in planning.locked_courts.items():
        if layout.get(court_number) != court:
            message = f"Court {court_number} has a score, so its players can’t change."
            raise ConflictError("court_locked", message)


async def _create_missing_assignments(context: Context, planning: PlanningData) -> None:
    event = planning.event
    rows = [
        {"group_id": event.group_id, "event_id": event.id, "court_number": court_number}
        for court_number in range(1, event.court_count + 1)
        if court_number not in planning.assignments
    ]
    if rows:
        await context.db.execute(insert(CourtAssignment), rows)
        for assignment in await load_assignments(context, event):
            planning.assignments[assignment.court_number] = assignment


async def _store_draft(context: Context, planning: PlanningData, layout: CourtLayout) -> None:
    event = planning.event
    await _create_missing_assignments(context, planning)
    await delete_draft(context, event)
    rows = [
        {"assignment_id": planning.assignments[number].id, "side": side, "member_id": member_id}
        for number, court in layout.items()
        for side in CourtSide
        for member_id in court.get_side(side)
    ]
    if rows:
        await context.db.execute(insert(DraftSlot), rows)
    event.has_draft = True
