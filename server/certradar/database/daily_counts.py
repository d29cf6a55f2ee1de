"""Reads record counts by date."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import ColumnElement, Date, ScalarSelect, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from certradar.database.models import DailyStats
from certradar.domain.enums import Source
from certradar.domain.periods import NO_DATES, DateRange


def _select_by_source(value: ColumnElement[date]) -> list[ScalarSelect[date]]:
    return [select(value).where(DailyStats.source == source).scalar_subquery() for source in Source]


# Every search runs it, so it is built once.
_STORED_RANGE = select(
    func.least(*_select_by_source(func.min(DailyStats.date))),
    func.greatest(*_select_by_source(func.max(DailyStats.date))),
)


def count_records(session: Session, source: Source, date_ranges: Sequence[DateRange]) -> list[int]:
    """Return the number of records of `source` in each range, from two running totals each."""
    starts = literal([date_range.start for date_range in date_ranges], ARRAY(Date))
    ends = literal([date_range.end for date_range in date_ranges], ARRAY(Date))
    ranges = (
        func.unnest(starts, ends)
        .table_valued("start_date", "end_date", with_ordinality="range_index")
        .render_derived()
    )
    total_at_end = _select_last_total(source, DailyStats.date <= ranges.c.end_date)
    total_before_start = _select_last_total(source, DailyStats.date < ranges.c.start_date)
    statement = (
        select(total_at_end - total_before_start).select_from(ranges).order_by(ranges.c.range_index)
    )
    return list(session.scalars(statement))


def get_first_cert_date(session: Session, source: Source) -> date | None:
    return session.scalar(select(func.min(DailyStats.date)).where(DailyStats.source == source))


def get_stored_range(session: Session) -> DateRange:
    """Return the first and last certification dates."""
    start, end = session.execute(_STORED_RANGE).one()
    return DateRange(start, end) if start else NO_DATES


def _select_last_total(source: Source, date_condition: ColumnElement[bool]) -> ColumnElement[int]:
    last_total = (
        select(DailyStats.total_count)
        .where(DailyStats.source == source, date_condition)
        .order_by(DailyStats.date.desc())
        .limit(1)
    )
    return func.coalesce(last_total.scalar_subquery(), 0)
