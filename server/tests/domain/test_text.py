import string
import unicodedata

from hypothesis import given
from hypothesis import strategies as st

from certradar.domain.text import normalize_text

FULL_WIDTH_OFFSET = ord("Ａ") - ord("A")

record_texts = st.text(
    st.sampled_from(string.printable)
    | st.characters(min_codepoint=ord("가"), max_codepoint=ord("힣"))
)


@given(record_texts, st.text(" \t\n\u00a0\u3000-‐‑–—−－\u00ad\u200b\u200d\ufeff", min_size=1))
def test_spaces_dashes_and_zero_width_characters_are_ignored(text, separator):
    assert normalize_text(separator.join(text)) == normalize_text(text)


@given(record_texts)
def test_case_is_ignored(text):
    assert normalize_text(text.swapcase()) == normalize_text(text)


@given(st.text(string.ascii_letters + string.digits + string.punctuation))
def test_width_is_ignored(text):
    full_width_text = "".join(chr(ord(character) + FULL_WIDTH_OFFSET) for character in text)

    assert normalize_text(full_width_text) == normalize_text(text)


@given(st.text())
def test_decomposition_is_ignored(text):
    assert normalize_text(unicodedata.normalize("NFD", text)) == normalize_text(text)


@given(record_texts, record_texts, record_texts)
def test_substring_remains_a_substring(prefix, text, suffix):
    assert normalize_text(text) in normalize_text(prefix + text + suffix)
