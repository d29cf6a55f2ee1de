"""Hangul as it is typed on the standard two-set keyboard."""

import re
import unicodedata
from itertools import product

_FIRST_SYLLABLE_CODE_POINT = ord("가")
# The QWERTY keys of each jamo, in the order in which Unicode enumerates syllables.
_INITIAL_KEYS = list("rRseEfaqQtTdwWczxvg")
_VOWEL_KEYS = [*"koiOjpuPh", "hk", "ho", "hl", *"yn", "nj", "np", "nl", *"bm", "ml", "l"]
_FINAL_KEYS = [
    *["", "r", "R", "rt", "s", "sw", "sg", "e", "f", "fr", "fa", "fq", "ft", "fx", "fv", "fg"],
    *["a", "q", "qt", "t", "T", "d", "w", "c", "z", "x", "v", "g"],
]

KEYS_BY_SYLLABLE = {
    chr(_FIRST_SYLLABLE_CODE_POINT + index): "".join(keys)
    for index, keys in enumerate(product(_INITIAL_KEYS, _VOWEL_KEYS, _FINAL_KEYS))
}


def get_initials(text: str) -> str:
    """Replace each syllable of `text` with its initial consonant, in normalized form."""
    return re.sub("[가-힣]", lambda match: unicodedata.normalize("NFD", match[0])[0], text)
