from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fakes import Fakes
from dev.routes import create_dev_router
from dev.settings import build_dev_settings, get_database_url
from upcourt.app import create_app
from upcourt.services.runtime import Runtime


def create_dev_app() -> FastAPI:
    fakes = Fakes()
    runtime = Runtime(build_dev_settings(get_database_url()), fakes.build_gateways())
    app = create_app(runtime)
    app.include_router(create_dev_router(runtime, fakes))
    # The browser preview has another origin. Phones do not need CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
