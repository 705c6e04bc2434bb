import pytest

from mithaq.accounts.services.standing import suspend_user
from mithaq.audit.models import Case
from mithaq.core.tests.support import count_queries, create_idempotency_header, get_error
from mithaq.files.tests.factories import StoredFileFactory
from mithaq.tickets.models import Ticket
from mithaq.tickets.services import close_ticket, erase_ticket_data, open_ticket, reply_to_ticket


def post_ticket(client, headers=None, **fields):
    body = {"subject": "سؤال عن الدفع", "body": "رُفضت بطاقتي.", **fields}
    return client.post("/tickets", body, headers=headers or create_idempotency_header())


def post_reply(client, ticket, headers=None):
    headers = headers or create_idempotency_header()
    return client.post(f"/tickets/{ticket.id}/replies", {"body": "هل من جديد؟"}, headers=headers)


def count_open_cases():
    return Case.objects.filter(queue="ticket", closed_at=None).count()


def test_new_ticket_is_queued(user_client):
    ticket = post_ticket(user_client).json()

    assert (ticket["status"], ticket["messages"][0]["body"]) == ("open", "رُفضت بطاقتي.")
    assert count_open_cases() == 1


def test_suspended_user_opens_a_ticket(user, user_client):
    suspend_user(user=user, reason="مخالفة الشروط")

    assert post_ticket(user_client).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [("subject", " "), ("subject", "ن" * 121), ("body", ""), ("body", "ن" * 4001)],
    ids=["blank subject", "long subject", "blank body", "long body"],
)
def test_invalid_input_names_its_field(user_client, field, value):
    assert get_error(post_ticket(user_client, **{field: value}))["attr"] == field


def test_another_users_file_is_refused(user_client):
    response = post_ticket(user_client, file_ids=[StoredFileFactory().id])

    assert response.status_code == 400
    assert not Ticket.objects.exists()


def test_retried_request_opens_one_ticket(user_client):
    headers = create_idempotency_header()

    post_ticket(user_client, headers)
    post_ticket(user_client, headers)

    assert Ticket.objects.count() == 1


def test_retried_reply_adds_one_message(user_client, ticket):
    headers = create_idempotency_header()

    post_reply(user_client, ticket, headers)
    post_reply(user_client, ticket, headers)

    assert ticket.messages.count() == 2


def test_daily_limit_is_named(user_client, ticket, settings):
    settings.MAX_TICKETS_PER_DAY = 1

    error = get_error(post_ticket(user_client))

    assert (error["code"], error["params"]) == ("daily_ticket_limit", {"limit": 1})


def test_ticket_at_message_limit_refuses_a_reply(user_client, ticket, settings):
    settings.MAX_MESSAGES_PER_TICKET = 1

    assert get_error(post_reply(user_client, ticket))["code"] == "ticket_message_limit"


def test_further_message_keeps_the_queue_position(user_client, ticket):
    case = Case.objects.get()

    post_reply(user_client, ticket)

    assert Case.objects.get(closed_at=None) == case


def test_closing_leaves_the_queue(user_client, ticket):
    closed_ticket = user_client.post(f"/tickets/{ticket.id}/close").json()

    assert (closed_ticket["status"], closed_ticket["allowed_actions"]) == ("closed", ["reply"])
    assert count_open_cases() == 0


def test_reply_reopens_a_closed_ticket(user_client, ticket):
    close_ticket(ticket_id=ticket.id)

    assert post_reply(user_client, ticket).json()["status"] == "open"
    assert count_open_cases() == 1


def test_list_holds_own_tickets_by_latest_activity(user, stranger, user_client, ticket):
    newer_ticket = open_ticket(user_id=user.id, subject="سؤال", body="سؤال")
    open_ticket(user_id=stranger.id, subject="سؤال", body="سؤال")
    reply_to_ticket(ticket_id=ticket.id, body="تذكير")

    results = user_client.get("/tickets").json()["results"]

    assert [result["id"] for result in results] == [str(ticket.id), str(newer_ticket.id)]


@pytest.mark.parametrize("path_template", ["/tickets", "/tickets/{id}"])
def test_query_count_does_not_grow_with_rows(user, user_client, ticket, path_template):
    path = path_template.format(id=ticket.id)
    expected = count_queries(lambda: user_client.get(path))
    open_ticket(user_id=user.id, subject="سؤال", body="سؤال")
    reply_to_ticket(ticket_id=ticket.id, body="تذكير")

    assert count_queries(lambda: user_client.get(path)) == expected


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("get", ""), ("post", "/replies"), ("post", "/close"), ("get", "/files/{file_id}")],
)
def test_user_routes_are_404_even_for_an_agent(agent_client, ticket, method, suffix):
    file_id = ticket.messages.get().files.get().id

    path = f"/tickets/{ticket.id}{suffix.format(file_id=file_id)}"

    assert getattr(agent_client, method)(path).status_code == 404


def test_erasure_deletes_tickets_and_leaves_the_queue(user, ticket):
    erase_ticket_data(user_id=user.id)

    assert (Ticket.objects.count(), count_open_cases()) == (0, 0)
