"""Conversion between records and rows of the certifications table."""

from dataclasses import fields
from typing import Any

from certradar.database.models import Certification
from certradar.domain.classification import Classification, classify_record
from certradar.domain.ids import build_certification_id
from certradar.domain.records import SourceRecord, StoredRecord
from certradar.domain.search.columns import build_search_columns

_RECORD_COLUMNS = [field.name for field in fields(SourceRecord)]
_HISTORY_COLUMNS = [field.name for field in fields(StoredRecord) if field.name != "record"]
_CLASSIFICATION_COLUMNS = [field.name for field in fields(Classification)]


def build_row(stored: StoredRecord) -> dict[str, Any]:
    """Return the value of every column."""
    record = stored.record
    classification = classify_record(stored)
    return {
        "id": build_certification_id(record.source, record.cert_number),
        **_get_attributes(record, _RECORD_COLUMNS),
        "derived_models": list(record.derived_models),
        **_get_attributes(stored, _HISTORY_COLUMNS),
        **_get_attributes(classification, _CLASSIFICATION_COLUMNS),
        **build_search_columns(
            record,
            category=classification.category,
            country_code=classification.country_of_origin,
            status=classification.status,
            company_id=classification.company_id,
            discovered_at=stored.discovered_at,
        ),
    }


def build_stored_record(certification: Certification) -> StoredRecord:
    values = _get_attributes(certification, _RECORD_COLUMNS)
    values["derived_models"] = tuple(certification.derived_models)
    record = SourceRecord(**values)
    return StoredRecord(record=record, **_get_attributes(certification, _HISTORY_COLUMNS))


def _get_attributes(instance: object, names: list[str]) -> dict[str, Any]:
    return {name: getattr(instance, name) for name in names}
