"""Upkeep that follows a bulk load or a change of the rule data."""

from collections.abc import Iterator
from datetime import datetime

from sqlalchemy import delete, select, text
from sqlalchemy.orm import Session

from certradar.database.aggregates import maintain_aggregates
from certradar.database.certification_rows import build_stored_record
from certradar.database.engine import SessionFactory, connect_with_autocommit
from certradar.database.models import (
    Base,
    Certification,
    Company,
    CompanyMonthly,
    CompanyShare,
    DailyStats,
    RegisterSummary,
    StatShare,
)
from certradar.database.storage import overwrite_records
from certradar.database.write_locks import acquire_aggregate_lock, acquire_record_lock

REBUILD_BATCH_SIZE = 10_000
AGGREGATE_MODELS = (Company, CompanyMonthly, CompanyShare, DailyStats, RegisterSummary, StatShare)

_TABLE_NAMES = ", ".join(Base.metadata.tables)


def analyze_tables(session: Session) -> None:
    """Refresh the planner's statistics after a bulk load, without waiting for autovacuum."""
    for table in Base.metadata.sorted_tables:
        # No plan depends on the statistics of the tokens, which take the longest to compute.
        names = [column.name for column in table.columns if column.name != "search_tokens"]
        session.execute(text(f"ANALYZE {table.name} ({', '.join(names)})"))


def vacuum_tables(session_factory: SessionFactory) -> None:
    """Remove dead rows, merge the search indexes' pending lists and refresh the statistics."""
    with connect_with_autocommit(session_factory) as connection:
        connection.execute(text(f"VACUUM ANALYZE {_TABLE_NAMES}"))


def rebuild_records(session: Session, now: datetime) -> Iterator[int]:
    """Apply the current rules to every record and recount. Yields the size of each batch.

    Readers see the old values until the caller commits.
    """
    acquire_record_lock(session)
    acquire_aggregate_lock(session)
    for model in AGGREGATE_MODELS:
        session.execute(delete(model))
    certifications = session.scalars(
        select(Certification)
        .order_by(Certification.cert_date, Certification.id)
        .execution_options(yield_per=REBUILD_BATCH_SIZE)
    )
    with maintain_aggregates(session, now):
        for batch in certifications.partitions():
            overwrite_records(session, map(build_stored_record, batch))
            yield len(batch)
