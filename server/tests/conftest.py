"""Each pytest worker migrates a database of its own, and each test starts with empty tables."""

from datetime import UTC, datetime

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from dev.databases import build_scratch_database_url, create_database
from dev.fakes import Fakes
from dev.settings import build_dev_settings
from tests.support.api import Api
from tests.support.chat import get_group_thread
from tests.support.club import create_club
from upcourt.app import create_app
from upcourt.migrate import describe_connection_error, upgrade_database
from upcourt.models import Base
from upcourt.services.runtime import Runtime

START_TIME = datetime(2027, 1, 4, 12, tzinfo=UTC)


@pytest.fixture(scope="session")
def database_url(worker_id):
    database_url = build_scratch_database_url(f"test_{worker_id}")
    try:
        create_database(database_url, drop_existing=True)
    except OperationalError as error:
        pytest.exit(describe_connection_error(database_url, error))
    upgrade_database(database_url)
    return database_url


@pytest.fixture
def fakes():
    fakes = Fakes()
    fakes.clock.set_current_time(START_TIME)
    return fakes


@pytest.fixture(scope="session")
async def shared_runtime(database_url):
    runtime = Runtime(build_dev_settings(database_url), Fakes().build_gateways())
    yield runtime
    await runtime.close_connections()


@pytest.fixture
async def runtime(shared_runtime, fakes):
    """The session's connection pools and compiled queries, with new stand-ins and no rows."""
    shared_runtime.gateways = fakes.build_gateways()
    async with shared_runtime.engine.begin() as connection:
        await connection.execute(text("SET foreign_key_checks = 0"))
        for table in Base.metadata.tables.values():
            await connection.execute(table.delete())
        await connection.execute(text("SET foreign_key_checks = 1"))
    return shared_runtime


@pytest.fixture(scope="session")
def app(shared_runtime):
    return create_app(shared_runtime)


@pytest.fixture
async def api(app, runtime):
    """Calls the app in process. No scheduler runs: a test calls the jobs that it needs."""
    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        yield Api(client, runtime)


@pytest.fixture
async def club(api):
    return await create_club(api)


@pytest.fixture
async def thread(club):
    return await get_group_thread(club)


@pytest.fixture
async def ana(club):
    return await club.add_player("Ana")


@pytest.fixture
async def ben(club):
    return await club.add_player("Ben")
