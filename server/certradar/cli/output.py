"""Progress bars and run summaries."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress, TaskID

from certradar.collector.progress import ProgressCallback
from certradar.database.models import SyncRun


@contextmanager
def show_progress() -> Iterator[ProgressCallback]:
    """Yield a callback that draws one bar per phase. Nothing is printed before its first call."""
    progress = Progress(*Progress.get_default_columns(), MofNCompleteColumn(), console=Console())
    task_ids: dict[str, TaskID] = {}

    def report_progress(phase: str, completed_count: int, total_count: int) -> None:
        if phase not in task_ids:
            task_ids[phase] = progress.add_task(phase)
            progress.start()
        elif completed_count == 0:
            progress.reset(task_ids[phase])
        progress.update(task_ids[phase], completed=completed_count, total=total_count)

    try:
        yield report_progress
    finally:
        if task_ids:
            progress.stop()


def print_run_summary(run: SyncRun) -> None:
    for row in run.rejected_rows:
        typer.echo(f"Rejected {row}")
    if unlisted_count := run.rejected - len(run.rejected_rows):
        typer.echo(f"Rejected {unlisted_count:,} more rows")

    subject = run.file_name or f"{run.date_from} to {run.date_to}"
    typer.echo(
        f"{run.source} {subject}: {run.fetched:,} read, {run.inserted:,} inserted, "
        f"{run.updated:,} updated, {run.rejected:,} rejected"
    )
    if skipped_count := run.fetched - run.inserted - run.updated - run.rejected:
        typer.echo(f"{skipped_count:,} skipped: repeated in the input, or already collected live")
