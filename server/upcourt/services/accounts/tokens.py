"""Bearer tokens: JWTs that name an `auth_token` row, so that deleting the row revokes them."""

import secrets
from dataclasses import dataclass
from datetime import timedelta

import jwt
from sqlalchemy import bindparam, delete, select, update

from upcourt.errors import InvalidTokenError
from upcourt.models.accounts import AuthToken, User
from upcourt.services.context import Context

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
    .join(AuthToken)
    .where(AuthToken.id == bindparam("token_id"), AuthToken.last_used_at > bindparam("used_after"))
)


async def authenticate_token(context: Context, token: str) -> Caller:
    token_id = _decode_token_id(context, token)
    current_time = context.get_current_time()
    rows = await context.db.execute(
        CALLER_QUERY, {"token_id": token_id, "used_after": current_time - IDLE_LIFETIME}
    )
    row = rows.first()
    if row is None:
        raise InvalidTokenError
    user_id, email_verified, last_used_at = row
    if current_time - last_used_at > LAST_USED_RESOLUTION:
        await context.db.execute(
            update(AuthToken).where(AuthToken.id == token_id).values(last_used_at=current_time)
        )
    return Caller(user_id, token_id, email_verified)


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


def _decode_token_id(context: Context, token: str) -> str:
    secret_key = context.settings.secret_key.get_secret_value()
    try:
        claims = jwt.decode(token, secret_key, [JWT_ALGORITHM], audience=JWT_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return str(claims["jti"])
