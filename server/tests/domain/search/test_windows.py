import re
from datetime import date

from hypothesis import given
from hypothesis import strategies as st

from certradar.domain.periods import DateRange
from certradar.domain.search.windows import list_window_queries


def list_windows(start, end):
    """Return the months, or the year, of each window."""
    return [re.findall(r"'-(.+?)'", query) for query in list_window_queries(DateRange(start, end))]


def test_windows_grow_from_the_newest_month_and_never_span_two_years():
    assert list_windows(date(2024, 6, 1), date(2027, 2, 10)) == [
        ["2027-02"],
        ["2027-01"],
        ["2026-12"],
        ["2026-11", "2026-10", "2026-09"],
        [f"2026-0{month}" for month in range(8, 0, -1)],
        ["2025"],
        ["2024"],
    ]


@given(st.lists(st.dates(date(2015, 1, 1), date(2027, 12, 31)), min_size=3, max_size=3))
def test_each_day_of_the_range_is_in_exactly_one_window(dates):
    start, day, end = sorted(dates)

    periods = [period for window in list_windows(start, end) for period in window]

    assert sum(day.isoformat().startswith(period) for period in periods) == 1


def test_empty_range_has_no_windows():
    assert list_windows(date(2026, 5, 2), date(2026, 5, 1)) == []
