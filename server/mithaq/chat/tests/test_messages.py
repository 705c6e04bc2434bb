from decimal import Decimal
from functools import partial
from uuid import uuid4

import pytest
from django.http import Http404
from django.utils import timezone

from mithaq.accounts.models import Block
from mithaq.chat.errors import ChatClosedError, EmptyMessageError
from mithaq.chat.models import ContractEventKind
from mithaq.chat.services import mark_messages_read
from mithaq.chat.tests.factories import create_contract_event, create_message
from mithaq.core.tests.support import run_concurrently
from mithaq.files.errors import UnknownFileError
from mithaq.files.tests.factories import StoredFileFactory


def block_freelancer(employer, freelancer):
    Block.objects.create(blocker=employer, blocked=freelancer)


def block_employer(employer, freelancer):
    Block.objects.create(blocker=freelancer, blocked=employer)


def suspend_employer(employer, freelancer):
    employer.suspended_at = timezone.now()
    employer.save()


each_restriction = pytest.mark.parametrize(
    "restrict_users", [block_freelancer, block_employer, suspend_employer]
)


def test_repeated_client_id_returns_the_stored_message(chat, employer, freelancer):
    first_message = create_message(chat, employer)

    second_message = create_message(chat, employer, client_id=first_message.client_id)

    assert second_message == first_message
    assert chat.members.get(user=freelancer).unread_count == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_duplicates_store_one_message(chat, employer):
    send_duplicate = partial(create_message, chat, employer, client_id=uuid4())

    results = run_concurrently(send_duplicate, send_duplicate, send_duplicate)

    assert results == [chat.messages.get()] * 3


@pytest.mark.django_db(transaction=True)
def test_concurrent_messages_and_events_get_a_gapless_sequence(chat, employer, freelancer):
    sends = [partial(create_message, chat, sender) for sender in (employer, freelancer) * 2]

    run_concurrently(*sends, partial(create_contract_event, chat))

    assert sorted(chat.messages.values_list("seq", flat=True)) == [1, 2, 3, 4, 5]


def test_text_message_takes_five_queries(chat, employer, django_assert_num_queries):
    savepoint_query_count = 2

    with django_assert_num_queries(5 + savepoint_query_count):
        create_message(chat, employer)


def test_non_member_cannot_send(chat, stranger):
    with pytest.raises(Http404):
        create_message(chat, stranger)


def test_message_needs_text_or_a_file(chat, employer):
    with pytest.raises(EmptyMessageError):
        create_message(chat, employer, "")


def test_file_of_another_user_cannot_be_attached(chat, employer):
    with pytest.raises(UnknownFileError):
        create_message(chat, employer, file_id=StoredFileFactory().id)


@each_restriction
def test_restriction_closes_a_proposal_chat(chat, employer, freelancer, restrict_users):
    restrict_users(employer, freelancer)

    with pytest.raises(ChatClosedError):
        create_message(chat, freelancer)


@each_restriction
def test_restriction_leaves_a_running_contract_chat_open(
    chat, employer, freelancer, restrict_users
):
    create_contract_event(chat)
    restrict_users(employer, freelancer)

    assert create_message(chat, freelancer).seq == 2


def test_block_closes_the_chat_once_the_contract_has_ended(chat, employer, freelancer):
    for kind in (ContractEventKind.FUNDED, ContractEventKind.COMPLETED, ContractEventKind.REFUNDED):
        create_contract_event(chat, kind)
    block_freelancer(employer, freelancer)

    with pytest.raises(ChatClosedError):
        create_message(chat, freelancer)


def test_message_stored_before_a_block_is_still_acknowledged(chat, employer, freelancer):
    message = create_message(chat, freelancer)
    block_freelancer(employer, freelancer)

    assert create_message(chat, freelancer, client_id=message.client_id) == message


def test_contract_event_holds_the_milestone_and_amount(chat):
    create_contract_event(chat, title="الشعار", amount=Decimal(300))

    expected_event = {"kind": "funded", "title": "الشعار", "amount": "300.00", "currency": "SAR"}
    assert chat.messages.get().event == expected_event


def test_read_mark_leaves_only_later_peer_messages_unread(chat, employer, freelancer):
    for sender in (employer, employer, freelancer):
        create_message(chat, sender)
    create_contract_event(chat)

    mark_messages_read(user_id=freelancer.id, chat_id=chat.id, seq=1)

    assert chat.members.get(user=freelancer).unread_count == 1


def test_read_mark_does_not_move_back(chat, employer, freelancer):
    create_message(chat, employer)
    create_message(chat, employer)
    mark_messages_read(user_id=freelancer.id, chat_id=chat.id, seq=2)

    mark_messages_read(user_id=freelancer.id, chat_id=chat.id, seq=1)

    assert chat.members.get(user=freelancer).read_seq == 2


def test_read_mark_stops_at_the_last_message(chat, employer, freelancer):
    create_message(chat, employer)
    create_message(chat, employer)

    mark_messages_read(user_id=freelancer.id, chat_id=chat.id, seq=10**12)

    assert chat.members.get(user=freelancer).read_seq == 2
