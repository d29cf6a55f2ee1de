"""Clients that talk to the loopback stand-in, or to a handler that a test supplies."""

from contextlib import ExitStack

import httpx
import pytest

from certradar.domain.enums import Source
from certradar.sources.files.reader import open_import_file
from certradar.sources.kc.client import KcClient
from certradar.sources.rra.client import RraClient
from tests.builders import TODAY


@pytest.fixture
def create_client(stand_in, clock):
    """With `handle_request`, the client gets that function's replies instead of the stand-in's."""

    def create_client(source, handle_request=None, **options):
        transport = httpx.MockTransport(handle_request) if handle_request else None
        http_client = exit_stack.enter_context(httpx.Client(transport=transport, trust_env=False))
        defaults = {"clock": clock, "base_url": stand_in.base_url, "request_interval_seconds": 0}
        if source is Source.KC:
            return KcClient(http_client, **defaults | {"api_key": stand_in.api_key} | options)
        return RraClient(http_client, **defaults | options)

    with ExitStack() as exit_stack:
        yield create_client


@pytest.fixture
def open_file(tmp_path):
    """Write bytes to a file whose name reveals nothing, and open it for import."""

    def open_file(content):
        path = tmp_path / "upload"
        path.write_bytes(content)
        return open_import_file(path, TODAY)

    return open_file
