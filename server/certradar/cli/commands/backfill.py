"""`certradar backfill`."""

from datetime import datetime
from typing import Annotated

import typer

from certradar.cli.database import connect_database
from certradar.cli.output import print_run_summary, show_progress
from certradar.collector.backfill import run_backfill
from certradar.collector.clients import create_background_http_client, create_client_factory
from certradar.collector.errors import CollectorError
from certradar.collector.settings import SourceSettings
from certradar.database.run_locks import RunGroup
from certradar.domain.enums import Source
from certradar.domain.periods import DateRange, get_current_time, get_kst_date
from certradar.sources.rows import MIN_DATE

DATE_FORMATS = ["%Y-%m-%d"]


def backfill_source(
    source: Annotated[Source, typer.Option(help="The agency to read.")],
    start: Annotated[datetime, typer.Option("--from", formats=DATE_FORMATS, help="First day.")],
    end: Annotated[datetime, typer.Option("--to", formats=DATE_FORMATS, help="Last day.")],
) -> None:
    """Read history by certification date. Repeat the command to resume it."""
    date_range = DateRange(start.date(), end.date())
    _validate_range(date_range)
    session_factory = connect_database()
    create_client = create_client_factory(source, SourceSettings(), get_current_time)
    http_client = create_background_http_client(session_factory, source, RunGroup.BACKFILL)
    with http_client, show_progress() as report_progress:
        client = create_client(http_client)
        run = run_backfill(session_factory, client, get_current_time, date_range, report_progress)
    print_run_summary(run)


def _validate_range(date_range: DateRange) -> None:
    if date_range.start > date_range.end:
        raise CollectorError(f"--from {date_range.start} is after --to {date_range.end}")
    if date_range.start < MIN_DATE:
        raise CollectorError(f"--from {date_range.start} is before {MIN_DATE}")
    today = get_kst_date(get_current_time())
    if date_range.end > today:
        raise CollectorError(f"--to {date_range.end} is after today, {today} KST")
