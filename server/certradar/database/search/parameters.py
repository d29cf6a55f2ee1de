"""The bound values of a statement that is written as text."""

from typing import Any

from sqlalchemy import CursorResult
from sqlalchemy.orm import Session


class Parameters:
    """Every value of a statement goes through `bind_value`, so its text holds no user input."""

    def __init__(self) -> None:
        self._values: dict[str, object] = {}

    def bind_value(self, value: object) -> str:
        """Return the placeholder of `value`."""
        name = f"value_{len(self._values)}"
        self._values[name] = value
        return f"%({name})s"

    def execute_statement(self, session: Session, statement: str) -> CursorResult[Any]:
        return session.connection().exec_driver_sql(statement, self._values)
