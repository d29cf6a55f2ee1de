"""Runs the migrations on the database of DATABASE_URL, or on the URL that a caller hands in."""

import os

from alembic import context

from certradar.database.engine import create_batch_engine
from certradar.database.models import Base

database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("DATABASE_URL is not set. Example: postgresql://localhost/certradar")

with create_batch_engine(database_url).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
