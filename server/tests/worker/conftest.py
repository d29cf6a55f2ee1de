"""A broker that shares no key with other users of the same Redis."""

import os
import secrets

import pytest

from certradar.worker.settings import BrokerSettings
from dev.worker import DEFAULT_REDIS_URL


@pytest.fixture
def broker_settings():
    return BrokerSettings(
        redis_url=os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL,
        redis_key_prefix=f"certradar_test_{secrets.token_hex(4)}:",
    )
