"""`certradar serve`."""

from typing import Annotated

import typer

from certradar.cli.database import connect_database


def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="The port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of API processes.")] = 1,
) -> None:
    """Run the HTTP API."""
    from certradar.api.server import run_server

    connect_database()
    run_server(host=host, port=port, worker_count=workers)
