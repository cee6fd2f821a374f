"""Builds the production app from environment variables."""

import sys
from typing import Literal

from fastapi import FastAPI
from pydantic import RedisDsn, ValidationError

from upcourt.api.request_log import RequestLogMiddleware
from upcourt.app import create_app
from upcourt.gateways.broker import InProcessBroker, MessageBroker
from upcourt.gateways.clock import SystemClock
from upcourt.gateways.code_generator import RandomCodeGenerator
from upcourt.gateways.push_setup import PushSettings, create_push_gateway
from upcourt.gateways.redis_broker import RedisBroker
from upcourt.gateways.smtp import SmtpMailGateway, SmtpSettings
from upcourt.http_server import HttpServerSettings
from upcourt.services.runtime import Gateways, Runtime
from upcourt.settings import Settings


class ProductionSettings(
    Settings, SmtpSettings, PushSettings, HttpServerSettings, env_ignore_empty=True
):
    redis_url: RedisDsn | None = None
    log_level: Literal["info", "warning"] = "info"


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [
            f"{str(detail['loc'][0]).upper()}: {detail['msg'].removeprefix('Value error, ')}"
            for detail in error.errors()
        ]
        sys.exit("Set these environment variables and start again.\n" + "\n".join(problems))


def create_broker(settings: ProductionSettings) -> MessageBroker:
    if settings.redis_url is None:
        return InProcessBroker()
    # Channels ignore the database number, so the name separates deployments that share a Redis.
    return RedisBroker(str(settings.redis_url), channel=f"upcourt:{settings.public_url}")


def create_production_app(settings: ProductionSettings) -> FastAPI:
    clock = SystemClock()
    gateways = Gateways(
        clock=clock,
        code_generator=RandomCodeGenerator(),
        mail=SmtpMailGateway(settings),
        push=create_push_gateway(settings, clock),
        broker=create_broker(settings),
    )
    app = create_app(Runtime(settings, gateways))
    app.add_middleware(RequestLogMiddleware)
    return app
