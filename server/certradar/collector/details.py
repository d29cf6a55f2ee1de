"""Completes listed records with their details, and stores them in batches."""

from collections.abc import Iterator, Sequence
from functools import partial

from more_itertools import chunked

from certradar.collector.progress import track_progress
from certradar.collector.run_state import RunRecorder
from certradar.database.source_records import find_record_with_detail, load_stored_records
from certradar.domain.details import needs_detail
from certradar.domain.enums import RunKind
from certradar.domain.records import SourceRecord
from certradar.sources.details import DetailCircuitBreaker
from certradar.sources.protocol import SourceClient
from certradar.sources.results import FetchResult, RejectedRow

# At one request a second, a failure discards less than two minutes of requests.
DETAIL_BATCH_SIZE = 100


def store_with_details(
    recorder: RunRecorder, client: SourceClient, listing: FetchResult[SourceRecord], kind: RunKind
) -> None:
    """Store `listing`, with the detail in place of each new or changed record."""
    recorder.report_rejected_rows(listing.rejected_rows)
    cert_numbers = [record.cert_number for record in listing.records]
    with recorder.session_factory() as session:
        stored_records = load_stored_records(session, client.source, cert_numbers)

    complete_records, incomplete_records = [], []
    for record in listing.records:
        if needs_detail(record, stored_records.get(record.cert_number)):
            incomplete_records.append(record)
        else:
            complete_records.append(record)

    if complete_records:
        recorder.store_records(complete_records, kind)
    store_details(recorder, client, incomplete_records, kind)


def store_details(
    recorder: RunRecorder, client: SourceClient, records: Sequence[SourceRecord], kind: RunKind
) -> None:
    """Fetch and store the detail of each record. One without a valid detail is stored as listed."""
    for batch in chunked(_fetch_details(recorder, client, records), DETAIL_BATCH_SIZE):
        recorder.store_records(batch, kind)


def _fetch_details(
    recorder: RunRecorder, client: SourceClient, records: Sequence[SourceRecord]
) -> Iterator[SourceRecord]:
    circuit_breaker = DetailCircuitBreaker(partial(_is_detail_route_working, recorder, client))
    for record in track_progress(records, "Fetching details", recorder.report_progress):
        detail = circuit_breaker.send_request(
            f"detail {record.cert_number}", partial(client.fetch_detail, record)
        )
        if isinstance(detail, RejectedRow):
            recorder.report_rejected_rows([detail])
            yield record
        else:
            yield detail


def _is_detail_route_working(recorder: RunRecorder, client: SourceClient) -> bool:
    """Request a detail that was read before. Raises `SourceError` when that request fails too."""
    with recorder.session_factory() as session:
        record = find_record_with_detail(session, client.source)
    return record is not None and not isinstance(client.fetch_detail(record), RejectedRow)
