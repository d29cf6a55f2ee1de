from datetime import datetime, timedelta

import pytest

from certradar.domain.enums import RunKind, RunState, Source
from tests.builders import NOW, TODAY, build_record


def get_model_names(items):
    return [item["modelName"] for item in items]


def test_empty_database_has_zero_counts_and_no_sync_time(client):
    home = client.get("/home").json()

    assert home["recordCounts"] == home["companyCounts"] == {"total": 0, "rra": 0, "kc": 0}
    assert home["lastSyncedAt"] is None


def test_week_holds_today_and_the_previous_six_days(client, create_certification):
    create_certification(cert_date=TODAY - timedelta(days=6))
    create_certification(cert_date=TODAY - timedelta(days=7))

    assert client.get("/home").json()["weekCounts"]["total"] == 1


def test_today_count_resets_at_kst_midnight_without_a_write(client, clock, create_certification):
    create_certification(cert_date=TODAY)

    clock.now = NOW.replace(hour=0, minute=0) + timedelta(days=1)

    assert client.get("/home").json()["todayCounts"]["total"] == 0


def test_record_counts_include_an_older_record_that_was_stored_later(client, create_certification):
    create_certification(cert_date=TODAY)
    create_certification(cert_date=TODAY - timedelta(days=900))

    assert client.get("/home").json()["recordCounts"] == {"total": 2, "rra": 0, "kc": 2}


def test_company_in_both_sources_counts_once(client, create_certification):
    create_certification(source=Source.RRA, company_name="한빛전자(주)")
    create_certification(source=Source.KC, company_name="주식회사 한빛전자")

    assert client.get("/home").json()["companyCounts"] == {"total": 1, "rra": 1, "kc": 1}


def test_latest_items_are_the_20_newest(client, commit_records):
    commit_records(
        [
            build_record(model_name=f"M{age}", cert_date=TODAY - timedelta(days=age))
            for age in range(21)
        ]
    )

    latest_items = client.get("/home").json()["latestItems"]

    assert get_model_names(latest_items) == [f"M{age}" for age in range(20)]


def test_hourly_run_moves_the_freshness_time(client, create_sync_run):
    create_sync_run(source=Source.RRA, kind=RunKind.DAILY, finished_at=NOW - timedelta(hours=11))
    create_sync_run(source=Source.KC, kind=RunKind.HOURLY, finished_at=NOW)

    assert datetime.fromisoformat(client.get("/home").json()["lastSyncedAt"]) == NOW


def test_only_a_successful_daily_run_syncs_a_source(client, create_sync_run):
    create_sync_run(source=Source.KC, kind=RunKind.HOURLY)
    create_sync_run(source=Source.KC, kind=RunKind.IMPORT)
    create_sync_run(source=Source.RRA, kind=RunKind.DAILY, state=RunState.FAILED)

    assert [source["lastSyncedAt"] for source in client.get("/home").json()["sources"]] == [
        None,
        None,
    ]


def test_major_brand_items_leave_out_other_companies(client, create_certification):
    create_certification(company_name="삼성전자(주)", model_name="BRAND")
    create_certification(company_name="새길무역", model_name="OTHER")

    assert get_model_names(client.get("/home").json()["majorBrandItems"]) == ["BRAND"]


@pytest.mark.parametrize(
    ("kind", "expected_model_names"),
    [
        (RunKind.RECHECK, ["OLD", "YESTERDAY"]),
        (RunKind.BACKFILL, ["YESTERDAY", "OLD"]),
        (RunKind.IMPORT, ["YESTERDAY", "OLD"]),
    ],
)
def test_old_major_brand_record_stored_today_is_first_unless_it_is_history(
    client, create_certification, kind, expected_model_names
):
    yesterday = NOW - timedelta(days=1)
    create_certification(
        company_name="삼성전자(주)",
        model_name="YESTERDAY",
        cert_date=yesterday.date(),
        now=yesterday,
    )
    create_certification(
        company_name="엘지전자(주)",
        model_name="OLD",
        cert_date=TODAY - timedelta(days=80),
        kind=kind,
    )

    assert get_model_names(client.get("/home").json()["majorBrandItems"]) == expected_model_names
