"""Fixed-window rate limits. Counters commit on their own, so they survive a failed request."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, select, update
from sqlalchemy.dialects.mysql import insert

from upcourt.errors import RateLimitError
from upcourt.models.accounts import RateLimitCounter
from upcourt.services.context import Context
from upcourt.services.hashing import compute_keyed_hash


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta
    message: str


async def consume_attempts(
    context: Context, limit: RateLimit, key: str, attempt_count: int = 1
) -> None:
    """Count `attempt_count` attempts for `key`, or count none and raise RateLimitError."""
    current_time = context.get_current_time()
    key_hash = _hash_key(context, limit, key)
    expires_at = current_time + limit.window
    is_open = RateLimitCounter.expires_at > current_time
    previous_count = case((is_open, RateLimitCounter.attempt_count), else_=0)
    upsert = (
        insert(RateLimitCounter)
        .values(key_hash=key_hash, attempt_count=attempt_count, expires_at=expires_at)
        # A list keeps the order: MySQL assigns left to right, and `is_open` reads expires_at.
        .on_duplicate_key_update(
            [
                ("attempt_count", previous_count + attempt_count),
                ("expires_at", case((is_open, RateLimitCounter.expires_at), else_=expires_at)),
            ]
        )
    )
    async with context.runtime.counter_engine.begin() as connection:
        await connection.execute(upsert)
        totals = await connection.scalars(
            select(RateLimitCounter.attempt_count).where(RateLimitCounter.key_hash == key_hash)
        )
        if totals.one() > limit.max_attempts:
            raise RateLimitError(limit.message)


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


def _hash_key(context: Context, limit: RateLimit, key: str) -> str:
    # Keys contain email and IP addresses, which must not outlive an account.
    return compute_keyed_hash(context.settings, f"{limit.name}:{key}")
