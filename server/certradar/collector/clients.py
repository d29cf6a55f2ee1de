"""Builds the agency clients, and makes background runs yield to more urgent ones."""

import time
from collections.abc import Callable
from functools import partial

import httpx

from certradar.collector.errors import CollectorError
from certradar.collector.settings import SourceSettings
from certradar.database.engine import SessionFactory
from certradar.database.run_locks import RunGroup, RunLock, is_any_lock_held, wait_until_released
from certradar.domain.enums import Source
from certradar.domain.periods import Clock
from certradar.sources.kc.client import KcClient
from certradar.sources.protocol import SourceClient
from certradar.sources.rra.client import RRA_REQUEST_INTERVAL_SECONDS, RraClient

ClientFactory = Callable[[httpx.Client], SourceClient]

# Follows the other run's last request by the longer of the two agencies' intervals.
RESUME_DELAY_SECONDS = RRA_REQUEST_INTERVAL_SECONDS

_HIGHER_PRIORITY_GROUPS = {
    RunGroup.RECHECK: [RunGroup.SCHEDULED],
    RunGroup.BACKFILL: [RunGroup.RECHECK, RunGroup.SCHEDULED],
}


def create_client_factory(source: Source, settings: SourceSettings, clock: Clock) -> ClientFactory:
    if source is Source.RRA:
        return partial(RraClient, clock=clock, base_url=str(settings.rra_base_url))
    if settings.kc_api_key is None:
        raise CollectorError("KC_API_KEY is not set")
    api_key = settings.kc_api_key.get_secret_value()
    return partial(KcClient, api_key=api_key, clock=clock, base_url=str(settings.kc_base_url))


def create_background_http_client(
    session_factory: SessionFactory, source: Source, group: RunGroup
) -> httpx.Client:
    """Return a client that pauses before each request while a run of higher priority is active.

    The urgent run therefore starts at once, and the agency sees one run's request rate.
    """
    locks = [RunLock(other_group, source) for other_group in _HIGHER_PRIORITY_GROUPS[group]]

    def wait_for_other_runs(_request: httpx.Request) -> None:
        while is_any_lock_held(session_factory, locks):
            wait_until_released(session_factory, locks)
            time.sleep(RESUME_DELAY_SECONDS)

    return httpx.Client(event_hooks={"request": [wait_for_other_runs]})
