"""Import runs: an agency's bulk file, given on the command line or uploaded."""

from itertools import accumulate
from pathlib import Path

from joblib import Parallel, delayed
from more_itertools import chunked
from sqlalchemy import URL

from certradar.collector.file_scan import FileScan, scan_file
from certradar.collector.progress import ProgressCallback, ignore_progress
from certradar.collector.run_state import RunRecorder, add_counts, claim_runs
from certradar.database.engine import (
    SessionFactory,
    create_batch_engine,
    create_session_factory,
    get_database_url,
)
from certradar.database.maintenance import analyze_tables
from certradar.database.models import SyncRun
from certradar.database.recalls import store_recalls
from certradar.database.run_locks import RunGroup, RunLock
from certradar.database.sync_runs import create_import_run
from certradar.domain.enums import RunKind
from certradar.domain.periods import Clock, get_kst_date
from certradar.domain.records import SourceRecord
from certradar.sources.files.reader import RecallFile

IMPORT_BATCH_SIZE = 10_000
# Batches update the aggregates one at a time, so more processes would only wait.
MAX_PROCESS_COUNT = 3
IMPORT_LOCK = RunLock(RunGroup.IMPORT)


def run_import(
    session_factory: SessionFactory,
    path: Path,
    clock: Clock,
    report_progress: ProgressCallback = ignore_progress,
) -> SyncRun:
    """Import `path`. A file that raises `ImportFileError` changes nothing."""
    scan = scan_file(path, get_kst_date(clock()), report_progress)
    with claim_runs(session_factory, IMPORT_LOCK, is_blocking=True):
        with session_factory.begin() as session:
            run_id = create_import_run(session, file_name=path.name, now=clock()).id
        recorder = RunRecorder(session_factory, clock, run_id, report_progress)
        with recorder.track_state():
            store_scanned_file(recorder, scan, max_process_count=MAX_PROCESS_COUNT)
        return recorder.load_run()


def store_scanned_file(recorder: RunRecorder, scan: FileScan, *, max_process_count: int) -> None:
    with recorder.update_run() as run:
        run.source = scan.file.source
        run.fetched += scan.superseded_row_count
    recorder.report_rejected_rows(scan.rejected_rows)
    if isinstance(scan.file, RecallFile):
        _store_recalls(recorder, scan)
    else:
        _store_records(recorder, scan, max_process_count)


def _store_records(recorder: RunRecorder, scan: FileScan, max_process_count: int) -> None:
    record_count = len(scan.selected_row_indexes)
    database_url = get_database_url(recorder.session_factory)
    # One process means the current one, so a file of one batch starts no other.
    process_count = min(max_process_count, record_count // IMPORT_BATCH_SIZE + 1)
    batch_sizes = Parallel(process_count, return_as="generator", batch_size=1)(
        delayed(_store_batch)(database_url, recorder.clock, recorder.run_id, batch)
        for batch in chunked(scan.read_selected_records(), IMPORT_BATCH_SIZE)
    )
    for stored_count in accumulate(batch_sizes, initial=0):
        recorder.report_progress("Storing records", stored_count, record_count)
    with recorder.session_factory.begin() as session:
        analyze_tables(session)


def _store_batch(database_url: URL, clock: Clock, run_id: int, batch: list[SourceRecord]) -> int:
    """The entry point of a storing process. Returns the size of `batch`."""
    session_factory = create_session_factory(create_batch_engine(database_url))
    RunRecorder(session_factory, clock, run_id).store_records(batch, RunKind.IMPORT)
    return len(batch)


def _store_recalls(recorder: RunRecorder, scan: FileScan) -> None:
    recalls = scan.read_recalls()
    with recorder.session_factory.begin() as session:
        counts = store_recalls(session, recalls)
        add_counts(session.get_one(SyncRun, recorder.run_id), len(recalls), counts)
