"""Connection settings for MySQL."""

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

# Below MySQL's default wait_timeout, so that the pool never hands out an expired connection.
POOL_RECYCLE_SECONDS = 1800
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5


def build_driver_url(database_url: str, driver: str) -> URL:
    url = make_url(database_url).set(drivername=f"mysql+{driver}")
    return url.update_query_dict({"charset": "utf8mb4"})


def create_database_engine(database_url: str, pool_size: int) -> AsyncEngine:
    # Under REPEATABLE READ a transaction keeps its old snapshot after it acquires a row lock, so
    # simultaneous RSVPs would overfill a court.
    return create_async_engine(
        build_driver_url(database_url, "asyncmy"),
        isolation_level="READ COMMITTED",
        pool_size=pool_size,
        pool_recycle=POOL_RECYCLE_SECONDS,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        hide_parameters=True,
    )
