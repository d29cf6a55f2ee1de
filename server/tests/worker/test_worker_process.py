"""Runs `certradar worker` as a process on real Redis. It uses the system clock."""

import json

import pytest
from celery.beat import Scheduler
from redis import Redis
from websockets.sync.client import connect

from certradar.collector.file_scan import MIN_PARTITION_SIZE
from certradar.domain.enums import RunKind, RunState, Source
from certradar.domain.periods import get_current_time, get_kst_date
from certradar.worker.app import create_celery_app
from dev.stand_in import Fault
from tests.builders import build_record
from tests.collector.import_files import build_certification_lines, write_csv
from tests.processes import CERTRADAR_EXECUTABLE, TIMEOUT_SECONDS, run_api, run_process, wait_until


@pytest.fixture
def broker_environment(broker_settings):
    """The variables of the test's broker, whose keys are deleted afterwards."""
    redis_url, key_prefix = str(broker_settings.redis_url), broker_settings.redis_key_prefix
    with Redis.from_url(redis_url) as redis:
        redis.ping()
        yield {"REDIS_URL": redis_url, "REDIS_KEY_PREFIX": key_prefix}
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)


@pytest.fixture
def send_ticks(broker_settings, broker_environment, command_environment, tmp_path):
    """Start a worker, and return a function that makes beat send one minute's ticks now."""
    environment = command_environment | broker_environment
    with (
        run_process([CERTRADAR_EXECUTABLE, "worker"], environment, tmp_path / "worker.log"),
        create_celery_app(broker_settings) as app,
    ):
        scheduler = Scheduler(app)

        def send_ticks():
            for entry in scheduler.schedule.values():
                scheduler.apply_async(entry, advance=False)

        yield send_ticks


def test_tick_reaches_a_websocket_client_as_a_new_records_message(
    send_ticks, stand_in, command_environment, tmp_path
):
    stand_in.put_records(
        [build_record(source=Source.KC, cert_date=get_kst_date(get_current_time()))]
    )

    with (
        run_api([CERTRADAR_EXECUTABLE, "serve"], command_environment, tmp_path / "api.log") as api,
        connect(api.updates_url, proxy=None) as websocket,
    ):
        send_ticks()
        message = json.loads(websocket.recv(timeout=TIMEOUT_SECONDS))

    assert message == {"source": "KC", "insertedCount": 1}


def test_kc_is_collected_once_by_two_beats_while_rra_does_not_reply(
    send_ticks, stand_in, list_runs
):
    stand_in.set_fault(Source.RRA, Fault.TIMEOUT)

    send_ticks()
    send_ticks()

    wait_until(lambda: any(request.source is Source.RRA for request in stand_in.requests))
    wait_until(lambda: any(run.finished_at for run in list_runs()))
    assert sorted((run.source, run.state) for run in list_runs()) == [
        (Source.KC, RunState.SUCCEEDED),
        (Source.RRA, RunState.RUNNING),
    ]


def test_worker_imports_an_upload_of_several_partitions(
    send_ticks, create_sync_run, list_runs, tmp_path
):
    row_count = 2 * MIN_PARTITION_SIZE
    path = write_csv(tmp_path / "upload", build_certification_lines(row_count))
    create_sync_run(
        kind=RunKind.IMPORT, state=RunState.PENDING, upload_path=str(path), finished_at=None
    )

    send_ticks()

    wait_until(lambda: not path.exists())
    assert (list_runs()[0].state, list_runs()[0].inserted) == (RunState.SUCCEEDED, row_count)
