"""Each filter runs with and without text, since the two use different indexes."""

from datetime import date, datetime, timedelta

import pytest

from certradar.domain.enums import RunKind, Source
from tests.builders import NOW, TODAY

pytestmark = pytest.mark.parametrize("q", ["", "AB-1"])


def test_source_filter(find_values, create_certification, q):
    create_certification(model_name="AB-1", source=Source.RRA)
    create_certification(model_name="AB-1", source=Source.KC)

    assert find_values("source", q, source="RRA") == ["RRA"]


@pytest.mark.parametrize(("period", "day_count"), [("today", 1), ("1w", 7), ("1m", 30), ("3m", 90)])
def test_period_counts_today(find_values, create_certification, q, period, day_count):
    oldest = create_certification(model_name="AB-1", cert_date=TODAY - timedelta(day_count - 1))
    create_certification(model_name="AB-1", cert_date=TODAY - timedelta(day_count))

    assert find_values("id", q, period=period) == [oldest.id]


def test_repeated_category_keeps_any_of_them(find_values, create_certification, q):
    for product_name in ("완구", "전지", "모니터"):
        create_certification(model_name="AB-1", product_name=product_name)

    assert sorted(find_values("category", q, category=["toy", "battery"])) == ["battery", "toy"]


def test_unknown_country_is_a_filter_value(find_values, create_certification, q):
    for country_name in ("중국", "한국", None):
        create_certification(model_name="AB-1", country_name=country_name)

    assert set(find_values("countryOfOrigin", q, country=["KR", "unknown"])) == {"KR", None}


def test_status_filter_follows_a_status_change(find_values, create_certification, q):
    create_certification(model_name="AB-1", cert_number="HU07112-20014", agency_status="적합")
    create_certification(model_name="AB-1", cert_number="HU07112-20014", agency_status="반납")

    assert find_values("certNumber", q, status="cancelled") == ["HU07112-20014"]
    assert find_values("certNumber", q, status="active") == []


def test_company_filter(find_values, create_certification, q):
    record = create_certification(model_name="AB-1", company_name="한빛전자")
    create_certification(model_name="AB-1", company_name="누리전자")

    assert find_values("id", q, companyId=record.company_id) == [record.id]


@pytest.mark.parametrize("company_id", ["0123456789abcdef0123", "KC", "it's"])
def test_unknown_company_has_no_records(find_values, create_certification, q, company_id):
    create_certification(model_name="AB-1", source=Source.KC, company_name="한빛전자")

    assert find_values("id", q, companyId=company_id) == []


def test_date_range_includes_both_ends(find_values, create_certification, q):
    for day in (9, 10, 20, 21):
        create_certification(model_name="AB-1", cert_date=date(2021, 3, day))

    dates = find_values("certDate", q, dateFrom="2021-03-10", dateTo="2021-03-20")

    assert dates == ["2021-03-20", "2021-03-10"]


def test_date_range_outside_the_period_is_empty(find_values, create_certification, q):
    create_certification(model_name="AB-1", cert_date=date(2021, 3, 10))
    create_certification(model_name="AB-1", cert_date=TODAY)

    assert find_values("id", q, period="1m", dateTo="2021-12-31") == []


def test_collected_after_finds_a_late_record_with_an_old_date(find_values, create_certification, q):
    create_certification(model_name="AB-1", cert_date=TODAY, now=NOW)
    late = create_certification(
        model_name="AB-1", cert_date=date(2020, 1, 1), now=NOW + timedelta(hours=1)
    )

    assert find_values("id", q, collectedAfter=NOW.isoformat()) == [late.id]


def test_collected_after_finds_a_record_from_the_first_hour_of_a_kst_month(
    find_values, create_certification, q
):
    record = create_certification(
        model_name="AB-1",
        cert_date=date(2026, 11, 30),
        now=datetime.fromisoformat("2026-11-30T15:30Z"),
    )

    assert find_values("id", q, collectedAfter="2026-11-30T15:00Z") == [record.id]


@pytest.mark.parametrize("kind", [RunKind.IMPORT, RunKind.BACKFILL])
def test_collected_after_omits_loaded_history(find_values, create_certification, q, kind):
    create_certification(model_name="AB-1", kind=kind, now=NOW + timedelta(hours=1))

    assert find_values("id", q, collectedAfter=NOW.isoformat()) == []


def test_collected_after_combines_with_other_filters(find_values, create_certification, q):
    create_certification(model_name="AB-1", source=Source.RRA, now=NOW + timedelta(hours=1))
    create_certification(model_name="AB-1", source=Source.KC, now=NOW + timedelta(hours=1))

    assert find_values("source", q, source="KC", collectedAfter=NOW.isoformat()) == ["KC"]
