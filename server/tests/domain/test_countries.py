import pytest

from certradar.domain.countries import get_country_code


@pytest.mark.parametrize(
    ("name", "expected_code"), [("중국", "CN"), ("베트남", "VN"), ("VIET NAM", "VN")]
)
def test_cldr_name_gives_its_code(name, expected_code):
    assert get_country_code(name) == expected_code


@pytest.mark.parametrize(
    ("name", "expected_code"), [("한국", "KR"), ("터어키", "TR"), ("폴투칼", "PT"), ("홍콩", "HK")]
)
def test_agency_spelling_gives_its_code(name, expected_code):
    assert get_country_code(name) == expected_code


def test_province_is_ignored():
    assert get_country_code(" 대한민국 (경기도)") == "KR"


@pytest.mark.parametrize("names", ["태국, 중국", "태국/중국", "태국 중국", "태국 외 2개국"])
def test_first_of_several_countries_is_used(names):
    assert get_country_code(names) == "TH"


def test_name_that_starts_with_another_country_name_keeps_its_code():
    assert get_country_code("인도 네시아") == "ID"


@pytest.mark.parametrize("name", [None, "", "-", "아틀란티스", "유럽 연합", "아시아"])
def test_text_that_names_no_country_gives_none(name):
    assert get_country_code(name) is None
