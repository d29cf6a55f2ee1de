"""The periods for which statistics are kept counted."""

from datetime import date
from enum import StrEnum
from functools import lru_cache

from certradar.domain.periods import DateRange, Period, get_period_range, get_previous_range


class StatPeriod(StrEnum):
    ALL = "all"
    ONE_MONTH = "1m"
    THREE_MONTHS = "3m"
    PREVIOUS_ONE_MONTH = "previous_1m"
    PREVIOUS_THREE_MONTHS = "previous_3m"


PREVIOUS_PERIODS = {
    StatPeriod.ONE_MONTH: StatPeriod.PREVIOUS_ONE_MONTH,
    StatPeriod.THREE_MONTHS: StatPeriod.PREVIOUS_THREE_MONTHS,
}


def get_sliding_ranges(today: date) -> dict[StatPeriod, DateRange]:
    """Return the range of each period that moves with `today`."""
    ranges = {}
    for period, previous_period in PREVIOUS_PERIODS.items():
        ranges[period] = get_period_range(Period(period), today)
        ranges[previous_period] = get_previous_range(ranges[period])
    return ranges


@lru_cache(maxsize=10_000)
def list_stat_periods(cert_date: date, today: date) -> tuple[StatPeriod, ...]:
    """Return the periods that hold `cert_date`."""
    ranges = get_sliding_ranges(today)
    return (StatPeriod.ALL, *(period for period in ranges if cert_date in ranges[period]))


def list_reassigned_dates(old_today: date, new_today: date) -> list[date]:
    """Return the dates whose periods differ between `old_today` and `new_today`."""
    dates = {
        day
        for today in (old_today, new_today)
        for date_range in get_sliding_ranges(today).values()
        for day in date_range.list_days()
    }
    return sorted(
        day
        for day in dates
        if list_stat_periods(day, old_today) != list_stat_periods(day, new_today)
    )
