"""Looks up the certification numbers in typed text."""

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from certradar.database.certifications import NEWEST_FIRST
from certradar.database.models import Certification
from certradar.domain.search.numbers import get_number_key, list_number_candidates
from certradar.domain.text import normalize_text


@dataclass(frozen=True, slots=True)
class NumberMatches:
    exact: list[Certification]
    look_alikes: list[Certification]


def find_number_matches(session: Session, text: str) -> NumberMatches:
    """Order the exact matches as `text` names them, each spelling as typed before the others."""
    candidates = list_number_candidates(text)
    if not candidates:
        return NumberMatches([], [])
    records = session.scalars(
        select(Certification)
        .where(Certification.number_key.in_(map(get_number_key, candidates)))
        .order_by(*NEWEST_FIRST)
    ).all()
    typed_first = sorted(records, key=lambda record: record.cert_number not in candidates)
    exact = [
        record
        for number in dict.fromkeys(map(normalize_text, candidates))
        for record in typed_first
        if normalize_text(record.cert_number) == number
    ]
    return NumberMatches(exact, [record for record in records if record not in exact])
