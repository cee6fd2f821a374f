"""Revision 0002, on rows that were stored at revision 0001."""

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, text

from dev.databases import build_scratch_database_url, create_database
from dev.settings import SECRET_KEY, build_dev_settings
from upcourt.database import build_driver_url
from upcourt.migrate import build_alembic_config
from upcourt.services.groups.removed_addresses import hash_removed_address

SETUP_STATEMENTS = [
    "DELETE FROM league_group",
    """
    INSERT INTO league_group (id, name, sport, description, invite_code, created_at)
    VALUES (1, 'Riverside Padel', 'padel', '', 'K7M4QX', '2027-01-04')
    """,
    """
    INSERT INTO membership (
        group_id, display_name, email, removed_at,
        role, is_sub, ranking_points, joined_at, has_left, has_removal_notice
    ) VALUES
        (1, 'Active', 'ana@example.com', NULL, 'player', 0, 0, '2027-01-04', 0, 0),
        (1, 'Removed', 'mía@example.com', '2027-01-05', 'player', 0, 0, '2027-01-04', 0, 0),
        (1, 'Removed guest', NULL, '2027-01-05', 'player', 0, 0, '2027-01-04', 0, 0)
    """,
    # Revision 0002 changes no table, so this undoes an earlier test's upgrade.
    "UPDATE alembic_version SET version_num = '0001'",
]


@pytest.fixture(scope="module")
def database_url(worker_id):
    database_url = build_scratch_database_url(f"test_0002_{worker_id}")
    create_database(database_url, drop_existing=True)
    command.upgrade(build_alembic_config(database_url), "0001")
    return database_url


@pytest.fixture(autouse=True)
def connection(database_url, monkeypatch):
    monkeypatch.setenv("SECRET_KEY", SECRET_KEY)
    url = build_driver_url(database_url, "pymysql")
    with create_engine(
        url, poolclass=NullPool, isolation_level="AUTOCOMMIT"
    ).connect() as connection:
        for statement in SETUP_STATEMENTS:
            connection.execute(text(statement))
        yield connection


def run_migration(database_url):
    command.upgrade(build_alembic_config(database_url), "0002")


def get_stored_email(connection, display_name):
    query = text("SELECT email FROM membership WHERE display_name = :display_name")
    return connection.scalars(query, {"display_name": display_name}).one()


def test_removed_address_gets_the_hash_that_the_server_computes(database_url, connection):
    run_migration(database_url)

    expected = hash_removed_address(build_dev_settings(database_url), "mía@example.com")
    assert get_stored_email(connection, "Removed") == expected


@pytest.mark.parametrize(
    ("display_name", "expected"), [("Active", "ana@example.com"), ("Removed guest", None)]
)
def test_other_members_are_unchanged(database_url, connection, display_name, expected):
    run_migration(database_url)

    assert get_stored_email(connection, display_name) == expected


def test_missing_secret_key_exits_naming_the_variable(database_url, monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(SystemExit, match="set SECRET_KEY"):
        run_migration(database_url)
