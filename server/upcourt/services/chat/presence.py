"""What a socket may receive, and the record that its user is connected."""

from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import and_, delete, select, update

from upcourt.errors import InvalidTokenError
from upcourt.models.accounts import AuthToken
from upcourt.models.chat import SocketPresence
from upcourt.models.groups import Membership
from upcourt.services.context import Context

PRESENCE_RENEWAL_INTERVAL = timedelta(seconds=30)
PRESENCE_LIFETIME = 3 * PRESENCE_RENEWAL_INTERVAL
# A process that lost the database for less than this can still renew its rows.
EXPIRED_PRESENCE_RETENTION = timedelta(days=1)


async def load_token_group_ids(context: Context, token_id: str) -> set[int]:
    """Return the groups of the user of `token_id`. Raise InvalidTokenError if it is revoked."""
    is_active = and_(Membership.user_id == AuthToken.user_id, Membership.removed_at.is_(None))
    result = await context.db.scalars(
        select(Membership.group_id)
        .outerjoin_from(AuthToken, Membership, is_active)
        .where(AuthToken.id == token_id)
    )
    group_ids = result.all()
    if not group_ids:
        raise InvalidTokenError
    return {group_id for group_id in group_ids if group_id is not None}


async def find_revoked_token_ids(context: Context, token_ids: set[str]) -> set[str]:
    stored_ids = await context.db.scalars(select(AuthToken.id).where(AuthToken.id.in_(token_ids)))
    return token_ids - set(stored_ids)


async def create_presence(context: Context, user_id: int) -> int:
    expires_at = context.get_current_time() + PRESENCE_LIFETIME
    presence = SocketPresence(user_id=user_id, expires_at=expires_at)
    context.db.add(presence)
    await context.db.flush()
    return presence.id


async def renew_presences(context: Context, presence_ids: Collection[int]) -> None:
    await context.db.execute(
        update(SocketPresence)
        .where(SocketPresence.id.in_(presence_ids))
        .values(expires_at=context.get_current_time() + PRESENCE_LIFETIME)
    )


async def delete_presence(context: Context, presence_id: int) -> None:
    await context.db.execute(delete(SocketPresence).filter_by(id=presence_id))


async def delete_expired_presences(context: Context) -> None:
    cutoff_time = context.get_current_time() - EXPIRED_PRESENCE_RETENTION
    await context.db.execute(delete(SocketPresence).where(SocketPresence.expires_at < cutoff_time))
