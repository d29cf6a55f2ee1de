"""Checks with a few requests, and no writes, that an agency answers in the expected format."""

from calendar import FRIDAY
from collections.abc import Callable, Iterator
from datetime import date, timedelta
from itertools import count

import httpx

from certradar.collector.clients import ClientFactory
from certradar.domain.periods import DateRange
from certradar.domain.records import SourceRecord
from certradar.sources.errors import SourceFormatError
from certradar.sources.kc.client import KcClient
from certradar.sources.protocol import SourceClient
from certradar.sources.results import FetchResult, RecordT, RejectedRow

SAMPLE_DAY_COUNT = 3
MAX_REQUEST_COUNT = 8


def check_source(create_client: ClientFactory, today: date) -> Iterator[str]:
    """Yield a line for each call that works. Raises `SourceError` at the first that does not."""
    with httpx.Client(event_hooks={"request": [_create_request_limit()]}) as http_client:
        client = create_client(http_client)
        day, listing = _find_records(client, today)
        yield _describe_listing(f"list of {day}", listing)

        record = listing.records[0]
        detail = client.fetch_detail(record)
        if isinstance(detail, RejectedRow):
            raise SourceFormatError(str(detail))
        yield f"detail of {detail.cert_number}"

        if isinstance(client, KcClient):
            certified = client.list_certified(DateRange(record.cert_date, record.cert_date))
            yield _describe_listing(f"list by certDate of {record.cert_date}", certified)
            yield _describe_listing("recall list", client.list_recalls())


def _find_records(client: SourceClient, today: date) -> tuple[date, FetchResult[SourceRecord]]:
    # The sample days are a week apart, because a public holiday has no records.
    yesterday = today - timedelta(days=1)
    last_weekday = yesterday - timedelta(days=max(yesterday.weekday() - FRIDAY, 0))
    days = [last_weekday - timedelta(weeks=offset) for offset in range(SAMPLE_DAY_COUNT)]
    for day in days:
        listing = client.list_registered(DateRange(day, day))
        if listing.records:
            return day, listing
    raise SourceFormatError(f"The lists of the weekdays {', '.join(map(str, days))} are all empty")


def _describe_listing(name: str, listing: FetchResult[RecordT]) -> str:
    if not listing.records:
        raise SourceFormatError(f"The {name} is empty")
    description = f"{name}: {len(listing.records):,} valid"
    if not listing.rejected_rows:
        return description
    return f"{description}, {len(listing.rejected_rows):,} rejected ({listing.rejected_rows[0]})"


def _create_request_limit() -> Callable[[httpx.Request], None]:
    """Return a hook that stops RRA's HTML fallback, which makes a request per record."""
    request_numbers = count(1)

    def check_request_count(request: httpx.Request) -> None:
        if next(request_numbers) > MAX_REQUEST_COUNT:
            raise SourceFormatError(
                f"Stopped after {MAX_REQUEST_COUNT} requests: the CSV row count differs from the "
                "HTML list's total, so collection uses the slower HTML list"
            )

    return check_request_count
