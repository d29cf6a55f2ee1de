from datetime import date

from certradar.domain.enums import TrendInterval
from certradar.domain.periods import DateRange
from certradar.domain.trends import list_growing_categories, list_trend_buckets
from tests.builders import build_january_range


def test_weeks_count_back_from_the_last_day():
    buckets = list_trend_buckets(build_january_range(1, 10), TrendInterval.WEEK)

    assert buckets == [build_january_range(1, 3), build_january_range(4, 10)]


def test_years_are_clipped_to_the_range():
    buckets = list_trend_buckets(DateRange(date(2026, 3, 5), date(2027, 1, 8)), TrendInterval.YEAR)

    assert buckets == [DateRange(date(2026, 3, 5), date(2026, 12, 31)), build_january_range(1, 8)]


def test_growing_categories_rank_by_records_gained():
    growing = list_growing_categories({"phone": 3, "toy": 120}, {"phone": 1, "toy": 100})

    assert [(growth.key, growth.change_percent) for growth in growing] == [
        ("toy", 20.0),
        ("phone", 200.0),
    ]


def test_shrinking_category_is_not_growing():
    assert list_growing_categories({"toy": 5}, {"toy": 6}) == []


def test_category_without_previous_records_has_no_percentage():
    (growth,) = list_growing_categories({"toy": 5}, {"phone": 1})

    assert growth.change_percent is None
