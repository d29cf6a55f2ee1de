"""KC certification number families."""

import re

_REVISION_LETTERS = re.compile(r"(?<=\d)[A-Z]+$")


def get_number_family(cert_number: str) -> str:
    """Return `cert_number` upper-cased, without revision letters: HU071406-18008A is …-18008."""
    return _REVISION_LETTERS.sub("", cert_number.upper())
