"""Runs the project's commands as real processes."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
CERTRADAR_EXECUTABLE = Path(sys.executable).with_name("certradar")
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class ApiProcess:
    process: subprocess.Popen
    port: int
    log_path: Path

    @property
    def base_url(self):
        return f"http://127.0.0.1:{self.port}"

    @property
    def updates_url(self):
        return f"ws://127.0.0.1:{self.port}/updates"

    def read_log(self):
        return self.log_path.read_text("utf-8")


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_process(command, environment, log_path):
    """Run `command` for the block, with both output streams in `log_path`."""
    with log_path.open("wb") as log_file:
        process = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
        )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_api(command, environment, log_path):
    """Run an API `command` on a free port, and yield when it is ready."""
    port = find_free_port()
    with run_process([*command, "--port", str(port)], environment, log_path) as process:
        api = ApiProcess(process, port, log_path)
        with httpx.Client(base_url=api.base_url, trust_env=False) as http_client:
            wait_until(lambda: _is_ready(api, http_client))
        yield api


def _is_ready(api, http_client):
    assert api.process.poll() is None, f"the API process exited:\n{api.read_log()}"
    try:
        return http_client.get("/health/ready").is_success
    except httpx.TransportError:
        return False
