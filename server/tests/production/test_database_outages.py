"""Each failure is raised by the real driver or pool."""

import asyncio

import pytest
import uvloop
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient
from sqlalchemy import make_url, select, text

from dev.fakes import Fakes
from dev.settings import build_dev_settings
from tests.support.outages import exhaust_pool
from tests.support.processes import HOST
from tests.support.tcp_relay import TcpRelay
from upcourt.api.dependencies import RequestContext
from upcourt.api.error_handlers import register_error_handlers
from upcourt.database_errors import DATABASE_OUTAGE_ERRORS
from upcourt.models.accounts import User
from upcourt.services.runtime import Runtime


@pytest.fixture
async def client(runtime):
    app = FastAPI()
    app.state.runtime = runtime
    register_error_handlers(app)
    barrier = asyncio.Barrier(2)

    @app.post("/locks/{first_id}/{second_id}")
    async def lock_users(first_id: int, second_id: int, context: RequestContext):
        await context.db.execute(select(User).filter_by(id=first_id).with_for_update())
        await barrier.wait()
        await context.db.execute(select(User).filter_by(id=second_id).with_for_update())

    @app.post("/disconnect")
    async def close_own_connection(context: RequestContext):
        await context.db.execute(text("KILL CONNECTION_ID()"))

    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        yield client


async def test_deadlock_answers_503(api, client):
    first_id, second_id = [(await api.create_user()).user_id for _ in range(2)]

    responses = await asyncio.gather(
        client.post(f"/locks/{first_id}/{second_id}"), client.post(f"/locks/{second_id}/{first_id}")
    )

    assert sorted(response.status_code for response in responses) == [200, 503]


async def test_lost_connection_answers_503(client):
    response = await client.post("/disconnect")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


async def test_pool_timeout_answers_503(api):
    async with exhaust_pool(api.runtime):
        response = await api.client.get("/health/ready")

    assert response.status_code == 503


async def test_liveness_needs_no_database(api):
    async with exhaust_pool(api.runtime):
        assert await api.anonymous.get("/health/live") == {"status": "live"}


async def query_after_tcp_reset(database_url):
    url = make_url(database_url)
    async with TcpRelay(url.host, url.port or 3306) as relay:
        relay_url = url.set(host=HOST, port=relay.port).render_as_string(hide_password=False)
        engine = Runtime(build_dev_settings(relay_url), Fakes().build_gateways()).engine
        async with engine.connect() as connection:
            relay.reset_connections()
            # While a second connection opens, the event loop receives the reset of the first.
            async with engine.connect() as second_connection:
                await second_connection.invalidate()
            await connection.execute(select(1))


async def test_tcp_reset_under_uvloop_is_database_outage(database_url):
    with pytest.raises(DATABASE_OUTAGE_ERRORS):
        await asyncio.to_thread(uvloop.run, query_after_tcp_reset(database_url))
