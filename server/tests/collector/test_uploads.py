import pytest

from certradar.collector.uploads import import_pending_uploads
from certradar.domain.enums import RunKind, RunState, Source
from tests.collector.import_files import build_certification_line, write_csv


@pytest.fixture
def import_upload(session_factory, clock, create_sync_run, list_runs):
    """Queue the file at `path`, run the worker's tick, and return the file's run."""

    def import_upload(path, state=RunState.PENDING, **values):
        create_sync_run(
            kind=RunKind.IMPORT, state=state, upload_path=str(path), finished_at=None, **values
        )
        import_pending_uploads(session_factory, clock)
        return list_runs()[-1]

    return import_upload


def test_upload_is_imported(import_upload, tmp_path):
    run = import_upload(write_csv(tmp_path / "upload", [build_certification_line("AB-1")]))

    assert (run.state, run.source, run.inserted) == (RunState.SUCCEEDED, Source.KC, 1)


def test_unsupported_upload_fails_with_its_cause(import_upload, tmp_path):
    run = import_upload(write_csv(tmp_path / "upload", ["1,2"], header="width,height"))

    assert run.state is RunState.FAILED
    assert "no header of a supported file" in run.error


def test_upload_that_the_worker_cannot_see_fails_with_its_cause(import_upload, tmp_path):
    run = import_upload(tmp_path / "missing")

    assert run.state is RunState.FAILED
    assert "No such file" in run.error


@pytest.mark.parametrize("line", [build_certification_line("AB-1"), '"unterminated'])
def test_uploaded_file_is_deleted_after_success_or_failure(line, import_upload, tmp_path):
    path = write_csv(tmp_path / "upload", [line])

    import_upload(path)

    assert not path.exists()


def test_upload_of_a_killed_worker_is_imported_again(import_upload, tmp_path):
    path = write_csv(tmp_path / "upload", [build_certification_line("AB-1")])

    run = import_upload(path, state=RunState.RUNNING, attempt=1, fetched=1)

    assert (run.state, run.error, run.fetched) == (RunState.SUCCEEDED, None, 1)


def test_upload_that_killed_the_worker_four_times_is_not_retried(import_upload, tmp_path):
    path = write_csv(tmp_path / "upload", [build_certification_line("AB-1")])

    run = import_upload(path, state=RunState.RUNNING, attempt=4)

    assert (run.state, run.inserted) == (RunState.FAILED, 0)
