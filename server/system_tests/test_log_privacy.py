"""Production's logging configuration keeps secrets out of the log, also when a backend fails."""

import importlib
import io
import json
import logging
import logging.config
import os
from copy import deepcopy
from unittest.mock import patch

import pytest
from channels.db import database_sync_to_async
from django.contrib.auth.hashers import make_password
from rest_framework.test import APIClient

from config.asgi import application
from dev.backends.gateway import FakePaymentGateway
from dev.backends.payout import FakePayoutProvider
from dev.backends.push import FakePushSender
from dev.backends.sms import FakeSmsSender
from dev.fake_gateway.cards import FakeCard
from mithaq.accounts.services.sessions import start_session
from mithaq.accounts.tasks import deliver_pending_codes
from mithaq.accounts.tests.factories import UserFactory
from mithaq.accounts.tests.support import PASSWORD, PHONE, find_code, get_sms_code
from mithaq.chat.services import notify_unread_message
from mithaq.chat.tests.device import TIMEOUT_SECONDS, Device
from mithaq.chat.tests.factories import create_chat, create_message
from mithaq.core.tests.support import create_idempotency_header
from mithaq.escrow.tests.payment_support import post_hire
from mithaq.notifications.devices import register_device
from mithaq.proposals.tests.factories import ProposalFactory
from mithaq.wallet.tasks import process_unsettled_withdrawals
from mithaq.wallet.tests.factories import IBAN, PayoutMethodFactory, add_available_earning

pytestmark = pytest.mark.django_db(transaction=True)

MESSAGE_TEXT = "meet-me-on-thursday"
PUSH_TOKEN = "push-token-of-the-recipient"
CARD_NUMBER = FakeCard.MADA_APPROVED.value


def import_production_settings():
    variables = {"ALLOWED_HOSTS": "testserver", "EMAIL_HOST": "127.0.0.1"}
    # The module edits this dictionary of the shared settings in place.
    with patch.dict(os.environ, variables), patch.dict("config.settings.base.REST_FRAMEWORK"):
        return importlib.import_module("config.settings.production")


@pytest.fixture
def log(settings, monkeypatch):
    production = import_production_settings()
    stream = io.StringIO()
    configuration = deepcopy(production.LOGGING)
    configuration["handlers"]["console"]["stream"] = stream
    # Production has no dev package, whose fake senders log what they send.
    configuration["loggers"]["dev"] = {"level": "WARNING"}
    loggers = [logging.root, *map(logging.getLogger, configuration["loggers"])]
    levels = {logger: logger.level for logger in loggers}
    for logger in loggers:
        monkeypatch.setattr(logger, "handlers", [])
    logging.config.dictConfig(configuration)
    settings.MIDDLEWARE = production.MIDDLEWARE
    # A task's failure is then logged by Celery, as in a worker.
    settings.CELERY_TASK_EAGER_PROPAGATES = False
    yield stream
    for logger, level in levels.items():
        logger.setLevel(level)


def create_http_client(user=None):
    headers = {"Authorization": f"Bearer {start_session(user=user).access}"} if user else {}
    return APIClient(raise_request_exception=False, headers=headers)


def raise_with_arguments(*args, **kwargs):
    """Fail as a vendor's library can: with the request's values in the error and its cause."""
    values = [getattr(value, "__dict__", value) for value in (*args, *kwargs.values())]
    raise RuntimeError(f"Refused {values}") from ValueError(values)


def fail_method(backend, name):
    return patch.object(backend, name, side_effect=raise_with_arguments)


def list_failing_loggers(log):
    entries = map(json.loads, log.getvalue().splitlines())
    return [entry["logger"] for entry in entries if "exception" in entry]


def assert_not_logged(log, *secrets):
    assert log.getvalue(), "The log is empty, so it proves nothing."
    assert [secret for secret in secrets if secret in log.getvalue()] == []


def assert_code_not_logged(log, code):
    """Times and ids hold runs of six digits by chance, so those fields are left out."""
    entries = [json.loads(line) for line in log.getvalue().splitlines()]
    assert code not in str([entry | {"time": None, "request_id": None} for entry in entries])


