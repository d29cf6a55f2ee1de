"""Registrations over time, and change against the previous period."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, timedelta

from certradar.domain.enums import Category, TrendInterval
from certradar.domain.periods import DateRange
from certradar.domain.shares import calculate_percent
from certradar.domain.stat_periods import StatPeriod

GROWING_CATEGORY_COUNT = 3
TREND_INTERVALS = {
    StatPeriod.ALL: TrendInterval.YEAR,
    StatPeriod.ONE_MONTH: TrendInterval.DAY,
    StatPeriod.THREE_MONTHS: TrendInterval.WEEK,
}


@dataclass(frozen=True, slots=True)
class CategoryGrowth:
    key: str
    count: int
    previous_count: int

    @property
    def gain(self) -> int:
        return self.count - self.previous_count

    @property
    def change_percent(self) -> float | None:
        return calculate_change_percent(self.count, self.previous_count)


def list_trend_buckets(date_range: DateRange, interval: TrendInterval) -> list[DateRange]:
    """Split `date_range`, oldest first. Weeks count back from its end, so the last is whole."""
    start, end = date_range.start, date_range.end
    if interval is TrendInterval.YEAR:
        bounds = [
            (date(year, 1, 1), date(year, 12, 31)) for year in range(start.year, end.year + 1)
        ]
    else:
        day_count = 7 if interval is TrendInterval.WEEK else 1
        offsets = reversed(range(0, date_range.day_count, day_count))
        bounds = [
            (end - timedelta(offset + day_count - 1), end - timedelta(offset)) for offset in offsets
        ]
    return [DateRange(max(first, start), min(last, end)) for first, last in bounds]


def calculate_change_percent(count: int, previous_count: int) -> float | None:
    return calculate_percent(count - previous_count, previous_count) if previous_count else None


def list_growing_categories(
    counts: Mapping[str, int], previous_counts: Mapping[str, int]
) -> list[CategoryGrowth]:
    """Rank by records gained: by percentage, a category that went from 1 to 3 would lead."""
    changes = [
        CategoryGrowth(key, count, previous_counts.get(key, 0)) for key, count in counts.items()
    ]
    growing = [change for change in changes if change.gain > 0 and change.key != Category.OTHER]
    return sorted(growing, key=lambda change: (-change.gain, change.key))[:GROWING_CATEGORY_COUNT]
