from datetime import timedelta
from decimal import Decimal
from unittest.mock import Mock

import pytest
import time_machine
from celery import current_app
from django.core import mail
from django.utils import timezone

from dev.models import SentMessage
from mithaq.accounts.services.blocks import block_user
from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.tests.support import count_queries, run_concurrently
from mithaq.discovery.services import save_search, set_search_alerts
from mithaq.discovery.tasks import send_due_job_alerts
from mithaq.jobs.filters import JobFilters, build_job_condition
from mithaq.jobs.models import Job
from mithaq.jobs.tests.factories import CategoryFactory, JobFactory
from mithaq.notifications import tasks as notification_tasks
from mithaq.notifications.models import Device, Notification
from mithaq.notifications.tests.factories import DeviceFactory

pytestmark = pytest.mark.django_db


def subscribe_user(user, **filters):
    return save_search(user=user, filters=JobFilters(**filters))


def list_alerted_user_ids():
    return list(Notification.objects.values_list("user_id", flat=True))


@pytest.fixture
def deliver_alerts(django_capture_on_commit_callbacks):
    def run_task():
        with django_capture_on_commit_callbacks(execute=True):
            send_due_job_alerts()

    return run_task


@pytest.mark.parametrize(
    ("filters", "is_match"),
    [
        ({}, True),
        ({"search": "الهويّة البصرية"}, True),
        ({"search": "هوية برمجة"}, False),
        ({"search": "' | !:*"}, True),
        ({"budget_type": "fixed"}, True),
        ({"budget_type": "hourly"}, False),
        ({"currency": "EGP"}, False),
        ({"currency": "SAR", "budget_min": Decimal(800)}, True),
        ({"currency": "SAR", "budget_min": Decimal("800.01")}, False),
        ({"currency": "SAR", "budget_max": Decimal(500)}, True),
        ({"currency": "SAR", "budget_max": Decimal("499.99")}, False),
        ({"search": "مقهى", "budget_type": "hourly"}, False),
        ({"posted_within_days": 1}, True),
    ],
)
def test_alert_agrees_with_the_feed(user, filters, is_match):
    subscribe_user(user, **filters)
    JobFactory()

    send_due_job_alerts()

    assert Notification.objects.exists() == is_match
    assert Job.objects.filter(build_job_condition(JobFilters(**filters))).exists() == is_match


def test_category_selects_the_recipients(user, stranger):
    subscribe_user(user, category_id=CategoryFactory().id)
    subscribe_user(stranger, category_id=CategoryFactory(slug="writing").id)
    JobFactory()

    send_due_job_alerts()

    assert list_alerted_user_ids() == [user.id]


def test_user_with_several_matching_searches_gets_one_alert(user):
    subscribe_user(user, search="هوية")
    subscribe_user(user, search="مقهى")
    JobFactory()

    send_due_job_alerts()

    assert list_alerted_user_ids() == [user.id]


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_send_one_alert(user):
    subscribe_user(user)
    JobFactory()

    run_concurrently(send_due_job_alerts, send_due_job_alerts)

    assert list_alerted_user_ids() == [user.id]


def test_employer_gets_no_alert_for_an_own_job(user):
    subscribe_user(user)
    JobFactory(employer=user)

    send_due_job_alerts()

    assert list_alerted_user_ids() == []


@pytest.mark.parametrize("roles", [("blocker", "blocked"), ("blocked", "blocker")])
def test_block_in_either_direction_prevents_the_alert(user, stranger, roles):
    subscribe_user(user)
    block_user(**dict(zip(roles, (user, stranger), strict=True)))
    JobFactory(employer=stranger)

    send_due_job_alerts()

    assert list_alerted_user_ids() == []


def test_muted_search_sends_no_alert(user):
    set_search_alerts(user=user, search_id=subscribe_user(user).id, sends_alerts=False)
    JobFactory()

    send_due_job_alerts()

    assert list_alerted_user_ids() == []


@pytest.mark.parametrize("status", ["draft", "closed", "filled"])
def test_job_that_is_not_open_sends_no_alert(user, status):
    subscribe_user(user)
    JobFactory(status=status)

    send_due_job_alerts()

    assert list_alerted_user_ids() == []


def test_job_published_before_the_search_sends_no_alert(user):
    JobFactory()
    subscribe_user(user)

    send_due_job_alerts()

    assert list_alerted_user_ids() == []


@pytest.mark.parametrize(("day_count", "alert_count"), [(2, 1), (4, 0)])
def test_outage_delays_an_alert_until_the_job_is_too_old(user, day_count, alert_count):
    subscribe_user(user)
    JobFactory()

    with time_machine.travel(timezone.now() + timedelta(days=day_count)):
        send_due_job_alerts()

    assert Notification.objects.count() == alert_count


def test_alert_goes_by_push_and_in_app_but_not_by_email(user, deliver_alerts):
    DeviceFactory(user=user)
    subscribe_user(user)
    job = JobFactory()

    deliver_alerts()

    assert SentMessage.objects.get(channel="push").data["link"] == f"/jobs/{job.id}"
    assert Notification.objects.get().is_in_app
    assert Notification.objects.get().email_state == "skipped"
    assert mail.outbox == []


def test_push_that_the_broker_refused_is_sent_by_the_bulk_sweep(user, deliver_alerts, monkeypatch):
    enqueue = Mock(side_effect=ConnectionError)
    monkeypatch.setattr(notification_tasks.deliver_bulk_notifications, "delay", enqueue)
    DeviceFactory(user=user)
    subscribe_user(user)
    JobFactory()
    deliver_alerts()

    notification_tasks.deliver_due_bulk_notifications()

    assert enqueue.called
    assert SentMessage.objects.filter(channel="push").count() == 1


def test_default_sweep_leaves_alerts_to_the_bulk_worker(user):
    subscribe_user(user)
    JobFactory()
    send_due_job_alerts()

    notification_tasks.deliver_due_notifications()

    assert Notification.objects.get().attempt_count == 0


def test_only_the_failed_push_of_a_batch_is_retried(user, stranger, deliver_alerts):
    DeviceFactory(user=user, token="unavailable")
    DeviceFactory(user=stranger)
    subscribe_user(user)
    subscribe_user(stranger)
    JobFactory()
    deliver_alerts()
    Device.objects.filter(user=user).update(token="recovered")

    with time_machine.travel(timezone.now() + timedelta(minutes=2)):
        notification_tasks.deliver_due_bulk_notifications()

    recipients = SentMessage.objects.values_list("recipient", flat=True)
    assert sorted(recipients) == sorted([user.email, stranger.email])


def test_query_count_does_not_grow_with_the_recipients(deliver_alerts):
    query_counts = []
    for user_count in (1, 10):
        for user in UserFactory.create_batch(user_count):
            subscribe_user(user)
        JobFactory()
        query_counts.append(count_queries(deliver_alerts))

    assert query_counts[0] == query_counts[1]


@pytest.mark.parametrize(
    ("task", "expected_queue"),
    [
        (send_due_job_alerts, "bulk"),
        (notification_tasks.deliver_bulk_notifications, "bulk"),
        (notification_tasks.deliver_due_bulk_notifications, "bulk"),
        (notification_tasks.deliver_notifications, "celery"),
    ],
)
def test_alerts_have_a_queue_of_their_own(task, expected_queue):
    assert current_app.amqp.router.route({}, task.name)["queue"].name == expected_queue
