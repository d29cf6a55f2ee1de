"""Stores certifications and keeps the aggregates equal to them in the same transaction."""

from collections.abc import Collection, Iterable, Sequence
from datetime import datetime
from itertools import tee

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from certradar.database.aggregates import maintain_aggregates
from certradar.database.bulk import copy_rows, match_any, upsert_rows
from certradar.database.certification_rows import build_row, build_stored_record
from certradar.database.models import Certification
from certradar.database.notifications import notify_new_records
from certradar.database.record_changes import stage_changes
from certradar.database.write_locks import acquire_record_lock
from certradar.domain.enums import RunKind
from certradar.domain.ids import build_certification_id
from certradar.domain.merge import merge_record
from certradar.domain.records import SourceRecord, StoreCounts, StoredRecord


def store_records(
    session: Session, records: Sequence[SourceRecord], *, kind: RunKind, now: datetime
) -> StoreCounts:
    """Upsert `records` on (source, cert_number). A number that repeats is counted once."""
    return store_batches(session, [records], kind=kind, now=now)


def store_batches(
    session: Session, batches: Iterable[Sequence[SourceRecord]], *, kind: RunKind, now: datetime
) -> StoreCounts:
    """Like `store_records`, with one batch in memory at a time."""
    # One import runs at a time, and no number occurs in two of its partitions.
    acquire_record_lock(session, is_shared=kind is RunKind.IMPORT)
    with maintain_aggregates(session, now):
        batch_counts = [_store_batch(session, batch, kind, now) for batch in batches]
    return StoreCounts(
        inserted=sum(counts.inserted for counts in batch_counts),
        updated=sum(counts.updated for counts in batch_counts),
    )


def overwrite_records(session: Session, records: Iterable[StoredRecord]) -> None:
    """Rewrite every column of stored `records`. The caller stages the values that this removes."""
    rows = list(map(build_row, records))
    upsert_rows(session, Certification, rows)
    stage_changes(session, rows, delta=1)


def _store_batch(
    session: Session, records: Sequence[SourceRecord], kind: RunKind, now: datetime
) -> StoreCounts:
    # The sort is stable, so the last record with the latest date remains for each number.
    incoming_records = {
        build_certification_id(record.source, record.cert_number): record
        for record in sorted(records, key=lambda record: record.cert_date)
    }
    certifications = _load_certifications(session, incoming_records.keys())
    new_records: list[StoredRecord] = []
    changed_records: dict[Certification, StoredRecord] = {}
    unchanged_ids: list[str] = []
    for record_id, incoming in incoming_records.items():
        certification = certifications.get(record_id)
        stored = build_stored_record(certification) if certification else None
        merged = merge_record(stored, incoming, kind=kind, now=now)
        if merged is None:
            continue
        if stored is None:
            new_records.append(merged)
        elif merged.record == stored.record:
            unchanged_ids.append(record_id)
        else:
            changed_records[certifications[record_id]] = merged

    _insert_records(session, new_records)
    stage_changes(session, map(vars, changed_records), delta=-1)
    overwrite_records(session, changed_records.values())
    _set_updated_at(session, unchanged_ids, now)
    notify_new_records(session, [stored.record for stored in new_records if stored.discovered_at])
    return StoreCounts(inserted=len(new_records), updated=len(changed_records) + len(unchanged_ids))


def _insert_records(session: Session, records: Sequence[StoredRecord]) -> None:
    # Rows are built lazily, so that building overlaps with the COPY.
    copied_rows, staged_rows = tee(map(build_row, records))
    copy_rows(session, Certification.__table__, copied_rows)
    stage_changes(session, staged_rows, delta=1)


def _load_certifications(session: Session, ids: Collection[str]) -> dict[str, Certification]:
    certifications = session.scalars(
        select(Certification)
        .where(match_any(Certification.id, ids))
        .execution_options(populate_existing=True)
    )
    return {certification.id: certification for certification in certifications}


def _set_updated_at(session: Session, ids: Collection[str], now: datetime) -> None:
    # Most records are unchanged when seen again. Writing one unindexed column spares the indexes.
    session.execute(
        update(Certification).where(match_any(Certification.id, ids)).values(updated_at=now),
        execution_options={"synchronize_session": False},
    )
