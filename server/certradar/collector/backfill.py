"""Backfill runs: history, read on an operator's request."""

from certradar.collector.details import store_details
from certradar.collector.errors import CollectorError
from certradar.collector.progress import ProgressCallback, ignore_progress, track_progress
from certradar.collector.run_state import RunRecorder, claim_runs, create_recorder
from certradar.database.coverage import list_read_ranges
from certradar.database.engine import SessionFactory
from certradar.database.maintenance import analyze_tables
from certradar.database.models import SyncRun
from certradar.database.run_locks import RunGroup, RunLock
from certradar.database.source_records import list_records_without_detail
from certradar.domain.date_slices import split_date_range
from certradar.domain.enums import RunKind
from certradar.domain.periods import Clock, DateRange
from certradar.domain.schedule import RunPlan
from certradar.sources.protocol import SourceClient


def run_backfill(
    session_factory: SessionFactory,
    client: SourceClient,
    clock: Clock,
    date_range: DateRange,
    report_progress: ProgressCallback = ignore_progress,
) -> SyncRun:
    """Store the list rows of `date_range`, then the details, which take far longer.

    Days that an earlier backfill listed and details that are stored are not requested again.
    Raises `SourceError` once the failed run is recorded.
    """
    with claim_runs(session_factory, RunLock(RunGroup.BACKFILL, client.source)) as is_claimed:
        if not is_claimed:
            raise CollectorError(f"Another backfill of {client.source} is running")
        plan = RunPlan(RunKind.BACKFILL, date_range)
        recorder = create_recorder(session_factory, client.source, clock, plan, report_progress)
        with recorder.track_state():
            _store_lists(recorder, client, date_range)
            _store_missing_details(recorder, client, date_range)
        return recorder.load_run()


def _store_lists(recorder: RunRecorder, client: SourceClient, date_range: DateRange) -> None:
    with recorder.session_factory() as session:
        listed_ranges = list_read_ranges(session, client.source, date_range, RunKind.BACKFILL)
    date_slices = split_date_range(date_range, client.slice_day_count, listed_ranges)
    for date_slice in track_progress(date_slices, "Reading lists", recorder.report_progress):
        with recorder.track_slice(date_slice):
            listing = client.list_certified(date_slice)
            recorder.report_rejected_rows(listing.rejected_rows)
            recorder.store_records(listing.records, RunKind.BACKFILL)
    with recorder.session_factory.begin() as session:
        analyze_tables(session)


def _store_missing_details(
    recorder: RunRecorder, client: SourceClient, date_range: DateRange
) -> None:
    days_newest_first = split_date_range(date_range, max_day_count=1)[::-1]
    for day in track_progress(days_newest_first, "Completing days", recorder.report_progress):
        with recorder.session_factory() as session:
            records = list_records_without_detail(session, client.source, day)
        store_details(recorder, client, records, RunKind.BACKFILL)
