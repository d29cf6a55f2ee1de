"""Parser for RRA's unpaged list, which is comma-separated but never quotes a value."""

import re
from datetime import date

from certradar.domain.enums import RecordOrigin, Source
from certradar.domain.periods import DateRange
from certradar.domain.records import TRUNCATION_MARK, SourceRecord
from certradar.sources.errors import SourceFormatError
from certradar.sources.replies import build_fetch_result, reject_rows_outside_range
from certradar.sources.results import FetchResult, RejectedRow
from certradar.sources.rows import RawRow, build_record
from certradar.sources.rra.decoding import decode_reply
from certradar.sources.text import normalize_column_name, unescape_entities

_HEADER = "번호,상호,기자재명칭,모델명,제조국가,인증 연월일,인증 상태,인증번호"
_TEXT_FIELD_NAMES = ("company_name", "product_name", "model_name", "country_name")
_CELL_COUNT = 8
_ROW_END = re.compile(r"\d{4}-\d\d-\d\d *,[^,]*,[^,]+$")


def parse_csv_list(body: bytes, date_range: DateRange, today: date) -> FetchResult[SourceRecord]:
    list_name = f"CSV list for {date_range.start} to {date_range.end}"
    reply_name = f"RRA {list_name}"
    rows, malformed_rows = [], []
    for row_number, line in enumerate(_read_data_lines(body, reply_name), start=1):
        location = f"{list_name}, row {row_number}"
        cells = [unescape_entities(cell).strip() for cell in line.split(",")]
        if len(cells) >= _CELL_COUNT:
            rows.append(_build_row(location, cells))
        else:
            cause = f"the row has {len(cells)} cells, expected at least {_CELL_COUNT}"
            malformed_rows.append(RejectedRow(location, cause))
    rows, unrequested_rows = reject_rows_outside_range(rows, "cert_date", date_range, reply_name)
    items = [build_record(row, Source.RRA, RecordOrigin.LIST, today) for row in rows]
    return build_fetch_result([*items, *malformed_rows, *unrequested_rows], reply_name)


def _read_data_lines(body: bytes, reply_name: str) -> list[str]:
    text = decode_reply(body, "cp949", reply_name).lstrip()
    if text.startswith("<"):
        raise SourceFormatError(f"{reply_name} is an HTML error page instead of CSV")
    header, *lines = text.split("\n")
    if normalize_column_name(header) != normalize_column_name(_HEADER):
        raise SourceFormatError(
            f"RRA CSV header mismatch: expected {_HEADER!r}, got {header.strip()[:200]!r}"
        )
    if lines and lines[-1].strip() and not _ROW_END.search(lines[-1]):
        raise SourceFormatError(f"{reply_name} is truncated: it ends inside a row")
    return [line for line in lines if line.strip()]


def _build_row(location: str, cells: list[str]) -> RawRow:
    _row_counter, *text_cells, cert_date, agency_status, cert_number = cells
    values = {"cert_date": cert_date, "agency_status": agency_status, "cert_number": cert_number}
    # With more cells, a value contains a comma, and nothing tells which one.
    if len(text_cells) == len(_TEXT_FIELD_NAMES):
        values.update(zip(_TEXT_FIELD_NAMES, text_cells, strict=True))
        # A cut product name is still searchable, but a cut company name would be a new company.
        if values["company_name"].endswith(TRUNCATION_MARK):
            del values["company_name"]
    return RawRow(location, values)
