"""The records and recalls that the stand-in publishes."""

import threading
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

from certradar.domain.enums import Source
from certradar.domain.records import SourceRecall, SourceRecord


@dataclass(frozen=True, slots=True)
class Entry:
    """A record with the values that only the agency assigns."""

    record: SourceRecord
    uid: int
    registered_date: date


class Register:
    """Safe to change while the server's threads read it."""

    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._entries: dict[Source, dict[str, Entry]] = {source: {} for source in Source}
        self._recalls: dict[str, SourceRecall] = {}

    def put_records(self, records: Iterable[SourceRecord], registered_date: date | None) -> None:
        with self._lock:
            for record in records:
                entries = self._entries[record.source]
                entry = entries.get(record.cert_number) or Entry(
                    record, len(entries) + 1, record.cert_date
                )
                entries[record.cert_number] = Entry(
                    record, entry.uid, registered_date or entry.registered_date
                )

    def put_recalls(self, recalls: Iterable[SourceRecall]) -> None:
        with self._lock:
            for recall in recalls:
                if recall.recall_uid is None:
                    raise ValueError(f"recall_uid is required for an API recall, got {recall}")
                self._recalls[recall.recall_uid] = recall

    def get_entry(self, source: Source, cert_number: str) -> Entry | None:
        with self._lock:
            return self._entries[source].get(cert_number)

    def list_entries(self, source: Source) -> list[Entry]:
        with self._lock:
            return list(self._entries[source].values())

    def list_recalls(self) -> list[SourceRecall]:
        with self._lock:
            return list(self._recalls.values())
