"""Everything that lives as long as the server process."""

from dataclasses import dataclass

from sqlalchemy import event
from sqlalchemy.ext.asyncio import async_sessionmaker

from upcourt.database import create_database_engine
from upcourt.database_errors import convert_closed_transport_error
from upcourt.gateways.broker import MessageBroker
from upcourt.gateways.clock import Clock
from upcourt.gateways.code_generator import CodeGenerator
from upcourt.gateways.mail import MailGateway
from upcourt.gateways.push import PushGateway
from upcourt.settings import Settings


@dataclass(frozen=True)
class Gateways:
    """The implementations that an entry point chooses."""

    clock: Clock
    code_generator: CodeGenerator
    mail: MailGateway
    push: PushGateway
    broker: MessageBroker


class Runtime:
    def __init__(self, settings: Settings, gateways: Gateways) -> None:
        self.settings = settings
        self.gateways = gateways
        self.engine = create_database_engine(settings.database_url, pool_size=20)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        # Rate limit counters commit while their request still holds a connection. With one pool,
        # a burst of requests would hold every connection and each wait for a second one.
        self.counter_engine = create_database_engine(settings.database_url, pool_size=4)
        for engine in (self.engine, self.counter_engine):
            event.listen(engine.sync_engine, "handle_error", convert_closed_transport_error)

    async def close_connections(self) -> None:
        await self.engine.dispose()
        await self.counter_engine.dispose()
