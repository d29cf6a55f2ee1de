"""Applies the status, category, country and company rules to one record."""

from dataclasses import dataclass
from datetime import date

from certradar.domain.categories import classify_category
from certradar.domain.cert_numbers import get_number_family
from certradar.domain.companies import normalize_company_name
from certradar.domain.countries import get_country_code
from certradar.domain.enums import Category, Source, Status, StatusReason
from certradar.domain.ids import build_company_id, build_id
from certradar.domain.periods import get_kst_date
from certradar.domain.records import StoredRecord
from certradar.domain.search.brands import is_major_brand
from certradar.domain.status import classify_status
from certradar.domain.text import normalize_text


@dataclass(frozen=True, slots=True, kw_only=True)
class Classification:
    status: Status
    status_reason: StatusReason | None
    category: Category
    country_of_origin: str | None
    company_id: str | None
    is_major_brand: bool
    # Shared by the revisions of a KC number.
    number_family: str | None
    # Shared by the records of one company and model.
    product_key: str | None
    # The day on which the record was news. RRA publishes some records weeks after their date.
    surfaced_date: date


def classify_record(stored: StoredRecord) -> Classification:
    record = stored.record
    status, status_reason = classify_status(record.source, record.agency_status)
    if stored.is_amended and status is Status.ACTIVE:
        status, status_reason = Status.CHANGED, StatusReason.AMENDED
    company_name = normalize_company_name(record.company_name or "")
    model_name = normalize_text(record.model_name or "")
    return Classification(
        status=status,
        status_reason=status_reason,
        category=classify_category(record),
        country_of_origin=get_country_code(record.country_name),
        company_id=build_company_id(company_name) if company_name else None,
        is_major_brand=is_major_brand(company_name),
        number_family=get_number_family(record.cert_number) if record.source is Source.KC else None,
        product_key=build_id(company_name, model_name) if company_name and model_name else None,
        surfaced_date=get_kst_date(stored.discovered_at)
        if stored.discovered_at
        else record.cert_date,
    )
