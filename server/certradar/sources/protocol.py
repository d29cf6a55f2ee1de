"""The interface that the collector uses for both agencies."""

from typing import Protocol

from certradar.domain.enums import Source
from certradar.domain.periods import DateRange
from certradar.domain.records import SourceRecord
from certradar.sources.results import FetchResult, RejectedRow


class SourceClient(Protocol):
    """Every method paces its requests and raises `SourceError` when a reply is unusable."""

    source: Source
    slice_day_count: int
    """The longest `date_range`, in days, that one list call should cover."""

    def list_certified(self, date_range: DateRange) -> FetchResult[SourceRecord]:
        """List the records whose certification date is in `date_range`."""

    def list_registered(self, date_range: DateRange) -> FetchResult[SourceRecord]:
        """List the records that the agency published in `date_range`."""

    def fetch_detail(self, listed_record: SourceRecord) -> SourceRecord | RejectedRow:
        """Return the detail of `listed_record`, completed with the values only the list has.

        The result is a `RejectedRow` when the agency has no valid detail for the number.
        """
