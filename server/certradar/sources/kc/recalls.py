"""Validation of a row of the recall API or the recall file."""

import re
from datetime import date

from certradar.domain.enums import RecallType
from certradar.domain.recalls import extract_cert_numbers
from certradar.domain.records import SourceRecall
from certradar.domain.text import normalize_text
from certradar.sources.results import RejectedRow
from certradar.sources.rows import InvalidValueError, RawRow
from certradar.sources.text import clean_description, clean_text

_RECALL_TYPES = {
    "명령에따른리콜": RecallType.ORDERED,
    "권고에따른리콜": RecallType.RECOMMENDED,
    "자발적리콜": RecallType.VOLUNTARY,
}
_REMEDY_TERM = re.compile("교환|수거|수리|환불|환급|파기|제조유통금지|개선조치|기타")
# Older notices use the hazard field for accident reports. "None" there does not mean "no hazard".
# The words are listed, so that a text which also names a hazard does not match.
_NO_ACCIDENT_REPORTED = re.compile(
    r"(현재까[지진]|국[내외]|해당|제품|의한|관련|보고된|사고|피해|사례|내용|및|[에서는의/\s])*"
    r"(없음|없슴|없습니다|(발생하|보고되)지 ?않았(음|습니다))\.?"
)


def build_recall(row: RawRow, today: date) -> SourceRecall | RejectedRow:
    try:
        recall = SourceRecall(
            recall_uid=row.get_required_text("recall_uid") if "recall_uid" in row.values else None,
            publish_date=row.get_date("publish_date", today),
            cert_numbers=extract_cert_numbers(row.get_raw_text("cert_numbers")),
            recall_type=_RECALL_TYPES.get(normalize_text(row.get_raw_text("recall_type"))),
            product_name=_get_name(row, "product_name"),
            model_name=_get_name(row, "model_name"),
            company_name=_get_name(row, "company_name"),
            defect=clean_description(row.get_raw_text("defect")),
            hazard=_get_hazard(row),
            remedy=clean_description(row.get_raw_text("remedy")) or _get_remedy_terms(row),
        )
    except InvalidValueError as error:
        return RejectedRow(row.location, str(error))
    if not (recall.cert_numbers or recall.product_name or recall.model_name):
        return RejectedRow(row.location, "cert_numbers, product_name and model_name are all empty")
    return recall


def _get_name(row: RawRow, field_name: str) -> str | None:
    return clean_text(clean_description(row.get_raw_text(field_name)) or "")


def _get_hazard(row: RawRow) -> str | None:
    hazard = clean_description(row.get_raw_text("hazard"))
    return None if hazard and _NO_ACCIDENT_REPORTED.fullmatch(hazard) else hazard


def _get_remedy_terms(row: RawRow) -> str | None:
    """Return "교환, 수거" for both the API's "교환,수거" and the file's "교환수거"."""
    text = row.get_text("remedy_terms")
    if text is None or _REMEDY_TERM.sub("", text).strip(", "):
        return text
    return ", ".join(_REMEDY_TERM.findall(text)) or None
