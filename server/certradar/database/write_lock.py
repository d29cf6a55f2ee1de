"""The lock that serializes writes to records, recalls and aggregates."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

WRITE_LOCK_KEY = 1


def acquire_write_lock(session: Session) -> None:
    """Wait for the lock and hold it until the transaction ends. Readers never wait for it.

    Both sources update the same company rows, and every writer reads before it writes.
    """
    session.execute(select(func.pg_advisory_xact_lock(WRITE_LOCK_KEY)))


def try_acquire_write_lock(session: Session) -> bool:
    return bool(session.scalar(select(func.pg_try_advisory_xact_lock(WRITE_LOCK_KEY))))
