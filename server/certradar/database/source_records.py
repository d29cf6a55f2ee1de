"""Reads stored certifications back as the records that the collector compares and completes."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from certradar.database.bulk import match_any
from certradar.database.certification_rows import build_stored_record
from certradar.database.certifications import NEWEST_FIRST
from certradar.database.models import Certification
from certradar.domain.enums import RecordOrigin, Source
from certradar.domain.ids import build_certification_id
from certradar.domain.periods import DateRange
from certradar.domain.records import SourceRecord


def load_stored_records(
    session: Session, source: Source, cert_numbers: Collection[str]
) -> dict[str, SourceRecord]:
    """Return the stored records among `cert_numbers`, by number."""
    ids = [build_certification_id(source, cert_number) for cert_number in cert_numbers]
    records = _list_records(session, match_any(Certification.id, ids))
    return {record.cert_number: record for record in records}


def list_records_without_detail(
    session: Session, source: Source, date_range: DateRange
) -> list[SourceRecord]:
    """Return the listed records whose detail page was never read, newest first."""
    return _list_records(
        session,
        Certification.source == source,
        Certification.origin == RecordOrigin.LIST,
        Certification.cert_date.between(date_range.start, date_range.end),
    )


def find_record_with_detail(session: Session, source: Source) -> SourceRecord | None:
    """Return the newest record whose detail page has been read."""
    conditions = [Certification.source == source, Certification.origin == RecordOrigin.DETAIL]
    records = _list_records(session, *conditions, limit=1)
    return records[0] if records else None


def _list_records(
    session: Session, *conditions: ColumnElement[bool], limit: int | None = None
) -> list[SourceRecord]:
    statement = select(Certification).where(*conditions).order_by(*NEWEST_FIRST).limit(limit)
    return [build_stored_record(row).record for row in session.scalars(statement)]
