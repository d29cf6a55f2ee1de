"""Fixtures that stand for one tick of the worker."""

from contextlib import suppress

import pytest

from certradar.collector.imports import run_import
from certradar.collector.progress import ignore_progress
from certradar.collector.scheduled import run_due_collection
from certradar.sources.errors import SourceError
from tests.collector.import_files import write_csv


@pytest.fixture
def run_tick(session_factory, source_clients, clock):
    """Make the daily or hourly run of a source that is due at `now`."""

    def run_tick(source, now):
        clock.now = now
        with suppress(SourceError):
            run_due_collection(session_factory, source_clients[source], clock)

    return run_tick


@pytest.fixture
def import_lines(session_factory, clock, tmp_path):
    def import_lines(lines, report_progress=ignore_progress, **options):
        path = write_csv(tmp_path / "kc.csv", lines, **options)
        return run_import(session_factory, path, clock, report_progress)

    return import_lines
