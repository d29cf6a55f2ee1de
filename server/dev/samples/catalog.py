"""The data files that samples are drawn from."""

import tomllib
from pathlib import Path
from typing import Any

from pydantic import BaseModel

from certradar.domain.enums import Source


class KcListing(BaseModel):
    names: list[str]
    category: str
    number_template: str


class ProductType(BaseModel):
    rra_names: list[str] = []
    kc: KcListing | None = None

    def list_sources(self) -> list[Source]:
        listings = {Source.RRA: self.rra_names, Source.KC: self.kc}
        return [source for source, listing in listings.items() if listing]


class Factory(BaseModel):
    manufacturer: str
    country: str


class SampleCompany(BaseModel):
    spellings: list[str]
    rra_code: str
    factories: list[Factory]
    model_templates: dict[str, str]
    """By product type."""


class Sector(BaseModel):
    name_suffixes: list[str]
    products: list[str]
    countries: list[str]


class CompanyCatalog(BaseModel):
    model_templates: list[str]
    name_parts: dict[str, list[str]]
    sectors: list[Sector]
    brands: list[SampleCompany]


class RecallNotice(BaseModel):
    category_prefix: str
    defect: str
    hazard: str
    remedy: str


def _load_file(file_name: str) -> dict[str, Any]:
    return tomllib.loads((Path(__file__).parent / "data" / file_name).read_text("utf-8"))


PRODUCT_TYPES = {key: ProductType(**value) for key, value in _load_file("products.toml").items()}
COMPANY_CATALOG = CompanyCatalog(**_load_file("companies.toml"))
RECALL_NOTICES = [RecallNotice(**notice) for notice in _load_file("recalls.toml")["notices"]]
BRAND_SPELLINGS = {spelling for brand in COMPANY_CATALOG.brands for spelling in brand.spellings}
