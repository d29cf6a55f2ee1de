"""The JSON envelope around every KC reply.

Messages never quote the reply's own text, because an error reply may repeat the API key.
"""

import json

from certradar.sources.errors import (
    SourceError,
    SourceFormatError,
    SourceRefusedError,
    SourceUnavailableError,
)

BAD_KEY_CAUSE = "the API key was refused; check KC_API_KEY"

_SUCCESS_CODE = "2000"
_NO_DATA_CODE = "2004"
_ERRORS_BY_CODE: dict[str, tuple[type[SourceError], str]] = {
    "4000": (SourceRefusedError, BAD_KEY_CAUSE),
    "4001": (SourceRefusedError, "this server's address is not allowed for the API key"),
    "4005": (SourceFormatError, "a request parameter was not accepted"),
    "5000": (SourceUnavailableError, "the agency's server failed"),
}


def parse_result_data(body: bytes, reply_name: str) -> object:
    """Return the reply's `resultData`, or None when it has no data."""
    envelope = _parse_json(body, reply_name)
    if not isinstance(envelope, dict):
        raise SourceFormatError(f"{reply_name} is not a JSON object with a resultCode")
    result_code = str(envelope.get("resultCode")).strip()
    if result_code == _SUCCESS_CODE:
        return _get_result_data(envelope, reply_name)
    if result_code == _NO_DATA_CODE:
        return None
    if not result_code.isdecimal():
        raise SourceFormatError(f"{reply_name} has no numeric resultCode")
    error_type, cause = _ERRORS_BY_CODE.get(result_code, (SourceFormatError, "unknown code"))
    raise error_type(f"{reply_name} has resultCode {result_code}: {cause}")


def _parse_json(body: bytes, reply_name: str) -> object:
    if body.lstrip().startswith(b"<"):
        raise SourceFormatError(f"{reply_name} is an HTML or XML page instead of JSON")
    try:
        return json.loads(body)
    except ValueError as error:
        raise SourceFormatError(f"{reply_name} is truncated or is not JSON: {error}") from None


def _get_result_data(envelope: dict[str, object], reply_name: str) -> object:
    # An absent resultData means no data, unless the data has moved to another key.
    has_data = any(isinstance(value, list | dict) for value in envelope.values())
    if has_data and "resultData" not in envelope:
        raise SourceFormatError(f"{reply_name} holds its data under a key other than resultData")
    return envelope.get("resultData")
