"""The task of each tick."""

from collections.abc import Mapping
from contextlib import suppress
from dataclasses import dataclass

import httpx
from celery import Celery

from certradar.collector.alerts import send_pending_alerts
from certradar.collector.clients import ClientFactory, create_background_http_client
from certradar.collector.rechecks import run_due_recheck
from certradar.collector.scheduled import run_due_collection
from certradar.collector.settings import MailSettings
from certradar.collector.uploads import import_pending_uploads
from certradar.database.aggregates import refresh_stale_statistics
from certradar.database.engine import SessionFactory
from certradar.database.run_locks import RunGroup
from certradar.domain.enums import Source
from certradar.domain.periods import Clock
from certradar.sources.errors import SourceError
from certradar.worker.ticks import TaskName


@dataclass(frozen=True, slots=True)
class TaskContext:
    session_factory: SessionFactory
    client_factories: Mapping[Source, ClientFactory]
    """A source without an entry is not collected."""
    mail_settings: MailSettings
    clock: Clock


def register_tasks(app: Celery, context: TaskContext) -> None:
    """Define the tasks on `app`. They suppress `SourceError`, which the run records and logs."""

    @app.task(name=TaskName.COLLECT_SOURCE.value, shared=False)
    def collect_source(source_name: str) -> None:
        if create_client := context.client_factories.get(Source(source_name)):
            with httpx.Client() as http_client, suppress(SourceError):
                client = create_client(http_client)
                run_due_collection(context.session_factory, client, context.clock)

    @app.task(name=TaskName.RECHECK_SOURCE.value, shared=False)
    def recheck_source(source_name: str) -> None:
        source = Source(source_name)
        if create_client := context.client_factories.get(source):
            http_client = create_background_http_client(
                context.session_factory, source, RunGroup.RECHECK
            )
            with http_client, suppress(SourceError):
                run_due_recheck(context.session_factory, create_client(http_client), context.clock)

    @app.task(name=TaskName.IMPORT_UPLOADS.value, shared=False)
    def import_uploads() -> None:
        import_pending_uploads(context.session_factory, context.clock)

    @app.task(name=TaskName.REFRESH_STATISTICS.value, shared=False)
    def refresh_statistics() -> None:
        with context.session_factory.begin() as session:
            refresh_stale_statistics(session, context.clock())

    @app.task(name=TaskName.SEND_ALERTS.value, shared=False)
    def send_alerts() -> None:
        send_pending_alerts(context.session_factory, context.mail_settings, context.clock)
