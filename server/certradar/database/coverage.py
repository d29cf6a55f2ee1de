"""Which dates of a source have been read, and which hold records."""

from datetime import date

from sqlalchemy import Date, DateTime, cast, func, select
from sqlalchemy.orm import Session

from certradar.database.models import DailyStats, SyncRun
from certradar.domain.enums import RunKind, Source
from certradar.domain.periods import DateRange


def list_read_ranges(
    session: Session, source: Source, date_range: DateRange, kind: RunKind | None = None
) -> list[DateRange]:
    """Return what runs of `kind`, or of any kind, finished reading in `date_range`."""
    statement = select(SyncRun.date_from, SyncRun.read_through).where(
        SyncRun.source == source,
        SyncRun.date_from <= date_range.end,
        SyncRun.read_through >= date_range.start,
    )
    if kind is not None:
        statement = statement.where(SyncRun.kind == kind)
    rows = session.execute(statement.distinct())
    return [DateRange(row.date_from, row.read_through) for row in rows]


def list_record_months(session: Session, source: Source) -> list[date]:
    """Return the first day of each month in which `source` has a record."""
    month_start = cast(func.date_trunc("month", cast(DailyStats.date, DateTime)), Date)
    statement = select(month_start).where(DailyStats.source == source, DailyStats.new_count > 0)
    return list(session.scalars(statement.distinct()))
