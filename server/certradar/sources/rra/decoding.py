"""The first step of reading any RRA reply."""

from certradar.sources.errors import SourceRefusedError

_REFUSAL_TEXT = "정상적인 경로"


def decode_reply(body: bytes, encoding: str, reply_name: str) -> str:
    """Decode `body`, raising `SourceRefusedError` when it is the site's refusal page."""
    if _REFUSAL_TEXT.encode("cp949") in body or _REFUSAL_TEXT.encode("utf-8") in body:
        raise SourceRefusedError(f"{reply_name} is the site's refusal page ({_REFUSAL_TEXT})")
    # One invalid byte must not fail a whole reply. A changed encoding fails the header checks.
    return body.decode(encoding, errors="replace")
