import pytest

from certradar.sources.text import clean_description, clean_text, split_list, unescape_entities


@pytest.mark.parametrize("text", ["", " \r\n", "-", " - ", "null", "\u3000", "\x00"])
def test_placeholder_is_a_missing_value(text):
    assert clean_text(text) is None


def test_white_space_collapses_to_single_spaces():
    assert clean_text("\n\t Sun\u00a0 Fire\r\n280R ") == "Sun Fire 280R"


@pytest.mark.parametrize("character", ["\x00", "\ud800", "\u200b", "\ufeff"], ids=ascii)
def test_unprintable_character_is_removed(character):
    assert clean_text(f"SM-{character}S938") == "SM-S938"


def test_description_loses_its_tags():
    assert clean_description('<a href="/notice">공지</a><BR/>환불') == "공지\n환불"


def test_description_keeps_angle_brackets_that_are_not_tags():
    assert clean_description("<공간거리> 2 < d, t > 5") == "<공간거리> 2 < d, t > 5"


def test_entity_needs_its_semicolon():
    assert unescape_entities("R&amp;D &#40;Pen&note&#41;") == "R&D (Pen&note)"


@pytest.mark.parametrize(
    ("text", "expected_items"),
    [
        ("C100,C100S , CX100,", ("C100", "C100S", "CX100")),
        ("PARTYBOX 330\r\nXTREME 5", ("PARTYBOX 330", "XTREME 5")),
        ("A1 (N, X(2), Y),B2 [L, R]", ("A1 (N, X(2), Y)", "B2 [L, R]")),
        ("A1 (N, X\nB2,C3", ("A1 (N, X", "B2", "C3")),
        ("1) A1, 2) B2", ("1) A1", "2) B2")),
        ("A1,A1", ("A1",)),
    ],
)
def test_list_splits_on_line_breaks_and_commas_outside_brackets(text, expected_items):
    assert split_list(text) == expected_items
