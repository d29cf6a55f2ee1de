import pytest

from certradar.domain.enums import Source
from tests.builders import build_record


@pytest.mark.parametrize(("record_count", "is_capped"), [(1000, False), (1001, True)])
def test_count_stops_at_one_thousand(client, commit_records, record_count, is_capped):
    commit_records([build_record(product_name="완구") for _ in range(record_count)])

    reply = client.get("/search/count", params={"q": "완구"}).json()

    assert reply == {"count": 1000, "isCapped": is_capped}


def test_count_includes_an_exact_number_once(client, create_certification):
    create_certification(cert_number="HU071127-20014")
    create_certification(cert_number="HU071127-20014A")

    assert client.get("/search/count", params={"q": "HU071127-20014"}).json()["count"] == 2


def test_count_of_one_character_is_zero(client, create_certification):
    create_certification(product_name="완구")

    assert client.get("/search/count", params={"q": "완"}).json()["count"] == 0


def test_batch_returns_counts_in_request_order(client, create_certification):
    create_certification(source=Source.KC, product_name="전기충전기")
    create_certification(source=Source.RRA, product_name="전기충전기")
    searches = [{"q": "충ㅈ"}, {"q": "완구"}, {"q": "충전", "source": "RRA"}]

    reply = client.post("/search/counts", json={"searches": searches}).json()

    assert [item["count"] for item in reply["counts"]] == [2, 0, 1]
