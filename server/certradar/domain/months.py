"""Calendar months, written as YYYY-MM."""

from datetime import date

MONTHS_PER_YEAR = 12


def format_month(day: date) -> str:
    return day.isoformat()[:7]


def list_months(first_day: date, last_day: date) -> list[str]:
    """Return every month from that of `first_day` through that of `last_day`."""
    month_count = get_month_index(last_day) - get_month_index(first_day) + 1
    return list_last_months(last_day, month_count)


def list_last_months(last_day: date, month_count: int) -> list[str]:
    """Return `month_count` months that end with that of `last_day`, oldest first."""
    last_index = get_month_index(last_day)
    return [
        format_month(date(index // MONTHS_PER_YEAR, index % MONTHS_PER_YEAR + 1, 1))
        for index in range(last_index - month_count + 1, last_index + 1)
    ]


def get_month_index(day: date) -> int:
    return day.year * MONTHS_PER_YEAR + day.month - 1
