"""The reply to an invalid parameter or body."""

from fastapi import Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    # FastAPI's handler echoes the input, and fails on one that JSON cannot encode, such as NaN.
    details = [{key: detail[key] for key in ("type", "loc", "msg")} for detail in error.errors()]
    return JSONResponse({"detail": details}, status.HTTP_422_UNPROCESSABLE_CONTENT)
