"""A published court, as one of its players sees it."""

from collections.abc import Collection
from dataclasses import dataclass, field

from sqlalchemy import select, tuple_
from sqlalchemy.orm import aliased

from upcourt.domain.enums import CourtSide
from upcourt.models.courts import CourtAssignment, CourtSlot
from upcourt.models.groups import Membership
from upcourt.services.context import Context

OwnSlot = aliased(CourtSlot)

# An event id and a member id.
SlotKey = tuple[int | None, int | None]


@dataclass(frozen=True)
class Matchup:
    court_number: int
    side: CourtSide
    partner_names: list[str] = field(default_factory=list)
    opponent_names: list[str] = field(default_factory=list)


async def load_matchups(context: Context, keys: Collection[SlotKey]) -> dict[SlotKey, Matchup]:
    """Map each of `keys` whose member has a slot at its event to that member's matchup."""
    if not keys:
        return {}
    rows = await context.db.execute(
        select(OwnSlot.event_id, OwnSlot.member_id, OwnSlot.side, CourtAssignment.court_number)
        .add_columns(CourtSlot.member_id, CourtSlot.side, Membership.display_name)
        .join_from(OwnSlot, CourtAssignment, CourtAssignment.id == OwnSlot.assignment_id)
        .join(CourtSlot, CourtSlot.assignment_id == OwnSlot.assignment_id)
        .join(CourtSlot.member)
        .where(tuple_(OwnSlot.event_id, OwnSlot.member_id).in_(keys))
        .order_by(CourtSlot.id)
    )
    matchups: dict[SlotKey, Matchup] = {}
    for event_id, member_id, side, court_number, player_id, player_side, player_name in rows:
        matchup = matchups.setdefault((event_id, member_id), Matchup(court_number, side))
        if player_side is not side:
            matchup.opponent_names.append(player_name)
        elif player_id != member_id:
            matchup.partner_names.append(player_name)
    return matchups
