import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from upcourt.api.dependencies import IpAddress
from upcourt.http_server import HttpServerSettings, build_server_config

app = FastAPI()


@app.get("/")
async def get_client_address(address: IpAddress):
    return address


@pytest.mark.parametrize(
    ("trusted_proxies", "forwarded_for", "expected_address"),
    [
        pytest.param("", "203.0.113.7", "127.0.0.1", id="no proxy"),
        pytest.param("192.0.2.1", "203.0.113.7", "127.0.0.1", id="other proxy"),
        pytest.param("192.0.2.1, 127.0.0.0/8", "203.0.113.7", "203.0.113.7", id="trusted proxy"),
        pytest.param("127.0.0.1", "198.51.100.1, 203.0.113.7", "203.0.113.7", id="forged prefix"),
    ],
)
async def test_forwarded_address_counts_only_from_trusted_proxy(
    monkeypatch, trusted_proxies, forwarded_for, expected_address
):
    monkeypatch.setenv("TRUSTED_PROXIES", trusted_proxies)
    config = build_server_config(app, HttpServerSettings())
    config.load()
    transport = ASGITransport(config.loaded_app, client=("127.0.0.1", 50000))

    async with AsyncClient(transport=transport, base_url="http://localhost") as client:
        response = await client.get("/", headers={"X-Forwarded-For": forwarded_for})

    assert response.json() == expected_address
