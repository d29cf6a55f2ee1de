"""The stand-in's HTTP server, fault switches and request log."""

import threading
from collections.abc import Iterable
from contextlib import suppress
from datetime import date
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Self
from urllib.parse import parse_qsl, urlsplit

from certradar.domain.enums import Source
from certradar.domain.records import SourceRecall, SourceRecord
from dev.stand_in import kc, rra
from dev.stand_in.messages import Fault, LoggedRequest, Reply
from dev.stand_in.register import Register

_HOST = "127.0.0.1"
_SHUTDOWN_POLL_SECONDS = 0.02


class AgencyStandIn:
    """Serves both agencies at `base_url`, inside a `with` block."""

    api_key = kc.API_KEY

    def __init__(
        self, records: Iterable[SourceRecord] = (), recalls: Iterable[SourceRecall] = ()
    ) -> None:
        self._server = _Server()
        self.base_url = f"http://{_HOST}:{self._server.server_port}"
        self.put_records(records)
        self.put_recalls(recalls)

    def __enter__(self) -> Self:
        threading.Thread(
            target=self._server.serve_forever, args=[_SHUTDOWN_POLL_SECONDS], daemon=True
        ).start()
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self._server.stop_event.set()
        self._server.shutdown()
        self._server.server_close()

    @property
    def requests(self) -> list[LoggedRequest]:
        return self._server.requests

    def put_records(
        self, records: Iterable[SourceRecord], registered_date: date | None = None
    ) -> None:
        """Add or replace `records`.

        `registered_date` is KC's signDate. By default a new record is registered on its
        `cert_date`, and a replaced record keeps its registration date.
        """
        self._server.register.put_records(records, registered_date)

    def put_recalls(self, recalls: Iterable[SourceRecall]) -> None:
        """Add `recalls`, or replace those with the same `recall_uid`."""
        self._server.register.put_recalls(recalls)

    def set_fault(self, source: Source, fault: Fault | None) -> None:
        """Apply `fault` to every later request to `source`. None restores normal replies."""
        self._server.faults[source] = fault


class _Server(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__((_HOST, 0), _RequestHandler)
        self.register = Register()
        self.faults: dict[Source, Fault | None] = {}
        self.requests: list[LoggedRequest] = []
        self.stop_event = threading.Event()


class _RequestHandler(BaseHTTPRequestHandler):
    server: _Server

    def do_GET(self) -> None:
        self._handle_request(urlsplit(self.path).query)

    def do_POST(self) -> None:
        self._handle_request(self.rfile.read(int(self.headers["Content-Length"])).decode())

    def log_message(self, format: str, *args: object) -> None:
        """Keep the terminal clear: `AgencyStandIn.requests` is the log."""

    def _handle_request(self, encoded_parameters: str) -> None:
        source = Source.KC if self.path.startswith(kc.PATH_PREFIX) else Source.RRA
        request = LoggedRequest(
            source=source,
            method=self.command,
            path=urlsplit(self.path).path,
            parameters=dict(parse_qsl(encoded_parameters, keep_blank_values=True)),
            headers=dict(self.headers),
        )
        fault = self.server.faults.get(source)
        self.server.requests.append(request)
        if fault is Fault.TIMEOUT:
            self.server.stop_event.wait()
            return
        build_reply = kc.build_reply if source is Source.KC else rra.build_reply
        reply = build_reply(request, self.server.register, fault)
        # A client that was killed or timed out has already closed its connection.
        with suppress(ConnectionError):
            self._send_reply(reply, is_truncated=fault is Fault.TRUNCATED_REPLY)

    def _send_reply(self, reply: Reply, *, is_truncated: bool) -> None:
        self.send_response(reply.status)
        self.send_header("Content-Length", str(len(reply.body)))
        for name, value in reply.headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(reply.body[: len(reply.body) // 2] if is_truncated else reply.body)
