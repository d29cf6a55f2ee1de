"""Compares paged search with a full scan under the substring rule, on generated records."""

import re
from datetime import timedelta
from random import Random

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.builders import TODAY, build_record

# Few characters, so that queries have many matches, of every kind that the index treats apart.
ALPHABET = "abLG1충전기 -%_\\'."

queries = st.text(ALPHABET, min_size=2, max_size=4).filter(lambda q: len(normalize_value(q)) >= 2)
page_sizes = st.integers(3, 40)
# The examples only read, so they can share one database.
shared_records = settings(
    max_examples=50, suppress_health_check=[HealthCheck.function_scoped_fixture]
)


def normalize_value(text):
    return re.sub("[ -]", "", text).lower()


@pytest.fixture
def records(commit_records):
    random = Random(1)
    records = [
        build_record(
            cert_date=TODAY - timedelta(days=random.choice([0, 1, 9, 45, 200, 500, 900, 3000])),
            **{
                field_name: "".join(random.choices(ALPHABET, k=random.randint(1, 12)))
                for field_name in ("product_name", "model_name", "company_name")
            },
        )
        for _ in range(300)
    ]
    commit_records(records)
    return records


@pytest.mark.parametrize("sort", ["newest", "relevance"])
@shared_records
@given(q=queries, limit=page_sizes)
def test_paging_returns_every_substring_match_exactly_once(find_values, records, sort, q, limit):
    expected_numbers = {
        record.cert_number
        for record in records
        for value in (record.product_name, record.model_name, record.company_name)
        if normalize_value(q) in normalize_value(value)
    }

    numbers = find_values("certNumber", q, sort=sort, limit=limit)

    assert expected_numbers <= set(numbers)
    assert len(numbers) == len(set(numbers))


@shared_records
@given(q=queries)
def test_both_sorts_return_the_same_records(find_values, records, q):
    newest_ids = find_values("id", q, sort="newest", limit=100)

    assert sorted(find_values("id", q, sort="relevance", limit=100)) == sorted(newest_ids)


@shared_records
@given(q=queries)
def test_count_equals_the_number_of_paged_records(client, find_values, records, q):
    count = client.get("/search/count", params={"q": q}).json()["count"]

    assert count == len(find_values("id", q, limit=100))
