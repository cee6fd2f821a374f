"""The production configuration of uvicorn."""

import gc
from ipaddress import ip_network
from typing import Annotated

import uvicorn
from pydantic import Field, field_validator
from pydantic_settings import BaseSettings, NoDecode
from starlette.types import ASGIApp

# Above the limit of a frame, so that a frame that is slightly too large gets an error reply.
MAX_SOCKET_MESSAGE_BYTES = 64 * 1024
SHUTDOWN_TIMEOUT_SECONDS = 15
# Above the 60 seconds for which most proxies reuse an idle connection.
KEEP_ALIVE_SECONDS = 75


class HttpServerSettings(BaseSettings):
    bind_address: str = "127.0.0.1"
    port: int = Field(default=8000, ge=1, le=65535)
    trusted_proxies: Annotated[list[str], NoDecode] = Field(default=[], validate_default=False)

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def parse_networks(cls, value: str) -> list[str]:
        return [str(ip_network(network)) for network in value.replace(",", " ").split()]


def build_server_config(app: ASGIApp, settings: HttpServerSettings) -> uvicorn.Config:
    return uvicorn.Config(
        app,
        host=settings.bind_address,
        port=settings.port,
        lifespan="on",
        forwarded_allow_ips=settings.trusted_proxies,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Compression allocates buffers for each socket, and the frames are short.
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        server_header=False,
        log_config=None,
        access_log=False,
    )


def run_http_server(config: uvicorn.Config) -> None:
    # A full collection would otherwise traverse every imported module, and stall all requests.
    gc.collect()
    gc.freeze()
    uvicorn.Server(config).run()
