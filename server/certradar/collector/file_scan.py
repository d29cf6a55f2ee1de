"""The first pass over an import file, which finishes before anything is stored."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from pathlib import Path

from certradar.collector.progress import ProgressCallback
from certradar.domain.records import SourceRecall, SourceRecord
from certradar.sources.errors import ImportFileError
from certradar.sources.files.reader import RecallFile, RecordFile, open_import_file
from certradar.sources.results import RejectedRow

PROGRESS_INTERVAL_ROW_COUNT = 1000


@dataclass(frozen=True, slots=True)
class FileScan:
    file: RecordFile | RecallFile
    selected_row_indexes: frozenset[int]
    """For each certification number, its row with the latest date; the last one on a tie."""
    superseded_row_count: int
    rejected_rows: list[RejectedRow]

    def read_selected_records(self) -> Iterator[SourceRecord]:
        for index, row in enumerate(self.file):
            if isinstance(row, SourceRecord) and index in self.selected_row_indexes:
                yield row

    def read_recalls(self) -> list[SourceRecall]:
        return [row for row in self.file if isinstance(row, SourceRecall)]


def scan_file(path: Path, today: date, report_progress: ProgressCallback) -> FileScan:
    """Validate the whole file. Raises `ImportFileError` when it cannot be imported."""
    file = open_import_file(path, today)
    latest_rows: dict[str, tuple[date, int]] = {}
    record_count = 0
    rejected_rows = []
    for index, row in enumerate(file):
        if index % PROGRESS_INTERVAL_ROW_COUNT == 0:
            report_progress("Validating rows", index, file.row_count)
        if isinstance(row, RejectedRow):
            rejected_rows.append(row)
        elif isinstance(row, SourceRecord):
            record_count += 1
            candidate = (row.cert_date, index)
            latest_rows[row.cert_number] = max(
                candidate, latest_rows.get(row.cert_number, candidate)
            )
    report_progress("Validating rows", file.row_count, file.row_count)
    if rejected_rows and len(rejected_rows) == file.row_count:
        raise ImportFileError(f"the file has no valid row; {rejected_rows[0]}")
    return FileScan(
        file=file,
        selected_row_indexes=frozenset(index for _, index in latest_rows.values()),
        superseded_row_count=record_count - len(latest_rows),
        rejected_rows=rejected_rows,
    )
