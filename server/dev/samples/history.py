"""The dev database's samples: about 20,000 records in three years, some on every day."""

from calendar import SATURDAY
from datetime import date
from random import Random

from certradar.domain.periods import DateRange
from certradar.domain.records import SourceRecord
from dev.samples.companies import build_company_pool
from dev.samples.records import generate_day_records

SAMPLE_SEED = 1
HISTORY_DAY_COUNT = 3 * 365
COMPANY_COUNT = 1500
MEAN_WEEKDAY_RECORD_COUNT = 24
MEAN_WEEKEND_RECORD_COUNT = 5


def generate_history(seed: int, date_range: DateRange) -> list[SourceRecord]:
    pool = build_company_pool(seed, COMPANY_COUNT)
    return [
        record
        for day in date_range.list_days()
        for record in generate_day_records(seed, day, pool, _draw_record_count(seed, day))
    ]


def _draw_record_count(seed: int, day: date) -> int:
    is_weekend = day.weekday() >= SATURDAY
    mean_count = MEAN_WEEKEND_RECORD_COUNT if is_weekend else MEAN_WEEKDAY_RECORD_COUNT
    month_factor = Random(f"{seed}/count/{day:%Y-%m}").uniform(0.8, 1.2)
    day_factor = Random(f"{seed}/count/{day}").uniform(0.7, 1.3)
    return round(mean_count * month_factor * day_factor)
