"""`certradar rebuild`."""

import typer

from certradar.cli.database import connect_database
from certradar.cli.output import show_progress
from certradar.database.daily_counts import count_records
from certradar.database.maintenance import rebuild_records, vacuum_tables
from certradar.domain.enums import Source
from certradar.domain.periods import ALL_DATES, get_current_time


def rebuild_database() -> None:
    """Apply the current rule data to every stored record, and recompute the aggregates."""
    session_factory = connect_database()
    rebuilt_count = 0
    with session_factory.begin() as session, show_progress() as report_progress:
        total_count = sum(count_records(session, source, [ALL_DATES])[0] for source in Source)
        for batch_size in rebuild_records(session, get_current_time()):
            rebuilt_count += batch_size
            report_progress("Rebuilding records", rebuilt_count, total_count)
    typer.echo("Vacuuming the tables")
    vacuum_tables(session_factory)
    typer.echo(f"{rebuilt_count:,} records rebuilt")
