from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from certradar.domain.periods import DateRange
from dev.__main__ import create_dev_app
from dev.environment import open_environment
from dev.samples.history import SAMPLE_SEED, generate_history
from tests.builders import TODAY

HISTORY_DAY_COUNT = 10
NEW_RECORD = {
    "source": "KC",
    "certNumber": "HU079999-27001A",
    "productName": "전기충전기",
    "modelName": "NEW-1",
    "companyName": "(주)한빛전자",
}


@pytest.fixture
def dev_app(database_name, clock):
    with open_environment(database_name, clock, history_day_count=0) as environment:
        yield create_dev_app(environment)


@pytest.fixture
def dev_client(dev_app):
    return TestClient(dev_app, client=("127.0.0.1", 50000))


def start_and_count_records(database_name, clock):
    with open_environment(database_name, clock, history_day_count=HISTORY_DAY_COUNT) as environment:
        return TestClient(create_dev_app(environment)).get("/home").json()["recordCounts"]["total"]


def find_new_record(client):
    (item,) = client.get("/search", params={"q": NEW_RECORD["certNumber"]}).json()["items"]
    return item


def test_later_start_keeps_the_data_and_adds_the_missing_days(database_name, clock):
    start_and_count_records(database_name, clock)
    clock.now += timedelta(days=9)

    record_count = start_and_count_records(database_name, clock)

    all_days = DateRange(TODAY - timedelta(days=HISTORY_DAY_COUNT), TODAY + timedelta(days=9))
    assert record_count == len(generate_history(SAMPLE_SEED, all_days))


def test_running_environment_collects_the_samples_of_a_new_day(database_name, clock):
    with open_environment(database_name, clock, history_day_count=0) as environment:
        clock.now += timedelta(days=1)

        environment.collect_samples(DateRange(clock.now.date(), clock.now.date()))

        home = TestClient(create_dev_app(environment)).get("/home").json()
    assert home["todayCounts"]["total"] > 0


def test_unreachable_postgresql_exits_with_one_line(monkeypatch, tmp_path, clock):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///postgres?host={tmp_path}")

    with (
        pytest.raises(SystemExit, match=r"\ACannot connect to PostgreSQL: start it.*\Z"),
        open_environment("certradar_test_unused", clock),
    ):
        pass


def test_published_record_is_collected(dev_client):
    dev_client.post("/dev/publish", json={"newRecords": [NEW_RECORD]})

    assert find_new_record(dev_client)["modelName"] == NEW_RECORD["modelName"]


def test_published_cancellation_is_collected(dev_client):
    dev_client.post("/dev/publish", json={"newRecords": [NEW_RECORD]})

    dev_client.post("/dev/publish", json={"cancelledCertNumbers": [NEW_RECORD["certNumber"]]})

    assert find_new_record(dev_client)["status"] == "cancelled"


def test_published_recall_is_collected(dev_client):
    dev_client.post("/dev/publish", json={"newRecords": [NEW_RECORD]})

    dev_client.post("/dev/publish", json={"recalledCertNumbers": [NEW_RECORD["certNumber"]]})

    assert find_new_record(dev_client)["isRecalled"] is True


def test_client_on_another_host_cannot_publish(dev_app):
    remote_client = TestClient(dev_app, client=("192.0.2.1", 50000))

    assert remote_client.post("/dev/publish", json={}).status_code == 403
