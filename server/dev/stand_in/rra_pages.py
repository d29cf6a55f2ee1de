"""The CSV and HTML that RRA's site sends."""

from html import escape

from dev.stand_in.register import Entry

ERROR_PAGE = "<html><body><p>요청을 처리하는 중 오류가 발생했습니다.</p></body></html>"
REFUSAL_PAGE = "<html><script>alert('정상적인 경로로 접근해 주십시오.');</script></html>"

_CSV_HEADER = "번호, 상호, 기자재명칭, 모델명, 제조국가, 인증 연월일, 인증 상태, 인증번호"
_LIST_COLUMNS = ("상호", "기자재명칭", "모델명", "제조국가", "인증 연월일", "인증 상태")
_PAGE_SIZE = 10
_LIST_TEXT_LENGTH = 19
# The real CSV cuts long values too, at a length that is not known.
_CSV_TEXT_LENGTH = 60
_DETAIL_LABELS = (
    "상호",
    "기기명칭",
    "모델명",
    "파생모델명",
    "인증번호",
    "제조자",
    "제조국가",
    "인증연월일",
    "기타",
)


def render_csv(entries: list[Entry]) -> str:
    lines = [
        ",".join(
            [str(row_number), *_format_cells(entry, _CSV_TEXT_LENGTH), entry.record.cert_number]
        )
        for row_number, entry in enumerate(entries, start=1)
    ]
    return "".join(f"\r\n{line}\r\n" for line in [_CSV_HEADER, *lines])


def render_list_page(entries: list[Entry], page_number: int) -> str:
    page_entries = entries[(page_number - 1) * _PAGE_SIZE : page_number * _PAGE_SIZE]
    header = "".join(f"<th>{name}</th>" for name in _LIST_COLUMNS)
    rows = "".join(map(_render_list_row, page_entries))
    empty_row = '<tr><td colspan="6">검색 결과가 없습니다.</td></tr>'
    return (
        f"<html><body><p>인증/등록 현황 검색결과 : 총 <b>{len(entries):,}</b> 건</p>"
        f'<table class="table_organ0"><thead><tr>{header}</tr></thead>'
        f"<tbody>{rows or empty_row}</tbody></table></body></html>"
    )


def render_detail_page(entry: Entry | None) -> str:
    """An unknown number gets the same table with empty values."""
    values = _format_detail_values(entry) if entry else [""] * len(_DETAIL_LABELS)
    rows = "".join(
        f"<tr><th>{label}</th><td>{value}</td></tr>"
        for label, value in zip(_DETAIL_LABELS, values, strict=True)
    )
    return f"<html><body><table>{rows}</table></body></html>"


def _render_list_row(entry: Entry) -> str:
    company_name, *other_cells = _format_cells(entry, _LIST_TEXT_LENGTH)
    link = f'<a href="A_b_popup.do?app_no={entry.uid:018}">{company_name}</a>'
    return "<tr>" + "".join(f"<td>{cell}</td>" for cell in [link, *other_cells]) + "</tr>"


def _format_cells(entry: Entry, max_length: int) -> list[str]:
    record = entry.record
    texts = [
        record.company_name or "null",
        record.product_name or "",
        record.model_name or "",
        record.country_name or "",
        record.cert_date.isoformat(),
        record.agency_status or "",
    ]
    return [escape(f"{text[:max_length]}..." if len(text) > max_length else text) for text in texts]


def _format_detail_values(entry: Entry) -> list[str]:
    record = entry.record
    texts = [
        record.company_name,
        record.product_name,
        record.model_name,
        "\n".join(record.derived_models),
        record.cert_number,
        record.manufacturer,
        record.country_name,
        record.cert_date.isoformat(),
        None,
    ]
    return [escape(text or "").replace("\n", "<br/>") for text in texts]
