"""Hangul as it is typed on the standard two-set keyboard."""

import re
import unicodedata
from functools import cache
from itertools import product

# The QWERTY keys of each jamo, in the order in which Unicode enumerates them.
_INITIAL_KEYS = list("rRseEfaqQtTdwWczxvg")
_VOWEL_KEYS = [*"koiOjpuPh", "hk", "ho", "hl", *"yn", "nj", "np", "nl", *"bm", "ml", "l"]
_FINAL_KEYS = [
    *["", "r", "R", "rt", "s", "sw", "sg", "e", "f", "fr", "fa", "fq", "ft", "fx", "fv", "fg"],
    *["a", "q", "qt", "t", "T", "d", "w", "c", "z", "x", "v", "g"],
]

_KEYS_BY_SYLLABLE = {
    chr(code_point): "".join(keys)
    for code_point, keys in enumerate(product(_INITIAL_KEYS, _VOWEL_KEYS, _FINAL_KEYS), ord("가"))
}
_SYLLABLES_BY_KEYS = {keys: syllable for syllable, keys in _KEYS_BY_SYLLABLE.items()}
# The 2,350 syllables in common use are those that EUC-KR encodes in two bytes.
COMMON_SYLLABLES = [
    syllable for syllable in _KEYS_BY_SYLLABLE if len(syllable.encode("euc-kr")) == 2
]
# NFKC turns the lone jamo of a keyboard (ㅈ, ㅓ) into these conjoining jamo.
_KEYS_BY_CHARACTER = {
    **{chr(code_point): keys for code_point, keys in enumerate(_INITIAL_KEYS, 0x1100)},
    **{chr(code_point): keys for code_point, keys in enumerate(_VOWEL_KEYS, 0x1161)},
    **{
        unicodedata.normalize("NFKC", cluster): keys
        for cluster, keys in zip(
            "ㄳㄵㄶㄺㄻㄼㄽㄾㄿㅀㅄ", [keys for keys in _FINAL_KEYS if len(keys) == 2], strict=True
        )
    },
    **_KEYS_BY_SYLLABLE,
}


def _build_alternation(keys: list[str]) -> str:
    return f"(?:{'|'.join(sorted(keys, key=len, reverse=True))})"


_VOWEL = _build_alternation(_VOWEL_KEYS)
# A consonant before a vowel starts the next syllable.
_SYLLABLE_KEYS = re.compile(
    f"{_build_alternation(_INITIAL_KEYS)}{_VOWEL}{_build_alternation(_FINAL_KEYS)}(?!{_VOWEL})"
)
_UNSHIFTED_KEYS = re.compile("[^QWERTOP]")


def get_initials(text: str) -> str:
    """Replace each syllable of `text` with its initial consonant, in normalized form."""
    return re.sub("[가-힣]", lambda match: unicodedata.normalize("NFD", match[0])[0], text)


def list_completions(character: str) -> list[tuple[str, str]]:
    """Return what `character` can become with more keys, as (fixed text, possible next syllables).

    저 can become 전. 틉 can become 틊, or 트 followed by a syllable that starts with ㅂ.
    """
    keys = _KEYS_BY_CHARACTER.get(character)
    if keys is None:
        return []
    completions = [("", _get_syllables_starting_with(keys))]
    if keys[:-1] in _SYLLABLES_BY_KEYS:
        completions.append((_SYLLABLES_BY_KEYS[keys[:-1]], _get_syllables_starting_with(keys[-1])))
    return [(text, syllables) for text, syllables in completions if syllables]


@cache
def _get_syllables_starting_with(prefix: str) -> str:
    return "".join(
        syllable for syllable in COMMON_SYLLABLES if _KEYS_BY_SYLLABLE[syllable].startswith(prefix)
    )


def switch_keyboard_layout(text: str) -> str | None:
    """Return what the keys of `text` type in the other layout, or None if that is not a word."""
    text = unicodedata.normalize("NFKC", text).strip()
    latin_text = "".join(_KEYS_BY_CHARACTER.get(character, character) for character in text)
    if latin_text != text:
        return latin_text
    keys = text.lower() if text.isupper() else _UNSHIFTED_KEYS.sub(lambda key: key[0].lower(), text)
    hangul_text = _SYLLABLE_KEYS.sub(lambda match: _SYLLABLES_BY_KEYS[match[0]], keys)
    is_word = hangul_text != keys and not re.search("[A-Za-z]", hangul_text)
    return hangul_text if is_word else None
