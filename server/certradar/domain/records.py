"""Records as the agencies report them, and as they are stored."""

from dataclasses import dataclass
from datetime import date, datetime

from certradar.domain.enums import RecallType, RecordOrigin, Source

# Both values are indexed, and a B-tree entry holds about 2,700 bytes.
MAX_CERT_NUMBER_LENGTH = 100
MAX_COMPANY_NAME_LENGTH = 300
# Ends a value that RRA has cut in a list.
TRUNCATION_MARK = "..."


@dataclass(frozen=True, slots=True, kw_only=True)
class SourceRecord:
    """One certification. Text is trimmed, and a value that the source omits is None."""

    source: Source
    origin: RecordOrigin
    cert_number: str
    cert_date: date
    agency_status: str | None = None
    product_name: str | None = None
    model_name: str | None = None
    derived_models: tuple[str, ...] = ()
    company_name: str | None = None
    manufacturer: str | None = None
    country_name: str | None = None
    agency_category: str | None = None
    change_reason: str | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class SourceRecall:
    """One KC recall. `recall_uid` is None when the recall comes from the bulk file."""

    recall_uid: str | None = None
    publish_date: date
    cert_numbers: tuple[str, ...] = ()
    recall_type: RecallType | None = None
    product_name: str | None = None
    model_name: str | None = None
    company_name: str | None = None
    defect: str | None = None
    hazard: str | None = None
    remedy: str | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class StoredRecord:
    """A certification's merged values and its collection history."""

    record: SourceRecord
    is_amended: bool = False
    collected_at: datetime
    updated_at: datetime
    # None for history (imports and backfills), which must not appear as news.
    discovered_at: datetime | None = None


@dataclass(frozen=True, slots=True)
class StoreCounts:
    inserted: int = 0
    updated: int = 0
