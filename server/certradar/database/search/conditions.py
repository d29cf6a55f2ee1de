"""The SQL form of a search condition."""

import re

from sqlalchemy import ColumnElement, Text, and_, cast, func, or_, true
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY
from sqlalchemy.orm import QueryableAttribute

from certradar.database.models import Certification
from certradar.domain.search.conditions import (
    AllOf,
    AnyOf,
    Completion,
    Condition,
    InCategory,
    ModelIn,
    Not,
    ProductSubstring,
    Substring,
)
from certradar.domain.search.tokens import FIELD_SEPARATOR, MODEL_SEPARATOR


def match_tokens(
    search_tokens: QueryableAttribute[str], token_query: str | ColumnElement[str]
) -> ColumnElement[bool]:
    # A cast takes the tokens as they are. `to_tsquery` would parse them by the database's locale.
    return search_tokens.bool_op("@@")(cast(token_query, TSQUERY))


def match_condition(
    search_text: QueryableAttribute[str], condition: Condition
) -> ColumnElement[bool]:
    match condition:
        case Substring(text):
            return search_text.like(_build_like_pattern(text))
        case ProductSubstring(text):
            return func.split_part(search_text, MODEL_SEPARATOR, 1).like(_build_like_pattern(text))
        case Completion(text, next_characters):
            return search_text.regexp_match(f"{re.escape(text)}[{next_characters}]")
        case ModelIn(models):
            first_field = func.split_part(search_text, FIELD_SEPARATOR, 1)
            values = func.string_to_array(first_field, MODEL_SEPARATOR, type_=ARRAY(Text))
            return values.bool_op("&&")(list(models))
        case InCategory(category):
            return Certification.category == category
        case AllOf(conditions):
            return and_(true(), *(match_condition(search_text, child) for child in conditions))
        case AnyOf(conditions):
            return or_(*(match_condition(search_text, child) for child in conditions))
        case Not(child):
            return ~match_condition(search_text, child)


def _build_like_pattern(text: str) -> str:
    return "%" + re.sub(r"[%_\\]", r"\\\g<0>", text) + "%"
