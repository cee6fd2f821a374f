"""Fixed-window rate limits."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import bindparam, case, delete, func, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from upcourt.errors import RateLimitError
from upcourt.models.accounts import RateLimitCounter
from upcourt.models.base import UtcDateTime
from upcourt.services.context import Context
from upcourt.services.hashing import compute_keyed_hash


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta
    message: str


IS_WINDOW_OPEN = RateLimitCounter.expires_at > bindparam("current_time")
PREVIOUS_COUNT = case((IS_WINDOW_OPEN, RateLimitCounter.attempt_count), else_=0)
NEW_EXPIRY = bindparam("new_expiry", type_=UtcDateTime)

# A list keeps the order: MySQL assigns left to right, and IS_WINDOW_OPEN reads expires_at.
# LAST_INSERT_ID(count) returns the count, and reports it as the statement's `lastrowid`.
COUNTER_UPSERT = (
    insert(RateLimitCounter)
    .values(attempt_count=func.last_insert_id(bindparam("added_count")), expires_at=NEW_EXPIRY)
    .on_duplicate_key_update(
        [
            ("attempt_count", func.last_insert_id(PREVIOUS_COUNT + bindparam("added_count"))),
            ("expires_at", case((IS_WINDOW_OPEN, RateLimitCounter.expires_at), else_=NEW_EXPIRY)),
        ]
    )
)


async def consume_attempts(
    context: Context, limit: RateLimit, key: str, attempt_count: int = 1
) -> None:
    """Count `attempt_count` attempts for `key`, or count none and raise RateLimitError.

    The counter commits on its own, so it survives a failed request.
    """
    async with context.runtime.counter_engine.begin() as connection:
        await _add_attempts(context, connection, limit, key, attempt_count)


async def consume_attempt_on_commit(context: Context, limit: RateLimit, key: str) -> None:
    """Count an attempt for `key` in the transaction of `context`, or raise RateLimitError."""
    await _add_attempts(context, await context.db.connection(), limit, key, attempt_count=1)


@asynccontextmanager
async def limit_failures(context: Context, limit: RateLimit, key: str) -> AsyncIterator[None]:
    """Count an attempt for `key` unless the block completes.

    The attempt is counted first and refunded afterwards, so that simultaneous guesses cannot
    exceed the limit.
    """
    await consume_attempts(context, limit, key)
    yield
    async with context.runtime.counter_engine.begin() as connection:
        await connection.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key_hash == _hash_key(context, limit, key))
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )


async def reset_attempts(context: Context, limit: RateLimit, key: str) -> None:
    """Delete the counter of `key`, if and when the transaction of `context` commits."""
    await context.db.execute(
        delete(RateLimitCounter).where(RateLimitCounter.key_hash == _hash_key(context, limit, key))
    )


async def _add_attempts(
    context: Context, connection: AsyncConnection, limit: RateLimit, key: str, attempt_count: int
) -> None:
    current_time = context.get_current_time()
    key_hash = _hash_key(context, limit, key)
    result = await connection.execute(
        COUNTER_UPSERT,
        {
            "key_hash": key_hash,
            "added_count": attempt_count,
            "current_time": current_time,
            "new_expiry": current_time + limit.window,
        },
    )
    if result.lastrowid > limit.max_attempts:
        raise RateLimitError(limit.message)


def _hash_key(context: Context, limit: RateLimit, key: str) -> str:
    # Keys contain email and IP addresses, which must not outlive an account.
    return compute_keyed_hash(context.settings, f"{limit.name}:{key}")
