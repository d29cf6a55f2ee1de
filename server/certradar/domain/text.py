"""The one normalization that stored text and queries share."""

import unicodedata
from functools import lru_cache

import regex

_IGNORED_CHARACTERS = regex.compile(r"[\p{White_Space}\p{Dash}\p{Default_Ignorable_Code_Point}]+")

# iOS types these for the straight quotes that most records have.
_CURLY_QUOTES = str.maketrans("‘’“”", "''\"\"")


@lru_cache(maxsize=2**16)
def normalize_text(text: str) -> str:
    """Fold width, case and quotes, then remove white space, dashes and zero-width characters."""
    folded_text = unicodedata.normalize("NFKC", text).casefold().translate(_CURLY_QUOTES)
    # By default `regex` releases the GIL, and each short match then costs a thread switch.
    return _IGNORED_CHARACTERS.sub("", folded_text, concurrent=False)
