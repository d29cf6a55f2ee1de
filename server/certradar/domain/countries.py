"""Maps the agencies' country names to ISO 3166 alpha-2 codes."""

import re
import unicodedata
from collections.abc import Iterator
from functools import lru_cache

from babel import Locale

from certradar.domain.data_files import load_data_file
from certradar.domain.text import normalize_text

# CLDR lists these regions, which ISO 3166-1 does not assign to a country.
_NON_COUNTRY_CODES = re.compile(r"\d+|AC|CP|CQ|DG|EA|EU|EZ|IC|QO|TA|UN|XA|XB|ZZ")
_SEPARATORS = re.compile(r"[,./;:·ᆞ&+>()\[\]]|및|외\d")


def _load_codes_by_name() -> dict[str, str]:
    cldr_names = {
        name: code
        for language in ("en", "ko")
        for code, name in Locale(language).territories.items()
        if not _NON_COUNTRY_CODES.fullmatch(code)
    }
    agency_names = {
        name: code for code, names in load_data_file("countries.toml").items() for name in names
    }
    return {normalize_text(name): code for name, code in (cldr_names | agency_names).items()}


_CODES_BY_NAME = _load_codes_by_name()


@lru_cache(maxsize=4096)
def get_country_code(country_name: str | None) -> str | None:
    """Return the code of the first known country in `country_name`, or None."""
    names = map(normalize_text, _list_candidates(country_name or ""))
    return next((_CODES_BY_NAME[name] for name in names if name in _CODES_BY_NAME), None)


def _list_candidates(text: str) -> Iterator[str]:
    # Longer candidates come first: a name can contain a separator or a space.
    yield text
    for part in _SEPARATORS.split(unicodedata.normalize("NFKC", text)):
        yield part
        yield from part.split()[:1]
