"""Client for SafetyKorea's open API."""

from collections.abc import Mapping
from datetime import date

import httpx

from certradar.domain.enums import Source
from certradar.domain.periods import Clock, DateRange, get_kst_date
from certradar.domain.records import SourceRecall, SourceRecord
from certradar.sources.details import merge_detail
from certradar.sources.errors import SourceRefusedError
from certradar.sources.kc.envelope import BAD_KEY_CAUSE
from certradar.sources.kc.parsers import (
    DateKey,
    parse_certification_detail,
    parse_certification_list,
    parse_recall_list,
)
from certradar.sources.results import FetchResult, RejectedRow, concatenate_results
from certradar.sources.transport import AgencyTransport

KC_BASE_URL = "https://www.safetykorea.kr"


class KcClient:
    source = Source.KC
    slice_day_count = 1

    def __init__(
        self,
        http_client: httpx.Client,
        *,
        api_key: str,
        clock: Clock,
        base_url: str = KC_BASE_URL,
        request_interval_seconds: float = 0.2,
        timeout_seconds: float = 60,
    ) -> None:
        self._api_key = api_key.strip()
        self._clock = clock
        self._timeout_seconds = timeout_seconds
        self._transport = AgencyTransport(
            source=self.source,
            http_client=http_client,
            url_prefix=f"{base_url.rstrip('/')}/openapi/api/",
            headers={"AuthKey": self._api_key},
            request_interval_seconds=request_interval_seconds,
            redirect_cause=BAD_KEY_CAUSE,
        )

    def list_certified(self, date_range: DateRange) -> FetchResult[SourceRecord]:
        return self._list_days(DateKey.CERT_DATE, date_range)

    def list_registered(self, date_range: DateRange) -> FetchResult[SourceRecord]:
        return self._list_days(DateKey.SIGN_DATE, date_range)

    def fetch_detail(self, listed_record: SourceRecord) -> SourceRecord | RejectedRow:
        cert_number = listed_record.cert_number
        body = self._fetch_body("cert/certificationDetail.json", {"certNum": cert_number})
        detail = parse_certification_detail(body, cert_number, self._get_today())
        return merge_detail(listed_record, detail)

    def list_recalls(self) -> FetchResult[SourceRecall]:
        """List every domestic recall. The API has no date filter for them."""
        parameters = {"conditionKey": "all", "conditionValue": "all"}
        body = self._fetch_body("recall/recallList.json", parameters)
        return parse_recall_list(body, self._get_today())

    def _list_days(self, date_key: DateKey, date_range: DateRange) -> FetchResult[SourceRecord]:
        days = date_range.list_days()
        return concatenate_results([self._list_day(date_key, day) for day in days])

    def _list_day(self, date_key: DateKey, day: date) -> FetchResult[SourceRecord]:
        parameters = {"conditionKey": date_key.value, "conditionValue": f"{day:%Y%m%d}"}
        body = self._fetch_body("cert/certificationList.json", parameters)
        return parse_certification_list(body, date_key, day, self._get_today())

    def _fetch_body(self, path: str, parameters: Mapping[str, str]) -> bytes:
        # httpx would refuse such a header too, in an error that quotes the key.
        if not (self._api_key.isascii() and self._api_key.isprintable()):
            raise SourceRefusedError("KC_API_KEY contains a character that is not printable ASCII")
        return self._transport.fetch_body("GET", path, parameters, self._timeout_seconds)

    def _get_today(self) -> date:
        return get_kst_date(self._clock())
