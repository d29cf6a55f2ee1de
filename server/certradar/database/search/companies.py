"""Searches companies by name, alias or initial consonants."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, partial

from sqlalchemy.orm import Session

from certradar.database.companies import list_companies_by_id
from certradar.database.models import Company
from certradar.database.search.conditions import match_condition, match_indexed_terms
from certradar.database.search.parameters import Parameters
from certradar.domain.search.conditions import Condition
from certradar.domain.search.cursors import CompanyCursor
from certradar.domain.search.query import resolve_query
from certradar.domain.search.token_query import list_token_terms
from certradar.domain.search.vocabulary import load_company_vocabulary

# A frequent name, such as Ltd., fills its page among this many of the largest companies.
LARGEST_COMPANY_COUNT = 300

_LARGEST_FIRST = "ORDER BY total_count DESC, id DESC"


@dataclass(frozen=True, slots=True)
class CompanyMatches:
    items: Sequence[Company]
    next_cursor: str | None = None


def search_companies(
    session: Session, text: str, limit: int, cursor: str | None = None
) -> CompanyMatches:
    """Return a page of the companies that match `text`, largest first. Blank `text` lists all."""
    list_ids = cache(partial(_list_ids, session, limit + 1))
    query = resolve_query(
        text,
        load_company_vocabulary(),
        has_match=lambda condition: bool(list_ids(condition, None)),
        min_length=1,
    )
    ids = list_ids(query.condition, CompanyCursor.decode(cursor) if cursor else None)
    if not ids:
        return CompanyMatches([])
    companies = list_companies_by_id(session, ids[:limit])
    companies.sort(key=lambda company: ids.index(company.id))
    if len(ids) <= limit:
        return CompanyMatches(companies)
    last = companies[-1]
    return CompanyMatches(companies, CompanyCursor(last.total_count, last.id).encode())


def _list_ids(
    session: Session, limit: int, condition: Condition, after: CompanyCursor | None
) -> list[str]:
    parameters = Parameters()
    remaining = f"SELECT * FROM companies WHERE {_match_cursor(after, parameters)}"

    def list_matches(candidates: str) -> list[str]:
        statement = f"""
            SELECT id FROM ({candidates}) AS candidates
            WHERE {match_condition(condition, parameters)}
            {_LARGEST_FIRST} LIMIT {parameters.bind_value(limit)}
        """
        return list(parameters.execute_statement(session, statement).scalars())

    ids = list_matches(f"{remaining} {_LARGEST_FIRST} LIMIT {LARGEST_COMPANY_COUNT}")
    if len(ids) == limit:
        return ids
    has_tokens = match_indexed_terms(list_token_terms(condition), parameters)
    # OFFSET 0 keeps the planner off the size index, all of which a rare name would have to read.
    return list_matches(f"{remaining} AND {has_tokens} OFFSET 0")


def _match_cursor(after: CompanyCursor | None, parameters: Parameters) -> str:
    if after is None:
        return "true"
    total_count, company_id = map(parameters.bind_value, [after.total_count, after.id])
    return f"(total_count, id) < ({total_count}, {company_id})"
