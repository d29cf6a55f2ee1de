from dataclasses import replace
from datetime import date

import pytest

from certradar.domain.enums import RecordOrigin, Source
from certradar.sources.details import merge_detail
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


@pytest.mark.parametrize("source", Source)
def test_later_date_of_list_and_detail_wins(source):
    listed_record = build_record(source=source, cert_date=date(2027, 1, 5))
    detail = replace(listed_record, cert_date=date(2024, 3, 2))

    assert merge_detail(listed_record, detail).cert_date == date(2027, 1, 5)


def test_kc_detail_of_an_earlier_entry_only_fills_omitted_values():
    listed_record = build_record(
        origin=RecordOrigin.LIST,
        cert_number="A-1",
        cert_date=date(2027, 1, 5),
        agency_status="적합",
    )
    detail = build_record(
        cert_number="A-1",
        cert_date=date(2024, 3, 2),
        agency_status="기간만료",
        derived_models=("B",),
    )

    assert merge_detail(listed_record, detail) == replace(
        listed_record, origin=RecordOrigin.DETAIL, derived_models=("B",)
    )


def test_detail_whose_number_differs_in_case_is_rejected():
    listed_record = build_record(cert_number="R-R-ZAt-Onew")
    detail = build_record(cert_number="R-R-ZAt-ONEW")

    assert merge_detail(listed_record, detail) == RejectedRow(
        "detail R-R-ZAt-Onew", "the reply describes another cert_number, R-R-ZAt-ONEW"
    )
