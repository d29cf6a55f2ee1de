import unicodedata

import pytest


@pytest.mark.parametrize(
    "q", ["sm s938", "ＳＭ－Ｓ９３８Ｎ", "s938", "SM–S938", "S9\u200b38", "8n"]
)
def test_model_matches_whatever_the_case_width_spaces_and_dashes(
    find_values, create_certification, q
):
    create_certification(model_name="SM-S938N")

    assert find_values("modelName", q) == ["SM-S938N"]


@pytest.mark.parametrize(("name", "q"), [("Xi'an", "Xi’an"), ("Men’s", "men's"), ('TV 55"', "55”")])
def test_curly_and_straight_quotes_match_each_other(find_values, create_certification, name, q):
    create_certification(model_name=name)

    assert find_values("modelName", q) == [name]


def test_decomposed_hangul_matches(find_values, create_certification):
    create_certification(product_name="전기충전기")

    assert find_values("productName", unicodedata.normalize("NFD", "충전")) == ["전기충전기"]


@pytest.mark.parametrize(
    ("values", "q"),
    [
        ({"company_name": "(주)한빛전자"}, "한빛"),
        ({"manufacturer": "Aurora International"}, "aurora"),
        ({"derived_models": ("NT961XGK", "NT965XGK")}, "NT961XGK"),
        ({"cert_number": "HU071127-20014A"}, "071127-2001"),
    ],
)
def test_every_searched_field_matches(find_values, create_certification, values, q):
    record = create_certification(**values)

    assert find_values("id", q) == [record.id]


def test_every_word_must_match_in_some_field(find_values, create_certification):
    create_certification(company_name="한빛전자", product_name="선풍기", model_name="BOTH")
    create_certification(company_name="한빛전자", product_name="가습기", model_name="COMPANY")
    create_certification(company_name="누리전자", product_name="선풍기", model_name="PRODUCT")

    assert find_values("modelName", "선풍기 한빛") == ["BOTH"]


@pytest.mark.parametrize("q", ["한빛 요", "한빛 q"])
def test_word_of_one_character_narrows_the_results(find_values, create_certification, q):
    create_certification(company_name="한빛", product_name="전기요", model_name="7Q")
    create_certification(company_name="한빛", product_name="선풍기", model_name="7A")

    assert find_values("modelName", q) == ["7Q"]


def test_spelled_out_code_is_one_word(find_values, create_certification):
    create_certification(model_name="XQ-K")
    create_certification(model_name="KQ-X")

    assert find_values("modelName", "x q k") == ["XQ-K"]


def test_one_word_does_not_match_across_two_fields(find_values, create_certification):
    create_certification(product_name="선풍기", model_name="바람")

    assert find_values("id", "기바") == []


def test_text_with_the_same_bigrams_in_another_order_does_not_match(
    find_values, create_certification
):
    create_certification(product_name="나다 가나")

    assert find_values("id", "가나다") == []


@pytest.mark.parametrize("model_name", ["A%B", "A_B", "A\\B", "A'B", "A&B", "A:*", "(A|B)"])
def test_pattern_characters_are_literal(find_values, create_certification, model_name):
    create_certification(model_name=model_name)
    create_certification(model_name="AXB")

    assert find_values("modelName", model_name) == [model_name]


@pytest.mark.parametrize("q", ["a", "--", "a -", "\u200b"])
def test_query_under_two_normalized_characters_matches_nothing(
    find_values, create_certification, q
):
    create_certification(model_name="A--1")

    assert find_values("id", q) == []


@pytest.mark.parametrize("q", ["", "  "])
def test_blank_query_lists_every_record(find_values, create_certification, q):
    record = create_certification()

    assert find_values("id", q) == [record.id]


def test_last_of_thousands_of_derived_models_matches(find_values, create_certification):
    record = create_certification(derived_models=tuple(f"XK-{index}-KR" for index in range(5000)))

    assert find_values("id", "XK-4999-KR") == [record.id]


def test_ninth_word_must_match_too(find_values, create_certification):
    create_certification(model_name="aa bb cc dd ee ff gg hh ii")
    create_certification(model_name="aa bb cc dd ee ff gg hh")

    assert find_values("modelName", "aa bb cc dd ee ff gg hh ii") == ["aa bb cc dd ee ff gg hh ii"]


def test_changed_record_matches_by_its_new_text_only(find_values, create_certification):
    create_certification(cert_number="HU071127-20014A", model_name="OLD-1")
    create_certification(cert_number="HU071127-20014A", model_name="NEW-1")

    assert find_values("modelName", "new") == ["NEW-1"]
    assert find_values("modelName", "old") == []


def test_empty_database_has_no_results(find_values):
    assert find_values("id", "충전") == []


@pytest.mark.parametrize("q", ["모델명: HB-100", "Model:HB-100", "주식회사 한빛"])
def test_caption_or_legal_form_is_dropped_when_nothing_matches(
    find_values, create_certification, q
):
    create_certification(company_name="(주)한빛", model_name="HB-100")

    assert find_values("modelName", q) == ["HB-100"]


@pytest.mark.parametrize(("q", "expected"), [("1:24", []), ("모델명:1:18", ["1:18 RC"])])
def test_ratio_is_not_a_caption(find_values, create_certification, q, expected):
    create_certification(model_name="1:18 RC")
    create_certification(model_name="HB-1824")

    assert find_values("modelName", q) == expected


def test_legal_form_is_kept_when_it_matches(find_values, create_certification):
    create_certification(company_name="(주)한빛")
    create_certification(company_name="한빛상회")

    assert find_values("companyName", "(주)한빛") == ["(주)한빛"]
