"""Creates the Celery application and runs its worker and beat."""

from celery import Celery
from celery.schedules import crontab

from certradar.worker.settings import BrokerSettings
from certradar.worker.ticks import TICKS

TICK_EXPIRY_SECONDS = 60


def create_celery_app(settings: BrokerSettings) -> Celery:
    app = Celery("certradar", broker=str(settings.redis_url))
    app.conf.update(
        broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # One process per tick, so that no long run keeps another tick waiting.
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
    app.start(["--quiet", "worker", *(["--beat"] if with_beat else [])])


def run_beat(app: Celery) -> None:
    app.start(["--quiet", "beat"])
