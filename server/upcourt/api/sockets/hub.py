"""Routes the broker's broadcasts to the connections of this process."""

import asyncio
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager

import structlog
from fastapi import status
from pydantic import TypeAdapter
from sqlalchemy.exc import SQLAlchemyError

from upcourt.api.sockets.connection import Connection
from upcourt.errors import InvalidTokenError
from upcourt.logs import describe_error
from upcourt.schemas.broadcasts import AccessChanged, Broadcast, GroupChanged, ThreadChanged
from upcourt.schemas.frames import GroupChangedFrame, ServerFrame
from upcourt.services.accounts.tokens import Caller
from upcourt.services.chat import presence
from upcourt.services.context import open_transaction
from upcourt.services.runtime import Runtime

logger = structlog.get_logger()

BROADCAST_ADAPTER = TypeAdapter[Broadcast](Broadcast)


class ConnectionIndex:
    """A multimap from ids to connections."""

    def __init__(self) -> None:
        self._connections: dict[int, set[Connection]] = {}

    def add(self, keys: Iterable[int], connection: Connection) -> None:
        for key in keys:
            self._connections.setdefault(key, set()).add(connection)

    def remove(self, keys: Iterable[int], connection: Connection) -> None:
        for key in keys:
            self._connections[key].remove(connection)
            if not self._connections[key]:
                del self._connections[key]

    def find_connections(self, keys: Iterable[int]) -> list[Connection]:
        return [connection for key in keys for connection in self._connections.get(key, ())]


class SocketHub:
    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self._connections: set[Connection] = set()
        self._by_user = ConnectionIndex()
        self._by_group = ConnectionIndex()

    @asynccontextmanager
    async def register_connection(self, caller: Caller) -> AsyncIterator[Connection]:
        async with open_transaction(self.runtime) as context:
            connection = Connection(caller, await presence.create_presence(context, caller.user_id))
        self._connections.add(connection)
        # Indexing precedes the first read of its access, so that no change falls between the two.
        self._by_user.add([caller.user_id], connection)
        if not self.runtime.gateways.broker.is_connected:
            connection.request_close(status.WS_1013_TRY_AGAIN_LATER)
        try:
            await self._reload_access(connection)
            yield connection
        finally:
            connection.request_close(status.WS_1000_NORMAL_CLOSURE)
            self._connections.remove(connection)
            self._by_user.remove([caller.user_id], connection)
            self._by_group.remove(connection.group_ids, connection)
            async with open_transaction(self.runtime) as context:
                await presence.delete_presence(context, connection.presence_id)

    async def handle_broadcast(self, payload: str) -> None:
        match BROADCAST_ADAPTER.validate_json(payload):
            case ThreadChanged(user_ids=user_ids, frame=frame):
                _deliver_frame(frame, self._by_user.find_connections(user_ids))
            case GroupChanged(group_id=group_id):
                connections = self._by_group.find_connections([group_id])
                _deliver_frame(GroupChangedFrame(group_id=group_id), connections)
            case AccessChanged(user_id=user_id):
                for connection in self._by_user.find_connections([user_id]):
                    for group_id in await self._reload_access(connection):
                        _deliver_frame(GroupChangedFrame(group_id=group_id), [connection])

    def close_connections(self) -> None:
        """After a missed broadcast, make each app authenticate again and catch up over REST."""
        for connection in self._connections:
            connection.request_close(status.WS_1013_TRY_AGAIN_LATER)

    async def renew_connections_periodically(self) -> None:
        while True:
            await asyncio.sleep(presence.PRESENCE_RENEWAL_INTERVAL.total_seconds())
            try:
                await self._renew_connections(list(self._connections))
            except SQLAlchemyError as error:
                logger.warning("connection_renewal_failed", cause=describe_error(error))

    async def _renew_connections(self, connections: list[Connection]) -> None:
        presence_ids = [connection.presence_id for connection in connections]
        token_ids = {connection.caller.token_id for connection in connections}
        async with open_transaction(self.runtime) as context:
            await presence.delete_expired_presences(context)
            await presence.renew_presences(context, presence_ids)
            # A process that dies right after it revokes a token broadcasts nothing.
            revoked_token_ids = await presence.find_revoked_token_ids(context, token_ids)
        for connection in connections:
            if connection.caller.token_id in revoked_token_ids:
                connection.request_close(status.WS_1008_POLICY_VIOLATION)

    async def _reload_access(self, connection: Connection) -> set[int]:
        """Return the groups joined or left. Close `connection` unless its access is confirmed."""
        async with connection.access_lock:
            try:
                async with open_transaction(self.runtime) as context:
                    token_id = connection.caller.token_id
                    group_ids = await presence.load_token_group_ids(context, token_id)
            except InvalidTokenError:
                connection.request_close(status.WS_1008_POLICY_VIOLATION)
            except SQLAlchemyError:
                connection.request_close(status.WS_1013_TRY_AGAIN_LATER)
            if connection.close_code.done():
                return set()
            previous_ids, connection.group_ids = connection.group_ids, group_ids
            self._by_group.remove(previous_ids, connection)
            self._by_group.add(group_ids, connection)
            return previous_ids ^ group_ids


def _deliver_frame(frame: ServerFrame, connections: Iterable[Connection]) -> None:
    text = frame.model_dump_json()
    for connection in connections:
        connection.queue_frame(text)
