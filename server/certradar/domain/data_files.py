"""Access to the TOML files under `domain/data/`."""

import tomllib
from importlib.resources import files
from typing import Any


def load_data_file(file_name: str) -> dict[str, Any]:
    return tomllib.loads((files("certradar.domain") / "data" / file_name).read_text("utf-8"))
