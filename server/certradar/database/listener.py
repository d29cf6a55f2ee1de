"""Receives the notifications that `notify_new_records` sends."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from psycopg import AsyncConnection, Notify
from sqlalchemy import URL

from certradar.database.engine import CONNECT_TIMEOUT_SECONDS
from certradar.database.notifications import NEW_RECORDS_CHANNEL

KEEPALIVE_IDLE_SECONDS = 60


@asynccontextmanager
async def listen_for_new_records(database_url: URL) -> AsyncIterator[AsyncIterator[Notify]]:
    """Open a connection outside the pool. Iteration raises `psycopg.Error` when it is lost."""
    async with await AsyncConnection.connect(
        database_url.set(drivername="postgresql").render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        # The connection never writes, so only keepalives reveal that a firewall dropped it.
        keepalives_idle=KEEPALIVE_IDLE_SECONDS,
    ) as connection:
        await connection.execute(f"LISTEN {NEW_RECORDS_CHANNEL}")
        yield connection.notifies()
