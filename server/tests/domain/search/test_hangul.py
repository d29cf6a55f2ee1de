import pytest
from hypothesis import given
from hypothesis import strategies as st

from certradar.domain.search.hangul import get_initials, list_completions, switch_keyboard_layout
from certradar.domain.text import normalize_text


def list_completed_texts(character):
    completions = list_completions(normalize_text(character))
    return [text + syllable for text, syllables in completions for syllable in syllables]


def test_initials_equal_the_normalized_consonants():
    assert get_initials("lg삼성전자") == normalize_text("LGㅅㅅㅈㅈ")


@pytest.mark.parametrize(
    ("character", "expected"),
    [("ㅈ", "전"), ("저", "전"), ("고", "광"), ("달", "닭"), ("틉", "트북"), ("닭", "달걀")],
)
def test_character_completes_to_what_more_keys_would_type(character, expected):
    assert expected in list_completed_texts(character)


@pytest.mark.parametrize(("character", "other"), [("ㅈ", "천"), ("저", "장"), ("틉", "트럭")])
def test_completion_keeps_the_typed_keys(character, other):
    assert other not in list_completed_texts(character)


@pytest.mark.parametrize("character", ["a", "1", "ㅓ", ""])
def test_character_that_starts_no_syllable_has_no_completion(character):
    assert list_completed_texts(character) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("tkatjd", "삼성"),
        ("TKATJD", "삼성"),
        ("Cndwjsrl", "충전기"),
        ("tkatjd shxmqnr", "삼성 노트북"),
        ("dhksrn", "완구"),
        ("Qhfhfh", "뽀로로"),
        ("ekfr", "닭"),
        ("ㄴ므녀ㅜㅎ", "samsung"),
        ("ㅣㅎ", "lg"),
    ],
)
def test_text_is_converted_to_the_other_layout(text, expected):
    assert switch_keyboard_layout(text) == expected


@pytest.mark.parametrize("text", ["samsung", "12345", ""])
def test_keys_that_type_no_korean_word_are_not_converted(text):
    assert switch_keyboard_layout(text) is None


@given(st.text(st.characters(min_codepoint=ord("가"), max_codepoint=ord("힣"))))
def test_switching_the_layout_twice_restores_korean_text(text):
    word = f"가{text}"

    assert switch_keyboard_layout(switch_keyboard_layout(word)) == word
