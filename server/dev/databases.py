"""Creates the databases for development, tests and benchmarks on the server at DATABASE_URL."""

from sqlalchemy import NullPool, create_engine, make_url
from sqlalchemy.schema import CreateSchema, DropSchema

from dev.settings import get_database_url
from upcourt.database import build_driver_url


def build_scratch_database_url(suffix: str) -> str:
    """Return the address of the database `<development database>_<suffix>`."""
    url = make_url(get_database_url())
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def create_database(database_url: str, *, drop_existing: bool = False) -> None:
    url = build_driver_url(database_url, "pymysql")
    if not url.database:
        raise SystemExit("DATABASE_URL must end in a database name, such as /upcourt_dev.")
    with create_engine(url.set(database=""), poolclass=NullPool).begin() as connection:
        if drop_existing:
            connection.execute(DropSchema(url.database, if_exists=True))
        connection.execute(CreateSchema(url.database, if_not_exists=True))
