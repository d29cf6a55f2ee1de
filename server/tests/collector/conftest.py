"""Fixtures that stand for one tick of the worker."""

from contextlib import suppress

import pytest

from certradar.collector.scheduled import run_due_collection
from certradar.sources.errors import SourceError


@pytest.fixture
def run_tick(session_factory, source_clients, clock):
    """Make the daily or hourly run of a source that is due at `now`."""

    def run_tick(source, now):
        clock.now = now
        with suppress(SourceError):
            run_due_collection(session_factory, source_clients[source], clock)

    return run_tick
