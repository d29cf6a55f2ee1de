from datetime import date

import pytest

from certradar.domain.categories import classify_category
from certradar.domain.cert_numbers import get_number_family
from certradar.domain.countries import get_country_code
from certradar.domain.enums import Category, Source, StatusReason
from certradar.domain.periods import DateRange
from certradar.domain.status import classify_status
from dev.samples.catalog import BRAND_SPELLINGS
from dev.samples.history import SAMPLE_SEED, generate_history
from dev.samples.recalls import generate_recalls

YEAR = DateRange(date(2025, 7, 1), date(2026, 6, 30))


@pytest.fixture(scope="module")
def records():
    return generate_history(SAMPLE_SEED, YEAR)


def get_status_reasons(records):
    return {classify_status(record.source, record.agency_status)[1] for record in records}


def test_day_does_not_depend_on_the_generated_range(records):
    day = date(2026, 3, 2)

    day_records = generate_history(SAMPLE_SEED, DateRange(day, day))

    assert day_records == [record for record in records if record.cert_date == day]


def test_every_day_has_records(records):
    assert len({record.cert_date for record in records}) == YEAR.day_count


def test_numbers_are_unique(records):
    assert len({record.cert_number for record in records}) == len(records)


def test_every_named_category_has_records(records):
    assert set(map(classify_category, records)) == set(Category) - {Category.OTHER}


def test_every_country_name_is_recognized(records):
    assert all(get_country_code(record.country_name) for record in records if record.country_name)


def test_every_status_reason_of_an_agency_text_occurs(records):
    assert get_status_reasons(records) == {None, *StatusReason} - {StatusReason.AMENDED}


def test_some_kc_numbers_have_revisions(records):
    kc_numbers = [record.cert_number for record in records if record.source is Source.KC]

    assert len(set(map(get_number_family, kc_numbers))) < len(kc_numbers)


def test_brands_hold_only_active_records(records):
    brand_records = [record for record in records if record.company_name in BRAND_SPELLINGS]

    assert get_status_reasons(brand_records) == {None}


def test_only_invented_companies_have_recalls(records):
    recalls = generate_recalls(SAMPLE_SEED, records, YEAR.end)

    assert {recall.company_name in BRAND_SPELLINGS for recall in recalls} == {False}
