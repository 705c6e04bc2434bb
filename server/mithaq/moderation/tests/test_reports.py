from functools import partial
from uuid import uuid4

import pytest

from mithaq.accounts.tests.factories import UserFactory
from mithaq.audit.models import Case
from mithaq.chat.tests.factories import create_chat, create_contract_event
from mithaq.core.tests.support import get_error, run_concurrently
from mithaq.jobs.tests.factories import JobFactory
from mithaq.moderation.models import Report, ReportedItem
from mithaq.moderation.services.erasure import erase_moderation_data
from mithaq.moderation.tests.builders import (
    create_freelancer_message,
    create_report,
    create_sanction,
    decide_item,
)
from mithaq.notifications.models import Notification
from mithaq.profiles.services.avatars import remove_avatar, set_avatar
from mithaq.profiles.services.profile import update_profile
from mithaq.profiles.tests.factories import create_freelancer, upload_image
from mithaq.reviews.tests.builders import (
    create_completed_contract,
    create_visible_review,
    rate_freelancer,
)

pytestmark = pytest.mark.django_db


def post_report(client, kind, object_id, **fields):
    body = {"kind": kind, "object_id": str(object_id), "reason": "fraud", **fields}
    return client.post("/reports", body)


@pytest.mark.parametrize(
    ("kind", "create_content"),
    [("job", JobFactory), ("profile", create_freelancer), ("review", create_visible_review)],
)
def test_report_of_public_content_opens_case(user_client, kind, create_content):
    response = post_report(user_client, kind, create_content().id)

    assert response.status_code == 204
    assert Case.objects.get(queue="report").subject_id == ReportedItem.objects.get().id


def test_recipient_can_report_message(create_client):
    message, recipient = create_freelancer_message()

    post_report(create_client(recipient), "message", message.id)

    assert Report.objects.get().text == message.text


def test_stranger_cannot_report_message(user_client):
    message, _ = create_freelancer_message()

    assert post_report(user_client, "message", message.id).status_code == 404


def test_contract_event_cannot_be_reported(create_client):
    chat = create_chat()
    create_contract_event(chat)
    client = create_client(chat.proposal.freelancer)

    assert post_report(client, "message", chat.messages.get().id).status_code == 404


def test_draft_job_cannot_be_reported(user_client):
    assert post_report(user_client, "job", JobFactory(status="draft").id).status_code == 404


def test_hidden_review_cannot_be_reported(create_client):
    review = rate_freelancer(create_completed_contract())

    assert post_report(create_client(review.target), "review", review.id).status_code == 404


def test_own_content_cannot_be_reported(user_client, user):
    assert get_error(post_report(user_client, "profile", user.id))["code"] == "self_report"


def test_guest_cannot_report(guest_client):
    assert post_report(guest_client, "job", JobFactory().id).status_code == 401


@pytest.mark.parametrize(("field", "value"), [("reason", "boring"), ("note", "x" * 501)])
def test_invalid_field_is_named(user_client, field, value):
    assert get_error(post_report(user_client, "job", uuid4(), **{field: value}))["attr"] == field


def test_reports_are_rate_limited(user_client):
    job = JobFactory()

    statuses = [
        post_report(user_client, "job", job.id, note=str(index)).status_code for index in range(11)
    ]

    assert statuses == [204] * 10 + [429]


def test_repeated_report_is_stored_once(user_client):
    job = JobFactory()

    post_report(user_client, "job", job.id)
    post_report(user_client, "job", job.id)

    assert Report.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_reports_share_one_case():
    submit = partial(create_report, "profile", create_freelancer())

    run_concurrently(*(partial(submit, UserFactory()) for _ in range(3)))

    assert (Report.objects.count(), len(Case.objects.get().other_party_ids)) == (3, 3)


def test_report_after_dismissal_opens_new_case():
    job = JobFactory()
    decide_item(create_report("job", job).item, "dismissed")

    create_report("job", job)

    assert Case.objects.filter(closed_at=None).count() == 1


def test_snapshot_survives_edit():
    freelancer = create_freelancer(headline="عنوان مخالف")
    report = create_report("profile", freelancer)

    update_profile(user=freelancer, headline="عنوان سليم")

    report.refresh_from_db()
    assert report.text == "عنوان مخالف"


def test_reported_photo_survives_its_removal():
    freelancer = create_freelancer()
    set_avatar(user=freelancer, file_id=upload_image(freelancer).id)
    report = create_report("profile", freelancer)

    remove_avatar(user=freelancer)

    assert report.files.count() == 1


def test_owner_is_not_notified_of_report():
    create_report("job", JobFactory())

    assert not Notification.objects.exists()


def test_erasure_deletes_copies_of_the_users_content():
    freelancer = create_freelancer()
    create_sanction("profile", freelancer)
    create_report("profile", freelancer)

    erase_moderation_data(user_id=freelancer.id)

    assert not Report.objects.exists()
    assert not Case.objects.filter(closed_at=None).exists()


def test_erasure_keeps_the_users_reports_without_notes(user):
    create_report("job", JobFactory(), user, note="رقمي 0500000000")

    erase_moderation_data(user_id=user.id)

    assert Report.objects.get().note == ""
