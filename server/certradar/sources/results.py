"""What a client returns: the valid records, and the rows that it could not use."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from certradar.domain.records import SourceRecall, SourceRecord

RecordT = TypeVar("RecordT", SourceRecord, SourceRecall)


@dataclass(frozen=True, slots=True)
class RejectedRow:
    """An invalid row: where it is ("line 12") and why it was not used."""

    location: str
    cause: str

    def __str__(self) -> str:
        return f"{self.location}: {self.cause}"


@dataclass(frozen=True)
class FetchResult(Generic[RecordT]):
    records: list[RecordT]
    rejected_rows: list[RejectedRow]

    @property
    def row_count(self) -> int:
        return len(self.records) + len(self.rejected_rows)


def concatenate_results(results: Sequence[FetchResult[RecordT]]) -> FetchResult[RecordT]:
    return FetchResult(
        [record for result in results for record in result.records],
        [row for result in results for row in result.rejected_rows],
    )
