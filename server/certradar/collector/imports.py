"""Import runs: an agency's bulk file, given on the command line or uploaded."""

from collections import deque
from collections.abc import Iterable, Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from itertools import accumulate
from pathlib import Path

from more_itertools import chunked

from certradar.collector.file_scan import FileScan, scan_file
from certradar.collector.progress import ProgressCallback, ignore_progress
from certradar.collector.run_state import RunRecorder, add_counts, claim_runs
from certradar.database.engine import SessionFactory
from certradar.database.maintenance import analyze_tables
from certradar.database.models import SyncRun
from certradar.database.recalls import store_recalls
from certradar.database.run_locks import RunGroup, RunLock
from certradar.database.sync_runs import create_import_run
from certradar.domain.enums import RunKind
from certradar.domain.periods import Clock, get_kst_date
from certradar.domain.records import SourceRecord
from certradar.sources.files.reader import RecallFile

IMPORT_BATCH_SIZE = 20_000
# Python builds the rows of one batch while PostgreSQL indexes and counts the others.
CONCURRENT_BATCH_COUNT = 3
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
    recorder.report_rejected_rows(scan.rejected_rows)
    if isinstance(scan.file, RecallFile):
        _store_recalls(recorder, scan)
    else:
        _store_records(recorder, scan)


def _store_records(recorder: RunRecorder, scan: FileScan) -> None:
    batches = chunked(scan.read_selected_records(), IMPORT_BATCH_SIZE)
    for stored_count in accumulate(_store_batches(recorder, batches), initial=0):
        recorder.report_progress("Storing records", stored_count, len(scan.selected_row_indexes))
    with recorder.session_factory.begin() as session:
        analyze_tables(session)


def _store_batches(recorder: RunRecorder, batches: Iterable[list[SourceRecord]]) -> Iterator[int]:
    """Store several batches at a time, and yield the size of each once it is committed."""

    def store_batch(batch: list[SourceRecord]) -> int:
        recorder.store_records(batch, RunKind.IMPORT)
        return len(batch)

    # `executor.map` would read the whole file into memory first.
    active_stores: deque[Future[int]] = deque()
    with ThreadPoolExecutor(CONCURRENT_BATCH_COUNT) as executor:
        for batch in batches:
            if len(active_stores) == CONCURRENT_BATCH_COUNT:
                yield active_stores.popleft().result()
            active_stores.append(executor.submit(store_batch, batch))
        yield from (store.result() for store in active_stores)


def _store_recalls(recorder: RunRecorder, scan: FileScan) -> None:
    recalls = scan.read_recalls()
    with recorder.session_factory.begin() as session:
        counts = store_recalls(session, recalls)
        add_counts(session.get_one(SyncRun, recorder.run_id), len(recalls), counts)
