"""Builds the run history that the schedule and the rotation read."""

from datetime import datetime, timedelta

from certradar.domain.enums import RunKind, RunState
from certradar.domain.periods import KST, DateRange
from certradar.domain.schedule import PastRun


def parse_kst(text):
    return datetime.fromisoformat(text).replace(tzinfo=KST)


def build_past_run(
    start_time,
    *,
    kind=RunKind.DAILY,
    state=RunState.SUCCEEDED,
    date_range=None,
    attempt=1,
    duration_minutes=0,
):
    started_at = parse_kst(start_time)
    is_finished = duration_minutes is not None
    return PastRun(
        kind=kind,
        state=state,
        date_range=date_range or DateRange(started_at.date(), started_at.date()),
        attempt=attempt,
        started_at=started_at,
        finished_at=started_at + timedelta(minutes=duration_minutes) if is_finished else None,
    )
