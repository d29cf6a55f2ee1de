"""The WebSocket that tells an open app about newly collected records."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from certradar.api.context import Context
from certradar.api.schemas.updates import NewRecordsMessage

router = APIRouter()
# OpenAPI cannot describe a WebSocket. A webhook puts its message into the generated app types.
webhooks = APIRouter(tags=["updates"])


@router.websocket("/updates")
async def stream_updates(websocket: WebSocket, context: Context) -> None:
    with context.broadcaster.open_subscription() as queue:
        await websocket.accept()
        async with asyncio.TaskGroup() as task_group:
            sender = task_group.create_task(_send_messages(websocket, queue))
            await _wait_for_disconnect(websocket)
            sender.cancel()


@webhooks.post("updates")
def receive_new_records(message: NewRecordsMessage) -> None:
    """Sent as a text frame on the WebSocket `/updates` when a run has stored new records."""


async def _send_messages(websocket: WebSocket, queue: asyncio.Queue[str]) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await queue.get())


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
