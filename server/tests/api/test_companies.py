from datetime import date

import pytest

from certradar.domain.enums import Source
from certradar.domain.ids import build_company_id
from tests.builders import build_record

COMPANY_NAME = "한빛전자(주)"
COMPANY_ID = build_company_id("한빛전자")


@pytest.fixture
def get_analysis(client):
    return lambda: client.get(f"/companies/{COMPANY_ID}").json()


def test_header_totals_all_spellings_of_the_name(get_analysis, create_certification):
    create_certification(
        source=Source.RRA, company_name="한빛전자(주)", cert_date=date(2021, 1, 12)
    )
    create_certification(source=Source.KC, company_name="한빛전자㈜", cert_date=date(2026, 5, 1))

    assert get_analysis()["company"] == {
        "id": COMPANY_ID,
        "name": "한빛전자(주)",
        "totalCount": 2,
        "rraCount": 1,
        "kcCount": 1,
        "firstCertDate": "2021-01-12",
        "lastCertDate": "2026-05-01",
    }


def test_name_is_the_most_frequent_spelling_without_its_plant(get_analysis, create_certification):
    for company_name in ("주식회사 한빛전자", "한빛전자(주)창원2공장", "한빛전자(주)구미공장"):
        create_certification(company_name=company_name)

    assert get_analysis()["company"]["name"] == "한빛전자(주)"


def test_monthly_series_is_the_current_month_and_the_11_before_it(
    get_analysis, create_certification
):
    create_certification(company_name=COMPANY_NAME, cert_date=date(2026, 1, 31))

    monthly = get_analysis()["monthly"]

    expected_months = [f"2026-{month:02}" for month in range(2, 13)] + ["2027-01"]
    assert monthly == [{"month": month, "rra": 0, "kc": 0} for month in expected_months]


def test_cumulative_series_runs_from_the_first_record_to_the_current_month(
    get_analysis, create_certification
):
    create_certification(company_name=COMPANY_NAME, cert_date=date(2026, 10, 31))
    create_certification(company_name=COMPANY_NAME, cert_date=date(2026, 12, 1))

    assert get_analysis()["cumulative"] == [
        {"month": "2026-10", "count": 1},
        {"month": "2026-11", "count": 1},
        {"month": "2026-12", "count": 2},
        {"month": "2027-01", "count": 2},
    ]


def test_category_mix_counts_only_the_company(get_analysis, create_certification):
    create_certification(company_name=COMPANY_NAME, product_name="완구")
    create_certification(company_name="새길무역", product_name="전지")

    assert get_analysis()["categories"] == [
        {"key": "toy", "count": 1, "share": 100.0, "members": []}
    ]


def test_top_manufacturers_total_the_spellings_of_a_name(get_analysis, create_certification):
    for manufacturer in ("Nuri Co., Ltd.", "Nuri Co., Ltd.", "NURICO.LTD.", "Garam", "Garam", None):
        create_certification(company_name=COMPANY_NAME, manufacturer=manufacturer)

    assert get_analysis()["topManufacturers"] == [
        {"name": "Nuri Co., Ltd.", "count": 3},
        {"name": "Garam", "count": 2},
    ]


def test_search_continues_the_first_page_of_records(get_analysis, client, commit_records):
    commit_records([build_record(company_name=COMPANY_NAME) for _ in range(35)])
    first_page = get_analysis()["records"]

    second_page = client.get(
        "/search", params={"companyId": COMPANY_ID, "cursor": first_page["nextCursor"]}
    ).json()

    assert len({item["id"] for item in first_page["items"] + second_page["items"]}) == 35


def test_company_whose_last_record_moved_is_404(client, create_certification):
    create_certification(cert_number="HU07123-17001A", company_name=COMPANY_NAME)
    create_certification(cert_number="HU07123-17001A", company_name="새길무역")

    assert client.get(f"/companies/{COMPANY_ID}").status_code == 404


def test_company_lookup_leaves_out_unknown_ids(client, create_certification):
    create_certification(company_name=COMPANY_NAME)

    response = client.get("/companies", params={"id": [COMPANY_ID, "unknown"]})

    assert [item["id"] for item in response.json()["items"]] == [COMPANY_ID]
