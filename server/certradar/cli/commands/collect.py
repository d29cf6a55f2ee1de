"""`certradar collect`."""

from typing import Annotated

import httpx
import typer

from certradar.cli.database import connect_database
from certradar.cli.output import print_run_summary, show_progress
from certradar.collector.clients import create_client_factory
from certradar.collector.scheduled import run_daily_collection
from certradar.collector.settings import SourceSettings
from certradar.domain.enums import Source
from certradar.domain.periods import get_current_time


def collect_source(
    source: Annotated[Source, typer.Option(help="The agency to read.")],
) -> None:
    """Make a daily run now: read the days since the last success, or the last 7 days."""
    session_factory = connect_database()
    create_client = create_client_factory(source, SourceSettings(), get_current_time)
    with httpx.Client() as http_client, show_progress() as report_progress:
        run = run_daily_collection(
            session_factory, create_client(http_client), get_current_time, report_progress
        )
    print_run_summary(run)
