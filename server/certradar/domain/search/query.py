"""Turns typed text into the conditions that a record or a company must meet."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass, replace

from certradar.domain.search.conditions import (
    AllOf,
    AnyOf,
    Completion,
    Condition,
    ProductSubstring,
    Substring,
    require_all,
    require_any,
)
from certradar.domain.search.hangul import list_completions
from certradar.domain.search.numbers import extract_numbers
from certradar.domain.search.vocabulary import Vocabulary
from certradar.domain.search.words import expand_words, split_words
from certradar.domain.text import normalize_text

MIN_QUERY_LENGTH = 2

# The Cheonjiin keypad shows these while a vowel is being composed.
_VOWEL_STROKES = normalize_text("ㆍᆢ·‥")


@dataclass(frozen=True, slots=True)
class TextQuery:
    words: tuple[str, ...]
    condition: Condition
    added_terms: tuple[str, ...]


def is_too_short(text: str) -> bool:
    """Tell whether `text` is neither blank, which lists every record, nor long enough to match."""
    return bool(text.strip()) and len(normalize_text(text)) < MIN_QUERY_LENGTH


def choose_query(
    text: str, vocabulary: Vocabulary, has_match: Callable[[Condition], bool]
) -> TextQuery:
    """Read `text` as typed, unless that has no match and its last syllable may be incomplete."""
    query = parse_query(text, vocabulary)
    incomplete_query = parse_incomplete_query(text, vocabulary)
    if incomplete_query is None or has_match(query.condition):
        return query
    added_terms = dict.fromkeys([*query.added_terms, *incomplete_query.added_terms])
    return replace(incomplete_query, added_terms=tuple(added_terms))


def parse_query(text: str, vocabulary: Vocabulary) -> TextQuery:
    """Read `text` as typed. A certification number in it matches whatever surrounds it."""
    words = split_words(text)
    expanded = expand_words(words, vocabulary)
    numbers = [Substring(normalize_text(number)) for number in extract_numbers(text)]
    return TextQuery(tuple(words), require_any(expanded.condition, *numbers), expanded.added_terms)


def parse_incomplete_query(text: str, vocabulary: Vocabulary) -> TextQuery | None:
    """Read `text` as if its last syllable were still being typed. None if it ends otherwise."""
    typed_text = " ".join(split_words(text)).rstrip(_VOWEL_STROKES + " ")
    completions = list_completions(typed_text[-1:])
    if not completions:
        return None
    *complete_words, last_word = words = typed_text.split(" ")
    expanded = expand_words(complete_words, vocabulary)
    endings = [Completion(last_word[:-1] + start, syllables) for start, syllables in completions]
    names = [expand_words([name], vocabulary) for name in _complete_name(endings, vocabulary)]
    last_condition = require_any(*endings, *(name.condition for name in names))
    added_terms = [term for item in [expanded, *names] for term in item.added_terms]
    return TextQuery(
        tuple(words), require_all(expanded.condition, last_condition), tuple(added_terms)
    )


def _complete_name(endings: list[Completion], vocabulary: Vocabulary) -> list[str]:
    """Return the shortest name that starts with one of `endings`, if any: 갤럭ㅅ is 갤럭시."""
    names = [
        name
        for ending in endings
        if len(ending.text) >= MIN_QUERY_LENGTH
        for name in vocabulary
        if name.startswith(ending.text)
        and name != ending.text
        and name[len(ending.text)] in ending.next_characters
    ]
    return sorted(names, key=len)[:1]


def list_highlight_terms(query: TextQuery) -> list[str]:
    """Return the normalized strings that a match of `query` may contain."""
    texts = [*_iterate_texts(query.condition), *map(normalize_text, query.added_terms)]
    return list(dict.fromkeys(filter(None, texts)))


def _iterate_texts(condition: Condition) -> Iterator[str]:
    match condition:
        case Substring(text) | ProductSubstring(text) | Completion(text):
            yield text.strip()
        case AllOf(conditions) | AnyOf(conditions):
            for child in conditions:
                yield from _iterate_texts(child)
