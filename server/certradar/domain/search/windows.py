"""Date windows, which let an unordered index return the newest matches first."""

from datetime import date

from more_itertools import split_into

from certradar.domain.months import format_month, list_months
from certradar.domain.periods import DateRange
from certradar.domain.search.token_query import build_tag_term
from certradar.domain.search.tokens import DISCOVERY_PREFIX

# A window's matches are all read and sorted, so the first windows that have any must be small.
_WINDOW_MONTH_COUNTS = (1, 1, 3, None)
_SAMPLE_YEAR_INTERVAL = 3


def list_windows(date_range: DateRange, newest_match_year: int) -> list[str]:
    """Cover `date_range` newest first, for matches that end in about `newest_match_year`.

    That year and its two neighbours are split into runs of months. The later years are one window,
    and each earlier year is another.
    """
    start, end = date_range.start, date_range.end
    years = _list_years(date_range)
    windows = [[str(year) for year in years if year > newest_match_year + 1]]
    for year in years:
        if abs(year - newest_match_year) <= 1:
            months = list_months(max(start, date(year, 1, 1)), min(end, date(year, 12, 31)))
            windows += split_into(reversed(months), _WINDOW_MONTH_COUNTS)
    windows += [[str(year)] for year in years if year < newest_match_year - 1]
    return [build_tag_term(window) for window in windows if window]


def list_sample_windows(date_range: DateRange) -> list[str]:
    """Return the last month of `date_range`, then that month of every third year before it."""
    months = _list_yearly_months(date_range)[::_SAMPLE_YEAR_INTERVAL]
    return [build_tag_term(window) for window in (months[:1], months[1:]) if window]


def list_yearly_month_windows(date_range: DateRange) -> list[str]:
    """Return one month of each year of `date_range`, newest first."""
    return [build_tag_term([month]) for month in _list_yearly_months(date_range)]


def build_year_window(date_range: DateRange) -> str:
    return build_tag_term(map(str, _list_years(date_range)))


def list_discovery_windows(discovery_range: DateRange) -> list[str]:
    """Cover the records discovered in `discovery_range`. They have any date, so one window does."""
    months = list_months(discovery_range.start, discovery_range.end)
    return [build_tag_term(DISCOVERY_PREFIX + month for month in months)] if months else []


def _list_years(date_range: DateRange) -> range:
    start, end = date_range.start, date_range.end
    return range(end.year, start.year - 1, -1) if start <= end else range(0)


def _list_yearly_months(date_range: DateRange) -> list[str]:
    return [format_month(date(year, date_range.end.month, 1)) for year in _list_years(date_range)]
