"""Decides which old days to read again.

Neither agency has a change feed: KC changes a status under the same number and date, and RRA
publishes records up to 83 days after their date. Each calendar month that holds records is
therefore due once per cycle, on a day that depends only on the month, which spreads the load.
"""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from dateutil.relativedelta import relativedelta

from certradar.domain.enums import RunKind, Source
from certradar.domain.months import get_month_index
from certradar.domain.periods import DateRange
from certradar.domain.schedule import (
    MAX_ATTEMPT_COUNT,
    SCHEDULED_KINDS,
    PastRun,
    RunPlan,
    get_daily_due_time,
    list_daily_success_dates,
)

RRA_DAILY_RECHECK_DAY_COUNT = 120
KC_RECENT_DAY_COUNT = 365
KC_RECENT_CYCLE_DAY_COUNT = 7
FULL_CYCLE_DAY_COUNT = 60


@dataclass(frozen=True, slots=True)
class _Recheck:
    date_range: DateRange
    due_date: date


def get_due_recheck(
    source: Source, now: datetime, past_runs: Sequence[PastRun], record_months: Sequence[date]
) -> RunPlan | None:
    """Return the recheck to start at `now`, once a daily or hourly run has succeeded today.

    `past_runs` are the source's runs of at least one full cycle, oldest first. `record_months`
    holds the first day of each month in which the source has a record.
    """
    day_start = get_daily_due_time(now)
    # An hourly success counts, or a recall list that keeps failing would stop the rotation.
    scheduled_runs = [run for run in past_runs if run.kind in SCHEDULED_KINDS]
    if not any(run.has_succeeded and run.started_at >= day_start for run in scheduled_runs):
        return None
    recheck_runs = [run for run in past_runs if run.kind is RunKind.RECHECK]
    if any(not run.has_succeeded and now < run.retry_at for run in recheck_runs):
        return None

    first_run_date = min([*list_daily_success_dates(past_runs), day_start.date()])
    for recheck in _list_rechecks(source, day_start.date(), record_months):
        runs = [run for run in recheck_runs if _is_attempt_at(run, recheck)]
        if recheck.due_date < first_run_date or any(run.has_succeeded for run in runs):
            continue
        attempt_count = sum(run.started_at >= day_start for run in runs)
        if attempt_count < MAX_ATTEMPT_COUNT:
            return RunPlan(RunKind.RECHECK, recheck.date_range, attempt=attempt_count + 1)
    return None


def _is_attempt_at(run: PastRun, recheck: _Recheck) -> bool:
    return run.date_range == recheck.date_range and run.run_date >= recheck.due_date


def _list_rechecks(
    source: Source, today: date, record_months: Sequence[date]
) -> Iterator[_Recheck]:
    """Yield every range with its latest due date, newest range first."""
    if source is Source.RRA:
        start = today - timedelta(days=RRA_DAILY_RECHECK_DAY_COUNT - 1)
        yield _Recheck(DateRange(start, today), due_date=today)
    for month_start in sorted(record_months, reverse=True):
        month_end = month_start + relativedelta(day=31)
        due_date = _get_due_date(source, month_end, today)
        if month_start <= due_date:
            yield _Recheck(DateRange(month_start, min(month_end, due_date)), due_date)


def _get_due_date(source: Source, month_end: date, today: date) -> date:
    is_recent_kc = source is Source.KC and (today - month_end).days < KC_RECENT_DAY_COUNT
    cycle_day_count = KC_RECENT_CYCLE_DAY_COUNT if is_recent_kc else FULL_CYCLE_DAY_COUNT
    month_index = get_month_index(month_end)
    return today - timedelta(days=(today.toordinal() - month_index) % cycle_day_count)
