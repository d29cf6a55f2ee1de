"""The values of the search columns, computed when a record or a company is stored."""

from certradar.domain.companies import normalize_company_name
from certradar.domain.enums import Category, Status
from certradar.domain.records import SourceRecord
from certradar.domain.search.hangul import get_initials
from certradar.domain.search.numbers import get_number_key
from certradar.domain.search.tokens import (
    FIELD_SEPARATOR,
    MODEL_SEPARATOR,
    PRODUCT_PREFIX,
    build_month_tag,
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
) -> dict[str, object]:
    text = build_search_text(record)
    product_name = text.partition(MODEL_SEPARATOR)[0]
    values = [record.source, category, country_code, status, company_id, record.cert_date.year]
    tokens = [
        *list_ngrams(text),
        *list_unigrams(text),
        *(PRODUCT_PREFIX + ngram for ngram in list_ngrams(product_name)),
        *map(build_tag, values),
        build_month_tag(record.cert_date),
    ]
    return {
        "search_text": text,
        "search_tokens": quote_tokens(tokens, " "),
        "number_key": get_number_key(record.cert_number),
    }


def build_search_text(record: SourceRecord) -> str:
    r"""Return `product \t derived model \t … \t model \n company \n manufacturer \n number`.

    Typed text holds no separator, so no match spans two fields, and a pattern that includes one is
    anchored: `\tsm` is a model that starts with SM, and `\napple\n` the company Apple.
    """
    values = [record.product_name, *record.derived_models, record.model_name]
    fields = [
        MODEL_SEPARATOR.join(normalize_text(value or "") for value in values),
        *_list_name_forms(record.company_name, record.manufacturer),
        # The space keeps the start of a number from matching as the start of a name.
        " " + normalize_text(record.cert_number),
    ]
    return FIELD_SEPARATOR.join(fields)


def _list_name_forms(*names: str | None) -> list[str]:
    """Return each name as written and without its legal form, which brand aliases refer to."""
    forms = [
        form
        for name in names
        if name
        for form in (normalize_text(name), normalize_company_name(name))
    ]
    return list(dict.fromkeys(forms))


def build_company_search_columns(name: str, normalized_name: str) -> dict[str, object]:
    names = [normalized_name, normalize_text(name), get_initials(normalized_name)]
    text = FIELD_SEPARATOR.join(["", *names, ""])
    tokens = [*list_ngrams(text), *list_unigrams(text)]
    return {"search_text": text, "search_tokens": quote_tokens(tokens, " ")}
