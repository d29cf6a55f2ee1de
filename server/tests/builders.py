"""The tests' fixed clock, and records with valid defaults."""

import itertools
from datetime import date, datetime

from certradar.domain.enums import RecordOrigin, Source
from certradar.domain.periods import KST, DateRange
from certradar.domain.records import SourceRecall, SourceRecord

NOW = datetime(2027, 1, 8, 16, 10, tzinfo=KST)
TODAY = NOW.date()

_serial_numbers = itertools.count(10_001)


class FakeClock:
    """A `Clock` that returns `now`, which a test can set."""

    def __init__(self, now=NOW):
        self.now = now

    def __call__(self):
        return self.now


def build_record(*, source=Source.KC, **values):
    """Return an active record dated TODAY, with a number of its own."""
    defaults = {
        "origin": RecordOrigin.DETAIL,
        "cert_number": f"ZU999999-{next(_serial_numbers)}",
        "cert_date": TODAY,
        "agency_status": "적합" if source is Source.KC else "적합등록",
    }
    return SourceRecord(source=source, **defaults | values)


def build_recall(**values):
    return SourceRecall(
        **{"recall_uid": str(next(_serial_numbers)), "publish_date": TODAY} | values
    )


def build_january_range(first_day, last_day):
    return DateRange(date(2027, 1, first_day), date(2027, 1, last_day))
