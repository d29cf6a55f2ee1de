from datetime import date

import httpx
import pytest

from certradar.domain.enums import RecordOrigin, Source
from certradar.domain.periods import DateRange
from certradar.sources.errors import SourceFormatError, SourceUnavailableError
from dev.stand_in import Fault
from dev.stand_in.register import Entry
from dev.stand_in.rra_pages import render_csv, render_detail_page, render_list_page
from tests.builders import TODAY, build_january_range, build_record


def build_entries(count, cert_date=TODAY):
    return [
        Entry(
            build_record(source=Source.RRA, cert_number=f"A-{uid}", cert_date=cert_date), uid, TODAY
        )
        for uid in range(count)
    ]


@pytest.fixture
def list_today(create_client):
    """List a day whose HTML total counts `entries`. By default its CSV is empty."""

    def list_today(entries, *, csv_entries=(), page_number=None, failing_uids=()):
        def handle_request(request):
            parameters = request.url.params
            if request.method == "POST":
                return httpx.Response(200, content=render_csv(csv_entries).encode("cp949"))
            if "cpage" in parameters:
                page = render_list_page(entries, page_number or int(parameters["cpage"]))
                return httpx.Response(200, content=page.encode("cp949"))
            uid = int(parameters["app_no"])
            return httpx.Response(
                500 if uid in failing_uids else 200, text=render_detail_page(entries[uid])
            )

        return create_client(Source.RRA, handle_request).list_certified(DateRange(TODAY, TODAY))

    return list_today


def test_csv_request_sends_all_nine_search_fields(stand_in, create_client):
    create_client(Source.RRA).list_certified(DateRange(date(2027, 1, 2), date(2027, 1, 8)))

    assert stand_in.requests[0].parameters == {
        "category": "",
        "fromdate": "20270102",
        "todate": "20270108",
        "firm": "",
        "equip": "",
        "model_no": "",
        "app_no": "",
        "maker": "",
        "nation": "",
    }


def test_matching_counts_need_only_the_csv_and_one_page(stand_in, create_client):
    stand_in.put_records(build_record(source=Source.RRA) for _ in range(1001))

    create_client(Source.RRA).list_certified(DateRange(TODAY, TODAY))

    assert [request.path for request in stand_in.requests] == [
        "/ko/license/csv_down.do",
        "/ko/license/A_c_search_view.do",
    ]


@pytest.mark.parametrize("record_count", [1, 10, 21])
def test_count_mismatch_reads_every_record_from_the_html_pages(
    stand_in, create_client, record_count
):
    records = [
        build_record(source=Source.RRA, company_name="Norvik Systems International, Inc.")
        for _ in range(record_count)
    ]
    stand_in.put_records(records)
    stand_in.set_fault(Source.RRA, Fault.COUNT_MISMATCH)

    result = create_client(Source.RRA).list_certified(DateRange(TODAY, TODAY))

    assert result.records == records


def test_count_mismatch_requests_only_the_details_of_its_day(stand_in, create_client):
    stand_in.put_records(
        [
            build_record(source=Source.RRA, cert_date=date(2027, 1, 4)),
            build_record(source=Source.RRA, cert_date=date(2027, 1, 5), model_name="two\nlines"),
        ]
    )

    result = create_client(Source.RRA).list_certified(build_january_range(2, 8))

    assert [record.origin for record in result.records] == [RecordOrigin.LIST, RecordOrigin.DETAIL]


def test_lists_with_fewer_rows_than_the_total_are_a_format_error(list_today):
    with pytest.raises(SourceFormatError, match="together hold 10 of 12 rows"):
        list_today(build_entries(12), page_number=1)


def test_csv_supplies_the_rows_that_overlapping_pages_miss(list_today):
    entries = build_entries(12)

    assert len(list_today(entries, csv_entries=entries[1:], page_number=1).records) == 12


def test_csv_rows_are_kept_when_the_html_list_is_empty(list_today):
    assert len(list_today([], csv_entries=build_entries(5)).records) == 5


def test_html_list_of_other_dates_is_a_format_error(list_today):
    with pytest.raises(SourceFormatError, match="list page ignored the date filter"):
        list_today(build_entries(3, cert_date=date(2020, 3, 2)))


def test_one_failed_detail_of_the_html_list_rejects_only_its_row(list_today):
    result = list_today(build_entries(3), failing_uids=[1])

    assert [record.cert_number for record in result.records] == ["A-0", "A-2"]
    assert [row.cause for row in result.rejected_rows] == ["RRA A_b_popup.do returned HTTP 500"]


def test_three_consecutive_failed_details_fail_the_html_list(list_today):
    with pytest.raises(SourceUnavailableError, match="HTTP 500"):
        list_today(build_entries(5), failing_uids=[1, 2, 3])
