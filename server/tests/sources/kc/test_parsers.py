import json
from datetime import date

import pytest

from certradar.sources.errors import SourceFormatError, SourceRefusedError, SourceUnavailableError
from certradar.sources.kc.parsers import DateKey, parse_certification_list
from certradar.sources.results import FetchResult
from tests.builders import TODAY


def build_row(**values):
    """Return a row of the day that `parse_body` asks for."""
    empty_keys = ("modelName", "categoryName", "makerName", "makerCntryName", "importerName")
    defaults = {
        "certNum": "A-1",
        "certDate": "20270107",
        "certState": "적합",
        "productName": "전지",
    }
    return dict.fromkeys(empty_keys) | defaults | values


def parse_body(body):
    return parse_certification_list(body, DateKey.CERT_DATE, date(2027, 1, 7), TODAY)


def parse_envelope(envelope):
    return parse_body(json.dumps(envelope).encode())


def parse_rows(rows):
    return parse_envelope({"resultCode": 2000, "resultData": rows})


@pytest.mark.parametrize(
    "envelope",
    [{"resultCode": 2000, "resultData": []}, {"resultCode": "2000"}, {"resultCode": "2004"}],
)
def test_reply_without_data_is_an_empty_result(envelope):
    assert parse_envelope(envelope) == FetchResult([], [])


@pytest.mark.parametrize(
    ("result_code", "expected_error", "expected_cause"),
    [
        (4000, SourceRefusedError, "the API key was refused"),
        ("4001", SourceRefusedError, "this server's address is not allowed"),
        (4005, SourceFormatError, "a request parameter was not accepted"),
        (5000, SourceUnavailableError, "the agency's server failed"),
        (4290, SourceFormatError, "unknown code"),
    ],
)
def test_error_code_raises_with_its_cause(result_code, expected_error, expected_cause):
    with pytest.raises(expected_error, match=f"resultCode {result_code}: {expected_cause}"):
        parse_envelope({"resultCode": result_code, "resultData": []})


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        (b"", "truncated or is not JSON"),
        (b'{"resultCode": 2000, "resultData": [{"certN', "truncated or is not JSON"),
        ('{"resultMsg": "성공"}'.encode("cp949"), "truncated or is not JSON"),
        (b"\r\n<html>Maintenance</html>", "HTML or XML page"),
        (b"[]", "not a JSON object"),
        (b'{"code": 2000, "resultData": []}', "no numeric resultCode"),
        (b'{"resultCode": 2000, "items": [{}]}', "under a key other than resultData"),
        (b'{"resultCode": 2000, "resultData": {"rows": []}}', "resultData that is not a list"),
    ],
)
def test_unexpected_body_is_a_format_error(body, expected_message):
    with pytest.raises(SourceFormatError, match=expected_message):
        parse_body(body)


def test_key_that_no_row_has_is_a_format_error():
    row = build_row()
    row["status"] = row.pop("certState")

    with pytest.raises(SourceFormatError, match="lacks the keys certState"):
        parse_rows([row])


def test_exactly_1000_rows_are_returned_with_a_report_of_possible_truncation():
    result = parse_rows([build_row()] * 1000)

    assert len(result.records) == 1000
    assert [row.cause for row in result.rejected_rows] == [
        "may be truncated: exactly 1,000 rows, the documented limit"
    ]


@pytest.mark.parametrize("row_count", [999, 1001])
def test_other_row_counts_are_complete(row_count):
    assert parse_rows([build_row()] * row_count).rejected_rows == []


def test_reply_of_mostly_other_days_is_a_format_error():
    rows = [build_row(certDate=day) for day in ("20130719", "20200101", "20270107")]

    with pytest.raises(SourceFormatError, match="ignored the date filter: 2 of 3 rows"):
        parse_rows(rows)


@pytest.mark.parametrize(
    ("invalid_row", "expected_cause"),
    [
        (None, "the row is not a JSON object"),
        (build_row(modelName={"ko": "전지"}), "modelName is a nested value instead of text"),
        (
            build_row(certDate="20270106"),
            "cert_date 2027-01-06 is outside the requested range 2027-01-07 to 2027-01-07",
        ),
    ],
)
def test_one_invalid_row_is_rejected(invalid_row, expected_cause):
    result = parse_rows([build_row(certNum="B-2"), invalid_row])

    assert [record.cert_number for record in result.records] == ["B-2"]
    assert [row.cause for row in result.rejected_rows] == [expected_cause]


def test_reply_of_only_invalid_rows_is_a_format_error():
    with pytest.raises(SourceFormatError, match=r"no valid row among 3; .* is not a date"):
        parse_rows([build_row(certDate="07/01/2027")] * 3)


@pytest.mark.parametrize("values", [{"certNum": None}, {"certDate": "20270106"}])
def test_day_whose_only_row_is_invalid_does_not_fail(values):
    assert len(parse_rows([build_row(**values)]).rejected_rows) == 1
