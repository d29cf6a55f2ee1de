"""`certradar import`."""

from pathlib import Path
from typing import Annotated

import typer

from certradar.cli.database import connect_database
from certradar.cli.output import print_run_summary, show_progress
from certradar.collector.imports import run_import
from certradar.domain.periods import get_current_time


def import_file(file: Annotated[Path, typer.Argument(readable=False)]) -> None:
    """Import the KC certification CSV, the KC recall CSV or the RRA Excel export."""
    session_factory = connect_database()
    with show_progress() as report_progress:
        run = run_import(session_factory, file, get_current_time, report_progress)
    print_run_summary(run)
