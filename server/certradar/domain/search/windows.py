"""Date windows, which let an unordered index return the newest matches first."""

from datetime import date

from more_itertools import split_into

from certradar.domain.periods import DateRange
from certradar.domain.search.token_query import build_any_token_query
from certradar.domain.search.tokens import build_month_tag, build_tag

# A frequent term fills its page in the first small window. A rare one needs few, large windows.
_WINDOW_MONTH_COUNTS = (1, 2, 4, 8, None)


def list_window_queries(date_range: DateRange) -> list[str]:
    """Cover `date_range` newest first: its last two years in runs of months, then year by year."""
    first_monthly_year = max(date_range.start.year, date_range.end.year - 1)
    month_tags = [
        build_month_tag(date(year, month, 1))
        for year in range(date_range.end.year, first_monthly_year - 1, -1)
        for month in range(12, 0, -1)
        if date_range.start.replace(day=1) <= date(year, month, 1) <= date_range.end
    ]
    years = range(first_monthly_year - 1, date_range.start.year - 1, -1)
    windows = [
        *split_into(month_tags, _WINDOW_MONTH_COUNTS),
        *([build_tag(year)] for year in years),
    ]
    return [build_any_token_query(tags) for tags in windows if tags]
