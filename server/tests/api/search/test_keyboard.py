import pytest

from certradar.domain.enums import Source


@pytest.mark.parametrize(
    ("q", "product_name"),
    [
        ("충ㅈ", "전기충전기"),
        ("충저", "전기충전기"),
        ("충ㅈㆍ", "전기충전기"),
        ("노틉", "노트북 컴퓨터"),
        ("컴퓨터 ㄴ", "노트북 컴퓨터"),
        ("직류전우", "직류전원장치"),
        ("헤어드라잉", "모발건조기"),
    ],
)
def test_incomplete_last_syllable_matches(find_values, create_certification, q, product_name):
    create_certification(product_name=product_name)

    assert find_values("productName", q) == [product_name]


@pytest.mark.parametrize(
    ("q", "company_name"),
    [("(주)ㄴ", "(주)누리"), ("㈜눌", "(주)누리"), ("주식회사 ㄴ", "주식회사 누리")],
)
def test_incomplete_first_syllable_after_a_legal_form_matches(
    find_values, create_certification, q, company_name
):
    create_certification(company_name=company_name)

    assert find_values("companyName", q) == [company_name]


def test_incomplete_syllable_matches_only_what_it_can_become(find_values, create_certification):
    create_certification(product_name="충격 드릴")

    assert find_values("id", "충ㅈ") == []


def test_syllable_is_complete_when_the_text_matches_as_typed(find_values, create_certification):
    create_certification(product_name="전지")
    create_certification(product_name="전진 기어")

    assert find_values("productName", "전지") == ["전지"]


def test_filter_does_not_make_a_syllable_incomplete(find_values, create_certification):
    create_certification(source=Source.KC, product_name="전지")
    create_certification(source=Source.RRA, product_name="전진 기어")

    assert find_values("productName", "전지", source="RRA") == []


@pytest.mark.parametrize("sort", ["newest", "relevance"])
def test_incomplete_syllable_matches_on_later_pages(find_values, create_certification, sort):
    records = [create_certification(product_name="전기충전기") for _ in range(3)]

    ids = find_values("id", "충ㅈ", sort=sort, limit=1)

    assert sorted(ids) == sorted(record.id for record in records)


@pytest.mark.parametrize(("q", "expected"), [("tkatjd", "삼성"), ("ㅜㅅ960", "nt960")])
def test_other_keyboard_layout_is_suggested(load_page, create_certification, q, expected):
    create_certification(company_name="삼성전자(주)", model_name="NT960XGK")

    page = load_page(q)

    assert page["items"] == []
    assert page["suggestedQuery"] == expected


def test_text_that_would_find_nothing_is_not_suggested(load_page, create_certification):
    create_certification(company_name="한빛전자")

    assert load_page("tkatjd")["suggestedQuery"] is None


def test_nothing_is_suggested_when_the_text_matches(load_page, create_certification):
    create_certification(company_name="삼성전자(주)", model_name="TKATJD")

    assert load_page("tkatjd")["suggestedQuery"] is None
