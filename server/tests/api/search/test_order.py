from datetime import date

import pytest


def test_newest_sort_spans_months_and_years(find_values, create_certification):
    dates = ["2027-01-02", "2026-12-31", "2026-01-01", "2025-12-31", "2019-06-01", "2001-05-29"]
    for cert_date in sorted(dates, key=lambda text: text[5:]):
        create_certification(model_name="AB-1", cert_date=date.fromisoformat(cert_date))

    assert find_values("certDate", "AB-1", limit=2) == dates


@pytest.mark.parametrize("limit", [1, 30])
def test_relevance_orders_tiers_before_dates(find_values, create_certification, limit):
    records = [
        create_certification(cert_date=date(2020, 1, 1), cert_number="AB-100"),
        create_certification(cert_date=date(2021, 1, 1), model_name="AB-100"),
        create_certification(cert_date=date(2022, 2, 2), model_name="AB-100X"),
        create_certification(cert_date=date(2022, 1, 1), derived_models=("AB-100",)),
        create_certification(cert_date=date(2023, 1, 1), product_name="AB-100 거치대"),
        create_certification(cert_date=date(2024, 1, 1), model_name="XAB-100"),
    ]

    ids = find_values("id", "ab100", sort="relevance", limit=limit)

    assert ids == [record.id for record in records]


def test_record_stored_between_two_pages_repeats_no_item(load_page, create_certification):
    oldest = create_certification(model_name="AB-1", cert_date=date(2026, 1, 1))
    create_certification(model_name="AB-1", cert_date=date(2026, 2, 1))
    cursor = load_page("AB-1", limit=1)["nextCursor"]
    create_certification(model_name="AB-1", cert_date=date(2026, 3, 1))

    page = load_page("AB-1", cursor=cursor)

    assert [item["id"] for item in page["items"]] == [oldest.id]


def test_full_last_page_has_no_cursor(load_page, create_certification):
    create_certification(model_name="AB-1")

    assert load_page("AB-1", limit=1)["nextCursor"] is None


@pytest.mark.parametrize("path", ["/search", "/companies"])
def test_invalid_cursor_is_rejected_by_name(client, path):
    response = client.get(path, params={"cursor": "invalid"})

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["query", "cursor"]


def test_newest_match_is_found_when_an_older_one_was_stored_first(
    find_values, create_certification
):
    create_certification(model_name="AB-1", cert_date=date(2020, 1, 1))
    create_certification(model_name="AB-1", cert_date=date(2021, 12, 31))
    create_certification(model_name="CD-2", cert_date=date(2027, 1, 1))

    assert find_values("certDate", "AB-1") == ["2021-12-31", "2020-01-01"]
