"""Alembic's entry point. It migrates the `database_url` attribute of the config, or else DATABASE_URL."""

import os
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from backsheet.core.database import create_database_engine
from backsheet.models.base import Base, PydanticJson


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Write PydanticJson as plain JSONB, so that no migration imports application code."""
    if kind == "type" and isinstance(item, PydanticJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


engine = create_database_engine(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
