"""Rows of an HTML table, read as a stream: RRA's export, or a spreadsheet saved as a web page."""

from collections.abc import Iterator
from contextlib import suppress
from typing import TextIO

from lxml import etree

from certradar.sources.errors import ImportFileError
from certradar.sources.markup import get_element_text

_CHUNK_LENGTH = 65_536
_MAX_COLUMN_SPAN = 1000


def read_html_rows(file: TextIO) -> Iterator[tuple[str, list[str]]]:
    """Yield each row's location and cells. The positions that a merged cell covers are empty."""
    last_covered_rows: dict[int, int] = {}
    row_number = 0
    for row_number, row in enumerate(_read_row_elements(file), start=1):
        yield f"row {row_number}", _get_cells(row, row_number, last_covered_rows)
    if row_number == 0:
        raise ImportFileError(
            "the file is HTML or XML without table rows; if a spreadsheet wrote it, save it as CSV"
        )


def _read_row_elements(file: TextIO) -> Iterator[etree._Element]:
    parser = etree.HTMLPullParser(events=("start", "end"), tag=("table", "tr"))
    open_table_count = 0
    while chunk := file.read(_CHUNK_LENGTH):
        # Excel wraps long source lines inside a value, so only <br> is a line break.
        parser.feed(chunk.replace("\n", " "))
        for event, element in parser.read_events():
            if element.tag == "table":
                open_table_count += 1 if event == "start" else -1
            elif event == "end":
                yield element
                _release_previous_rows(element)
    # Closing frees the parser's copy of the whole text. It raises when there was no element.
    with suppress(etree.XMLSyntaxError):
        parser.close()
    if open_table_count:
        raise ImportFileError("the file is cut off: its table is not closed")


def _release_previous_rows(row: etree._Element) -> None:
    parent = row.getparent()
    while parent is not None and row.getprevious() is not None:
        del parent[0]


def _get_cells(
    row: etree._Element, row_number: int, last_covered_rows: dict[int, int]
) -> list[str]:
    """`last_covered_rows` maps a column index to the last row that a cell above extends to."""
    cells: list[str] = []
    for cell in row.iterchildren("td", "th"):
        while last_covered_rows.get(len(cells), 0) >= row_number:
            cells.append("")
        column_index = len(cells)
        cells.append(get_element_text(cell))
        for attribute_name, value in cell.items():
            if attribute_name == "colspan" and value.isdecimal():
                cells += [""] * (min(int(value), _MAX_COLUMN_SPAN) - 1)
            elif attribute_name == "rowspan" and value.isdecimal():
                last_covered_rows[column_index] = row_number + int(value) - 1
    return cells
