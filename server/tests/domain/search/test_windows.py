import re
from datetime import date

from hypothesis import given
from hypothesis import strategies as st
from more_itertools import flatten

from certradar.domain.periods import DateRange
from certradar.domain.search.windows import list_windows


def list_periods(start, end, newest_match_year):
    """Return the months, or the years, of each window."""
    windows = list_windows(DateRange(start, end), newest_match_year)
    return [re.findall(r"'-(.+?)'", window) for window in windows]


def test_windows_grow_from_the_newest_month():
    assert list_periods(date(2024, 6, 1), date(2027, 2, 10), newest_match_year=2027) == [
        ["2027-02"],
        ["2027-01"],
        ["2026-12"],
        ["2026-11"],
        ["2026-10", "2026-09", "2026-08"],
        [f"2026-0{month}" for month in range(7, 0, -1)],
        ["2025"],
        ["2024"],
    ]


def test_years_long_after_the_newest_match_are_one_window():
    periods = list_periods(date(2015, 1, 1), date(2027, 2, 10), newest_match_year=2023)

    assert periods[:2] == [["2027", "2026", "2025"], ["2024-12"]]


@given(
    dates=st.lists(st.dates(date(2015, 1, 1), date(2027, 12, 31)), min_size=3, max_size=3),
    newest_match_year=st.integers(2015, 2027),
)
def test_each_day_of_the_range_is_in_exactly_one_window(dates, newest_match_year):
    start, day, end = sorted(dates)

    periods = flatten(list_periods(start, end, newest_match_year))

    assert sum(day.isoformat().startswith(period) for period in periods) == 1


def test_empty_range_has_no_windows():
    assert list_periods(date(2026, 5, 2), date(2026, 5, 1), newest_match_year=2026) == []
