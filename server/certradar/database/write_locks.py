"""The two locks of writers, taken in this order and held until the transaction ends.

Every writer reads before it writes. Readers wait for neither lock.
"""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

RECORD_LOCK_KEY = 1
AGGREGATE_LOCK_KEY = 2


def acquire_record_lock(session: Session, *, is_shared: bool = False) -> None:
    """Guard certifications and recalls. Writers that share the lock must write different rows."""
    acquire_lock = func.pg_advisory_xact_lock_shared if is_shared else func.pg_advisory_xact_lock
    session.execute(select(acquire_lock(RECORD_LOCK_KEY)))


def acquire_aggregate_lock(session: Session) -> None:
    """Guard the aggregates, whose rows are common to both sources and to all batches."""
    session.execute(select(func.pg_advisory_xact_lock(AGGREGATE_LOCK_KEY)))


def try_acquire_aggregate_lock(session: Session) -> bool:
    return bool(session.scalar(select(func.pg_try_advisory_xact_lock(AGGREGATE_LOCK_KEY))))
