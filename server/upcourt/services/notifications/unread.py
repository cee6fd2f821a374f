"""The read state of a user's notifications, across their groups."""

from sqlalchemy import ColumnElement, and_, func, select, update

from upcourt.models.groups import Membership
from upcourt.models.notifications import Notification
from upcourt.services.context import Context


def is_active_membership_of(user_id: int) -> ColumnElement[bool]:
    return and_(Membership.user_id == user_id, Membership.removed_at.is_(None))


async def count_unread_notifications(context: Context, user_id: int) -> int:
    counts = await context.db.scalars(select(func.count()).where(_is_unread_by(user_id)))
    return counts.one()


async def mark_notifications_read(context: Context, user_id: int, last_id: int) -> None:
    """Notifications after `last_id` stay unread, because the user has not seen them."""
    await context.db.execute(
        update(Notification)
        .where(_is_unread_by(user_id), Notification.id <= last_id)
        .values(read_at=context.get_current_time())
        .execution_options(synchronize_session=False)
    )


def _is_unread_by(user_id: int) -> ColumnElement[bool]:
    member_ids = select(Membership.id).where(is_active_membership_of(user_id))
    return and_(Notification.member_id.in_(member_ids), Notification.read_at.is_(None))
