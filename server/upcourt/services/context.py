"""The unit of work: one transaction per request, socket frame or job step."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from upcourt.schemas.broadcasts import AccessChanged, Broadcast, GroupChanged
from upcourt.services.runtime import Runtime
from upcourt.settings import Settings


@dataclass(frozen=True)
class Context:
    runtime: Runtime
    db: AsyncSession
    pending_broadcasts: list[Broadcast] = field(default_factory=list)

    @property
    def settings(self) -> Settings:
        return self.runtime.settings

    def get_current_time(self) -> datetime:
        return self.runtime.gateways.clock.get_current_time()

    def queue_broadcast(self, broadcast: Broadcast) -> None:
        """Publish `broadcast` once, if and after the transaction commits."""
        if broadcast not in self.pending_broadcasts:
            self.pending_broadcasts.append(broadcast)

    def mark_group_changed(self, group_id: int) -> None:
        self.queue_broadcast(GroupChanged(group_id=group_id))

    def mark_access_changed(self, user_id: int) -> None:
        self.queue_broadcast(AccessChanged(user_id=user_id))


@asynccontextmanager
async def open_transaction(runtime: Runtime) -> AsyncIterator[Context]:
    """Commit when the block ends, or roll back if it raises."""
    async with runtime.session_factory.begin() as db:
        context = Context(runtime, db)
        yield context
    for broadcast in context.pending_broadcasts:
        await runtime.gateways.broker.publish(broadcast.model_dump_json())
