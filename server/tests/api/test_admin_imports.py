from pathlib import Path

import httpx
from fastapi.testclient import TestClient

from certradar.api.app import MAX_BODY_BYTE_COUNT
from certradar.database.sync_runs import list_upload_runs


def list_queued_paths(session_factory):
    with session_factory() as session:
        return [Path(run.upload_path) for run in list_upload_runs(session)]


def test_upload_returns_a_pending_import_run(admin_client):
    response = admin_client.post("/admin/imports", files={"file": ("인증.csv", b"content")})

    run = response.json()
    assert response.status_code == 202
    assert (run["kind"], run["state"], run["fileName"]) == ("import", "pending", "인증.csv")


def test_uploaded_bytes_are_queued_for_the_worker(admin_client, session_factory):
    content = "인증번호,인증상태\r\n".encode("cp949")

    admin_client.post("/admin/imports", files={"file": ("kc.csv", content)})

    assert [path.read_bytes() for path in list_queued_paths(session_factory)] == [content]


def test_file_name_does_not_choose_the_directory(admin_client, admin_config, session_factory):
    admin_client.post("/admin/imports", files={"file": ("../kc.csv", b"content")})

    (path,) = list_queued_paths(session_factory)
    assert path.parent == admin_config.upload_directory


def test_upload_without_a_token_saves_nothing(admin_app, admin_config):
    TestClient(admin_app).post("/admin/imports", files={"file": ("kc.csv", b"content")})

    assert list(admin_config.upload_directory.iterdir()) == []


def test_oversized_upload_is_rejected(admin_client, admin_config):
    content = b"x" * (admin_config.max_upload_byte_count + 1)

    response = admin_client.post("/admin/imports", files={"file": ("kc.csv", content)})

    assert response.status_code == 413
    assert list(admin_config.upload_directory.iterdir()) == []


def test_oversized_upload_without_content_length_is_rejected(admin_client, admin_config):
    content = b"x" * (admin_config.max_upload_byte_count + 1)
    form = httpx.Request("POST", "/admin/imports", files={"file": ("kc.csv", content)})
    headers = {"Content-Type": form.headers["Content-Type"]}

    response = admin_client.post("/admin/imports", content=iter([form.read()]), headers=headers)

    assert response.status_code == 413
    assert list(admin_config.upload_directory.iterdir()) == []


def test_upload_can_exceed_the_body_limit_of_other_routes(admin_client):
    content = b"x" * (MAX_BODY_BYTE_COUNT + 1)

    response = admin_client.post("/admin/imports", files={"file": ("kc.csv", content)})

    assert response.status_code == 202


def test_form_without_a_file_part_names_the_part(admin_client):
    response = admin_client.post("/admin/imports", files={"upload": ("kc.csv", b"content")})

    assert response.status_code == 400
    assert "'file'" in response.json()["detail"]


def test_file_is_deleted_when_its_run_cannot_be_stored(
    client_without_database, admin_headers, admin_config
):
    response = client_without_database.post(
        "/admin/imports", files={"file": ("kc.csv", b"content")}, headers=admin_headers
    )

    assert response.status_code == 503
    assert list(admin_config.upload_directory.iterdir()) == []
