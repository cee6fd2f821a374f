from dataclasses import dataclass

from sqlalchemy import bindparam, exists, select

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


IS_MUTED = exists().where(
    MutedCategory.user_id == User.id, MutedCategory.category == bindparam("category")
)

RECIPIENT_QUERY = (
    select(Membership.user_id, MEMBER_EMAIL)
    .outerjoin_from(Membership, User)
    .where(
        Membership.id == bindparam("member_id"),
        Membership.removed_at.is_(None),
        ~IS_GUEST,
        ~IS_MUTED,
    )
)


async def resolve_recipient(context: Context, delivery: Delivery) -> Recipient | None:
    """Return None if the member of `delivery` has left, is a guest or has muted its kind."""
    rows = await context.db.execute(
        RECIPIENT_QUERY,
        {"member_id": delivery.member_id, "category": CATEGORY_BY_KIND[delivery.kind]},
    )
    row = rows.first()
    return Recipient(*row) if row else None
