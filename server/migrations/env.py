"""Alembic's environment. The database is DATABASE_URL unless the caller passes one."""

import os

from alembic import context

import sceneway.ai.models
import sceneway.auth.models
import sceneway.beats.models
import sceneway.billing.models
import sceneway.memos.models
import sceneway.sync.models  # noqa: F401  # Importing a model adds its table to the metadata.
from sceneway.database import Base, create_database_engine

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
