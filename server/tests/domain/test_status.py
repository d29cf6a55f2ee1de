import pytest

from certradar.domain.enums import Source, Status, StatusReason
from certradar.domain.status import classify_status


def test_conforming_kc_record_is_active():
    assert classify_status(Source.KC, "적합") == (Status.ACTIVE, None)


@pytest.mark.parametrize("approval_kind", ["적합인증", "적합등록", "인증", "등록"])
def test_rra_approval_kind_is_active(approval_kind):
    assert classify_status(Source.RRA, approval_kind) == (Status.ACTIVE, None)


@pytest.mark.parametrize(
    ("agency_status", "expected_status", "expected_reason"),
    [
        ("기간만료", Status.CHANGED, StatusReason.EXPIRED),
        ("개선명령", Status.CHANGED, StatusReason.SANCTIONED),
        ("청문실시", Status.CHANGED, StatusReason.SANCTIONED),
        ("안전인증표시 사용금지 2개월", Status.CHANGED, StatusReason.SANCTIONED),
        ("안전인증취소", Status.CANCELLED, StatusReason.REVOKED),
        ("안전확인신고 효력상실 처분", Status.CANCELLED, StatusReason.REVOKED),
        ("반납", Status.CANCELLED, StatusReason.SURRENDERED),
        ("해지", Status.CANCELLED, StatusReason.SURRENDERED),
    ],
)
def test_inactive_text_gives_status_and_reason(agency_status, expected_status, expected_reason):
    assert classify_status(Source.KC, agency_status) == (expected_status, expected_reason)


def test_spaces_are_ignored():
    assert classify_status(Source.KC, " 기간 만료 ") == (Status.CHANGED, StatusReason.EXPIRED)


@pytest.mark.parametrize("agency_status", [None, "", "-", "부적합", "취소철회", "등록"])
def test_unrecognized_kc_text_is_unknown(agency_status):
    assert classify_status(Source.KC, agency_status) == (Status.CHANGED, StatusReason.UNKNOWN)
