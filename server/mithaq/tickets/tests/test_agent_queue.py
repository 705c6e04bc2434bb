from functools import partial

import pytest

from mithaq.audit.models import Case
from mithaq.audit.services import unclaim_case
from mithaq.core.tests.support import get_error, run_concurrently
from mithaq.files.models import StoredFile
from mithaq.files.tests.factories import StoredFileFactory
from mithaq.notifications.models import Notification
from mithaq.tickets.services import answer_ticket, close_ticket, erase_ticket_data, reply_to_ticket

ANSWER = {"outcome": "answered", "message_count": 1, "body": "حوّلنا المبلغ اليوم."}


def get_path(case):
    return f"/agent/cases/{case.id}/ticket"


def post_answer(client, case, **fields):
    return client.post(get_path(case), {**ANSWER, **fields})


def get_file_url(client, path):
    return client.get(path).json()["messages"][-1]["attachments"][0]["url"]


def test_queue_does_not_show_the_subject(agent_client, ticket):
    response = agent_client.get("/agent/cases", {"queue": "ticket"})

    assert len(response.json()["results"]) == 1
    assert ticket.subject not in response.content.decode()


def test_thread_requires_the_claim(agent_client, ticket):
    assert get_error(agent_client.get(get_path(Case.objects.get())))["code"] == "case_not_claimed"


def test_user_cannot_call_the_agent_route(user_client, case):
    assert post_answer(user_client, case).status_code == 403


def test_file_access_ends_with_the_claim(agent, agent_client, case):
    url = get_file_url(agent_client, get_path(case))
    assert agent_client.get(url).getvalue() == b"%PDF-1.7"

    unclaim_case(agent=agent, case_id=case.id)

    assert agent_client.get(url).status_code == 403


def test_file_download_is_audited(agent, agent_client, case):
    url = get_file_url(agent_client, get_path(case))
    views = case.records.filter(actor=agent, action="viewed")
    view_count = views.count()

    agent_client.get(url)

    assert views.count() == view_count + 1


def test_case_file_forbids_caching(agent_client, case):
    response = agent_client.get(get_file_url(agent_client, get_path(case)))

    assert response.status_code == 200
    assert "no-store" in response["Cache-Control"]


def test_case_serves_no_file_from_outside_its_ticket(user, agent_client, case):
    file = StoredFileFactory(owner=user)

    assert agent_client.get(f"{get_path(case)}/files/{file.id}").status_code == 404


@pytest.mark.parametrize(
    ("fields", "expected_status", "expected_message_count"),
    [
        ({}, "answered", 2),
        ({"outcome": "closed"}, "closed", 2),
        ({"outcome": "closed", "body": ""}, "closed", 1),
    ],
)
def test_answer_updates_the_ticket(
    agent_client, ticket, case, fields, expected_status, expected_message_count
):
    post_answer(agent_client, case, **fields)

    ticket.refresh_from_db()
    assert (ticket.status, ticket.messages.count()) == (expected_status, expected_message_count)


@pytest.mark.parametrize(
    ("fields", "expected_type"),
    [
        ({}, "ticket_answered"),
        ({"outcome": "closed"}, "ticket_answered"),
        ({"outcome": "closed", "body": ""}, "ticket_closed"),
    ],
)
def test_answer_notifies_the_user(user, agent_client, case, fields, expected_type):
    post_answer(agent_client, case, **fields)

    assert Notification.objects.get(user=user).type == expected_type


def test_answer_requires_a_body(agent_client, case):
    assert get_error(post_answer(agent_client, case, body=" "))["attr"] == "body"


def test_user_downloads_the_agents_file(agent, agent_client, user_client, ticket, case):
    post_answer(agent_client, case, file_ids=[StoredFileFactory(owner=agent).id])

    url = get_file_url(user_client, f"/tickets/{ticket.id}")

    assert user_client.get(url).getvalue() == b"%PDF-1.7"


def test_view_and_answer_are_audited(agent_client, case):
    agent_client.get(get_path(case))

    history = post_answer(agent_client, case).json()["history"]

    assert [record["action"] for record in history] == ["decided", "viewed", "claimed"]


def test_answer_ends_the_agents_access(agent_client, case):
    post_answer(agent_client, case)

    assert get_error(agent_client.get(get_path(case)))["code"] == "case_closed"


def test_unread_message_blocks_the_answer(agent_client, ticket, case):
    reply_to_ticket(ticket_id=ticket.id, body="وصل نصف المبلغ فقط.")

    assert get_error(post_answer(agent_client, case))["code"] == "ticket_changed"


def test_answer_with_the_current_message_count_is_accepted(agent_client, ticket, case):
    reply_to_ticket(ticket_id=ticket.id, body="وصل نصف المبلغ فقط.")

    assert post_answer(agent_client, case, message_count=2).status_code == 200


def test_ticket_closed_by_its_user_takes_no_answer(agent_client, ticket, case):
    close_ticket(ticket_id=ticket.id)

    assert get_error(post_answer(agent_client, case))["code"] == "case_closed"


def test_erasure_deletes_the_agents_file(user, agent, agent_client, case):
    post_answer(agent_client, case, file_ids=[StoredFileFactory(owner=agent).id])

    erase_ticket_data(user_id=user.id)

    assert not StoredFile.objects.filter(owner=agent).exists()


@pytest.mark.django_db(transaction=True)
def test_reply_racing_an_answer_stays_in_the_queue(agent, ticket, case):
    run_concurrently(
        partial(answer_ticket, agent=agent, case_id=case.id, **ANSWER),
        partial(reply_to_ticket, ticket_id=ticket.id, body="تذكير"),
    )

    ticket.refresh_from_db()
    assert (ticket.status, ticket.messages.last().body) == ("open", "تذكير")
    assert Case.objects.filter(closed_at=None).count() == 1
