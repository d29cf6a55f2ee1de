"""Finds out how the matches of a selection are best read."""

from dataclasses import dataclass

from sqlalchemy.orm import Session

from certradar.database.search.scans import scan_token_index, scan_windows
from certradar.domain.periods import DateRange
from certradar.domain.search.selection import Selection
from certradar.domain.search.windows import (
    build_year_window,
    list_sample_windows,
    list_yearly_month_windows,
)

# The sample windows cover a 36th of the months, so this stands for about 300 matches or more.
SAMPLE_SIZE = 8
MAX_RARE_MATCH_COUNT = 600


@dataclass(frozen=True, slots=True)
class RareMatches:
    """Every match, newest first."""

    ids: tuple[str, ...]


@dataclass(frozen=True, slots=True)
class FrequentMatches:
    """Too many matches to read at once."""

    has_match_in_last_month: bool


Probe = RareMatches | FrequentMatches


def probe_matches(session: Session, selection: Selection, stored_range: DateRange) -> Probe:
    # One scan of the whole index is several times faster than a scan per window, but it cannot stop
    # early. The sample keeps frequent tokens away from it.
    date_range = selection.get_date_range(stored_range)
    sample = scan_windows(
        session, selection, list_sample_windows(date_range), SAMPLE_SIZE, is_ordered=False
    )
    if len(sample) < SAMPLE_SIZE:
        date_terms = [] if date_range == stored_range else [build_year_window(date_range)]
        ids = scan_token_index(session, selection, date_terms, MAX_RARE_MATCH_COUNT + 1)
        if len(ids) <= MAX_RARE_MATCH_COUNT:
            return RareMatches(tuple(ids))
    # The last month is the only one that is sampled in its year.
    sampled_years = {cert_date.year for cert_date in sample.values()}
    return FrequentMatches(has_match_in_last_month=date_range.end.year in sampled_years)


def estimate_newest_year(session: Session, selection: Selection, date_range: DateRange) -> int:
    """Return about the last year of `date_range` that has matches."""
    windows = list_yearly_month_windows(date_range)
    sample = scan_windows(session, selection, windows, limit=1, is_ordered=False)
    return max(sample.values(), default=date_range.end).year
