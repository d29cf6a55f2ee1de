"""Creates the Celery application and runs its worker and beat."""

import logging

from celery import Celery
from celery.schedules import crontab
from celery.signals import setup_logging

from certradar.logs import configure_logging
from certradar.worker.settings import BrokerSettings
from certradar.worker.ticks import TICKS

TICK_EXPIRY_SECONDS = 60
PER_TICK_LOGGER_NAMES = ("celery.app.trace", "celery.beat", "celery.worker.strategy")

logger = logging.getLogger(__name__)


def create_celery_app(settings: BrokerSettings) -> Celery:
    app = Celery("certradar", broker=str(settings.redis_url))
    app.conf.update(
        broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # An import starts processes, which the daemon processes of the default pool cannot do.
        worker_pool="threads",
        # One thread per tick, so that no long run keeps another tick waiting.
        worker_concurrency=len(TICKS),
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        # The run history is in PostgreSQL, so beat needs no state file.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            str(tick): {
                "task": tick.task_name.value,
                "args": tick.arguments,
                "schedule": crontab(minute="*"),
                "options": {"expires": TICK_EXPIRY_SECONDS},
            }
            for tick in TICKS
        },
    )
    return app


def run_worker(app: Celery, *, with_beat: bool = False) -> None:
    # Workers coordinate through PostgreSQL locks, so they need not discover each other.
    arguments = ["worker", "--without-gossip", "--without-mingle"]
    _run_program(app, [*arguments, "--beat"] if with_beat else arguments)


def run_beat(app: Celery) -> None:
    _run_program(app, ["beat"])


def _run_program(app: Celery, arguments: list[str]) -> None:
    _configure_celery_logging()
    # Celery replaces the log configuration unless this signal has a receiver.
    setup_logging.connect(_configure_celery_logging)
    logger.info("Starting Celery %s", arguments[0])
    app.start(["--quiet", *arguments])


def _configure_celery_logging(**_signal_arguments: object) -> None:
    configure_logging()
    for logger_name in PER_TICK_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
