"""A process pool whose processes never outlive the block that started them."""

import gc
import multiprocessing
import os
import signal
from collections.abc import Iterator
from concurrent.futures import BrokenExecutor, ProcessPoolExecutor
from contextlib import contextmanager
from multiprocessing.connection import Connection
from threading import Thread

from certradar.collector.errors import CollectorError


@contextmanager
def create_process_pool(process_count: int) -> Iterator[ProcessPoolExecutor]:
    """Yield a pool whose processes exit with the block, without finishing their calls."""
    # A forked process would inherit the connections that hold the run locks.
    context = multiprocessing.get_context("spawn")
    # The processes exit when the pipe closes, which it also does when their parent is killed.
    pipe_reader, pipe_writer = context.Pipe(duplex=False)
    pool = ProcessPoolExecutor(process_count, context, _initialize_process, (pipe_reader,))
    try:
        with pool, pipe_reader, pipe_writer:
            yield pool
    except BrokenExecutor as error:
        raise CollectorError("a child process was killed, possibly for lack of memory") from error


@contextmanager
def block_stop_signals() -> Iterator[None]:
    """Processes that the block starts leave SIGINT and SIGTERM to their parent."""
    previous_mask = signal.pthread_sigmask(signal.SIG_BLOCK, {signal.SIGINT, signal.SIGTERM})
    try:
        yield
    finally:
        signal.pthread_sigmask(signal.SIG_SETMASK, previous_mask)


def _initialize_process(pipe_reader: Connection) -> None:
    # The garbage collector would otherwise traverse the imported modules again and again.
    gc.freeze()
    Thread(target=_exit_on_close, args=[pipe_reader], daemon=True).start()


def _exit_on_close(pipe_reader: Connection) -> None:
    pipe_reader.poll(timeout=None)
    os._exit(1)
