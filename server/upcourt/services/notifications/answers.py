from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import ColumnElement, and_, select

from upcourt.domain.enums import RsvpAnswer
from upcourt.models.events import Event, Rsvp
from upcourt.models.groups import Membership
from upcourt.services.context import Context


async def load_answers(
    context: Context, event_ids: Collection[int], *member_conditions: ColumnElement[bool]
) -> defaultdict[int, dict[int, RsvpAnswer]]:
    """Map each of `event_ids` to the answers of its group's active members, by member id."""
    rows = await context.db.execute(
        select(Event.id, Membership.id, Rsvp.answer)
        .join(Membership, Membership.group_id == Event.group_id)
        .outerjoin(Rsvp, and_(Rsvp.event_id == Event.id, Rsvp.member_id == Membership.id))
        .where(Event.id.in_(event_ids), Membership.removed_at.is_(None), *member_conditions)
    )
    answers: defaultdict[int, dict[int, RsvpAnswer]] = defaultdict(dict)
    for event_id, member_id, answer in rows:
        answers[event_id][member_id] = answer or RsvpAnswer.NONE
    return answers
