from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from upcourt.services.notifications.deliveries import send_due_deliveries
from upcourt.services.runtime import Runtime
from upcourt.services.schedule.series_status import finish_ended_series


@contextmanager
def run_scheduler(runtime: Runtime) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(send_due_deliveries, "interval", args=[runtime], seconds=1)
    scheduler.add_job(finish_ended_series, "interval", args=[runtime], minutes=15)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
