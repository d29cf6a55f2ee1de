from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from sqlalchemy import text

from certradar.collector.clients import create_background_http_client
from certradar.collector.scheduled import run_due_collection
from certradar.database.run_locks import RunGroup, RunLock, hold_run_lock
from certradar.domain.enums import RunState, Source
from certradar.domain.periods import DateRange
from tests.builders import NOW, TODAY, build_record
from tests.collector.request_hooks import create_hooked_client
from tests.processes import TIMEOUT_SECONDS, wait_until


def count_lock_waiters(session_factory):
    query = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event = 'advisory'"
    )
    with session_factory() as session:
        return session.scalar(query)


def test_tick_of_a_second_beat_during_a_run_starts_nothing(
    stand_in, client_factories, session_factory, clock, run_tick, list_runs
):
    stand_in.put_records([build_record(cert_number="AB-1")])

    with create_hooked_client("AB-1", lambda: run_tick(Source.KC, NOW)) as http_client:
        run_due_collection(session_factory, client_factories[Source.KC](http_client), clock)

    assert [(run.state, run.inserted) for run in list_runs()] == [(RunState.SUCCEEDED, 1)]


def test_tick_of_a_second_beat_after_a_run_starts_nothing(run_tick, list_runs):
    run_tick(Source.KC, NOW)
    run_tick(Source.KC, NOW)

    assert len(list_runs()) == 1


def test_both_sources_storing_at_once_keep_company_counts_exact(
    stand_in, client_factories, batch_session_factory, clock, client
):
    stand_in.put_records(
        build_record(source=source, cert_number=f"AB-{index}", company_name="한빛전자")
        for source in Source
        for index in range(5)
    )
    barrier = Barrier(len(Source), timeout=TIMEOUT_SECONDS)

    def collect_in_step(source):
        with create_hooked_client("AB-", barrier.wait) as http_client:
            run_due_collection(batch_session_factory, client_factories[source](http_client), clock)

    with ThreadPoolExecutor() as executor:
        list(executor.map(collect_in_step, Source))

    [company] = client.get("/stats").json()["topCompanies"]
    assert company["count"] == 10


@pytest.mark.parametrize("group", [RunGroup.RECHECK, RunGroup.BACKFILL])
def test_background_run_does_not_delay_a_scheduled_run(group, session_factory, run_tick, list_runs):
    with hold_run_lock(session_factory, RunLock(group, Source.RRA), is_blocking=True):
        run_tick(Source.RRA, NOW)

    assert [run.state for run in list_runs()] == [RunState.SUCCEEDED]


@pytest.mark.parametrize(
    ("group", "active_group"),
    [
        (RunGroup.RECHECK, RunGroup.SCHEDULED),
        (RunGroup.BACKFILL, RunGroup.SCHEDULED),
        (RunGroup.BACKFILL, RunGroup.RECHECK),
    ],
)
def test_background_request_waits_for_the_run_of_higher_priority(
    group, active_group, stand_in, client_factories, batch_session_factory
):
    active_lock = RunLock(active_group, Source.KC)
    http_client = create_background_http_client(batch_session_factory, Source.KC, group)
    kc_client = client_factories[Source.KC](http_client)

    with http_client, ThreadPoolExecutor() as executor:
        with hold_run_lock(batch_session_factory, active_lock, is_blocking=True):
            future = executor.submit(kc_client.list_certified, DateRange(TODAY, TODAY))
            wait_until(lambda: count_lock_waiters(batch_session_factory) == 1)
            request_count_while_locked = len(stand_in.requests)
        future.result(TIMEOUT_SECONDS)

    assert (request_count_while_locked, len(stand_in.requests)) == (0, 1)
