import asyncio
from contextlib import ExitStack, asynccontextmanager, suppress

import pytest
from sqlalchemy import text

from certradar.api.overload import OverloadError, RequestLimiter
from certradar.database.engine import API_POOL_SIZE


@pytest.fixture
def anyio_backend():
    return "asyncio"


def hold_slot(limiter):
    return asynccontextmanager(limiter.hold_slot)()


async def run_request(limiter):
    async with hold_slot(limiter):
        return "completed"


@pytest.mark.anyio
async def test_queued_request_runs_when_a_slot_is_released():
    limiter = RequestLimiter(max_active_count=1)

    async with hold_slot(limiter):
        queued_request = asyncio.create_task(run_request(limiter))
        await asyncio.sleep(0)

    assert await queued_request == "completed"


@pytest.mark.anyio
async def test_queued_request_is_rejected_after_the_timeout():
    limiter = RequestLimiter(max_active_count=1, queue_timeout_seconds=0.01)

    async with hold_slot(limiter):
        with pytest.raises(OverloadError):
            await run_request(limiter)


@pytest.mark.anyio
async def test_full_queue_rejects_the_newest_request():
    limiter = RequestLimiter(max_active_count=1, max_queued_count=1)

    async with hold_slot(limiter):
        queued_request = asyncio.create_task(run_request(limiter))
        await asyncio.sleep(0)
        with pytest.raises(OverloadError):
            await run_request(limiter)

    assert await queued_request == "completed"


@pytest.mark.anyio
async def test_failed_request_releases_its_slot():
    limiter = RequestLimiter(max_active_count=1)

    with suppress(RuntimeError):
        async with hold_slot(limiter):
            raise RuntimeError

    assert await run_request(limiter) == "completed"


def test_exhausted_pool_gives_503_with_retry_after(client, engine):
    with ExitStack() as connections:
        for _ in range(API_POOL_SIZE):
            connections.enter_context(engine.connect())
        response = client.get("/home")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "2")


def test_statement_timeout_gives_503(client, engine):
    with engine.begin() as connection:
        connection.execute(text("LOCK TABLE certifications"))
        response = client.get("/certifications/1")

    assert response.status_code == 503


def test_request_succeeds_after_connections_are_dropped(
    client, create_certification, terminate_connections
):
    create_certification()
    client.get("/home")

    terminate_connections()

    assert client.get("/home").json()["recordCounts"]["total"] == 1
