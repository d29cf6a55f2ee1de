"""What a typed word means beyond its letters: brands, product lines, synonyms and categories."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from pydantic import BaseModel

from certradar.domain.data_files import load_data_file
from certradar.domain.enums import Category
from certradar.domain.search.brands import Brand, load_brands
from certradar.domain.search.conditions import (
    Condition,
    ModelSeries,
    ProductSubstring,
    Substring,
    Tagged,
    require_all,
)
from certradar.domain.text import normalize_text


@dataclass(frozen=True, slots=True)
class Expansion:
    """One more way for a word to match, and the `term` that describes it to the user."""

    term: str
    condition: Condition


Vocabulary = dict[str, list[Expansion]]
_Entry = tuple[tuple[str, ...], Expansion]


class _ProductLine(BaseModel, extra="forbid"):
    names: tuple[str, ...]
    brand: str
    model_prefixes: tuple[str, ...] = ()
    categories: tuple[Category, ...] = ()


class _SynonymGroup(BaseModel, extra="forbid"):
    names: tuple[str, ...]
    products: tuple[str, ...] = ()
    keywords: tuple[str, ...] = ()
    categories: tuple[Category, ...] = ()


class _Synonyms(BaseModel, extra="forbid"):
    groups: tuple[_SynonymGroup, ...]
    category_names: dict[Category, tuple[str, ...]]

    def expand_category(self, category: Category) -> Expansion:
        return Expansion(self.category_names[category][0], Tagged(category))


@cache
def load_record_vocabulary() -> Vocabulary:
    synonyms = _Synonyms(**load_data_file("synonyms.toml"))
    return _index_entries(
        [*_list_brand_entries(), *_list_line_entries(synonyms), *_list_synonym_entries(synonyms)]
    )


@cache
def load_company_vocabulary() -> Vocabulary:
    return _index_entries(_list_brand_entries())


def _index_entries(entries: list[_Entry]) -> Vocabulary:
    vocabulary: Vocabulary = {}
    for names, expansion in entries:
        for name in map(normalize_text, names):
            expansions = vocabulary.setdefault(name, [])
            if not _is_redundant(expansion.condition, name):
                expansions.append(expansion)
    return vocabulary


def _is_redundant(condition: Condition, name: str) -> bool:
    """Tell whether `name` itself occurs in every match of `condition`."""
    return isinstance(condition, Substring | ProductSubstring) and name in condition.text


def _expand_brand(brand: Brand) -> Expansion:
    return Expansion(brand.main_company_name, Tagged(brand.key))


def _list_brand_entries() -> list[_Entry]:
    return [(brand.names, _expand_brand(brand)) for brand in load_brands()]


def _list_line_entries(synonyms: _Synonyms) -> Iterator[_Entry]:
    brands = {name: expansion for names, expansion in _list_brand_entries() for name in names}
    for entry in load_data_file("product_lines.toml")["lines"]:
        line = _ProductLine(**entry)
        brand = brands[line.brand]
        models = [Expansion(prefix, ModelSeries(prefix)) for prefix in line.model_prefixes]
        for subset in [*models, *map(synonyms.expand_category, line.categories)]:
            condition = require_all(brand.condition, subset.condition)
            yield line.names, Expansion(f"{brand.term} {subset.term}", condition)


def _list_synonym_entries(synonyms: _Synonyms) -> Iterator[_Entry]:
    for group in synonyms.groups:
        for product in group.products:
            yield group.names, Expansion(product, ProductSubstring(normalize_text(product)))
        for keyword in group.keywords:
            yield group.names, Expansion(keyword, Substring(normalize_text(keyword)))
        for category in group.categories:
            yield group.names, synonyms.expand_category(category)
    for category, names in synonyms.category_names.items():
        yield names, synonyms.expand_category(category)
