"""Brands, and the company names under which the agencies list them."""

from functools import cache

from pydantic import BaseModel

from certradar.domain.companies import normalize_company_name
from certradar.domain.data_files import load_data_file
from certradar.domain.search.tokens import FIELD_SEPARATOR
from certradar.domain.text import normalize_text

_WILDCARD = "*"


class Brand(BaseModel, extra="forbid", frozen=True):
    names: tuple[str, ...]
    companies: tuple[str, ...]
    is_electronics: bool

    @property
    def main_company_name(self) -> str:
        return self.companies[0].removesuffix(_WILDCARD)

    def list_patterns(self) -> list[str]:
        """Return `companies` as substrings of a search text, anchored to the ends of a name."""
        return [
            FIELD_SEPARATOR + normalize_text(company.removesuffix(_WILDCARD))
            if company.endswith(_WILDCARD)
            else _enclose_name(normalize_company_name(company))
            for company in self.companies
        ]


@cache
def load_brands() -> list[Brand]:
    return [
        Brand(**entry, is_electronics=section == "electronics")
        for section, entries in load_data_file("brands.toml").items()
        for entry in entries
    ]


def is_major_brand(normalized_company_name: str) -> bool:
    """Tell whether the company belongs to one of the electronics brands."""
    return _enclose_name(normalized_company_name).startswith(_get_electronics_patterns())


@cache
def _get_electronics_patterns() -> tuple[str, ...]:
    brands = [brand for brand in load_brands() if brand.is_electronics]
    return tuple(pattern for brand in brands for pattern in brand.list_patterns())


def _enclose_name(normalized_name: str) -> str:
    return FIELD_SEPARATOR + normalized_name + FIELD_SEPARATOR
