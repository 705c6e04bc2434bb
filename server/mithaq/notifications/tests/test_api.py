from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from mithaq.accounts.services.sessions import end_all_sessions, start_session
from mithaq.core.tests.support import count_queries, get_error
from mithaq.notifications.devices import MAX_DEVICES_PER_USER
from mithaq.notifications.models import Device, Notification
from mithaq.notifications.tests.factories import DeviceFactory, send_sample


def list_results(client):
    return client.get("/notifications").json()["results"]


def get_unread_count(client):
    return client.get("/notifications/unread-count").json()["count"]


def test_list_shows_rendered_unread_notification(user_client, user):
    user.locale = "en"
    send_sample(user)

    [notification] = list_results(user_client)

    expected = {"title": "Logo", "body": "Funded: Logo", "link": "/contracts/1", "is_read": False}
    assert notification.items() >= expected.items()


def test_list_starts_with_newest(user_client, user):
    with time_machine.travel(timezone.now() - timedelta(hours=1)):
        send_sample(user, contract_id="old")
    send_sample(user, contract_id="new")

    assert [row["link"] for row in list_results(user_client)] == [
        "/contracts/new",
        "/contracts/old",
    ]


def test_list_hides_notifications_of_other_users(user_client, stranger):
    send_sample(stranger)

    assert list_results(user_client) == []


def test_list_hides_unregistered_type(user_client, user):
    Notification.objects.create(user=user, type="retired")

    assert list_results(user_client) == []


def test_list_query_count_is_independent_of_page_size(user_client, user):
    for _ in range(10):
        send_sample(user)

    small_page_count = count_queries(lambda: user_client.get("/notifications?page_size=1"))
    large_page_count = count_queries(lambda: user_client.get("/notifications?page_size=10"))

    assert small_page_count == large_page_count


def test_marking_one_read_lowers_unread_count(user_client, user):
    send_sample(user)
    send_sample(user)

    user_client.post(f"/notifications/{list_results(user_client)[0]['id']}/read")

    assert get_unread_count(user_client) == 1
    assert [row["is_read"] for row in list_results(user_client)] == [True, False]


def test_stranger_cannot_mark_read(user_client, stranger):
    send_sample(stranger)

    response = user_client.post(f"/notifications/{Notification.objects.get().id}/read")

    assert response.status_code == 404


def test_marking_all_read_affects_only_caller(user_client, create_client, user, stranger):
    for recipient in (user, user, stranger):
        send_sample(recipient)

    user_client.post("/notifications/read-all")

    assert (get_unread_count(user_client), get_unread_count(create_client(stranger))) == (0, 1)


def test_settings_default_to_every_channel(user_client):
    expected = {"push": True, "email": True, "in_app": True}

    assert user_client.get("/notification-settings").json() == expected


def test_settings_patch_keeps_other_channels(user_client):
    user_client.patch("/notification-settings", {"email": False})
    user_client.patch("/notification-settings", {"push": False})

    expected = {"push": False, "email": False, "in_app": True}
    assert user_client.get("/notification-settings").json() == expected


def test_token_moves_to_the_last_user_who_registers_it(user_client, user):
    device = DeviceFactory()

    user_client.post("/devices", {"token": device.token, "platform": "ios"})

    assert Device.objects.get().user == user


def test_least_recent_device_is_dropped_past_limit(user_client, user):
    oldest, *_ = DeviceFactory.create_batch(MAX_DEVICES_PER_USER, user=user)

    user_client.post("/devices", {"token": "newest", "platform": "ios"})

    assert Device.objects.count() == MAX_DEVICES_PER_USER
    assert not Device.objects.filter(id=oldest.id).exists()


@pytest.mark.parametrize("token", ["", "a b", "رمز", "a" * 1025])
def test_malformed_token_is_refused(user_client, token):
    assert (
        get_error(user_client.post("/devices", {"token": token, "platform": "ios"}))["attr"]
        == "token"
    )


def test_guest_cannot_register_device(guest_client):
    assert guest_client.post("/devices", {"token": "a", "platform": "ios"}).status_code == 401


def test_device_is_removed_when_its_session_ends(guest_client, user):
    headers = {"Authorization": f"Bearer {start_session(user=user).access}"}
    response = guest_client.post("/devices", {"token": "a", "platform": "ios"}, headers=headers)

    end_all_sessions(user=user)

    assert (response.status_code, Device.objects.count()) == (204, 0)


def test_token_unregisters_without_session(guest_client):
    device, other_device = DeviceFactory.create_batch(2)

    guest_client.post("/devices/unregister", {"token": device.token})

    assert Device.objects.get() == other_device


def test_email_link_page_opens_route_in_app(guest_client):
    assert 'href="mithaq://contracts/1"' in guest_client.get("/open/contracts/1").text
