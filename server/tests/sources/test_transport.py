import itertools

import httpx
import pytest

from certradar.domain.enums import Source
from certradar.sources.errors import SourceFormatError, SourceRefusedError, SourceUnavailableError
from certradar.sources.transport import AgencyTransport


class FakeTime:
    """Replaces the `time` module: sleeping advances the clock at once."""

    seconds = 0.0

    def monotonic(self):
        return self.seconds

    def sleep(self, seconds):
        self.seconds += seconds


@pytest.fixture
def fake_time(monkeypatch):
    fake_time = FakeTime()
    monkeypatch.setattr("certradar.sources.transport.time", fake_time)
    return fake_time


def build_transport(handle_request, request_interval_seconds=0):
    return AgencyTransport(
        source=Source.RRA,
        http_client=httpx.Client(
            transport=httpx.MockTransport(handle_request), follow_redirects=True
        ),
        url_prefix="http://127.0.0.1/",
        headers={},
        request_interval_seconds=request_interval_seconds,
        redirect_cause="moved",
    )


def fetch_list(transport):
    return transport.fetch_body("GET", "list.do", {}, timeout_seconds=30)


def test_every_request_waits_for_the_interval(fake_time):
    request_times = []

    def record_request(_request):
        request_times.append(fake_time.seconds)
        return httpx.Response(200)

    transport = build_transport(record_request, request_interval_seconds=1)

    for _ in range(3):
        fetch_list(transport)

    assert request_times == [1, 2, 3]


def test_body_that_arrives_slowly_times_out(fake_time):
    def generate_chunks():
        for _ in range(4):
            fake_time.sleep(10)
            yield b"x"

    transport = build_transport(lambda _: httpx.Response(200, content=generate_chunks()))

    with pytest.raises(SourceUnavailableError, match="timed out after 30 s"):
        fetch_list(transport)


def test_endless_body_stops_at_the_size_limit():
    chunks = itertools.repeat(b"x" * 1_000_000)
    transport = build_transport(lambda _: httpx.Response(200, content=chunks))

    with pytest.raises(SourceFormatError, match="larger than 32,000,000 bytes"):
        fetch_list(transport)


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [
        (400, SourceRefusedError),
        (403, SourceRefusedError),
        (429, SourceRefusedError),
        (204, SourceFormatError),
        (404, SourceFormatError),
        (503, SourceUnavailableError),
    ],
)
def test_status_other_than_200_raises(status_code, expected_error):
    transport = build_transport(lambda _: httpx.Response(status_code))

    with pytest.raises(expected_error, match=f"RRA list.do returned HTTP {status_code}"):
        fetch_list(transport)


def test_redirect_is_not_followed():
    transport = build_transport(lambda _: httpx.Response(302, headers={"Location": "/login"}))

    with pytest.raises(SourceRefusedError, match="HTTP 302: moved"):
        fetch_list(transport)


def test_connection_failure_names_its_cause():
    def refuse_connection(_request):
        raise httpx.ConnectError("Connection refused")

    with pytest.raises(SourceUnavailableError, match="connection failed: Connection refused"):
        fetch_list(build_transport(refuse_connection))
