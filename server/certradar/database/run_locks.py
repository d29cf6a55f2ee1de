"""Advisory locks that allow one run at a time per source and group of run kinds.

PostgreSQL releases a lock when its connection ends, so a killed process leaves none behind.
"""

import zlib
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from enum import Enum

from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from certradar.database.engine import SessionFactory, connect_with_autocommit
from certradar.domain.enums import RunKind, Source
from certradar.domain.schedule import SCHEDULED_KINDS


class RunGroup(Enum):
    """Run kinds that exclude each other."""

    SCHEDULED = SCHEDULED_KINDS
    RECHECK = (RunKind.RECHECK,)
    BACKFILL = (RunKind.BACKFILL,)
    IMPORT = (RunKind.IMPORT,)


@dataclass(frozen=True, slots=True)
class RunLock:
    """The lock of `group` for one source, or for all sources when `source` is None."""

    group: RunGroup
    source: Source | None = None

    @property
    def key(self) -> int:
        return zlib.crc32(f"run:{self.group.name}:{self.source}".encode())


@contextmanager
def hold_run_lock(
    session_factory: SessionFactory, lock: RunLock, *, is_blocking: bool
) -> Iterator[bool]:
    """Hold `lock` for the block, and yield whether it was acquired."""
    # A run can last hours, and a transaction left open that long can hit server timeouts.
    with connect_with_autocommit(session_factory) as connection:
        if is_blocking:
            connection.execute(select(func.pg_advisory_lock(lock.key)))
        elif not connection.scalar(select(func.pg_try_advisory_lock(lock.key))):
            yield False
            return
        try:
            yield True
        finally:
            # A connection that was dropped meanwhile has released the lock already.
            with suppress(OperationalError):
                connection.execute(select(func.pg_advisory_unlock(lock.key)))


def is_any_lock_held(session_factory: SessionFactory, locks: list[RunLock]) -> bool:
    with connect_with_autocommit(session_factory) as connection:
        attempts = [func.pg_try_advisory_xact_lock_shared(lock.key) for lock in locks]
        return not all(connection.execute(select(*attempts)).one())


def wait_until_released(session_factory: SessionFactory, locks: list[RunLock]) -> None:
    """Block while another connection holds one of `locks`."""
    with connect_with_autocommit(session_factory) as connection:
        for lock in locks:
            connection.execute(select(func.pg_advisory_xact_lock_shared(lock.key)))
