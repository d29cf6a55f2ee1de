"""The values of the search columns, computed when a record or a company is stored."""

from certradar.domain.enums import Category, Status
from certradar.domain.records import SourceRecord
from certradar.domain.search.hangul import get_initials
from certradar.domain.search.tokens import (
    PRODUCT_TOKEN_PREFIX,
    build_month_tag,
    build_tag,
    format_tsvector,
    list_ngrams,
)
from certradar.domain.text import normalize_text


def build_search_columns(
    record: SourceRecord,
    *,
    category: Category,
    country_code: str | None,
    status: Status,
    company_id: str | None,
) -> dict[str, object]:
    product = normalize_text(record.product_name or "")
    models = "\t".join(map(normalize_text, [*record.derived_models, record.model_name or ""]))
    names = "\n".join(normalize_text(n or "") for n in (record.company_name, record.manufacturer))
    number = normalize_text(record.cert_number)
    text = f"{product}\t{models}\n{names}\n {number}"
    values = [record.source, category, country_code, status, company_id, record.cert_date.year]
    tokens = [
        *list_ngrams(text),
        *(PRODUCT_TOKEN_PREFIX + ngram for ngram in list_ngrams(product)),
        *map(build_tag, values),
        build_month_tag(record.cert_date),
    ]
    return {
        "search_text": text,
        "search_tokens": format_tsvector(tokens),
        "number_key": number.translate(str.maketrans("oil", "011")),
    }


def build_company_search_columns(name: str, normalized_name: str) -> dict[str, object]:
    text = f"\n{normalized_name}\n{normalize_text(name)}\n{get_initials(normalized_name)}\n"
    return {"search_text": text, "search_tokens": format_tsvector(list_ngrams(text))}
