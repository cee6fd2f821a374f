"""Production entry: `uvicorn upcourt.main:create_production_app --factory`."""

import sys

from fastapi import FastAPI
from pydantic import ValidationError

from upcourt.app import create_app
from upcourt.gateways.broker import InProcessBroker
from upcourt.gateways.clock import SystemClock
from upcourt.gateways.code_generator import RandomCodeGenerator
from upcourt.gateways.push_setup import PushSettings, create_push_gateway
from upcourt.gateways.smtp import SmtpMailGateway, SmtpSettings
from upcourt.services.runtime import Gateways, Runtime
from upcourt.settings import Settings


class ProductionSettings(Settings, SmtpSettings, PushSettings):
    pass


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [
            f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        ]
        sys.exit("Set these environment variables and start again.\n" + "\n".join(problems))


def create_production_app() -> FastAPI:
    settings = load_settings()
    clock = SystemClock()
    gateways = Gateways(
        clock=clock,
        code_generator=RandomCodeGenerator(),
        mail=SmtpMailGateway(settings),
        push=create_push_gateway(settings, clock),
        broker=InProcessBroker(),
    )
    return create_app(Runtime(settings, gateways))
