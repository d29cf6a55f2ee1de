"""Certification numbers and retail codes in typed text."""

import unicodedata

import regex

from certradar.domain.text import normalize_text

MIN_MODEL_LENGTH = 5

_LOOK_ALIKES = str.maketrans("oil", "011")
_DASH = regex.compile(r"\p{Dash}")
_INVISIBLE_CHARACTER = regex.compile(r"\p{Default_Ignorable_Code_Point}")

# O, I and l pass as digits, so that a misread number is still recognized as one.
_DIGIT = "[0-9OIL]"
_KC_NUMBER = (
    rf"(?=[A-Z]*\d)[A-Z]{{1,2}}(?:{_DIGIT}{{3}}[A-Z]{_DIGIT}{{3,5}}|{_DIGIT}{{5,6}})"
    rf" ?- ?{_DIGIT}{{4,5}}[A-Z]{{0,3}}(?:-\d\w?)?"
)
_RRA_NUMBER = r"(?:R-[CRIS]|(?:MSIP|KCC)-[A-Z]{3})-\w{3}-[\w-]*\w"
_NUMBER = regex.compile(rf"\b(?:{_RRA_NUMBER}|{_KC_NUMBER})\b", regex.ASCII | regex.IGNORECASE)
# RRA's older formats (E-G021-01-2328, SUN-SCHUR) have no fixed shape.
_CODE = regex.compile(r"\w[\w/-]{6,}\w", regex.ASCII)


def get_number_key(cert_number: str) -> str:
    """Return the key shared by numbers that are equal up to O/0 and I/l/1, once normalized."""
    return normalize_text(cert_number).translate(_LOOK_ALIKES)


def extract_numbers(text: str) -> list[str]:
    """Return the parts of `text` that have the format of a KC or an RRA number."""
    return [number.replace(" ", "") for number in _NUMBER.findall(_clean_text(text))]


def list_number_candidates(text: str) -> list[str]:
    """Return all of `text`, and each part of it, that may equal a certification number."""
    cleaned_text = _clean_text(text)
    parts = [cleaned_text, *extract_numbers(text), *_CODE.findall(cleaned_text)]
    return [part for part in dict.fromkeys(parts) if part and part.isascii()]


def list_model_prefixes(text: str) -> list[str]:
    """Return the models that `text` may be a retail code of: SM-S938NZKAKOO is an SM-S938N."""
    code = normalize_text(text)
    if not code.isascii():
        return []
    prefixes = [code[:length] for length in range(MIN_MODEL_LENGTH, len(code))]
    return [prefix for prefix in prefixes if regex.search(r"\d", prefix)]


def _clean_text(text: str) -> str:
    visible_text = _INVISIBLE_CHARACTER.sub("", unicodedata.normalize("NFKC", text))
    return _DASH.sub("-", visible_text).strip()
