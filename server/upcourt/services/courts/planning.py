"""Loads what the assignment rules need to know about an event, and applies them."""

import asyncio
from dataclasses import dataclass

from sqlalchemy import and_, select

from upcourt.domain.courts import Court
from upcourt.domain.ladder import compute_ladder_positions
from upcourt.domain.matches import list_scored_events
from upcourt.domain.pair_history import PairHistory, build_pair_history
from upcourt.domain.players import Player
from upcourt.domain.proposal import propose_courts
from upcourt.domain.waitlist import Lineup
from upcourt.models.courts import CourtAssignment
from upcourt.models.events import Event
from upcourt.models.groups import Membership
from upcourt.models.results import Standing
from upcourt.services.context import Context
from upcourt.services.courts.assignments import build_court, load_assignments, load_result_states
from upcourt.services.results.season import load_published_events
from upcourt.services.schedule.lineups import load_lineup
from upcourt.services.schedule.series_seeding import load_seed_ranks

# Courts by court number.
CourtLayout = dict[int, Court]


@dataclass(frozen=True)
class PlanningData:
    event: Event
    assignments: dict[int, CourtAssignment]
    locked_courts: CourtLayout
    lineup: Lineup
    # Every current and former member, by member id.
    members: dict[int, Membership]
    players: dict[int, Player]
    history: PairHistory
    has_approved_result: bool

    def get_published_layout(self) -> CourtLayout:
        return {
            court_number: build_court(assignment.slots)
            for court_number, assignment in self.assignments.items()
        }


async def load_planning_data(context: Context, event: Event) -> PlanningData:
    series = event.series
    published_events = await load_published_events(context, series.id)
    earlier_events = [other for other in published_events if other.starts_at < event.starts_at]
    ladder_positions = compute_ladder_positions(earlier_events, series.format)
    result = await context.db.execute(
        select(Membership, Standing.rank, Standing.played)
        .outerjoin(
            Standing, and_(Standing.member_id == Membership.id, Standing.series_id == series.id)
        )
        .where(Membership.group_id == event.group_id)
    )
    rows = result.all()
    assignments = {
        assignment.court_number: assignment for assignment in await load_assignments(context, event)
    }
    seed_ranks = await load_seed_ranks(context, series)
    return PlanningData(
        event=event,
        assignments=assignments,
        locked_courts={
            court_number: build_court(assignments[court_number].slots)
            for court_number in await load_result_states(context, event)
        },
        lineup=await load_lineup(context, event, include_subs=True),
        members={member.id: member for member, _, _ in rows},
        players={
            member.id: Player(
                member_id=member.id,
                name=member.display_name,
                ranking_points=member.ranking_points,
                is_sub=member.is_sub,
                rank=rank,
                played=played or 0,
                ladder_position=ladder_positions.get(member.id),
                seed_rank=seed_ranks.get(member.id),
            )
            for member, rank, played in rows
        },
        history=build_pair_history(
            ([match.court for match in other.matches] for other in earlier_events), series.play_type
        ),
        has_approved_result=bool(list_scored_events(earlier_events)),
    )


async def propose_layout(planning: PlanningData) -> CourtLayout:
    """Apply the series' rule to the courts and the players that no result has locked."""
    event, locked_courts = planning.event, planning.locked_courts
    locked_member_ids = set(list_member_ids(locked_courts))
    court_numbers = [
        number for number in range(1, event.court_count + 1) if number not in locked_courts
    ]
    queue = [
        planning.players[member_id]
        for member_id in planning.lineup.playing + planning.lineup.waitlisted
        if member_id not in locked_member_ids
    ]
    # The rotation search is CPU-bound and would block the event loop.
    courts = await asyncio.to_thread(
        propose_courts,
        series_format=event.series.format,
        play_type=event.series.play_type,
        assign_rule=event.series.assign_rule,
        players=queue[: len(court_numbers) * event.series.play_type.court_size],
        history=planning.history,
        court_count=len(court_numbers),
        week_count=event.series.weeks,
        has_approved_result=planning.has_approved_result,
    )
    return dict(zip(court_numbers, courts, strict=False)) | locked_courts


def list_member_ids(layout: CourtLayout) -> list[int]:
    return [member_id for court in layout.values() for member_id in court.member_ids]
