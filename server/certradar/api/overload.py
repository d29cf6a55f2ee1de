"""Answers 503 before the app's 5 s timeout when the process or the database cannot keep up."""

import asyncio
import logging
import time
from collections import deque
from collections.abc import AsyncIterator, Callable

from fastapi import Request, status
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from certradar.database.engine import API_POOL_SIZE

# One pooled connection stays free for health checks.
MAX_ACTIVE_REQUEST_COUNT = API_POOL_SIZE - 1
MAX_ESTIMATED_WAIT_SECONDS = 4
# What a process serves in that time. It limits a burst, which arrives before there is an estimate.
MAX_QUEUED_REQUEST_COUNT = 350
QUEUE_TIMEOUT_SECONDS = 4.5
# Without it, clients that retry at once occupy the event loop, and the overload never ends.
REJECTION_DELAY_SECONDS = 0.5
RETRY_AFTER_SECONDS = 2

logger = logging.getLogger(__name__)


class OverloadError(Exception):
    """A request would wait, or has waited, in the queue for too long."""


UNAVAILABLE_ERRORS = (OverloadError, OperationalError, PoolTimeoutError)


class RequestLimiter:
    """Admits requests in arrival order. The thread pool's own queue has no bound or timeout."""

    def __init__(
        self,
        max_active_count: int = MAX_ACTIVE_REQUEST_COUNT,
        max_queued_count: int = MAX_QUEUED_REQUEST_COUNT,
        queue_timeout_seconds: float = QUEUE_TIMEOUT_SECONDS,
        get_time: Callable[[], float] = time.monotonic,
    ) -> None:
        self._active_slots = asyncio.Semaphore(max_active_count)
        self._max_queued_count = max_queued_count
        self._queue_timeout_seconds = queue_timeout_seconds
        self._get_time = get_time
        self._queued_count = 0
        self._start_times = deque[float](maxlen=max_queued_count)  # Newest first.

    async def hold_slot(self) -> AsyncIterator[None]:
        """A route dependency. It is async, so a waiting request occupies no thread."""
        if not self._active_slots.locked():
            # Start times measure throughput only while every slot is in use.
            self._start_times.clear()
        elif self._is_overloaded():
            await asyncio.sleep(REJECTION_DELAY_SECONDS)
            raise OverloadError
        await self._acquire_slot()
        try:
            yield
        finally:
            self._active_slots.release()

    def _is_overloaded(self) -> bool:
        return (
            self._queued_count >= self._max_queued_count
            or self._estimate_wait_seconds() > MAX_ESTIMATED_WAIT_SECONDS
        )

    def _estimate_wait_seconds(self) -> float:
        """The next N requests take about as long to start as the last N did."""
        index = min(self._queued_count, len(self._start_times) - 1)
        return self._get_time() - self._start_times[index]

    async def _acquire_slot(self) -> None:
        self._queued_count += 1
        try:
            async with asyncio.timeout(self._queue_timeout_seconds):
                await self._active_slots.acquire()
        except TimeoutError:
            raise OverloadError from None
        finally:
            self._queued_count -= 1
        self._start_times.appendleft(self._get_time())


async def handle_unavailable_error(request: Request, error: Exception) -> JSONResponse:
    # The driver's error type tells a statement timeout from a lost connection.
    logger.warning("Service unavailable: %s", type(error.__cause__ or error).__name__)
    return JSONResponse(
        {"detail": "The service is temporarily unavailable"},
        status.HTTP_503_SERVICE_UNAVAILABLE,
        headers={"Retry-After": str(RETRY_AFTER_SECONDS)},
    )
