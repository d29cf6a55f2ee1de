from datetime import date

import pytest

from certradar.domain.periods import DateRange
from certradar.sources.errors import SourceFormatError, SourceRefusedError
from certradar.sources.results import FetchResult
from certradar.sources.rra.csv_list import parse_csv_list
from tests.builders import TODAY

HEADER = "번호,상호,기자재명칭,모델명,제조국가,인증 연월일,인증 상태,인증번호\r\n"


def parse_text(text, encoding="cp949"):
    date_range = DateRange(date(2027, 1, 2), date(2027, 1, 8))
    return parse_csv_list(text.encode(encoding), date_range, TODAY)


def test_header_alone_is_an_empty_result():
    assert parse_text(f"\r\n\r\n{HEADER}\r\n") == FetchResult([], [])


def test_other_wording_of_the_header_is_accepted():
    result = parse_text(
        "번호,상호,기자재명칭,모델명,제조국가,인증/등록 연월일,인증/등록 상태,인증/등록 번호\n"
        "1,한빛상사,선풍기,F-1,중국,2027-01-04,등록,R-R-hB1-F1\n"
    )

    assert [record.cert_number for record in result.records] == ["R-R-hB1-F1"]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "header mismatch"),
        ("번호,상호,모델명,기자재명칭,제조국가,인증 연월일,인증 상태,인증번호", "header mismatch"),
        ("<html>점검 중입니다</html>", "HTML error page"),
        (f"{HEADER}1,한빛상사,선풍기,F-1,중국,2027-0", "truncated: it ends inside a row"),
        (f"{HEADER}1,A, Inc.,Fan,F-1,F-2,중국,2027-0", "truncated: it ends inside a row"),
        (
            HEADER + "1,한빛상사,선풍기,F-1,중국,2019-05-02,등록,R-1\n" * 3,
            "ignored the date filter",
        ),
    ],
)
def test_unexpected_reply_is_a_format_error(text, expected_message):
    with pytest.raises(SourceFormatError, match=expected_message):
        parse_text(text)


def test_changed_encoding_is_a_format_error():
    with pytest.raises(SourceFormatError, match="header mismatch"):
        parse_text(HEADER, encoding="utf-8")


@pytest.mark.parametrize("encoding", ["cp949", "utf-8"])
def test_refusal_page_is_a_refusal(encoding):
    with pytest.raises(SourceRefusedError, match="refusal page"):
        parse_text("<script>alert('정상적인 경로로 접근하세요')</script>", encoding)


def test_row_with_too_few_cells_is_rejected():
    result = parse_text(f"{HEADER}1,한빛상사,2027-01-04,등록,R-R-hB1-F1\r\n")

    assert [row.cause for row in result.rejected_rows] == [
        "the row has 5 cells, expected at least 8"
    ]


def test_comma_written_as_an_entity_stays_in_its_cell():
    result = parse_text(f"{HEADER}1,Norvik&#44; Inc.,Server,NV2,미국,2027-01-04,등록,R-1\r\n")

    assert result.records[0].company_name == "Norvik, Inc."
