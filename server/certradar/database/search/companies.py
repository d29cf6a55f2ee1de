"""Searches companies by name, alias or initial consonants."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import Select, select, tuple_
from sqlalchemy.orm import Session

from certradar.database.models import Company
from certradar.database.search.conditions import match_condition, match_indexed_tokens
from certradar.domain.search.conditions import Condition
from certradar.domain.search.cursors import CompanyCursor
from certradar.domain.search.query import parse_query, relax_query
from certradar.domain.search.token_query import build_token_query
from certradar.domain.search.vocabulary import load_company_vocabulary


@dataclass(frozen=True, slots=True)
class CompanyMatches:
    items: Sequence[Company]
    next_cursor: str | None = None


def search_companies(
    session: Session, text: str, limit: int, cursor: str | None = None
) -> CompanyMatches:
    """Return a page of the companies that match `text`, largest first. Blank `text` lists all."""
    vocabulary = load_company_vocabulary()
    query = relax_query(
        parse_query(text, vocabulary, min_length=1),
        vocabulary,
        has_match=lambda condition: bool(session.scalar(_select_matches(condition).limit(1))),
    )
    statement = _select_matches(query.condition)
    # Adding 0 keeps a text search off the size index, all of which a rare name would have to read.
    total_count = (
        Company.total_count + 0 if build_token_query(query.condition) else Company.total_count
    )
    if cursor:
        after = CompanyCursor.decode(cursor)
        statement = statement.where(tuple_(total_count, Company.id) < (after.total_count, after.id))
    statement = statement.order_by(total_count.desc(), Company.id.desc()).limit(limit + 1)
    companies = session.scalars(statement).all()
    if len(companies) <= limit:
        return CompanyMatches(companies)
    last = companies[limit - 1]
    return CompanyMatches(companies[:limit], CompanyCursor(last.total_count, last.id).encode())


def _select_matches(condition: Condition) -> Select[Company]:
    statement = select(Company).where(match_condition(Company.__table__, condition))
    if token_query := build_token_query(condition):
        return statement.where(match_indexed_tokens(Company.__table__, token_query))
    return statement
