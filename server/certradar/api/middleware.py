"""Middleware that keeps what a user looked up out of logs and caches."""

import logging
import time
from dataclasses import dataclass

from starlette.datastructures import MutableHeaders
from starlette.status import HTTP_500_INTERNAL_SERVER_ERROR
from starlette.types import ASGIApp, Message, Receive, Scope, Send

access_logger = logging.getLogger("certradar.access")


@dataclass(frozen=True)
class AccessLogMiddleware:
    """Logs method, route template, status and duration: no address, path or query string."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status_code = HTTP_500_INTERNAL_SERVER_ERROR

        async def record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, record_status)
        finally:
            template = scope["route"].path if "route" in scope else "-"
            duration_ms = (time.perf_counter() - start_time) * 1000
            access_logger.info(
                "%s %s %d %.0f ms", scope["method"], template, status_code, duration_ms
            )


@dataclass(frozen=True)
class NoStoreMiddleware:
    """Forbids caching: a phone's HTTP cache outlives the app's "Clear local data"."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def add_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, add_header)
