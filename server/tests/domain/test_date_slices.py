from datetime import date

from certradar.domain.date_slices import list_uncovered_days, split_date_range
from tests.builders import build_january_range


def test_slices_cover_the_range_without_overlap():
    date_slices = split_date_range(build_january_range(1, 9), max_day_count=7)

    assert date_slices == [build_january_range(1, 7), build_january_range(8, 9)]


def test_slices_leave_out_skipped_days():
    skipped_ranges = [build_january_range(3, 5)]

    date_slices = split_date_range(build_january_range(1, 9), 7, skipped_ranges)

    assert date_slices == [build_january_range(1, 2), build_january_range(6, 9)]


def test_overlapping_and_adjacent_ranges_leave_no_day_uncovered():
    ranges = [build_january_range(7, 9), build_january_range(1, 6), build_january_range(2, 3)]

    assert list_uncovered_days(build_january_range(2, 9), ranges) == []


def test_day_between_two_ranges_is_uncovered():
    ranges = [build_january_range(1, 4), build_january_range(6, 9)]

    assert list_uncovered_days(build_january_range(2, 9), ranges) == [date(2027, 1, 5)]
