"""The PostgreSQL channel on which writers announce new records to every API process."""

import json
from collections import Counter
from collections.abc import Iterable

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certradar.domain.records import SourceRecord

NEW_RECORDS_CHANNEL = "new_records"


def notify_new_records(session: Session, records: Iterable[SourceRecord]) -> None:
    """Queue `{"source", "insertedCount"}` per source. PostgreSQL delivers it on commit."""
    for source, count in Counter(record.source for record in records).items():
        payload = json.dumps({"source": source, "insertedCount": count})
        session.execute(select(func.pg_notify(NEW_RECORDS_CHANNEL, payload)))
