from functools import partial

import pytest

from certradar.domain.enums import RecordOrigin, Source, Status, StatusReason


@pytest.fixture
def store_rra_record(create_certification):
    return partial(create_certification, source=Source.RRA, cert_number="R-C-HBE-HBS958")


@pytest.mark.parametrize(
    ("field_name", "old_value", "new_value"),
    [
        ("model_name", "HB-S958N", "HB-S958K"),
        ("manufacturer", "Hanbit", "Nuri"),
        ("country_name", "중국", "베트남"),
        ("derived_models", ("A",), ("A", "B")),
    ],
)
def test_changed_detail_value_is_an_amendment(store_rra_record, field_name, old_value, new_value):
    store_rra_record(**{field_name: old_value})

    certification = store_rra_record(**{field_name: new_value})

    assert (certification.status, certification.status_reason) == (
        Status.CHANGED,
        StatusReason.AMENDED,
    )


def test_amendment_persists(store_rra_record):
    store_rra_record(model_name="OLD")
    store_rra_record(model_name="NEW")

    certification = store_rra_record(model_name="NEW", manufacturer="Hanbit")

    assert certification.status_reason is StatusReason.AMENDED


def test_filling_an_empty_field_is_no_amendment(store_rra_record):
    store_rra_record(manufacturer=None)

    assert store_rra_record(manufacturer="Hanbit").status is Status.ACTIVE


def test_reordered_derived_models_are_no_amendment(store_rra_record):
    store_rra_record(derived_models=("A", "B"))

    assert store_rra_record(derived_models=("B", "A")).status is Status.ACTIVE


def test_first_detail_after_a_list_row_is_no_amendment(store_rra_record):
    store_rra_record(origin=RecordOrigin.LIST, model_name="HB-S9...")

    assert (
        store_rra_record(origin=RecordOrigin.DETAIL, model_name="HB-S958N").status is Status.ACTIVE
    )


@pytest.mark.parametrize("stored_origin", [RecordOrigin.DETAIL, RecordOrigin.FILE])
def test_list_text_does_not_overwrite_full_text(store_rra_record, stored_origin):
    store_rra_record(origin=stored_origin, model_name="HB-S958N")

    assert (
        store_rra_record(origin=RecordOrigin.LIST, model_name="HB-S9...").model_name == "HB-S958N"
    )
