from datetime import date

import pytest

from certradar.domain.enums import Source


@pytest.mark.parametrize("sort", ["newest", "relevance"])
def test_exact_number_leads_and_appears_once(find_values, create_certification, sort):
    create_certification(cert_number="HU071127-20014", cert_date=date(2020, 1, 1))
    create_certification(cert_number="HU071127-20014A", cert_date=date(2022, 1, 1))

    numbers = find_values("certNumber", "hu07112720014", sort=sort, limit=1)

    assert numbers == ["HU071127-20014", "HU071127-20014A"]


def test_exact_number_is_returned_outside_the_filters(load_page, create_certification):
    create_certification(source=Source.RRA, cert_number="R-R-SEC-VS9700C_DS")

    page = load_page("r-r-sec-vs9700c_ds", source="KC")

    assert [item["certNumber"] for item in page["items"]] == ["R-R-SEC-VS9700C_DS"]
    assert page["exactMatchCount"] == 1


def test_number_without_its_revision_letter_is_no_exact_match(load_page, create_certification):
    create_certification(cert_number="HU071127-20014A")

    page = load_page("HU071127-20014")

    assert [item["certNumber"] for item in page["items"]] == ["HU071127-20014A"]
    assert page["exactMatchCount"] == 0


@pytest.mark.parametrize(
    "numbers", [["R-R-ZAt-Onew", "R-R-ZAt-ONEW"], ["R-R-ZAt-ONEW", "R-R-ZAt-Onew"]]
)
def test_number_written_as_typed_precedes_those_that_normalize_alike(
    find_values, create_certification, numbers
):
    create_certification(source=Source.RRA, cert_number="R-R-ZAt-Onew")
    create_certification(source=Source.RRA, cert_number="R-R-ZAt-ONEW")

    assert find_values("certNumber", numbers[0], limit=1) == numbers


def test_every_number_of_a_pasted_label_matches_exactly(load_page, create_certification):
    create_certification(cert_number="HU071127-20014A")
    create_certification(source=Source.RRA, cert_number="E-G021-01-2328")

    page = load_page("KC인증번호:HU071127-20014A / 전파 E-G021-01-2328 (중국산)")

    assert [item["certNumber"] for item in page["items"]] == ["HU071127-20014A", "E-G021-01-2328"]
    assert page["exactMatchCount"] == 2


def test_pasted_number_without_its_revision_letter_matches(find_values, create_certification):
    create_certification(cert_number="HU071127-20014A")

    assert find_values("certNumber", "HU071127-20014 안전인증") == ["HU071127-20014A"]


def test_look_alike_number_is_similar_and_no_match(load_page, create_certification):
    create_certification(cert_number="HU071127-20014A")

    page = load_page("HUO7ll27-2OOI4A")

    assert page["items"] == []
    assert [item["certNumber"] for item in page["similarItems"]] == ["HU071127-20014A"]


def test_look_alikes_are_omitted_when_the_number_exists(load_page, create_certification):
    create_certification(source=Source.RRA, cert_number="R-C-T0C-U10PRO")
    create_certification(source=Source.RRA, cert_number="R-C-TOC-U10PRO")

    page = load_page("R-C-T0C-U10PRO")

    assert [item["certNumber"] for item in page["items"]] == ["R-C-T0C-U10PRO"]
    assert page["similarItems"] == []


@pytest.mark.parametrize("q", ["SM-S938NZKAKOO", "SM-S938BZKAEUB"])
def test_model_that_a_retail_code_starts_with_is_similar(load_page, create_certification, q):
    create_certification(model_name="SM-S938N", derived_models=("SM-S938B",))
    create_certification(model_name="SM-S931N")

    page = load_page(q)

    assert page["items"] == []
    assert [item["modelName"] for item in page["similarItems"]] == ["SM-S938N"]


def test_unknown_number_is_reported_as_a_number(load_page):
    assert load_page("인증번호 CB063R121-7001A")["certNumber"] == "CB063R121-7001A"


def test_recalled_number_without_a_record_returns_the_recall(load_page, create_recall):
    create_recall(cert_numbers=("CB063R121-7001A",), product_name="물총")

    recalls = load_page("cb063r121-7001a")["recalls"]

    assert [recall["productName"] for recall in recalls] == ["물총"]


def test_recall_of_another_revision_is_not_returned(load_page, create_recall):
    create_recall(cert_numbers=("CB063R121-7001A",))

    assert load_page("CB063R121-7001B")["recalls"] == []


def test_recall_of_a_stored_number_is_left_to_its_record(
    load_page, create_certification, create_recall
):
    create_certification(cert_number="CB063R121-7001A")
    create_recall(cert_numbers=("CB063R121-7001A",))

    page = load_page("CB063R121-7001A")

    assert page["items"][0]["isRecalled"]
    assert page["recalls"] == []
