"""`python -m upcourt.migrate` upgrades the database at DATABASE_URL to the latest schema."""

import os
import sys

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine, make_url
from sqlalchemy.exc import OperationalError

from upcourt.database import build_driver_url
from upcourt.settings import check_database_url


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "upcourt:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def require_current_schema(database_url: str) -> None:
    """Exit unless the database is reachable and at the latest revision of this release."""
    engine = create_engine(build_driver_url(database_url, "pymysql"), poolclass=NullPool)
    try:
        with engine.connect() as connection:
            revision = MigrationContext.configure(connection).get_current_revision()
    except OperationalError as error:
        sys.exit(describe_connection_error(database_url, error))
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url))
    if revision != scripts.get_current_head():
        sys.exit(
            f"The database is at revision {revision or 'none'} but this release needs "
            f"{scripts.get_current_head()}: run `python -m upcourt.migrate` and start again."
        )


def describe_connection_error(database_url: str, error: OperationalError) -> str:
    return (
        f"Cannot use MySQL at {make_url(database_url)} {error.orig}: "
        "start MySQL, or set DATABASE_URL to the address of a running server."
    )


def main() -> None:
    try:
        database_url = check_database_url(os.environ.get("DATABASE_URL", ""))
    except ValueError as error:
        sys.exit(f"DATABASE_URL {error}.")
    try:
        upgrade_database(database_url)
    except OperationalError as error:
        sys.exit(describe_connection_error(database_url, error))


if __name__ == "__main__":
    main()
