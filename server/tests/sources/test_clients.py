"""Behaviour that both clients share, against the stand-in."""

from dataclasses import replace
from datetime import date

import pytest

from certradar.domain.enums import RecordOrigin, Source
from certradar.domain.periods import DateRange
from certradar.sources.errors import (
    SourceError,
    SourceFormatError,
    SourceRefusedError,
    SourceUnavailableError,
)
from certradar.sources.results import FetchResult, RejectedRow
from dev.stand_in import Fault
from tests.builders import TODAY, build_record

pytestmark = pytest.mark.parametrize("source", Source)


def test_list_includes_both_ends_of_the_range(stand_in, create_client, source):
    stand_in.put_records(
        build_record(source=source, cert_date=date(2027, 1, day)) for day in (3, 4, 5, 6, 7)
    )

    result = create_client(source).list_certified(DateRange(date(2027, 1, 4), date(2027, 1, 6)))

    assert sorted(record.cert_date.day for record in result.records) == [4, 5, 6]


def test_day_without_records_is_an_empty_result(create_client, source):
    result = create_client(source).list_registered(DateRange(TODAY, TODAY))

    assert result == FetchResult([], [])


def test_invalid_row_is_reported_and_the_rest_are_returned(stand_in, create_client, source):
    stand_in.put_records(
        build_record(source=source, cert_number=number) for number in ("A-1", "9" * 3000)
    )

    result = create_client(source).list_certified(DateRange(TODAY, TODAY))

    assert [record.cert_number for record in result.records] == ["A-1"]
    assert [row.cause for row in result.rejected_rows] == [
        "cert_number has 3000 characters, more than the limit of 100"
    ]


def test_list_row_and_detail_together_give_the_whole_record(stand_in, create_client, source):
    record = build_record(
        source=source,
        cert_number="TE-A35/K016 #4&5",
        product_name="무선 충전기",
        model_name="똠샾, 2세대",
        derived_models=("WC-20", "WC-30 (흰색, 검정)"),
        company_name="Berg & Sohn Co., Ltd.",
        manufacturer="Müller <Werk 2>",
        country_name="독일",
    )
    stand_in.put_records([record])
    client = create_client(source)
    [listed_record] = client.list_certified(DateRange(TODAY, TODAY)).records

    assert client.fetch_detail(listed_record) == replace(record, origin=RecordOrigin.DETAIL)


def test_detail_of_unknown_number_is_a_rejected_row(create_client, source):
    detail = create_client(source).fetch_detail(build_record(source=source, cert_number="A-1"))

    assert detail == RejectedRow("detail A-1", f"{source} has no detail for this number")


@pytest.mark.parametrize(
    ("fault", "expected_error", "expected_message"),
    [
        (Fault.ERROR_REPLY, SourceError, "resultCode 5000|error page"),
        (Fault.REFUSAL, SourceRefusedError, "was refused"),
        (Fault.CHANGED_HEADER, SourceFormatError, "certNum|인증번호"),
        (Fault.TRUNCATED_REPLY, SourceFormatError, "truncated"),
    ],
)
@pytest.mark.parametrize(
    "send_request",
    [
        pytest.param(lambda client: client.list_certified(DateRange(TODAY, TODAY)), id="list"),
        pytest.param(
            lambda client: client.fetch_detail(build_record(cert_number="A-1")), id="detail"
        ),
    ],
)
def test_fault_raises_an_error_that_names_it(
    stand_in, create_client, source, send_request, fault, expected_error, expected_message
):
    stand_in.put_records([build_record(source=source, cert_number="A-1")])
    stand_in.set_fault(source, fault)

    with pytest.raises(expected_error, match=expected_message):
        send_request(create_client(source))


def test_missing_reply_times_out(stand_in, create_client, source):
    stand_in.set_fault(source, Fault.TIMEOUT)
    option_name = "timeout_seconds" if source is Source.KC else "list_timeout_seconds"
    client = create_client(source, **{option_name: 0.05})

    with pytest.raises(SourceUnavailableError, match=r"timed out after 0\.05 s"):
        client.list_certified(DateRange(TODAY, TODAY))


def test_request_names_the_product_in_its_user_agent(stand_in, create_client, source):
    create_client(source).list_certified(DateRange(TODAY, TODAY))

    assert stand_in.requests[0].headers["User-Agent"].startswith("CertRadar/")
