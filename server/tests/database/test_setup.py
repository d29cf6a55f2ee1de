import pytest
from alembic import command
from fastapi.testclient import TestClient
from sqlalchemy import text

from certradar.api.app import create_app
from certradar.database.engine import (
    connect_with_autocommit,
    create_batch_engine,
    create_session_factory,
)
from certradar.database.storage import store_records
from certradar.domain.enums import RunKind
from dev.databases import build_alembic_config, get_database_url, prepare_database
from tests.builders import NOW, build_record


@pytest.fixture
def create_c_locale_database(database_name, batch_session_factory):
    def create_c_locale_database(encoding):
        options = f"TEMPLATE template0 LOCALE 'C' ENCODING {encoding}"
        with connect_with_autocommit(batch_session_factory) as connection:
            connection.execute(text(f"CREATE DATABASE {database_name} {options}"))

    return create_c_locale_database


def test_migration_of_a_missing_database_fails_with_one_line(database_name, capsys):
    with pytest.raises(SystemExit):
        command.upgrade(build_alembic_config(get_database_url(database_name)), "head")

    [line] = capsys.readouterr().err.splitlines()
    assert database_name in line


def test_migration_refuses_another_encoding_than_utf8(database_name, create_c_locale_database):
    create_c_locale_database("SQL_ASCII")

    with pytest.raises(SystemExit, match="encoding is SQL_ASCII, expected UTF8"):
        prepare_database(database_name)


def test_korean_text_is_found_in_the_c_locale(database_name, create_c_locale_database, clock):
    create_c_locale_database("UTF8")
    session_factory = create_session_factory(create_batch_engine(prepare_database(database_name)))
    with session_factory.begin() as session:
        store_records(
            session, [build_record(product_name="무선 충전기")], kind=RunKind.DAILY, now=NOW
        )

    response = TestClient(create_app(session_factory, clock)).get("/search", params={"q": "충전"})

    assert [item["productName"] for item in response.json()["items"]] == ["무선 충전기"]
