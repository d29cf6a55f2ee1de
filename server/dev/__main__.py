"""`python -m dev`: the API on a database of sample records."""

import logging
import time
from datetime import timedelta
from functools import partial
from threading import Thread
from typing import Annotated

import typer
from fastapi import FastAPI

from certradar.api.app import create_app
from certradar.api.middleware import access_logger
from certradar.api.server import build_admin_config, run_uvicorn
from certradar.api.settings import ApiSettings
from certradar.database.engine import create_api_engine, create_session_factory
from certradar.domain.periods import DateRange, get_current_time, get_kst_date
from dev.environment import DEV_DATABASE_NAME, DevEnvironment, open_environment
from dev.publishing import create_publishing_router
from dev.samples.history import HISTORY_DAY_COUNT

# Expo's development server, and the static export that the end-to-end tests serve.
BROWSER_ORIGINS = ["http://localhost:8081", "http://localhost:8181"]
ALL_INTERFACES = "0.0.0.0"
DATE_POLL_INTERVAL_SECONDS = 10


def serve_samples(
    port: int = 8000,
    database_name: str = DEV_DATABASE_NAME,
    reset: Annotated[bool, typer.Option(help="Drop the database first.")] = False,
    history_days: Annotated[int, typer.Option(min=0)] = HISTORY_DAY_COUNT,
) -> None:
    """Serve the API with sample records, on every interface so that a phone can reach it."""
    with open_environment(
        database_name, get_current_time, should_reset=reset, history_day_count=history_days
    ) as environment:
        # Request lines would scroll Expo's QR code out of the terminal.
        access_logger.setLevel(logging.WARNING)
        Thread(target=collect_new_days, args=[environment], daemon=True).start()
        run_uvicorn(partial(create_dev_app, environment), host=ALL_INTERFACES, port=port)


def collect_new_days(environment: DevEnvironment) -> None:
    """Add the samples of each KST day that starts while the API runs."""
    last_date = get_kst_date(environment.clock())
    while True:
        time.sleep(DATE_POLL_INTERVAL_SECONDS)
        today = get_kst_date(environment.clock())
        if today > last_date:
            environment.collect_samples(DateRange(last_date + timedelta(days=1), today))
            last_date = today


def create_dev_app(environment: DevEnvironment) -> FastAPI:
    settings = ApiSettings()
    app = create_app(
        create_session_factory(create_api_engine(environment.database_url)),
        environment.clock,
        cors_origins=BROWSER_ORIGINS + settings.cors_origins,
        admin_config=build_admin_config(settings),
    )
    app.include_router(create_publishing_router(environment))
    return app


if __name__ == "__main__":
    typer.run(serve_samples)
