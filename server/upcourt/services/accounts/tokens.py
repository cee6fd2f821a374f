"""Bearer tokens: JWTs that name an `auth_token` row, so that deleting the row revokes them."""

import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta

import jwt
from sqlalchemy import bindparam, delete, select, update

from upcourt.errors import ForbiddenError, InvalidTokenError
from upcourt.models.accounts import AuthToken, User
from upcourt.services.context import Context
from upcourt.settings import Settings

JWT_ALGORITHM = "HS256"
JWT_AUDIENCE = "upcourt-api"
IDLE_LIFETIME = timedelta(days=180)
# Keeps almost every read request free of writes.
LAST_USED_RESOLUTION = timedelta(days=1)


@dataclass(frozen=True)
class Caller:
    user_id: int
    token_id: str
    email_verified: bool


def issue_token(context: Context, user_id: int) -> str:
    token_id = secrets.token_hex(16)
    context.db.add(AuthToken(id=token_id, user_id=user_id, last_used_at=context.get_current_time()))
    secret_key = context.settings.secret_key.get_secret_value()
    return jwt.encode({"jti": token_id, "aud": JWT_AUDIENCE}, secret_key, JWT_ALGORITHM)


CALLER_QUERY = (
    select(User.id, User.email_verified, AuthToken.last_used_at)
    .join_from(AuthToken, User)
    .where(AuthToken.id == bindparam("token_id"))
)


def decode_token_id(settings: Settings, token: str) -> str:
    secret_key = settings.secret_key.get_secret_value()
    try:
        claims = jwt.decode(token, secret_key, [JWT_ALGORITHM], audience=JWT_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return str(claims["jti"])


async def load_caller(context: Context, token_id: str) -> Caller:
    rows = await context.db.execute(CALLER_QUERY, {"token_id": token_id})
    row = rows.first()
    if row is None:
        raise InvalidTokenError
    return await accept_token(context, token_id, *row)


async def accept_token(
    context: Context, token_id: str, user_id: int, email_verified: bool, last_used_at: datetime
) -> Caller:
    """Check and extend the lifetime of `token_id`, given its row of CALLER_QUERY."""
    current_time = context.get_current_time()
    if current_time - last_used_at >= IDLE_LIFETIME:
        raise InvalidTokenError
    if current_time - last_used_at > LAST_USED_RESOLUTION:
        await context.db.execute(
            update(AuthToken).where(AuthToken.id == token_id).values(last_used_at=current_time)
        )
    return Caller(user_id, token_id, email_verified)


def require_confirmed_email(caller: Caller) -> None:
    if not caller.email_verified:
        raise ForbiddenError("email_unconfirmed", "Confirm your email first.")


async def revoke_token(context: Context, caller: Caller) -> None:
    await context.db.execute(delete(AuthToken).where(AuthToken.id == caller.token_id))
    context.mark_access_changed(caller.user_id)


async def revoke_user_tokens(
    context: Context, user_id: int, *, except_token_id: str | None = None
) -> None:
    await context.db.execute(
        delete(AuthToken).where(
            AuthToken.user_id == user_id, AuthToken.id.is_distinct_from(except_token_id)
        )
    )
    context.mark_access_changed(user_id)
