"""A bulk file as a header followed by data rows."""

import os
import re
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import NamedTuple, TextIO

from certradar.sources.errors import ImportFileError
from certradar.sources.files.delimited import read_delimited_rows
from certradar.sources.files.encoding import detect_encoding
from certradar.sources.files.formats import (
    MAX_HEADER_ROW_NUMBER,
    FileFormat,
    Header,
    build_unknown_header_error,
    match_header,
)
from certradar.sources.files.html_table import read_html_rows
from certradar.sources.results import RejectedRow
from certradar.sources.rows import RawRow

_CellRows = Iterator[tuple[str, list[str]]]

_LEADING_TEXT_LENGTH = 65_536
_MARKUP_START = re.compile(r"\s*<(?:[!?]|html|head|meta|body|style|div|table)", re.IGNORECASE)


class FileVersion(NamedTuple):
    byte_count: int
    modified_time_ns: int


@dataclass(frozen=True)
class Table:
    file_format: FileFormat
    file_version: FileVersion
    rows: Iterator[RawRow | RejectedRow]


@contextmanager
def open_table(path: Path, expected_version: FileVersion | None = None) -> Iterator[Table]:
    """Open `path` for one pass over its rows.

    Raises `ImportFileError` after the pass if the file differs from `expected_version`, which
    defaults to its version before the pass.
    """
    try:
        with path.open(encoding=detect_encoding(path)) as file:
            version = expected_version or _get_file_version(file)
            cell_rows = _read_cell_rows(file)
            header = _read_header(cell_rows)
            yield Table(header.file_format, version, _read_data_rows(cell_rows, header))
            if _get_file_version(file) != version:
                raise ImportFileError("the file changed during the import")
    except OSError as error:
        raise ImportFileError(f"the file cannot be read: {error.strerror}") from error
    except UnicodeDecodeError as error:
        raise ImportFileError(
            f"the file is cut off or mixes encodings: {error.reason} in {error.encoding} text"
        ) from error


def _get_file_version(file: TextIO) -> FileVersion:
    status = os.fstat(file.fileno())
    return FileVersion(status.st_size, status.st_mtime_ns)


def _read_cell_rows(file: TextIO) -> _CellRows:
    leading_text = file.read(_LEADING_TEXT_LENGTH)
    file.seek(0)
    is_markup = _MARKUP_START.match(leading_text)
    cell_rows = read_html_rows(file) if is_markup else read_delimited_rows(file, leading_text)
    return ((location, cells) for location, cells in cell_rows if not _is_blank(cells))


def _read_header(cell_rows: _CellRows) -> Header:
    title_rows = []
    for _location, cells in islice(cell_rows, MAX_HEADER_ROW_NUMBER):
        if header := match_header(cells):
            return header
        title_rows.append(",".join(map(str.strip, cells)))
    raise build_unknown_header_error(title_rows)


def _read_data_rows(cell_rows: _CellRows, header: Header) -> Iterator[RawRow | RejectedRow]:
    column_indexes = header.get_column_indexes()
    column_count = len(header.column_names)
    if "derived_models" in column_indexes:
        cell_rows = _join_continuation_rows(cell_rows, column_indexes["derived_models"])
    for location, cells in cell_rows:
        # Some programs write no separator before an empty last cell.
        if len(cells) == column_count - 1 and cells[-1].strip():
            cells.append("")
        if len(cells) != column_count:
            yield RejectedRow(location, f"the row has {len(cells)} cells, expected {column_count}")
        else:
            yield RawRow(location, {name: cells[index] for name, index in column_indexes.items()})


def _join_continuation_rows(cell_rows: _CellRows, column_index: int) -> _CellRows:
    """Undo Excel's splitting of a cell with <br> into one row for each of its lines."""
    current_row = next(cell_rows, None)
    if current_row is None:
        return
    for location, cells in cell_rows:
        other_cells = cells[:column_index] + cells[column_index + 1 :]
        _, current_cells = current_row
        if _is_blank(other_cells) and column_index < len(current_cells):
            current_cells[column_index] += f"\n{cells[column_index]}"
        else:
            yield current_row
            current_row = location, cells
    yield current_row


def _is_blank(cells: list[str]) -> bool:
    return not any(map(str.strip, cells))
