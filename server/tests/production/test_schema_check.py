import pytest

from dev.databases import build_scratch_database_url, create_database
from tests.support.processes import HOST, find_free_port
from upcourt.migrate import require_current_schema


def test_unreachable_database_exits_with_address_but_no_password():
    address = f"{HOST}:{find_free_port()}/upcourt"

    with pytest.raises(SystemExit) as exit_info:
        require_current_schema(f"mysql://upcourt:secret@{address}")

    assert exit_info.value.code.startswith(f"Cannot use MySQL at mysql://upcourt:***@{address}")


def test_unmigrated_database_exits_naming_migration_command():
    database_url = build_scratch_database_url("test_unmigrated")
    create_database(database_url, drop_existing=True)

    with pytest.raises(SystemExit, match=r"run `python -m upcourt\.migrate`"):
        require_current_schema(database_url)
