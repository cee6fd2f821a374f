from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from upcourt.database import build_driver_url
from upcourt.models import Base


def test_migrated_schema_matches_models(database_url):
    engine = create_engine(build_driver_url(database_url, "pymysql"), poolclass=NullPool)

    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []
