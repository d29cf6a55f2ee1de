"""Turns typed text into the condition that a record or a company must meet."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass

from certradar.domain.search.completion import expand_incomplete_words
from certradar.domain.search.conditions import (
    MATCH_ALL,
    Abbreviation,
    AllOf,
    AnyOf,
    Completion,
    Condition,
    ModelSeries,
    Not,
    ProductSubstring,
    Substring,
    require_any,
)
from certradar.domain.search.numbers import extract_numbers
from certradar.domain.search.vocabulary import Vocabulary
from certradar.domain.search.words import drop_optional_words, expand_words, split_words
from certradar.domain.text import normalize_text

MIN_QUERY_LENGTH = 2


@dataclass(frozen=True, slots=True)
class TextQuery:
    """`words` is empty when the text is blank or too short."""

    words: tuple[str, ...]
    condition: Condition
    added_terms: tuple[str, ...] = ()


def parse_query(
    text: str, vocabulary: Vocabulary, *, min_length: int = MIN_QUERY_LENGTH
) -> TextQuery:
    """Read `text` as typed. Blank text matches everything, and text under `min_length` nothing."""
    if text.strip() and len(normalize_text(text)) < min_length:
        return TextQuery((), Not(MATCH_ALL))
    words = split_words(text)
    expanded = expand_words(words, vocabulary)
    # A certification number matches whatever the label around it says.
    numbers = [Substring(normalize_text(number)) for number in extract_numbers(text)]
    return TextQuery(tuple(words), require_any(expanded.condition, *numbers), expanded.added_terms)


def resolve_query(
    text: str,
    vocabulary: Vocabulary,
    has_match: Callable[[Condition], bool],
    *,
    min_length: int = MIN_QUERY_LENGTH,
) -> TextQuery:
    """Parse `text`, and relax it while nothing matches.

    The optional words are dropped first, if `min_length` characters remain. Then the last syllable
    is read as incomplete.
    """
    query = parse_query(text, vocabulary, min_length=min_length)
    required_words = drop_optional_words(query.words)
    can_drop_words = required_words != query.words and len("".join(required_words)) >= min_length
    if can_drop_words and not has_match(query.condition):
        query = parse_query(" ".join(required_words), vocabulary, min_length=min_length)
    expanded = expand_incomplete_words(query.words, vocabulary)
    if expanded is None or has_match(query.condition):
        return query
    added_terms = dict.fromkeys(query.added_terms + expanded.added_terms)
    return TextQuery(query.words, expanded.condition, tuple(added_terms))


def list_highlight_terms(query: TextQuery) -> list[str]:
    """Return the normalized strings that a match of `query` may contain."""
    texts = map(normalize_text, [*_iterate_texts(query.condition), *query.added_terms])
    return list(dict.fromkeys(filter(None, texts)))


def _iterate_texts(condition: Condition) -> Iterator[str]:
    match condition:
        case Substring(text) | ProductSubstring(text) | Abbreviation(text) | Completion(text):
            yield text
        case ModelSeries(prefix):
            yield prefix
        case AllOf(conditions) | AnyOf(conditions):
            for child in conditions:
                yield from _iterate_texts(child)
