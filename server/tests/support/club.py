"""Builds a group, and runs its league week through the API."""

from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import update

from tests.support.api import Api, ApiUser
from tests.support.courts import propose_draft, publish_draft
from tests.support.rsvps import send_answer
from upcourt.models.groups import Membership
from upcourt.services.context import open_transaction
from upcourt.services.results.standings_cache import rebuild_group_standings

# The first event is eight days after the time at which the test clock starts.
SERIES_DEFAULTS = {
    "name": "Winter League",
    "format": "roundRobin",
    "playType": "doubles",
    "assignRule": "ranking",
    "firstDate": "2027-01-12",
    "weekday": 2,
    "startTime": "19:00",
    "timeZone": "Europe/London",
    "weeks": 3,
    "courts": 1,
}


def build_sets(score):
    """Convert "6-3 6-4" to the API's sets."""
    return [dict(zip("ab", map(int, games.split("-")), strict=True)) for games in score.split()]


def build_result_body(court, score="6-3 6-4", **overrides):
    return {
        "assignmentId": court["id"],
        "sideA": court["sideA"],
        "sideB": court["sideB"],
        "sets": build_sets(score),
        "clientId": uuid4().hex,
        **overrides,
    }


@dataclass
class Club:
    api: Api
    captain: ApiUser
    group_id: int
    invite_code: str
    venue_id: int

    async def add_player(self, display_name="Sam", **membership_values):
        """`membership_values` are Membership columns, such as `is_sub=True`."""
        player = await self.api.create_user(display_name)
        group = await player.post("/groups/join", {"code": self.invite_code})
        player.member_id = group["myMemberId"]
        if membership_values:
            async with open_transaction(self.api.runtime) as context:
                await context.db.execute(
                    update(Membership)
                    .where(Membership.id == player.member_id)
                    .values(membership_values)
                )
                await rebuild_group_standings(context, self.group_id)
        return player

    async def add_players(self, display_names):
        """A string adds one player per letter."""
        return [await self.add_player(display_name) for display_name in display_names]

    def build_series_body(self, **overrides):
        return {**SERIES_DEFAULTS, "venueId": self.venue_id, **overrides}

    async def create_events(self, **overrides):
        """Create a series with the camelCase `overrides`, and return its events."""
        body = self.build_series_body(**overrides)
        series = await self.captain.post(f"/groups/{self.group_id}/series", body)
        return (await self.captain.get(f"/series/{series['id']}/events"))["items"]

    async def create_event(self, **overrides):
        return (await self.create_events(**overrides))[0]

    async def answer_event(self, event, players, answer="in"):
        for player in players:
            await send_answer(player, event, answer)

    async def publish_courts(self, event, players=()):
        """Answer In for `players`, publish the proposal and return its courts."""
        await self.answer_event(event, players)
        draft = await propose_draft(self, event)
        return (await publish_draft(self, draft))["courts"]

    async def submit_result(self, court, score="6-3 6-4", submitter=None):
        return await (submitter or self.captain).post("/results", build_result_body(court, score))

    async def approve_result(self, result):
        return await self.captain.post(f"/results/{result['id']}/approve")

    async def reject_result(self, result, reason):
        return await self.captain.post(f"/results/{result['id']}/reject", {"reason": reason})

    async def record_result(self, court, score="6-3 6-4"):
        """Submit and approve `score`."""
        return await self.approve_result(await self.submit_result(court, score))

    async def get_standings(self, event):
        return (await self.captain.get(f"/series/{event['seriesId']}/standings"))["items"]


async def create_club(api, name="Riverside Padel"):
    captain = await api.create_user("Zoe Captain")
    group = await captain.post("/groups", {"name": name, "sport": "padel"})
    captain.member_id = group["myMemberId"]
    venue_body = {"name": "Riverside Club", "addressText": "14 Mill Lane", "courtCount": 6}
    venue = await captain.post(f"/groups/{group['id']}/venues", venue_body)
    return Club(api, captain, group["id"], group["inviteCode"], venue["id"])
