import pytest

from certradar.domain.search.numbers import extract_numbers, list_model_prefixes


@pytest.mark.parametrize(
    "number",
    [
        "HU071127-20014A",
        "ZU10130-20001",
        "CB063R3895-20003",
        "A101R026-2004",
        "XU100370-20011D-1",
        "HUO71127-2OO14A",
        "R-R-SEC-VS9700C_DS",
        "MSIP-REM-PBJ-AS7762-32X",
    ],
)
def test_number_is_extracted_from_a_label(number):
    assert extract_numbers(f"KC인증번호:{number}호, 정격 220V") == [number]


@pytest.mark.parametrize(
    "text", ["HU071127 - 20014A", "ＨＵ071127–20014Ａ", "HU071127\u200b-20014A"]
)
def test_extracted_number_has_its_plain_spelling(text):
    assert extract_numbers(text) == ["HU071127-20014A"]


@pytest.mark.parametrize("text", ["SM-S938NZKAKOO", "NT960XGK-KC51G", "1588-3366", "2026-01-08"])
def test_other_code_is_not_a_number(text):
    assert extract_numbers(text) == []


def test_retail_code_yields_its_prefixes_of_five_characters_or_more():
    assert list_model_prefixes("SM-S938NZ") == ["sms93", "sms938", "sms938n"]


@pytest.mark.parametrize("text", ["chargers", "충전기 20000mAh"])
def test_word_is_not_a_retail_code(text):
    assert list_model_prefixes(text) == []
