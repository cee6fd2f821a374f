"""Faults under load, on a MySQL server of its own. `npm run test:faults` runs this directory."""

import asyncio
import getpass

import pytest

from dev.databases import create_database
from dev.fakes import Fakes
from tests.faults.load import prepare_load
from tests.support.mailbox import run_mailbox
from tests.support.processes import (
    HOST,
    ListeningProcess,
    RedisProcess,
    ServerProcess,
    find_free_port,
)
from upcourt.migrate import upgrade_database


@pytest.fixture(scope="session")
async def mysql(tmp_path_factory):
    directory = tmp_path_factory.mktemp("mysql")
    port = find_free_port()
    command = ["mysqld", "--no-defaults", f"--user={getpass.getuser()}", "--skip-log-bin"]
    command += [f"--datadir={directory / 'data'}", f"--socket={directory / 'mysql.sock'}"]
    initialization = await asyncio.create_subprocess_exec(*command, "--initialize-insecure")
    assert await initialization.wait() == 0
    command += [f"--bind-address={HOST}", f"--port={port}", "--mysqlx=OFF"]
    async with ListeningProcess(command, port, directory / "mysql.log") as mysql:
        yield mysql


@pytest.fixture(scope="session")
def database_url(mysql):
    database_url = f"mysql://root@{HOST}:{mysql.port}/upcourt"
    create_database(database_url)
    upgrade_database(database_url)
    return database_url


@pytest.fixture
def fakes():
    """The clock agrees with that of the server processes."""
    return Fakes()


@pytest.fixture
async def load(club):
    return await prepare_load(club)


@pytest.fixture
async def mailbox(tmp_path):
    async with run_mailbox(tmp_path) as mailbox:
        yield mailbox


@pytest.fixture
async def servers(runtime, mailbox, tmp_path):
    async with RedisProcess(tmp_path) as redis:
        arguments = (runtime.settings, tmp_path, mailbox.port)
        variables = {"REDIS_URL": redis.url, "SMTP_TIMEOUT_SECONDS": "3"}
        async with (
            ServerProcess(*arguments, **variables) as first_server,
            ServerProcess(*arguments, **variables) as second_server,
        ):
            yield first_server, second_server
