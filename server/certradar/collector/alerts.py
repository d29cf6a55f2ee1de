"""Tells the operator when the last attempt of a daily run has failed."""

import asyncio
import logging

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from certradar.collector.errors import describe_error
from certradar.collector.settings import MailSettings
from certradar.database.engine import SessionFactory
from certradar.database.models import SyncRun
from certradar.database.sync_runs import lock_unalerted_failures
from certradar.domain.periods import Clock
from certradar.domain.schedule import DAILY_RUN_TIME

SMTP_TIMEOUT_SECONDS = 15

logger = logging.getLogger(__name__)


def send_pending_alerts(
    session_factory: SessionFactory, settings: MailSettings, clock: Clock
) -> None:
    """Send one alert per failure. An alert that cannot be sent stays pending for the next call."""
    with session_factory.begin() as session:
        for run in lock_unalerted_failures(session):
            subject = f"CertRadar: {run.source} collection failed on {run.run_date}"
            logger.error("%s: %s", subject, run.error)
            try:
                if settings.mail_server:
                    _send_mail(settings, subject, _build_body(run))
            # fastapi-mail's own errors and those of its SMTP library share no narrower base class.
            except Exception as error:
                logger.error("The alert mail was not sent: %s", describe_error(error))
                return
            run.alerted_at = clock()


def _build_body(run: SyncRun) -> str:
    return (
        f"The daily {run.source} run of {run.run_date} failed {run.attempt} times.\n\n"
        f"Cause: {run.error}\n\n"
        f"The stored records stay visible. The next run starts at {DAILY_RUN_TIME:%H:%M} KST and "
        "covers the missed days.\n"
        "To diagnose: certradar check-sources\n"
        f"To retry now: certradar collect --source {run.source}\n"
    )


def _send_mail(settings: MailSettings, subject: str, body: str) -> None:
    config = ConnectionConfig(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_STARTTLS=settings.mail_security == "starttls",
        MAIL_SSL_TLS=settings.mail_security == "tls",
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        USE_CREDENTIALS=bool(settings.mail_username),
        MAIL_FROM=settings.mail_from,
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    message = MessageSchema(
        recipients=[NameEmail("", address) for address in settings.mail_to],
        subject=subject,
        body=body,
        subtype=MessageType.plain,
    )
    asyncio.run(FastMail(config).send_message(message))
