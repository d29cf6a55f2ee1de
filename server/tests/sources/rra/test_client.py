from datetime import date

import httpx
import pytest

from certradar.domain.enums import Source
from certradar.domain.periods import DateRange
from certradar.sources.errors import SourceFormatError
from dev.stand_in import Fault
from dev.stand_in.rra_pages import render_csv, render_list_page
from tests.builders import TODAY, build_record
from tests.sources.saved_files import read_saved_bytes


def reply_with_empty_csv_and_saved_page(request):
    """Every list page is the same: 2 rows of January 2027 and a total of 1,204."""
    if request.method == "POST":
        return httpx.Response(200, content=render_csv([]).encode("cp949"))
    return httpx.Response(200, content=read_saved_bytes("rra_list_page.html", "cp949"))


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


def test_html_list_with_fewer_rows_than_its_total_is_a_format_error(create_client):
    client = create_client(Source.RRA, reply_with_empty_csv_and_saved_page)

    with pytest.raises(SourceFormatError, match="page 2 adds no row after 2 of 1204"):
        client.list_certified(DateRange(date(2027, 1, 2), date(2027, 1, 8)))


def test_html_list_of_other_dates_is_a_format_error(create_client):
    client = create_client(Source.RRA, reply_with_empty_csv_and_saved_page)

    with pytest.raises(SourceFormatError, match="list page ignored the date filter"):
        client.list_certified(DateRange(date(2020, 3, 2), date(2020, 3, 8)))


def test_csv_rows_that_the_html_list_lacks_are_kept(create_client):
    def reply_with_saved_csv_and_empty_page(request):
        if request.method == "POST":
            return httpx.Response(200, content=read_saved_bytes("rra_list.csv", "cp949"))
        return httpx.Response(200, content=render_list_page([], 1).encode("cp949"))

    client = create_client(Source.RRA, reply_with_saved_csv_and_empty_page)

    result = client.list_certified(DateRange(date(2027, 1, 2), date(2027, 1, 8)))

    assert len(result.records) == 5
