"""Two production processes that share a Redis. `npm run test:redis` runs this directory."""

import pytest

from dev.fakes import Fakes
from tests.support.mailbox import run_mailbox
from tests.support.processes import HOST, RedisProcess, ServerProcess
from tests.support.tcp_relay import TcpRelay


@pytest.fixture
def fakes():
    """The clock agrees with that of the server processes."""
    return Fakes()


@pytest.fixture(scope="session")
async def mailbox(tmp_path_factory):
    async with run_mailbox(tmp_path_factory.mktemp("smtp")) as mailbox:
        yield mailbox


@pytest.fixture(scope="session")
async def redis(tmp_path_factory):
    async with RedisProcess(tmp_path_factory.mktemp("redis")) as redis:
        yield redis


@pytest.fixture(scope="session")
async def redis_relay(redis):
    """Carries the Redis connections of the first server."""
    async with TcpRelay(HOST, redis.port) as relay:
        yield relay


@pytest.fixture(scope="session")
async def servers(shared_runtime, mailbox, redis, redis_relay, tmp_path_factory):
    arguments = (shared_runtime.settings, tmp_path_factory.mktemp("servers"), mailbox.port)
    async with (
        ServerProcess(*arguments, REDIS_URL=f"redis://{HOST}:{redis_relay.port}") as first_server,
        ServerProcess(*arguments, REDIS_URL=redis.url) as second_server,
    ):
        yield first_server, second_server
