"""A published doubles court, for the tests of results."""

from dataclasses import dataclass
from uuid import uuid4

from tests.support.api import ApiUser
from tests.support.club import Club, build_sets
from tests.support.courts import publish_draft
from tests.support.rsvps import get_event


@dataclass
class PublishedMatch:
    """A and D are side A. B and C are side B."""

    club: Club
    event: dict
    court: dict
    players: dict[str, ApiUser]

    async def get_stored_result(self):
        detail = await get_event(self.club.captain, self.event)
        return detail["courts"][0]["result"]

    async def get_standing(self, display_name):
        """Return None for a member who is not in the standings."""
        standings = await self.club.get_standings(self.event)
        return next((row for row in standings if row["displayName"] == display_name), None)


async def publish_match(club, *, has_sub=False, **series_overrides):
    """With `has_sub`, D is a sub."""
    players = [*await club.add_players("ABC"), await club.add_player("D", is_sub=has_sub)]
    event = await club.create_event(**series_overrides)
    court = await publish_sides(club, event, [players[0], players[3]], players[1:3])
    return PublishedMatch(club, event, court, dict(zip("ABCD", players, strict=True)))


async def publish_sides(club, event, side_a, side_b, court_number=1):
    """Publish `side_a` against `side_b` as the only occupied court of `event`."""
    path = f"/events/{event['id']}"
    await club.answer_event(event, side_a + side_b)
    court = {
        "courtNumber": court_number,
        "sideA": [player.member_id for player in side_a],
        "sideB": [player.member_id for player in side_b],
    }
    draft = await club.captain.get(f"{path}/courts")
    draft = await club.captain.put(
        f"{path}/courts", {"version": draft["version"], "courts": [court]}
    )
    published = await publish_draft(club, draft)
    return published["courts"][court_number - 1]


def build_correction_body(score):
    return {"sets": build_sets(score), "clientId": uuid4().hex}
