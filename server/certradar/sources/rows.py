"""The row that every parser produces, and its validation as a certification."""

from dataclasses import dataclass
from datetime import date

from certradar.domain.enums import RecordOrigin, Source
from certradar.domain.records import MAX_CERT_NUMBER_LENGTH, MAX_COMPANY_NAME_LENGTH, SourceRecord
from certradar.sources.results import RejectedRow
from certradar.sources.text import clean_text, split_lines, split_list

# Older than either register, so an earlier date is a placeholder or a typing error.
MIN_DATE = date(1960, 1, 1)


class InvalidValueError(ValueError):
    """One value makes its row unusable."""


@dataclass(slots=True)
class RawRow:
    """Unvalidated text, keyed by the field names of `SourceRecord` or `SourceRecall`."""

    location: str
    values: dict[str, str]

    def get_raw_text(self, field_name: str) -> str:
        return self.values.get(field_name, "")

    def get_text(self, field_name: str, max_length: int | None = None) -> str | None:
        text = clean_text(self.get_raw_text(field_name))
        if text and max_length and len(text) > max_length:
            raise InvalidValueError(
                f"{field_name} has {len(text)} characters, more than the limit of {max_length}"
            )
        return text

    def get_required_text(self, field_name: str, max_length: int | None = None) -> str:
        text = self.get_text(field_name, max_length)
        if text is None:
            raise InvalidValueError(f"{field_name} is empty")
        return text

    def get_date(self, field_name: str, today: date) -> date:
        text = self.get_required_text(field_name)
        day = parse_iso_date(text)
        if day is None:
            raise InvalidValueError(f"{field_name} {text[:40]!r} is not a date")
        if not MIN_DATE <= day <= today:
            raise InvalidValueError(f"{field_name} {day} is not between {MIN_DATE} and {today}")
        return day


def parse_iso_date(text: str) -> date | None:
    """Parse the agencies' two spellings, 2026-01-05 and 20260105."""
    try:
        return date.fromisoformat(text.strip())
    except ValueError:
        return None


def build_record(
    row: RawRow, source: Source, origin: RecordOrigin, today: date
) -> SourceRecord | RejectedRow:
    # KC sends derived models as separate strings, so a comma there is part of a name.
    split_models = split_list if source is Source.RRA else split_lines
    try:
        return SourceRecord(
            source=source,
            origin=origin,
            cert_number=row.get_required_text("cert_number", MAX_CERT_NUMBER_LENGTH),
            cert_date=row.get_date("cert_date", today),
            agency_status=row.get_text("agency_status"),
            product_name=row.get_text("product_name"),
            model_name=row.get_text("model_name"),
            derived_models=split_models(row.get_raw_text("derived_models")),
            company_name=row.get_text("company_name", MAX_COMPANY_NAME_LENGTH)
            or _get_fallback_company_name(row, source),
            manufacturer=row.get_text("manufacturer"),
            country_name=row.get_text("country_name"),
            agency_category=row.get_text("agency_category"),
            change_reason=row.get_text("change_reason"),
        )
    except InvalidValueError as error:
        return RejectedRow(row.location, str(error))


def _get_fallback_company_name(row: RawRow, source: Source) -> str | None:
    """KC names no applicant, so its company is the importer or, without one, the maker."""
    return row.get_text("manufacturer", MAX_COMPANY_NAME_LENGTH) if source is Source.KC else None
