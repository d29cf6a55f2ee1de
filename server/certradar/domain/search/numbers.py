"""Certification numbers and model codes inside typed text."""

from certradar.domain.text import normalize_text

_LOOK_ALIKES = str.maketrans("oil", "011")


def get_number_key(cert_number: str) -> str:
    """Return the key shared by numbers that are equal up to O/0 and I/l/1, once normalized."""
    return normalize_text(cert_number).translate(_LOOK_ALIKES)
