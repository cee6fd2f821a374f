"""Builds the reply that the Court Assignment screen edits."""

from upcourt.domain.courts import Court
from upcourt.domain.names import normalize_name
from upcourt.schemas.courts import CourtDraft, DraftCourt, DraftPlayer
from upcourt.services.context import Context
from upcourt.services.courts.planning import CourtLayout, PlanningData, list_member_ids
from upcourt.services.schedule.event_summaries import build_event_header


def build_court_draft(context: Context, planning: PlanningData, layout: CourtLayout) -> CourtDraft:
    event = planning.event
    in_member_ids = planning.lineup.playing + planning.lineup.waitlisted
    member_ids = in_member_ids + list_member_ids(layout)
    has_started = context.get_current_time() >= event.starts_at
    # RSVPs close at the start, so from then on a captain can record anyone who played.
    if has_started:
        active_members = [member for member in planning.members.values() if not member.removed_at]
        active_members.sort(key=lambda member: normalize_name(member.display_name))
        member_ids += [member.id for member in active_members]
    previous_pairs = planning.history.get_previous_pairs(event.series.play_type)
    return CourtDraft(
        event=build_event_header(event),
        version=event.courts_version,
        assign_rule=event.series.assign_rule,
        has_started=has_started,
        courts=_build_draft_courts(planning, layout),
        published_courts=(
            _build_draft_courts(planning, planning.get_published_layout())
            if event.published_at
            else None
        ),
        players=[
            _build_draft_player(planning, member_id, is_in=member_id in in_member_ids)
            for member_id in dict.fromkeys(member_ids)
        ],
        previous_pairs=[list(pair) for pair in sorted(previous_pairs)],
    )


def _build_draft_courts(planning: PlanningData, layout: CourtLayout) -> list[DraftCourt]:
    return [
        _build_draft_court(planning, layout, court_number)
        for court_number in range(1, planning.event.court_count + 1)
    ]


def _build_draft_court(
    planning: PlanningData, layout: CourtLayout, court_number: int
) -> DraftCourt:
    assignment = planning.assignments.get(court_number)
    court = layout.get(court_number, Court(side_a=(), side_b=()))
    return DraftCourt(
        id=assignment.id if assignment else None,
        court_number=court_number,
        side_a=list(court.side_a),
        side_b=list(court.side_b),
        is_locked=court_number in planning.locked_courts,
    )


def _build_draft_player(planning: PlanningData, member_id: int, *, is_in: bool) -> DraftPlayer:
    player = planning.players[member_id]
    position = player.ladder_position
    return DraftPlayer(
        id=member_id,
        display_name=player.name,
        is_sub=player.is_sub,
        is_in=is_in,
        waitlist_position=planning.lineup.get_waitlist_position(member_id),
        earned_court_number=position.next_court_number if position else None,
        previous_court_number=position.previous_court_number if position else None,
    )
