"""A process pool whose processes end with their parent."""

import gc
import multiprocessing
import os
from concurrent.futures import ProcessPoolExecutor
from threading import Thread


def create_process_pool(process_count: int) -> ProcessPoolExecutor:
    # A forked process would inherit the connections that hold the run locks.
    context = multiprocessing.get_context("spawn")
    return ProcessPoolExecutor(process_count, context, initializer=_initialize_process)


def _initialize_process() -> None:
    # The garbage collector would otherwise traverse the imported modules again and again.
    gc.freeze()
    Thread(target=_exit_after_parent, daemon=True).start()


def _exit_after_parent() -> None:
    # A killed parent has released its run lock, so another run may start to write the same rows.
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)
