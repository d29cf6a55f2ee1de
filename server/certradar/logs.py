"""Log configuration that keeps client addresses, query text, requested ids and keys out."""

import logging
import traceback

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"
# At INFO these log URLs, and uvicorn logs the client address of each WebSocket handshake.
_WARNING_LEVEL_LOGGERS = ("httpcore", "httpx", "uvicorn", "websockets")


def configure_logging(*, should_redact_exceptions: bool = False) -> None:
    """Send the process's logs to standard error."""
    handler = logging.StreamHandler()
    if should_redact_exceptions:
        handler.addFilter(_redact_exception)
    logging.basicConfig(level=logging.INFO, format=LOG_FORMAT, handlers=[handler], force=True)
    for logger_name in _WARNING_LEVEL_LOGGERS:
        logging.getLogger(logger_name).setLevel(logging.WARNING)


def _redact_exception(record: logging.LogRecord) -> bool:
    """Keep an exception's frames and type. Its message can quote a request's values."""
    if record.exc_info and record.exc_info[1]:
        record.exc_text = _format_exception_chain(record.exc_info[1])
        record.exc_info = None
    return True


def _format_exception_chain(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    text = f"Traceback (most recent call last):\n{frames}{type(error).__qualname__}"
    if error.__cause__ is None:
        return text
    return f"{text}\nCaused by: {_format_exception_chain(error.__cause__)}"
