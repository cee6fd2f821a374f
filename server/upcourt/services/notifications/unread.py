"""The read state of a user's notifications, across their groups."""

from sqlalchemy import BindParameter, ColumnElement, and_, bindparam, func, select, update

from upcourt.models.groups import Membership
from upcourt.models.notifications import Notification
from upcourt.services.context import Context


def is_addressed_to(user_id: int | BindParameter[int]) -> ColumnElement[bool]:
    """Excludes the groups that the user is no longer in."""
    member_ids = select(Membership.id).filter_by(user_id=user_id, removed_at=None)
    return Notification.member_id.in_(member_ids)


def _is_unread_by(user_id: int | BindParameter[int]) -> ColumnElement[bool]:
    return and_(is_addressed_to(user_id), Notification.read_at.is_(None))


UNREAD_COUNT_QUERY = select(func.count()).where(_is_unread_by(bindparam("user_id")))


async def count_unread_notifications(context: Context, user_id: int) -> int:
    counts = await context.db.scalars(UNREAD_COUNT_QUERY, {"user_id": user_id})
    return counts.one()


async def mark_notifications_read(context: Context, user_id: int, last_id: int) -> None:
    """Notifications after `last_id` stay unread, because the user has not seen them."""
    await context.db.execute(
        update(Notification)
        .where(_is_unread_by(user_id), Notification.id <= last_id)
        .values(read_at=context.get_current_time())
        .execution_options(synchronize_session=False)
    )
