import pytest
from pydantic import ValidationError

from certradar.api.server import build_admin_config
from certradar.api.settings import ApiSettings


@pytest.fixture(autouse=True)
def clear_environment(monkeypatch):
    for field_name in ApiSettings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)


def test_admin_routes_are_disabled_by_default():
    assert build_admin_config(ApiSettings()) is None


def test_upload_limit_is_200_megabytes(tmp_path):
    settings = ApiSettings(admin_token_secret="s" * 32, upload_directory=tmp_path)

    assert build_admin_config(settings).max_upload_byte_count == 200 * 1024 * 1024


def test_short_secret_is_rejected_without_being_quoted(tmp_path):
    with pytest.raises(ValidationError, match="at least 32") as error:
        ApiSettings(admin_token_secret="short-secret", upload_directory=tmp_path)

    assert "short-secret" not in str(error.value)


def test_secret_requires_an_upload_directory():
    with pytest.raises(ValidationError, match="UPLOAD_DIRECTORY"):
        ApiSettings(admin_token_secret="s" * 32)


def test_cors_origins_are_separated_by_commas(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://localhost:1, http://localhost:2")

    assert ApiSettings().cors_origins == ["http://localhost:1", "http://localhost:2"]
