"""The Typer application."""

from collections.abc import Callable

import typer

from certradar.cli.commands.backfill import backfill_source
from certradar.cli.commands.beat import start_beat
from certradar.cli.commands.check_sources import check_sources
from certradar.cli.commands.collect import collect_source
from certradar.cli.commands.create_token import create_token
from certradar.cli.commands.import_file import import_file
from certradar.cli.commands.rebuild import rebuild_database
from certradar.cli.commands.serve import serve_api
from certradar.cli.commands.worker import start_worker
from certradar.cli.errors import exit_on_failure

COMMANDS: dict[str, Callable[..., None]] = {
    "serve": serve_api,
    "worker": start_worker,
    "beat": start_beat,
    "collect": collect_source,
    "import": import_file,
    "backfill": backfill_source,
    "check-sources": check_sources,
    "rebuild": rebuild_database,
    "create-token": create_token,
}

app = typer.Typer(
    help="Operate the CertRadar server. Settings are read from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)

for name, command in COMMANDS.items():
    app.command(name)(exit_on_failure()(command))
