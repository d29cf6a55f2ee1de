"""Writes server/openapi.json, from which the app's types and zod schemas are generated."""

import json
from pathlib import Path

from sqlalchemy.orm import sessionmaker

from certradar.api.app import create_app
from certradar.domain.periods import get_current_time

OPENAPI_PATH = Path(__file__).resolve().parents[1] / "openapi.json"

if __name__ == "__main__":
    schema = create_app(sessionmaker(), get_current_time).openapi()
    OPENAPI_PATH.write_text(json.dumps(schema, indent=2, ensure_ascii=False) + "\n", "utf-8")
