"""A transaction's changes to certifications, staged until the aggregates are updated."""

from collections.abc import Iterable, Mapping
from typing import Any

from sqlalchemy import Column, Date, Integer, MetaData, Table, Text
from sqlalchemy.orm import Session

from certradar.database.bulk import Row, copy_rows
from certradar.domain.count_keys import get_name_keys
from certradar.domain.months import format_month

_KEY_TEXT = Text(collation="C")

RECORD_CHANGES = Table(
    "record_changes",
    MetaData(),
    Column("delta", Integer),
    Column("source", _KEY_TEXT),
    Column("cert_date", Date),
    Column("month", _KEY_TEXT),
    Column("category", _KEY_TEXT),
    Column("country_of_origin", _KEY_TEXT),
    Column("company_id", _KEY_TEXT),
    Column("company_key", _KEY_TEXT),
    Column("company_spelling", _KEY_TEXT),
    Column("manufacturer_key", _KEY_TEXT),
    Column("manufacturer_spelling", _KEY_TEXT),
    prefixes=["TEMPORARY"],
)


def stage_changes(session: Session, rows: Iterable[Mapping[str, Any]], *, delta: int) -> None:
    """Stage certification `rows` that were added (`delta` 1) or removed (`delta` -1)."""
    copy_rows(session, RECORD_CHANGES, (_build_change(row, delta) for row in rows))


def _build_change(row: Mapping[str, Any], delta: int) -> Row:
    company_key, company_spelling = get_name_keys(row["company_name"])
    manufacturer_key, manufacturer_spelling = get_name_keys(row["manufacturer"])
    return {
        **row,
        "delta": delta,
        "month": format_month(row["cert_date"]),
        "company_key": company_key,
        "company_spelling": company_spelling,
        "manufacturer_key": manufacturer_key,
        "manufacturer_spelling": manufacturer_spelling,
    }
