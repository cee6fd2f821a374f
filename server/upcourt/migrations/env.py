"""Alembic environment. The address comes from the caller's config, or else from DATABASE_URL."""

import os
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Enum, NullPool, create_engine

from upcourt.database import build_driver_url
from upcourt.models import Base
from upcourt.models.base import UtcDateTime


def render_column_type(
    item_kind: str, item: object, autogen_context: AutogenContext
) -> str | Literal[False]:
    """Render plain MySQL types, so that a migration does not depend on application code."""
    if isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    if isinstance(item, Enum):
        return f"sa.String(length={item.length})"
    return False


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(build_driver_url(database_url, "pymysql"), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_column_type)
    with context.begin_transaction():
        context.run_migrations()
