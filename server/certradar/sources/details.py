"""What both clients do with a detail reply, and with a detail request that fails."""

from collections.abc import Callable
from dataclasses import dataclass, field, replace

from certradar.domain.enums import Source
from certradar.domain.merge import fill_omitted_values
from certradar.domain.records import SourceRecord
from certradar.sources.errors import SourceFormatError, SourceUnavailableError
from certradar.sources.results import RejectedRow

MAX_CONSECUTIVE_ERROR_COUNT = 3

Detail = SourceRecord | RejectedRow


def merge_detail(listed_record: SourceRecord, detail: Detail) -> Detail:
    """Complete `detail` with the values that only `listed_record` has."""
    if isinstance(detail, RejectedRow):
        return detail
    if detail.cert_number != listed_record.cert_number:
        return RejectedRow(
            f"detail {listed_record.cert_number}",
            f"the reply describes another cert_number, {detail.cert_number}",
        )
    # A number can be listed again under a later date while its detail describes the first entry.
    # The list row then has the current values, but only KC lists them uncut.
    if detail.source is Source.KC and detail.cert_date < listed_record.cert_date:
        return replace(fill_omitted_values(listed_record, detail), origin=detail.origin)
    cert_date = max(listed_record.cert_date, detail.cert_date)
    return replace(fill_omitted_values(detail, listed_record), cert_date=cert_date)


@dataclass
class DetailCircuitBreaker:
    """Rejects a detail whose request fails, so that one such number cannot fail every run.

    Consecutive errors are raised, unless `is_route_working` shows that other numbers succeed.
    """

    is_route_working: Callable[[], bool] | None = None
    _error_count: int = field(default=0, init=False)

    def send_request(self, location: str, fetch_detail: Callable[[], Detail]) -> Detail:
        try:
            detail = fetch_detail()
        except (SourceFormatError, SourceUnavailableError) as error:
            self._error_count += 1
            if self._error_count == MAX_CONSECUTIVE_ERROR_COUNT:
                if not (self.is_route_working and self.is_route_working()):
                    raise
                self._error_count = 0
            return RejectedRow(location, str(error))
        self._error_count = 0
        return detail
