"""Cleaning of the text values that the agencies publish."""

import html
import re
import unicodedata

import regex

from certradar.domain.text import normalize_text

_MISSING_VALUES = frozenset({"", "-", "null"})
# PostgreSQL cannot store NUL or a lone surrogate, and the rest of these classes are invisible.
_UNPRINTABLE_CHARACTERS = regex.compile(r"[\p{Cc}\p{Cf}\p{Cs}]")
_HTML_ENTITY = re.compile(r"&#?\w+;")
_LINE_BREAK_TAG = re.compile(r"<br\s*/?>", re.IGNORECASE)
# Only Latin names are tags: recall notices put Korean headings, such as <공간거리>, in brackets.
_HTML_TAG = re.compile(r"</?[A-Za-z]+(?:\s+[A-Za-z-]+=[^<>]*)?>")


def clean_text(text: str) -> str | None:
    """Return `text` as one trimmed line in NFC, or None when it stands for a missing value."""
    line = " ".join(text.split())
    if not line.isprintable():
        line = " ".join(_UNPRINTABLE_CHARACTERS.sub("", line).split())
    return None if line in _MISSING_VALUES else unicodedata.normalize("NFC", line)


def clean_description(markup: str) -> str | None:
    """Return the non-empty lines of `markup` as plain text."""
    text = unescape_entities(_HTML_TAG.sub("", _LINE_BREAK_TAG.sub("\n", markup)))
    return "\n".join(filter(None, map(clean_text, text.splitlines()))) or None


def normalize_column_name(name: str) -> str:
    # RRA words its headers in two ways: "인증번호" and "인증/등록 번호".
    return normalize_text(name).replace("인증/등록", "인증")


def unescape_entities(text: str) -> str:
    # html.unescape alone also accepts an entity with no semicolon: "Pen&note" would lose "&not".
    return _HTML_ENTITY.sub(lambda entity: html.unescape(entity[0]), text)


def split_lines(text: str) -> tuple[str, ...]:
    """Return the distinct non-empty lines of `text`, cleaned."""
    return tuple(dict.fromkeys(filter(None, map(clean_text, text.splitlines()))))


def split_list(text: str) -> tuple[str, ...]:
    """Split `text` as `split_lines` does, and also on commas outside brackets."""
    return split_lines("\n".join(map(_replace_outer_commas, text.splitlines())))


def _replace_outer_commas(line: str) -> str:
    if "," not in line:
        return line
    characters = []
    bracket_depth = 0
    for character in line:
        if character in "([{（":
            bracket_depth += 1
        elif character in ")]}）":
            bracket_depth = max(bracket_depth - 1, 0)
        characters.append("\n" if character == "," and bracket_depth == 0 else character)
    return "".join(characters)
