from datetime import timedelta

import jwt
import pytest
from fastapi.testclient import TestClient

from certradar.api.tokens import AUDIENCE, create_admin_token
from certradar.domain.periods import get_current_time

ONE_HOUR = timedelta(hours=1)


def request_sync_runs(app, token):
    return TestClient(app).get("/admin/sync-runs", headers={"Authorization": f"Bearer {token}"})


def test_valid_token_is_accepted(admin_app, admin_config):
    token = create_admin_token(admin_config.token_secret, get_current_time(), ONE_HOUR)

    assert request_sync_runs(admin_app, token).status_code == 200


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/admin/sync-runs"), ("POST", "/admin/imports")]
)
def test_missing_token_is_rejected(admin_app, method, path):
    assert TestClient(admin_app).request(method, path).status_code == 401


def test_expired_token_is_rejected_with_its_cause(admin_app, admin_config):
    issue_time = get_current_time() - 2 * ONE_HOUR
    token = create_admin_token(admin_config.token_secret, issue_time, ONE_HOUR)

    response = request_sync_runs(admin_app, token)

    assert response.status_code == 401
    assert "expired" in response.json()["detail"]


def test_token_signed_with_another_secret_is_rejected(admin_app):
    token = create_admin_token("another-secret-" * 3, get_current_time(), ONE_HOUR)

    assert request_sync_runs(admin_app, token).status_code == 401


def test_token_without_expiry_is_rejected(admin_app, admin_config):
    key = jwt.Key.load(admin_config.token_secret, "HS256")
    token = jwt.encode({"aud": AUDIENCE}, key, "HS256")

    assert request_sync_runs(admin_app, token).status_code == 401


def test_unsigned_token_is_rejected(admin_app):
    token = jwt.encode({"aud": AUDIENCE, "exp": get_current_time() + ONE_HOUR}, None, "none")

    assert request_sync_runs(admin_app, token).status_code == 401


def test_admin_routes_are_not_mounted_without_a_secret(client, admin_headers):
    assert client.get("/admin/sync-runs", headers=admin_headers).status_code == 404
