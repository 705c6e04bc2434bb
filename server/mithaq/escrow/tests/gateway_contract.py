"""Behavior that every PaymentGateway must have.

To test an adapter against its provider's sandbox, subclass `PaymentGatewayContract` under a name
that starts with `Test`, and define the fixtures `gateway`, `approved_card`, `declined_card` and
`action_card`.
"""

from decimal import Decimal
from uuid import uuid4

from mithaq.escrow.gateway import GatewayStatus, RefundOutcome
from mithaq.escrow.models import PaymentMethod

AMOUNT = Decimal("307.50")


def create_payment(gateway, idempotency_key=None):
    return gateway.create_payment(
        idempotency_key=idempotency_key or str(uuid4()),
        amount=AMOUNT,
        currency="SAR",
        method=PaymentMethod.VISA,
    )


def charge_card(gateway, card):
    reference = create_payment(gateway)
    gateway.confirm_payment(reference=reference, card=card)
    return reference


def refund_payment(gateway, reference, amount, idempotency_key=None):
    return gateway.refund_payment(
        reference=reference, idempotency_key=idempotency_key or str(uuid4()), amount=Decimal(amount)
    )


class PaymentGatewayContract:
    def test_create_returns_same_reference_for_same_key(self, gateway):
        key = str(uuid4())

        assert create_payment(gateway, key) == create_payment(gateway, key)

    def test_unconfirmed_payment_is_pending_and_uncharged(self, gateway):
        result = gateway.get_payment_status(reference=create_payment(gateway))

        assert (result.status, result.charged_amount) == (GatewayStatus.PENDING, 0)

    def test_repeated_confirmation_charges_once(self, gateway, approved_card):
        reference = charge_card(gateway, approved_card)

        result = gateway.confirm_payment(reference=reference, card=approved_card)

        assert (result.status, result.charged_amount) == (GatewayStatus.SUCCEEDED, AMOUNT)

    def test_decline_is_final(self, gateway, declined_card, approved_card):
        reference = charge_card(gateway, declined_card)

        result = gateway.confirm_payment(reference=reference, card=approved_card)

        assert (result.status, result.charged_amount) == (GatewayStatus.FAILED, 0)

    def test_required_action_has_url(self, gateway, action_card):
        result = gateway.get_payment_status(reference=charge_card(gateway, action_card))

        assert result.status == GatewayStatus.REQUIRES_ACTION
        assert result.action_url.startswith("http")

    def test_partial_refunds_add_up(self, gateway, approved_card):
        reference = charge_card(gateway, approved_card)

        outcomes = {refund_payment(gateway, reference, amount) for amount in ("100", "50.25")}

        assert outcomes == {RefundOutcome.ACCEPTED}
        assert gateway.get_payment_status(reference=reference).refunded_amount == Decimal("150.25")

    def test_repeated_refund_key_refunds_once(self, gateway, approved_card):
        reference, key = charge_card(gateway, approved_card), str(uuid4())
        refund_payment(gateway, reference, AMOUNT, key)

        outcome = refund_payment(gateway, reference, AMOUNT, key)

        assert outcome == RefundOutcome.ACCEPTED
        assert gateway.get_payment_status(reference=reference).refunded_amount == AMOUNT

    def test_refund_above_charge_is_refused(self, gateway, approved_card):
        reference = charge_card(gateway, approved_card)

        assert refund_payment(gateway, reference, "307.51") == RefundOutcome.REFUSED

    def test_refund_of_declined_payment_is_refused(self, gateway, declined_card):
        reference = charge_card(gateway, declined_card)

        assert refund_payment(gateway, reference, "1") == RefundOutcome.REFUSED
