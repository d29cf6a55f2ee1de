"""Writes and reads the history of collection and import runs."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from certradar.database.models import SyncRun
from certradar.database.run_locks import RunLock
from certradar.domain.enums import RunKind, RunState, Source
from certradar.domain.periods import DateRange, get_kst_date
from certradar.domain.rotation import FULL_CYCLE_DAY_COUNT
from certradar.domain.schedule import MAX_ATTEMPT_COUNT, PastRun, RunPlan

ABANDONED_RUN_ERROR = "The process stopped before the run finished"


def create_collection_run(
    session: Session, source: Source, plan: RunPlan, now: datetime
) -> SyncRun:
    run = SyncRun(
        source=source,
        kind=plan.kind,
        state=RunState.RUNNING,
        run_date=get_kst_date(now),
        started_at=now,
        attempt=plan.attempt,
        date_from=plan.date_range.start,
        date_to=plan.date_range.end,
    )
    session.add(run)
    session.flush()
    return run


def create_import_run(
    session: Session, *, file_name: str, now: datetime, upload_path: str | None = None
) -> SyncRun:
    """Insert a pending import. The worker takes those that have an `upload_path`."""
    run = SyncRun(
        kind=RunKind.IMPORT,
        state=RunState.PENDING,
        run_date=get_kst_date(now),
        started_at=now,
        file_name=file_name,
        upload_path=upload_path,
    )
    session.add(run)
    session.flush()
    return run


def fail_abandoned_runs(session: Session, lock: RunLock) -> None:
    """Fail the running rows of `lock`. The caller holds it, so their process is dead."""
    statement = (
        update(SyncRun)
        .where(SyncRun.state == RunState.RUNNING, SyncRun.kind.in_(lock.group.value))
        .values(state=RunState.FAILED, error=ABANDONED_RUN_ERROR)
    )
    if lock.source is not None:
        statement = statement.where(SyncRun.source == lock.source)
    session.execute(statement)


def list_sync_runs(
    session: Session,
    *,
    limit: int,
    source: Source | None = None,
    kind: RunKind | None = None,
    state: RunState | None = None,
) -> Sequence[SyncRun]:
    """Return the runs that match every given filter, newest first."""
    filters = {"source": source, "kind": kind, "state": state}
    given_filters = {name: value for name, value in filters.items() if value is not None}
    statement = select(SyncRun).filter_by(**given_filters).order_by(SyncRun.id.desc())
    return session.scalars(statement.limit(limit)).all()


def list_past_runs(session: Session, source: Source, today: date) -> list[PastRun]:
    """Return the history that scheduling needs, oldest first.

    That is one rotation cycle, or everything since the last daily success if that is older.
    """
    last_success_date = (
        select(func.max(SyncRun.run_date))
        .filter_by(source=source, kind=RunKind.DAILY, state=RunState.SUCCEEDED)
        .scalar_subquery()
    )
    first_date = func.least(today - timedelta(days=FULL_CYCLE_DAY_COUNT), last_success_date)
    runs = session.scalars(
        select(SyncRun)
        .where(SyncRun.source == source, SyncRun.run_date >= first_date)
        .order_by(SyncRun.id)
    )
    return [
        PastRun(
            kind=run.kind,
            state=run.state,
            date_range=DateRange(run.date_from, run.date_to),
            attempt=run.attempt,
            started_at=run.started_at,
            finished_at=run.finished_at,
        )
        for run in runs
        if run.date_from and run.date_to
    ]


def list_upload_runs(session: Session) -> Sequence[SyncRun]:
    """Return the runs whose uploaded file has not been deleted yet, oldest first."""
    statement = select(SyncRun).where(SyncRun.upload_path.is_not(None))
    return session.scalars(statement.order_by(SyncRun.id)).all()


def lock_unalerted_failures(session: Session) -> Sequence[SyncRun]:
    """Lock the failed last attempts that need an alert. Rows already locked are skipped."""
    statement = select(SyncRun).filter_by(
        kind=RunKind.DAILY, state=RunState.FAILED, attempt=MAX_ATTEMPT_COUNT, alerted_at=None
    )
    return session.scalars(statement.order_by(SyncRun.id).with_for_update(skip_locked=True)).all()
