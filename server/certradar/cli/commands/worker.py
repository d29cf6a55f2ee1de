"""`certradar worker`."""

import typer

from certradar.cli.database import connect_database
from certradar.collector.clients import ClientFactory, create_client_factory
from certradar.collector.errors import CollectorError
from certradar.collector.settings import MailSettings, SourceSettings
from certradar.domain.enums import Source
from certradar.domain.periods import get_current_time


def start_worker() -> None:
    """Run the Celery worker, which collects, rechecks, imports uploads and sends alerts."""
    from certradar.worker.app import create_celery_app, run_worker
    from certradar.worker.settings import BrokerSettings
    from certradar.worker.tasks import TaskContext, register_tasks

    context = TaskContext(
        session_factory=connect_database(),
        mail_settings=MailSettings(),
        client_factories=_create_client_factories(SourceSettings()),
        clock=get_current_time,
    )
    app = create_celery_app(BrokerSettings())
    register_tasks(app, context)
    run_worker(app)


def _create_client_factories(settings: SourceSettings) -> dict[Source, ClientFactory]:
    # RRA needs no key, so it is collected while the application for a KC key is pending.
    client_factories = {}
    for source in Source:
        try:
            client_factories[source] = create_client_factory(source, settings, get_current_time)
        except CollectorError as error:
            typer.echo(f"Warning: {source} is not collected: {error}", err=True)
    return client_factories
