"""Parameters and errors of the routes that look rows up by id."""

from http import HTTPStatus
from typing import Annotated, Any, TypeVar

from fastapi import HTTPException, Path, Query
from sqlalchemy.orm import Session

from certradar.api.schemas.common import MAX_LOOKUP_ID_COUNT, ErrorReply, ParameterText
from certradar.database.models import Base

ModelT = TypeVar("ModelT", bound=Base)

PathId = Annotated[ParameterText, Path(alias="id")]
ID_LIST_QUERY = Query(
    alias="id", max_length=MAX_LOOKUP_ID_COUNT, description="Unknown ids are left out of the reply."
)
NOT_FOUND_RESPONSES: dict[int | str, dict[str, Any]] = {404: {"model": ErrorReply}}


def get_row_or_404(session: Session, model: type[ModelT], row_id: str) -> ModelT:
    row = session.get(model, row_id)
    if row is None:
        raise HTTPException(HTTPStatus.NOT_FOUND, f"{model.__name__} not found: id={row_id!r}")
    return row
