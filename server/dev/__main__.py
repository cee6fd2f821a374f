"""`python -m dev` prepares the development database and serves the API with stand-ins."""

import argparse
import asyncio
import os
import sys

import uvicorn
from sqlalchemy.exc import OperationalError

from dev.databases import build_scratch_database_url, create_database
from dev.seed.accounts import has_only_real_accounts
from dev.seed.demo import seed_empty_database
from dev.settings import SECRET_KEY, get_database_url, get_port
from upcourt.migrate import describe_connection_error, upgrade_database


def prepare_database(database_url: str, *, drop_existing: bool) -> None:
    try:
        create_database(database_url, drop_existing=drop_existing)
    except OperationalError as error:
        sys.exit(describe_connection_error(database_url, error))
    # The stand-ins accept a fixed code for any account, so they must never serve real users.
    if has_only_real_accounts(database_url):
        sys.exit("This database has users but no demo accounts: set DATABASE_URL to another one.")
    # Migrations read the key from the environment.
    os.environ["SECRET_KEY"] = SECRET_KEY
    upgrade_database(database_url)
    asyncio.run(seed_empty_database(database_url))


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--scratch",
        metavar="SUFFIX",
        help="recreate and serve the database <name>_SUFFIX, on loopback and without reload",
    )
    suffix = parser.parse_args().scratch
    if suffix:
        os.environ["DATABASE_URL"] = build_scratch_database_url(suffix)
    prepare_database(get_database_url(), drop_existing=bool(suffix))
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        # A phone on the same network needs more than loopback.
        host="127.0.0.1" if suffix else "0.0.0.0",
        port=get_port(),
        reload=not suffix,
        log_level="warning",
        timeout_graceful_shutdown=2,
    )


if __name__ == "__main__":
    main()
