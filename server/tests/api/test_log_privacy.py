import socket

import httpx
import pytest
from sqlalchemy import text
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from certradar.database.engine import create_batch_engine
from dev.databases import create_temporary_database
from tests.processes import CERTRADAR_EXECUTABLE, TIMEOUT_SECONDS, run_api

MARKER = "privatemarker"
CLIENT_ADDRESS = "127.0.0.1"
FORWARDED_ADDRESS = "203.0.113.7"


@pytest.fixture(scope="module")
def log(tmp_path_factory):
    """The whole output of a real server that received MARKER in every kind of request."""
    directory = tmp_path_factory.mktemp("api")
    with create_temporary_database() as database_url:
        environment = {
            "DATABASE_URL": database_url.render_as_string(hide_password=False),
            "ADMIN_TOKEN_SECRET": MARKER * 3,
            "UPLOAD_DIRECTORY": str(directory),
        }
        with run_api([CERTRADAR_EXECUTABLE, "serve"], environment, directory / "api.log") as api:
            headers = {"X-Forwarded-For": FORWARDED_ADDRESS, "Authorization": f"Bearer {MARKER}"}
            with httpx.Client(base_url=api.base_url, headers=headers, trust_env=False) as client:
                send_http_requests(client)
                send_failing_request(client, database_url)
            send_websocket_requests(api)
            send_malformed_request(api)
            api.process.terminate()
            api.process.wait(TIMEOUT_SECONDS)
    return api.read_log()


def send_http_requests(client):
    assert client.get(f"/search?q={MARKER}").status_code == 200
    assert client.get(f"/search?period={MARKER}").status_code == 422
    assert client.get(f"/certifications/{MARKER}").status_code == 404
    assert client.get(f"/{MARKER}").status_code == 404
    assert client.get("/admin/sync-runs").status_code == 401


def send_failing_request(client, database_url):
    with create_batch_engine(database_url).begin() as connection:
        connection.execute(text("DROP TABLE certifications CASCADE"))
    assert client.get(f"/search?q={MARKER}").status_code == 500


def send_websocket_requests(api):
    with connect(f"{api.updates_url}?q={MARKER}", proxy=None) as websocket:
        websocket.send(MARKER)
    with pytest.raises(InvalidStatus), connect(f"{api.updates_url}/{MARKER}", proxy=None):
        pass


def send_malformed_request(api):
    with socket.create_connection((CLIENT_ADDRESS, api.port), TIMEOUT_SECONDS) as connection:
        connection.sendall(f"GET /search?q={MARKER} unescaped HTTP/1.1\r\n\r\n".encode())
        assert connection.recv(12) == b"HTTP/1.1 400"


def test_log_has_no_query_id_token_or_secret(log):
    assert MARKER not in log


@pytest.mark.parametrize("address", [CLIENT_ADDRESS, FORWARDED_ADDRESS])
def test_log_has_no_client_address(log, address):
    assert address not in log


def test_request_is_logged_by_its_route_template(log):
    assert "GET /certifications/{id} 404" in log


def test_exception_is_logged_by_type_without_its_message(log):
    assert "UndefinedTable" in log
    assert "does not exist" not in log
