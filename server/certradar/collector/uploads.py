"""Imports the files that `POST /admin/imports` saved."""

from contextlib import suppress
from pathlib import Path

from certradar.collector.file_scan import scan_file
from certradar.collector.imports import IMPORT_LOCK, store_scanned_file
from certradar.collector.progress import ignore_progress
from certradar.collector.run_state import RunRecorder, claim_runs
from certradar.database.deferred_indexes import create_missing_indexes
from certradar.database.engine import SessionFactory
from certradar.database.models import SyncRun
from certradar.database.sync_runs import list_upload_runs
from certradar.domain.periods import Clock, get_kst_date
from certradar.domain.schedule import MAX_ATTEMPT_COUNT
from certradar.sources.errors import ImportFileError


def import_pending_uploads(session_factory: SessionFactory, clock: Clock) -> None:
    """Import and delete each uploaded file, unless another process is importing."""
    with claim_runs(session_factory, IMPORT_LOCK) as is_claimed:
        if not is_claimed:
            return
        create_missing_indexes(session_factory)
        with session_factory() as session:
            upload_runs = list_upload_runs(session)
        for run in upload_runs:
            recorder = RunRecorder(session_factory, clock, run.id)
            path = Path(str(run.upload_path))
            if _needs_attempt(run):
                _import_upload(recorder, path)
            _delete_upload(recorder, path)


def _needs_attempt(run: SyncRun) -> bool:
    # A run without finished_at is pending, or its worker was killed. The limit stops a file that
    # kills the worker from blocking later uploads.
    return run.finished_at is None and (run.attempt or 0) < MAX_ATTEMPT_COUNT


def _import_upload(recorder: RunRecorder, path: Path) -> None:
    with recorder.update_run() as run:
        run.attempt = (run.attempt or 0) + 1
        run.fetched = run.inserted = run.updated = run.rejected = 0
        run.rejected_rows = []
    # track_state records the cause of an ImportFileError in the run, where the uploader reads it.
    with suppress(ImportFileError), recorder.track_state():
        scan = scan_file(path, get_kst_date(recorder.clock()), ignore_progress)
        store_scanned_file(recorder, scan)


def _delete_upload(recorder: RunRecorder, path: Path) -> None:
    with recorder.update_run() as run:
        run.upload_path = None
    path.unlink(missing_ok=True)
