"""Locks and deletes `user` rows. Lock a user before any of their codes or groups."""

from sqlalchemy import delete, select

from upcourt.errors import InvalidTokenError
from upcourt.models.accounts import User
from upcourt.services.context import Context


async def lock_user(context: Context, user_id: int) -> User:
    """Raise InvalidTokenError if a simultaneous request has deleted the account."""
    user = await context.db.get(User, user_id, with_for_update=True)
    if user is None:
        raise InvalidTokenError
    return user


async def lock_user_by_email(context: Context, email: str) -> User | None:
    users = await context.db.scalars(select(User).where(User.email == email).with_for_update())
    return users.first()


async def delete_user(context: Context, user_id: int) -> None:
    """Foreign keys cascade the deletion to the user's tokens, codes, devices and blocks."""
    await context.db.execute(delete(User).where(User.id == user_id))
    context.mark_access_changed(user_id)
