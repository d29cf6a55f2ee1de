"""Brands, and the company names under which the agencies list them."""

import re
from functools import cache, lru_cache

from pydantic import BaseModel

from certradar.domain.data_files import load_data_file

_WILDCARD = "*"


class Brand(BaseModel, extra="forbid", frozen=True):
    names: tuple[str, ...]
    companies: tuple[str, ...]
    is_electronics: bool

    @property
    def key(self) -> str:
        return f"brand:{self.names[0]}"

    @property
    def main_company_name(self) -> str:
        return self.companies[0].strip(_WILDCARD)


@cache
def load_brands() -> list[Brand]:
    return [
        Brand(**entry, is_electronics=section == "electronics")
        for section, entries in load_data_file("brands.toml").items()
        for entry in entries
    ]


@lru_cache(maxsize=2**17)
def find_brand(normalized_company_name: str) -> Brand | None:
    match = _compile_company_pattern().fullmatch(normalized_company_name)
    return load_brands()[match.lastindex - 1] if match and match.lastindex else None


def is_major_brand(normalized_company_name: str) -> bool:
    """Tell whether the company belongs to one of the electronics brands."""
    brand = find_brand(normalized_company_name)
    return brand is not None and brand.is_electronics


@cache
def _compile_company_pattern() -> re.Pattern[str]:
    """Return a pattern of normalized company names, with one group per brand."""
    groups = ("|".join(map(_translate_company, brand.companies)) for brand in load_brands())
    return re.compile("|".join(f"({group})" for group in groups))


def _translate_company(company: str) -> str:
    return ".*".join(re.sub(r"\W", "", part) for part in company.casefold().split(_WILDCARD))
