"""Acceptance check 11: no duplicates on re-collection."""

from dataclasses import replace
from datetime import datetime, timedelta

from certradar.domain.enums import Source
from tests.builders import NOW, build_record


def test_record_collected_again_with_a_changed_status_is_updated_in_place(
    stand_in, collect_source, clock, client
):
    record = build_record(source=Source.KC, agency_status="적합")
    stand_in.put_records([record])
    collect_source(Source.KC)
    stand_in.put_records([replace(record, agency_status="안전인증취소")])
    clock.now = NOW + timedelta(days=1)

    collect_source(Source.KC)

    home = client.get("/home").json()
    [item] = home["latestItems"]
    assert home["recordCounts"]["total"] == 1
    assert item["status"] == "cancelled"
    assert datetime.fromisoformat(item["updatedAt"]) == NOW + timedelta(days=1)
