"""Each test runs the tasks of one minute of beat's schedule, without a broker."""

from datetime import timedelta

import pytest

from certradar.collector.settings import MailSettings
from certradar.database.statistics import load_stat_counts
from certradar.domain.enums import RunKind, RunState, Source, StatScope
from certradar.domain.stat_periods import StatPeriod
from certradar.worker.app import create_celery_app
from certradar.worker.tasks import TaskContext, register_tasks
from dev.stand_in import Fault
from tests.builders import NOW, TODAY
from tests.collector.import_files import build_certification_line, write_csv


@pytest.fixture
def run_all_ticks(broker_settings, session_factory, client_factories, clock):
    app = create_celery_app(broker_settings)
    mail_settings = MailSettings(mail_server=None, mail_from=None, mail_to=[])
    register_tasks(app, TaskContext(session_factory, client_factories, mail_settings, clock))

    def run_all_ticks():
        for entry in app.conf.beat_schedule.values():
            app.tasks[entry["task"]](*entry["args"])

    return run_all_ticks


def test_ticks_collect_both_sources_and_then_recheck(run_all_ticks, list_runs):
    run_all_ticks()

    assert [(run.source, run.kind, run.state) for run in list_runs()] == [
        (Source.RRA, RunKind.DAILY, RunState.SUCCEEDED),
        (Source.KC, RunKind.DAILY, RunState.SUCCEEDED),
        (Source.RRA, RunKind.RECHECK, RunState.SUCCEEDED),
    ]


def test_agency_failure_fails_the_run_but_not_the_task(run_all_ticks, stand_in, list_runs):
    stand_in.set_fault(Source.RRA, Fault.REFUSAL)

    run_all_ticks()

    assert [run.state for run in list_runs()] == [RunState.FAILED, RunState.SUCCEEDED]


def test_source_without_a_client_is_skipped(run_all_ticks, client_factories, list_runs):
    del client_factories[Source.KC]

    run_all_ticks()

    assert {run.source for run in list_runs()} == {Source.RRA}


def test_ticks_import_an_upload(run_all_ticks, create_sync_run, tmp_path, list_cert_numbers):
    path = write_csv(tmp_path / "upload", [build_certification_line("AB-1")])
    create_sync_run(
        kind=RunKind.IMPORT, state=RunState.PENDING, upload_path=str(path), finished_at=None
    )

    run_all_ticks()

    assert list_cert_numbers() == ["AB-1"]


def test_ticks_send_a_pending_alert(run_all_ticks, create_sync_run, list_runs):
    create_sync_run(source=Source.KC, state=RunState.FAILED, attempt=4)

    run_all_ticks()

    assert list_runs()[0].alerted_at == NOW


def test_ticks_move_the_statistics_periods_when_the_kst_date_changes(
    run_all_ticks, create_certification, clock, session_factory
):
    create_certification(cert_date=TODAY - timedelta(days=29), country_name="중국")
    create_certification(cert_date=TODAY - timedelta(days=28), country_name="한국")
    clock.now = NOW.replace(hour=0, minute=0) + timedelta(days=1)

    run_all_ticks()

    with session_factory() as session:
        assert load_stat_counts(session, StatScope.COUNTRY, None, StatPeriod.ONE_MONTH) == {"KR": 1}