def test_password_sign_in_logs_no_password_or_token(log):
    user = UserFactory(password=make_password(PASSWORD))
    client = create_http_client()

    client.post("/auth/login", {"email": user.email, "password": f"{PASSWORD}-mistyped"})
    tokens = client.post("/auth/login", {"email": user.email, "password": PASSWORD}).json()
    client.get("/me", headers={"Authorization": f"Bearer {tokens['access']}-expired"})
    renewed = client.post("/auth/refresh", {"refresh": tokens["refresh"]}).json()

    assert_not_logged(log, PASSWORD, tokens["access"], tokens["refresh"], renewed["refresh"])


def test_phone_sign_in_logs_no_code_or_token(log):
    client, phone = create_http_client(), {"phone": PHONE, "country": "SA"}

    client.post("/auth/otp/request", phone)
    reply = client.post("/auth/otp/verify", {**phone, "code": get_sms_code()}).json()

    assert_not_logged(log, PHONE, reply["registration_token"])
    assert_code_not_logged(log, get_sms_code())


def test_failing_sms_sender_logs_no_code(log):
    with fail_method(FakeSmsSender, "send_sms") as send_sms:
        create_http_client().post("/auth/otp/request", {"phone": PHONE, "country": "SA"})
        deliver_pending_codes()

    assert list_failing_loggers(log) == ["celery.app.trace", "mithaq.core.background"]
    assert_not_logged(log, PHONE)
    assert_code_not_logged(log, find_code(send_sms.call_args_list[0].kwargs["text"]))


def test_payment_logs_no_card_number(log):
    proposal = ProposalFactory()

    reply = post_hire(create_http_client(proposal.job.employer), proposal)

    assert reply.status_code == 201
    assert_not_logged(log, CARD_NUMBER)


def test_failing_gateway_logs_no_card_number(log):
    proposal = ProposalFactory()

    with fail_method(FakePaymentGateway, "confirm_payment"):
        post_hire(create_http_client(proposal.job.employer), proposal)

    assert list_failing_loggers(log)
    assert_not_logged(log, CARD_NUMBER)


def test_adding_a_payout_method_logs_no_iban(log):
    user = UserFactory(password=make_password(PASSWORD))
    body = {"kind": "iban", "number": IBAN, "holder_name": "سلمى عادل", "password": PASSWORD}

    reply = create_http_client(user).post("/payout-methods", body)

    assert reply.status_code == 201
    assert_not_logged(log, IBAN, PASSWORD)


def test_failing_payout_provider_logs_no_iban(log):
    method = PayoutMethodFactory()
    add_available_earning(method.user)
    body = {"payout_method_id": method.id, "amount": "100", "currency": "SAR"}

    with fail_method(FakePayoutProvider, "send_payout"):
        create_http_client(method.user).post(
            "/withdrawals", body, headers=create_idempotency_header()
        )
        process_unsettled_withdrawals()

    assert list_failing_loggers(log)
    assert_not_logged(log, IBAN)


def test_failing_push_sender_logs_no_token_or_message_text(log, settings, time_machine):
    chat = create_chat()
    recipient = chat.members.get(user=chat.proposal.job.employer)
    register_device(user_id=recipient.user_id, session_id=None, token=PUSH_TOKEN, platform="ios")
    message = create_message(chat, chat.proposal.freelancer, MESSAGE_TEXT)
    time_machine.move_to(message.created_at + settings.UNREAD_MESSAGE_PUSH_DELAY * 2)

    with fail_method(FakePushSender, "send_push"):
        notify_unread_message(recipient.id)

    assert "builtins.RuntimeError" in log.getvalue()
    assert_not_logged(log, PUSH_TOKEN, MESSAGE_TEXT)


async def test_chat_logs_no_token_or_message_text(log):
    chat = await database_sync_to_async(create_chat)()
    tokens = await database_sync_to_async(start_session)(user=chat.proposal.freelancer)
    device = Device(application, "/socket")
    await device.connect(TIMEOUT_SECONDS)
    await device.send_frame("session.start", token=tokens.access)

    await device.send_message(chat, text=MESSAGE_TEXT)
    await device.receive_event("message.ack")
    with patch("mithaq.chat.services.send_message", side_effect=raise_with_arguments):
        await device.send_message(chat, text=MESSAGE_TEXT)
        await device.receive_event("error")
    await device.disconnect(timeout=TIMEOUT_SECONDS)

    assert list_failing_loggers(log) == ["mithaq.chat.consumer"]
    assert_not_logged(log, tokens.access, MESSAGE_TEXT)
