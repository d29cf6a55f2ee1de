from datetime import date

import pytest

from certradar.collector.source_checks import check_source
from certradar.domain.enums import Source
from certradar.sources.errors import SourceError
from dev.stand_in import Fault
from tests.builders import build_record

MONDAY = date(2027, 1, 4)
LAST_FRIDAY = date(2027, 1, 1)


def test_check_on_a_monday_reads_the_list_of_friday_and_one_detail(stand_in, client_factories):
    stand_in.put_records(
        [build_record(source=Source.RRA, cert_number="AB-1", cert_date=LAST_FRIDAY)]
    )

    lines = list(check_source(client_factories[Source.RRA], MONDAY))

    assert lines == ["list of 2027-01-01: 1 valid", "detail of AB-1"]


def test_holidays_without_records_are_skipped(stand_in, client_factories):
    stand_in.put_records([build_record(source=Source.RRA, cert_date=date(2026, 12, 18))])

    lines = list(check_source(client_factories[Source.RRA], MONDAY))

    assert lines[0] == "list of 2026-12-18: 1 valid"


@pytest.mark.parametrize("source", Source)
def test_three_empty_weekdays_fail_the_check(source, client_factories):
    with pytest.raises(SourceError, match="all empty"):
        list(check_source(client_factories[source], MONDAY))


def test_rra_count_mismatch_is_reported_without_reading_every_detail(stand_in, client_factories):
    stand_in.put_records(build_record(source=Source.RRA, cert_date=LAST_FRIDAY) for _ in range(30))
    stand_in.set_fault(Source.RRA, Fault.COUNT_MISMATCH)

    with pytest.raises(SourceError, match="row count differs"):
        list(check_source(client_factories[Source.RRA], MONDAY))

    assert len(stand_in.requests) == 8
