"""Import runs: an agency's bulk file, given on the command line or uploaded."""

from collections.abc import Iterator
from concurrent.futures import wait
from pathlib import Path

from more_itertools import chunked
from sqlalchemy import URL

from certradar.collector.file_scan import FileScan, scan_file
from certradar.collector.processes import create_process_pool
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
from certradar.database.storage import store_batches
from certradar.database.sync_runs import create_import_run
from certradar.domain.enums import RunKind
from certradar.domain.periods import Clock, get_kst_date
from certradar.domain.records import SourceRecall, SourceRecord
from certradar.sources.files.reader import RecallFile, RecordFile

IMPORT_BATCH_SIZE = 2000
PROGRESS_INTERVAL_SECONDS = 1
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
    if isinstance(scan.file, RecallFile):
        _store_recalls(recorder, scan.file)
    elif len(scan.partition_masks) == 1:
        _store_partition(recorder, scan.file, scan.partition_masks[0])
    else:
        _store_partitions_in_parallel(recorder, scan.file, scan.partition_masks)
    with recorder.session_factory.begin() as session:
        analyze_tables(session)


def _store_recalls(recorder: RunRecorder, file: RecallFile) -> None:
    recalls = [row for row in file if isinstance(row, SourceRecall)]
    with recorder.session_factory.begin() as session:
        counts = store_recalls(session, recalls)
        add_counts(session.get_one(SyncRun, recorder.run_id), len(recalls), counts)


def _store_partitions_in_parallel(
    recorder: RunRecorder, file: RecordFile, row_masks: list[bytearray]
) -> None:
    run_arguments = (get_database_url(recorder.session_factory), recorder.clock, recorder.run_id)
    with create_process_pool(len(row_masks)) as pool:
        futures = [
            pool.submit(_run_partition_process, *run_arguments, file, row_mask)
            for row_mask in row_masks
        ]
        while wait(futures, PROGRESS_INTERVAL_SECONDS).not_done:
            recorder.report_progress("Storing rows", recorder.load_run().fetched, file.row_count)
    for future in futures:
        future.result()
    recorder.report_progress("Storing rows", file.row_count, file.row_count)


def _run_partition_process(
    database_url: URL, clock: Clock, run_id: int, file: RecordFile, row_mask: bytearray
) -> None:
    session_factory = create_session_factory(create_batch_engine(database_url))
    _store_partition(RunRecorder(session_factory, clock, run_id), file, row_mask)


def _store_partition(recorder: RunRecorder, file: RecordFile, row_mask: bytearray) -> None:
    """Store the rows of `row_mask` in one transaction, which updates the aggregates only once."""
    with recorder.session_factory.begin() as session:
        batches = _read_batches(recorder, file, row_mask)
        counts = store_batches(session, batches, kind=RunKind.IMPORT, now=recorder.clock())
        add_counts(session.get_one(SyncRun, recorder.run_id, with_for_update=True), 0, counts)


def _read_batches(
    recorder: RunRecorder, file: RecordFile, row_mask: bytearray
) -> Iterator[list[SourceRecord]]:
    """Yield the partition's records, and commit their number as the run's progress."""
    for batch in chunked(file.read_records(row_mask), IMPORT_BATCH_SIZE):
        yield batch
        with recorder.update_run() as run:
            run.fetched += len(batch)
