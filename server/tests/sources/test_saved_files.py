from datetime import date

import pytest

from certradar.domain.periods import DateRange
from certradar.sources.kc.parsers import (
    DateKey,
    parse_certification_detail,
    parse_certification_list,
    parse_recall_list,
)
from certradar.sources.rra.csv_list import parse_csv_list
from certradar.sources.rra.pages import parse_detail_page, parse_list_page
from tests.builders import TODAY
from tests.sources.saved_files import (
    read_expected_output,
    read_saved_bytes,
    serialize_items,
    serialize_result,
)


def test_kc_list_gives_its_expected_output():
    body = read_saved_bytes("kc_list.json", "utf-8")

    result = parse_certification_list(body, DateKey.SIGN_DATE, date(2027, 1, 7), TODAY)

    assert serialize_result(result) == read_expected_output("kc_list")


def test_kc_detail_gives_its_expected_output():
    body = read_saved_bytes("kc_detail.json", "utf-8")

    record = parse_certification_detail(body, "SU079002-26003B", TODAY)

    assert serialize_items([record]) == read_expected_output("kc_detail")


def test_kc_recall_list_gives_its_expected_output():
    result = parse_recall_list(read_saved_bytes("kc_recall_list.json", "utf-8"), TODAY)

    assert serialize_result(result) == read_expected_output("kc_recall_list")


def test_rra_csv_list_gives_its_expected_output():
    body = read_saved_bytes("rra_list.csv", "cp949")

    result = parse_csv_list(body, DateRange(date(2027, 1, 2), date(2027, 1, 8)), TODAY)

    assert serialize_result(result) == read_expected_output("rra_list")


def test_rra_list_page_gives_its_expected_output():
    page = parse_list_page(read_saved_bytes("rra_list_page.html", "cp949"))

    output = {"total_count": page.total_count, "rows": [row.values for row in page.rows]}
    assert output == read_expected_output("rra_list_page")


def test_rra_detail_gives_its_expected_output():
    record = parse_detail_page(read_saved_bytes("rra_detail.html", "utf-8"), "detail", TODAY)

    assert serialize_items([record]) == read_expected_output("rra_detail")


@pytest.mark.parametrize(
    ("file_name", "expected_file_stem"),
    [
        ("kc_certification_file.csv", "kc_certification_file"),
        ("kc_recall_file.csv", "kc_recall_file"),
        ("rra_export.html", "rra_export"),
        ("rra_export_saved_by_excel.html", "rra_export"),
        ("rra_export_saved_by_excel.csv", "rra_export"),
        ("rra_export_with_multiline_cells.csv", "rra_export"),
    ],
)
@pytest.mark.parametrize("encoding", ["cp949", "utf-8", "utf-8-sig", "utf-16"])
def test_bulk_file_gives_its_expected_output(open_file, file_name, expected_file_stem, encoding):
    items = list(open_file(read_saved_bytes(file_name, encoding)))

    assert serialize_items(items) == read_expected_output(expected_file_stem)
