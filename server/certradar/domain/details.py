"""Decides which listed records are worth a detail request."""

from certradar.domain.countries import get_country_code
from certradar.domain.enums import RecordOrigin
from certradar.domain.records import TRUNCATION_MARK, SourceRecord
from certradar.domain.text import normalize_text


def needs_detail(listed: SourceRecord, stored: SourceRecord | None) -> bool:
    """Return whether `listed` has no stored detail, or contradicts the stored one."""
    if listed.origin is RecordOrigin.DETAIL:
        return False
    if stored is None or stored.origin is not RecordOrigin.DETAIL:
        return True
    if listed.cert_date != stored.cert_date:
        return listed.cert_date > stored.cert_date
    return (
        _has_text_changed(listed.product_name, stored.product_name)
        or _has_text_changed(listed.model_name, stored.model_name)
        or _has_text_changed(listed.company_name, stored.company_name)
        or _has_text_changed(listed.manufacturer, stored.manufacturer)
        or get_country_code(listed.country_name)
        not in (None, get_country_code(stored.country_name))
    )


def _has_text_changed(listed_text: str | None, stored_text: str | None) -> bool:
    if listed_text is None:
        return False
    listed_value, stored_value = normalize_text(listed_text), normalize_text(stored_text or "")
    if listed_value.endswith(TRUNCATION_MARK):
        return not stored_value.startswith(listed_value.removesuffix(TRUNCATION_MARK))
    return listed_value != stored_value
