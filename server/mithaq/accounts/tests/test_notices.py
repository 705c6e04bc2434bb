"""On-commit callbacks do not run here, which is equivalent to a broker that loses each task."""

from unittest.mock import Mock

import pytest

from mithaq.accounts.models import SecurityNotice
from mithaq.accounts.services import notices
from mithaq.accounts.services.credentials import change_password
from mithaq.accounts.tasks import deliver_pending_notices
from mithaq.accounts.tests.support import NEW_PASSWORD, PASSWORD


@pytest.fixture(autouse=True)
def pending_notice(email_user):
    change_password(
        user=email_user, new_password=NEW_PASSWORD, current_session_id=None, password=PASSWORD
    )


def fail_delivery(monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(notices, "send_notice", Mock(side_effect=OSError))
        deliver_pending_notices()


def test_periodic_task_delivers_notice_once(email_user, mailoutbox):
    deliver_pending_notices()
    deliver_pending_notices()

    assert [message.to for message in mailoutbox] == [[email_user.email]]


def test_failed_delivery_is_retried(monkeypatch, mailoutbox):
    fail_delivery(monkeypatch)

    deliver_pending_notices()

    assert len(mailoutbox) == 1


def test_notice_is_deleted_after_last_attempt(monkeypatch, settings):
    settings.MAX_SECURITY_NOTICE_ATTEMPTS = 2

    fail_delivery(monkeypatch)
    fail_delivery(monkeypatch)

    assert not SecurityNotice.objects.exists()
