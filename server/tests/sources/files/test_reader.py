import gzip
import unicodedata

import pytest

from certradar.domain.enums import Source
from certradar.sources.errors import ImportFileError
from certradar.sources.files.reader import RecallFile, RecordFile, open_import_file
from certradar.sources.results import RejectedRow
from tests.builders import TODAY
from tests.sources.saved_files import read_saved_bytes

HEADER = (
    "인증번호,인증상태,인증일자,인증사유,제품명,모델명,"
    "제품분류코드명,제조사명,제조사국가명,수입사명"
)
ROW = "XU109001-20011D,적합,2020-07-21,,전지,HB509,전지,똠방전자,중국,"


@pytest.mark.parametrize(
    ("file_name", "expected_type", "expected_source"),
    [
        ("kc_certification_file.csv", RecordFile, Source.KC),
        ("kc_recall_file.csv", RecallFile, Source.KC),
        ("rra_export.html", RecordFile, Source.RRA),
    ],
)
def test_file_is_recognized_by_its_header(open_file, file_name, expected_type, expected_source):
    file = open_file(read_saved_bytes(file_name, "cp949"))

    assert isinstance(file, expected_type)
    assert file.source is expected_source


def test_file_can_be_iterated_twice(open_file):
    file = open_file(f"{HEADER}\n{ROW}\n".encode())

    assert [record.cert_number for record in [*file, *file]] == ["XU109001-20011D"] * 2


@pytest.mark.parametrize("new_row_count", [1, 3])
def test_file_that_changed_after_it_was_opened_is_an_error(open_file, new_row_count):
    file = open_file(f"{HEADER}\n{ROW}\n{ROW}\n".encode())

    file.path.write_text("\n".join([HEADER, *[ROW] * new_row_count]), "utf-8")

    with pytest.raises(ImportFileError, match="changed during the import"):
        list(file.read_records([True, True]))


def test_row_count_includes_rejected_rows_but_not_blank_ones(open_file):
    assert open_file(f"{HEADER}\n{ROW}\n\n,,,\n합계\n".encode()).row_count == 2


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(f"{HEADER}\n{ROW}\n".replace(",", ";"), id="semicolons"),
        pytest.param(f"{HEADER}\n{ROW}\n".replace(",", "\t"), id="tabs"),
        pytest.param(f"{HEADER}\n{ROW}\n".replace(",", " , "), id="padded cells"),
        pytest.param(f"sep=,\n{HEADER}\n{ROW}\n", id="separator line"),
        pytest.param(f'"KC" 인증 현황,,\n,,\n{HEADER}\n{ROW}\n', id="title row"),
        pytest.param(f"<KC 인증 현황>\n{HEADER}\n{ROW}\n", id="title in angle brackets"),
        pytest.param(f"\n{HEADER}\n\n,,,,,,,,,\n{ROW}\n \n", id="blank rows"),
        pytest.param(f",{HEADER},,\n,{ROW},,\n", id="blank columns"),
        pytest.param(f"메모,{HEADER}\n확인,{ROW}\n", id="added column"),
        pytest.param(f'"메모, 비고",{HEADER}\n확인,{ROW}', id="comma in a column name"),
        pytest.param(unicodedata.normalize("NFD", f"{HEADER}\n{ROW}\n"), id="decomposed Hangul"),
        pytest.param(f"{HEADER}\r{ROW}\r", id="CR line ends"),
        pytest.param(f"{HEADER}\n{ROW}", id="no final line break"),
        pytest.param(f"{HEADER}\n{ROW.rstrip(',')}\n", id="no empty last cell"),
        pytest.param(f"{HEADER}\n{ROW}\n".replace("2020-07-21", "7/21/2020"), id="US dates"),
    ],
)
def test_file_saved_again_gives_the_same_records(open_file, text):
    expected_records = list(open_file(f"{HEADER}\r\n{ROW}\r\n".encode("cp949")))

    assert list(open_file(text.encode())) == expected_records


