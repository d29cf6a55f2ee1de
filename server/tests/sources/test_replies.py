from datetime import date

from certradar.domain.enums import RecordOrigin
from certradar.sources.replies import merge_detail
from certradar.sources.results import RejectedRow
from tests.builders import build_record


def test_detail_text_replaces_list_text():
    listed_record = build_record(origin=RecordOrigin.LIST, cert_number="A-1", model_name="Sun...")
    detail = build_record(cert_number="A-1", model_name="Sun Server X5")

    assert merge_detail(listed_record, detail) == detail


def test_value_that_the_detail_lacks_comes_from_the_list():
    listed_record = build_record(cert_number="A-1", agency_status="적합인증")
    detail = build_record(cert_number="A-1", agency_status=None)

    assert merge_detail(listed_record, detail).agency_status == "적합인증"


def test_later_date_of_list_and_detail_wins():
    listed_record = build_record(cert_number="A-1", cert_date=date(2027, 1, 5))
    detail = build_record(cert_number="A-1", cert_date=date(2024, 3, 2))

    assert merge_detail(listed_record, detail).cert_date == date(2027, 1, 5)


def test_detail_whose_number_differs_in_case_is_rejected():
    listed_record = build_record(cert_number="R-R-ZAt-Onew")
    detail = build_record(cert_number="R-R-ZAt-ONEW")

    assert merge_detail(listed_record, detail) == RejectedRow(
        "detail R-R-ZAt-Onew", "the reply describes another cert_number, R-R-ZAt-ONEW"
    )
