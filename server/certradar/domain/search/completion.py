"""Reads words whose last syllable is still being typed."""

from collections.abc import Sequence

from certradar.domain.search.conditions import Completion, require_all, require_any
from certradar.domain.search.hangul import list_completions
from certradar.domain.search.vocabulary import Vocabulary
from certradar.domain.search.words import ExpandedWords, expand_words
from certradar.domain.text import normalize_text

# One syllable starts too many names to tell which of them is meant.
MIN_NAME_PREFIX_LENGTH = 2

# The Cheonjiin keypad shows these while a vowel is being composed.
_VOWEL_STROKES = normalize_text("ㆍᆢ·‥")


def expand_incomplete_words(words: Sequence[str], vocabulary: Vocabulary) -> ExpandedWords | None:
    """Require `words` with any ending that more keys can type.

    Return None unless they end in Hangul, or when the last word is a known, hence complete, name.
    """
    *complete_words, last_word = " ".join(words).rstrip(_VOWEL_STROKES + " ").split(" ")
    completions = [
        Completion(last_word[:-1] + text, syllables)
        for text, syllables in list_completions(last_word[-1:])
    ]
    if not completions or last_word in vocabulary:
        return None
    start = expand_words(complete_words, vocabulary)
    ending, added_terms = require_any(*completions), start.added_terms
    if name := _find_completed_name(completions, vocabulary):
        meaning = expand_words([name], vocabulary)
        ending, added_terms = (
            require_any(ending, meaning.condition),
            added_terms + meaning.added_terms,
        )
    return ExpandedWords(require_all(start.condition, ending), added_terms)


def _find_completed_name(completions: list[Completion], vocabulary: Vocabulary) -> str | None:
    """Return the shortest name that starts with one of `completions`: 갤럭ㅅ is 갤럭시."""
    names = [
        name
        for completion in completions
        if (length := len(completion.text)) >= MIN_NAME_PREFIX_LENGTH
        for name in vocabulary
        if name.startswith(completion.text)
        and name[length:].startswith(tuple(completion.next_characters))
    ]
    return min(names, key=len, default=None)
