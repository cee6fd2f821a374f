"""`python -m upcourt.migrate` upgrades the database at DATABASE_URL to the latest schema."""

import os
import sys

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError


def upgrade_database(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "upcourt:migrations")
    command.upgrade(config, "head")


def describe_connection_error(database_url: str, error: OperationalError) -> str:
    return (
        f"Cannot use MySQL at {make_url(database_url)} {error.orig}: "
        "start MySQL, or set DATABASE_URL to the address of a running server."
    )


def main() -> None:
    database_url = os.environ.get("DATABASE_URL")
    if not database_url:
        sys.exit("Set DATABASE_URL, for example mysql://upcourt:password@127.0.0.1:3306/upcourt.")
    try:
        upgrade_database(database_url)
    except OperationalError as error:
        sys.exit(describe_connection_error(database_url, error))


if __name__ == "__main__":
    main()
