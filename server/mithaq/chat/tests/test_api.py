from decimal import Decimal

import pytest

from mithaq.accounts.models import Block
from mithaq.chat.services import mark_messages_read
from mithaq.chat.tests.factories import create_chat, create_contract_event, create_message
from mithaq.contracts.tests.factories import ContractFactory
from mithaq.core.tests.support import count_queries, get_error
from mithaq.files.tests.factories import StoredFileFactory
from mithaq.ledger.models import EscrowAccount
from mithaq.proposals.tests.factories import ProposalFactory


def get_seqs(response):
    return [message["seq"] for message in response.json()["results"]]


def test_both_parties_open_the_same_chat(create_client, db):
    proposal = ProposalFactory()

    replies = [
        create_client(user).post("/chats", {"proposal_id": proposal.id}).json()
        for user in (proposal.freelancer, proposal.job.employer)
    ]

    assert replies[0]["id"] == replies[1]["id"]


def test_opened_chat_names_the_role_of_the_peer(create_client, db):
    proposal = ProposalFactory()

    replies = [
        create_client(user).post("/chats", {"proposal_id": proposal.id}).json()
        for user in (proposal.freelancer, proposal.job.employer)
    ]

    assert [reply["peer_role"] for reply in replies] == ["employer", "freelancer"]


def test_stranger_cannot_open_a_proposal_chat(create_client, chat, stranger):
    response = create_client(stranger).post("/chats", {"proposal_id": chat.proposal_id})

    assert response.status_code == 404


def test_blocked_user_cannot_start_a_chat(create_client, db):
    proposal = ProposalFactory()
    Block.objects.create(blocker=proposal.job.employer, blocked=proposal.freelancer)

    response = create_client(proposal.freelancer).post("/chats", {"proposal_id": proposal.id})

    assert get_error(response)["code"] == "user_blocked"


@pytest.mark.parametrize("path", ["", "/messages", "/files/{file_id}"])
def test_non_member_cannot_read(create_client, chat, employer, stranger, path):
    file = StoredFileFactory(owner=employer)
    create_message(chat, employer, file_id=file.id)

    response = create_client(stranger).get(f"/chats/{chat.id}{path.format(file_id=file.id)}")

    assert response.status_code == 404


def test_peer_downloads_an_attachment(create_client, chat, employer, freelancer):
    create_message(chat, employer, "", file_id=StoredFileFactory(owner=employer).id)
    client = create_client(freelancer)
    attachment = client.get(f"/chats/{chat.id}/messages").json()["results"][0]["attachment"]

    response = client.get(attachment["url"])

    assert response.getvalue() == b"%PDF-1.7"


def test_chat_does_not_serve_a_file_of_another_chat(create_client, chat, employer, freelancer):
    file = StoredFileFactory(owner=employer)
    create_message(create_chat(job=chat.proposal.job), employer, file_id=file.id)

    response = create_client(freelancer).get(f"/chats/{chat.id}/files/{file.id}")

    assert response.status_code == 404


def test_list_holds_chats_with_messages_newest_first(create_client, chat, employer):
    older_chat = create_chat(job=chat.proposal.job)
    create_chat(job=chat.proposal.job)
    create_message(older_chat, employer)
    create_message(chat, employer)

    results = create_client(employer).get("/chats").json()["results"]

    assert [result["id"] for result in results] == [str(chat.id), str(older_chat.id)]


def test_unread_total_sums_all_chats(create_client, chat, employer, freelancer):
    other_chat = create_chat(job=chat.proposal.job)
    create_message(chat, freelancer)
    create_message(chat, freelancer)
    create_message(other_chat, other_chat.proposal.freelancer)

    assert create_client(employer).get("/chats/unread").json() == {"unread_count": 3}


def test_detail_holds_the_peer_read_mark(create_client, chat, employer, freelancer):
    create_message(chat, employer)
    mark_messages_read(user_id=freelancer.id, chat_id=chat.id, seq=1)

    reply = create_client(employer).get(f"/chats/{chat.id}").json()

    assert (reply["read_seq"], reply["peer_read_seq"]) == (0, 1)


def test_detail_holds_the_contract_and_its_escrow(create_client, chat, employer):
    contract = ContractFactory(proposal=chat.proposal)
    EscrowAccount.objects.create(contract_id=contract.id, currency="SAR", balance=Decimal(300))
    create_contract_event(chat, contract_id=contract.id)

    reply = create_client(employer).get(f"/chats/{chat.id}").json()

    assert (reply["contract_id"], reply["escrow_amount"]) == (str(contract.id), "300.00")


def test_detail_reports_a_closed_chat(create_client, chat, employer, freelancer):
    Block.objects.create(blocker=employer, blocked=freelancer)

    assert create_client(freelancer).get(f"/chats/{chat.id}").json()["can_send"] is False


@pytest.mark.parametrize(
    ("query", "expected_seqs"),
    [
        ("", [4, 3, 2, 1]),
        ("after_seq=2", [4, 3]),
        ("before_seq=4&page_size=2", [3, 2]),
        (f"after_seq={10**30}", []),
    ],
)
def test_history_selects_a_sequence_range(create_client, chat, employer, query, expected_seqs):
    for _ in range(4):
        create_message(chat, employer)

    response = create_client(employer).get(f"/chats/{chat.id}/messages?{query}")

    assert get_seqs(response) == expected_seqs


@pytest.mark.parametrize(
    ("path", "expected_count"), [("/chats", 1), ("/chats/{chat_id}/messages", 2)]
)
def test_query_count_does_not_grow_with_page_size(
    create_client, chat, employer, path, expected_count
):
    for target_chat in (chat, chat, chat, create_chat(job=chat.proposal.job)):
        create_message(target_chat, employer, file_id=StoredFileFactory(owner=employer).id)
    client, url = create_client(employer), path.format(chat_id=chat.id)

    small_page_count = count_queries(lambda: client.get(url, {"page_size": 1}))
    large_page_count = count_queries(lambda: client.get(url, {"page_size": 20}))

    assert large_page_count == small_page_count == expected_count


def test_opening_an_existing_chat_takes_three_queries(create_client, chat, employer):
    body = {"proposal_id": chat.proposal_id}

    assert count_queries(lambda: create_client(employer).post("/chats", body)) == 3


def test_detail_names_the_role_of_the_peer(create_client, chat, employer, freelancer):
    replies = [
        create_client(user).get(f"/chats/{chat.id}").json() for user in (employer, freelancer)
    ]

    assert [reply["peer_role"] for reply in replies] == ["freelancer", "employer"]


def test_socket_path_refuses_plain_http(guest_client):
    assert guest_client.get("/socket").status_code == 426
