"""Divides a run's dates into the slices that one list request covers."""

from collections.abc import Sequence
from datetime import date

from more_itertools import chunked, consecutive_groups

from certradar.domain.periods import DateRange


def list_uncovered_days(date_range: DateRange, covered_ranges: Sequence[DateRange]) -> list[date]:
    covered_ordinals: set[int] = set()
    for covered in covered_ranges:
        covered_ordinals.update(range(covered.start.toordinal(), covered.end.toordinal() + 1))
    return [day for day in date_range.list_days() if day.toordinal() not in covered_ordinals]


def split_date_range(
    date_range: DateRange, max_day_count: int, skipped_ranges: Sequence[DateRange] = ()
) -> list[DateRange]:
    """Return slices of at most `max_day_count` days, oldest first, without `skipped_ranges`."""
    days = list_uncovered_days(date_range, skipped_ranges)
    return [
        DateRange(slice_days[0], slice_days[-1])
        for consecutive_days in consecutive_groups(days, ordering=date.toordinal)
        for slice_days in chunked(consecutive_days, max_day_count)
    ]
