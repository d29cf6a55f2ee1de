"""The database connection of a command."""

from certradar.database.engine import SessionFactory, create_batch_engine, create_session_factory
from certradar.database.settings import DatabaseSettings
from certradar.database.sync_runs import list_sync_runs


def connect_database() -> SessionFactory:
    """Connect to DATABASE_URL, and raise at once if it is unreachable or not migrated."""
    session_factory = create_session_factory(create_batch_engine(DatabaseSettings().database_url))
    with session_factory() as session:
        list_sync_runs(session, limit=1)
    return session_factory
