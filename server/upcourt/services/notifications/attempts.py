"""Starts and ends the attempts of a delivery, each in a transaction of its own.

A worker holds a lease and not a row lock, so a stalled mail server occupies no database connection.
If the worker dies, the lease expires and the delivery is attempted again.
"""

import random
from datetime import timedelta

import structlog
from sqlalchemy import bindparam, delete, select, update

from upcourt.models.notifications import Delivery, DeliveryQueue
from upcourt.services.context import open_transaction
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

NEXT_DELIVERY_QUERY = (
    select(Delivery)
    .where(
        Delivery.queue == bindparam("queue"), Delivery.next_attempt_at <= bindparam("current_time")
    )
    .order_by(Delivery.next_attempt_at)
    .limit(1)
    .with_for_update(skip_locked=True)
)


async def lease_next_delivery(runtime: Runtime, queue: DeliveryQueue) -> Delivery | None:
    async with open_transaction(runtime) as context:
        current_time = context.get_current_time()
        delivery = await context.db.scalar(
            NEXT_DELIVERY_QUERY, {"queue": queue, "current_time": current_time}
        )
        if delivery:
            delivery.attempt_count += 1
            delivery.next_attempt_at = current_time + LEASE_DURATION
        return delivery


async def delete_delivery(runtime: Runtime, delivery: Delivery) -> None:
    async with open_transaction(runtime) as context:
        await context.db.execute(delete(Delivery).where(Delivery.id == delivery.id))


async def schedule_retry(runtime: Runtime, delivery: Delivery, min_delay: timedelta) -> None:
    is_push = delivery.queue is DeliveryQueue.PUSH
    if delivery.attempt_count >= (MAX_PUSH_ATTEMPTS if is_push else MAX_EMAIL_ATTEMPTS):
        logger.error("delivery_attempts_exhausted", delivery_id=delivery.id)
        await fall_back_or_delete(runtime, delivery)
        return
    delay = max(min_delay, _compute_backoff(delivery.attempt_count))
    await _reschedule_delivery(runtime, delivery, delay)


async def fall_back_or_delete(runtime: Runtime, delivery: Delivery) -> None:
    """End the attempts on the current queue. Only a league push continues, as an email."""
    if delivery.queue is DeliveryQueue.PUSH and delivery.message_id is None:
        await _reschedule_delivery(
            runtime, delivery, timedelta(), queue=DeliveryQueue.EMAIL, attempt_count=0
        )
    else:
        await delete_delivery(runtime, delivery)


def _compute_backoff(attempt_count: int) -> timedelta:
    seconds = min(MIN_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1), MAX_RETRY_DELAY_SECONDS)
    return timedelta(seconds=seconds * random.uniform(1, MAX_JITTER_FACTOR))


async def _reschedule_delivery(
    runtime: Runtime, delivery: Delivery, delay: timedelta, **column_values: object
) -> None:
    async with open_transaction(runtime) as context:
        await context.db.execute(
            update(Delivery)
            .where(Delivery.id == delivery.id)
            .values(next_attempt_at=context.get_current_time() + delay, **column_values)
        )
