import itertools
import multiprocessing
import signal
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import event, text

from certradar.collector.scheduled import run_due_collection
from certradar.database.engine import create_batch_engine, create_session_factory
from certradar.database.run_locks import RunGroup, RunLock, wait_until_released
from certradar.domain.enums import RunKind, RunState, Source
from tests.builders import NOW, TODAY, build_record
from tests.collector.request_hooks import create_hooked_client
from tests.processes import TIMEOUT_SECONDS


def collect_until_killed(database_url, create_client, clock):
    """Run in a child process, which gets SIGKILL just before it commits its second batch."""
    engine = create_batch_engine(database_url)
    batch_numbers = itertools.count(1)

    @event.listens_for(engine, "after_cursor_execute", named=True)
    def kill_after_second_batch(statement, **_arguments):
        if "pg_notify" in statement and next(batch_numbers) == 2:
            signal.raise_signal(signal.SIGKILL)

    run_due_collection(create_session_factory(engine), create_client(httpx.Client()), clock)


@pytest.fixture
def kill_kc_run(database_url, batch_session_factory, client_factories, clock):
    def kill_kc_run():
        process = multiprocessing.get_context("spawn").Process(
            target=collect_until_killed,
            args=(database_url, client_factories[Source.KC], clock),
            daemon=True,
        )
        process.start()
        process.join(TIMEOUT_SECONDS)
        assert process.exitcode == -signal.SIGKILL
        wait_until_released(batch_session_factory, [RunLock(RunGroup.SCHEDULED, Source.KC)])

    return kill_kc_run


def test_retry_of_a_killed_run_stores_each_record_once(
    stand_in, kill_kc_run, run_tick, list_runs, client
):
    stand_in.put_records(build_record(cert_date=TODAY - timedelta(days=age)) for age in (1, 0))
    kill_kc_run()

    run_tick(Source.KC, NOW + timedelta(minutes=20))

    outcomes = [(run.state, run.inserted) for run in list_runs()]
    assert outcomes == [(RunState.FAILED, 1), (RunState.SUCCEEDED, 1)]
    assert client.get("/home").json()["recordCounts"]["total"] == 2


@pytest.mark.parametrize(
    ("source", "kind"), [(Source.RRA, RunKind.DAILY), (Source.KC, RunKind.RECHECK)]
)
def test_tick_does_not_fail_a_run_under_another_lock(
    source, kind, create_sync_run, run_tick, list_runs
):
    create_sync_run(source=source, kind=kind, state=RunState.RUNNING, finished_at=None)

    run_tick(Source.KC, NOW)

    assert list_runs()[0].state is RunState.RUNNING


def test_run_finishes_after_the_connection_of_its_lock_is_dropped(
    stand_in, client_factories, batch_session_factory, clock
):
    stand_in.put_records([build_record(cert_number="AB-1")])

    def terminate_lock_connection():
        with batch_session_factory() as session:
            session.execute(
                text(
                    "SELECT pg_terminate_backend(pid, 5000)"
                    " FROM pg_locks JOIN pg_stat_activity USING (pid)"
                    " WHERE locktype = 'advisory' AND datname = current_database()"
                )
            )

    with create_hooked_client("AB-1", terminate_lock_connection) as http_client:
        kc_client = client_factories[Source.KC](http_client)
        run = run_due_collection(batch_session_factory, kc_client, clock)

    assert (run.state, run.inserted) == (RunState.SUCCEEDED, 1)
