from dataclasses import replace
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from certradar.domain.recalls import (
    build_recall_id,
    extract_cert_numbers,
    find_superseded_recall_ids,
)
from tests.builders import build_recall

kc_numbers = st.from_regex(
    r"([HJSXYZ][A-Z][0-9]{5,6}|CB[0-9]{3}[A-Z][0-9]{3,4})-[0-9]{4,5}(Z?[A-Z])?", fullmatch=True
)


@pytest.mark.parametrize(
    ("text", "expected_numbers"),
    [
        ("cb063r901-9001", ("CB063R901-9001",)),
        ("ＨＵ０７９００１ – １８００８Ａ", ("HU079001-18008A",)),
        ("B042R9017002", ("B042R9017002",)),
        ("XU109001-20001A-1B", ("XU109001-20001A-1B",)),
        ("B201R901-8001A(온라인표기)", ("B201R901-8001A",)),
        ("CB014R9001-0051 <br>(인증모델: CJ-049)", ("CB014R9001-0051",)),
        ("1)YU10901-16004<br>2)YU10902-16017", ("YU10901-16004", "YU10902-16017")),
        ("CB063R901-9001CB063R901-9001A", ("CB063R901-9001", "CB063R901-9001A")),
        ("XH109001-19001AXH109001-19001B", ("XH109001-19001A", "XH109001-19001B")),
        ("SU10901-21001R-R-k19-KPQ651", ("SU10901-21001", "R-R-K19-KPQ651")),
        ("MSIP-REM-hb1-F-1000,HK07901-0003 등", ("MSIP-REM-HB1-F-1000", "HK07901-0003")),
        ("ZU10901-15001/zu10901-15001", ("ZU10901-15001",)),
    ],
)
def test_numbers_are_extracted_from_free_text(text, expected_numbers):
    assert extract_cert_numbers(text) == expected_numbers


@pytest.mark.parametrize(
    "text",
    [
        "",
        "비대상",
        "-<br>(인증모델: -)",
        "공급자적합성대상(성적서번호CKD-2018-000901)",
        "T2020-19001",
    ],
)
def test_text_without_a_certification_number_gives_none(text):
    assert extract_cert_numbers(text) == ()


@given(st.lists(kc_numbers, max_size=4, unique=True), st.sampled_from(["", ",", "<br>", " / "]))
def test_joined_numbers_are_separated_again(numbers, separator):
    assert extract_cert_numbers(separator.join(numbers).lower()) == tuple(numbers)


def test_api_recall_keeps_its_id_when_its_text_is_edited():
    recall = build_recall(recall_uid="7", model_name="블록")

    assert build_recall_id(replace(recall, model_name="블록 놀이")) == build_recall_id(recall)


def test_api_recalls_of_the_same_product_have_different_ids():
    recall = build_recall(recall_uid="7", model_name="블록")

    assert build_recall_id(replace(recall, recall_uid="8")) != build_recall_id(recall)


def test_file_recall_id_ignores_spaces_and_commas():
    recall = build_recall(recall_uid=None, model_name="블록 놀이, 대형")

    assert build_recall_id(replace(recall, model_name="블록놀이대형")) == build_recall_id(recall)


@pytest.mark.parametrize(
    "changes",
    [
        {"publish_date": date(2018, 7, 9)},
        {"company_name": "새싹문구"},
        {"product_name": "학용품"},
        {"model_name": "블록 2"},
        {"cert_numbers": ("CB063R901-1001B",)},
    ],
)
class TestDifferentRecalls:
    def test_file_recalls_have_different_ids(self, changes):
        recall = build_recall(recall_uid=None, model_name="블록")

        assert build_recall_id(replace(recall, **changes)) != build_recall_id(recall)

    def test_file_recall_is_not_superseded(self, changes):
        api_recall = build_recall(recall_uid="7", model_name="블록")
        file_recall = replace(api_recall, recall_uid=None, **changes)

        assert find_superseded_recall_ids([api_recall, file_recall]) == set()


@pytest.mark.parametrize(
    "changes",
    [
        {"publish_date": date(2021, 12, 1)},
        {"company_name": "㈜별빛토이", "model_name": "블록A블록B"},
        {"model_name": "블록B", "cert_numbers": ("CB063R901-1002",)},
        {"model_name": None},
        {"product_name": None},
    ],
)
def test_file_copy_of_an_api_recall_is_superseded(changes):
    api_recall = build_recall(
        recall_uid="7",
        publish_date=date(2022, 3, 3),
        cert_numbers=("CB063R901-1001", "CB063R901-1002"),
        product_name="완구",
        model_name="블록 A, 블록 B",
        company_name="(주) 별빛토이",
    )
    file_recall = replace(api_recall, recall_uid=None, **changes)

    assert find_superseded_recall_ids([file_recall, api_recall]) == {build_recall_id(file_recall)}
