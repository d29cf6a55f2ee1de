from datetime import timedelta
from email import message_from_bytes, policy
from types import SimpleNamespace

import pytest
from aiosmtpd.controller import Controller

from certradar.collector.alerts import send_pending_alerts
from certradar.collector.settings import MailSettings
from certradar.domain.enums import RunKind, RunState, Source
from dev.stand_in import Fault
from tests.builders import NOW
from tests.processes import TIMEOUT_SECONDS, find_free_port


class SmtpHandler:
    def __init__(self):
        self.is_available = True
        self.messages = []

    async def store_message(self, _server, _session, envelope):
        if not self.is_available:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_handler():
    return SmtpHandler()


@pytest.fixture
def send_alerts(session_factory, clock, smtp_handler):
    settings = MailSettings(
        mail_server="127.0.0.1",
        mail_port=find_free_port(),
        mail_security="none",
        mail_username="",
        mail_from="certradar@example.com",
        mail_to="first@example.com, second@example.com",
    )
    controller = Controller(
        SimpleNamespace(handle_DATA=smtp_handler.store_message),
        hostname=settings.mail_server,
        port=settings.mail_port,
        ready_timeout=TIMEOUT_SECONDS,
    )
    controller.start()
    yield lambda: send_pending_alerts(session_factory, settings, clock)
    controller.stop()


def test_one_mail_is_sent_when_the_last_attempt_fails(
    stand_in, run_tick, send_alerts, smtp_handler
):
    stand_in.set_fault(Source.KC, Fault.ERROR_REPLY)
    mail_counts = []

    for minutes in [0, 20, 40, 60, 80]:
        run_tick(Source.KC, NOW + timedelta(minutes=minutes))
        send_alerts()
        mail_counts.append(len(smtp_handler.messages))

    assert mail_counts == [0, 0, 0, 1, 1]


def test_mail_names_source_date_and_cause_but_not_the_key(
    stand_in, run_tick, send_alerts, smtp_handler
):
    stand_in.set_fault(Source.KC, Fault.REFUSAL)
    for minutes in [0, 20, 40, 60]:
        run_tick(Source.KC, NOW + timedelta(minutes=minutes))

    send_alerts()

    [message] = smtp_handler.messages
    body = message.get_body().get_content()
    assert message["Subject"] == "CertRadar: KC collection failed on 2027-01-08"
    assert "HTTP 302" in body
    assert stand_in.api_key not in body


def test_mail_is_addressed_to_every_recipient(create_sync_run, send_alerts, smtp_handler):
    create_sync_run(source=Source.KC, state=RunState.FAILED, attempt=4)

    send_alerts()

    addresses = [address.addr_spec for address in smtp_handler.messages[0]["To"].addresses]
    assert addresses == ["first@example.com", "second@example.com"]


def test_killed_last_attempt_sends_a_mail(create_sync_run, run_tick, send_alerts, smtp_handler):
    create_sync_run(source=Source.KC, state=RunState.RUNNING, attempt=4, finished_at=None)
    run_tick(Source.KC, NOW)

    send_alerts()

    assert "The process stopped" in smtp_handler.messages[0].get_body().get_content()


def test_failed_recheck_sends_no_mail(create_sync_run, send_alerts, smtp_handler):
    create_sync_run(source=Source.KC, kind=RunKind.RECHECK, state=RunState.FAILED, attempt=4)

    send_alerts()

    assert smtp_handler.messages == []


def test_alert_is_sent_again_after_a_mail_failure(create_sync_run, send_alerts, smtp_handler):
    create_sync_run(source=Source.KC, state=RunState.FAILED, attempt=4)
    smtp_handler.is_available = False
    send_alerts()
    smtp_handler.is_available = True

    send_alerts()

    assert len(smtp_handler.messages) == 1


def test_alert_is_logged_when_mail_is_not_configured(
    create_sync_run, session_factory, clock, caplog
):
    create_sync_run(source=Source.RRA, state=RunState.FAILED, attempt=4, error="HTTP 403")
    settings = MailSettings(mail_server=None, mail_from=None, mail_to=[])

    send_pending_alerts(session_factory, settings, clock)

    assert caplog.messages == ["CertRadar: RRA collection failed on 2027-01-08: HTTP 403"]
