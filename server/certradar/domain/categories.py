"""Estimates a record's category with the ordered rules of `data/categories.toml`."""

import re
import unicodedata
from dataclasses import dataclass
from functools import lru_cache
from typing import Literal

from pydantic import BaseModel

from certradar.domain.companies import normalize_company_name
from certradar.domain.data_files import load_data_file
from certradar.domain.enums import Category
from certradar.domain.records import SourceRecord

_FieldName = Literal["agency_category", "model_name", "product_name"]

_DATA = load_data_file("categories.toml")
_MAX_TERM_TOKEN_COUNT = 12
_IGNORED_WORDS = re.compile("|".join(_DATA["ignored_words"]))
# Korean compounds have no dependable spaces, so each syllable is a token. English words are whole
# tokens, which keeps "phone" from matching "Microphone".
_TOKEN = re.compile(r"[가-힣]|[a-z]+|\d+")
_QUALIFIER_START = re.compile(r"[()\[\],]|\b(?:with|for)\b")
_PREFIX_IGNORED_CHARACTERS = re.compile(r"[\s,·ᆞ]")


class _RuleDefinition(BaseModel, extra="forbid"):
    field: _FieldName
    companies: tuple[str, ...] = ()
    prefixes: dict[Category, list[str]] = {}
    terms: dict[Category, list[str]] = {}


@dataclass(frozen=True, eq=False)
class _Rule:
    field: _FieldName
    companies: tuple[str, ...]
    categories_by_prefix: dict[str, Category]
    categories_by_term: dict[str, Category]


def classify_category(record: SourceRecord) -> Category:
    company_name = normalize_company_name(record.company_name or "")
    for rule in _RULES:
        if rule.companies and not company_name.startswith(rule.companies):
            continue
        value = getattr(record, rule.field)
        if value and (category := _apply_rule(rule, value)):
            return category
    return Category.OTHER


@lru_cache(maxsize=2**16)
def _apply_rule(rule: _Rule, value: str) -> Category | None:
    if rule.categories_by_prefix:
        return _match_longest_prefix(rule.categories_by_prefix, _normalize_prefix(value))
    phrases = _QUALIFIER_START.split(_IGNORED_WORDS.sub("", _fold_case(value)))
    categories = (_match_last_term(rule.categories_by_term, phrase) for phrase in phrases)
    return next(filter(None, categories), None)


def _match_longest_prefix(categories: dict[str, Category], text: str) -> Category | None:
    prefixes = (text[:length] for length in range(len(text), 0, -1))
    return next((categories[prefix] for prefix in prefixes if prefix in categories), None)


def _match_last_term(categories: dict[str, Category], phrase: str) -> Category | None:
    """Match the longest term that ends last, since "Tablet Keyboard" is a keyboard."""
    tokens = _TOKEN.findall(phrase)
    for end_index in range(len(tokens), 0, -1):
        for start_index in range(max(0, end_index - _MAX_TERM_TOKEN_COUNT), end_index):
            if category := categories.get("".join(tokens[start_index:end_index])):
                return category
    return None


def _fold_case(text: str) -> str:
    return unicodedata.normalize("NFKC", text).casefold()


def _normalize_prefix(text: str) -> str:
    # Hyphens are kept: Samsung's SM-A is a phone, and its SMA- an amplifier.
    return _PREFIX_IGNORED_CHARACTERS.sub("", _fold_case(text))


def _compile_rule(definition: _RuleDefinition) -> _Rule:
    return _Rule(
        field=definition.field,
        companies=tuple(map(normalize_company_name, definition.companies)),
        categories_by_prefix={
            _normalize_prefix(prefix): category
            for category, prefixes in definition.prefixes.items()
            for prefix in prefixes
        },
        categories_by_term={
            "".join(_TOKEN.findall(_fold_case(term))) + plural_suffix: category
            for plural_suffix in ("es", "s", "")
            for category, terms in definition.terms.items()
            for term in terms
        },
    )


_RULES = [_compile_rule(_RuleDefinition(**definition)) for definition in _DATA["rules"]]
