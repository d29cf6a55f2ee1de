"""Each figure that the app lets a user tap must equal the records that its search pages through."""

import random
from datetime import timedelta

import pytest

from certradar.domain.enums import Source
from certradar.domain.ids import build_company_id
from tests.builders import TODAY, build_record

COMPANY_ID = build_company_id("한빛전자")
SHARE_FILTERS = [("categories", "category"), ("countries", "country")]


@pytest.fixture(autouse=True)
def _random_records(commit_records):
    generator = random.Random(7)
    commit_records(
        [
            build_record(
                source=generator.choice(list(Source)),
                cert_date=TODAY - timedelta(days=generator.randrange(150)),
                company_name=generator.choice(["한빛전자(주)", "새길무역", None]),
                product_name=generator.choice(
                    ["완구"] * 30 + ["전지"] * 30 + ["노트북컴퓨터", None]
                ),
                country_name=generator.choice(["중국"] * 40 + [None] * 20 + ["베트남", "일본"]),
            )
            for _ in range(400)
        ]
    )


def count_by_paging(client, params):
    page = client.get("/search", params=params).json()
    if page["nextCursor"] is None:
        return len(page["items"])
    return len(page["items"]) + count_by_paging(client, params | {"cursor": page["nextCursor"]})


def count_slices_by_paging(client, slices, filter_name, params):
    key_lists = [[member["key"] for member in share["members"] or [share]] for share in slices]
    return [count_by_paging(client, params | {filter_name: keys}) for keys in key_lists]


@pytest.mark.parametrize(("scope", "filter_name"), SHARE_FILTERS)
@pytest.mark.parametrize("params", [{}, {"period": "3m"}, {"source": "RRA", "period": "1m"}])
def test_statistics_slice_equals_its_search(client, params, scope, filter_name):
    slices = client.get("/stats", params=params).json()[scope]

    paged_counts = count_slices_by_paging(client, slices, filter_name, params)

    assert paged_counts == [share["count"] for share in slices] != []


@pytest.mark.parametrize(("scope", "filter_name"), SHARE_FILTERS)
def test_company_slice_equals_its_search(client, scope, filter_name):
    slices = client.get(f"/companies/{COMPANY_ID}").json()[scope]

    paged_counts = count_slices_by_paging(client, slices, filter_name, {"companyId": COMPANY_ID})

    assert paged_counts == [share["count"] for share in slices] != []


def test_trend_bucket_equals_its_search(client):
    trend = client.get("/stats", params={"period": "3m"}).json()["trend"]

    paged_counts = [
        count_by_paging(client, {"dateFrom": bucket["dateFrom"], "dateTo": bucket["dateTo"]})
        for bucket in trend
    ]

    assert paged_counts == [bucket["rra"] + bucket["kc"] for bucket in trend]


def test_company_month_equals_its_search(client):
    monthly = client.get(f"/companies/{COMPANY_ID}").json()["monthly"]
    (november,) = [counts for counts in monthly if counts["month"] == "2026-11"]

    paged_count = count_by_paging(
        client, {"companyId": COMPANY_ID, "dateFrom": "2026-11-01", "dateTo": "2026-11-30"}
    )

    assert paged_count == november["rra"] + november["kc"] > 0
