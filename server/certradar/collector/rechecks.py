"""Recheck runs: old days read again for status changes and late records."""

from certradar.collector.details import store_with_details
from certradar.collector.run_state import claim_runs, create_recorder
from certradar.database.coverage import list_read_ranges, list_record_months
from certradar.database.engine import SessionFactory
from certradar.database.models import SyncRun
from certradar.database.run_locks import RunGroup, RunLock
from certradar.database.sync_runs import list_past_runs
from certradar.domain.date_slices import list_uncovered_days, split_date_range
from certradar.domain.enums import RunKind
from certradar.domain.periods import Clock, get_kst_date
from certradar.domain.rotation import get_due_recheck
from certradar.domain.schedule import RunPlan
from certradar.sources.protocol import SourceClient


def run_due_recheck(
    session_factory: SessionFactory, client: SourceClient, clock: Clock
) -> SyncRun | None:
    """Make the recheck that is due, unless another process is making one.

    Raises `SourceError` once the failed run is recorded.
    """
    with claim_runs(session_factory, RunLock(RunGroup.RECHECK, client.source)) as is_claimed:
        if not is_claimed:
            return None
        now = clock()
        with session_factory() as session:
            past_runs = list_past_runs(session, client.source, get_kst_date(now))
            record_months = list_record_months(session, client.source)
        plan = get_due_recheck(client.source, now, past_runs, record_months)
        return _execute_plan(session_factory, client, clock, plan) if plan else None


def _execute_plan(
    session_factory: SessionFactory, client: SourceClient, clock: Clock, plan: RunPlan
) -> SyncRun:
    with session_factory() as session:
        read_ranges = list_read_ranges(session, client.source, plan.date_range)
    date_slices = split_date_range(plan.date_range, client.slice_day_count)
    recorder = create_recorder(session_factory, client.source, clock, plan)
    with recorder.track_state():
        for date_slice in date_slices:
            # What the first read of a day finds is history, which the app must not show as new.
            is_first_read = bool(list_uncovered_days(date_slice, read_ranges))
            kind = RunKind.BACKFILL if is_first_read else RunKind.RECHECK
            with recorder.track_slice(date_slice):
                store_with_details(recorder, client, client.list_certified(date_slice), kind)
    return recorder.load_run()
