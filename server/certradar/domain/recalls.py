"""The certification numbers that a KC recall names, and the identity of a recall."""

import unicodedata
from collections import defaultdict
from collections.abc import Collection
from datetime import timedelta

import regex

from certradar.domain.ids import build_id
from certradar.domain.records import SourceRecall
from certradar.domain.text import normalize_text

_ELECTRICAL_STEM = r"[HJSXYZ][A-Z]\d{5,6}-?\d{4,5}"
_CHILDREN_OR_HOUSEHOLD_STEM = r"[CN]?[A-Z]\d{2,3}[A-Z]{1,2}\d{3,5}-?\d{3,6}"
_KC_STEM = rf"(?:{_ELECTRICAL_STEM}|{_CHILDREN_OR_HOUSEHOLD_STEM})"
_RRA_PREFIX = r"(?:R|MSIP|KCC)-[A-Z]{1,3}-[A-Z0-9]{3}-"
# The bulk file joins numbers with no separator, so a number also ends where the next one starts.
_NUMBER_END = rf"(?={_KC_STEM}|{_RRA_PREFIX}|[^A-Z0-9]|$)"
_KC_NUMBER = rf"{_KC_STEM}(?:[A-Z]?-\d{{1,2}})?[A-Z]{{0,3}}?{_NUMBER_END}"
_RRA_NUMBER = rf"{_RRA_PREFIX}(?:(?!{_KC_STEM}|{_RRA_PREFIX})[A-Z0-9_-]){{1,40}}"
_CERT_NUMBER = regex.compile(f"{_KC_NUMBER}|{_RRA_NUMBER}")
_DASH = regex.compile(r" *\p{Dash} *")

# The bulk file dates a recall by its registration and the API by its publication, which was
# measured to be from 28 days earlier to 96 days later.
MAX_PUBLICATION_OFFSET = timedelta(days=120)


def extract_cert_numbers(text: str) -> tuple[str, ...]:
    """Return the distinct certification numbers in free `text`, in upper case."""
    canonical_text = _DASH.sub("-", unicodedata.normalize("NFKC", text).upper())
    return tuple(dict.fromkeys(_CERT_NUMBER.findall(canonical_text)))


def build_recall_id(recall: SourceRecall) -> str:
    """Identify an API recall by its uid, and a file recall, which has none, by its content.

    The two copies of one recall get different ids: see `find_superseded_recall_ids`.
    """
    if recall.recall_uid is not None:
        return build_id("recall", recall.recall_uid)
    names = (recall.company_name, recall.product_name, recall.model_name)
    return build_id(
        "recall",
        recall.publish_date.isoformat(),
        *map(_normalize_name, names),
        *sorted(recall.cert_numbers),
    )


def find_superseded_recall_ids(recalls: Collection[SourceRecall]) -> set[str]:
    """Return the ids of the file recalls in `recalls` that an API recall also describes."""
    api_recalls_by_company = defaultdict(list)
    for recall in recalls:
        if recall.recall_uid is not None:
            api_recalls_by_company[_normalize_name(recall.company_name)].append(recall)
    return {
        build_recall_id(recall)
        for recall in recalls
        if recall.recall_uid is None
        and any(
            _is_copy_of(recall, api_recall)
            for api_recall in api_recalls_by_company[_normalize_name(recall.company_name)]
        )
    }


def _is_copy_of(file_recall: SourceRecall, api_recall: SourceRecall) -> bool:
    """The file may omit a name, and may hold only one of a recall's models and numbers."""
    api_model = api_recall.model_name or ""
    model_names = {"", *map(_normalize_name, [api_model, *api_model.split(",")])}
    product_names = {"", _normalize_name(api_recall.product_name)}
    return (
        abs(api_recall.publish_date - file_recall.publish_date) <= MAX_PUBLICATION_OFFSET
        and set(file_recall.cert_numbers) <= set(api_recall.cert_numbers)
        and _normalize_name(file_recall.model_name) in model_names
        and _normalize_name(file_recall.product_name) in product_names
    )


def _normalize_name(name: str | None) -> str:
    # The bulk file's text has lost its commas and most of its spaces.
    return normalize_text(name or "").replace(",", "")
