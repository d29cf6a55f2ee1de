from datetime import date

import pytest

from certradar.domain.details import needs_detail
from certradar.domain.enums import RecordOrigin
from tests.builders import build_record


def test_new_number_needs_a_detail():
    assert needs_detail(build_record(origin=RecordOrigin.LIST), None)


def test_record_that_was_listed_through_its_detail_page_needs_no_second_request():
    assert not needs_detail(build_record(origin=RecordOrigin.DETAIL), None)


@pytest.mark.parametrize("stored_origin", [RecordOrigin.FILE, RecordOrigin.LIST])
def test_record_stored_without_a_detail_needs_one(stored_origin):
    assert needs_detail(build_record(origin=RecordOrigin.LIST), build_record(origin=stored_origin))


@pytest.mark.parametrize(
    ("field", "listed_value", "stored_value"),
    [
        ("model_name", "AX-200", "AX-100"),
        ("model_name", "AX-1", "AX-100"),
        ("product_name", "유선 키보...", "무선 키보드 세트"),
        ("company_name", "한빛전자", "누리전자"),
        ("manufacturer", "Hanbit", None),
        ("country_name", "베트남", "중국"),
        ("cert_date", date(2027, 1, 8), date(2026, 3, 2)),
    ],
)
def test_changed_value_needs_a_detail(field, listed_value, stored_value):
    listed = build_record(origin=RecordOrigin.LIST, **{field: listed_value})
    stored = build_record(origin=RecordOrigin.DETAIL, **{field: stored_value})

    assert needs_detail(listed, stored)


@pytest.mark.parametrize(
    ("field", "listed_value", "stored_value"),
    [
        ("model_name", None, "AX-100"),
        ("model_name", "AX 100", "AX  100"),
        ("product_name", "무선 키보...", "무선 키보드 세트"),
        ("country_name", "중국", "중국, 베트남"),
        ("agency_status", "안전인증취소", "적합"),
        ("cert_date", date(2026, 3, 2), date(2027, 1, 8)),
    ],
)
def test_value_that_the_detail_cannot_improve_needs_no_request(field, listed_value, stored_value):
    listed = build_record(origin=RecordOrigin.LIST, **{field: listed_value})
    stored = build_record(origin=RecordOrigin.DETAIL, **{field: stored_value})

    assert not needs_detail(listed, stored)
