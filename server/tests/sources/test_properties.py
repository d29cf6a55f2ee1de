"""Whatever arrives, a parser returns storable records or raises its documented error."""

import csv
import io
from contextlib import suppress
from dataclasses import replace
from datetime import date

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from certradar.domain.enums import RecordOrigin, Source
from certradar.domain.periods import ALL_DATES
from certradar.sources.errors import ImportFileError, SourceError
from certradar.sources.files.dates import resolve_dates
from certradar.sources.kc import parsers as kc_parsers
from certradar.sources.rra.csv_list import parse_csv_list
from certradar.sources.rra.pages import parse_detail_page, parse_list_page
from certradar.sources.text import clean_text
from dev.stand_in.register import Entry
from dev.stand_in.rra_pages import render_csv, render_detail_page
from tests.builders import TODAY, build_record
from tests.sources.saved_files import read_saved_bytes

# Each example overwrites the one file that `open_file` uses.
allow_shared_file = settings(suppress_health_check=[HealthCheck.function_scoped_fixture])

dates = st.dates(date(1990, 1, 1), TODAY)
names = st.text("aZ9 똠샾㈜,;|\"'<>&#()/", min_size=1, max_size=20).map(clean_text).filter(bool)
rra_records = st.builds(
    build_record,
    source=st.just(Source.RRA),
    cert_number=st.from_regex(r"R-[RC]-[A-Za-z0-9]{3}-[A-Za-z0-9_/-]{1,14}", fullmatch=True),
    cert_date=dates,
    product_name=names,
    model_name=names,
    company_name=names,
    manufacturer=names,
    country_name=names,
)


@st.composite
def corrupt_bytes(draw, content):
    """Replace a random part of `content`, up to the rest of it, with random bytes."""
    start = draw(st.integers(0, len(content)))
    length = draw(st.sampled_from([0, 1, 10, len(content)]))
    replacement = draw(st.binary(max_size=4) | st.text('",<>[]{}\n0', max_size=4).map(str.encode))
    return content[:start] + replacement + content[start + length :]


@given(st.text(st.characters()))
def test_cleaning_text_twice_changes_nothing(text):
    cleaned_text = clean_text(text)

    assert clean_text(cleaned_text or "") == cleaned_text


@given(st.text(st.characters(categories=["Cc", "Cs", "Zs", "Lo"])))
def test_cleaned_text_is_utf8_without_nul(text):
    assert b"\0" not in (clean_text(text) or "").encode("utf-8")


@given(rra_records)
def test_rra_detail_page_round_trips(record):
    page = render_detail_page(Entry(record, uid=1, registered_date=TODAY))

    assert parse_detail_page(page.encode(), "detail", TODAY) == replace(record, agency_status=None)


@given(rra_records)
def test_rra_csv_list_never_puts_a_value_in_the_wrong_field(record):
    body = render_csv([Entry(record, uid=1, registered_date=TODAY)]).encode("cp949")

    [listed_record] = parse_csv_list(body, ALL_DATES, TODAY).records

    full_row = replace(record, origin=RecordOrigin.LIST, manufacturer=None)
    row_without_text = replace(
        full_row, company_name=None, product_name=None, model_name=None, country_name=None
    )
    assert listed_record in (full_row, row_without_text)


@allow_shared_file
@given(
    record=rra_records,
    delimiter=st.sampled_from(",;\t|"),
    quoting=st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
    encoding=st.sampled_from(["cp949", "utf-8", "utf-8-sig", "utf-16"]),
)
def test_file_round_trips_in_every_dialect(open_file, record, delimiter, quoting, encoding):
    row = {
        "상호": record.company_name,
        "기자재명칭": record.product_name,
        "모델명": record.model_name,
        "제조국가": record.country_name,
        "인증 연월일": record.cert_date,
        "인증 상태": record.agency_status,
        "인증번호": record.cert_number,
        "제조자": record.manufacturer,
        "파생모델명": "",
    }
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter, quoting=quoting).writerows([row, row.values()])

    items = list(open_file(output.getvalue().encode(encoding)))

    assert items == [replace(record, origin=RecordOrigin.FILE)]


@given(
    days=st.lists(dates, min_size=1, max_size=4),
    pattern=st.sampled_from(["%m/%d/%Y", "%d.%m.%Y", "%y-%m-%d", "%m/%d/%y", "%d/%m/%y"]),
)
def test_dates_are_read_correctly_or_refused(days, pattern):
    expected_dates = {day.strftime(pattern): day for day in days}

    with suppress(ImportFileError):
        assert resolve_dates(dict.fromkeys(expected_dates, "line 2"), TODAY) == expected_dates


@pytest.mark.parametrize(
    ("file_name", "encoding", "parse_reply"),
    [
        (
            "kc_list.json",
            "utf-8",
            lambda body: kc_parsers.parse_certification_list(
                body, kc_parsers.DateKey.SIGN_DATE, date(2027, 1, 7), TODAY
            ),
        ),
        (
            "kc_detail.json",
            "utf-8",
            lambda body: kc_parsers.parse_certification_detail(body, "A-1", TODAY),
        ),
        ("kc_recall_list.json", "utf-8", lambda body: kc_parsers.parse_recall_list(body, TODAY)),
        ("rra_list.csv", "cp949", lambda body: parse_csv_list(body, ALL_DATES, TODAY)),
        ("rra_list_page.html", "cp949", parse_list_page),
        ("rra_detail.html", "utf-8", lambda body: parse_detail_page(body, "detail", TODAY)),
    ],
)
@given(data=st.data())
def test_corrupt_reply_is_parsed_or_raises_source_error(file_name, encoding, parse_reply, data):
    body = data.draw(corrupt_bytes(read_saved_bytes(file_name, encoding)))

    with suppress(SourceError):
        assert parse_reply(body) is not None


@pytest.mark.parametrize(
    "file_name",
    [
        "kc_certification_file.csv",
        "kc_recall_file.csv",
        "rra_export.html",
        "rra_export_saved_by_excel.html",
        "rra_export_saved_by_excel.csv",
    ],
)
@allow_shared_file
@given(data=st.data())
def test_corrupt_file_is_refused_on_opening_or_read_to_its_end(open_file, file_name, data):
    content = data.draw(corrupt_bytes(read_saved_bytes(file_name, "cp949")))

    try:
        file = open_file(content)
    except ImportFileError:
        return
    assert len(list(file)) == file.row_count
