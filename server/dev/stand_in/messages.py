"""The requests that the stand-in receives, its replies, and the ways a reply can fail."""

from dataclasses import dataclass, field
from enum import Enum, auto
from http import HTTPStatus

from certradar.domain.enums import Source


class Fault(Enum):
    TIMEOUT = auto()
    """No reply is sent."""
    ERROR_REPLY = auto()
    """HTTP 200 with KC's result code 5000 or RRA's error page."""
    REFUSAL = auto()
    """KC's redirect for a bad key, or RRA's HTTP 403."""
    CHANGED_HEADER = auto()
    """The certification number has another key, column name and label."""
    TRUNCATED_REPLY = auto()
    """The connection closes after half of the body."""
    COUNT_MISMATCH = auto()
    """RRA's CSV list omits its last row, while the HTML list is complete."""
    FAILING_RECALLS = auto()
    """Only KC's recall list fails, with result code 5000."""


@dataclass(frozen=True, kw_only=True)
class LoggedRequest:
    source: Source
    method: str
    path: str
    parameters: dict[str, str]
    headers: dict[str, str]


@dataclass(frozen=True)
class Reply:
    body: bytes = b""
    headers: dict[str, str] = field(default_factory=dict)
    status: HTTPStatus = HTTPStatus.OK
