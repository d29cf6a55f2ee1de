"""Access to saved/: invented replies and files in the agencies' formats, and their outputs.

The files are stored as UTF-8 with LF so that they can be reviewed, and are converted when read.
"""

import tomllib
from dataclasses import asdict
from pathlib import Path

from certradar.sources.results import RejectedRow

SAVED_DIRECTORY = Path(__file__).parent / "saved"


def read_saved_text(file_name):
    return (SAVED_DIRECTORY / file_name).read_text(encoding="utf-8")


def read_saved_bytes(file_name, encoding):
    return read_saved_text(file_name).replace("\n", "\r\n").encode(encoding)


def read_expected_output(file_stem):
    return tomllib.loads(read_saved_text(f"{file_stem}.expected.toml"))


def serialize_items(items):
    """Return records and rejected rows in the form of an expected file, without empty values."""
    return {
        "records": [_serialize_record(item) for item in items if not isinstance(item, RejectedRow)],
        "rejected_rows": [str(item) for item in items if isinstance(item, RejectedRow)],
    }


def serialize_result(result):
    return serialize_items([*result.records, *result.rejected_rows])


def _serialize_record(record):
    return {
        name: list(value) if isinstance(value, tuple) else value
        for name, value in asdict(record).items()
        if value not in (None, ())
    }
