import json
import logging

import pytest
import structlog
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from upcourt.api.request_log import RequestLogMiddleware
from upcourt.logs import configure_logging


@pytest.fixture(autouse=True)
def restore_logging(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    yield
    logging.captureWarnings(False)
    structlog.reset_defaults()


async def request_failing_page():
    app = FastAPI()
    app.add_middleware(RequestLogMiddleware)

    @app.get("/pages/{token}")
    async def show_failing_page(token: str):
        raise ExceptionGroup(token, [KeyError(token)])

    configure_logging("info")
    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        return await client.get("/pages/secret-token?code=secret-code")


def read_entries(capsys):
    return [json.loads(line) for line in capsys.readouterr().out.splitlines()]


async def test_unexpected_error_gets_json_reply():
    response = await request_failing_page()

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


async def test_every_entry_has_request_id_of_reply(capsys):
    response = await request_failing_page()

    request_ids = [entry["request_id"] for entry in read_entries(capsys)]
    assert request_ids == [response.headers["X-Request-ID"]] * 2


async def test_exception_entry_names_type_and_function(capsys):
    await request_failing_page()

    exception = read_entries(capsys)[0]["exception"]
    assert "in show_failing_page\nKeyError" in exception


async def test_log_omits_path_query_and_exception_message(capsys):
    await request_failing_page()

    assert "secret-" not in capsys.readouterr().out


def test_library_entry_omits_exception_message(capsys):
    configure_logging("info")
    error = ValueError("secret")

    logging.getLogger("asyncio").error(f"Task failed\nfuture: {error!r}", exc_info=error)

    [entry] = read_entries(capsys)
    assert (entry["event"], entry["exception"]) == ("Task failed", "ValueError")
