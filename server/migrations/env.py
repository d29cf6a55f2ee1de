"""Runs the migrations on the database of DATABASE_URL, or on the URL that a caller hands in."""

from alembic import context
from sqlalchemy import Connection, text

from certradar.cli.errors import exit_on_failure
from certradar.database.engine import create_batch_engine
from certradar.database.models import Base
from certradar.database.settings import DatabaseSettings


def require_utf8(connection: Connection) -> None:
    encoding = connection.scalar(text("SHOW server_encoding"))
    if encoding != "UTF8":
        raise SystemExit(
            f"Error: the database's encoding is {encoding}, expected UTF8: "
            "create it with `createdb --encoding=UTF8 --template=template0`"
        )


with exit_on_failure():
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    with create_batch_engine(database_url).connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            require_utf8(connection)
            context.run_migrations()
