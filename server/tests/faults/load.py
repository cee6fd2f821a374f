"""Members who send RSVPs, messages and results at once, and retry as the app's outbox does."""

import asyncio
from collections import Counter
from dataclasses import dataclass, field
from functools import partial
from http import HTTPStatus
from itertools import cycle
from uuid import uuid4

from httpx import TransportError
from sqlalchemy import select

from tests.support.api import ApiUser
from tests.support.chat import get_group_thread
from tests.support.club import build_result_body
from tests.support.processes import build_series_start, wait_until
from upcourt.models.chat import Message
from upcourt.models.events import Rsvp
from upcourt.models.results import Result
from upcourt.services.context import open_transaction
from upcourt.services.notifications.deliveries import send_due_deliveries
from upcourt.services.runtime import Runtime

COURT_COUNT = 6
WEEK_COUNT = 12
# The columns that identify the row of each kind of write.
ROW_KEY_QUERIES = [
    select(Rsvp.event_id, Rsvp.member_id),
    select(Message.client_id),
    select(Result.client_id),
]


@dataclass(frozen=True)
class Write:
    user: ApiUser
    method: str
    path: str
    body: dict
    row_key: tuple


@dataclass
class Load:
    runtime: Runtime
    outboxes: list[list[Write]]
    initial_rows: Counter
    acknowledged_rows: Counter = field(default_factory=Counter)
    unavailable_count: int = 0
    transport_error_count: int = 0

    async def send_writes(self, servers, inject_fault):
        """Send every write, and call `inject_fault` once a quarter are acknowledged."""
        write_count = sum(map(len, self.outboxes))
        async with asyncio.TaskGroup() as tasks:
            for outbox in self.outboxes:
                tasks.create_task(self._send_outbox(outbox, cycle(servers)))
            await wait_until(lambda: self.acknowledged_rows.total() >= write_count / 4)
            await inject_fault()

    async def count_added_rows(self):
        # The pool of the test process may predate a restart of MySQL.
        await self.runtime.close_connections()
        return await count_rows(self.runtime) - self.initial_rows

    async def _send_outbox(self, outbox, server_cycle):
        for write in outbox:
            await wait_until(partial(self._attempt_write, write, server_cycle))
            self.acknowledged_rows[write.row_key] += 1

    async def _attempt_write(self, write, server_cycle):
        user = next(server_cycle).bind_user(write.user)
        try:
            response = await user.send_request(write.method, write.path, write.body)
        except TransportError:
            self.transport_error_count += 1
            return False
        if response.status_code == HTTPStatus.SERVICE_UNAVAILABLE:
            self.unavailable_count += 1
            return False
        assert response.is_success, f"{write.path} returned {response.status_code}: {response.text}"
        return True


async def count_rows(runtime):
    async with open_transaction(runtime) as context:
        results = [await context.db.execute(query) for query in ROW_KEY_QUERIES]
        return Counter(tuple(row) for rows in results for row in rows)


async def prepare_load(club):
    players = await club.add_players(f"Player {index}" for index in range(2 * COURT_COUNT))
    thread = await get_group_thread(club)
    series = {"playType": "singles", "courts": COURT_COUNT, "weeks": WEEK_COUNT}
    open_events = await club.create_events(**series, **build_series_start(day_count=10))
    published_events = await club.create_events(**series, **build_series_start(day_count=11))

    outboxes = [[] for _ in players]
    for open_event, published_event in zip(open_events, published_events, strict=True):
        courts = await club.publish_courts(published_event, players)
        for player, outbox in zip(players, outboxes, strict=True):
            outbox.extend(build_week_writes(player, open_event, thread, courts))
    runtime = club.api.runtime
    await send_due_deliveries(runtime)
    return Load(runtime, outboxes, await count_rows(runtime))


def build_week_writes(player, event, thread, courts):
    rsvp_key = (event["id"], player.member_id)
    yield Write(player, "PUT", f"/events/{event['id']}/rsvp", {"answer": "in"}, rsvp_key)
    body = {"text": "See you there", "clientId": uuid4().hex}
    yield Write(player, "POST", f"/threads/{thread['id']}/messages", body, (body["clientId"],))
    for court in courts:
        if player.member_id in court["sideA"]:
            body = build_result_body(court)
            yield Write(player, "POST", "/results", body, (body["clientId"],))
