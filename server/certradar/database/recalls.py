"""Stores KC recalls and finds those of a certification number."""

from collections.abc import Sequence
from dataclasses import asdict, fields

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from certradar.database.models import Recall, RecallNumber
from certradar.database.write_locks import acquire_record_lock
from certradar.domain.cert_numbers import get_number_family
from certradar.domain.recalls import build_recall_id, find_superseded_recall_ids
from certradar.domain.records import SourceRecall, StoreCounts


def store_recalls(session: Session, recalls: Sequence[SourceRecall]) -> StoreCounts:
    """Upsert `recalls`. Of a recall that both routes report, only the API's copy is kept."""
    acquire_record_lock(session)
    # The ids are computed again, because those of a file depend on the normalization rules.
    stored_rows = {
        build_recall_id(_build_source_recall(row)): row for row in session.scalars(select(Recall))
    }
    incoming_recalls = {build_recall_id(recall): recall for recall in recalls}
    stored_recalls = {key: _build_source_recall(row) for key, row in stored_rows.items()}
    superseded_ids = find_superseded_recall_ids((stored_recalls | incoming_recalls).values())
    for recall_id in superseded_ids & stored_rows.keys():
        session.delete(stored_rows[recall_id])
    written_ids = incoming_recalls.keys() - superseded_ids
    for recall_id in written_ids:
        row = stored_rows.get(recall_id) or Recall(id=recall_id)
        _copy_values(incoming_recalls[recall_id], row)
        session.add(row)
    session.flush()
    return StoreCounts(
        inserted=len(written_ids - stored_rows.keys()),
        updated=len(written_ids & stored_rows.keys()),
    )


def list_recalls(session: Session, cert_number: str, number_family: str | None) -> list[Recall]:
    """Return the recalls that name `cert_number` or its bare `number_family`, newest first."""
    conditions = RecallNumber.list_number_conditions(cert_number, number_family)
    return _list_recalls_where(session, or_(*conditions))


def list_family_recalls(session: Session, number_family: str) -> list[Recall]:
    """Return the recalls that name any revision in `number_family`, newest first."""
    return _list_recalls_where(session, RecallNumber.number_family == number_family)


def _list_recalls_where(session: Session, number_condition: ColumnElement[bool]) -> list[Recall]:
    statement = (
        select(Recall)
        .where(Recall.numbers.any(number_condition))
        .order_by(Recall.publish_date.desc(), Recall.id)
    )
    return list(session.scalars(statement))


def _build_source_recall(row: Recall) -> SourceRecall:
    return SourceRecall(**{field.name: getattr(row, field.name) for field in fields(SourceRecall)})


def _copy_values(recall: SourceRecall, row: Recall) -> None:
    """Copy the values that `recall` has. An omitted value never erases a stored one."""
    values = asdict(recall)
    if cert_numbers := values.pop("cert_numbers"):
        row.numbers = [
            RecallNumber(cert_number=number, number_family=get_number_family(number))
            for number in cert_numbers
        ]
    for name, value in values.items():
        if value is not None:
            setattr(row, name, value)
