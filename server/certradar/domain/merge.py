"""What happens to a stored record when its (source, cert_number) is seen again."""

from dataclasses import replace
from datetime import datetime

from certradar.domain.enums import RecordOrigin, RunKind, Source, Status
from certradar.domain.records import SourceRecord, StoredRecord
from certradar.domain.status import classify_status

_HISTORY_KINDS = (RunKind.BACKFILL, RunKind.IMPORT)
_ORIGINS_BY_AUTHORITY = [RecordOrigin.FILE, RecordOrigin.LIST, RecordOrigin.DETAIL]
_OPTIONAL_FIELDS = (
    "agency_status",
    "product_name",
    "model_name",
    "derived_models",
    "company_name",
    "manufacturer",
    "country_name",
    "agency_category",
    "change_reason",
)


def merge_record(
    stored: StoredRecord | None, incoming: SourceRecord, *, kind: RunKind, now: datetime
) -> StoredRecord | None:
    """Return the state to store, or None when `incoming` is a file row of a live record."""
    if stored is None:
        discovered_at = None if kind in _HISTORY_KINDS else now
        return StoredRecord(
            record=incoming, collected_at=now, updated_at=now, discovered_at=discovered_at
        )
    if incoming.origin is RecordOrigin.FILE and stored.record.origin is not RecordOrigin.FILE:
        return None
    if incoming.cert_date < stored.record.cert_date:
        return replace(stored, updated_at=now)
    return replace(
        stored,
        record=_merge_values(stored.record, incoming),
        is_amended=stored.is_amended or _is_amendment(stored.record, incoming),
        updated_at=now,
    )


def fill_omitted_values(record: SourceRecord, fallback: SourceRecord) -> SourceRecord:
    """Return `record` with the values that only `fallback`, another reading of it, has."""
    values = {name: getattr(record, name) or getattr(fallback, name) for name in _OPTIONAL_FIELDS}
    if _has_importer(fallback) and not _has_importer(record):
        values["company_name"] = fallback.company_name
    return replace(record, **values)


def _has_importer(record: SourceRecord) -> bool:
    # A KC row that omits its importer has its manufacturer as company_name.
    return record.source is Source.KC and record.company_name not in (None, record.manufacturer)


def _merge_values(stored: SourceRecord, incoming: SourceRecord) -> SourceRecord:
    # RRA cuts long values in its lists, so list text only fills empty fields.
    is_rra_list_row = incoming.source is Source.RRA and incoming.origin is RecordOrigin.LIST
    preferred, fallback = (stored, incoming) if is_rra_list_row else (incoming, stored)
    return replace(
        fill_omitted_values(preferred, fallback),
        cert_date=incoming.cert_date,
        origin=max(stored.origin, incoming.origin, key=_ORIGINS_BY_AUTHORITY.index),
        agency_status=_merge_agency_status(stored, incoming),
    )


def _merge_agency_status(stored: SourceRecord, incoming: SourceRecord) -> str | None:
    # A file carries no export date, so its active status may predate the stored one.
    if incoming.origin is RecordOrigin.FILE and _is_active(incoming) and not _is_active(stored):
        return stored.agency_status
    return incoming.agency_status or stored.agency_status


def _is_active(record: SourceRecord) -> bool:
    status, _ = classify_status(record.source, record.agency_status)
    return status is Status.ACTIVE


def _is_amendment(stored: SourceRecord, incoming: SourceRecord) -> bool:
    """RRA publishes no change marker, so two readings of the detail page are compared."""
    are_both_details = stored.origin is incoming.origin is RecordOrigin.DETAIL
    if stored.source is not Source.RRA or not are_both_details:
        return False
    value_pairs = [
        (stored.model_name, incoming.model_name),
        (stored.manufacturer, incoming.manufacturer),
        (stored.country_name, incoming.country_name),
        (set(stored.derived_models), set(incoming.derived_models)),
    ]
    return any(old and new and old != new for old, new in value_pairs)
