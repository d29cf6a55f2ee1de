from datetime import date
from unittest.mock import Mock

import pytest

from certradar.collector.backfill import run_backfill
from certradar.collector.errors import CollectorError
from certradar.database.run_locks import RunGroup, RunLock, hold_run_lock
from certradar.domain.enums import RecordOrigin, Source
from certradar.domain.periods import DateRange
from certradar.sources.errors import SourceFormatError, SourceUnavailableError
from tests.builders import build_record
from tests.collector.request_hooks import create_hooked_client, list_requested_values

MARCH_1_TO_4 = DateRange(date(2020, 3, 1), date(2020, 3, 4))


@pytest.fixture
def backfill_source(session_factory, source_clients, clock):
    return lambda source: run_backfill(session_factory, source_clients[source], clock, MARCH_1_TO_4)


@pytest.fixture
def interrupt_kc_backfill_at(stand_in, session_factory, client_factories, clock):
    def interrupt_kc_backfill_at(url_fragment, error_type=KeyboardInterrupt):
        http_client = create_hooked_client(url_fragment, Mock(side_effect=error_type))
        kc_client = client_factories[Source.KC](http_client)
        with http_client, pytest.raises(error_type):
            run_backfill(session_factory, kc_client, clock, MARCH_1_TO_4)
        stand_in.requests.clear()

    return interrupt_kc_backfill_at


@pytest.mark.parametrize("source", Source)
def test_backfill_stores_details_that_do_not_count_as_new(
    source, stand_in, backfill_source, list_certifications
):
    stand_in.put_records([build_record(source=source, cert_date=date(2020, 3, 2))])

    backfill_source(source)

    [stored] = list_certifications()
    assert (stored.origin, stored.discovered_at) == (RecordOrigin.DETAIL, None)


def test_kc_backfill_reads_by_certification_date(stand_in, backfill_source):
    record = build_record(cert_date=date(2020, 3, 2))
    stand_in.put_records([record], registered_date=date(2023, 1, 1))

    assert backfill_source(Source.KC).inserted == 1


def test_all_list_rows_are_stored_before_the_first_detail(
    stand_in, interrupt_kc_backfill_at, list_cert_numbers
):
    stand_in.put_records(
        build_record(cert_number=f"MARCH-{day}", cert_date=date(2020, 3, day)) for day in [1, 4]
    )

    interrupt_kc_backfill_at("certificationDetail")

    assert list_cert_numbers() == ["MARCH-1", "MARCH-4"]


@pytest.mark.parametrize("error_type", [SourceUnavailableError, SourceFormatError])
def test_resumed_backfill_starts_at_the_day_that_failed(
    error_type, stand_in, interrupt_kc_backfill_at, backfill_source
):
    interrupt_kc_backfill_at("20200303", error_type)

    backfill_source(Source.KC)

    assert list_requested_values(stand_in, "conditionValue") == ["20200303", "20200304"]


def test_resumed_backfill_fetches_the_remaining_details_newest_first(
    stand_in, interrupt_kc_backfill_at, backfill_source
):
    stand_in.put_records(
        build_record(cert_number=f"MARCH-{day}", cert_date=date(2020, 3, day)) for day in [1, 2, 3]
    )
    interrupt_kc_backfill_at("MARCH-2")

    backfill_source(Source.KC)

    assert list_requested_values(stand_in, "certNum") == ["MARCH-2", "MARCH-1"]


def test_second_backfill_of_a_source_is_refused(session_factory, backfill_source):
    lock = RunLock(RunGroup.BACKFILL, Source.KC)

    with (
        hold_run_lock(session_factory, lock, is_blocking=True),
        pytest.raises(CollectorError, match="Another backfill of KC is running"),
    ):
        backfill_source(Source.KC)
