"""Reads register-wide shares and rankings. `source` None means both sources."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from certradar.database.bulk import match_any
from certradar.database.models import Company, RegisterSummary, StatShare
from certradar.domain.count_keys import ALL_SOURCES
from certradar.domain.enums import Source, StatScope
from certradar.domain.stat_periods import StatPeriod


def load_stat_counts(
    session: Session,
    scope: StatScope,
    source: Source | None,
    period: StatPeriod,
    keys: Collection[str] | None = None,
) -> dict[str, int]:
    """Return record counts by key, for all keys of `scope` or only for `keys`."""
    statement = select(StatShare.key, StatShare.count).where(_match_shares(scope, source, period))
    if keys is not None:
        statement = statement.where(match_any(StatShare.key, keys))
    return dict(session.execute(statement).all())


def list_top_companies(
    session: Session, source: Source | None, period: StatPeriod, limit: int
) -> list[Company]:
    """Rank by record count. Ties go to the earlier last certification date, then the name."""
    # WITH TIES reads the count index only as far as a tie-break could matter.
    leaders = (
        select(StatShare.key, StatShare.count)
        .where(_match_shares(StatScope.COMPANY, source, period))
        .order_by(StatShare.count.desc())
        .fetch(limit, with_ties=True)
        .subquery()
    )
    statement = (
        select(Company)
        .join(leaders, leaders.c.key == Company.id)
        .order_by(leaders.c.count.desc(), Company.last_cert_date, Company.name)
        .limit(limit)
    )
    return list(session.scalars(statement))


def count_companies(session: Session) -> tuple[int, int, int]:
    """Return the number of distinct companies: in total, with RRA records and with KC records."""
    summary = session.scalar(select(RegisterSummary))
    if summary is None:
        return 0, 0, 0
    return summary.company_count, summary.rra_company_count, summary.kc_company_count


def _match_shares(
    scope: StatScope, source: Source | None, period: StatPeriod
) -> ColumnElement[bool]:
    return and_(
        StatShare.scope == scope,
        StatShare.source == (source or ALL_SOURCES),
        StatShare.period == period,
    )
