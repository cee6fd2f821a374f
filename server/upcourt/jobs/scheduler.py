from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from upcourt.jobs.delivery_workers import run_delivery_workers
from upcourt.services.accounts.cleanup import delete_expired_account_data
from upcourt.services.notifications.automatic_messages import queue_automatic_messages
from upcourt.services.notifications.inbox import delete_old_notifications
from upcourt.services.runtime import Runtime
from upcourt.services.schedule.series_status import finish_ended_series

INTERVAL_MINUTES_BY_JOB = {
    queue_automatic_messages: 15,
    finish_ended_series: 15,
    delete_expired_account_data: 60,
    delete_old_notifications: 60,
}


@asynccontextmanager
async def run_background_jobs(runtime: Runtime) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    # The first run is immediate, which catches up after downtime.
    start_time = datetime.now(UTC)
    for job, minutes in INTERVAL_MINUTES_BY_JOB.items():
        scheduler.add_job(job, "interval", [runtime], minutes=minutes, next_run_time=start_time)
    scheduler.start()
    try:
        async with run_delivery_workers(runtime):
            yield
    finally:
        scheduler.shutdown()
