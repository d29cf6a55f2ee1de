"""Rows of a CSV file, whichever separator a spreadsheet chose."""

import csv
from collections.abc import Iterator
from itertools import islice
from typing import TextIO

from certradar.sources.errors import ImportFileError
from certradar.sources.files.formats import (
    MAX_HEADER_ROW_NUMBER,
    build_unknown_header_error,
    match_header,
)

_DELIMITERS = ",\t;|"


def read_delimited_rows(file: TextIO, leading_text: str) -> Iterator[tuple[str, list[str]]]:
    """Yield the location and cells of each row, starting at the header in `leading_text`."""
    header_index, delimiter, column_count = _find_header(leading_text)
    last_line = ""
    lines = (last_line := line for line in islice(file, header_index, None))
    # Without `strict`, an unclosed quote would silently take the following rows as its value.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    location = f"line {header_index + 1}"
    try:
        for cells in reader:
            if len(cells) < column_count and last_line.strip() and not last_line.endswith("\n"):
                raise ImportFileError(
                    f"the file is cut off: it ends inside {location}, "
                    f"after {len(cells)} of {column_count} cells"
                )
            yield location, cells
            location = f"line {header_index + reader.line_num + 1}"
    except csv.Error as error:
        raise ImportFileError(
            f"{location} has an unbalanced quote or the file is cut off: {error}"
        ) from error


def _find_header(leading_text: str) -> tuple[int, str, int]:
    """Return the header's line index, delimiter and column count."""
    lines = leading_text.split("\n")[:MAX_HEADER_ROW_NUMBER]
    for line_index, line in enumerate(lines):
        for delimiter in _DELIMITERS:
            cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            if header := match_header(cells):
                return line_index, delimiter, len(header.column_names)
    raise build_unknown_header_error(lines)
