"""A migrated database must hold the rows that the current version would have stored."""

from pathlib import Path

import pytest
from alembic import command
from sqlalchemy import select

from certradar.database.engine import create_batch_engine, create_session_factory
from certradar.database.maintenance import rebuild_records
from certradar.database.models import Base
from dev.databases import build_alembic_config, prepare_database
from tests.builders import NOW

DUMP_DIRECTORY = Path(__file__).with_name("dumps")


def load_tables(session):
    return {
        table.name: session.execute(select(table).order_by(*table.primary_key)).all()
        for table in Base.metadata.sorted_tables
    }


@pytest.mark.parametrize("revision", ["0001"])
def test_migrated_rows_equal_a_rebuild(revision, database_name):
    database_url = prepare_database(database_name, revision)
    session_factory = create_session_factory(create_batch_engine(database_url))
    with session_factory.begin() as session:
        session.connection().exec_driver_sql(
            (DUMP_DIRECTORY / f"{revision}.sql").read_text("utf-8")
        )

    command.upgrade(build_alembic_config(database_url), "head")

    with session_factory.begin() as session:
        migrated_tables = load_tables(session)
        assert sum(rebuild_records(session, NOW)) == 4
        assert load_tables(session) == migrated_tables
