"""Date windows, which let an unordered index return the newest matches first."""

from datetime import MAXYEAR, date

from more_itertools import chunked, split_into

from certradar.domain.months import format_month, list_months
from certradar.domain.periods import DateRange
from certradar.domain.search.token_query import build_tag_query

# A frequent term fills its page in the first, small window. A rare one needs few, large windows.
_WINDOW_MONTH_COUNTS = (1, 3, None)
_MONTHLY_YEAR_COUNT = 2


def list_window_queries(date_range: DateRange) -> list[str]:
    """Cover `date_range` newest first: its last two years in runs of months, then year by year."""
    start, end = date_range.start, date_range.end
    years = range(end.year, start.year - 1, -1) if start <= end else range(0)
    windows: list[list[str]] = []
    for year in years[:_MONTHLY_YEAR_COUNT]:
        months = list_months(max(start, date(year, 1, 1)), min(end, date(year, 12, 31)))
        windows += split_into(reversed(months), _WINDOW_MONTH_COUNTS)
    windows += [[str(year)] for year in years[_MONTHLY_YEAR_COUNT:]]
    return [build_tag_query(window) for window in windows if window]


def list_probe_window_queries(date_range: DateRange) -> list[str]:
    """Cover `date_range` in fewer windows, for a statement that reads one match and sorts none."""
    years = map(str, range(date_range.end.year, date_range.start.year - 1, -1))
    windows = [[format_month(date_range.end)], *chunked(years, _MONTHLY_YEAR_COUNT)]
    return [build_tag_query(window) for window in windows]


def get_probe_window_limit(day: date) -> date:
    """Return the latest date that can be in the same probe window as `day`."""
    return date(min(day.year + _MONTHLY_YEAR_COUNT - 1, MAXYEAR), 12, 31)
