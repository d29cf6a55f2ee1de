"""Turns a condition into the tsquery that finds its candidates in the token index.

Every match is a candidate. A candidate may hold the right tokens in the wrong order, so the SQL
checks the condition again.
"""

from collections.abc import Iterable
from itertools import islice

from certradar.domain.search.conditions import (
    Abbreviation,
    AllOf,
    AnyOf,
    Completion,
    Condition,
    ModelIn,
    ModelSeries,
    Not,
    ProductSubstring,
    Substring,
    Tagged,
)
from certradar.domain.search.tokens import (
    MODEL_SEPARATOR,
    PRODUCT_PREFIX,
    TRIGRAM_ALPHABET,
    build_tag,
    list_ngrams,
    list_unigrams,
    quote_tokens,
)
from certradar.domain.text import normalize_text

# The time to start an index scan grows with the square of its token count.
MAX_INDEXED_WORD_COUNT = 8

# None stands for every record: no token selects those that hold one Latin letter or digit.
TokenQuery = str | None


def build_token_query(condition: Condition) -> TokenQuery:
    match condition:
        case Substring(text) | Abbreviation(text):
            return _build_substring_query(text)
        case ProductSubstring(text):
            return _build_substring_query(text, PRODUCT_PREFIX)
        case Completion(text, next_characters):
            endings = (text[-1:] + character for character in next_characters)
            return intersect_queries(
                [_build_substring_query(text), _build_any_token_query(endings)]
            )
        case ModelSeries(prefix):
            return _build_substring_query(MODEL_SEPARATOR + normalize_text(prefix))
        case ModelIn(models):
            return _build_substring_query(MODEL_SEPARATOR + models[0])
        case Tagged(value):
            return build_tag_query([value])
        case AllOf(conditions):
            queries = filter(None, map(build_token_query, conditions))
            return intersect_queries(islice(queries, MAX_INDEXED_WORD_COUNT))
        case AnyOf(conditions):
            return _unite_queries([build_token_query(condition) for condition in conditions])
        case Not():
            return None


def build_tag_query(values: Iterable[str]) -> str:
    """Return the tsquery of the records that are tagged with any of `values`."""
    return _build_any_token_query(map(build_tag, values))


def intersect_queries(queries: Iterable[TokenQuery]) -> TokenQuery:
    return "&".join(filter(None, queries)) or None


def _build_any_token_query(tokens: Iterable[str]) -> str:
    return f"({quote_tokens(tokens, '|')})"


def _unite_queries(queries: list[TokenQuery]) -> TokenQuery:
    return None if None in queries else f"({'|'.join(filter(None, queries))})"


def _build_substring_query(text: str, prefix: str = "") -> TokenQuery:
    if len(text) < 2:
        return _build_any_token_query([text]) if list_unigrams(text) else None
    ngrams = list_ngrams(text)
    if not list_unigrams(text[-2:]):
        # In a record, the last pair of `text` may start a trigram with any next character.
        pair = ngrams.pop()
        if not ngrams:
            return _build_any_token_query(prefix + pair + end for end in ["", *TRIGRAM_ALPHABET])
    return quote_tokens((prefix + ngram for ngram in ngrams), "&")
