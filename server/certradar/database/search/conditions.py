"""The SQL form of a search condition."""

import re

from sqlalchemy import ColumnElement, FromClause, Text, and_, cast, func, or_, select, true
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY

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
from certradar.domain.search.token_query import build_tag_query
from certradar.domain.search.tokens import FIELD_SEPARATOR, MODEL_SEPARATOR

# `build_search_text` defines the layout that these alternatives rely on.
_ABBREVIATION = "|".join(
    [
        r"(?:^|[^a-z0-9]){0}",
        r"^[^\t]*{0}[^\t]*\t",  # Product name
        r"\t[^\t\n]*{0}[^\t\n]*\n",  # Model
        r"\t[^\t\n]*\n[^\n]*{0}",  # Company
    ]
)


def match_tokens(rows: FromClause, token_query: str | ColumnElement[str]) -> ColumnElement[bool]:
    # A cast takes the tokens as they are. `to_tsquery` would parse them by the database's locale.
    return rows.c.search_tokens.bool_op("@@")(cast(token_query, TSQUERY))


def match_indexed_tokens(
    rows: FromClause, token_query: str | ColumnElement[str]
) -> ColumnElement[bool]:
    """Like `match_tokens`, but make the planner use the token index.

    It cannot see the value of a subquery, so it assumes one rare token. If it saw frequent tokens,
    or many, it would scan the table instead, and read all of it when the matches are few or old.
    """
    return match_tokens(rows, select(cast(token_query, TSQUERY)).scalar_subquery())


def match_condition(rows: FromClause, condition: Condition) -> ColumnElement[bool]:
    match condition:
        case Substring(text):
            return rows.c.search_text.like(f"%{escape_like_text(text)}%")
        case ProductSubstring(text):
            product_name = func.split_part(rows.c.search_text, MODEL_SEPARATOR, 1)
            return product_name.like(f"%{escape_like_text(text)}%")
        case Abbreviation(text):
            return rows.c.search_text.regexp_match(_ABBREVIATION.format(re.escape(text)))
        case Completion(text, next_characters):
            return rows.c.search_text.regexp_match(f"{re.escape(text)}[{next_characters}]")
        case ModelSeries(prefix):
            return rows.c.model_name.istartswith(prefix, autoescape=True)
        case ModelIn(models):
            first_field = func.split_part(rows.c.search_text, FIELD_SEPARATOR, 1)
            values = func.string_to_array(first_field, MODEL_SEPARATOR, type_=ARRAY(Text))
            return values.bool_op("&&")(list(models))
        case Tagged(value):
            return match_tokens(rows, build_tag_query([value]))
        case AllOf(conditions):
            return and_(true(), *(match_condition(rows, child) for child in conditions))
        case AnyOf(conditions):
            return or_(*(match_condition(rows, child) for child in conditions))
        case Not(child):
            return ~match_condition(rows, child)


def escape_like_text(text: str) -> str:
    return re.sub(r"[%_\\]", r"\\\g<0>", text)
