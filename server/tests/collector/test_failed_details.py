from unittest.mock import Mock

import httpx
import pytest

from certradar.collector.scheduled import run_daily_collection
from certradar.domain.enums import RecordOrigin, RunState, Source
from certradar.sources.errors import SourceError
from tests.builders import build_record
from tests.collector.request_hooks import create_hooked_client


@pytest.fixture
def collect_with_timeouts(session_factory, client_factories, clock):
    """Make an RRA run in which each request whose URL has `url_fragment` times out."""

    def collect_with_timeouts(url_fragment):
        raise_timeout = Mock(side_effect=httpx.ReadTimeout("no reply"))
        with create_hooked_client(url_fragment, raise_timeout) as http_client:
            rra_client = client_factories[Source.RRA](http_client)
            return run_daily_collection(session_factory, rra_client, clock)

    return collect_with_timeouts


def build_rra_records(*cert_numbers):
    return [build_record(source=Source.RRA, cert_number=number) for number in cert_numbers]


def test_one_failed_detail_is_reported_and_its_record_is_stored(stand_in, collect_with_timeouts):
    stand_in.put_records(build_rra_records("SLOW-1", "FAST-1"))

    run = collect_with_timeouts("SLOW")

    assert (run.state, run.inserted) == (RunState.SUCCEEDED, 2)
    assert run.rejected_rows == ["detail SLOW-1: RRA A_b_popup_keyno.do timed out after 30 s"]


def test_next_run_fetches_a_failed_detail(
    stand_in, collect_with_timeouts, collect_source, list_certifications
):
    stand_in.put_records(build_rra_records("SLOW-1"))
    collect_with_timeouts("SLOW")

    collect_source(Source.RRA)

    assert list_certifications()[0].origin is RecordOrigin.DETAIL


def test_first_run_fails_when_no_detail_can_be_read(stand_in, collect_with_timeouts):
    stand_in.put_records(build_rra_records("SLOW-1", "SLOW-2", "SLOW-3"))

    with pytest.raises(SourceError, match="timed out"):
        collect_with_timeouts("SLOW")


def test_three_failed_details_fail_the_run_when_a_known_detail_fails_too(
    stand_in, commit_records, collect_with_timeouts
):
    commit_records(build_rra_records("SLOW-KNOWN"))
    stand_in.put_records(build_rra_records("SLOW-1", "SLOW-2", "SLOW-3", "SLOW-KNOWN"))

    with pytest.raises(SourceError, match="timed out"):
        collect_with_timeouts("SLOW")


def test_three_numbers_whose_details_always_fail_do_not_fail_later_runs(
    stand_in, collect_with_timeouts
):
    stand_in.put_records(build_rra_records("SLOW-1", "FAST-1", "SLOW-2", "SLOW-3"))
    collect_with_timeouts("SLOW")

    run = collect_with_timeouts("SLOW")

    assert (run.state, run.rejected) == (RunState.SUCCEEDED, 3)
