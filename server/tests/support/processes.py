"""Real server processes on free loopback ports."""

import asyncio
import inspect
import json
import socket
import sys
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from pathlib import Path

from httpx import AsyncClient
from websockets.asyncio.client import connect

from tests.support.sockets import SocketClient
from upcourt.domain.recurrence import get_weekday

HOST = "127.0.0.1"
# Only ends a test that would otherwise hang.
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


async def wait_until(get_value):
    """Return the first true result of `get_value`, which may be a coroutine function."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            value = get_value()
            if inspect.isawaitable(value):
                value = await value
            if value:
                return value
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def build_series_start(day_count):
    """Return the fields of a series that starts in `day_count` days by the system clock."""
    first_date = datetime.now(UTC).date() + timedelta(days=day_count)
    return {"firstDate": first_date.isoformat(), "weekday": get_weekday(first_date)}


@dataclass
class ListeningProcess:
    command: list[str]
    port: int
    log_file: Path
    environment: dict[str, str] | None = None

    async def __aenter__(self):
        await self.start()
        return self

    async def __aexit__(self, *exc_info):
        await self.kill()

    async def start(self):
        with self.log_file.open("a") as output:
            self._process = await asyncio.create_subprocess_exec(
                *self.command, env=self.environment, stdout=output, stderr=output
            )
        await wait_until(self._has_started)

    async def kill(self):
        if self._process.returncode is None:
            self._process.kill()
        await self._process.wait()

    async def terminate(self):
        self._process.terminate()
        await asyncio.wait_for(self._process.wait(), TIMEOUT_SECONDS)

    def is_listening(self):
        with socket.socket() as probe:
            return probe.connect_ex((HOST, self.port)) == 0

    def _has_started(self):
        assert self._process.returncode is None, self.log_file.read_text()
        return self.is_listening()


class RedisProcess(ListeningProcess):
    def __init__(self, directory):
        port = find_free_port()
        options = ["--bind", HOST, "--port", str(port), "--dir", str(directory), "--save", ""]
        super().__init__(["valkey-server", *options], port, directory / "redis.log")
        self.url = f"redis://{HOST}:{port}"


class ServerProcess(ListeningProcess):
    """`python -m upcourt` with the database and the secret key of `settings`."""

    def __init__(self, settings, directory, smtp_port, **variables):
        port = find_free_port()
        environment = {
            "DATABASE_URL": settings.database_url,
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "PUBLIC_URL": str(settings.public_url),
            "OPERATOR_NAME": settings.operator_name,
            "SUPPORT_EMAIL": settings.support_email,
            "PASSWORD_HASH_ROUNDS": str(settings.password_hash_rounds),
            "PORT": str(port),
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "MAIL_FROM": "upcourt@example.com",
        }
        log_file = directory / f"server-{port}.log"
        super().__init__([sys.executable, "-m", "upcourt"], port, log_file, environment | variables)
        self.client = AsyncClient(
            base_url=f"http://{HOST}:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
        )
        self._sockets = []

    async def __aexit__(self, *exc_info):
        await self.kill()
        await self.client.aclose()
        for client in self._sockets:
            await client.connection.close()

    def bind_user(self, user):
        """Return a copy of `user` that calls this process."""
        return replace(user, client=self.client)

    async def open_socket(self, user):
        client = SocketClient(await connect(f"ws://{HOST}:{self.port}/ws", proxy=None))
        self._sockets.append(client)
        await client.authenticate_user(user)
        return client

    def read_log_entries(self, event):
        complete_lines = self.log_file.read_text().split("\n")[:-1]
        return [entry for entry in map(json.loads, complete_lines) if entry["event"] == event]
