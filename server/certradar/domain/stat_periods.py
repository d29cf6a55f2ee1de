"""The periods for which statistics are kept counted."""

from datetime import date
from enum import StrEnum

from certradar.domain.periods import (
    ALL_DATES,
    DateRange,
    Period,
    get_period_range,
    get_previous_range,
)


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


def get_stat_ranges(today: date) -> dict[StatPeriod, DateRange]:
    return {StatPeriod.ALL: ALL_DATES, **get_sliding_ranges(today)}


def get_sliding_ranges(today: date) -> dict[StatPeriod, DateRange]:
    """Return the range of each period that moves with `today`."""
    ranges = {}
    for period, previous_period in PREVIOUS_PERIODS.items():
        ranges[period] = get_period_range(Period(period), today)
        ranges[previous_period] = get_previous_range(ranges[period])
    return ranges


def list_reassigned_dates(old_today: date, new_today: date) -> list[date]:
    """Return the dates whose periods differ between `old_today` and `new_today`."""
    old_ranges, new_ranges = get_sliding_ranges(old_today), get_sliding_ranges(new_today)
    dates: set[date] = set()
    for period in old_ranges:
        dates |= set(old_ranges[period].list_days()) ^ set(new_ranges[period].list_days())
    return sorted(dates)
