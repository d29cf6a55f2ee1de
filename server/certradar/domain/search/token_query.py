"""Turns a condition into the tsqueries that find its candidates in the token index.

Every match is a candidate. A candidate may hold the right tokens in the wrong order, so the SQL
checks the condition again.
"""

from collections.abc import Iterable
from itertools import islice

from more_itertools import flatten, partition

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

# The tsqueries that a candidate must all match: each is one token, or alternatives in parentheses.
# An empty list stands for every record: no token selects those that hold one Latin letter or digit.
TokenTerms = list[str]


def list_token_terms(condition: Condition) -> TokenTerms:
    match condition:
        case Substring(text) | Abbreviation(text):
            return _list_substring_terms(text)
        case ProductSubstring(text):
            return _list_substring_terms(text, PRODUCT_PREFIX)
        case Completion(text, next_characters):
            endings = (text[-1:] + character for character in next_characters)
            return [*_list_substring_terms(text), _build_any_token_term(endings)]
        case ModelSeries(prefix):
            return _list_substring_terms(MODEL_SEPARATOR + normalize_text(prefix))
        case ModelIn(models):
            return _list_substring_terms(MODEL_SEPARATOR + models[0])
        case Tagged(value):
            return [build_tag_term([value])]
        case AllOf(conditions):
            term_lists = filter(None, map(list_token_terms, conditions))
            return list(flatten(islice(term_lists, MAX_INDEXED_WORD_COUNT)))
        case AnyOf(conditions):
            return _unite_terms([list_token_terms(condition) for condition in conditions])
        case Not():
            return []


def build_tag_term(values: Iterable[str]) -> str:
    """Return the tsquery of the records that are tagged with any of `values`."""
    return _build_any_token_term(map(build_tag, values))


def group_terms(terms: TokenTerms) -> list[str]:
    """Return one tsquery per index condition: the single tokens together, then each alternative.

    GIN evaluates a whole condition for each row, but a later one only where the earlier ones hold.
    """
    tokens, alternatives = partition(lambda term: term.startswith("("), dict.fromkeys(terms))
    return list(filter(None, ["&".join(tokens), *sorted(alternatives, key=len)]))


def _build_any_token_term(tokens: Iterable[str]) -> str:
    alternatives = list(tokens)
    term = quote_tokens(alternatives, "|")
    return term if len(alternatives) == 1 else f"({term})"


def _unite_terms(branches: list[TokenTerms]) -> TokenTerms:
    """Return the terms that all `branches` share, then the alternatives of what remains."""
    shared_terms = [term for term in branches[0] if all(term in branch for branch in branches)]
    remainders = [
        "&".join(term for term in branch if term not in shared_terms) for branch in branches
    ]
    return [*shared_terms, f"({'|'.join(remainders)})"] if all(remainders) else shared_terms


def _list_substring_terms(text: str, prefix: str = "") -> TokenTerms:
    if len(text) < 2:
        return [_build_any_token_term([text])] if list_unigrams(text) else []
    ngrams = list_ngrams(text)
    if not list_unigrams(text[-2:]):
        # In a record, the last pair of `text` may start a trigram with any next character.
        pair = ngrams.pop()
        if not ngrams:
            return [_build_any_token_term(prefix + pair + end for end in ["", *TRIGRAM_ALPHABET])]
    return [_build_any_token_term([prefix + ngram]) for ngram in _drop_overlapping_trigrams(ngrams)]


def _drop_overlapping_trigrams(ngrams: list[str]) -> list[str]:
    """Keep every second trigram of a run. They select nearly the same rows in half the time."""
    return [
        ngram
        for index, ngram in enumerate(ngrams)
        if index % 2 == 0 or [len(item) for item in ngrams[index - 1 : index + 2]] != [3, 3, 3]
    ]
