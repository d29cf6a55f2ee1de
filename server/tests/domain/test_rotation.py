from datetime import date, timedelta
from itertools import pairwise

import pytest

from certradar.domain.enums import RunKind, RunState, Source
from certradar.domain.periods import DateRange
from certradar.domain.rotation import get_due_recheck
from tests.domain.run_history import build_past_run, parse_kst

LAST_120_DAYS = DateRange(date(2026, 9, 11), date(2027, 1, 8))


def build_recheck(start_time, date_range, state=RunState.SUCCEEDED):
    return build_past_run(start_time, kind=RunKind.RECHECK, date_range=date_range, state=state)


def simulate_rechecks(source, record_months, *, day_count):
    """Make every due run on `day_count` days from 2027-01-08, and return the rechecks."""
    runs = []
    for offset in range(day_count):
        day = date(2027, 1, 8) + timedelta(days=offset)
        runs.append(build_past_run(f"{day} 05:00"))
        while plan := get_due_recheck(source, parse_kst(f"{day} 06:00"), runs, record_months):
            runs.append(build_recheck(f"{day} 06:00", plan.date_range))
    return [run for run in runs if run.kind is RunKind.RECHECK]


def test_rra_rechecks_the_last_120_days_after_the_daily_run():
    past_runs = [build_past_run("2027-01-08 05:00")]

    plan = get_due_recheck(Source.RRA, parse_kst("2027-01-08 05:01"), past_runs, [])

    assert plan.date_range == LAST_120_DAYS


def test_recheck_waits_for_a_successful_daily_run():
    past_runs = [
        build_past_run("2027-01-07 05:00"),
        build_past_run("2027-01-08 05:00", state=RunState.FAILED),
    ]

    assert get_due_recheck(Source.RRA, parse_kst("2027-01-08 05:01"), past_runs, []) is None


def test_successful_hourly_run_starts_the_rechecks_when_the_daily_run_fails():
    past_runs = [
        build_past_run("2027-01-08 05:00", state=RunState.FAILED),
        build_past_run("2027-01-08 09:00", kind=RunKind.HOURLY),
    ]

    plan = get_due_recheck(Source.RRA, parse_kst("2027-01-08 09:01"), past_runs, [])

    assert plan.date_range == LAST_120_DAYS


def test_recheck_is_not_repeated_before_the_next_daily_run():
    past_runs = [
        build_past_run("2027-01-08 05:00"),
        build_recheck("2027-01-08 05:01", LAST_120_DAYS),
    ]

    assert get_due_recheck(Source.RRA, parse_kst("2027-01-09 04:59"), past_runs, []) is None


@pytest.mark.parametrize(("current_time", "is_due"), [("05:20", False), ("05:21", True)])
def test_failed_recheck_is_retried_after_20_minutes(current_time, is_due):
    past_runs = [
        build_past_run("2027-01-08 05:00"),
        build_recheck("2027-01-08 05:01", LAST_120_DAYS, RunState.FAILED),
    ]

    plan = get_due_recheck(Source.RRA, parse_kst(f"2027-01-08 {current_time}"), past_runs, [])

    assert (plan is not None) is is_due


def test_range_that_fails_four_times_does_not_block_the_others():
    past_runs = [
        build_past_run("2026-11-01 05:00"),
        build_past_run("2027-01-08 05:00"),
        *[build_recheck("2027-01-08 06:00", LAST_120_DAYS, RunState.FAILED)] * 4,
    ]

    plan = get_due_recheck(Source.RRA, parse_kst("2027-01-08 07:00"), past_runs, [date(2020, 3, 1)])

    assert plan.date_range == DateRange(date(2020, 3, 1), date(2020, 3, 31))


def test_month_that_was_due_while_the_worker_was_down_is_read_on_return():
    past_runs = [build_past_run("2026-12-28 05:00"), build_past_run("2027-01-08 05:00")]

    plan = get_due_recheck(Source.KC, parse_kst("2027-01-08 05:01"), past_runs, [date(2026, 6, 1)])

    assert plan.date_range == DateRange(date(2026, 6, 1), date(2026, 6, 30))


@pytest.mark.parametrize(
    ("source", "month", "expected_interval_days"),
    [
        (Source.KC, date(2027, 1, 1), 7),
        (Source.KC, date(2026, 9, 1), 7),
        (Source.KC, date(2015, 4, 1), 60),
        (Source.RRA, date(2026, 2, 1), 60),
    ],
)
def test_month_is_read_once_per_cycle(source, month, expected_interval_days):
    rechecks = simulate_rechecks(source, [month], day_count=130)

    read_dates = [run.run_date for run in rechecks if month in run.date_range]
    intervals = {(later - earlier).days for earlier, later in pairwise(read_dates)}
    assert intervals == {expected_interval_days}


def test_five_old_years_are_read_one_month_per_day():
    months = [date(year, month, 1) for year in range(2015, 2020) for month in range(1, 13)]

    rechecks = simulate_rechecks(Source.KC, months, day_count=60)

    assert sorted(run.date_range.start for run in rechecks) == months
    assert len({run.run_date for run in rechecks}) == 60
