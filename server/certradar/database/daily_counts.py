"""Reads record counts by date."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import ColumnElement, Date, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from certradar.database.models import DailyStats
from certradar.domain.enums import Source
from certradar.domain.periods import DateRange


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


def _select_last_total(source: Source, date_condition: ColumnElement[bool]) -> ColumnElement[int]:
    last_total = (
        select(DailyStats.total_count)
        .where(DailyStats.source == source, date_condition)
        .order_by(DailyStats.date.desc())
        .limit(1)
    )
    return func.coalesce(last_total.scalar_subquery(), 0)
