from collections import Counter

import pytest

from certradar.domain.companies import normalize_company_name
from certradar.domain.data_files import load_data_file
from certradar.domain.enums import Category
from certradar.domain.search.brands import find_brand, is_major_brand, load_brands
from certradar.domain.text import normalize_text


def test_every_listed_company_resolves_to_its_own_brand():
    unresolved_companies = [
        company
        for brand in load_brands()
        for company in brand.companies
        if find_brand(normalize_company_name(company)) != brand
    ]

    assert unresolved_companies == []


def test_no_name_belongs_to_two_brands():
    name_counts = Counter(normalize_text(name) for brand in load_brands() for name in brand.names)

    assert [name for name, count in name_counts.items() if count > 1] == []


def test_every_category_but_other_has_names():
    assert set(load_data_file("synonyms.toml")["category_names"]) == set(Category) - {
        Category.OTHER
    }


@pytest.mark.parametrize(
    "name", ["삼성전자(주)", "엘지전자(주)창원2공장", "APPLE INC.", "Google LLC"]
)
def test_electronics_company_is_a_major_brand(name):
    assert is_major_brand(normalize_company_name(name))


@pytest.mark.parametrize("name", ["삼성출판사", "(주)애플망고", "레고코리아(주)", "DELLA SYSTEMS"])
def test_other_company_is_not_a_major_brand(name):
    assert not is_major_brand(normalize_company_name(name))
