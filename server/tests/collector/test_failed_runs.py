from datetime import timedelta
from unittest.mock import Mock

import pytest

from certradar.collector.scheduled import run_daily_collection
from certradar.domain.enums import RunState, Source
from certradar.sources.errors import SourceError, SourceFormatError
from dev.stand_in import Fault
from tests.builders import TODAY, build_record
from tests.collector.request_hooks import create_hooked_client


@pytest.mark.parametrize(
    ("source", "fault", "client_options", "expected_cause"),
    [
        (Source.KC, Fault.TIMEOUT, {"timeout_seconds": 0.05}, "timed out"),
        (Source.KC, Fault.ERROR_REPLY, {}, "5000"),
        (Source.KC, None, {"api_key": "wrong-key"}, "KC_API_KEY"),
        (Source.KC, Fault.CHANGED_HEADER, {}, "certNum"),
        (Source.KC, Fault.TRUNCATED_REPLY, {}, "truncated"),
        (Source.RRA, Fault.TIMEOUT, {"list_timeout_seconds": 0.05}, "timed out"),
        (Source.RRA, Fault.ERROR_REPLY, {}, "error page"),
        (Source.RRA, Fault.REFUSAL, {}, "403"),
        (Source.RRA, Fault.CHANGED_HEADER, {}, "관리번호"),
        (Source.RRA, Fault.TRUNCATED_REPLY, {}, "truncated"),
    ],
)
def test_agency_fault_fails_the_run_with_its_cause_and_keeps_the_old_data(
    source,
    fault,
    client_options,
    expected_cause,
    stand_in,
    client_factories,
    http_client,
    session_factory,
    clock,
    create_certification,
    list_runs,
    list_cert_numbers,
):
    create_certification(source=source, cert_number="OLD-1")
    stand_in.put_records([build_record(source=source, cert_number="NEW-1")])
    stand_in.set_fault(source, fault)
    source_client = client_factories[source](http_client, **client_options)

    with pytest.raises(SourceError):
        run_daily_collection(session_factory, source_client, clock)

    [run] = list_runs()
    assert run.state is RunState.FAILED
    assert expected_cause in run.error
    assert list_cert_numbers() == ["OLD-1"]


@pytest.mark.parametrize("source", Source)
def test_run_after_a_failure_stores_the_missed_records(source, stand_in, collect_source):
    stand_in.put_records([build_record(source=source)])
    stand_in.set_fault(source, Fault.TRUNCATED_REPLY)
    with pytest.raises(SourceError):
        collect_source(source)
    stand_in.set_fault(source, None)

    assert collect_source(source).inserted == 1


@pytest.mark.parametrize("source", Source)
def test_refused_run_sends_no_further_request(source, stand_in, collect_source):
    stand_in.set_fault(source, Fault.REFUSAL)

    with pytest.raises(SourceError):
        collect_source(source)

    assert len(stand_in.requests) == 1


def test_failure_keeps_the_finished_slices(
    stand_in, client_factories, session_factory, clock, list_cert_numbers
):
    stand_in.put_records(
        [
            build_record(cert_number="DAY-1", cert_date=TODAY - timedelta(days=1)),
            build_record(cert_number="DAY-0", cert_date=TODAY),
        ]
    )
    http_client = create_hooked_client(
        "DAY-0", lambda: stand_in.set_fault(Source.KC, Fault.REFUSAL)
    )

    with http_client, pytest.raises(SourceError):
        run_daily_collection(session_factory, client_factories[Source.KC](http_client), clock)

    assert list_cert_numbers() == ["DAY-1"]


def test_malformed_reply_for_one_day_does_not_block_later_days(
    stand_in, client_factories, session_factory, clock, list_cert_numbers
):
    stand_in.put_records([build_record(cert_number="DAY-0", cert_date=TODAY)])
    raise_format_error = Mock(side_effect=SourceFormatError("malformed day"))
    http_client = create_hooked_client(f"{TODAY - timedelta(days=3):%Y%m%d}", raise_format_error)

    with http_client, pytest.raises(SourceError, match="malformed day"):
        run_daily_collection(session_factory, client_factories[Source.KC](http_client), clock)

    assert list_cert_numbers() == ["DAY-0"]


def test_run_stops_after_three_malformed_replies(stand_in, collect_source):
    stand_in.set_fault(Source.KC, Fault.TRUNCATED_REPLY)

    with pytest.raises(SourceError):
        collect_source(Source.KC)

    assert len(stand_in.requests) == 3


def test_failed_recall_request_keeps_the_stored_recalls_and_the_new_certifications(
    stand_in, collect_source, create_recall, list_certifications
):
    create_recall(cert_numbers=("CB999R001-7001",))
    stand_in.put_records([build_record(cert_number="CB999R001-7001")])
    stand_in.set_fault(Source.KC, Fault.FAILING_RECALLS)

    with pytest.raises(SourceError, match="recall"):
        collect_source(Source.KC)

    assert [stored.is_recalled for stored in list_certifications()] == [True]


@pytest.mark.parametrize(
    ("error", "expected_text"),
    [
        (ValueError("two\nlines\0"), "ValueError: two lines"),
        (KeyboardInterrupt(), "Interrupted by the operator"),
    ],
)
def test_any_exception_is_recorded_as_one_line(
    error, expected_text, source_clients, collect_source, list_runs
):
    source_clients[Source.KC].list_registered = Mock(side_effect=error)

    with pytest.raises(type(error)):
        collect_source(Source.KC)

    assert list_runs()[0].error == expected_text
