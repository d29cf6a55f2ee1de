"""Every scan must return what a full scan returns. Overridden limits force each of them."""

from datetime import datetime, timedelta
from random import Random

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from certradar.database.search import finder, probes
from certradar.domain.enums import RunKind, Source
from tests.builders import NOW, TODAY, build_record

WORDS = ["누리", "가람", "zq7", "x100"]
AGES = [0, 1, 20, 45, 200, 365, 500, 900, 1096, 2000, 3000]

criteria = st.fixed_dictionaries(
    {"q": st.lists(st.sampled_from(WORDS), max_size=2).map(" ".join)},
    optional={
        "source": st.sampled_from(list(Source)).map(str),
        "dateFrom": st.sampled_from(AGES).map(lambda age: str(TODAY - timedelta(days=age))),
        "dateTo": st.sampled_from(AGES).map(lambda age: str(TODAY - timedelta(days=age))),
        "collectedAfter": st.sampled_from([0, 10, 400]).map(
            lambda age: (NOW - timedelta(days=age)).isoformat()
        ),
    },
)
# The examples only read, so they can share one database.
shared_records = settings(
    max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture]
)


@pytest.fixture(
    autouse=True,
    params=[
        pytest.param((probes, "SAMPLE_SIZE", 1000), id="rare"),
        pytest.param((probes, "SAMPLE_SIZE", 1), id="frequent in the sample"),
        pytest.param((probes, "MAX_RARE_MATCH_COUNT", 2), id="frequent outside the sample"),
        pytest.param((finder, "MAX_UNPROBED_DAY_COUNT", 10_000), id="not probed"),
    ],
)
def _override_limit(request, monkeypatch):
    monkeypatch.setattr(*request.param)


@pytest.fixture
def items(commit_records, load_page):
    """Every record, newest first. The last word occurs only in old records."""
    random = Random(1)
    for kind, age in [(RunKind.IMPORT, 90), (RunKind.DAILY, 60), (RunKind.DAILY, 0)]:
        records = [
            build_record(
                source=random.choice(list(Source)),
                cert_date=TODAY - timedelta(days=record_age),
                product_name=random.choice(WORDS[:-1]),
                model_name="/".join(random.sample(WORDS if record_age > 1000 else WORDS[:-1], 2)),
            )
            for record_age in random.choices(AGES, k=33)
        ]
        commit_records(records, kind=kind, now=NOW - timedelta(days=age))
    return load_page(limit=100)["items"]


def is_match(item, criteria):
    discovered_at = item["discoveredAt"] and datetime.fromisoformat(item["discoveredAt"])
    collected_after = criteria.get("collectedAfter")
    return (
        all(word in item["productName"] + item["modelName"] for word in criteria["q"].split())
        and criteria.get("source", item["source"]) == item["source"]
        and criteria.get("dateFrom", "0") <= item["certDate"] <= criteria.get("dateTo", "9")
        and (
            collected_after is None
            or bool(discovered_at and discovered_at > datetime.fromisoformat(collected_after))
        )
    )


@shared_records
@given(criteria=criteria)
def test_newest_pages_equal_a_full_scan(find_values, items, criteria):
    expected_ids = [item["id"] for item in items if is_match(item, criteria)]

    assert find_values("id", **criteria, limit=20) == expected_ids


@shared_records
@given(criteria=criteria)
def test_relevance_pages_hold_the_records_of_a_full_scan(find_values, items, criteria):
    expected_ids = [item["id"] for item in items if is_match(item, criteria)]

    assert sorted(find_values("id", **criteria, sort="relevance", limit=20)) == sorted(expected_ids)


@shared_records
@given(criteria=criteria)
def test_count_equals_a_full_scan(client, items, criteria):
    count = client.get("/search/count", params=criteria).json()["count"]

    assert count == sum(is_match(item, criteria) for item in items)
