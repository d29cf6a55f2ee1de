"""Reads companies and their aggregates. Company search is in `search`."""

from collections import Counter
from collections.abc import Collection

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from certradar.database.bulk import match_any
from certradar.database.models import Company, CompanyMonthly, CompanyShare
from certradar.domain.enums import CompanyScope, Source


def list_companies_by_id(session: Session, ids: Collection[str]) -> list[Company]:
    return list(
        session.scalars(select(Company).where(match_any(Company.id, ids)).order_by(Company.id))
    )


def load_monthly_counts(session: Session, company_id: str) -> Counter[tuple[str, Source]]:
    """Return the company's record counts by (month, source)."""
    rows = session.execute(
        select(CompanyMonthly.month, CompanyMonthly.source, CompanyMonthly.count).where(
            CompanyMonthly.company_id == company_id
        )
    )
    return Counter({(month, source): count for month, source, count in rows})


def load_company_counts(session: Session, company_id: str, scope: CompanyScope) -> dict[str, int]:
    """Return the company's record counts by category or by country."""
    rows = session.execute(
        select(CompanyShare.key, CompanyShare.count).where(
            CompanyShare.company_id == company_id, CompanyShare.scope == scope
        )
    )
    return dict(rows.all())


def list_top_manufacturers(session: Session, company_id: str, limit: int) -> list[tuple[str, int]]:
    """Return (most frequent spelling, record count) per manufacturer, largest first."""
    spellings = func.array_agg(
        aggregate_order_by(CompanyShare.spelling, CompanyShare.count.desc(), CompanyShare.spelling)
    )
    record_count = func.sum(CompanyShare.count)
    rows = session.execute(
        select(spellings[1], record_count)
        .where(
            CompanyShare.company_id == company_id, CompanyShare.scope == CompanyScope.MANUFACTURER
        )
        .group_by(CompanyShare.key)
        .order_by(record_count.desc(), CompanyShare.key)
        .limit(limit)
    )
    return list(rows)
