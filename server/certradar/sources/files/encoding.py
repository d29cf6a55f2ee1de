"""Recognition of a text file and of its encoding."""

from pathlib import Path

import charset_normalizer

from certradar.sources.errors import ImportFileError

_SAMPLE_BYTE_COUNT = 65_536
_BINARY_FILE_CAUSES = {
    (b"\xd0\xcf\x11\xe0",): "the file is a binary Excel workbook; save it as CSV",
    (b"PK\x03\x04",): (
        "the file is a binary workbook (.xlsx, .ods) or a ZIP archive; save it as CSV or extract it"
    ),
    (b"\x1f\x8b", b"BZh", b"\xfd7zXZ", b"7z\xbc\xaf", b"\x28\xb5\x2f\xfd", b"Rar!"): (
        "the file is compressed; decompress it first"
    ),
}


def detect_encoding(path: Path) -> str:
    """Return the encoding of `path`, raising `ImportFileError` when it is not a text file."""
    with path.open("rb") as file:
        sample = file.read(_SAMPLE_BYTE_COUNT)
    for signatures, cause in _BINARY_FILE_CAUSES.items():
        if sample.startswith(signatures):
            raise ImportFileError(cause)
    best_match = charset_normalizer.from_bytes(
        _trim_partial_character(sample),
        cp_isolation=["utf_8", "utf_16", "cp949"],
        # Rows of model codes look like noise to the detector, and a saved page's charset can lie.
        threshold=float("inf"),
        preemptive_behaviour=False,
    ).best()
    if best_match is None:
        raise ImportFileError("the file is not text in UTF-8, UTF-16 or CP949")
    return "utf_8_sig" if best_match.encoding == "utf_8" else best_match.encoding


def _trim_partial_character(sample: bytes) -> bytes:
    """In all three encodings, a character ends at an even offset after a byte below 0x80."""
    end = len(sample) - len(sample) % 2
    while end and sample[end - 1] >= 0x80:
        end -= 2
    return sample[:end]
