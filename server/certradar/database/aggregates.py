"""Maintains the aggregate tables by deltas, so that the cost follows the size of a change."""

from collections.abc import Sequence
from datetime import date, datetime

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.orm import Session

from certradar.database.bulk import list_key_names, upsert_rows
from certradar.database.company_totals import refresh_companies
from certradar.database.models import (
    Base,
    Certification,
    CompanyMonthly,
    CompanyShare,
    DailyStats,
    RegisterSummary,
    StatShare,
)
from certradar.database.write_locks import acquire_aggregate_lock, try_acquire_aggregate_lock
from certradar.domain.count_deltas import CountDeltas, CountedRecord, DeltaCounter, count_changes
from certradar.domain.periods import get_kst_date
from certradar.domain.stat_periods import list_reassigned_dates


def apply_record_changes(
    session: Session,
    *,
    removed: Sequence[CountedRecord],
    added: Sequence[CountedRecord],
    now: datetime,
) -> None:
    """Update every aggregate after the certifications table has changed."""
    today = get_kst_date(now)
    deltas = count_changes(removed, added, today)
    acquire_aggregate_lock(session)
    period_end_date = _get_period_end_date(session) or today
    if period_end_date != today:
        # The change is counted in the stored periods, which then move with all other records.
        deltas = count_changes(removed, added, period_end_date)
    _add_counts(session, DailyStats, deltas.daily_stats, count_column="new_count")
    _add_counts(session, StatShare, deltas.stat_shares, computed_at=now.isoformat())
    _add_counts(session, CompanyMonthly, deltas.company_monthly)
    _add_counts(session, CompanyShare, deltas.company_shares)
    _update_running_totals(session)
    refresh_stale_statistics(session, now)
    refresh_companies(session, deltas.company_ids)


def refresh_stale_statistics(session: Session, now: datetime) -> None:
    """Move the periods of `StatShare` to the KST date of `now`, which changes with no write."""
    today = get_kst_date(now)
    if _get_period_end_date(session) == today:
        return
    acquire_aggregate_lock(session)
    # Read again: another transaction may have moved the periods while this one waited.
    period_end_date = _get_period_end_date(session) or today
    records = _list_counted_records(session, list_reassigned_dates(period_end_date, today))
    deltas = CountDeltas()
    deltas.remove_records(records, period_end_date)
    deltas.add_records(records, today)
    _add_counts(session, StatShare, deltas.stat_shares, computed_at=now.isoformat())
    upsert_rows(session, RegisterSummary, [{"id": 1, "period_end_date": today}])


def try_refresh_statistics(session: Session, now: datetime) -> date:
    """Refresh unless a writer is active, and return the date on which the periods then end.

    A rebuild holds the aggregate lock for far longer than a request can wait.
    """
    today = get_kst_date(now)
    period_end_date = _get_period_end_date(session) or today
    if period_end_date == today or not try_acquire_aggregate_lock(session):
        return period_end_date
    refresh_stale_statistics(session, now)
    return today


def _get_period_end_date(session: Session) -> date | None:
    return session.scalar(select(RegisterSummary.period_end_date))


def _list_counted_records(session: Session, dates: Sequence[date]) -> list[CountedRecord]:
    columns = [getattr(Certification, name) for name in CountedRecord._fields]
    rows = session.execute(select(*columns).where(Certification.cert_date.in_(dates)))
    return [CountedRecord._make(row) for row in rows]


def _add_counts(
    session: Session,
    model: type[Base],
    deltas: DeltaCounter,
    count_column: str = "count",
    **other_values: object,
) -> None:
    """Add each delta to the row with its primary key, and delete the rows that reach zero."""
    key_names = list_key_names(model)
    rows = [
        {**dict(zip(key_names, key, strict=True)), count_column: delta, **other_values}
        for key, delta in deltas.items()
        if delta != 0
    ]
    upsert_rows(session, model, rows, summed_column=count_column)
    if decreased_keys := [dict(zip(key_names, key, strict=True)) for key in -deltas]:
        # One statement per key: a join with the keys is quadratic, as no row is expected at zero.
        columns = model.__table__.columns
        key_conditions = [columns[name] == bindparam(name) for name in key_names]
        statement = delete(model).where(*key_conditions, columns[count_column] == 0)
        session.connection().execute(statement, decreased_keys)


def _update_running_totals(session: Session) -> None:
    running_total = func.sum(DailyStats.new_count).over(
        partition_by=DailyStats.source, order_by=DailyStats.date
    )
    days = select(DailyStats, running_total.label("running_total")).subquery()
    outdated_days = select(
        days.c.source, days.c.date, days.c.new_count, days.c.running_total.label("total_count")
    ).where(days.c.total_count != days.c.running_total)
    upsert_rows(session, DailyStats, [day._asdict() for day in session.execute(outdated_days)])
