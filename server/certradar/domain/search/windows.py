"""Date windows, which let an unordered index return the newest matches first."""

from datetime import date

from more_itertools import split_into

from certradar.domain.months import list_months
from certradar.domain.periods import DateRange
from certradar.domain.search.token_query import build_tag_query

# A frequent term fills its page in the first, small window. A rare one needs few, large windows.
_WINDOW_MONTH_COUNTS = (1, 2, 4, 8, None)


def list_window_queries(date_range: DateRange) -> list[str]:
    """Cover `date_range` newest first: its last two years in runs of months, then year by year."""
    start, end = date_range.start, date_range.end
    if start > end:
        return []
    first_monthly_year = max(start.year, end.year - 1)
    months = list_months(max(start, date(first_monthly_year, 1, 1)), end)
    years = range(start.year, first_monthly_year)
    windows = [
        *split_into(reversed(months), _WINDOW_MONTH_COUNTS),
        *([str(year)] for year in reversed(years)),
    ]
    return [build_tag_query(window) for window in windows if window]
