from datetime import UTC, date, datetime

import pytest

from certradar.domain.enums import RunKind, RunState
from certradar.domain.periods import DateRange
from certradar.domain.schedule import RunPlan, get_due_run
from tests.domain.run_history import build_past_run, parse_kst


def test_first_run_reads_seven_days():
    plan = get_due_run(parse_kst("2027-01-08 14:30"), [])

    assert plan == RunPlan(RunKind.DAILY, DateRange(date(2027, 1, 2), date(2027, 1, 8)), attempt=1)


def test_nothing_is_due_before_5_kst():
    past_runs = [build_past_run("2027-01-07 05:00")]

    assert get_due_run(parse_kst("2027-01-08 04:59"), past_runs) is None


def test_daily_run_is_due_at_5_kst_which_is_the_previous_utc_day():
    past_runs = [build_past_run("2027-01-07 05:00")]

    plan = get_due_run(datetime(2027, 1, 7, 20, 0, tzinfo=UTC), past_runs)

    assert (plan.kind, plan.date_range.end) == (RunKind.DAILY, date(2027, 1, 8))


def test_missed_run_starts_at_any_hour_and_covers_the_gap():
    past_runs = [build_past_run("2026-12-20 05:00")]

    plan = get_due_run(parse_kst("2027-01-08 03:00"), past_runs)

    assert plan.date_range == DateRange(date(2026, 12, 13), date(2027, 1, 8))


@pytest.mark.parametrize("kind", [RunKind.HOURLY, RunKind.RECHECK, RunKind.BACKFILL])
def test_other_run_kinds_do_not_shorten_the_daily_range(kind):
    past_runs = [build_past_run("2026-12-20 05:00"), build_past_run("2027-01-07 10:00", kind=kind)]

    plan = get_due_run(parse_kst("2027-01-08 05:00"), past_runs)

    assert plan.date_range.start == date(2026, 12, 13)


def test_failed_run_is_not_retried_after_19_minutes():
    past_runs = [build_past_run("2027-01-08 05:00", state=RunState.FAILED, duration_minutes=5)]

    assert get_due_run(parse_kst("2027-01-08 05:24"), past_runs) is None


def test_failed_run_is_retried_after_20_minutes():
    past_runs = [build_past_run("2027-01-08 05:00", state=RunState.FAILED, duration_minutes=5)]

    assert get_due_run(parse_kst("2027-01-08 05:25"), past_runs).attempt == 2


def test_killed_run_is_retried_20_minutes_after_its_start():
    past_runs = [build_past_run("2027-01-08 05:00", state=RunState.FAILED, duration_minutes=None)]

    assert get_due_run(parse_kst("2027-01-08 05:20"), past_runs).attempt == 2


def test_failed_run_is_retried_at_most_three_times():
    past_runs = [
        build_past_run(f"2027-01-08 {start_time}", state=RunState.FAILED)
        for start_time in ["05:00", "05:20", "05:40", "06:00"]
    ]

    assert get_due_run(parse_kst("2027-01-08 08:00"), past_runs) is None


def test_attempts_restart_on_the_next_day():
    past_runs = [
        build_past_run(f"2027-01-07 {start_time}", state=RunState.FAILED)
        for start_time in ["05:00", "05:20", "05:40", "06:00"]
    ]

    assert get_due_run(parse_kst("2027-01-08 05:00"), past_runs).attempt == 1


def test_failed_manual_run_uses_no_scheduled_attempt():
    past_runs = [build_past_run("2027-01-08 06:00", state=RunState.FAILED, attempt=None)]

    assert get_due_run(parse_kst("2027-01-08 06:01"), past_runs).attempt == 1


def test_successful_manual_run_ends_the_retries():
    past_runs = [
        build_past_run("2027-01-08 05:00", state=RunState.FAILED),
        build_past_run("2027-01-08 05:10", attempt=None),
    ]

    assert get_due_run(parse_kst("2027-01-08 05:30"), past_runs) is None


@pytest.mark.parametrize("current_time", ["09:00", "14:37", "21:00"])
def test_hourly_run_reads_the_current_day(current_time):
    past_runs = [build_past_run("2027-01-08 05:00")]

    plan = get_due_run(parse_kst(f"2027-01-08 {current_time}"), past_runs)

    assert plan == RunPlan(RunKind.HOURLY, DateRange(date(2027, 1, 8), date(2027, 1, 8)), attempt=1)


@pytest.mark.parametrize("current_time", ["08:59", "22:00"])
def test_no_hourly_run_is_due_outside_9_to_21_kst(current_time):
    past_runs = [build_past_run("2027-01-08 05:00")]

    assert get_due_run(parse_kst(f"2027-01-08 {current_time}"), past_runs) is None


@pytest.mark.parametrize("state", [RunState.SUCCEEDED, RunState.FAILED])
def test_an_hour_has_one_hourly_run(state):
    past_runs = [
        build_past_run("2027-01-08 05:00"),
        build_past_run("2027-01-08 10:00", kind=RunKind.HOURLY, state=state),
    ]

    assert get_due_run(parse_kst("2027-01-08 10:59"), past_runs) is None


def test_recheck_does_not_replace_the_hourly_run():
    past_runs = [
        build_past_run("2027-01-08 05:00"),
        build_past_run("2027-01-08 10:00", kind=RunKind.RECHECK),
    ]

    assert get_due_run(parse_kst("2027-01-08 10:01"), past_runs).kind is RunKind.HOURLY
