from datetime import date

import pytest

from certradar.sources.errors import ImportFileError
from certradar.sources.files.dates import resolve_dates
from tests.builders import TODAY


def resolve_texts(*texts):
    return resolve_dates({text: f"line {number}" for number, text in enumerate(texts, 2)}, TODAY)


@pytest.mark.parametrize(
    "text",
    [
        "2021-07-02",
        "20210702",
        "2021/7/2",
        " 2021. 7. 2. ",
        "2021년 7월 2일 금요일",
        "2021-07-02 0:00",
        "2021-07-02T00:00:00",
        "2021. 7. 2 오전 12:00:00",
        "44379",
        "44379.0",
        "2-Jul-21",
        "Friday, July 2, 2021",
    ],
)
def test_unambiguous_spelling_needs_no_other_date(text):
    assert resolve_texts(text) == {text: date(2021, 7, 2)}


@pytest.mark.parametrize(
    ("text", "other_text"),
    [
        ("7/2/2021", "7/21/2021"),
        ("02.07.2021", "21.07.2021"),
        ("7/2/21", "7/21/21"),
        ("21-07-02", "21-07-30"),
    ],
)
def test_another_date_in_the_file_determines_the_order(text, other_text):
    assert resolve_texts(text, other_text)[text] == date(2021, 7, 2)


def test_order_that_no_date_determines_is_an_error():
    expected_message = r"'7/2/2021' in line 3 is ambiguous \(2021-02-07 or 2021-07-02\)"

    with pytest.raises(ImportFileError, match=expected_message):
        resolve_texts("3/3/2021", "7/2/2021")


def test_future_candidate_does_not_determine_the_order_of_day_and_month():
    with pytest.raises(ImportFileError, match="is ambiguous"):
        resolve_texts("7/2/2021", "1/5/2027")


def test_mixed_orders_are_an_error():
    with pytest.raises(ImportFileError, match="'23/7/2021' in line 4 is in another order"):
        resolve_texts("7/21/2021", "7/22/2021", "23/7/2021")


@pytest.mark.parametrize("text", ["", "########", "00000000", "2021-02-30", "Jul 2021", "2021"])
def test_text_that_is_no_date_is_left_out(text):
    assert resolve_texts(text) == {}
