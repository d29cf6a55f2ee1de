"""Saves an uploaded file and queues its import for the worker."""

from pathlib import Path
from uuid import uuid4

import aiofiles
from fastapi.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile

from certradar.api.context import AppContext
from certradar.database.models import SyncRun
from certradar.database.sync_runs import create_import_run

CHUNK_BYTE_COUNT = 1024 * 1024


async def queue_import(upload: UploadFile, upload_directory: Path, context: AppContext) -> SyncRun:
    # The client's file name is only a label, and never part of the path.
    path = upload_directory.absolute() / uuid4().hex
    file_name = "".join(filter(str.isprintable, upload.filename or "")) or path.name
    try:
        async with aiofiles.open(path, "xb") as file:
            while chunk := await upload.read(CHUNK_BYTE_COUNT):
                await file.write(chunk)
        return await run_in_threadpool(_insert_pending_run, context, file_name, path)
    except Exception:
        # No run refers to the file, so the worker would never delete it.
        path.unlink(missing_ok=True)
        raise


def _insert_pending_run(context: AppContext, file_name: str, path: Path) -> SyncRun:
    with context.session_factory.begin() as session:
        return create_import_run(
            session, file_name=file_name, now=context.clock(), upload_path=str(path)
        )
