from dataclasses import replace
from datetime import timedelta

import pytest

from certradar.domain.enums import RunKind, RunState, Source, StatusReason
from dev.stand_in import Fault
from tests.builders import NOW, TODAY, build_recall, build_record
from tests.collector.request_hooks import list_requested_values


@pytest.mark.parametrize("source", Source)
def test_run_records_its_counts(source, stand_in, collect_source, commit_records):
    known_record = build_record(source=source)
    commit_records([known_record])
    stand_in.put_records([known_record, build_record(source=source), build_record(source=source)])

    run = collect_source(source)

    assert (run.kind, run.state, run.finished_at) == (RunKind.DAILY, RunState.SUCCEEDED, NOW)
    assert (run.fetched, run.inserted, run.updated, run.rejected) == (3, 2, 1, 0)


@pytest.mark.parametrize("source", Source)
def test_first_run_reads_seven_days(source, stand_in, collect_source, list_cert_numbers):
    stand_in.put_records(
        [
            build_record(source=source, cert_number="DAY-6", cert_date=TODAY - timedelta(days=6)),
            build_record(source=source, cert_number="DAY-7", cert_date=TODAY - timedelta(days=7)),
        ]
    )

    collect_source(source)

    assert list_cert_numbers() == ["DAY-6"]


def test_kc_record_registered_today_with_an_old_date_is_collected(stand_in, collect_source):
    record = build_record(cert_date=TODAY - timedelta(days=40))
    stand_in.put_records([record], registered_date=TODAY)

    assert collect_source(Source.KC).inserted == 1


@pytest.mark.parametrize("source", Source)
def test_new_record_is_stored_with_its_detail(
    source, stand_in, collect_source, list_certifications
):
    stand_in.put_records([build_record(source=source, derived_models=("AX-101", "AX-102"))])

    collect_source(source)

    assert list_certifications()[0].derived_models == ["AX-101", "AX-102"]


@pytest.mark.parametrize(("source", "parameter"), [(Source.KC, "certNum"), (Source.RRA, "key_no")])
def test_detail_of_an_unchanged_record_is_requested_once(
    source, parameter, stand_in, collect_source
):
    long_name = "특정소출력 무선기기(무선랜을 포함한 무선접속시스템용 무선기기) " * 3
    stand_in.put_records([build_record(source=source, cert_number="AB-1", product_name=long_name)])

    collect_source(source)
    collect_source(source)

    assert list_requested_values(stand_in, parameter) == ["AB-1"]


def test_rra_record_with_a_changed_model_becomes_amended(
    stand_in, collect_source, list_certifications
):
    record = build_record(source=Source.RRA, model_name="AX-100")
    stand_in.put_records([record])
    collect_source(Source.RRA)
    stand_in.put_records([replace(record, model_name="AX-200")])

    collect_source(Source.RRA)

    [stored] = list_certifications()
    assert (stored.model_name, stored.status_reason) == ("AX-200", StatusReason.AMENDED)


def test_incomplete_rra_csv_is_replaced_by_the_html_list(stand_in, collect_source):
    stand_in.put_records(build_record(source=Source.RRA) for _ in range(12))
    stand_in.set_fault(Source.RRA, Fault.COUNT_MISMATCH)

    assert collect_source(Source.RRA).inserted == 12


@pytest.mark.parametrize("source", Source)
def test_invalid_row_is_reported_and_the_rest_are_stored(source, stand_in, collect_source):
    stand_in.put_records([build_record(source=source, cert_number=""), build_record(source=source)])

    run = collect_source(source)

    assert (run.state, run.inserted, run.rejected) == (RunState.SUCCEEDED, 1, 1)
    assert "cert_number" in run.rejected_rows[0]


def test_kc_run_collects_recalls(stand_in, collect_source, list_certifications):
    stand_in.put_records([build_record(cert_number="CB999R001-7001")])
    stand_in.put_recalls([build_recall(cert_numbers=("CB999R001-7001",), product_name="완구")])

    collect_source(Source.KC)

    assert list_certifications()[0].is_recalled
