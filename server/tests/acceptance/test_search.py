"""Acceptance checks 2 to 4: partial Korean search, number lookup and combined filters."""

from datetime import timedelta

from certradar.domain.enums import Source
from tests.builders import TODAY


def test_partial_korean_query_finds_the_record(client, create_certification):
    create_certification(source=Source.KC, product_name="무선 충전기 패드")

    items = client.get("/search", params={"q": "충전"}).json()["items"]

    assert [item["productName"] for item in items] == ["무선 충전기 패드"]


def test_number_without_case_or_hyphens_is_the_first_result(client, create_certification):
    create_certification(
        source=Source.RRA, cert_number="R-C-ABC-TEST1234", cert_date=TODAY - timedelta(days=400)
    )
    create_certification(source=Source.RRA, cert_number="R-C-ABC-TEST12345", cert_date=TODAY)

    items = client.get("/search", params={"q": "rcabctest1234"}).json()["items"]

    assert items[0]["certNumber"] == "R-C-ABC-TEST1234"


def test_source_and_period_filters_combine_to_no_results(client, create_certification):
    create_certification(source=Source.RRA, cert_date=TODAY - timedelta(days=40))
    create_certification(source=Source.KC, cert_date=TODAY - timedelta(days=10))

    page = client.get("/search", params={"source": "RRA", "period": "1m"}).json()

    assert page["items"] == []
