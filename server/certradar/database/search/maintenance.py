"""Upkeep of the search indexes after records are stored."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certradar.database.models.search_columns import get_token_index_name


def flush_search_indexes(session: Session) -> None:
    """Merge the GIN pending lists, which every search would otherwise read from end to end."""
    for table_name in ("certifications", "companies"):
        index = func.to_regclass(get_token_index_name(table_name))
        session.execute(select(func.gin_clean_pending_list(index)))
