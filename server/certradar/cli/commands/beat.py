"""`certradar beat`."""


def start_beat() -> None:
    """Run Celery beat, which asks the worker each minute to start whatever is due."""
    from certradar.worker.app import create_celery_app, run_beat
    from certradar.worker.settings import BrokerSettings

    run_beat(create_celery_app(BrokerSettings()))
