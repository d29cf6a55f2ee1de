"""The supported bulk files, and their recognition by header."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from certradar.domain.enums import Source
from certradar.sources.errors import ImportFileError
from certradar.sources.text import normalize_column_name

# Title rows above the header are skipped up to this limit.
MAX_HEADER_ROW_NUMBER = 100


@dataclass(frozen=True, kw_only=True)
class FileFormat:
    name: str
    source: Source
    date_field_name: str
    field_names_by_column: Mapping[str, str]


KC_CERTIFICATIONS = FileFormat(
    name="KC certification CSV",
    source=Source.KC,
    date_field_name="cert_date",
    field_names_by_column={
        "인증번호": "cert_number",
        "인증상태": "agency_status",
        "인증일자": "cert_date",
        "인증사유": "change_reason",
        "제품명": "product_name",
        "모델명": "model_name",
        "제품분류코드명": "agency_category",
        "제조사명": "manufacturer",
        "제조사국가명": "country_name",
        "수입사명": "company_name",
    },
)
KC_RECALLS = FileFormat(
    name="KC recall CSV",
    source=Source.KC,
    date_field_name="publish_date",
    field_names_by_column={
        "인증번호": "cert_numbers",
        "모델명": "model_name",
        "제품명": "product_name",
        "리콜종류": "recall_type",
        "리콜사업자명": "company_name",
        "리콜방법": "remedy_terms",
        "위해유형": "hazard",
        "등록일": "publish_date",
    },
)
RRA_EXPORT = FileFormat(
    name="RRA Excel export",
    source=Source.RRA,
    date_field_name="cert_date",
    field_names_by_column={
        "상호": "company_name",
        "기자재명칭": "product_name",
        "모델명": "model_name",
        "제조국가": "country_name",
        "인증연월일": "cert_date",
        "인증상태": "agency_status",
        "인증번호": "cert_number",
        "제조자": "manufacturer",
        "파생모델명": "derived_models",
    },
)
_FORMATS = (KC_CERTIFICATIONS, KC_RECALLS, RRA_EXPORT)


@dataclass(frozen=True)
class Header:
    file_format: FileFormat
    column_names: list[str]

    @property
    def known_column_count(self) -> int:
        return len(self.file_format.field_names_by_column.keys() & self.column_names)

    def get_column_indexes(self) -> dict[str, int]:
        """Return each field's column index, raising when a column is missing or repeated."""
        columns = self.file_format.field_names_by_column
        if missing_columns := [name for name in columns if name not in self.column_names]:
            raise ImportFileError(
                f"the {self.file_format.name} header lacks the columns {', '.join(missing_columns)}"
            )
        if repeated_columns := [name for name in columns if self.column_names.count(name) > 1]:
            raise ImportFileError(f"the header repeats the columns {', '.join(repeated_columns)}")
        return {field_name: self.column_names.index(name) for name, field_name in columns.items()}


def match_header(cells: Sequence[str]) -> Header | None:
    """Return the header that `cells` form when they name most columns of a supported format."""
    column_names = [normalize_column_name(cell) for cell in cells]
    headers = [Header(file_format, column_names) for file_format in _FORMATS]
    header = max(headers, key=lambda candidate: candidate.known_column_count)
    column_count = len(header.file_format.field_names_by_column)
    return header if header.known_column_count > column_count / 2 else None


def build_unknown_header_error(first_rows: Sequence[str]) -> ImportFileError:
    first_row = next(filter(None, map(str.strip, first_rows)), None)
    if first_row is None:
        return ImportFileError("the file is empty")
    format_names = ", ".join(file_format.name for file_format in _FORMATS)
    return ImportFileError(
        f"no header of a supported file ({format_names}) was found; "
        f"the first row is {first_row[:100]!r}"
    )
