"""Keyset cursors: the sort key of the last item of a page."""

import re
from dataclasses import dataclass
from datetime import date
from typing import Self

from certradar.domain.ids import ID_LENGTH

_ID = f"([0-9a-f]{{{ID_LENGTH}}})"
_RECORD_CURSOR = re.compile(rf"(\d)\.(\d{{4}}-\d\d-\d\d)\.{_ID}", re.ASCII)
_COMPANY_CURSOR = re.compile(rf"(\d{{1,9}})\.{_ID}", re.ASCII)

EXACT_NUMBER_RANK = 0


class InvalidCursorError(ValueError):
    def __init__(self) -> None:
        super().__init__("cursor must be the nextCursor of a previous page")


@dataclass(frozen=True, slots=True)
class RecordCursor:
    """`rank` is `EXACT_NUMBER_RANK`, or the position of the record's tier counted from 1."""

    rank: int
    cert_date: date
    id: str

    def encode(self) -> str:
        return f"{self.rank}.{self.cert_date.isoformat()}.{self.id}"

    @classmethod
    def decode(cls, cursor: str) -> Self:
        rank, cert_date, record_id = _split_cursor(cursor, _RECORD_CURSOR)
        try:
            return cls(int(rank), date.fromisoformat(cert_date), record_id)
        except ValueError as error:
            raise InvalidCursorError from error


@dataclass(frozen=True, slots=True)
class CompanyCursor:
    total_count: int
    id: str

    def encode(self) -> str:
        return f"{self.total_count}.{self.id}"

    @classmethod
    def decode(cls, cursor: str) -> Self:
        total_count, company_id = _split_cursor(cursor, _COMPANY_CURSOR)
        return cls(int(total_count), company_id)


def _split_cursor(cursor: str, pattern: re.Pattern[str]) -> tuple[str, ...]:
    match = pattern.fullmatch(cursor)
    if match is None:
        raise InvalidCursorError
    return match.groups()
