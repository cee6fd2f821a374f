from dataclasses import dataclass

from sqlalchemy import bindparam, case, exists, select

from upcourt.models.accounts import User
from upcourt.models.groups import Membership
from upcourt.models.notifications import Delivery, MutedCategory
from upcourt.services.context import Context
from upcourt.services.groups.members import IS_GUEST, MEMBER_EMAIL
from upcourt.services.notifications.kinds import CATEGORY_BY_KIND


@dataclass(frozen=True)
class Recipient:
    user_id: int | None
    email: str


CATEGORY = case(CATEGORY_BY_KIND, value=Delivery.kind)
IS_MUTED = exists().where(MutedCategory.user_id == User.id, MutedCategory.category == CATEGORY)

RECIPIENTS_QUERY = (
    select(Delivery.id, Membership.user_id, MEMBER_EMAIL)
    .join_from(Delivery, Membership, Membership.id == Delivery.member_id)
    .outerjoin(User)
    .where(
        Delivery.id.in_(bindparam("delivery_ids")),
        Membership.removed_at.is_(None),
        ~IS_GUEST,
        ~IS_MUTED,
    )
)


async def resolve_recipients(context: Context, delivery_ids: list[int]) -> dict[int, Recipient]:
    """Map delivery ids to recipients, except for guests, former members and muted kinds."""
    rows = await context.db.execute(RECIPIENTS_QUERY, {"delivery_ids": delivery_ids})
    return {delivery_id: Recipient(user_id, email) for delivery_id, user_id, email in rows}
