"""Daily and hourly runs: what the agencies published recently."""

from certradar.collector.details import store_with_details
from certradar.collector.progress import ProgressCallback, ignore_progress, track_progress
from certradar.collector.run_state import RunRecorder, claim_runs, create_recorder
from certradar.database.engine import SessionFactory
from certradar.database.models import SyncRun
from certradar.database.recalls import store_recalls
from certradar.database.run_locks import RunGroup, RunLock
from certradar.database.sync_runs import list_past_runs
from certradar.domain.date_slices import split_date_range
from certradar.domain.enums import RunKind
from certradar.domain.periods import Clock, get_kst_date
from certradar.domain.schedule import RunPlan, get_daily_range, get_due_run
from certradar.sources.kc.client import KcClient
from certradar.sources.protocol import SourceClient


def run_daily_collection(
    session_factory: SessionFactory,
    client: SourceClient,
    clock: Clock,
    report_progress: ProgressCallback = ignore_progress,
) -> SyncRun:
    """Make a daily run now, after the source's current scheduled run if there is one.

    Raises `SourceError` once the failed run is recorded.
    """
    lock = RunLock(RunGroup.SCHEDULED, client.source)
    with claim_runs(session_factory, lock, is_blocking=True):
        today = get_kst_date(clock())
        with session_factory() as session:
            past_runs = list_past_runs(session, client.source, today)
        plan = RunPlan(RunKind.DAILY, get_daily_range(today, past_runs))
        return _execute_plan(session_factory, client, clock, plan, report_progress)


def run_due_collection(
    session_factory: SessionFactory, client: SourceClient, clock: Clock
) -> SyncRun | None:
    """Make the daily or hourly run that is due, unless another process is making one.

    Raises `SourceError` once the failed run is recorded.
    """
    with claim_runs(session_factory, RunLock(RunGroup.SCHEDULED, client.source)) as is_claimed:
        if not is_claimed:
            return None
        now = clock()
        with session_factory() as session:
            plan = get_due_run(now, list_past_runs(session, client.source, get_kst_date(now)))
        return _execute_plan(session_factory, client, clock, plan) if plan else None


def _execute_plan(
    session_factory: SessionFactory,
    client: SourceClient,
    clock: Clock,
    plan: RunPlan,
    report_progress: ProgressCallback = ignore_progress,
) -> SyncRun:
    date_slices = split_date_range(plan.date_range, client.slice_day_count)
    recorder = create_recorder(session_factory, client.source, clock, plan, report_progress)
    with recorder.track_state():
        for date_slice in track_progress(date_slices, "Reading lists", report_progress):
            with recorder.track_slice(date_slice):
                store_with_details(recorder, client, client.list_registered(date_slice), plan.kind)
        if plan.kind is RunKind.DAILY and isinstance(client, KcClient):
            _collect_recalls(recorder, client)
    return recorder.load_run()


def _collect_recalls(recorder: RunRecorder, client: KcClient) -> None:
    listing = client.list_recalls()
    recorder.report_rejected_rows(listing.rejected_rows)
    with recorder.session_factory.begin() as session:
        store_recalls(session, listing.records)
