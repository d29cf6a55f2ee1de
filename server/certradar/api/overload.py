"""Answers 503 before the app's 5 s timeout when the process or the database cannot keep up."""

import asyncio
import logging
from collections.abc import AsyncIterator

from fastapi import Request, status
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from certradar.database.engine import API_POOL_SIZE

# One pooled connection stays free for health checks.
MAX_ACTIVE_REQUEST_COUNT = API_POOL_SIZE - 1
MAX_QUEUED_REQUEST_COUNT = 500
QUEUE_TIMEOUT_SECONDS = 3.5
RETRY_AFTER_SECONDS = 2

logger = logging.getLogger(__name__)


class OverloadError(Exception):
    """The request queue is full, or a request waited in it for too long."""


UNAVAILABLE_ERRORS = (OverloadError, OperationalError, PoolTimeoutError)


class RequestLimiter:
    """Admits requests in arrival order. The thread pool's own queue has no bound or timeout."""

    def __init__(
        self,
        max_active_count: int = MAX_ACTIVE_REQUEST_COUNT,
        max_queued_count: int = MAX_QUEUED_REQUEST_COUNT,
        queue_timeout_seconds: float = QUEUE_TIMEOUT_SECONDS,
    ) -> None:
        self._active_slots = asyncio.Semaphore(max_active_count)
        self._queue_slots = asyncio.Semaphore(max_queued_count)
        self._queue_timeout_seconds = queue_timeout_seconds

    async def hold_slot(self) -> AsyncIterator[None]:
        """A route dependency. It is async, so a waiting request occupies no thread."""
        if self._queue_slots.locked():
            raise OverloadError
        try:
            async with self._queue_slots, asyncio.timeout(self._queue_timeout_seconds):
                await self._active_slots.acquire()
        except TimeoutError:
            raise OverloadError from None
        try:
            yield
        finally:
            self._active_slots.release()


async def handle_unavailable_error(request: Request, error: Exception) -> JSONResponse:
    # The driver's error type tells a statement timeout from a lost connection.
    logger.warning("Service unavailable: %s", type(error.__cause__ or error).__name__)
    return JSONResponse(
        {"detail": "The service is temporarily unavailable"},
        status.HTTP_503_SERVICE_UNAVAILABLE,
        headers={"Retry-After": str(RETRY_AFTER_SECONDS)},
    )
