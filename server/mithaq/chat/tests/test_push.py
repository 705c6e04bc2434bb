from unittest.mock import patch

import pytest
from django.conf import settings
from django.utils import timezone

from mithaq.chat.services import mark_messages_read
from mithaq.chat.tasks import notify_unread_messages
from mithaq.chat.tests.factories import create_contract_event, create_message


@pytest.fixture
def send_push():
    with patch("mithaq.chat.services.send_push_only", autospec=True) as mock:
        yield mock


@pytest.fixture
def notify_after_delay(time_machine):
    def run_task_after_delay():
        time_machine.move_to(timezone.now() + settings.UNREAD_MESSAGE_PUSH_DELAY)
        notify_unread_messages()

    return run_task_after_delay


def test_unread_messages_send_one_push_with_the_newest_text(
    chat, employer, freelancer, send_push, notify_after_delay
):
    create_message(chat, employer, "الأولى")
    create_message(chat, employer, "الثانية")

    notify_after_delay()
    notify_after_delay()

    [push] = send_push.call_args_list
    assert (push.kwargs["user_id"], push.kwargs["payload"]["preview"]) == (freelancer.id, "الثانية")


def test_unread_message_publishes_a_change_event(chat, employer, freelancer, notify_after_delay):
    create_message(chat, employer)

    with patch("mithaq.chat.services.publish_change", autospec=True) as publish_change:
        notify_after_delay()

    publish_change.assert_called_once_with(user_ids=[freelancer.id], resources=["chats"])


def test_no_push_is_sent_before_the_delay(chat, employer, send_push):
    create_message(chat, employer)

    notify_unread_messages()

    send_push.assert_not_called()


def test_read_message_sends_no_push(chat, employer, freelancer, send_push, notify_after_delay):
    create_message(chat, employer)
    mark_messages_read(user_id=freelancer.id, chat_id=chat.id, seq=1)

    notify_after_delay()

    send_push.assert_not_called()


def test_contract_event_sends_no_chat_push(chat, send_push, notify_after_delay):
    create_contract_event(chat)

    notify_after_delay()

    send_push.assert_not_called()
