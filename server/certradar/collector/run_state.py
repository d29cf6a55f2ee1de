"""Keeps a run's SyncRun row in step with what the run has stored."""

import logging
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field

from certradar.collector.errors import describe_error, format_as_line
from certradar.collector.progress import ProgressCallback, ignore_progress
from certradar.database.engine import SessionFactory
from certradar.database.models import SyncRun
from certradar.database.run_locks import RunLock, hold_run_lock
from certradar.database.search.maintenance import flush_search_indexes
from certradar.database.storage import store_records
from certradar.database.sync_runs import create_collection_run, fail_abandoned_runs
from certradar.domain.enums import RunKind, RunState, Source
from certradar.domain.periods import Clock, DateRange
from certradar.domain.records import SourceRecord, StoreCounts
from certradar.domain.schedule import RunPlan
from certradar.sources.errors import SourceFormatError
from certradar.sources.results import RejectedRow

MAX_REPORTED_ROW_COUNT = 100
MAX_SLICE_ERROR_COUNT = 3

logger = logging.getLogger(__name__)


@dataclass(frozen=True, slots=True)
class RunRecorder:
    """Writes for one run. Each method commits, so a failure keeps what was stored before it."""

    session_factory: SessionFactory
    clock: Clock
    run_id: int
    report_progress: ProgressCallback = ignore_progress
    _slice_errors: list[SourceFormatError] = field(default_factory=list, init=False)

    @contextmanager
    def update_run(self) -> Iterator[SyncRun]:
        with self.session_factory.begin() as session:
            yield session.get_one(SyncRun, self.run_id, with_for_update=True)

    def load_run(self) -> SyncRun:
        with self.session_factory() as session:
            return session.get_one(SyncRun, self.run_id)

    @contextmanager
    def track_state(self) -> Iterator[None]:
        """Mark the run as running for the block, then as succeeded, or as failed if it raises."""
        with self.update_run() as run:
            run.state = RunState.RUNNING
        try:
            yield
            with self.session_factory.begin() as session:
                flush_search_indexes(session)
            if self._slice_errors:
                raise self._slice_errors[0]
        except (Exception, KeyboardInterrupt) as error:
            self._finish_run(RunState.FAILED, describe_error(error))
            raise
        self._finish_run(RunState.SUCCEEDED, None)

    @contextmanager
    def track_slice(self, date_slice: DateRange) -> Iterator[None]:
        """Record `date_slice` as read after the block.

        A malformed reply fails the run only at its end, because a day that the agency always
        answers badly would otherwise block every later day.
        """
        try:
            yield
        except SourceFormatError as error:
            self._slice_errors.append(error)
            if len(self._slice_errors) == MAX_SLICE_ERROR_COUNT:
                raise
        if not self._slice_errors:
            with self.update_run() as run:
                run.read_through = date_slice.end

    def store_records(self, records: Sequence[SourceRecord], kind: RunKind) -> None:
        with self.session_factory.begin() as session:
            counts = store_records(session, records, kind=kind, now=self.clock())
            run = session.get_one(SyncRun, self.run_id, with_for_update=True)
            add_counts(run, len(records), counts)
            # A backfill lasts for days, and searches are slower until the indexes are flushed.
            if kind is RunKind.BACKFILL:
                flush_search_indexes(session)

    def report_rejected_rows(
        self, rows: Sequence[RejectedRow], row_count: int | None = None
    ) -> None:
        """`row_count` is the number of rejected rows, when `rows` holds only the first ones."""
        if not rows:
            return
        with self.update_run() as run:
            run.fetched += row_count or len(rows)
            run.rejected += row_count or len(rows)
            free_count = MAX_REPORTED_ROW_COUNT - len(run.rejected_rows)
            run.rejected_rows = [
                *run.rejected_rows,
                *(format_as_line(row) for row in rows[:free_count]),
            ]

    def _finish_run(self, state: RunState, error: str | None) -> None:
        with self.update_run() as run:
            run.state = state
            run.error = error
            run.finished_at = self.clock()
        outcome = (
            error or f"{run.inserted} inserted, {run.updated} updated, {run.rejected} rejected"
        )
        subject = run.file_name or run.source
        logger.info("Run %s (%s %s) %s: %s", run.id, run.kind, subject, state, outcome)


@contextmanager
def claim_runs(
    session_factory: SessionFactory, lock: RunLock, *, is_blocking: bool = False
) -> Iterator[bool]:
    """Become the only process that makes the runs of `lock`, and yield whether that succeeded."""
    with hold_run_lock(session_factory, lock, is_blocking=is_blocking) as is_acquired:
        if is_acquired:
            with session_factory.begin() as session:
                fail_abandoned_runs(session, lock)
        yield is_acquired


def create_recorder(
    session_factory: SessionFactory,
    source: Source,
    clock: Clock,
    plan: RunPlan,
    report_progress: ProgressCallback = ignore_progress,
) -> RunRecorder:
    with session_factory.begin() as session:
        run_id = create_collection_run(session, source, plan, clock()).id
    return RunRecorder(session_factory, clock, run_id, report_progress)


def add_counts(run: SyncRun, fetched_count: int, counts: StoreCounts) -> None:
    run.fetched += fetched_count
    run.inserted += counts.inserted
    run.updated += counts.updated
