from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import patch

import pytest
from django.db import transaction
from django.utils import timezone
from kombu.exceptions import OperationalError

from dev.models import SentMessage
from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.tests.support import run_concurrently
from mithaq.notifications.delivery import (
    MAX_ATTEMPT_COUNT,
    MAX_PUSH_BODY_LENGTH,
    deliver_notification,
)
from mithaq.notifications.models import Device, Notification
from mithaq.notifications.tasks import deliver_due_notifications, deliver_notifications
from mithaq.notifications.tests.factories import DeviceFactory, send_sample


def list_pushes():
    return list(SentMessage.objects.filter(channel="push"))


def fail_email():
    return patch("mithaq.core.email.send_mail", side_effect=SMTPException)


def run_next_attempt(time_machine):
    time_machine.move_to(Notification.objects.get().next_attempt_at, tick=False)
    deliver_due_notifications()


def test_push_carries_link_and_ids(user, commit_transaction):
    DeviceFactory(user=user)

    with commit_transaction():
        send_sample(user)

    [push] = list_pushes()
    expected = {
        "link": "/contracts/1",
        "notification_id": str(Notification.objects.get().id),
        "user_id": str(user.id),
    }
    assert push.data.items() >= expected.items()


def test_long_push_body_is_truncated(user, commit_transaction):
    DeviceFactory(user=user)

    with commit_transaction():
        send_sample(user, job_title="ن" * 4000)

    assert len(list_pushes()[0].body) == MAX_PUSH_BODY_LENGTH


@pytest.mark.parametrize(
    ("locale", "direction", "label"),
    [("ar", "rtl", "عرض التفاصيل في ميثاق"), ("en", "ltr", "View in Mithaq")],
)
def test_email_follows_recipient_language(
    db, commit_transaction, mailoutbox, locale, direction, label
):
    with commit_transaction():
        send_sample(UserFactory(locale=locale))

    [message] = mailoutbox
    assert f'<html lang="{locale}" dir="{direction}">' in message.alternatives[0].content
    assert label in message.body


def test_email_links_to_route(user, commit_transaction, mailoutbox, settings):
    with commit_transaction():
        send_sample(user)

    assert f"{settings.PUBLIC_URL}/open/contracts/1" in mailoutbox[0].body


def test_user_text_stays_text_in_email(db, commit_transaction, mailoutbox):
    with commit_transaction():
        send_sample(UserFactory(locale="en"), job_title="<b>Logo</b>\r\nBcc: a@example.com")

    [message] = mailoutbox
    assert message.subject == "<b>Logo</b> Bcc: a@example.com"
    assert "<b>" not in message.alternatives[0].content


def test_user_without_email_or_device_needs_no_retry(db, commit_transaction):
    with commit_transaction():
        send_sample(UserFactory(email=None))

    states = Notification.objects.values_list("push_state", "email_state", "next_attempt_at")
    assert states.get() == ("skipped", "skipped", None)


def test_failed_push_stops_neither_email_nor_other_devices(user, commit_transaction, mailoutbox):
    DeviceFactory(user=user, token="unavailable-1")
    DeviceFactory(user=user)

    with commit_transaction():
        send_sample(user)

    assert (len(mailoutbox), len(list_pushes())) == (1, 1)


def test_invalid_token_is_removed(user, commit_transaction):
    DeviceFactory(user=user, token="invalid-1")

    with commit_transaction():
        send_sample(user)

    assert not Device.objects.exists()


def test_retry_sends_only_the_failed_channel(user, commit_transaction, mailoutbox, time_machine):
    DeviceFactory(user=user)
    with fail_email(), commit_transaction():
        send_sample(user)

    run_next_attempt(time_machine)

    assert (len(mailoutbox), len(list_pushes())) == (1, 1)


def test_retry_is_not_sent_early(user, commit_transaction, mailoutbox):
    with fail_email(), commit_transaction():
        send_sample(user)

    deliver_notification(Notification.objects.get().id)

    assert mailoutbox == []


def test_retry_delay_doubles(user, time_machine):
    send_sample(user)
    delays = []

    with fail_email():
        for _ in range(3):
            run_next_attempt(time_machine)
            delays.append(Notification.objects.get().next_attempt_at - timezone.now())

    assert delays == [timedelta(minutes=1), timedelta(minutes=2), timedelta(minutes=4)]


def test_channel_fails_permanently_after_last_attempt(user, time_machine):
    send_sample(user)

    with fail_email():
        for _ in range(MAX_ATTEMPT_COUNT):
            run_next_attempt(time_machine)

    states = Notification.objects.values_list("email_state", "next_attempt_at")
    assert states.get() == ("failed", None)


def test_delivery_resumes_after_broker_outage(user, commit_transaction, mailoutbox):
    with (
        patch.object(deliver_notifications, "delay", side_effect=OperationalError),
        commit_transaction(),
    ):
        send_sample(user)

    deliver_due_notifications()

    assert len(mailoutbox) == 1


def test_rolled_back_notification_is_not_sent(user, commit_transaction, mailoutbox):
    with commit_transaction(), transaction.atomic():
        send_sample(user)
        transaction.set_rollback(True)

    assert mailoutbox == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_once(user, mailoutbox):
    with patch.object(deliver_notifications, "delay"):
        send_sample(user)

    run_concurrently(*[deliver_due_notifications] * 4)

    assert len(mailoutbox) == 1
