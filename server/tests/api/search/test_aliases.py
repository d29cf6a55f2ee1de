import pytest

from certradar.domain.enums import Source


@pytest.mark.parametrize(
    ("q", "company_name"),
    [
        ("Samsung", "삼성전자(주)"),
        ("LG", "엘지전자(주)창원2공장"),
        ("엘지전자", "LG전자(주) A1공장"),
        ("애플", "APPLE INC."),
        ("소니", "Sony Corporation"),
        ("테팔", "(유)그룹세브코리아"),
    ],
)
def test_brand_alias_finds_the_legal_name(find_values, create_certification, q, company_name):
    create_certification(company_name=company_name)

    assert find_values("companyName", q) == [company_name]


def test_brand_alias_finds_the_manufacturer(find_values, create_certification):
    record = create_certification(
        company_name="한빛무역", manufacturer="Beijing Roborock Technology Co., Ltd."
    )

    assert find_values("id", "로보락") == [record.id]


@pytest.mark.parametrize(
    ("q", "company_name"),
    [("Apple", "(주)애플망고"), ("인텔", "Intelligent Lighting Ltd."), ("Samsung", "삼성출판사")],
)
def test_brand_alias_skips_a_company_with_a_similar_name(
    find_values, create_certification, q, company_name
):
    create_certification(company_name=company_name)

    assert find_values("id", q) == []


@pytest.mark.parametrize("q", ["갤럭시", "Galaxy S25 Ultra", "갤럭시S25"])
def test_product_line_needs_both_its_brand_and_its_model(find_values, create_certification, q):
    phone = create_certification(company_name="삼성전자(주)", model_name="SM-S938N")
    create_certification(company_name="삼성전자(주)", model_name="VR-SM-S938")
    create_certification(company_name="삼성전자(주)", model_name="SMS-9380")
    create_certification(company_name="한빛전자", model_name="SM-S938")

    assert find_values("id", q) == [phone.id]


@pytest.mark.parametrize(
    ("q", "product_name"),
    [
        ("충전기", "직류전원장치"),
        ("charger", "전기충전기"),
        ("헤어드라이어", "모발건조기"),
        ("헤어 드라이어", "모발건조기"),
        ("Hair Dryer", "모발건조기"),
        ("배터리", "전지"),
    ],
)
def test_synonym_finds_the_agency_term(find_values, create_certification, q, product_name):
    create_certification(product_name=product_name)

    assert find_values("productName", q) == [product_name]


def test_synonym_does_not_match_outside_the_product_name(find_values, create_certification):
    create_certification(product_name="완구", company_name="안전지대")

    assert find_values("id", "배터리") == []


def test_category_name_finds_the_category(find_values, create_certification):
    create_certification(
        source=Source.RRA,
        company_name="삼성전자(주)",
        product_name="5G NR 이동통신용 무선설비의 기기",
        model_name="SM-S938N",
    )

    assert find_values("category", "스마트폰") == ["phone"]


@pytest.mark.parametrize("q", ["LG 에어컨", "LG에어컨", "에어컨 엘지"])
def test_brand_and_synonym_combine(find_values, create_certification, q):
    record = create_certification(company_name="엘지전자(주)", product_name="냉방기")
    create_certification(company_name="엘지전자(주)", product_name="전기세탁기")
    create_certification(company_name="한빛전자", product_name="냉방기")

    assert find_values("id", q) == [record.id]


def test_alias_keeps_the_literal_matches(find_values, create_certification):
    create_certification(company_name="(주)애플망고")

    assert find_values("companyName", "애플") == ["(주)애플망고"]


def test_reply_lists_the_added_terms(load_page):
    assert load_page("Samsung 헬멧")["expandedTerms"] == ["삼성전자", "안전모"]


def test_highlight_terms_hold_the_typed_and_the_added_terms(load_page, create_certification):
    create_certification(company_name="삼성전자(주)", product_name="안전모")

    terms = load_page("Samsung 헬멧")["highlightTerms"]

    assert set(terms) == {"samsung", "삼성전자", "헬멧", "안전모"}


def test_abbreviation_matches_only_the_start_of_a_manufacturer(find_values, create_certification):
    create_certification(company_name="한빛무역", manufacturer="LG Display Vietnam")
    create_certification(company_name="한빛무역", manufacturer="Aurora International Group")

    assert find_values("manufacturer", "LG") == ["LG Display Vietnam"]


@pytest.mark.parametrize("field_name", ["product_name", "model_name", "company_name"])
def test_abbreviation_keeps_the_substring_matches(find_values, create_certification, field_name):
    record = create_certification(**{field_name: "Digital Gear"})

    assert find_values("id", "LG") == [record.id]


def test_abbreviation_does_not_match_inside_a_derived_model(find_values, create_certification):
    create_certification(model_name="LH85WMFW", derived_models=("LH85WMFWLGCXKR",))

    assert find_values("id", "LG") == []
