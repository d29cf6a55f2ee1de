"""`certradar create-token`."""

from datetime import timedelta
from typing import Annotated

import typer

from certradar.domain.periods import get_current_time

MAX_LIFETIME_HOURS = 365 * 24


def create_token(
    hours: Annotated[
        int, typer.Option(min=1, max=MAX_LIFETIME_HOURS, help="The lifetime of the token.")
    ] = 1,
) -> None:
    """Print a bearer token for the /admin routes."""
    from certradar.api.settings import TokenSettings
    from certradar.api.tokens import create_admin_token

    secret = TokenSettings().admin_token_secret.get_secret_value()
    typer.echo(create_admin_token(secret, get_current_time(), timedelta(hours=hours)))
