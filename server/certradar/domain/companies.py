"""Reduces the spellings of a company's name to one normalized name.

Patterns run with `concurrent=False`, for the reason given in `normalize_text`.
"""

import unicodedata
from collections.abc import Iterable
from functools import lru_cache

import regex

from certradar.domain.data_files import load_data_file

_CACHE_SIZE = 2**17
_MIN_NAME_LENGTH = 2

_DATA = load_data_file("company_names.toml")
_FORMS = _DATA["legal_forms"]
_BRANCHES = _DATA["branches"]


def _join_patterns(patterns: Iterable[str]) -> str:
    return "(?:" + "|".join(patterns).replace(" ", r"\W*") + ")"


_WORD_START = r"(?-i:(?<![A-Za-z])|(?<=[a-z])(?=[A-Z]))"
_LEADING_FORMS = rf"(?:\W*?{_join_patterns(_FORMS['leading'])})*+"
_TERMINAL_FORM = _join_patterns(_FORMS["terminal"])
# The lookaround keeps the end of an initialism: the S.A. of U.S.A. is no legal form.
_TRAILING_FORM = (
    r"(?!(?<=\b[a-z]\.)[a-z]\.[a-z]\W*$)"
    rf"(?:{_TERMINAL_FORM}|{_join_patterns(_FORMS['unspaced'])}"
    rf"|{_WORD_START}{_join_patterns(_FORMS['separate'])})"
)
_LOCATION = _join_patterns(_BRANCHES["locations"])
_BRANCH_TYPE = _join_patterns(_BRANCHES["types"])
_ANY_BRANCH_TYPE = _join_patterns(_BRANCHES["types"] + _BRANCHES["qualified_types"])
_BRANCH_NUMBER = r"(?:제\s*)?\d\s*"

_LEADING_FORMS_PATTERN = regex.compile(rf"^{_LEADING_FORMS}", regex.IGNORECASE)
_TRAILING_FORM_PATTERN = regex.compile(rf"(?<=\w\W*){_TRAILING_FORM}\W*$", regex.IGNORECASE)
# A translation in the other script, as in 아띠랑(Attirang) and EM2(이엠투).
_TRANSLATION_PATTERN = regex.compile(
    r"\p{Hangul}[^(]*\K\(\P{Hangul}+$|^\P{Hangul}+\K\([\p{Hangul}\s]{2,}\)\W*$"
)
# Each pattern matches the text to remove. \K drops what precedes it from the match.
_BRANCH_PATTERNS = [
    regex.compile(pattern, regex.IGNORECASE)
    for pattern in (
        # 엘지전자(주)창원2공장, Canon Vietnam Co. Ltd. Que Vo Factory
        rf"^{_LEADING_FORMS}(?:[^()]|\([^()]*\))+?{_TERMINAL_FORM}"
        rf"(?:[\s.,&]*{_TRAILING_FORM}(?:\b|$))*\.?\K.*",
        # (주)세고스(광주공장)
        rf"\s*\([^()]*{_ANY_BRANCH_TYPE}\)$",
        # (주)위닉스화성공장, 태양정밀2공장. The lookahead spares most names the list of locations.
        rf"^(?=.*{_ANY_BRANCH_TYPE}).*?\K"
        rf"[\s/-]*(?:{_LOCATION}\s*(?:{_BRANCH_NUMBER})?|{_BRANCH_NUMBER})"
        rf"{_ANY_BRANCH_TYPE}\s*\d?$",
        # (주)우람 진량공장: a location that is not listed
        rf"^{_TERMINAL_FORM}.+\K\s\w+{_ANY_BRANCH_TYPE}$",
        # (주)아르디온지점
        rf"\s*{_BRANCH_TYPE}$",
    )
]
_NON_ALPHANUMERIC_PATTERN = regex.compile(r"[^\p{L}\p{N}]+")


@lru_cache(maxsize=_CACHE_SIZE)
def strip_branch(name: str) -> str:
    """Return `name` in NFKC, without the plant or branch that follows the company's own name."""
    spelling = " ".join(unicodedata.normalize("NFKC", name).split())
    for pattern in _BRANCH_PATTERNS:
        candidate = pattern.sub("", spelling, count=1, concurrent=False)
        if candidate != spelling and len(_normalize_spelling(candidate)) >= _MIN_NAME_LENGTH:
            spelling = candidate
    return spelling


@lru_cache(maxsize=_CACHE_SIZE)
def normalize_company_name(name: str) -> str:
    """Return the key that a company's spellings share, or "" when `name` names no company."""
    normalized_name = _normalize_spelling(strip_branch(name))
    return "" if normalized_name in _DATA["placeholders"] else normalized_name


def _normalize_spelling(spelling: str) -> str:
    text = _LEADING_FORMS_PATTERN.sub("", spelling, concurrent=False)
    text = _TRANSLATION_PATTERN.sub("", text, concurrent=False)
    while legal_form := _TRAILING_FORM_PATTERN.search(text, concurrent=False):
        text = text[: legal_form.start()]
    return _NON_ALPHANUMERIC_PATTERN.sub("", text.casefold(), concurrent=False)
