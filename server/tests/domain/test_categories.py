import pytest

from certradar.domain.categories import classify_category
from certradar.domain.enums import Category
from tests.builders import build_record


@pytest.mark.parametrize(
    ("agency_category", "expected_category"),
    [
        ("어린이>완구", Category.TOY),
        ("어린이 > 유아용 섬유제품", Category.CHILDREN),
        ("전기기기>모발관리기>모발건조기", Category.APPLIANCE),
        ("전기기기>전기충전기>전기충전기", Category.POWER),
        ("정보·통신·사무기기>전지(충전지만 해당)>전지", Category.BATTERY),
        ("정보통신 사무기기>직류전원장치", Category.POWER),
        ("화학>자동차용 타이어", Category.VEHICLE),
    ],
)
def test_longest_kc_path_prefix_decides(agency_category, expected_category):
    record = build_record(agency_category=agency_category)

    assert classify_category(record) == expected_category


def test_kc_path_precedes_product_name():
    record = build_record(agency_category="어린이>완구", product_name="스마트폰")

    assert classify_category(record) == Category.TOY


def test_tablet_under_kc_laptop_path_is_a_tablet():
    record = build_record(
        agency_category="정보·통신·사무기기>노트북컴퓨터", product_name="태블릿 PC"
    )

    assert classify_category(record) == Category.TABLET


@pytest.mark.parametrize(
    ("model_name", "expected_category"),
    [
        ("SM-S901N", Category.PHONE),
        ("SM-X700", Category.TABLET),
        ("SM-L300", Category.WEARABLE),
        ("SM-R900", Category.WEARABLE),
        ("SM-R510", Category.AUDIO),
        ("NT950XED", Category.LAPTOP),
    ],
)
def test_samsung_model_prefix_precedes_legal_class(model_name, expected_category):
    record = build_record(
        company_name="삼성전자(주)", product_name="특정소출력 무선기기", model_name=model_name
    )

    assert classify_category(record) == expected_category


def test_model_prefix_does_not_apply_to_another_company():
    record = build_record(company_name="한빛전자", product_name="선풍기", model_name="SM-S100")

    assert classify_category(record) == Category.APPLIANCE


@pytest.mark.parametrize(
    ("product_name", "expected_category"),
    [
        ("Tablet Keyboard", Category.COMPUTER),
        ("LAPTOP FAN COOLER", Category.COMPUTER),
        ("휴대폰 충전기", Category.POWER),
        ("유모차선풍기", Category.APPLIANCE),
        ("Wireless Pressure Transmitter", Category.INDUSTRIAL),
        ("차량용 후방카메라", Category.VEHICLE),
    ],
)
def test_last_term_decides(product_name, expected_category):
    assert classify_category(build_record(product_name=product_name)) == expected_category


@pytest.mark.parametrize("product_name", ["Charger for Smart Watch", "충전기(노트북용)"])
def test_qualifier_does_not_override_the_product(product_name):
    assert classify_category(build_record(product_name=product_name)) == Category.POWER


def test_qualifier_decides_when_the_name_has_no_term():
    assert classify_category(build_record(product_name="에어핏(무선 이어폰)")) == Category.AUDIO


@pytest.mark.parametrize("product_name", ["Microphone", "Wired Headphones"])
def test_english_term_matches_whole_words_only(product_name):
    assert classify_category(build_record(product_name=product_name)) == Category.AUDIO


def test_term_inside_an_ignored_word_does_not_match():
    assert classify_category(build_record(product_name="개인형 장치")) == Category.OTHER


def test_base_station_is_network():
    record = build_record(product_name="LTE 이동통신용 무선설비의 기기(기지국의 송수신 장치)")

    assert classify_category(record) == Category.NETWORK


def test_legal_class_without_product_term_is_wireless():
    record = build_record(product_name="특정소출력 무선기기(음성 및 음향신호 전송용 무선기기)")

    assert classify_category(record) == Category.WIRELESS


@pytest.mark.parametrize("product_name", [None, "XQ-7"])
def test_record_that_matches_no_rule_is_other(product_name):
    assert classify_category(build_record(product_name=product_name)) == Category.OTHER
