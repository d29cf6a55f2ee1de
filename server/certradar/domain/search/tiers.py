"""The order of results: tiers that follow one another, newest first within each."""

from typing import Literal

from certradar.domain.search.conditions import (
    Condition,
    Not,
    ProductSubstring,
    Substring,
    require_all,
)
from certradar.domain.search.query import TextQuery
from certradar.domain.search.tokens import FIELD_SEPARATOR, MODEL_SEPARATOR

SearchSort = Literal["newest", "relevance"]


def list_tiers(query: TextQuery, sort: SearchSort) -> list[Condition]:
    """Partition the matches of `query`. Exact numbers precede these tiers under both sorts."""
    if sort == "newest" or not query.words:
        return [query.condition]
    model_start = MODEL_SEPARATOR + "".join(query.words)
    exact_model = Substring(model_start + FIELD_SEPARATOR)
    model_prefix: Condition = Substring(model_start)
    if len(query.words) > 1:
        # The derived model SMARTTV55 starts with the words "smart TV", but TV does not match in it.
        model_prefix = require_all(model_prefix, query.condition)
    product_name = require_all(*map(ProductSubstring, query.words))
    conditions = [exact_model, model_prefix, product_name, query.condition]
    return [
        require_all(condition, *map(Not, conditions[:index]))
        for index, condition in enumerate(conditions)
    ]
