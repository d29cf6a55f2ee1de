"""Reads certifications by id, recency and relationship. Text search is in `search`."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certradar.database.bulk import match_any
from certradar.database.models import Certification
from certradar.domain.periods import NO_DATES, DateRange, get_kst_date

MAX_RELATED_COUNT = 10
NEWEST_FIRST = (Certification.cert_date.desc(), Certification.id.desc())


def list_certifications_by_id(session: Session, ids: Collection[str]) -> list[Certification]:
    statement = (
        select(Certification).where(match_any(Certification.id, ids)).order_by(*NEWEST_FIRST)
    )
    return list(session.scalars(statement))


def list_latest_certifications(session: Session, limit: int) -> list[Certification]:
    return list(session.scalars(select(Certification).order_by(*NEWEST_FIRST).limit(limit)))


def list_major_brand_certifications(session: Session, limit: int) -> list[Certification]:
    statement = (
        select(Certification)
        .where(Certification.is_major_brand)
        .order_by(Certification.surfaced_date.desc(), *NEWEST_FIRST)
        .limit(limit)
    )
    return list(session.scalars(statement))


def get_discovery_range(session: Session, after: datetime) -> DateRange:
    """Return the KST dates of the first and last discoveries that are later than `after`."""
    discovered_at = Certification.discovered_at
    statement = select(func.min(discovered_at), func.max(discovered_at)).where(
        discovered_at > after
    )
    first, last = session.execute(statement).one()
    return DateRange(get_kst_date(first), get_kst_date(last)) if first and last else NO_DATES


def list_revisions(session: Session, certification: Certification) -> list[Certification]:
    """Return the family of `certification`, newest first, or nothing when it is alone."""
    if certification.number_family is None:
        return []
    statement = (
        select(Certification)
        .where(Certification.number_family == certification.number_family)
        .order_by(Certification.cert_date.desc(), Certification.cert_number.desc())
    )
    revisions = list(session.scalars(statement))
    return revisions if len(revisions) > 1 else []


def list_related_certifications(
    session: Session, certification: Certification
) -> list[Certification]:
    """Return the other agency's records for the company and model of `certification`."""
    if certification.product_key is None:
        return []
    statement = (
        select(Certification)
        .where(
            Certification.product_key == certification.product_key,
            Certification.source != certification.source,
        )
        .order_by(*NEWEST_FIRST)
        .limit(MAX_RELATED_COUNT)
    )
    return list(session.scalars(statement))
