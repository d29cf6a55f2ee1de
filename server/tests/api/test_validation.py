import pytest

from certradar.api.app import MAX_BODY_BYTE_COUNT

JSON_HEADERS = {"Content-Type": "application/json"}


def test_invalid_parameter_is_named(client):
    response = client.get("/stats", params={"source": "FCC"})

    assert [detail["loc"] for detail in response.json()["detail"]] == [["query", "source"]]


@pytest.mark.parametrize("body", ['{"searches": NaN}', r'{"searches": [{"q": "\ud800"}]}'])
def test_value_that_json_cannot_encode_gives_422(client, body):
    assert client.post("/search/counts", content=body, headers=JSON_HEADERS).status_code == 422


def test_oversized_json_body_gives_413(client):
    body = " " * (MAX_BODY_BYTE_COUNT + 1)

    assert client.post("/search/counts", content=body, headers=JSON_HEADERS).status_code == 413
