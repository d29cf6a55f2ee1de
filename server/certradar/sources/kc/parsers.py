"""Parsers for KC's certification list, certification detail and recall list."""

from collections.abc import Mapping
from datetime import date
from enum import StrEnum

from certradar.domain.enums import RecordOrigin, Source
from certradar.domain.periods import DateRange
from certradar.domain.records import SourceRecall, SourceRecord
from certradar.sources.errors import SourceFormatError
from certradar.sources.kc.envelope import parse_result_data
from certradar.sources.kc.recalls import build_recall
from certradar.sources.replies import build_fetch_result, reject_rows_outside_range
from certradar.sources.results import FetchResult, RejectedRow
from certradar.sources.rows import RawRow, build_record

_DOCUMENTED_ROW_LIMIT = 1000

_CERTIFICATION_FIELD_NAMES = {
    "certNum": "cert_number",
    "certDate": "cert_date",
    "signDate": "sign_date",
    "certState": "agency_status",
    "productName": "product_name",
    "modelName": "model_name",
    "derivationModels": "derived_models",
    "importerName": "company_name",
    "makerName": "manufacturer",
    "makerCntryName": "country_name",
    "categoryName": "agency_category",
    "certChgReason": "change_reason",
}
_RECALL_FIELD_NAMES = {
    "recallUid": "recall_uid",
    "publishDate": "publish_date",
    "certNum": "cert_numbers",
    "recallTypeName": "recall_type",
    "recallProductName": "product_name",
    "recallModelName": "model_name",
    "recallCmpnyName": "company_name",
    "harmDscr": "defect",
    "accidentCaseDscr": "hazard",
    "publishActionDscr": "remedy",
    "recallMeans": "remedy_terms",
}
# Every other key has been seen in live replies, so its absence means a changed format.
_OPTIONAL_KEYS = frozenset({"signDate", "certChgReason", "derivationModels"})


class DateKey(StrEnum):
    """The `conditionKey` values that select one day."""

    CERT_DATE = "certDate"
    SIGN_DATE = "signDate"


def parse_certification_list(
    body: bytes, date_key: DateKey, day: date, today: date
) -> FetchResult[SourceRecord]:
    list_name = f"list for {date_key} {day}"
    reply_name = f"KC {list_name}"
    rows, malformed_rows = _parse_rows(body, list_name, _CERTIFICATION_FIELD_NAMES)
    rows, unrequested_rows = reject_rows_outside_range(
        rows, _CERTIFICATION_FIELD_NAMES[date_key], DateRange(day, day), reply_name
    )
    items = [build_record(row, Source.KC, RecordOrigin.LIST, today) for row in rows]
    result = build_fetch_result([*items, *malformed_rows, *unrequested_rows], reply_name)
    # The API has no paging, so an error here would fail every retry and block all later days.
    if result.row_count == _DOCUMENTED_ROW_LIMIT:
        cause = f"may be truncated: exactly {_DOCUMENTED_ROW_LIMIT:,} rows, the documented limit"
        result.rejected_rows.insert(0, RejectedRow(list_name, cause))
    return result


def parse_certification_detail(
    body: bytes, cert_number: str, today: date
) -> SourceRecord | RejectedRow:
    location = f"detail {cert_number}"
    result_data = parse_result_data(body, f"KC {location}")
    if not result_data:
        return RejectedRow(location, "KC has no detail for this number")
    _check_keys([result_data], f"KC {location}", _CERTIFICATION_FIELD_NAMES)
    row = _build_row(location, result_data, _CERTIFICATION_FIELD_NAMES)
    if isinstance(row, RejectedRow):
        return row
    return build_record(row, Source.KC, RecordOrigin.DETAIL, today)


def parse_recall_list(body: bytes, today: date) -> FetchResult[SourceRecall]:
    rows, malformed_rows = _parse_rows(body, "recall list", _RECALL_FIELD_NAMES)
    items = [build_recall(row, today) for row in rows]
    return build_fetch_result([*items, *malformed_rows], "KC recall list")


def _parse_rows(
    body: bytes, list_name: str, field_names: Mapping[str, str]
) -> tuple[list[RawRow], list[RejectedRow]]:
    json_rows = parse_result_data(body, f"KC {list_name}") or []
    if not isinstance(json_rows, list):
        raise SourceFormatError(f"KC {list_name} has a resultData that is not a list")
    _check_keys(json_rows, f"KC {list_name}", field_names)
    rows = [
        _build_row(f"{list_name}, row {row_number}", json_row, field_names)
        for row_number, json_row in enumerate(json_rows, start=1)
    ]
    return (
        [row for row in rows if isinstance(row, RawRow)],
        [row for row in rows if isinstance(row, RejectedRow)],
    )


def _check_keys(json_rows: list[object], reply_name: str, field_names: Mapping[str, str]) -> None:
    keys = {key for json_row in json_rows if isinstance(json_row, dict) for key in json_row}
    missing_keys = field_names.keys() - keys - _OPTIONAL_KEYS
    if json_rows and missing_keys:
        raise SourceFormatError(f"{reply_name} lacks the keys {', '.join(sorted(missing_keys))}")


def _build_row(
    location: str, json_row: object, field_names: Mapping[str, str]
) -> RawRow | RejectedRow:
    if not isinstance(json_row, dict):
        return RejectedRow(location, "the row is not a JSON object")
    values = {}
    for key, field_name in field_names.items():
        value = json_row.get(key)
        lines = value if isinstance(value, list) else [value]
        if any(isinstance(line, list | dict) for line in lines):
            return RejectedRow(location, f"{key} is a nested value instead of text")
        values[field_name] = "\n".join(str(line) for line in lines if line is not None)
    return RawRow(location, values)
