"""Builds the indexes of a first load after its rows.

An insert reads and writes a random page of each index, so its cost grows with the table once the
indexes outgrow PostgreSQL's cache. Building an index takes about the same time per row at any size.
"""

from concurrent.futures import ThreadPoolExecutor

from more_itertools import consume
from sqlalchemy import Index, exists, inspect, select

from certradar.database.engine import SessionFactory
from certradar.database.models import Base, Certification

# Storing a record reads the primary key and the company index, and no other.
DEFERRED_INDEXES = [
    index
    for index in Base.metadata.tables[Certification.__tablename__].indexes
    if "company_id" not in index.columns
]


def drop_indexes_if_empty(session_factory: SessionFactory) -> None:
    """Keep the indexes when there are records that readers could search."""
    with session_factory.begin() as session:
        if not session.scalar(select(exists(Certification))):
            for index in DEFERRED_INDEXES:
                index.drop(session.connection(), checkfirst=True)


def create_missing_indexes(session_factory: SessionFactory) -> None:
    """Build the dropped indexes in parallel, also those of a first load that was killed."""

    def create_index(index: Index) -> None:
        with session_factory.begin() as session:
            index.create(session.connection())

    with session_factory() as session:
        stored_indexes = inspect(session.connection()).get_indexes(Certification.__tablename__)
    stored_names = {index["name"] for index in stored_indexes}
    missing_indexes = [index for index in DEFERRED_INDEXES if index.name not in stored_names]
    with ThreadPoolExecutor(len(DEFERRED_INDEXES)) as executor:
        consume(executor.map(create_index, missing_indexes))
