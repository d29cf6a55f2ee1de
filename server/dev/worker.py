"""`python -m dev.worker`: the Celery worker and beat, collecting from the agency stand-in."""

import os

import typer

from certradar.collector.settings import MailSettings
from certradar.domain.enums import Source
from certradar.domain.periods import get_current_time
from certradar.worker.app import create_celery_app, run_worker
from certradar.worker.settings import BrokerSettings
from certradar.worker.tasks import TaskContext, register_tasks
from dev.environment import DEV_DATABASE_NAME, open_environment

DEFAULT_REDIS_URL = "redis://localhost:6379/0"


def run_dev_worker(database_name: str = DEV_DATABASE_NAME) -> None:
    """Run the worker and beat on the database of sample records."""
    broker_settings = BrokerSettings(
        redis_url=os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL,
        redis_key_prefix=f"{database_name}:",
    )
    with open_environment(database_name, get_current_time) as environment:
        context = TaskContext(
            session_factory=environment.session_factory,
            client_factories={
                source: environment.build_client_factory(source) for source in Source
            },
            mail_settings=MailSettings(),
            clock=environment.clock,
        )
        app = create_celery_app(broker_settings)
        register_tasks(app, context)
        run_worker(app, with_beat=True)


if __name__ == "__main__":
    typer.run(run_dev_worker)
