from datetime import timedelta

from certradar.domain.enums import RunKind, Source
from certradar.domain.periods import KST
from dev.stand_in import Fault
from tests.builders import NOW, TODAY, build_record
from tests.collector.request_hooks import list_requested_values


def test_failing_source_is_tried_four_times_20_minutes_apart(stand_in, run_tick, list_runs):
    stand_in.set_fault(Source.KC, Fault.ERROR_REPLY)

    for minutes in range(0, 120, 10):
        run_tick(Source.KC, NOW.replace(hour=5, minute=0) + timedelta(minutes=minutes))

    start_times = [f"{run.started_at.astimezone(KST):%H:%M}" for run in list_runs()]
    assert start_times == ["05:00", "05:20", "05:40", "06:00"]


def test_failure_of_one_source_does_not_delay_the_other(stand_in, run_tick, list_cert_numbers):
    stand_in.put_records([build_record(source=Source.RRA, cert_number="R-R-abc-1")])
    stand_in.set_fault(Source.KC, Fault.ERROR_REPLY)

    run_tick(Source.KC, NOW)
    run_tick(Source.RRA, NOW)

    assert list_cert_numbers() == ["R-R-abc-1"]


def test_first_tick_after_90_days_of_downtime_covers_the_gap(stand_in, run_tick, list_cert_numbers):
    run_tick(Source.RRA, NOW - timedelta(days=90))
    cert_date = TODAY - timedelta(days=89)
    stand_in.put_records(
        [build_record(source=Source.RRA, cert_number="GAP-1", cert_date=cert_date)]
    )

    run_tick(Source.RRA, NOW)

    assert list_cert_numbers() == ["GAP-1"]


def test_hourly_run_stores_a_record_published_after_the_daily_run(stand_in, run_tick, list_runs):
    run_tick(Source.KC, NOW.replace(hour=5))
    stand_in.put_records([build_record(cert_date=TODAY)])

    run_tick(Source.KC, NOW.replace(hour=9))

    assert [(run.kind, run.inserted) for run in list_runs()] == [
        (RunKind.DAILY, 0),
        (RunKind.HOURLY, 1),
    ]


def test_hourly_run_requests_only_the_current_day(stand_in, run_tick):
    run_tick(Source.KC, NOW.replace(hour=5))
    stand_in.requests.clear()

    run_tick(Source.KC, NOW.replace(hour=9))

    assert list_requested_values(stand_in, "conditionValue") == [f"{TODAY:%Y%m%d}"]
