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

    A text that is no date is left out. Raises `ImportFileError` when no order fits every date,
    or when several fit and disagree.
    """
    readings = [_parse_dates(locations_by_text, order) for order in _PATTERNS_BY_ORDER]
    valid_texts = [
        {text for text, day in reading.items() if MIN_DATE <= day <= today} for reading in readings
    ]
    most_valid_texts = max(valid_texts, key=len)
    best_readings = [
        reading
        for reading, texts in zip(readings, valid_texts, strict=True)
        if texts == most_valid_texts
    ]
    for text, location in locations_by_text.items():
        if text in most_valid_texts:
            _check_unambiguous(text, location, {reading[text] for reading in best_readings})
        elif any(text in texts for texts in valid_texts):
            raise ImportFileError(
                f"the date {text!r} in {location} is in another order than the other dates; "
                f"{_ADVICE}"
            )
    return best_readings[0]


def _check_unambiguous(text: str, location: str, days: set[date]) -> None:
    if len(days) > 1:
        alternatives = " or ".join(map(str, sorted(days)))
        raise ImportFileError(
            f"the date {text!r} in {location} is ambiguous ({alternatives}); {_ADVICE}"
        )


def _parse_dates(texts: Iterable[str], order: str) -> dict[str, date]:
    return {text: day for text in texts if (day := _parse_date(text, order))}


def _parse_date(text: str, order: str) -> date | None:
    date_text = _TIME_OF_DAY.sub("", text.strip())
    if day := parse_iso_date(date_text):
        return day
    if serial_match := _SERIAL_NUMBER.fullmatch(date_text):
        return _SERIAL_NUMBER_EPOCH + timedelta(days=int(serial_match[1]))
    date_parts = " ".join(_DATE_PART.findall(date_text))
    for pattern in (*_UNAMBIGUOUS_PATTERNS, *_PATTERNS_BY_ORDER[order]):
        with suppress(ValueError):
            return date(*time.strptime(date_parts, pattern)[:3])
    return None
