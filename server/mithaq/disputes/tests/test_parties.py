from datetime import timedelta

import pytest

from mithaq.audit.models import Case
from mithaq.contracts.tests.builders import get_notified_users
from mithaq.core.tests.support import count_queries, get_error
from mithaq.disputes import notification_types
from mithaq.disputes.tasks import send_reply_reminders
from mithaq.disputes.tests.builders import (
    OPENING,
    create_dispute,
    reply_to_dispute,
    upload_file,
)
from mithaq.escrow.services.release import approve_milestone


def post_dispute(client, milestone, **fields):
    return client.post(f"/milestones/{milestone.id}/dispute", {**OPENING, **fields})


def post_statement(client, dispute, **fields):
    return client.post(f"/disputes/{dispute.id}/messages", {"text": "هذا ردّي.", **fields})


def test_terms_state_the_amount_and_the_reply_period(milestone, freelancer_client):
    terms = freelancer_client.get(f"/milestones/{milestone.id}/dispute").json()

    assert (terms["amount"], terms["reply_days"], terms["can_open"]) == ("300.00", 5, True)


@pytest.mark.parametrize("role", ["employer", "freelancer"])
def test_either_party_freezes_the_milestone(milestone, create_client, role):
    response = post_dispute(create_client(getattr(milestone.contract, role)), milestone)

    milestone.refresh_from_db()
    assert response.status_code == 201
    assert str(milestone.dispute_id) == response.json()["id"]
    assert milestone.contract.status == "disputed"


def test_opening_notifies_the_respondent(dispute):
    assert get_notified_users(notification_types.DISPUTE_OPENED) == [dispute.contract.freelancer]


def test_opening_queues_a_case_that_names_both_parties(dispute):
    case = Case.objects.get(queue="dispute", subject_id=dispute.id)

    assert [case.requester_id, case.counterparty_id] == dispute.contract.party_ids


def test_second_dispute_of_a_milestone_is_refused(dispute, milestone, freelancer_client):
    assert post_dispute(freelancer_client, milestone).status_code == 409


def test_unfunded_milestone_is_refused(milestone, employer_client):
    pending_milestone = milestone.contract.milestones.get(seq=2)

    assert post_dispute(employer_client, pending_milestone).status_code == 409


def test_released_milestone_is_refused(milestone, employer_client):
    approve_milestone(user=milestone.contract.employer, milestone_id=milestone.id)

    assert post_dispute(employer_client, milestone).status_code == 409


@pytest.mark.parametrize(
    "fields", [{"reason": "price"}, {"description": "  "}, {"description": "ن" * 3001}]
)
def test_invalid_opening_names_its_field(milestone, employer_client, fields):
    response = post_dispute(employer_client, milestone, **fields)

    assert [get_error(response)["attr"]] == list(fields)


def test_foreign_evidence_leaves_the_milestone_unfrozen(milestone, employer_client, stranger):
    response = post_dispute(employer_client, milestone, file_ids=[upload_file(stranger).id])

    milestone.refresh_from_db()
    assert (response.status_code, milestone.is_frozen) == (400, False)


def test_respondent_downloads_the_evidence(milestone, freelancer_client):
    dispute = create_dispute(milestone, file_ids=[upload_file(milestone.contract.employer).id])
    [message] = freelancer_client.get(f"/disputes/{dispute.id}").json()["messages"]

    response = freelancer_client.get(message["files"][0]["url"])

    assert response.getvalue() == b"evidence"


@pytest.mark.parametrize("viewer", ["stranger", "agent"])
def test_non_party_gets_404(milestone, create_client, request, viewer):
    client = create_client(request.getfixturevalue(viewer))
    file = upload_file(milestone.contract.employer)
    dispute = create_dispute(milestone, file_ids=[file.id])

    responses = [
        client.get(f"/milestones/{milestone.id}/dispute"),
        post_dispute(client, milestone),
        client.get(f"/disputes/{dispute.id}"),
        client.get(f"/disputes/{dispute.id}/files/{file.id}"),
        post_statement(client, dispute),
    ]

    assert {response.status_code for response in responses} == {404}


def test_reply_moves_the_dispute_to_review(dispute, freelancer_client):
    reply = post_statement(freelancer_client, dispute).json()

    assert reply["status"] == "in_review"
    assert [message["author_role"] for message in reply["messages"]] == ["employer", "freelancer"]


def test_statement_of_the_opener_is_not_a_reply(dispute, employer_client):
    assert post_statement(employer_client, dispute).json()["status"] == "open"


def test_statement_notifies_the_other_party(dispute):
    reply_to_dispute(dispute)

    assert get_notified_users(notification_types.DISPUTE_STATEMENT_ADDED) == [dispute.opened_by]


def test_late_reply_is_accepted_before_the_ruling(dispute, freelancer_client, time_machine):
    time_machine.move_to(dispute.reply_due_at + timedelta(days=1))

    assert post_statement(freelancer_client, dispute).json()["replied_at"] is not None


def test_statement_over_the_limit_is_refused(dispute, employer_client, settings):
    settings.MAX_DISPUTE_MESSAGES_PER_AUTHOR = 1

    assert get_error(post_statement(employer_client, dispute))["code"] == "dispute_message_limit"


def test_query_count_does_not_grow_with_messages(dispute, employer_client):
    expected_count = count_queries(lambda: employer_client.get(f"/disputes/{dispute.id}"))
    for _ in range(3):
        reply_to_dispute(dispute)

    assert count_queries(lambda: employer_client.get(f"/disputes/{dispute.id}")) == expected_count


@pytest.mark.parametrize(
    ("run_days", "expected_count"), [([3.9], 0), ([4.1], 1), ([4.1, 4.5], 1), ([6], 0)]
)
def test_respondent_is_reminded_once_on_the_last_day(
    dispute, time_machine, run_days, expected_count
):
    for day in run_days:
        time_machine.move_to(dispute.created_at + timedelta(days=day))
        send_reply_reminders()

    notified_users = get_notified_users(notification_types.DISPUTE_REPLY_REMINDER)
    assert notified_users == [dispute.respondent] * expected_count


def test_reply_cancels_the_reminder(dispute, time_machine):
    reply_to_dispute(dispute)
    time_machine.move_to(dispute.reply_due_at - timedelta(hours=1))

    send_reply_reminders()

    assert get_notified_users(notification_types.DISPUTE_REPLY_REMINDER) == []


@pytest.mark.parametrize(("has_replied", "expected_count"), [(False, 1), (True, 0)])
def test_home_lists_an_unanswered_dispute(dispute, freelancer_client, has_replied, expected_count):
    if has_replied:
        reply_to_dispute(dispute)

    response = freelancer_client.get("/dashboard", {"role": "freelancer"})

    links = [item["link"] for item in response.json()["waiting_items"]]
    assert links.count(f"/disputes/{dispute.id}") == expected_count
