from datetime import timedelta

import pytest
from django.utils import timezone

from mithaq.contracts import notification_types
from mithaq.contracts.services.amendments import accept_amendment, propose_due_date
from mithaq.contracts.services.delivery import request_changes
from mithaq.contracts.tasks import send_overdue_notices, send_review_reminders
from mithaq.contracts.tests.builders import dispute_milestone, get_notified_users, submit_milestone
from mithaq.core.business_time import get_business_date
from mithaq.core.tests.support import get_error
from mithaq.files.tests.factories import StoredFileFactory


def post_submission(client, milestone, **body):
    return client.post(f"/milestones/{milestone.id}/submit", body)


def submit_file(milestone):
    """Submit one file and return its download path."""
    file = StoredFileFactory(owner=milestone.contract.freelancer)
    submit_milestone(milestone, file_ids=[file.id])
    return f"/submissions/{milestone.submissions.get().id}/files/{file.id}"


def test_submission_holds_note_links_and_files(milestone, contract, freelancer_client):
    file = StoredFileFactory(owner=contract.freelancer)

    response = post_submission(
        freelancer_client, milestone, note="تم", links=["https://example.com"], file_ids=[file.id]
    )

    [submission] = response.json()["milestones"][0]["submissions"]
    assert (submission["note"], submission["links"]) == ("تم", ["https://example.com"])
    assert [item["name"] for item in submission["files"]] == [file.name]


def test_submission_notifies_employer(milestone, contract):
    submit_milestone(milestone)

    assert get_notified_users(notification_types.WORK_SUBMITTED) == [contract.employer]


def test_unfunded_milestone_cannot_be_submitted(pending_milestone, freelancer_client):
    response = post_submission(freelancer_client, pending_milestone, note="تم")

    assert (response.status_code, get_error(response)["code"]) == (409, "action_not_allowed")


def test_empty_submission_is_refused(milestone, freelancer_client):
    response = post_submission(freelancer_client, milestone, note="  ")

    assert get_error(response)["code"] == "empty_submission"


def test_file_of_another_user_is_refused(milestone, freelancer_client):
    response = post_submission(freelancer_client, milestone, file_ids=[StoredFileFactory().id])

    assert response.status_code == 400
    assert not milestone.submissions.exists()


@pytest.mark.parametrize(
    ("link", "expected_url"),
    [
        ("example.com/logo", "https://example.com/logo"),
        (" \u200fHttps://example.com/A\u200e ", "https://example.com/A"),
        ("http://example.com/شعار-٢", "http://example.com/شعار-٢"),
    ],
)
def test_link_is_normalized(milestone, freelancer_client, link, expected_url):
    post_submission(freelancer_client, milestone, links=[link])

    assert milestone.submissions.get().links == [expected_url]


@pytest.mark.parametrize("link", ["javascript:alert(1)", "ftp://example.com/a", "رابط الملف"])
def test_link_that_is_not_a_web_address_is_refused(milestone, freelancer_client, link):
    response = post_submission(freelancer_client, milestone, links=[link])

    assert get_error(response)["code"] == "invalid_link"


def test_change_request_requires_reason(milestone, employer_client):
    submit_milestone(milestone)

    response = employer_client.post(f"/milestones/{milestone.id}/request-changes", {"reason": " "})

    assert (response.status_code, get_error(response)["attr"]) == (400, "reason")


def test_resubmission_keeps_earlier_submission_and_its_change_reason(milestone, employer_client):
    submit_milestone(milestone, note="الأولى")
    employer_client.post(f"/milestones/{milestone.id}/request-changes", {"reason": "كبّر الخط"})

    submit_milestone(milestone, note="الثانية")

    history = list(milestone.submissions.values_list("note", "change_reason"))
    assert history == [("الأولى", "كبّر الخط"), ("الثانية", "")]


def test_employer_downloads_submitted_file(milestone, employer_client):
    response = employer_client.get(submit_file(milestone))

    assert response.getvalue() == b"%PDF-1.7"


def test_stranger_cannot_download_submitted_file(milestone, stranger, create_client):
    assert create_client(stranger).get(submit_file(milestone)).status_code == 404


def test_agent_cannot_download_disputed_file_outside_the_case(milestone, agent, create_client):
    path = submit_file(milestone)

    dispute_milestone(milestone)

    assert create_client(agent).get(path).status_code == 404


@pytest.mark.parametrize(
    ("run_days", "expected_count"),
    [([6], 0), ([7], 1), ([7, 7, 12], 1), ([7, 13, 13], 2), ([13, 13], 1), ([15], 0)],
)
def test_employer_is_reminded_on_days_7_and_13(milestone, time_machine, run_days, expected_count):
    submit_milestone(milestone)

    for day in run_days:
        time_machine.move_to(milestone.submitted_at + timedelta(days=day, seconds=1))
        send_review_reminders()

    reminded_users = get_notified_users(notification_types.AUTO_RELEASE_REMINDER)
    assert reminded_users == [milestone.contract.employer] * expected_count


def test_resubmission_restarts_reminders(milestone, contract, time_machine):
    submit_milestone(milestone)
    time_machine.move_to(timezone.now() + timedelta(days=8))
    send_review_reminders()
    request_changes(user=contract.employer, milestone_id=milestone.id, reason="كبّر الخط")
    submit_milestone(milestone)

    time_machine.shift(timedelta(days=8))
    send_review_reminders()

    assert len(get_notified_users(notification_types.AUTO_RELEASE_REMINDER)) == 2


def test_overdue_milestone_notifies_each_party_once(contract, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=11))

    send_overdue_notices()
    send_overdue_notices()

    notified_users = get_notified_users(notification_types.MILESTONE_OVERDUE)
    assert sorted(user.id for user in notified_users) == sorted(contract.party_ids)


def test_milestone_is_not_overdue_on_its_due_date(milestone, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=10))

    send_overdue_notices()

    assert get_notified_users(notification_types.MILESTONE_OVERDUE) == []


def test_moved_due_date_can_become_overdue_again(milestone, contract, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=11))
    send_overdue_notices()
    amendment = propose_due_date(
        user=contract.freelancer, milestone_id=milestone.id, due_date=get_business_date()
    )
    accept_amendment(user=contract.employer, amendment_id=amendment.id)

    time_machine.shift(timedelta(days=1))
    send_overdue_notices()

    assert get_notified_users(notification_types.MILESTONE_OVERDUE).count(contract.employer) == 2