@pytest.mark.parametrize("encoding", ["cp949", "utf-8", "utf-16"])
@pytest.mark.parametrize("blank_line_count", [0, 1, 2])
def test_encoding_sample_may_end_inside_a_character(open_file, encoding, blank_line_count):
    model_name = "가" * 40_000
    text = "\n" * blank_line_count + f"{HEADER}\n{ROW}\n".replace("HB509", model_name)

    [record] = open_file(text.encode(encoding))

    assert record.model_name == model_name


@pytest.mark.parametrize("encoding", ["cp949", "utf-8"])
def test_encoding_is_detected_after_a_long_ascii_prefix(open_file, encoding):
    style_sheet = b"<style>" + b".xl65 {color: black}\n" * 4000 + b"</style>"
    page = read_saved_bytes("rra_export.html", encoding)

    assert list(open_file(style_sheet + page)) == list(open_file(page))


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("A-1,적합,2020-07-21,,전지", "the row has 5 cells, expected 10"),
        ("A-1,적합,2020-07-21,전지,M1,전지,똠방전자,중국,", "the row has 9 cells, expected 10"),
        (
            "A-1,적합,2020-07-21,,전지,M1,전지,Co., Ltd.,중국,한빛",
            "the row has 11 cells, expected 10",
        ),
        ("A-1,적합,2020-07-21,,전지,M1,전지,Co., Ltd.,중국,", "the row has 11 cells, expected 10"),
    ],
)
def test_row_with_shifted_cells_is_rejected(open_file, row, expected_cause):
    _, rejected_row = open_file(f"{HEADER}\n{ROW}\n{row}\n".encode())

    assert rejected_row == RejectedRow("line 3", expected_cause)


def test_location_counts_title_lines_and_line_breaks_in_cells(open_file):
    multiline_row = ROW.replace("HB509", '"HB\n509"')

    _, rejected_row = open_file(f"제목\n{HEADER}\n{multiline_row}\n합계\n".encode())

    assert rejected_row.location == "line 5"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "the file is empty"),
        (b"\xef\xbb\xbf\r\n", "the file is empty"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "x-ole-storage, .* Excel workbook as CSV"),
        (b"PK\x03\x04\x14\x00", "is application/zip, not text"),
        (gzip.compress(HEADER.encode(), mtime=0), "is application/gzip, .* extract a compressed"),
        (b"\x89PNG\r\n\x1a\n\xff\xff\x00\x00", "not text in UTF-8, UTF-16 or CP949"),
        (b"name,price\nfan,100\n", "no header of a supported file .* first row is 'name,price'"),
        (b'{"certNum": "A-1"}', "no header of a supported file"),
        (b"<table><tr><td>price</td></tr></table>", "first row is 'price'"),
        (b"<html><frameset><frame src=sheet001.htm></frameset></html>", "without table rows"),
        (f"{HEADER}\n".replace("인증일자,", "").encode(), "lacks the columns 인증일자"),
        (f"{HEADER},모델명\n".encode(), "repeats the columns 모델명"),
        (f"{HEADER}\n{ROW[:-2]}".encode(), "cut off: it ends inside line 2, after 9 of 10 cells"),
        (f"{HEADER}\n{ROW}한빛".encode()[:-1], "cut off or mixes encodings"),
        (f'{HEADER}\n{ROW}"한빛\n{ROW}\n'.encode(), "line 2 has an unbalanced quote"),
        (read_saved_bytes("rra_export.html", "cp949")[:-40], "cut off: its table is not closed"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_unusable_file_raises_an_error_that_names_the_cause(open_file, content, expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        open_file(content)


def test_missing_file_raises_an_error_that_names_the_cause(tmp_path):
    with pytest.raises(ImportFileError, match="cannot be read: No such file or directory"):
        open_import_file(tmp_path / "missing.csv", TODAY)
