from sqlalchemy import text

from certradar.collector.file_scan import MIN_PARTITION_SIZE
from certradar.database.write_locks import RECORD_LOCK_KEY, acquire_aggregate_lock
from tests.collector.import_files import build_certification_lines, write_csv
from tests.processes import CERTRADAR_EXECUTABLE, run_process, wait_until

WRITER_COUNT = text(f"""
    SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = database
    WHERE locktype = 'advisory' AND objid = {RECORD_LOCK_KEY} AND datname = current_database()
""")


def test_processes_of_a_killed_import_commit_nothing(
    command_environment, session_factory, list_cert_numbers, tmp_path
):
    path = write_csv(tmp_path / "kc.csv", build_certification_lines(2 * MIN_PARTITION_SIZE))
    command = [CERTRADAR_EXECUTABLE, "import", path]

    with session_factory() as session:
        acquire_aggregate_lock(session)  # No partition can commit while the test holds it.
        with run_process(command, command_environment, tmp_path / "import.log") as process:
            wait_until(lambda: session.scalar(WRITER_COUNT) == 2)

            process.kill()
            process.wait()
            session.rollback()
            wait_until(lambda: session.scalar(WRITER_COUNT) == 0)

    assert list_cert_numbers() == []
