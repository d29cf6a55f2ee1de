"""Paced HTTP requests to one agency, with a deadline and a size limit on each reply."""

import time
from collections.abc import Mapping
from dataclasses import dataclass, field

import httpx

from certradar.domain.enums import Source
from certradar.sources.errors import SourceFormatError, SourceRefusedError, SourceUnavailableError

USER_AGENT = "CertRadar/1.0 (collects public KC and RRA certification records)"
# The largest expected reply is KC's recall list, 6 MB. KC's whole register is 748 MB.
MAX_REPLY_BYTE_COUNT = 32_000_000
_REFUSAL_STATUS_CODES = frozenset({400, 401, 403, 429})


@dataclass(kw_only=True)
class AgencyTransport:
    source: Source
    http_client: httpx.Client
    url_prefix: str
    headers: Mapping[str, str] = field(repr=False)
    request_interval_seconds: float
    redirect_cause: str

    def fetch_body(
        self, method: str, path: str, parameters: Mapping[str, str], timeout_seconds: float
    ) -> bytes:
        """Send `parameters` as the query of a GET or the form of a POST, and return the body."""
        # The first request waits too, because another run may just have sent its last one.
        time.sleep(self.request_interval_seconds)
        try:
            return self._send_request(method, path, parameters, timeout_seconds)
        except (httpx.TimeoutException, TimeoutError) as error:
            raise SourceUnavailableError(
                f"{self.source} {path} timed out after {timeout_seconds:g} s"
            ) from error
        except (httpx.RemoteProtocolError, httpx.DecodingError) as error:
            raise SourceFormatError(
                f"{self.source} {path} reply is truncated or malformed: {error}"
            ) from error
        except httpx.TransportError as error:
            raise SourceUnavailableError(
                f"{self.source} {path} connection failed: {error}"
            ) from error

    def _send_request(
        self, method: str, path: str, parameters: Mapping[str, str], timeout_seconds: float
    ) -> bytes:
        with self.http_client.stream(
            method,
            self.url_prefix + path,
            params=parameters if method == "GET" else None,
            data=parameters if method == "POST" else None,
            headers={"User-Agent": USER_AGENT, **self.headers},
            timeout=timeout_seconds,
            # A redirect would carry the KC key to another address.
            follow_redirects=False,
        ) as response:
            self._check_status(path, response)
            # httpx applies its timeout to each read, so the whole body needs its own deadline.
            deadline = time.monotonic() + timeout_seconds
            body = bytearray()
            for chunk in response.iter_bytes():
                body += chunk
                if len(body) > MAX_REPLY_BYTE_COUNT:
                    raise SourceFormatError(
                        f"{self.source} {path} reply is larger than {MAX_REPLY_BYTE_COUNT:,} bytes"
                    )
                if time.monotonic() > deadline:
                    raise TimeoutError
            return bytes(body)

    def _check_status(self, path: str, response: httpx.Response) -> None:
        if response.status_code == httpx.codes.OK:
            return
        message = f"{self.source} {path} returned HTTP {response.status_code}"
        if response.is_redirect:
            raise SourceRefusedError(f"{message}: {self.redirect_cause}")
        if response.status_code in _REFUSAL_STATUS_CODES:
            raise SourceRefusedError(f"{message}: the request was refused")
        if response.is_server_error:
            raise SourceUnavailableError(message)
        raise SourceFormatError(message)
