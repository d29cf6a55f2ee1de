"""Failures of a whole request or file. Messages name the cause and never contain the API key."""


class SourceError(Exception):
    """An agency request produced no usable reply."""


class SourceUnavailableError(SourceError):
    """A timeout, a connection failure or a server error. A later attempt may succeed."""


class SourceRefusedError(SourceError):
    """The agency refused the key, the address or the request. Send nothing more in this run."""


class SourceFormatError(SourceError):
    """The reply is an error page, truncated, too large, or not in the expected format."""


class ImportFileError(Exception):
    """The file is not a complete, unambiguous copy of a supported bulk file."""
