"""The collector's own failures, and the one-line form in which any failure is reported."""

from sqlalchemy.exc import DBAPIError

from certradar.sources.errors import ImportFileError, SourceError


class CollectorError(Exception):
    """A run cannot start or continue."""


def describe_error(error: BaseException) -> str:
    if isinstance(error, KeyboardInterrupt):
        return "Interrupted by the operator"
    if isinstance(error, CollectorError | ImportFileError | SourceError):
        return format_as_line(error)
    if isinstance(error, DBAPIError):
        return f"PostgreSQL: {format_as_line(error.orig)}"
    return f"{type(error).__name__}: {format_as_line(error)}"


def format_as_line(value: object) -> str:
    # A message can quote an agency's reply, and PostgreSQL text cannot hold NUL.
    return " ".join(str(value).replace("\0", "").split())
