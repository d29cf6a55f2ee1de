"""Decides from the clock and the run history which daily or hourly run of a source is due."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from certradar.domain.enums import RunKind, RunState
from certradar.domain.periods import KST, DateRange, get_kst_date

SCHEDULED_KINDS = (RunKind.DAILY, RunKind.HOURLY)
DAILY_RUN_TIME = time(5, 0)
FIRST_HOURLY_RUN_HOUR = 9
LAST_HOURLY_RUN_HOUR = 21
MAX_RETRY_COUNT = 3
MAX_ATTEMPT_COUNT = 1 + MAX_RETRY_COUNT
RETRY_DELAY = timedelta(minutes=20)
FIRST_RUN_DAY_COUNT = 7
OVERLAP_DAY_COUNT = 7


@dataclass(frozen=True, slots=True)
class RunPlan:
    """A run to make. `attempt` counts from 1, and is None for a run that an operator starts."""

    kind: RunKind
    date_range: DateRange
    attempt: int | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class PastRun:
    kind: RunKind
    state: RunState
    date_range: DateRange
    attempt: int | None
    started_at: datetime
    finished_at: datetime | None

    @property
    def has_succeeded(self) -> bool:
        return self.state is RunState.SUCCEEDED

    @property
    def run_date(self) -> date:
        return get_kst_date(self.started_at)

    @property
    def retry_at(self) -> datetime:
        # The run of a killed worker has no finished_at.
        return (self.finished_at or self.started_at) + RETRY_DELAY


def get_due_run(now: datetime, past_runs: Sequence[PastRun]) -> RunPlan | None:
    """Return the run to start at `now`. `past_runs` are one source's runs, oldest first."""
    return _get_due_daily_run(now, past_runs) or _get_due_hourly_run(now, past_runs)


def get_daily_range(today: date, past_runs: Sequence[PastRun]) -> DateRange:
    """Return the days that a daily run reads: the gap since the last success, with an overlap."""
    success_dates = list_daily_success_dates(past_runs)
    if not success_dates:
        return DateRange(today - timedelta(days=FIRST_RUN_DAY_COUNT - 1), today)
    return DateRange(max(success_dates) - timedelta(days=OVERLAP_DAY_COUNT), today)


def list_daily_success_dates(past_runs: Sequence[PastRun]) -> list[date]:
    return [run.run_date for run in past_runs if run.kind is RunKind.DAILY and run.has_succeeded]


def get_daily_due_time(now: datetime) -> datetime:
    """Return the latest 05:00 KST that is not after `now`."""
    due_time = datetime.combine(get_kst_date(now), DAILY_RUN_TIME, tzinfo=KST)
    return due_time if due_time <= now else due_time - timedelta(days=1)


def _get_due_daily_run(now: datetime, past_runs: Sequence[PastRun]) -> RunPlan | None:
    due_time = get_daily_due_time(now)
    daily_runs = [
        run for run in past_runs if run.kind is RunKind.DAILY and run.started_at >= due_time
    ]
    if any(run.has_succeeded for run in daily_runs):
        return None
    attempts = [run for run in daily_runs if run.attempt is not None]
    if len(attempts) >= MAX_ATTEMPT_COUNT or (attempts and now < attempts[-1].retry_at):
        return None
    date_range = get_daily_range(get_kst_date(now), past_runs)
    return RunPlan(RunKind.DAILY, date_range, attempt=len(attempts) + 1)


def _get_due_hourly_run(now: datetime, past_runs: Sequence[PastRun]) -> RunPlan | None:
    hour_start = now.astimezone(KST).replace(minute=0, second=0, microsecond=0)
    if not FIRST_HOURLY_RUN_HOUR <= hour_start.hour <= LAST_HOURLY_RUN_HOUR:
        return None
    # A daily run reads the current day too, so it replaces the hourly run of its hour.
    if any(run.kind in SCHEDULED_KINDS and run.started_at >= hour_start for run in past_runs):
        return None
    today = hour_start.date()
    return RunPlan(RunKind.HOURLY, DateRange(today, today), attempt=1)
