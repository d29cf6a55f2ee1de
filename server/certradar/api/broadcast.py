"""Forwards the database's new-record notifications to this process's WebSocket clients."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress

import psycopg
from sqlalchemy import URL

from certradar.database.engine import CONNECT_TIMEOUT_SECONDS
from certradar.database.listener import listen_for_new_records

RECONNECT_DELAY_SECONDS = 1
MAX_QUEUED_MESSAGE_COUNT = 100

logger = logging.getLogger(__name__)


class Broadcaster:
    def __init__(self) -> None:
        self._queues: set[asyncio.Queue[str]] = set()
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def run_listener(self, database_url: URL) -> AsyncIterator[None]:
        """Listen for the duration of the block, which starts even if PostgreSQL is down."""
        async with asyncio.TaskGroup() as task_group:
            task = task_group.create_task(self._forward_notifications(database_url))
            with suppress(TimeoutError):
                await asyncio.wait_for(self._is_listening.wait(), CONNECT_TIMEOUT_SECONDS)
            yield
            task.cancel()

    @contextmanager
    def open_subscription(self) -> Iterator[asyncio.Queue[str]]:
        queue = asyncio.Queue[str](MAX_QUEUED_MESSAGE_COUNT)
        self._queues.add(queue)
        try:
            yield queue
        finally:
            self._queues.remove(queue)

    async def _forward_notifications(self, database_url: URL) -> None:
        while True:
            with suppress(psycopg.Error):
                async with listen_for_new_records(database_url) as notifications:
                    logger.info("Listening for new records")
                    self._is_listening.set()
                    async for notification in notifications:
                        self._publish_message(notification.payload)
            if self._is_listening.is_set():
                logger.warning("The LISTEN connection was lost; reconnecting")
                self._is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def _publish_message(self, message: str) -> None:
        for queue in self._queues:
            # A client that stopped reading misses messages, and delays no other client.
            with suppress(asyncio.QueueFull):
                queue.put_nowait(message)
