import pytest

from certradar.domain.enums import RecordOrigin, Source
from certradar.sources.results import RejectedRow
from certradar.sources.rows import RawRow, build_record
from tests.builders import TODAY


def validate_row(source=Source.KC, **values):
    row = RawRow("line 2", {"cert_number": "A-1", "cert_date": "2027-01-08"} | values)
    return build_record(row, source, RecordOrigin.LIST, TODAY)


@pytest.mark.parametrize(
    ("values", "expected_cause"),
    [
        ({"cert_number": " - "}, "cert_number is empty"),
        ({"cert_number": "9" * 101}, "cert_number has 101 characters, more than the limit of 100"),
        ({"cert_date": ""}, "cert_date is empty"),
        ({"cert_date": "20260230"}, "cert_date '20260230' is not a date"),
        (
            {"cert_date": "20270109"},
            "cert_date 2027-01-09 is not between 1960-01-01 and 2027-01-08",
        ),
        (
            {"cert_date": "19000101"},
            "cert_date 1900-01-01 is not between 1960-01-01 and 2027-01-08",
        ),
        (
            {"company_name": "가" * 301},
            "company_name has 301 characters, more than the limit of 300",
        ),
        (
            {"manufacturer": "가" * 301},
            "manufacturer has 301 characters, more than the limit of 300",
        ),
    ],
)
def test_invalid_value_rejects_the_row(values, expected_cause):
    assert validate_row(**values) == RejectedRow("line 2", expected_cause)


@pytest.mark.parametrize("cert_number", ["B042R0517002", "R-R-ZAt-Onew", "TE-A35/K016-04-0186"])
def test_number_keeps_its_shape_and_case(cert_number):
    assert validate_row(cert_number=cert_number).cert_number == cert_number


def test_kc_company_is_the_importer():
    record = validate_row(company_name="한빛상사", manufacturer="Haibo")

    assert record.company_name == "한빛상사"


def test_kc_company_without_importer_is_the_maker():
    assert validate_row(company_name="-", manufacturer="Haibo").company_name == "Haibo"


def test_rra_company_is_never_the_manufacturer():
    assert validate_row(Source.RRA, manufacturer="Haibo").company_name is None
