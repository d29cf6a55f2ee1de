"""Checks that both clients apply to a parsed reply as a whole."""

from collections.abc import Iterable, Sequence

from certradar.domain.periods import DateRange
from certradar.sources.errors import SourceFormatError
from certradar.sources.results import FetchResult, RecordT, RejectedRow
from certradar.sources.rows import RawRow, parse_iso_date

# A weekend's reply can consist of one or two rows, and both may be invalid by chance.
_MIN_ROW_COUNT_FOR_FORMAT_ERROR = 3


def reject_rows_outside_range(
    rows: Sequence[RawRow], field_name: str, date_range: DateRange, reply_name: str
) -> tuple[list[RawRow], list[RejectedRow]]:
    """Split `rows` into those to validate and those dated outside the requested `date_range`.

    Raises `SourceFormatError` when most are outside, since the agency then ignored the filter.
    """
    range_text = f"{date_range.start} to {date_range.end}"
    remaining_rows, rejected_rows = [], []
    for row in rows:
        day = parse_iso_date(row.get_raw_text(field_name))
        if day is None or day in date_range:
            remaining_rows.append(row)
        else:
            cause = f"{field_name} {day} is outside the requested range {range_text}"
            rejected_rows.append(RejectedRow(row.location, cause))
    if len(rejected_rows) > len(remaining_rows) and len(rows) >= _MIN_ROW_COUNT_FOR_FORMAT_ERROR:
        raise SourceFormatError(
            f"{reply_name} ignored the date filter: "
            f"{len(rejected_rows)} of {len(rows)} rows are outside {range_text}"
        )
    return remaining_rows, rejected_rows


def build_fetch_result(
    items: Iterable[RecordT | RejectedRow], reply_name: str
) -> FetchResult[RecordT]:
    """Separate records from rejected rows. A reply of only invalid rows has changed its format."""
    result: FetchResult[RecordT] = FetchResult([], [])
    for item in items:
        if isinstance(item, RejectedRow):
            result.rejected_rows.append(item)
        else:
            result.records.append(item)
    if not result.records and len(result.rejected_rows) >= _MIN_ROW_COUNT_FOR_FORMAT_ERROR:
        raise SourceFormatError(
            f"{reply_name} has no valid row among {len(result.rejected_rows)}; "
            f"{result.rejected_rows[0]}"
        )
    return result
