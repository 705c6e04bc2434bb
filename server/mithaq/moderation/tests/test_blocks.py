from uuid import uuid4

import pytest

from mithaq.accounts.tests.factories import UserFactory
from mithaq.chat.tests.factories import create_chat
from mithaq.core.tests.support import count_queries
from mithaq.escrow.tests.builders import create_funded_contract

pytestmark = pytest.mark.django_db


def list_blocked_ids(client):
    return [block["user"]["id"] for block in client.get("/blocks").json()["results"]]


def test_repeated_block_is_listed_once(user_client, stranger):
    user_client.put(f"/blocks/{stranger.id}")
    user_client.put(f"/blocks/{stranger.id}")

    assert list_blocked_ids(user_client) == [str(stranger.id)]


def test_unblock_empties_the_list(user_client, stranger):
    user_client.put(f"/blocks/{stranger.id}")

    user_client.delete(f"/blocks/{stranger.id}")

    assert list_blocked_ids(user_client) == []


def test_blocked_user_cannot_read_the_block(user_client, create_client, user, stranger):
    user_client.put(f"/blocks/{stranger.id}")

    assert create_client(stranger).get(f"/blocks/{user.id}").json()["is_blocked"] is False


def test_unknown_user_cannot_be_blocked(user_client):
    assert user_client.put(f"/blocks/{uuid4()}").status_code == 404


def test_block_closes_chat(create_client):
    chat = create_chat()
    client = create_client(chat.proposal.freelancer)

    client.put(f"/blocks/{chat.proposal.job.employer_id}")

    assert client.get(f"/chats/{chat.id}").json()["can_send"] is False


def test_chat_of_running_contract_stays_open(create_client):
    contract = create_funded_contract()
    client = create_client(contract.employer)

    state = client.put(f"/blocks/{contract.freelancer_id}").json()

    assert state == {"is_blocked": True, "has_running_contract": True}
    assert client.get("/chats").json()["results"][0]["can_send"] is True


def test_list_query_count_is_constant(user_client):
    for other_user in UserFactory.create_batch(3):
        user_client.put(f"/blocks/{other_user.id}")

    single_count = count_queries(lambda: user_client.get("/blocks?page_size=1"))

    assert count_queries(lambda: user_client.get("/blocks?page_size=3")) == single_count
