"""Columns that exist for search. `domain.search.columns` computes their values."""

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column


class SearchColumns:
    search_text: Mapped[str] = mapped_column(deferred=True, sort_order=1)
    search_tokens: Mapped[str] = mapped_column(TSVECTOR, deferred=True, sort_order=1)


class CertificationSearchColumns(SearchColumns):
    number_key: Mapped[str] = mapped_column(index=True, deferred=True)


def get_token_index_name(table_name: str) -> str:
    return f"ix_{table_name}_search_tokens"


def build_token_index(table_name: str) -> Index:
    """Return the GIN index of `search_tokens`, for the `__table_args__` of `table_name`."""
    return Index(get_token_index_name(table_name), "search_tokens", postgresql_using="gin")
