"""Turns the failures that an operator can correct into one line and exit code 1."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from certradar.collector.errors import CollectorError, describe_error
from certradar.sources.errors import ImportFileError, SourceError


@contextmanager
def exit_on_failure() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        raise _report_failure(_describe_settings_error(error)) from None
    except DBAPIError as error:
        raise _report_failure(_describe_database_error(error)) from None
    except (CollectorError, ImportFileError, SourceError) as error:
        raise _report_failure(describe_error(error)) from None


def _report_failure(message: str) -> SystemExit:
    typer.echo(f"Error: {message}", err=True)
    return SystemExit(1)


def _describe_settings_error(error: ValidationError) -> str:
    # Values are left out, because a setting can hold a password or a key.
    descriptions = []
    for detail in error.errors():
        cause = detail["msg"].removeprefix("Value error, ")
        if not detail["loc"]:
            descriptions.append(cause)
            continue
        problem = "is not set" if detail["type"] == "missing" else f"is invalid: {cause}"
        descriptions.append(f"{str(detail['loc'][0]).upper()} {problem}")
    return "; ".join(descriptions)


def _describe_database_error(error: DBAPIError) -> str:
    if isinstance(error.orig, UndefinedTable | UndefinedColumn):
        return "The database is not migrated: run `alembic upgrade head` in the server directory"
    return describe_error(error)
