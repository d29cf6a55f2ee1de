from datetime import date

from certradar.domain.date_slices import split_date_range
from certradar.domain.periods import DateRange


def build_january_range(first_day, last_day):
    return DateRange(date(2027, 1, first_day), date(2027, 1, last_day))


def test_slices_cover_the_range_without_overlap():
    date_slices = split_date_range(build_january_range(1, 9), max_day_count=7)

    assert date_slices == [build_january_range(1, 7), build_january_range(8, 9)]


def test_slices_leave_out_skipped_days():
    skipped_ranges = [build_january_range(3, 5)]

    date_slices = split_date_range(build_january_range(1, 9), 7, skipped_ranges)

    assert date_slices == [build_january_range(1, 2), build_january_range(6, 9)]
