import pytest

from certradar.sources.errors import SourceFormatError
from certradar.sources.rra.pages import ListPage, parse_detail_page, parse_list_page
from tests.builders import TODAY
from tests.sources.saved_files import read_saved_text


def test_list_page_with_one_spanning_cell_is_empty():
    page = """<p>인증/등록 현황 검색결과 : 총 0 건</p>
        <table class="table_organ0"><tr><td colspan="6">자료가 없습니다.</td></tr></table>"""

    assert parse_list_page(page.encode("cp949")) == ListPage(total_count=0, rows=[])


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_message"),
    [
        ("table_organ0", "table_result", "has no table.table_organ0"),
        ("검색결과", "조회", "has no total"),
        ("<td>DB-S10</td>", "", "row has 5 cells, expected 6"),
        ("app_no=", "id=", "has no app_no link"),
        ("</tbody>\n  </table>", "", "is truncated"),
    ],
)
def test_changed_list_page_is_a_format_error(old_text, new_text, expected_message):
    page = read_saved_text("rra_list_page.html").replace(old_text, new_text)

    with pytest.raises(SourceFormatError, match=expected_message):
        parse_list_page(page.encode("cp949"))


def test_detail_page_cut_inside_its_table_is_a_format_error():
    page, _, _ = read_saved_text("rra_detail.html").partition("전원 공급")

    with pytest.raises(SourceFormatError, match="RRA detail A-1 is truncated"):
        parse_detail_page(page.encode(), "detail A-1", TODAY)


def test_detail_page_in_another_encoding_is_a_format_error():
    body = read_saved_text("rra_detail.html").encode("cp949")

    with pytest.raises(SourceFormatError, match="lacks the rows 상호, 기기명칭"):
        parse_detail_page(body, "detail A-1", TODAY)


def test_detail_with_an_invalid_date_is_a_rejected_row():
    page = read_saved_text("rra_detail.html").replace("2027-01-07", "0000-00-00")

    rejected_row = parse_detail_page(page.encode(), "detail A-1", TODAY)

    assert str(rejected_row) == "detail A-1: cert_date '0000-00-00' is not a date"
