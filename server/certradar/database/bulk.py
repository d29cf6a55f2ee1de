"""Statements that take thousands of rows or keys as one parameter."""

import json
from collections.abc import Collection, Iterable, Mapping, Sequence
from contextlib import closing
from enum import StrEnum
from operator import itemgetter
from typing import Any

import psycopg
from psycopg.adapt import PyFormat
from sqlalchemy import (
    ColumnElement,
    FromClause,
    Select,
    SelectBase,
    Text,
    any_,
    cast,
    column,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSON, Insert, insert
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import QueryableAttribute, Session

from certradar.database.models import Base

Row = Mapping[str, object]


def match_any(key_column: QueryableAttribute[Any], keys: Collection[str]) -> ColumnElement[bool]:
    """Return `key_column IN keys`, without the limit of 65,535 parameters a statement."""
    return key_column == any_(literal(list(keys), ARRAY(Text)))


def copy_rows(session: Session, table: FromClause, rows: Iterable[Row]) -> None:
    """Insert whole `rows` with COPY. PostgreSQL indexes rows while later ones are being built."""
    names = table.columns.keys()
    statement = f"COPY {table.description} ({', '.join(names)}) FROM STDIN"
    cursor: Any = session.connection().connection.cursor()
    # The driver's own enum dumper is pure Python, and several times slower.
    cursor.adapters.register_dumper(StrEnum, cursor.adapters.get_dumper(str, PyFormat.TEXT))
    try:
        with closing(cursor), cursor.copy(statement) as copy:
            for values in map(itemgetter(*names), rows):
                copy.write_row(values)
    except psycopg.Error as error:
        # COPY bypasses SQLAlchemy, whose error type is the one that callers handle.
        raise DBAPIError(statement, None, error) from error


def upsert_rows(session: Session, model: type[Base], rows: Sequence[Row]) -> None:
    """Insert `rows`, which must have distinct primary keys, or overwrite the stored ones."""
    if rows:
        session.execute(build_upsert(model, list(rows[0]), _select_rows(model, rows)))


def build_upsert(
    model: type[Base], names: Sequence[str], rows: SelectBase, *, summed_name: str | None = None
) -> Insert:
    """Return the statement that writes `rows` to the columns `names`, by primary key.

    The value of the column `summed_name` is added to the stored value instead of replacing it.
    """
    statement = insert(model).from_select(names, rows)
    key_names = list_key_names(model)
    updates: dict[str, ColumnElement[Any]] = {
        name: statement.excluded[name] for name in names if name not in key_names
    }
    if summed_name is not None:
        updates[summed_name] += model.__table__.columns[summed_name]
    return statement.on_conflict_do_update(index_elements=key_names, set_=updates)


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
