import pytest
from hypothesis import given
from hypothesis import strategies as st

from certradar.domain.ids import build_id
from certradar.domain.search.cursors import CompanyCursor, InvalidCursorError, RecordCursor

ids = st.text().map(build_id)


@given(st.builds(RecordCursor, st.integers(0, 4), st.dates(), ids))
def test_record_cursor_decodes_to_what_was_encoded(cursor):
    assert RecordCursor.decode(cursor.encode()) == cursor


@given(st.builds(CompanyCursor, st.integers(0, 10**8), ids))
def test_company_cursor_decodes_to_what_was_encoded(cursor):
    assert CompanyCursor.decode(cursor.encode()) == cursor


@given(st.builds(RecordCursor, st.integers(0, 4), st.dates(), ids), st.integers(1, 33))
def test_truncated_cursor_is_invalid(cursor, removed_count):
    with pytest.raises(InvalidCursorError):
        RecordCursor.decode(cursor.encode()[:-removed_count])


@pytest.mark.parametrize("cursor_class", [RecordCursor, CompanyCursor])
@given(text=st.text())
def test_arbitrary_text_is_an_invalid_cursor(cursor_class, text):
    with pytest.raises(InvalidCursorError):
        cursor_class.decode(text)


def test_cursor_with_an_impossible_date_is_invalid():
    with pytest.raises(InvalidCursorError):
        RecordCursor.decode("1.2026-02-30.0123456789abcdef0123")
