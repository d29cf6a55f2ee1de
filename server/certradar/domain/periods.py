"""The KST calendar and the period windows defined on it."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

KST = ZoneInfo("Asia/Seoul")

Clock = Callable[[], datetime]


class Period(StrEnum):
    ALL = "all"
    TODAY = "today"
    ONE_WEEK = "1w"
    ONE_MONTH = "1m"
    THREE_MONTHS = "3m"


_DAY_COUNTS = {Period.TODAY: 1, Period.ONE_WEEK: 7, Period.ONE_MONTH: 30, Period.THREE_MONTHS: 90}


@dataclass(frozen=True, slots=True)
class DateRange:
    """The days from `start` through `end`, both inclusive."""

    start: date
    end: date

    def __contains__(self, day: date) -> bool:
        return self.start <= day <= self.end

    @property
    def day_count(self) -> int:
        return (self.end - self.start).days + 1

    def list_days(self) -> list[date]:
        return [self.start + timedelta(days=offset) for offset in range(self.day_count)]


ALL_DATES = DateRange(date.min, date.max)
NO_DATES = DateRange(date.max, date.min)


def get_current_time() -> datetime:
    """The system clock. Entry points pass it down as a `Clock`."""
    return datetime.now(UTC)


def get_kst_date(timestamp: datetime) -> date:
    return timestamp.astimezone(KST).date()


def get_period_range(period: Period, today: date) -> DateRange:
    """Return the window of `period`, which counts `today`. `Period.ALL` holds every date."""
    if period is Period.ALL:
        return ALL_DATES
    return DateRange(today - timedelta(days=_DAY_COUNTS[period] - 1), today)


def get_previous_range(date_range: DateRange) -> DateRange:
    """Return the range of equal length that ends the day before `date_range` starts."""
    length = timedelta(days=date_range.day_count)
    return DateRange(date_range.start - length, date_range.end - length)
