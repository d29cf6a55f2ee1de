"""`certradar beat`."""

from certradar.worker.app import create_celery_app, run_beat
from certradar.worker.settings import BrokerSettings


def start_beat() -> None:
    """Run Celery beat, which asks the worker each minute to start whatever is due."""
    run_beat(create_celery_app(BrokerSettings()))
