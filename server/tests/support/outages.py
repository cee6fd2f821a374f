from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import create_async_engine


@asynccontextmanager
async def exhaust_pool(runtime):
    """Give the transactions of `runtime` a pool whose only connection is in use."""
    engine = create_async_engine(runtime.engine.url, pool_size=1, max_overflow=0, pool_timeout=0.01)
    runtime.session_factory.configure(bind=engine)
    try:
        async with engine.connect():
            yield
    finally:
        runtime.session_factory.configure(bind=runtime.engine)
        await engine.dispose()
