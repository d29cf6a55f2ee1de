"""Deterministic ids. Devices store them, so a rebuilt database must produce the same values."""

import hashlib

from certradar.domain.enums import Source

ID_LENGTH = 20


def build_id(*parts: str) -> str:
    return hashlib.sha256("\n".join(parts).encode()).hexdigest()[:ID_LENGTH]


def build_certification_id(source: Source, cert_number: str) -> str:
    # cert_number is not normalized: "R-R-ZAt-Onew" and "R-R-ZAt-ONEW" are different records.
    return build_id("certification", source, cert_number)


def build_company_id(normalized_name: str) -> str:
    return build_id("company", normalized_name)
