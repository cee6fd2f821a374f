"""Starts and ends the attempts of deliveries.

A worker holds a lease and not a row lock, so a stalled mail server occupies no database connection.
If the worker dies, the lease expires and the delivery is attempted again.
"""

import random
from collections.abc import Sequence
from datetime import timedelta

import structlog
from sqlalchemy import bindparam, delete, select, update

from upcourt.models.notifications import Delivery, DeliveryQueue
from upcourt.services.context import Context, open_transaction
from upcourt.services.runtime import Runtime

LEASE_DURATION = timedelta(minutes=5)
# FCM asks for at least 10 seconds.
MIN_RETRY_DELAY_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 240
MAX_JITTER_FACTOR = 1.25
# A push falls back to an email within minutes. An email is attempted for about three days.
MAX_PUSH_ATTEMPTS = 5
MAX_EMAIL_ATTEMPTS = 1000

logger = structlog.get_logger()

DUE_DELIVERIES_QUERY = (
    select(Delivery)
    .where(
        Delivery.queue == bindparam("queue"), Delivery.next_attempt_at <= bindparam("current_time")
    )
    .order_by(Delivery.next_attempt_at)
    .limit(bindparam("limit"))
    .with_for_update(skip_locked=True)
)

# Given a list of ids, MySQL scans a short table and deadlocks on the rows of another worker.
DELIVERY_DELETE = delete(Delivery).where(Delivery.id == bindparam("delivery_id"))


async def lease_deliveries(
    runtime: Runtime, queue: DeliveryQueue, limit: int
) -> Sequence[Delivery]:
    async with open_transaction(runtime) as context:
        rows = await context.db.scalars(
            DUE_DELIVERIES_QUERY,
            {"queue": queue, "current_time": context.get_current_time(), "limit": limit},
        )
        deliveries = rows.all()
        await _reschedule_deliveries(
            context, deliveries, LEASE_DURATION, attempt_count=Delivery.attempt_count + 1
        )
        return deliveries


async def delete_deliveries(context: Context, deliveries: Sequence[Delivery]) -> None:
    if deliveries:
        connection = await context.db.connection()
        await connection.execute(
            DELIVERY_DELETE, [{"delivery_id": delivery.id} for delivery in deliveries]
        )


async def schedule_retry(context: Context, delivery: Delivery, min_delay: timedelta) -> None:
    is_push = delivery.queue is DeliveryQueue.PUSH
    if delivery.attempt_count >= (MAX_PUSH_ATTEMPTS if is_push else MAX_EMAIL_ATTEMPTS):
        logger.error("delivery_attempts_exhausted", delivery_id=delivery.id)
        await fall_back_or_delete(context, [delivery])
        return
    delay = max(min_delay, _compute_backoff(delivery.attempt_count))
    await _reschedule_deliveries(context, [delivery], delay)


async def fall_back_or_delete(context: Context, deliveries: Sequence[Delivery]) -> None:
    """End the attempts on the current queue. Only a league push continues, as an email."""
    league_pushes = [
        delivery
        for delivery in deliveries
        if delivery.queue is DeliveryQueue.PUSH and delivery.message_id is None
    ]
    await _reschedule_deliveries(
        context, league_pushes, timedelta(), queue=DeliveryQueue.EMAIL, attempt_count=0
    )
    await delete_deliveries(
        context, [delivery for delivery in deliveries if delivery not in league_pushes]
    )


def _compute_backoff(attempt_count: int) -> timedelta:
    seconds = min(MIN_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1), MAX_RETRY_DELAY_SECONDS)
    return timedelta(seconds=seconds * random.uniform(1, MAX_JITTER_FACTOR))


async def _reschedule_deliveries(
    context: Context, deliveries: Sequence[Delivery], delay: timedelta, **column_values: object
) -> None:
    if deliveries:
        await context.db.execute(
            update(Delivery)
            .where(Delivery.id.in_([delivery.id for delivery in deliveries]))
            .values(next_attempt_at=context.get_current_time() + delay, **column_values)
        )
