import pytest
from django.db import transaction

from dev.backends.gateway import FakePaymentGateway
from dev.fake_gateway.cards import FakeCard, create_card
from mithaq.escrow.gateway import GatewayStatus
from mithaq.escrow.tests.gateway_contract import PaymentGatewayContract, charge_card, create_payment

pytestmark = pytest.mark.django_db


@pytest.fixture
def gateway():
    return FakePaymentGateway()


@pytest.fixture
def approved_card():
    return create_card(FakeCard.VISA_APPROVED)


@pytest.fixture
def declined_card():
    return create_card(FakeCard.MADA_DECLINED)


@pytest.fixture
def action_card():
    return create_card(FakeCard.REQUIRES_3D_SECURE)


class TestFakePaymentGateway(PaymentGatewayContract):
    pass


def test_call_inside_transaction_raises(gateway):
    with transaction.atomic(), pytest.raises(RuntimeError, match="durable"):
        create_payment(gateway)


@pytest.mark.parametrize(
    ("decision", "expected_status"),
    [("approve", GatewayStatus.SUCCEEDED), ("fail", GatewayStatus.FAILED)],
)
def test_action_page_decides_payment(client, gateway, action_card, decision, expected_status):
    reference = charge_card(gateway, action_card)

    client.post(f"/dev/gateway/{reference}", {"decision": decision})

    assert gateway.get_payment_status(reference=reference).status == expected_status
