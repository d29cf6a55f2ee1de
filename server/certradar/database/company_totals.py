"""Derives rows of the companies table from the per-company aggregates."""

from collections.abc import Collection
from datetime import date

from sqlalchemy import ColumnElement, ScalarSelect, delete, func, select, update
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from certradar.database.bulk import Row, match_any, upsert_rows
from certradar.database.models import (
    Certification,
    Company,
    CompanyMonthly,
    CompanyShare,
    RegisterSummary,
)
from certradar.database.record_changes import RECORD_CHANGES
from certradar.domain.enums import CompanyScope, Source
from certradar.domain.search.columns import build_company_search_columns

REFRESH_BATCH_SIZE = 2000


def refresh_changed_companies(session: Session) -> None:
    """Rewrite the companies of the staged changes, and delete those that have no records left."""
    company_id = RECORD_CHANGES.c.company_id
    statement = select(company_id).where(company_id.is_not(None)).distinct().order_by(company_id)
    for company_ids in session.scalars(statement).partitions(REFRESH_BATCH_SIZE):
        _refresh_companies(session, set(company_ids))


def _refresh_companies(session: Session, company_ids: set[str]) -> None:
    _add_to_company_counts(session, company_ids, sign=-1)
    rows = _build_company_rows(session, company_ids)
    upsert_rows(session, Company, rows)
    empty_ids = company_ids - {row["id"] for row in rows}
    session.execute(
        delete(Company).where(match_any(Company.id, empty_ids)),
        execution_options={"synchronize_session": False},
    )
    _add_to_company_counts(session, company_ids, sign=1)


def _build_company_rows(session: Session, company_ids: Collection[str]) -> list[Row]:
    # The display name is the most frequent spelling.
    names = (
        select(
            CompanyShare.company_id.label("id"),
            CompanyShare.spelling.label("name"),
            CompanyShare.key.label("normalized_name"),
        )
        .ext(distinct_on(CompanyShare.company_id))
        .where(
            match_any(CompanyShare.company_id, company_ids), CompanyShare.scope == CompanyScope.NAME
        )
        .order_by(CompanyShare.company_id, CompanyShare.count.desc(), CompanyShare.spelling)
        .subquery()
    )
    companies = session.execute(
        select(
            names,
            _select_record_count(names.c.id, Source.RRA).label("rra_count"),
            _select_record_count(names.c.id, Source.KC).label("kc_count"),
            _select_first_cert_date(names.c.id).label("first_cert_date"),
            _select_last_cert_date(names.c.id).label("last_cert_date"),
        )
    )
    return [
        {
            **company._asdict(),
            "total_count": company.rra_count + company.kc_count,
            **build_company_search_columns(company.name, company.normalized_name),
        }
        for company in companies
    ]


def _select_record_count(company_id: ColumnElement[str], source: Source) -> ScalarSelect[int]:
    return (
        select(func.coalesce(func.sum(CompanyMonthly.count), 0))
        .where(CompanyMonthly.company_id == company_id, CompanyMonthly.source == source)
        .scalar_subquery()
    )


def _select_first_cert_date(company_id: ColumnElement[str]) -> ScalarSelect[date]:
    # Only the company index gives this order. For `min(cert_date) WHERE company_id = …`, stale
    # statistics make the planner scan the date index once per company.
    return (
        select(Certification.cert_date)
        .where(Certification.company_id >= company_id)
        .order_by(Certification.company_id, Certification.cert_date)
        .limit(1)
        .scalar_subquery()
    )


def _select_last_cert_date(company_id: ColumnElement[str]) -> ScalarSelect[date]:
    return (
        select(Certification.cert_date)
        .where(Certification.company_id <= company_id)
        .order_by(Certification.company_id.desc(), Certification.cert_date.desc())
        .limit(1)
        .scalar_subquery()
    )


def _add_to_company_counts(session: Session, company_ids: Collection[str], *, sign: int) -> None:
    """Add (`sign` 1) or subtract (`sign` -1) the stored companies of `company_ids`."""
    total_count, rra_count, kc_count = session.execute(
        select(
            func.count(),
            func.count().filter(Company.rra_count > 0),
            func.count().filter(Company.kc_count > 0),
        ).where(match_any(Company.id, company_ids))
    ).one()
    session.execute(
        update(RegisterSummary).values(
            company_count=RegisterSummary.company_count + sign * total_count,
            rra_company_count=RegisterSummary.rra_company_count + sign * rra_count,
            kc_company_count=RegisterSummary.kc_company_count + sign * kc_count,
        )
    )
