from datetime import UTC, date, datetime

import pytest

from certradar.domain.periods import (
    DateRange,
    Period,
    get_kst_date,
    get_period_range,
    get_previous_range,
)


def test_kst_date_at_five_in_the_morning_is_one_day_after_the_utc_date():
    assert get_kst_date(datetime(2027, 1, 7, 20, 0, tzinfo=UTC)) == date(2027, 1, 8)


@pytest.mark.parametrize(
    ("period", "expected_start"),
    [
        (Period.TODAY, date(2027, 1, 8)),
        (Period.ONE_WEEK, date(2027, 1, 2)),
        (Period.ONE_MONTH, date(2026, 12, 10)),
        (Period.THREE_MONTHS, date(2026, 10, 11)),
    ],
)
def test_period_counts_today(period, expected_start):
    assert get_period_range(period, date(2027, 1, 8)) == DateRange(expected_start, date(2027, 1, 8))


def test_previous_range_has_equal_length_and_ends_the_day_before():
    date_range = DateRange(date(2027, 1, 6), date(2027, 1, 8))

    assert get_previous_range(date_range) == DateRange(date(2027, 1, 3), date(2027, 1, 5))
