"""Register-wide aggregates. Every row is derived from the certifications table."""

import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from certradar.database.models.base import Base, KeyText
from certradar.domain.enums import Source, StatScope
from certradar.domain.stat_periods import StatPeriod


class DailyStats(Base):
    __tablename__ = "daily_stats"

    source: Mapped[Source] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    new_count: Mapped[int]
    # The running total of `new_count` for the source, through `date`.
    total_count: Mapped[int] = mapped_column(server_default="0")


class StatShare(Base):
    """The number of records of `source` in `period` that have the value `key` in `scope`."""

    __tablename__ = "stat_shares"
    __table_args__ = (Index(None, "scope", "source", "period", "count"),)

    scope: Mapped[StatScope] = mapped_column(primary_key=True)
    # A `Source` value or `ALL_SOURCES`.
    source: Mapped[KeyText] = mapped_column(primary_key=True)
    period: Mapped[StatPeriod] = mapped_column(primary_key=True)
    key: Mapped[KeyText] = mapped_column(primary_key=True)
    count: Mapped[int]
    computed_at: Mapped[datetime.datetime]


class RegisterSummary(Base):
    """A single row, inserted with the first records."""

    __tablename__ = "register_summary"

    id: Mapped[int] = mapped_column(primary_key=True)
    # The KST date on which the periods of `StatShare` end.
    period_end_date: Mapped[datetime.date]
    company_count: Mapped[int] = mapped_column(server_default="0")
    rra_company_count: Mapped[int] = mapped_column(server_default="0")
    kc_company_count: Mapped[int] = mapped_column(server_default="0")
