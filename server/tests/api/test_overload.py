import asyncio
from contextlib import ExitStack, asynccontextmanager, suppress

import pytest
from sqlalchemy import text

from certradar.api.overload import OverloadError, RequestLimiter
from certradar.database.engine import API_POOL_SIZE


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture(autouse=True)
def disable_rejection_delay(monkeypatch):
    monkeypatch.setattr("certradar.api.overload.REJECTION_DELAY_SECONDS", 0)


def hold_slot(limiter):
    return asynccontextmanager(limiter.hold_slot)()


async def run_request(limiter):
    async with hold_slot(limiter):
        return "completed"


class SimulatedServer:
    """One slot, and a clock that only the requests advance."""

    def __init__(self):
        self.seconds = 0
        self.limiter = RequestLimiter(max_active_count=1, get_time=lambda: self.seconds)

    async def run_clients(self, client_count, request_seconds):
        """Each client sends three requests in sequence. Returns the number of rejected clients."""
        clients = [self.run_client(request_seconds) for _ in range(client_count)]
        return (await asyncio.gather(*clients)).count("rejected")

    async def run_client(self, request_seconds):
        try:
            for _ in range(3):
                async with hold_slot(self.limiter):
                    await asyncio.sleep(0)
                    self.seconds += request_seconds
                await asyncio.sleep(0)
        except OverloadError:
            return "rejected"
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
async def test_long_queue_with_a_wait_under_4_seconds_rejects_nothing():
    server = SimulatedServer()

    assert await server.run_clients(client_count=200, request_seconds=0.019) == 0


@pytest.mark.anyio
async def test_only_clients_that_would_wait_over_4_seconds_are_rejected():
    server = SimulatedServer()

    rejected_count = await server.run_clients(client_count=250, request_seconds=0.04)

    assert rejected_count == pytest.approx(250 - 4 / 0.04, abs=2)


@pytest.mark.anyio
async def test_overload_that_has_ended_rejects_nothing():
    server = SimulatedServer()
    await server.run_clients(client_count=8, request_seconds=3)

    assert await server.run_clients(client_count=200, request_seconds=0.01) == 0


@pytest.mark.anyio
async def test_request_is_not_queued_while_every_slot_is_stalled():
    server = SimulatedServer()

    async with hold_slot(server.limiter):
        server.seconds += 5
        request = asyncio.create_task(run_request(server.limiter))
        await asyncio.sleep(0)

    with pytest.raises(OverloadError):
        await request


@pytest.mark.anyio
async def test_request_that_timed_out_leaves_the_queue():
    limiter = RequestLimiter(max_active_count=1, max_queued_count=1, queue_timeout_seconds=0.5)

    async with hold_slot(limiter):
        with suppress(OverloadError):
            await run_request(limiter)
        queued_request = asyncio.create_task(run_request(limiter))
        await asyncio.sleep(0)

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
