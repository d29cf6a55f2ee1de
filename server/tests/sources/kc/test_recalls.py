import pytest

from certradar.sources.kc.recalls import build_recall
from certradar.sources.rows import RawRow
from tests.builders import TODAY


def validate_row(**values):
    defaults = {"publish_date": "20220303", "product_name": "완구"}
    return build_recall(RawRow("row 1", defaults | values), TODAY)


@pytest.mark.parametrize(
    "text",
    [
        "없음\r\n",
        "해당없음",
        "현재까지 사고사례 없음.",
        "현재까진 발생하지 않았습니다.",
        "현재까지 국내/국외에서의 사고 및 피해 사례는 보고되지 않았습니다.",
    ],
)
def test_statement_that_no_accident_was_reported_is_not_a_hazard(text):
    assert validate_row(hazard=text).hazard is None


@pytest.mark.parametrize(
    "text",
    [
        "사고사례는 없으나 화상의 위험이 있음",
        "과열 방지 장치 없음",
        "화상 위험, 사고사례 없음",
        "경고 표시 내용 없음",
    ],
)
def test_hazard_with_a_negation_is_kept(text):
    assert validate_row(hazard=text).hazard == text


@pytest.mark.parametrize("text", ["수거,환불,제조유통금지", "수거환불제조유통금지"])
def test_remedy_terms_are_separated_by_commas(text):
    assert validate_row(remedy_terms=text).remedy == "수거, 환불, 제조유통금지"


def test_remedy_with_an_unknown_term_is_kept_as_written():
    assert validate_row(remedy_terms="무상 수리").remedy == "무상 수리"


def test_instructions_are_preferred_to_remedy_terms():
    assert validate_row(remedy="사용을 중지할 것", remedy_terms="교환").remedy == "사용을 중지할 것"


def test_recall_of_an_unknown_type_is_kept_without_one():
    assert validate_row(recall_type="기타").recall_type is None


def test_recall_without_a_date_is_rejected():
    assert validate_row(publish_date="-").cause == "publish_date is empty"
