"""Parsers for RRA's HTML list page and detail page."""

import re
from dataclasses import dataclass
from datetime import date

from lxml import etree

from certradar.domain.enums import RecordOrigin, Source
from certradar.domain.records import SourceRecord
from certradar.sources.errors import SourceFormatError
from certradar.sources.markup import get_element_text
from certradar.sources.results import RejectedRow
from certradar.sources.rows import RawRow, build_record
from certradar.sources.rra.decoding import decode_reply
from certradar.sources.text import normalize_column_name

_TOTAL_COUNT = re.compile(r"검색결과\s*:\s*총\s*(\d[\d,]*)\s*건")
_APPLICATION_NUMBER = re.compile(r"app_no=(\d+)")
_LIST_CELL_COUNT = 6
_DETAIL_FIELD_NAMES = {
    "상호": "company_name",
    "기기명칭": "product_name",
    "모델명": "model_name",
    "파생모델명": "derived_models",
    "인증번호": "cert_number",
    "제조자": "manufacturer",
    "제조국가": "country_name",
    "인증연월일": "cert_date",
}


@dataclass(frozen=True, slots=True)
class ListPage:
    """Each row has `app_no`, `cert_date` and `agency_status`. The page cuts its other text."""

    total_count: int
    rows: list[RawRow]


def parse_list_page(body: bytes) -> ListPage:
    document = _parse_document(body, "cp949", "RRA list page")
    tables = document.xpath("//table[contains(@class, 'table_organ0')]")
    if not tables:
        raise SourceFormatError("RRA list page has no table.table_organ0")
    total_match = _TOTAL_COUNT.search(get_element_text(document))
    if total_match is None:
        raise SourceFormatError("RRA list page has no total of the form '검색결과 : 총 N 건'")
    # An empty result is a row with one spanning cell.
    rows = tables[0].xpath(".//tr[count(td) > 1]")
    return ListPage(int(total_match[1].replace(",", "")), [_parse_list_row(row) for row in rows])


def parse_detail_page(body: bytes, location: str, today: date) -> SourceRecord | RejectedRow:
    document = _parse_document(body, "utf-8", f"RRA {location}")
    texts_by_label = {
        normalize_column_name(get_element_text(label_cell)): get_element_text(value_cell)
        for label_cell in document.iter("th")
        for value_cell in label_cell.xpath("following-sibling::td[1]")
    }
    missing_labels = [label for label in _DETAIL_FIELD_NAMES if label not in texts_by_label]
    if missing_labels:
        raise SourceFormatError(f"RRA {location} lacks the rows {', '.join(missing_labels)}")
    values = {name: texts_by_label[label] for label, name in _DETAIL_FIELD_NAMES.items()}
    row = RawRow(location, values)
    if row.get_text("cert_number") is None:
        return RejectedRow(location, "RRA has no detail for this number")
    return build_record(row, Source.RRA, RecordOrigin.DETAIL, today)


def _parse_document(body: bytes, encoding: str, reply_name: str) -> etree._Element:
    page = decode_reply(body, encoding, reply_name)
    _, table_tag, last_table = page.lower().rpartition("<table")
    if not table_tag:
        raise SourceFormatError(f"{reply_name} has no table: it is an error page or a new format")
    if "</table" not in last_table:
        raise SourceFormatError(f"{reply_name} is truncated: its last table is not closed")
    # The wrapper gives a page that consists of a comment a root element too.
    return etree.HTML(f"<html>{page}")


def _parse_list_row(row: etree._Element) -> RawRow:
    cells = row.findall("td")
    if len(cells) != _LIST_CELL_COUNT:
        raise SourceFormatError(
            f"RRA list page row has {len(cells)} cells, expected {_LIST_CELL_COUNT}"
        )
    link_match = _APPLICATION_NUMBER.search(etree.tostring(cells[0], encoding="unicode"))
    if link_match is None:
        raise SourceFormatError("RRA list page row has no app_no link in its first cell")
    cert_date, agency_status = map(get_element_text, cells[-2:])
    return RawRow(
        f"app_no {link_match[1]}",
        {"app_no": link_match[1], "cert_date": cert_date, "agency_status": agency_status},
    )
