"""Statements that take thousands of rows or keys as one parameter."""

import json
from collections.abc import Collection, Iterable, Mapping, Sequence
from contextlib import closing
from typing import Any

import psycopg
from sqlalchemy import ColumnElement, Select, Text, any_, cast, column, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, JSON, insert
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import QueryableAttribute, Session

from certradar.database.models import Base

Row = Mapping[str, object]


def match_any(key_column: QueryableAttribute[Any], keys: Collection[str]) -> ColumnElement[bool]:
    """Return `key_column IN keys`, without the limit of 65,535 parameters a statement."""
    return key_column == any_(literal(list(keys), ARRAY(Text)))


def copy_rows(session: Session, model: type[Base], rows: Iterable[Row]) -> None:
    """Insert whole `rows` with COPY. PostgreSQL indexes rows while later ones are being built."""
    names = model.__table__.columns.keys()
    statement = f"COPY {model.__tablename__} ({', '.join(names)}) FROM STDIN"
    cursor: Any = session.connection().connection.cursor()
    try:
        with closing(cursor), cursor.copy(statement) as copy:
            for row in rows:
                copy.write_row([row[name] for name in names])
    except psycopg.Error as error:
        # COPY bypasses SQLAlchemy, whose error type is the one that callers handle.
        raise DBAPIError(statement, None, error) from error


def upsert_rows(
    session: Session, model: type[Base], rows: Sequence[Row], *, summed_column: str | None = None
) -> None:
    """Insert `rows`, which must have distinct primary keys, or overwrite the stored ones.

    The value of `summed_column` is added to the stored value instead of replacing it.
    """
    if not rows:
        return
    statement = insert(model).from_select(list(rows[0]), _select_rows(model, rows))
    key_names = list_key_names(model)
    updates: dict[str, ColumnElement[Any]] = {
        name: statement.excluded[name] for name in rows[0] if name not in key_names
    }
    if summed_column is not None:
        updates[summed_column] += model.__table__.columns[summed_column]
    session.execute(statement.on_conflict_do_update(index_elements=key_names, set_=updates))


def list_key_names(model: type[Base]) -> list[str]:
    return [key_column.name for key_column in model.__table__.primary_key]


def _select_rows(model: type[Base], rows: Sequence[Row]) -> Select[Any]:
    """Return a SELECT that yields `rows`, typed as the columns of `model`."""
    # One JSON parameter is several times faster than binding each value of each row.
    row_source = (
        func.json_to_recordset(
            cast(literal(json.dumps(rows, default=str, ensure_ascii=False)), JSON)
        )
        .table_valued(*(column(name, model.__table__.columns[name].type) for name in rows[0]))
        .render_derived(with_types=True)
    )
    return select(row_source)
