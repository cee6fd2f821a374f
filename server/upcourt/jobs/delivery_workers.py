"""Polls the delivery queues for as long as the server runs."""

import asyncio
import random
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import structlog

from upcourt.logs import describe_error
from upcourt.models.notifications import DeliveryQueue
from upcourt.services.notifications.deliveries import attempt_next_batch
from upcourt.services.runtime import Runtime

WORKER_COUNTS = {DeliveryQueue.CODE_EMAIL: 3, DeliveryQueue.EMAIL: 4, DeliveryQueue.PUSH: 2}
# A random interval spreads the polls of one queue's workers over time.
POLL_INTERVAL_RANGE_SECONDS = (0.5, 1.0)
SHUTDOWN_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


@asynccontextmanager
async def run_delivery_workers(runtime: Runtime) -> AsyncIterator[None]:
    stop_event = asyncio.Event()
    workers = asyncio.gather(
        *(
            _poll_queue(runtime, queue, stop_event)
            for queue, worker_count in WORKER_COUNTS.items()
            for _ in range(worker_count)
        )
    )
    try:
        yield
    finally:
        # An interrupted attempt is repeated, so the running ones get time to finish.
        stop_event.set()
        with suppress(TimeoutError):
            await asyncio.wait_for(workers, SHUTDOWN_TIMEOUT_SECONDS)


async def _poll_queue(runtime: Runtime, queue: DeliveryQueue, stop_event: asyncio.Event) -> None:
    while not stop_event.is_set():
        try:
            if await attempt_next_batch(runtime, queue):
                continue
        except Exception as error:
            # The worker must outlive a database outage.
            logger.error("delivery_poll_failed", queue=queue.value, cause=describe_error(error))
        with suppress(TimeoutError):
            await asyncio.wait_for(stop_event.wait(), random.uniform(*POLL_INTERVAL_RANGE_SECONDS))
