"""Recognition of a text file and of its encoding."""

from pathlib import Path

import chardet

from certradar.sources.errors import ImportFileError

# A saved page can start with a long style sheet, whose ASCII does not tell UTF-8 from CP949.
_SAMPLE_BYTE_COUNT = 1024 * 1024
_ENCODINGS = ("utf-8", "utf-8-sig", "utf-16", "cp949")


def detect_encoding(path: Path) -> str:
    """Return the encoding of `path`, raising `ImportFileError` when it is not a text file."""
    with path.open("rb") as file:
        sample = file.read(_SAMPLE_BYTE_COUNT)
    result = chardet.detect(
        sample,
        max_bytes=_SAMPLE_BYTE_COUNT,
        include_encodings=_ENCODINGS,
        no_match_encoding="cp949",
    )
    if result["encoding"] is None:
        raise ImportFileError(
            f"the file is {result['mime_type']}, not text in UTF-8, UTF-16 or CP949; "
            "save a binary Excel workbook as CSV, or extract a compressed file first"
        )
    return result["encoding"]
