"""Autovacuum can analyze the tables during a first load, and then reports them as empty."""

from datetime import timedelta

from sqlalchemy import text

from certradar.database.maintenance import analyze_tables
from certradar.database.storage import store_records
from certradar.domain.enums import RunKind
from tests.builders import NOW, TODAY, build_record

RECORD_COUNT = 500
READ_ROW_COUNT = text("SELECT sum(seq_tup_read + idx_tup_fetch) FROM pg_stat_xact_user_tables")


def build_batch(name_prefix):
    return [
        build_record(company_name=f"{name_prefix}{age}", cert_date=TODAY - timedelta(days=age))
        for age in range(RECORD_COUNT)
    ]


def test_rows_read_stay_linear_when_the_planner_expects_empty_tables(session_factory):
    with session_factory.begin() as session:
        store_records(session, build_batch("가람"), kind=RunKind.IMPORT, now=NOW)
        with session_factory.begin() as autovacuum_session:
            analyze_tables(autovacuum_session)

    with session_factory.begin() as session:
        initial_count = session.scalar(READ_ROW_COUNT)
        store_records(session, build_batch("누리"), kind=RunKind.IMPORT, now=NOW)

        assert session.scalar(READ_ROW_COUNT) - initial_count < 50 * RECORD_COUNT
