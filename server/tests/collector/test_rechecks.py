from dataclasses import replace
from datetime import timedelta

import pytest

from certradar.collector.rechecks import run_due_recheck
from certradar.domain.enums import RunKind, Source, Status
from tests.builders import NOW, TODAY, build_record


@pytest.fixture
def run_daily_and_rechecks(session_factory, source_clients, clock, run_tick):
    def run_daily_and_rechecks(source, now):
        run_tick(source, now)
        while run_due_recheck(session_factory, source_clients[source], clock):
            pass

    return run_daily_and_rechecks


def test_rra_record_published_83_days_late_counts_as_new(
    stand_in, run_daily_and_rechecks, list_certifications
):
    run_daily_and_rechecks(Source.RRA, NOW - timedelta(days=1))
    stand_in.put_records([build_record(source=Source.RRA, cert_date=TODAY - timedelta(days=83))])

    run_daily_and_rechecks(Source.RRA, NOW)

    assert [stored.discovered_at for stored in list_certifications()] == [NOW]


def test_record_from_the_first_read_of_an_old_day_does_not_count_as_new(
    stand_in, run_daily_and_rechecks, list_certifications
):
    stand_in.put_records([build_record(source=Source.RRA, cert_date=TODAY - timedelta(days=83))])

    run_daily_and_rechecks(Source.RRA, NOW)

    assert [stored.discovered_at for stored in list_certifications()] == [None]


def test_cancellation_of_a_kc_record_from_this_year_is_found_within_a_week(
    stand_in, commit_records, run_daily_and_rechecks, list_certifications
):
    record = build_record(cert_date=TODAY - timedelta(days=200), agency_status="적합")
    commit_records([record], kind=RunKind.BACKFILL)
    stand_in.put_records([replace(record, agency_status="안전인증취소")])

    for day_offset in range(7):
        run_daily_and_rechecks(Source.KC, NOW + timedelta(days=day_offset))

    assert [stored.status for stored in list_certifications()] == [Status.CANCELLED]


def test_record_that_a_reply_omits_stays_active(
    create_certification, run_daily_and_rechecks, list_certifications
):
    create_certification(source=Source.RRA, cert_date=TODAY - timedelta(days=30))

    run_daily_and_rechecks(Source.RRA, NOW)

    assert [stored.status for stored in list_certifications()] == [Status.ACTIVE]
