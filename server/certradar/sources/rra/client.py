"""Client for the conformity record search on RRA's website."""

from dataclasses import replace
from datetime import date
from functools import partial

import httpx

from certradar.domain.enums import Source
from certradar.domain.periods import Clock, DateRange, get_kst_date
from certradar.domain.records import SourceRecord
from certradar.sources.details import DetailCircuitBreaker, merge_detail
from certradar.sources.errors import SourceFormatError
from certradar.sources.replies import build_fetch_result, reject_rows_outside_range
from certradar.sources.results import FetchResult, RejectedRow, concatenate_results
from certradar.sources.rows import RawRow
from certradar.sources.rra.csv_list import parse_csv_list
from certradar.sources.rra.pages import ListPage, parse_detail_page, parse_list_page
from certradar.sources.transport import AgencyTransport

RRA_BASE_URL = "https://www.rra.go.kr"
RRA_REQUEST_INTERVAL_SECONDS = 1.0

# The site returns zero rows and no error when `category` is left out, so all fields are sent.
_UNUSED_SEARCH_FIELDS = ("category", "firm", "equip", "model_no", "app_no", "maker", "nation")


class RraClient:
    source = Source.RRA
    slice_day_count = 7

    def __init__(
        self,
        http_client: httpx.Client,
        *,
        clock: Clock,
        base_url: str = RRA_BASE_URL,
        request_interval_seconds: float = RRA_REQUEST_INTERVAL_SECONDS,
        list_timeout_seconds: float = 90,
        detail_timeout_seconds: float = 30,
    ) -> None:
        self._clock = clock
        self._list_timeout_seconds = list_timeout_seconds
        self._detail_timeout_seconds = detail_timeout_seconds
        url_prefix = f"{base_url.rstrip('/')}/ko/license/"
        self._transport = AgencyTransport(
            source=self.source,
            http_client=http_client,
            url_prefix=url_prefix,
            headers={"Referer": f"{url_prefix}A_c_search.do"},
            request_interval_seconds=request_interval_seconds,
            redirect_cause="the page has moved or the request was refused",
        )

    def list_certified(self, date_range: DateRange) -> FetchResult[SourceRecord]:
        """Read the CSV list, and also the HTML list of each day on which their counts differ."""
        body = self._transport.fetch_body(
            "POST", "csv_down.do", _build_search_fields(date_range), self._list_timeout_seconds
        )
        csv_result = parse_csv_list(body, date_range, self._get_today())
        first_page = self._fetch_list_page(date_range, page_number=1)
        if csv_result.row_count == first_page.total_count:
            return csv_result
        if date_range.day_count == 1:
            return self._read_html_list(date_range, first_page, csv_result.records)
        # The HTML route costs a request per record, so the days are compared one by one first.
        days = date_range.list_days()
        return concatenate_results([self.list_certified(DateRange(day, day)) for day in days])

    def list_registered(self, date_range: DateRange) -> FetchResult[SourceRecord]:
        """RRA publishes no registration date, so this lists by certification date."""
        return self.list_certified(date_range)

    def fetch_detail(self, listed_record: SourceRecord) -> SourceRecord | RejectedRow:
        detail = self._fetch_detail_page("A_b_popup_keyno.do", "key_no", listed_record.cert_number)
        return merge_detail(listed_record, detail)

    def _read_html_list(
        self, date_range: DateRange, first_page: ListPage, csv_records: list[SourceRecord]
    ) -> FetchResult[SourceRecord]:
        circuit_breaker = DetailCircuitBreaker()
        details = [
            circuit_breaker.send_request(row.location, partial(self._fetch_linked_detail, row))
            for row in self._fetch_all_list_rows(date_range, first_page)
        ]
        result = build_fetch_result(details, "RRA HTML list")
        # Either list may be incomplete: pages overlap when the order changes between requests.
        html_numbers = {record.cert_number for record in result.records}
        result.records.extend(
            record for record in csv_records if record.cert_number not in html_numbers
        )
        if result.row_count < first_page.total_count:
            raise SourceFormatError(
                f"RRA lists for {date_range.start} are truncated: "
                f"CSV and HTML together hold {result.row_count} of {first_page.total_count} rows"
            )
        return result

    def _fetch_list_page(self, date_range: DateRange, page_number: int) -> ListPage:
        parameters = _build_search_fields(date_range) | {"cpage": str(page_number)}
        body = self._transport.fetch_body(
            "GET", "A_c_search_view.do", parameters, self._list_timeout_seconds
        )
        page = parse_list_page(body)
        # A page that ignores the dates would start a crawl of the whole register.
        reject_rows_outside_range(page.rows, "cert_date", date_range, "RRA list page")
        return page

    def _fetch_all_list_rows(self, date_range: DateRange, first_page: ListPage) -> list[RawRow]:
        rows_by_location = {row.location: row for row in first_page.rows}
        page_number = 1
        while len(rows_by_location) < first_page.total_count:
            page_number += 1
            page = self._fetch_list_page(date_range, page_number)
            if all(row.location in rows_by_location for row in page.rows):
                break
            rows_by_location |= {row.location: row for row in page.rows}
        return list(rows_by_location.values())

    def _fetch_linked_detail(self, row: RawRow) -> SourceRecord | RejectedRow:
        detail = self._fetch_detail_page("A_b_popup.do", "app_no", row.get_raw_text("app_no"))
        if isinstance(detail, RejectedRow):
            return detail
        return replace(detail, agency_status=row.get_text("agency_status"))

    def _fetch_detail_page(
        self, path: str, parameter_name: str, number: str
    ) -> SourceRecord | RejectedRow:
        body = self._transport.fetch_body(
            "GET", path, {parameter_name: number}, self._detail_timeout_seconds
        )
        return parse_detail_page(body, f"detail {number}", self._get_today())

    def _get_today(self) -> date:
        return get_kst_date(self._clock())


def _build_search_fields(date_range: DateRange) -> dict[str, str]:
    dates = {"fromdate": f"{date_range.start:%Y%m%d}", "todate": f"{date_range.end:%Y%m%d}"}
    return dict.fromkeys(_UNUSED_SEARCH_FIELDS, "") | dates
