"""The keys under which the aggregates count a record."""

from certradar.domain.companies import normalize_company_name, strip_branch
from certradar.domain.records import MAX_COMPANY_NAME_LENGTH

ALL_SOURCES = "all"
UNKNOWN_COUNTRY = "unknown"


def get_name_keys(name: str | None) -> tuple[str, str] | tuple[None, None]:
    """Return the normalized name and the spelling of a company or a manufacturer."""
    # RRA's manufacturer field can list many plants, and would not fit in a primary key.
    name = (name or "")[:MAX_COMPANY_NAME_LENGTH]
    if normalized_name := normalize_company_name(name):
        return normalized_name, strip_branch(name)
    return None, None
