"""The operator's routes: file uploads and run outcomes."""

from dataclasses import dataclass, field
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Query, Request, status
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from jwt import InvalidTokenError
from starlette.datastructures import UploadFile

from certradar.api.context import Context
from certradar.api.schemas.common import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, ErrorReply
from certradar.api.schemas.sync_runs import SyncRunItem, SyncRunList
from certradar.api.tokens import verify_admin_token
from certradar.api.uploads import queue_import
from certradar.database.sync_runs import list_sync_runs
from certradar.domain.enums import RunKind, RunState, Source

MAX_UPLOAD_BYTE_COUNT = 200 * 1024 * 1024

_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}
_UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": _FORM_SCHEMA}}}

_Credentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


@dataclass(frozen=True)
class AdminConfig:
    token_secret: str = field(repr=False)
    upload_directory: Path
    max_upload_byte_count: int = MAX_UPLOAD_BYTE_COUNT


def create_admin_router(config: AdminConfig) -> APIRouter:
    async def require_token(credentials: _Credentials) -> None:
        try:
            verify_admin_token(credentials.credentials, config.token_secret)
        except InvalidTokenError as error:
            raise HTTPException(
                status.HTTP_401_UNAUTHORIZED,
                f"Invalid token: {error}",
                headers={"WWW-Authenticate": "Bearer"},
            ) from error

    router = APIRouter(
        prefix="/admin",
        tags=["admin"],
        dependencies=[Depends(require_token)],
        responses={401: {"model": ErrorReply}},
        max_body_size=config.max_upload_byte_count,
    )

    @router.post(
        "/imports",
        status_code=status.HTTP_202_ACCEPTED,
        responses={400: {"model": ErrorReply}, 413: {}},
        openapi_extra={"requestBody": _UPLOAD_BODY},
    )
    async def create_import(request: Request, context: Context) -> SyncRunItem:
        """Queue a file of the kinds that `certradar import` takes. The worker imports it."""
        # FastAPI would read a declared form before it checks the token.
        async with request.form(max_files=1) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise HTTPException(
                    status.HTTP_400_BAD_REQUEST, "Expected a multipart file part named 'file'"
                )
            run = await queue_import(upload, config.upload_directory, context)
        return SyncRunItem.model_validate(run)

    router.add_api_route("/sync-runs", get_sync_runs)
    return router


def get_sync_runs(
    context: Context,
    source: Source | None = None,
    kind: RunKind | None = None,
    state: RunState | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> SyncRunList:
    """List collection and import runs, newest first."""
    with context.session_factory() as session:
        runs = list_sync_runs(session, limit=limit, source=source, kind=kind, state=state)
        return SyncRunList(items=runs)
