from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from django.utils import timezone

from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.tests.support import count_queries
from mithaq.notifications.models import Notification
from mithaq.notifications.selectors import list_notifications
from mithaq.notifications.services import (
    erase_notification_data,
    notify_user,
    notify_users,
    send_push_only,
    update_notification_settings,
)
from mithaq.notifications.tasks import RETENTION_PERIOD, delete_expired_notifications
from mithaq.notifications.tests.factories import (
    SAMPLE_PAYLOAD,
    SAMPLE_TYPE,
    DeviceFactory,
    send_sample,
)

ALL_OFF = {"push": False, "email": False, "in_app": False}


def get_used_channels(user):
    notification = Notification.objects.get(user=user)
    is_used = {
        "push": notification.push_state == "sent",
        "email": notification.email_state == "sent",
        "in_app": list_notifications(user_id=user.id).exists(),
    }
    return {channel for channel in is_used if is_used[channel]}


def notify_all_users(users):
    user_ids = [user.id for user in users]
    notify_users(user_ids=user_ids, notification_type=SAMPLE_TYPE, payload=SAMPLE_PAYLOAD)


def send_sample_push(user):
    send_push_only(user_id=user.id, notification_type=SAMPLE_TYPE, payload=SAMPLE_PAYLOAD)


@pytest.fixture
def recipient(db):
    return DeviceFactory().user


@pytest.mark.parametrize("channel", ALL_OFF)
def test_switched_off_channel_is_the_only_one_skipped(recipient, commit_transaction, channel):
    update_notification_settings(user_id=recipient.id, changes={channel: False})

    with commit_transaction():
        send_sample(recipient)

    assert get_used_channels(recipient) == ALL_OFF.keys() - {channel}


def test_security_alert_ignores_settings(recipient, commit_transaction):
    update_notification_settings(user_id=recipient.id, changes=ALL_OFF)

    with commit_transaction():
        send_sample(recipient, notification_type=replace(SAMPLE_TYPE, is_security_alert=True))

    assert get_used_channels(recipient) == ALL_OFF.keys()


def test_deduplication_key_sends_once(user, commit_transaction, mailoutbox):
    with commit_transaction():
        send_sample(user, deduplication_key="day-7")
        send_sample(user, deduplication_key="day-7")

    assert (Notification.objects.count(), len(mailoutbox)) == (1, 1)


def test_payload_without_placeholder_is_refused(user):
    with pytest.raises(KeyError, match="job_title"):
        notify_user(user_id=user.id, notification_type=SAMPLE_TYPE, payload={"contract_id": 1})


def test_recipient_sockets_get_a_change_event(user):
    with patch("mithaq.notifications.services.publish_change") as publish_change:
        send_sample(user)

    publish_change.assert_called_once_with(user_ids=[user.id], resources=["notifications"])


def test_push_only_uses_no_other_channel(recipient, commit_transaction):
    with commit_transaction():
        send_sample_push(recipient)

    assert get_used_channels(recipient) == {"push"}


def test_push_only_respects_push_setting(recipient):
    update_notification_settings(user_id=recipient.id, changes={"push": False})

    send_sample_push(recipient)

    assert not Notification.objects.exists()


def test_bulk_query_count_is_independent_of_recipient_count(db):
    users = UserFactory.create_batch(20)

    assert count_queries(lambda: notify_all_users(users)) == count_queries(
        lambda: notify_all_users(users[:1])
    )


def test_bulk_delivery_reaches_every_batch(db, commit_transaction, mailoutbox, monkeypatch):
    monkeypatch.setattr("mithaq.notifications.tasks.DELIVERY_BATCH_SIZE", 2)
    users = UserFactory.create_batch(5)

    with commit_transaction():
        notify_all_users(users)

    assert [message.to for message in mailoutbox] == [[user.email] for user in users]


def test_cleanup_deletes_only_rows_past_retention(user):
    with time_machine.travel(timezone.now() - RETENTION_PERIOD - timedelta(days=1)):
        send_sample(user, contract_id="old")
    send_sample(user, contract_id="new")

    delete_expired_notifications()

    assert Notification.objects.get().payload["contract_id"] == "new"


def test_cleanup_deletes_push_only_row_once_delivered(recipient, commit_transaction):
    with commit_transaction():
        send_sample_push(recipient)
    send_sample_push(recipient)

    delete_expired_notifications()

    assert Notification.objects.get().push_state == "pending"


def test_erasure_removes_notifications_and_devices(recipient):
    send_sample(recipient)

    erase_notification_data(user_id=recipient.id)

    assert (recipient.notifications.count(), recipient.devices.count()) == (0, 0)
