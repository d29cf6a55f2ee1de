import json
from contextlib import ExitStack

import pytest
from websockets.sync.client import connect

from certradar.domain.enums import RunKind, Source
from tests.builders import build_record
from tests.processes import CERTRADAR_EXECUTABLE, TIMEOUT_SECONDS, run_api, wait_until

WORKER_COUNT = 2


@pytest.fixture(scope="module")
def api(database_url, tmp_path_factory):
    command = [CERTRADAR_EXECUTABLE, "serve", "--workers", str(WORKER_COUNT)]
    log_path = tmp_path_factory.mktemp("api") / "api.log"
    with run_api(command, {"DATABASE_URL": database_url}, log_path) as api:
        wait_until(lambda: count_listen_connections(api) == WORKER_COUNT)
        yield api


def count_listen_connections(api):
    return api.read_log().count("Listening for new records")


def connect_client(api):
    return connect(api.updates_url, proxy=None)


def receive_message(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def test_new_records_are_announced_with_source_and_count(api, commit_records):
    with connect_client(api) as websocket:
        commit_records([build_record(source=Source.RRA), build_record(source=Source.RRA)])

        assert receive_message(websocket) == {"source": "RRA", "insertedCount": 2}


def test_every_client_of_every_worker_receives_the_message(api, commit_records):
    with ExitStack() as stack:
        websockets = [stack.enter_context(connect_client(api)) for _ in range(10)]
        commit_records([build_record()])

        assert [receive_message(websocket)["insertedCount"] for websocket in websockets] == [1] * 10


def test_backfill_is_not_announced(api, commit_records):
    with connect_client(api) as websocket:
        commit_records([build_record(source=Source.KC)], kind=RunKind.BACKFILL)
        commit_records([build_record(source=Source.RRA)], kind=RunKind.DAILY)

        assert receive_message(websocket)["source"] == "RRA"


def test_client_messages_are_ignored(api, commit_records):
    with connect_client(api) as websocket:
        websocket.send(b"unexpected")
        commit_records([build_record()])

        assert receive_message(websocket)["insertedCount"] == 1


def test_messages_resume_after_connections_are_dropped(api, commit_records, terminate_connections):
    with connect_client(api) as websocket:
        expected_count = count_listen_connections(api) + WORKER_COUNT
        terminate_connections()
        wait_until(lambda: count_listen_connections(api) == expected_count)
        commit_records([build_record()])

        assert receive_message(websocket)["insertedCount"] == 1
