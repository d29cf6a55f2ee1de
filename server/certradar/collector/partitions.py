"""Stores the partitions of an import file, each in one process and one transaction."""

from collections.abc import Iterator

from more_itertools import chunked
from sqlalchemy import URL

from certradar.collector.processes import block_stop_signals, create_process_pool
from certradar.collector.run_state import RunRecorder, add_counts
from certradar.database.engine import create_batch_engine, create_session_factory, get_database_url
from certradar.database.models import SyncRun
from certradar.database.storage import store_batches
from certradar.domain.enums import RunKind
from certradar.domain.periods import Clock
from certradar.domain.records import SourceRecord
from certradar.sources.files.reader import RecordFile

IMPORT_BATCH_SIZE = 2000
PROGRESS_PHASE = "Storing rows"


def store_partitions(recorder: RunRecorder, file: RecordFile, row_masks: list[bytearray]) -> None:
    """Store the first partition in this process, so that a file of one starts no other."""
    run_arguments = (get_database_url(recorder.session_factory), recorder.clock, recorder.run_id)
    with create_process_pool(len(row_masks)) as pool:
        # Ctrl-C and process managers signal the whole process group.
        with block_stop_signals():
            futures = [
                pool.submit(_run_partition_process, *run_arguments, file, row_mask)
                for row_mask in row_masks[1:]
            ]
        _store_partition(recorder, file, row_masks[0])
        for future in futures:
            future.result()
    recorder.report_progress(PROGRESS_PHASE, file.row_count, file.row_count)


def _run_partition_process(
    database_url: URL, clock: Clock, run_id: int, file: RecordFile, row_mask: bytearray
) -> None:
    session_factory = create_session_factory(create_batch_engine(database_url))
    _store_partition(RunRecorder(session_factory, clock, run_id), file, row_mask)


def _store_partition(recorder: RunRecorder, file: RecordFile, row_mask: bytearray) -> None:
    with recorder.session_factory.begin() as session:
        batches = _read_batches(recorder, file, row_mask)
        counts = store_batches(session, batches, kind=RunKind.IMPORT, now=recorder.clock())
        run = session.get_one(SyncRun, recorder.run_id, with_for_update=True)
        add_counts(run, fetched_count=0, counts=counts)


def _read_batches(
    recorder: RunRecorder, file: RecordFile, row_mask: bytearray
) -> Iterator[list[SourceRecord]]:
    """Yield the partition's records. Their number is committed at once, as the run's progress."""
    for batch in chunked(file.read_records(row_mask), IMPORT_BATCH_SIZE):
        yield batch
        with recorder.update_run() as run:
            run.fetched += len(batch)
        recorder.report_progress(PROGRESS_PHASE, run.fetched, file.row_count)
