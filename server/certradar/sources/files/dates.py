"""Dates in the spellings that spreadsheets write. The order of day and month is never guessed."""

import re
import time
from collections.abc import Iterable, Mapping
from contextlib import suppress
from datetime import date, timedelta

from certradar.sources.errors import ImportFileError
from certradar.sources.rows import MIN_DATE, parse_iso_date

_UNAMBIGUOUS_PATTERNS = ("%Y %m %d", "%Y %b %d", "%d %b %Y", "%d %b %y", "%b %d %Y", "%b %d %y")
_PATTERNS_BY_ORDER = {
    "year-month-day": ("%y %m %d",),
    "month-day-year": ("%m %d %Y", "%m %d %y"),
    "day-month-year": ("%d %m %Y", "%d %m %y"),
}
_TIME_OF_DAY = re.compile(r"[T\s]\d{1,2}:\d\d.*")
_DATE_PART = re.compile(r"\d+|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec", re.IGNORECASE)
_SERIAL_NUMBER = re.compile(r"(\d{5})(?:[.,]\d+)?")
_SERIAL_NUMBER_EPOCH = date(1899, 12, 30)
_ADVICE = "format the date column as yyyy-mm-dd and save the file again"


def resolve_dates(locations_by_text: Mapping[str, str], today: date) -> dict[str, date]:
    """Parse a file's distinct date texts under the one order that fits all of them.

    A text that is no possible date is left out. Raises `ImportFileError` when no order fits
    every date, or when several fit and disagree.
    """
    candidates = [_parse_dates(locations_by_text, order, today) for order in _PATTERNS_BY_ORDER]
    best_candidate = max(candidates, key=len)
    tied_candidates = [
        candidate for candidate in candidates if candidate.keys() == best_candidate.keys()
    ]
    for text, location in locations_by_text.items():
        subject = f"the date {text!r} in {location}"
        if text not in best_candidate and any(text in candidate for candidate in candidates):
            raise ImportFileError(f"{subject} is in another order than the other dates; {_ADVICE}")
        days = sorted({str(candidate[text]) for candidate in tied_candidates if text in candidate})
        if len(days) > 1:
            raise ImportFileError(f"{subject} is ambiguous ({' or '.join(days)}); {_ADVICE}")
    return best_candidate


def _parse_dates(texts: Iterable[str], order: str, today: date) -> dict[str, date]:
    # A date in an impossible year does not count for `order`: "31/07/20" is not a day in 2031.
    return {
        text: day
        for text in texts
        if (day := _parse_date(text, order)) and MIN_DATE.year <= day.year <= today.year
    }


def _parse_date(text: str, order: str) -> date | None:
    date_text = _TIME_OF_DAY.sub("", text.strip())
    if day := parse_iso_date(date_text):
        return day
    if serial_match := _SERIAL_NUMBER.fullmatch(date_text):
        return _SERIAL_NUMBER_EPOCH + timedelta(days=int(serial_match[1]))
    date_parts = _DATE_PART.findall(date_text)
    if len(date_parts) != 3:
        return None
    for pattern in (*_UNAMBIGUOUS_PATTERNS, *_PATTERNS_BY_ORDER[order]):
        with suppress(ValueError):
            return date(*time.strptime(" ".join(date_parts), pattern)[:3])
    return None
