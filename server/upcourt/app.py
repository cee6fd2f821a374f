from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from upcourt.api.body_limit import BodyLimitMiddleware
from upcourt.api.cache_control import NoStoreMiddleware
from upcourt.api.error_handlers import register_error_handlers
from upcourt.api.router import include_routers
from upcourt.jobs.scheduler import run_background_jobs
from upcourt.services.runtime import Runtime

API_TITLE = "Upcourt API"
API_VERSION = "1.1.0"


def create_app(runtime: Runtime) -> FastAPI:
    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with run_background_jobs(runtime):
            yield
        await runtime.close_connections()

    app = FastAPI(
        title=API_TITLE, version=API_VERSION, lifespan=lifespan, docs_url=None, redoc_url=None
    )
    app.state.runtime = runtime
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    include_routers(app)
    return app
