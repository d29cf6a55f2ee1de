from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
from sqlalchemy import text

from certradar.collector.clients import create_background_http_client
from certradar.collector.scheduled import run_due_collection
from certradar.database.run_locks import RunGroup, RunLock, hold_run_lock
from certradar.database.storage import store_records
from certradar.domain.enums import RunKind, RunState, Source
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


@pytest.fixture
def send_background_request(stand_in, client_factories, batch_session_factory):
    """Start a request during a run of `active_group`, and return the request count at its end."""

    def send_background_request(group, active_group):
        active_lock = RunLock(active_group, Source.KC)
        http_client = create_background_http_client(batch_session_factory, Source.KC, group)
        kc_client = client_factories[Source.KC](http_client)
        with http_client, ThreadPoolExecutor() as executor:
            with hold_run_lock(batch_session_factory, active_lock, is_blocking=True):
                future = executor.submit(kc_client.list_certified, DateRange(TODAY, TODAY))
                wait_until(lambda: count_lock_waiters(batch_session_factory) == 1)
                request_count = len(stand_in.requests)
            future.result(TIMEOUT_SECONDS)
        return request_count

    return send_background_request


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


def test_both_sources_storing_at_once_count_a_company_once(
    stand_in, source_clients, batch_session_factory, clock, client
):
    stand_in.put_records([build_record(source=Source.RRA, company_name="한빛전자")])
    kc_records = [build_record(source=Source.KC, company_name="한빛전자")]

    with ThreadPoolExecutor() as executor, batch_session_factory.begin() as kc_session:
        store_records(kc_session, kc_records, kind=RunKind.DAILY, now=NOW)
        executor.submit(
            run_due_collection, batch_session_factory, source_clients[Source.RRA], clock
        )
        wait_until(lambda: count_lock_waiters(batch_session_factory) == 1)

    assert client.get("/home").json()["companyCounts"] == {"total": 1, "rra": 1, "kc": 1}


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
    group, active_group, stand_in, send_background_request
):
    request_count_while_locked = send_background_request(group, active_group)

    assert (request_count_while_locked, len(stand_in.requests)) == (0, 1)


def test_background_request_follows_the_other_run_by_one_second(
    send_background_request, monkeypatch
):
    fake_time = Mock()
    monkeypatch.setattr("certradar.collector.clients.time", fake_time)

    send_background_request(RunGroup.RECHECK, RunGroup.SCHEDULED)

    fake_time.sleep.assert_called_once_with(1)
