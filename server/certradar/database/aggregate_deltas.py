"""What a change adds to each aggregate table, as rows of the table's primary key and a delta."""

from collections.abc import Iterable
from datetime import date

from sqlalchemy import (
    ColumnElement,
    Date,
    FromClause,
    Integer,
    SelectBase,
    Text,
    column,
    func,
    literal,
    select,
    union_all,
    values,
)

from certradar.database.models import Certification
from certradar.database.record_changes import RECORD_CHANGES
from certradar.domain.count_keys import ALL_SOURCES, UNKNOWN_COUNTRY
from certradar.domain.enums import CompanyScope, StatScope
from certradar.domain.stat_periods import get_stat_ranges, list_reassigned_dates


def select_daily_deltas() -> SelectBase:
    changes = RECORD_CHANGES.c
    return select(changes.source, changes.cert_date, changes.delta)


def select_company_monthly_deltas() -> SelectBase:
    changes = RECORD_CHANGES.c
    return select(changes.company_id, changes.month, changes.source, changes.delta)


def select_company_share_deltas() -> SelectBase:
    changes = RECORD_CHANGES.c
    keys_by_scope = {
        CompanyScope.CATEGORY: (changes.category, literal("")),
        CompanyScope.COUNTRY: (_get_country_key(RECORD_CHANGES), literal("")),
        CompanyScope.NAME: (changes.company_key, changes.company_spelling),
        CompanyScope.MANUFACTURER: (changes.manufacturer_key, changes.manufacturer_spelling),
    }
    return union_all(
        *(
            select(changes.company_id, literal(scope.value), key, spelling, changes.delta)
            for scope, (key, spelling) in keys_by_scope.items()
        )
    )


def select_stat_share_deltas(period_end_date: date) -> SelectBase:
    periods = _build_periods([(period_end_date, 1)])
    return _select_stat_shares(RECORD_CHANGES, periods, RECORD_CHANGES.c.delta)


def select_period_move_deltas(old_end_date: date, new_end_date: date) -> SelectBase:
    """Select the `StatShare` deltas of the stored records that enter or leave a period."""
    dates = list_reassigned_dates(old_end_date, new_end_date)
    records = select(Certification.__table__).where(Certification.cert_date.in_(dates)).subquery()
    periods = _build_periods([(old_end_date, -1), (new_end_date, 1)])
    return _select_stat_shares(records, periods, periods.c.delta)


def _build_periods(deltas_by_end_date: Iterable[tuple[date, int]]) -> FromClause:
    return values(
        column("period", Text),
        column("start_date", Date),
        column("end_date", Date),
        column("delta", Integer),
        name="periods",
    ).data(
        [
            (period.value, date_range.start, date_range.end, delta)
            for end_date, delta in deltas_by_end_date
            for period, date_range in get_stat_ranges(end_date).items()
        ]
    )


def _select_stat_shares(
    records: FromClause, periods: FromClause, delta: ColumnElement[int]
) -> SelectBase:
    rows = (
        select(
            records.c.source,
            records.c.category,
            records.c.country_of_origin,
            records.c.company_id,
            periods.c.period,
            delta,
        )
        .where(records.c.cert_date.between(periods.c.start_date, periods.c.end_date))
        .cte("records_by_period")
    )
    keys_by_scope = {
        StatScope.CATEGORY: rows.c.category,
        StatScope.COUNTRY: _get_country_key(rows),
        StatScope.COMPANY: rows.c.company_id,
    }
    return union_all(
        *(
            select(literal(scope.value), source, rows.c.period, key, rows.c.delta)
            for scope, key in keys_by_scope.items()
            for source in (rows.c.source, literal(ALL_SOURCES))
        )
    )


def _get_country_key(records: FromClause) -> ColumnElement[str]:
    return func.coalesce(records.c.country_of_origin, UNKNOWN_COUNTRY)
