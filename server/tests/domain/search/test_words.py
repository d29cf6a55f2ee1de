import unicodedata

from hypothesis import given
from hypothesis import strategies as st

from certradar.domain.search.tokens import (
    FIELD_SEPARATOR,
    MODEL_SEPARATOR,
    PRODUCT_PREFIX,
    build_tag,
)
from certradar.domain.search.words import split_words
from certradar.domain.text import normalize_text


@given(st.text())
def test_words_join_to_the_normalized_text(text):
    assert "".join(split_words(text)) == normalize_text(text)


@given(st.text(), st.sampled_from(["NFC", "NFD", "NFKC", "NFKD"]))
def test_words_do_not_depend_on_the_unicode_form(text, form):
    assert split_words(unicodedata.normalize(form, text)) == split_words(text)


@given(st.text())
def test_normalized_text_holds_no_character_that_the_index_reserves(text):
    reserved_characters = {FIELD_SEPARATOR, MODEL_SEPARATOR, PRODUCT_PREFIX, build_tag("")}

    assert reserved_characters.isdisjoint(normalize_text(text + "".join(reserved_characters)))
