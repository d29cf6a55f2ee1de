from datetime import timedelta

from certradar.domain.enums import RunKind, RunState, Source
from tests.builders import NOW


def test_liveness_succeeds_without_a_database(client_without_database):
    assert client_without_database.get("/health/live").status_code == 200


def test_readiness_succeeds_with_a_migrated_database(client):
    assert client.get("/health/ready").json() == {"status": "ok"}


def test_readiness_fails_without_a_database(client_without_database):
    assert client_without_database.get("/health/ready").status_code == 503


def test_freshness_succeeds_36_hours_after_both_daily_runs(client, create_sync_run):
    create_sync_run(source=Source.KC, finished_at=NOW - timedelta(hours=36))
    create_sync_run(source=Source.RRA, finished_at=NOW - timedelta(hours=36))

    assert client.get("/health/freshness").status_code == 200


def test_freshness_failure_names_the_stale_source(client, create_sync_run):
    create_sync_run(source=Source.KC, finished_at=NOW)
    create_sync_run(source=Source.RRA, finished_at=NOW - timedelta(hours=37))

    response = client.get("/health/freshness")

    is_fresh_by_source = {item["source"]: item["isFresh"] for item in response.json()["sources"]}
    assert (response.status_code, is_fresh_by_source) == (503, {"KC": True, "RRA": False})


def test_freshness_of_one_source_ignores_the_other(client, create_sync_run):
    create_sync_run(source=Source.RRA, finished_at=NOW)

    assert client.get("/health/freshness", params={"source": "RRA"}).status_code == 200


def test_only_a_successful_daily_run_makes_a_source_fresh(client, create_sync_run):
    create_sync_run(source=Source.KC, kind=RunKind.HOURLY)
    create_sync_run(source=Source.KC, kind=RunKind.DAILY, state=RunState.FAILED)

    assert client.get("/health/freshness", params={"source": "KC"}).status_code == 503
