"""The SQL form of a search condition, for a table that has the search columns."""

import re

from certradar.database.search.parameters import Parameters
from certradar.domain.search.conditions import (
    Abbreviation,
    AllOf,
    AnyOf,
    Completion,
    Condition,
    ModelIn,
    ModelSeries,
    Not,
    ProductSubstring,
    Substring,
    Tagged,
)
from certradar.domain.search.token_query import TokenTerms, build_tag_term, group_terms

# `build_search_text` defines the layout that these rely on.
_PRODUCT_NAME = r"split_part(search_text, E'\t', 1)"
_MODELS = r"(string_to_array(split_part(search_text, E'\n', 1), E'\t'))[2:]"
_ABBREVIATION = "|".join(
    [
        r"(?:^|[^a-z0-9]){0}",
        r"^[^\t]*{0}[^\t]*\t",  # Product name
        r"\t[^\t\n]*{0}[^\t\n]*\n",  # Model
        r"\t[^\t\n]*\n[^\n]*{0}",  # Company
    ]
)


def match_condition(condition: Condition, parameters: Parameters) -> str:
    bind_value = parameters.bind_value
    match condition:
        case Substring(text):
            return f"search_text LIKE {bind_value(build_like_pattern(text))}"
        case ProductSubstring(text):
            return f"{_PRODUCT_NAME} LIKE {bind_value(build_like_pattern(text))}"
        case Abbreviation(text):
            return f"search_text ~ {bind_value(_ABBREVIATION.format(re.escape(text)))}"
        case Completion(text, next_characters):
            return f"search_text ~ {bind_value(f'{re.escape(text)}[{next_characters}]')}"
        case ModelSeries(prefix):
            return f"model_name ILIKE {bind_value(escape_like_text(prefix) + '%')}"
        case ModelIn(models):
            return f"{_MODELS} && {bind_value(list(models))}"
        case Tagged(value):
            return match_tokens(build_tag_term([value]), parameters)
        case AllOf(conditions):
            return join_conditions([match_condition(child, parameters) for child in conditions])
        case AnyOf(conditions):
            return f"({' OR '.join(match_condition(child, parameters) for child in conditions)})"
        case Not(child):
            return f"NOT ({match_condition(child, parameters)})"


def match_tokens(token_query: str, parameters: Parameters) -> str:
    # A cast takes the tokens as they are. `to_tsquery` would parse them by the database's locale.
    return f"search_tokens @@ {parameters.bind_value(token_query)}::tsquery"


def match_indexed_terms(terms: TokenTerms, parameters: Parameters) -> str:
    """Match all of `terms`, and make the planner use the token index.

    It cannot see the value of a subquery, so it assumes one rare token. If it saw frequent tokens,
    or many, it would scan the table instead, and read all of it when the matches are few or old.
    """
    placeholders = map(parameters.bind_value, group_terms(terms))
    return join_conditions(
        [f"search_tokens @@ (SELECT {query}::tsquery)" for query in placeholders]
    )


def join_conditions(conditions: list[str]) -> str:
    return " AND ".join(conditions) or "true"


def build_like_pattern(substring: str) -> str:
    return f"%{escape_like_text(substring)}%"


def escape_like_text(text: str) -> str:
    return re.sub(r"[%_\\]", r"\\\g<0>", text)
