"""Index tokens: the n-grams of a search text, and tags for the values that searches filter by."""

from collections.abc import Iterable
from datetime import date

from certradar.domain.search.hangul import KEYS_BY_SYLLABLE

PRODUCT_TOKEN_PREFIX = "P"


def list_ngrams(text: str) -> list[str]:
    text = text.replace("'", "_").replace("\\", "_")
    return [
        text[index : index + 3]
        if first < "\x80" and second < "\x80"
        else first + KEYS_BY_SYLLABLE.get(second, second)
        for index, (first, second) in enumerate(zip(text, text[1:], strict=False))
    ]


def build_tag(value: object) -> str:
    return f"-{value}"


def build_month_tag(day: date) -> str:
    return build_tag(f"{day.year}.{day.month}")


def format_tsvector(tokens: Iterable[str]) -> str:
    return "'" + "' '".join(tokens) + "'"
