"""Splits typed text into words, and adds what each word means."""

import unicodedata
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import regex

from certradar.domain.search.conditions import (
    Abbreviation,
    Condition,
    Substring,
    require_all,
    require_any,
)
from certradar.domain.search.vocabulary import Vocabulary
from certradar.domain.text import normalize_text

# A longer text is a pasted label, whose words would each add conditions to a search.
MAX_EXPANDED_WORD_COUNT = 8
MAX_ABBREVIATION_LENGTH = 3

# A colon after a digit belongs to a ratio, such as the scale 1:18 of a toy car.
_CAPTION = r"\S*[^\s\d] ?:"
_LEGAL_FORM = r"주식회사|유한회사|\([주유]\)"
_OPTIONAL_WORD = regex.compile(f"{_CAPTION}|{_LEGAL_FORM}")


@dataclass(frozen=True, slots=True)
class ExpandedWords:
    condition: Condition
    added_terms: tuple[str, ...]


def split_words(text: str) -> list[str]:
    """Return the normalized words of `text`. Joined, they equal `normalize_text(text)`."""
    parts = regex.split(r"\p{White_Space}", unicodedata.normalize("NFKC", text))
    words = list(filter(None, map(normalize_text, parts)))
    # Nearly every record holds each character of "S 9 3 8", so that text is one word.
    is_spelled_out = len(words) > 1 and all(len(word) == 1 and word.isascii() for word in words)
    return ["".join(words)] if is_spelled_out else words


def drop_optional_words(words: Sequence[str]) -> tuple[str, ...]:
    """Remove the captions of a pasted label (모델명:), and legal forms, whose spelling varies."""
    return tuple(split_words(_OPTIONAL_WORD.sub(" ", " ".join(words))))


def is_abbreviation(word: str, vocabulary: Vocabulary) -> bool:
    return word in vocabulary and word.isascii() and len(word) <= MAX_ABBREVIATION_LENGTH


def expand_words(words: Sequence[str], vocabulary: Vocabulary) -> ExpandedWords:
    """Require every word, as typed or by its meaning in `vocabulary`."""
    if len(words) > MAX_EXPANDED_WORD_COUNT:
        return ExpandedWords(require_all(*map(Substring, words)), ())
    phrases = [_expand_phrase(phrase, vocabulary) for phrase in _group_phrases(words, vocabulary)]
    return ExpandedWords(
        require_all(*(phrase.condition for phrase in phrases)),
        tuple(dict.fromkeys(term for phrase in phrases for term in phrase.added_terms)),
    )


def _group_phrases(words: Sequence[str], vocabulary: Vocabulary) -> Iterator[Sequence[str]]:
    """Yield the longest runs of words that form one name (헤어 드라이어), and other words alone."""
    while words:
        lengths = range(len(words), 1, -1)
        length = next((length for length in lengths if "".join(words[:length]) in vocabulary), 1)
        yield words[:length]
        words = words[length:]


def _expand_phrase(words: Sequence[str], vocabulary: Vocabulary) -> ExpandedWords:
    text = "".join(words)
    as_typed = require_all(*map(Substring, words))
    if text in vocabulary:
        expansions = vocabulary[text]
        # LG must not find the derived model LH85WMFWLGC, or the manufacturer Digital Group.
        if len(words) == 1 and is_abbreviation(text, vocabulary):
            as_typed = Abbreviation(text)
        return ExpandedWords(
            require_any(as_typed, *(expansion.condition for expansion in expansions)),
            # A term that contains `text` repeats what the user typed.
            tuple(item.term for item in expansions if text not in normalize_text(item.term)),
        )
    if names := _split_compound(text, vocabulary):
        compound = expand_words(names, vocabulary)
        return ExpandedWords(require_any(as_typed, compound.condition), compound.added_terms)
    return ExpandedWords(as_typed, ())


def _split_compound(text: str, vocabulary: Vocabulary) -> tuple[str, str] | None:
    """Split two names that were typed without a space, as in 삼성노트북."""
    pairs = ((text[:index], text[index:]) for index in range(len(text) - 1, 0, -1))
    return next((pair for pair in pairs if all(name in vocabulary for name in pair)), None)
