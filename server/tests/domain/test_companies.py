import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from certradar.domain.companies import normalize_company_name, strip_branch


@pytest.mark.parametrize(
    "name",
    [
        "한빛전자",
        "(주)한빛전자",
        "주)한빛전자",
        "㈜ 한빛 전자",
        "한빛전자(주)",
        "한빛전자（주）",
        "주식회사한빛전자",
        "한빛전자 유한회사",
        "(유) 한빛전자",
        "한빛전자유한책임회사",
    ],
)
def test_korean_legal_form_is_removed(name):
    assert normalize_company_name(name) == "한빛전자"


@pytest.mark.parametrize(
    "name",
    [
        "Nova Products Co., Ltd.",
        "NOVAPRODUCTSCO.LTD.",
        "NOVAPRODUCTSCOLTD",
        "NovaProductsCoLtd",
        "Nova Products, Inc.",
        "NOVAPRODUCTSINC",
        "Nova Products Company Limited",
        "Nova Products GmbH & Co. KG",
        "NOVAPRODUCTSS.P.A.",
        "Nova Products Sdn. Bhd.",
        "Nova Products AG",
    ],
)
def test_foreign_legal_form_is_removed(name):
    assert normalize_company_name(name) == "novaproducts"


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("CISCO", "cisco"),
        ("CISCO Ltd.", "cisco"),
        ("Korea Zinc", "koreazinc"),
        ("Sound Unlimited", "soundunlimited"),
        ("VOLTDRIVE", "voltdrive"),
        ("Nova U.S.A., Inc.", "novausa"),
        ("주영산업", "주영산업"),
    ],
)
def test_word_that_contains_a_legal_form_is_kept(name, expected_name):
    assert normalize_company_name(name) == expected_name


@pytest.mark.parametrize(
    ("name", "expected_spelling"),
    [
        ("한빛전자(주)창원2공장", "한빛전자(주)"),
        ("한빛전자 주식회사 (진주지점)", "한빛전자 주식회사"),
        ("(주)한빛전자평택공장", "(주)한빛전자"),
        ("(주)한빛전자 진량공장", "(주)한빛전자"),
        ("(주)한빛전자(제2공장)", "(주)한빛전자"),
        ("(주)한빛전자지점", "(주)한빛전자"),
        ("한빛전자 2공장", "한빛전자"),
        ("Nova Vietnam Co., Ltd. Que Vo Factory", "Nova Vietnam Co., Ltd."),
        ("NOVACORP.LTD.CIXIBRANCH", "NOVACORP.LTD."),
    ],
)
def test_branch_is_stripped(name, expected_spelling):
    assert strip_branch(name) == expected_spelling


@pytest.mark.parametrize(
    "name",
    ["(주)생각공장", "주식회사 코끼리공장", "(주)한국공장", "Nova GmbH & Co. KG", "Nova Co., Ltd."],
)
def test_name_without_branch_is_unchanged(name):
    assert strip_branch(name) == name


def test_plant_belongs_to_its_company():
    assert normalize_company_name("한빛전자(주)창원2공장") == "한빛전자"


@pytest.mark.parametrize("name", ["농업회사법인(주)영풍", "어업회사법인 주식회사 영풍"])
def test_name_after_two_legal_forms_is_not_a_branch(name):
    assert normalize_company_name(name) == "영풍"


def test_translation_in_brackets_is_removed():
    assert normalize_company_name("(주)한빛전자(HANBIT Co., Ltd.)") == "한빛전자"


def test_subsidiary_location_is_kept():
    assert normalize_company_name("Nova (Dongguan) Co., Ltd.") == "novadongguan"


@pytest.mark.parametrize("name", ["", "-", "(주)", "주식회사", "Co., Ltd.", "null", "해당 없음"])
def test_text_that_names_no_company_gives_empty_name(name):
    assert normalize_company_name(name) == ""


@seed(1)
@given(st.text())
def test_surrounding_spaces_never_change_the_normalized_name(name):
    assert normalize_company_name(f"  {name} ") == normalize_company_name(name)
