"""A MessageBroker on Redis pub/sub, which stores nothing: each disconnection causes a gap."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import structlog
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from upcourt.gateways.broker import GapHandler, PayloadHandler

TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1
# Published in place of the payloads that a process could not send.
GAP_NOTICE = "gap"

logger = structlog.get_logger()


class RedisBroker:
    def __init__(self, url: str, channel: str) -> None:
        self.is_connected = False
        self._url = url
        self._channel = channel
        self._handlers: list[PayloadHandler] = []
        self._unsent_payloads: asyncio.Queue[str] = asyncio.Queue()
        self._has_lost_payloads = False

    @asynccontextmanager
    async def connect(self, handle_gap: GapHandler) -> AsyncIterator[None]:
        task = asyncio.create_task(self._maintain_connection(handle_gap))
        try:
            yield
        finally:
            with suppress(TimeoutError):
                await asyncio.wait_for(self._unsent_payloads.join(), TIMEOUT_SECONDS)
            task.cancel()
            await asyncio.wait([task], timeout=TIMEOUT_SECONDS)

    async def publish(self, payload: str) -> None:
        self._unsent_payloads.put_nowait(payload)

    def subscribe(self, handler: PayloadHandler) -> None:
        self._handlers.append(handler)

    async def _maintain_connection(self, handle_gap: GapHandler) -> None:
        while True:
            try:
                async with self._create_client() as client, asyncio.TaskGroup() as tasks:
                    if self._has_lost_payloads:
                        await client.publish(self._channel, GAP_NOTICE)
                    tasks.create_task(self._receive_payloads(client, handle_gap))
                    tasks.create_task(self._send_payloads(client))
            except* Exception as errors:
                logger.warning("redis_unavailable", cause=type(errors.exceptions[0]).__name__)
            self.is_connected = False
            handle_gap()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
            self._discard_unsent_payloads()

    def _create_client(self) -> Redis:
        return Redis.from_url(
            self._url,
            decode_responses=True,
            socket_timeout=TIMEOUT_SECONDS,
            socket_connect_timeout=TIMEOUT_SECONDS,
            # The client's own retries would resubscribe without reporting the gap.
            retry=Retry(NoBackoff(), retries=0),
        )

    async def _receive_payloads(self, client: Redis, handle_gap: GapHandler) -> None:
        async with client.pubsub() as subscription:
            await subscription.subscribe(self._channel)
            is_reply_due = True
            while True:
                message = await subscription.get_message(timeout=TIMEOUT_SECONDS)
                match message:
                    case None if is_reply_due:
                        raise TimeoutError(f"Redis sent no reply within {TIMEOUT_SECONDS} seconds")
                    case None:
                        await subscription.ping()
                    case {"type": "subscribe"}:
                        self.is_connected = True
                        logger.info("redis_connected")
                    case {"type": "message", "data": payload} if payload == GAP_NOTICE:
                        handle_gap()
                    case {"type": "message", "data": payload}:
                        for handler in self._handlers:
                            await handler(payload)
                is_reply_due = message is None

    async def _send_payloads(self, client: Redis) -> None:
        while True:
            self._has_lost_payloads = False
            payload = await self._unsent_payloads.get()
            # A payload counts as lost until Redis confirms it.
            self._has_lost_payloads = True
            try:
                await client.publish(self._channel, payload)
            finally:
                self._unsent_payloads.task_done()

    def _discard_unsent_payloads(self) -> None:
        while not self._unsent_payloads.empty():
            self._unsent_payloads.get_nowait()
            self._unsent_payloads.task_done()
            self._has_lost_payloads = True
