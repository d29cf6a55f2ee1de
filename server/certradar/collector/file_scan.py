"""The first pass over an import file, which finishes before anything is stored."""

import zlib
from contextlib import closing
from dataclasses import dataclass
from datetime import date
from pathlib import Path

from certradar.collector.latest_rows import LatestRows
from certradar.collector.progress import ProgressCallback
from certradar.collector.run_state import MAX_REPORTED_ROW_COUNT
from certradar.domain.records import SourceRecord
from certradar.sources.errors import ImportFileError
from certradar.sources.files.reader import RecallFile, RecordFile, open_import_file
from certradar.sources.results import RejectedRow

PROGRESS_INTERVAL_ROW_COUNT = 1000
MAX_PARTITION_COUNT = 4
# Starting a process takes as long as storing about this many rows.
MIN_PARTITION_SIZE = 3000


@dataclass(frozen=True, slots=True)
class FileScan:
    file: RecordFile | RecallFile
    partition_masks: list[bytearray]
    """For each partition, one flag per row that tells whether the partition stores it.

    Together they select each number's row with the latest date, the last one on a tie.
    """
    superseded_row_count: int
    rejected_row_count: int
    first_rejected_rows: list[RejectedRow]


def scan_file(path: Path, today: date, report_progress: ProgressCallback) -> FileScan:
    """Validate the whole file. Raises `ImportFileError` when it cannot be imported."""
    file = open_import_file(path, today)
    partition_count = min(file.row_count // MIN_PARTITION_SIZE, MAX_PARTITION_COUNT) or 1
    partition_masks = [bytearray(file.row_count) for _ in range(partition_count)]
    record_count = rejected_count = 0
    rejected_rows = []
    with closing(LatestRows()) as latest_rows:
        for row_index, row in enumerate(file):
            if row_index % PROGRESS_INTERVAL_ROW_COUNT == 0:
                report_progress("Validating rows", row_index, file.row_count)
            if isinstance(row, RejectedRow):
                rejected_count += 1
                if rejected_count <= MAX_REPORTED_ROW_COUNT:
                    rejected_rows.append(row)
            elif isinstance(row, SourceRecord):
                record_count += 1
                latest_rows.add_row(row, row_index, _get_partition_index(row, partition_count))
        for row_index, partition_index in latest_rows:
            partition_masks[partition_index][row_index] = True
    report_progress("Validating rows", file.row_count, file.row_count)
    if rejected_rows and rejected_count == file.row_count:
        raise ImportFileError(f"the file has no valid row; {rejected_rows[0]}")
    superseded_count = record_count - sum(map(sum, partition_masks))
    return FileScan(file, partition_masks, superseded_count, rejected_count, rejected_rows)


def _get_partition_index(record: SourceRecord, partition_count: int) -> int:
    # By company, so that few companies have their aggregates written by several partitions.
    return zlib.crc32((record.company_name or "").encode()) % partition_count
