"""Plays the events of a demo series through the services."""

import random
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev.clock import AdjustableClock
from upcourt.domain.enums import RsvpAnswer
from upcourt.models.courts import CourtAssignment
from upcourt.models.events import Event
from upcourt.models.groups import Membership
from upcourt.models.results import Result
from upcourt.schemas.courts import DraftCourt
from upcourt.schemas.results import ScorePair, SubmitResultRequest
from upcourt.schemas.series import CreateSeriesRequest
from upcourt.services.access import LOADER_OPTIONS
from upcourt.services.context import Context
from upcourt.services.courts.drafts import propose_draft
from upcourt.services.courts.publishing import publish_draft
from upcourt.services.results.approval import approve_result
from upcourt.services.results.submission import submit_result
from upcourt.services.schedule.rsvps import store_answer
from upcourt.services.schedule.series import create_series

SET_SCORES = [(6, 1), (6, 2), (6, 3), (6, 3), (6, 4), (6, 4), (7, 5), (7, 6)]
# The side that wins each set. The last one wins the match.
SET_WINNER_SEQUENCES = ["aa", "aa", "bb", "bb", "aba", "baa", "bab", "abb"]
# The captain wins in every other week, and so climbs the ladder.
CAPTAIN_DEFEAT_WEEK = 2


@dataclass(frozen=True)
class SeasonSimulator:
    context: Context
    clock: AdjustableClock
    rng: random.Random
    # The members of one group, by user id. The first is the captain.
    members: dict[int, Membership]

    @property
    def captain(self) -> Membership:
        return next(iter(self.members.values()))

    @property
    def regulars(self) -> list[Membership]:
        return [member for member in self.members.values() if not member.is_sub]

    async def create_events(self, request: CreateSeriesRequest) -> list[Event]:
        series = await create_series(self.context, self.captain.group_id, request)
        events = await self.context.db.scalars(
            select(Event)
            .where(Event.series_id == series.id)
            .order_by(Event.week_number)
            .options(joinedload(Event.series))
        )
        return list(events)

    async def store_answers(
        self, event: Event, members: list[Membership], answer: RsvpAnswer
    ) -> None:
        for member in members:
            await store_answer(self.context, event, member, answer, self.clock.get_current_time())

    async def publish_courts(self, event: Event) -> list[DraftCourt]:
        draft = await propose_draft(self.context, event)
        published = await publish_draft(self.context, event, draft.version)
        return published.courts

    async def play_event(self, event: Event, *, is_approved: bool = True) -> None:
        """Move the clock back to a past `event`, and fill, publish and score its courts."""
        current_time = self.clock.get_current_time()
        self.clock.set_current_time(event.starts_at - timedelta(days=2))
        players = [self.captain, *self.rng.sample(self.regulars[1:], event.capacity - 1)]
        absentees = [member for member in self.regulars if member not in players]
        await self.store_answers(event, players, RsvpAnswer.IN)
        await self.store_answers(event, absentees, RsvpAnswer.OUT)
        courts = await self.publish_courts(event)

        self.clock.set_current_time(event.ends_at)
        for court in courts:
            result = await self._submit_score(court, self._choose_set_winners(event, court))
            if is_approved:
                await approve_result(self.context, result, self.captain)
        self.clock.set_current_time(current_time)

    def _choose_set_winners(self, event: Event, court: DraftCourt) -> str:
        sequences = SET_WINNER_SEQUENCES
        if self.captain.id in court.side_a + court.side_b:
            captain_side, other_side = ("a", "b") if self.captain.id in court.side_a else ("b", "a")
            winner = other_side if event.week_number == CAPTAIN_DEFEAT_WEEK else captain_side
            sequences = [sequence for sequence in sequences if sequence.endswith(winner)]
        return self.rng.choice(sequences)

    async def _submit_score(self, court: DraftCourt, set_winners: str) -> Result:
        request = SubmitResultRequest(
            assignment_id=court.id,
            side_a=court.side_a,
            side_b=court.side_b,
            sets=[self._generate_set(winner) for winner in set_winners],
            client_id="demo",
        )
        db = self.context.db
        assignments = await db.scalars(
            select(CourtAssignment).filter_by(id=court.id).options(*LOADER_OPTIONS[CourtAssignment])
        )
        submitter = await db.get_one(Membership, court.side_b[0])
        submitted = await submit_result(self.context, assignments.one(), submitter, request)
        return await db.get_one(Result, submitted.id, options=LOADER_OPTIONS[Result])

    def _generate_set(self, winning_side: str) -> ScorePair:
        won, lost = self.rng.choice(SET_SCORES)
        return ScorePair(a=won, b=lost) if winning_side == "a" else ScorePair(a=lost, b=won)
