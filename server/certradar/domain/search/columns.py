"""The values of the search columns, computed when a record or a company is stored."""

from datetime import datetime

from certradar.domain.companies import normalize_company_name
from certradar.domain.count_keys import UNKNOWN_COUNTRY
from certradar.domain.enums import Category, Status
from certradar.domain.months import format_month
from certradar.domain.periods import get_kst_date
from certradar.domain.records import SourceRecord
from certradar.domain.search.brands import find_brand
from certradar.domain.search.hangul import get_initials
from certradar.domain.search.numbers import get_number_key
from certradar.domain.search.tokens import (
    DISCOVERY_PREFIX,
    FIELD_SEPARATOR,
    MODEL_SEPARATOR,
    PRODUCT_PREFIX,
    build_tag,
    list_ngrams,
    list_unigrams,
    quote_tokens,
)
from certradar.domain.text import normalize_text


def build_search_columns(
    record: SourceRecord,
    *,
    category: Category,
    country_code: str | None,
    status: Status,
    company_id: str | None,
    discovered_at: datetime | None,
) -> dict[str, object]:
    text = build_search_text(record)
    product_name = text.partition(MODEL_SEPARATOR)[0]
    tag_values = [
        record.source,
        category,
        country_code or UNKNOWN_COUNTRY,
        status,
        company_id,
        format_month(record.cert_date),
        str(record.cert_date.year),
        DISCOVERY_PREFIX + format_month(get_kst_date(discovered_at)) if discovered_at else None,
    ]
    tokens = [
        *list_ngrams(text),
        *list_unigrams(text),
        *(PRODUCT_PREFIX + ngram for ngram in list_ngrams(product_name)),
        *(build_tag(value) for value in tag_values if value),
        *_list_brand_tags(record.company_name, record.manufacturer),
    ]
    return {
        "search_text": text,
        "search_tokens": quote_tokens(tokens, " "),
        "number_key": get_number_key(record.cert_number),
    }


def build_search_text(record: SourceRecord) -> str:
    r"""Return `product \t derived model \t … \t model \n company \n manufacturer \n number`.

    Typed text holds no separator, so no match spans two fields, and a pattern that includes one is
    anchored: `\tsm` is a model that starts with SM, and `\tsms938n\n` the model SM-S938N.
    """
    names = dict.fromkeys([record.company_name, record.manufacturer])
    return FIELD_SEPARATOR.join(
        [
            _join_values(
                MODEL_SEPARATOR, record.product_name, *record.derived_models, record.model_name
            ),
            _join_values(FIELD_SEPARATOR, *names, record.cert_number),
        ]
    )


def build_company_search_columns(name: str, normalized_name: str) -> dict[str, object]:
    text = _join_values(FIELD_SEPARATOR, name, normalized_name, get_initials(normalized_name))
    tokens = [*list_ngrams(text), *list_unigrams(text), *_list_brand_tags(name)]
    return {"search_text": text, "search_tokens": quote_tokens(tokens, " ")}


def _join_values(separator: str, *values: str | None) -> str:
    return separator.join(normalize_text(value or "") for value in values)


def _list_brand_tags(*company_names: str | None) -> list[str]:
    brands = (find_brand(normalize_company_name(name)) for name in company_names if name)
    return [build_tag(brand.key) for brand in brands if brand]
