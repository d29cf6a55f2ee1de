"""Assembles the FastAPI application."""

from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from certradar.api.context import AppContext
from certradar.api.routes import certifications, companies, home, search, statistics
from certradar.database.engine import SessionFactory
from certradar.domain.periods import Clock


def create_app(session_factory: SessionFactory, clock: Clock) -> FastAPI:
    app = FastAPI(
        title="CertRadar API",
        version=version("certradar"),
        generate_unique_id_function=_get_operation_id,
    )
    app.state.context = AppContext(session_factory, clock)
    for module in (home, search, certifications, companies, statistics):
        app.include_router(module.router)
    return app


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
