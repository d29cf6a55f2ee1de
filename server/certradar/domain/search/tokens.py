"""Index tokens: the n-grams of a search text, and tags for the values that searches filter by.

Normalized text has no white space, dash or capital letter, so those characters are free to mark
fields and kinds of token.
"""

import re
import string
from collections.abc import Iterable

MODEL_SEPARATOR = "\t"
FIELD_SEPARATOR = "\n"
PRODUCT_PREFIX = "P"
DISCOVERY_PREFIX = "discovered:"

# A pair of these characters occurs in too many records to select any, so they form trigrams.
TRIGRAM_ALPHABET = string.ascii_lowercase + string.digits + MODEL_SEPARATOR + FIELD_SEPARATOR

_NGRAM = re.compile(f"(?=([{TRIGRAM_ALPHABET}]{{3}}|..))", re.DOTALL)
_UNIGRAM = re.compile(f"[^{TRIGRAM_ALPHABET}]")


def list_ngrams(text: str) -> list[str]:
    """Return the trigram, or else the bigram, that starts at each position of `text`."""
    return _NGRAM.findall(text)


def list_unigrams(text: str) -> list[str]:
    """Return the characters that select records on their own, as in the query 삼성 폰."""
    return _UNIGRAM.findall(text)


def build_tag(value: str) -> str:
    """Return the token of a filter value, a brand key, a month or a year."""
    return f"-{value}"


def quote_tokens(tokens: Iterable[str], separator: str) -> str:
    """Join `tokens` as the quoted lexemes of a tsvector or tsquery literal."""
    # No token holds NUL, so the whole list is escaped at once.
    escaped_text = "\0".join(tokens).replace("\\", "\\\\").replace("'", "''")
    return "'" + escaped_text.replace("\0", f"'{separator}'") + "'"
