"""`certradar check-sources`."""

from typing import Annotated

import typer

from certradar.collector.clients import create_client_factory
from certradar.collector.errors import CollectorError, describe_error
from certradar.collector.settings import SourceSettings
from certradar.collector.source_checks import check_source
from certradar.domain.enums import Source
from certradar.domain.periods import get_current_time, get_kst_date
from certradar.sources.errors import SourceError


def check_sources(
    source: Annotated[Source | None, typer.Option(help="Check only this agency.")] = None,
) -> None:
    """Report whether each agency answers in the expected format. Stores nothing."""
    settings = SourceSettings()
    results = [_report_checks(item, settings) for item in ([source] if source else Source)]
    if not all(results):
        raise typer.Exit(code=1)


def _report_checks(source: Source, settings: SourceSettings) -> bool:
    """Print one line per check, and return whether all of them passed."""
    try:
        create_client = create_client_factory(source, settings, get_current_time)
        for description in check_source(create_client, get_kst_date(get_current_time())):
            typer.echo(f"{source:<3}  ok      {description}")
    except (CollectorError, SourceError) as error:
        typer.echo(f"{source:<3}  FAILED  {describe_error(error)}")
        return False
    return True
