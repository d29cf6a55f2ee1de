"""Assembles the FastAPI application."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import Depends, FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from certradar.api.broadcast import Broadcaster
from certradar.api.context import AppContext
from certradar.api.middleware import AccessLogMiddleware, NoStoreMiddleware
from certradar.api.overload import UNAVAILABLE_ERRORS, RequestLimiter, handle_unavailable_error
from certradar.api.routes import (
    certifications,
    companies,
    health,
    home,
    search,
    statistics,
    updates,
)
from certradar.api.routes.admin import AdminConfig, create_admin_router
from certradar.api.schemas.common import ErrorReply
from certradar.api.validation import handle_validation_error
from certradar.database.engine import SessionFactory, get_database_url
from certradar.domain.periods import Clock

# The admin router sets its own limit for uploads.
MAX_BODY_BYTE_COUNT = 256 * 1024


def create_app(
    session_factory: SessionFactory,
    clock: Clock,
    *,
    cors_origins: Sequence[str] = (),
    admin_config: AdminConfig | None = None,
) -> FastAPI:
    app = FastAPI(
        title="CertRadar API",
        version=version("certradar"),
        generate_unique_id_function=_get_operation_id,
        responses={503: {"model": ErrorReply}},
        lifespan=_run_broadcaster,
        max_body_size=MAX_BODY_BYTE_COUNT,
        # Spans and telemetry logs would record URLs and client addresses.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.context = AppContext(session_factory, clock, Broadcaster())
    _add_routes(app, admin_config)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    for error_type in UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_type, handle_unavailable_error)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(CORSMiddleware, allow_origins=cors_origins, allow_methods=["GET", "POST"])
    app.add_middleware(AccessLogMiddleware)
    return app


def _add_routes(app: FastAPI, admin_config: AdminConfig | None) -> None:
    # With the function scope, a slow client does not hold its slot while it reads the reply.
    request_slot = Depends(RequestLimiter().hold_slot, scope="function")
    for module in (home, search, certifications, companies, statistics):
        app.include_router(module.router, dependencies=[request_slot])
    app.include_router(health.router)
    app.include_router(updates.router)
    app.webhooks.include_router(updates.webhooks)
    if admin_config:
        app.include_router(create_admin_router(admin_config))


@asynccontextmanager
async def _run_broadcaster(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with context.broadcaster.run_listener(get_database_url(context.session_factory)):
        yield


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
