import signal

import psutil
import pytest
from sqlalchemy import text

from certradar.collector.file_scan import MIN_PARTITION_SIZE
from certradar.database.write_locks import AGGREGATE_LOCK_KEY, acquire_aggregate_lock
from tests.collector.import_files import build_certification_lines, write_csv
from tests.processes import CERTRADAR_EXECUTABLE, TIMEOUT_SECONDS, run_process, wait_until

# The test's own session is left out.
WRITER_COUNT = text(f"""
    SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = database
    WHERE locktype = 'advisory' AND objid = {AGGREGATE_LOCK_KEY} AND datname = current_database()
        AND pid != pg_backend_pid()
""")


@pytest.fixture
def lock_session(session_factory):
    """No partition can commit until this session rolls back."""
    with session_factory() as session:
        acquire_aggregate_lock(session)
        yield session


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "import.log"


@pytest.fixture
def import_process(command_environment, lock_session, log_path, tmp_path):
    """A `certradar import` whose two partitions wait to commit."""
    # A background job ignores SIGINT, and the command would inherit that.
    signal.signal(signal.SIGINT, signal.default_int_handler)
    path = write_csv(tmp_path / "kc.csv", build_certification_lines(2 * MIN_PARTITION_SIZE))
    command = [CERTRADAR_EXECUTABLE, "import", path]
    with run_process(command, command_environment, log_path) as process:
        wait_until(lambda: lock_session.scalar(WRITER_COUNT) == 2)
        yield process


def test_processes_of_a_killed_import_commit_nothing(
    import_process, lock_session, list_cert_numbers
):
    import_process.kill()
    import_process.wait(TIMEOUT_SECONDS)
    lock_session.rollback()
    wait_until(lambda: lock_session.scalar(WRITER_COUNT) == 0)

    assert list_cert_numbers() == []


def test_interrupted_import_does_not_wait_for_its_child_processes(import_process, list_runs):
    import_process.send_signal(signal.SIGINT)
    import_process.wait(TIMEOUT_SECONDS)

    assert [run.error for run in list_runs()] == ["Interrupted by the operator"]


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
def test_child_process_leaves_a_stop_signal_to_its_parent(
    import_process, lock_session, stop_signal
):
    find_partition_process(import_process).send_signal(stop_signal)
    lock_session.rollback()

    assert import_process.wait(TIMEOUT_SECONDS) == 0


def test_killed_child_process_gives_one_error_line(import_process, lock_session, log_path):
    find_partition_process(import_process).kill()
    lock_session.rollback()

    assert import_process.wait(TIMEOUT_SECONDS) == 1
    assert log_path.read_text("utf-8").splitlines()[-1].startswith("Error: a child process")


def find_partition_process(parent):
    # The other child is the resource tracker of multiprocessing.
    children = psutil.Process(parent.pid).children()
    return next(child for child in children if "--multiprocessing-fork" in child.cmdline())
