"""A validated bulk file as a stream of records that can be iterated more than once."""

from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from datetime import date
from itertools import compress
from pathlib import Path

from more_itertools import padded

from certradar.domain.enums import RecordOrigin, Source
from certradar.domain.records import SourceRecall, SourceRecord
from certradar.sources.files.dates import resolve_dates
from certradar.sources.files.formats import KC_RECALLS
from certradar.sources.files.table import FileVersion, open_table
from certradar.sources.kc.recalls import build_recall
from certradar.sources.results import RejectedRow
from certradar.sources.rows import RawRow, build_record


@dataclass(frozen=True, kw_only=True)
class _ImportFile:
    path: Path
    version: FileVersion
    source: Source
    row_count: int
    iso_dates_by_text: Mapping[str, str]
    today: date

    def _read_rows(self) -> Iterator[RawRow | RejectedRow]:
        """Yield the file's rows with their dates respelled in ISO 8601."""
        with open_table(self.path, self.version) as table:
            field_name = table.file_format.date_field_name
            for row in table.rows:
                if isinstance(row, RawRow):
                    date_text = row.values[field_name]
                    row.values[field_name] = self.iso_dates_by_text.get(date_text, date_text)
                yield row


class RecordFile(_ImportFile):
    def __iter__(self) -> Iterator[SourceRecord | RejectedRow]:
        return map(self._build_record, self._read_rows())

    def read_records(self, row_mask: Iterable[int]) -> Iterator[SourceRecord]:
        """Yield the valid rows whose flag in `row_mask` is set, without validating the others."""
        # The padding lets a file that has grown be read to its end, where the change is detected.
        rows = map(self._build_record, compress(self._read_rows(), padded(row_mask, False)))
        return (row for row in rows if isinstance(row, SourceRecord))

    def _build_record(self, row: RawRow | RejectedRow) -> SourceRecord | RejectedRow:
        if isinstance(row, RejectedRow):
            return row
        return build_record(row, self.source, RecordOrigin.FILE, self.today)


class RecallFile(_ImportFile):
    def __iter__(self) -> Iterator[SourceRecall | RejectedRow]:
        for row in self._read_rows():
            yield row if isinstance(row, RejectedRow) else build_recall(row, self.today)


def open_import_file(path: Path, today: date) -> RecordFile | RecallFile:
    """Recognize `path` by its header and scan it to the end.

    Raises `ImportFileError` for every fault of the file as a whole, so iterating the result only
    rejects single rows.
    """
    row_count = 0
    locations_by_date_text: dict[str, str] = {}
    with open_table(path) as table:
        file_format = table.file_format
        for row in table.rows:
            row_count += 1
            if isinstance(row, RawRow):
                date_text = row.values[file_format.date_field_name]
                locations_by_date_text.setdefault(date_text, row.location)
    dates_by_text = resolve_dates(locations_by_date_text, today)
    file_type = RecallFile if file_format is KC_RECALLS else RecordFile
    return file_type(
        path=path,
        version=table.file_version,
        source=file_format.source,
        row_count=row_count,
        iso_dates_by_text={text: day.isoformat() for text, day in dates_by_text.items()},
        today=today,
    )
