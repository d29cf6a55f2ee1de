"""Runs the API under uvicorn."""

import logging
from collections.abc import Callable

import uvicorn
from fastapi import FastAPI

from certradar.api.app import create_app
from certradar.api.routes.admin import AdminConfig
from certradar.api.settings import ApiSettings
from certradar.database.engine import create_api_engine, create_session_factory
from certradar.database.settings import DatabaseSettings
from certradar.domain.periods import get_current_time
from certradar.logs import configure_logging

# Clients of /updates only listen.
MAX_WEBSOCKET_MESSAGE_BYTE_COUNT = 1024
SHUTDOWN_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


def run_server(*, host: str, port: int, worker_count: int) -> None:
    """Serve until a signal arrives. Raises `ValidationError` when a setting is invalid."""
    # Each worker reads the settings again, where an invalid one would only produce a traceback.
    ApiSettings()
    factory_name = f"{__name__}:{create_app_from_environment.__name__}"
    run_uvicorn(factory_name, host=host, port=port, worker_count=worker_count)


def create_app_from_environment() -> FastAPI:
    """The entry point of a uvicorn worker process."""
    configure_logging(should_redact_exceptions=True)
    settings = ApiSettings()
    return create_app(
        create_session_factory(create_api_engine(DatabaseSettings().database_url)),
        get_current_time,
        cors_origins=settings.cors_origins,
        admin_config=build_admin_config(settings),
    )


def build_admin_config(settings: ApiSettings) -> AdminConfig | None:
    if not (settings.admin_token_secret and settings.upload_directory):
        return None
    return AdminConfig(settings.admin_token_secret.get_secret_value(), settings.upload_directory)


def run_uvicorn(
    app_factory: Callable[[], FastAPI] | str, *, host: str, port: int, worker_count: int = 1
) -> None:
    """Serve the app of `app_factory`, which must be an import string for several workers."""
    configure_logging(should_redact_exceptions=True)
    logger.info("Starting the API on port %d (workers: %d)", port, worker_count)
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=None,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTE_COUNT,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
