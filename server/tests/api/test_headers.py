import pytest
from fastapi.testclient import TestClient

from certradar.api.app import create_app


@pytest.mark.parametrize("path", ["/search?q=ab", "/certifications?id=1", "/companies/unknown"])
def test_reply_is_not_cacheable(client, path):
    assert client.get(path).headers["Cache-Control"] == "no-store"


def test_no_origin_is_allowed_by_default(client):
    response = client.get("/home", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_configured_origin_is_allowed(session_factory, clock):
    app = create_app(session_factory, clock, cors_origins=["http://localhost:8081"])

    response = TestClient(app).get("/home", headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost:8081"
