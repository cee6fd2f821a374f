import asyncio

from sqlalchemy import text
from sqlalchemy.orm import joinedload

from upcourt.models.events import Event
from upcourt.services.context import open_transaction
from upcourt.services.locks import lock_event, lock_series, lock_series_and_event

RUNNING_LOCK_QUERIES = text(
    "SELECT COUNT(*) FROM information_schema.processlist"
    " WHERE db = DATABASE() AND info LIKE '%FOR UPDATE'"
)


async def load_event(context, event_id):
    return await context.db.get_one(Event, event_id, options=[joinedload(Event.series)])


async def read_locked_court_count(runtime, event_id):
    async with open_transaction(runtime) as context:
        event = await load_event(context, event_id)
        await lock_series_and_event(context, event)
        return event.court_count


async def wait_for_lock_query(context):
    async with asyncio.timeout(30):
        while not await context.db.scalar(RUNNING_LOCK_QUERIES):
            pass


async def test_event_is_locked_and_reloaded_after_its_series(club, runtime):
    event_id = (await club.create_event(courts=1))["id"]

    async with open_transaction(runtime) as context:
        event = await load_event(context, event_id)
        await lock_series(context, event.series)
        blocked_read = asyncio.create_task(read_locked_court_count(runtime, event_id))
        await wait_for_lock_query(context)
        await lock_event(context, event)
        event.court_count = 2

    assert await blocked_read == 2
