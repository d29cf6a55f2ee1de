"""Import runs: an agency's bulk file, given on the command line or uploaded."""

from pathlib import Path

from certradar.collector.file_scan import FileScan, scan_file
from certradar.collector.partitions import store_partitions
from certradar.collector.progress import ProgressCallback, ignore_progress
from certradar.collector.run_state import RunRecorder, add_counts, claim_runs
from certradar.database.deferred_indexes import create_missing_indexes, drop_indexes_if_empty
from certradar.database.engine import SessionFactory
from certradar.database.maintenance import analyze_tables
from certradar.database.models import SyncRun
from certradar.database.recalls import store_recalls
from certradar.database.run_locks import RunGroup, RunLock
from certradar.database.sync_runs import create_import_run
from certradar.domain.periods import Clock, get_kst_date
from certradar.domain.records import SourceRecall
from certradar.sources.files.reader import RecallFile, RecordFile

# Below this, four processes update the token index faster than PostgreSQL builds it in one.
MIN_DEFERRED_INDEX_ROW_COUNT = 200_000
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
            store_scanned_file(recorder, scan)
        return recorder.load_run()


def store_scanned_file(recorder: RunRecorder, scan: FileScan) -> None:
    with recorder.update_run() as run:
        run.source = scan.file.source
        run.fetched += scan.superseded_row_count
    recorder.report_rejected_rows(scan.first_rejected_rows, scan.rejected_row_count)
    try:
        if isinstance(scan.file, RecallFile):
            _store_recalls(recorder, scan.file)
        else:
            _store_records(recorder, scan.file, scan.partition_masks)
    finally:
        create_missing_indexes(recorder.session_factory)
    with recorder.session_factory.begin() as session:
        analyze_tables(session)


def _store_records(recorder: RunRecorder, file: RecordFile, row_masks: list[bytearray]) -> None:
    if file.row_count >= MIN_DEFERRED_INDEX_ROW_COUNT:
        drop_indexes_if_empty(recorder.session_factory)
    store_partitions(recorder, file, row_masks)


def _store_recalls(recorder: RunRecorder, file: RecallFile) -> None:
    recalls = [row for row in file if isinstance(row, SourceRecall)]
    with recorder.session_factory.begin() as session:
        counts = store_recalls(session, recalls)
        add_counts(session.get_one(SyncRun, recorder.run_id), len(recalls), counts)
