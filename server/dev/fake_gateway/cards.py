from datetime import date
from enum import StrEnum

from mithaq.escrow.cards import Card
from mithaq.escrow.checkout import Checkout
from mithaq.escrow.models import CheckoutMethod
from mithaq.escrow.services.payments import PaymentOrder


class FakeCard(StrEnum):
    """The numbers that the fake gateway knows. It declines any other."""

    MADA_APPROVED = "4201320111111010"
    MADA_DECLINED = "4201321234411220"
    MADA_INSUFFICIENT_FUNDS = "4201320000311101"
    VISA_APPROVED = "4111111111111111"
    MASTERCARD_APPROVED = "5421080101000000"
    REQUIRES_3D_SECURE = "4000000000003220"
    TIMEOUT_THEN_SUCCESS = "4000000000000077"
    TIMEOUT_THEN_FAILURE = "4000000000000119"
    SUCCESS_AFTER_EXPIRY = "4000000000000259"
    REFUND_REFUSED = "4000000000005126"


def create_card(number: FakeCard) -> Card:
    return Card(
        number=number.value, expiry=date(2039, 12, 1), security_code="123", holder_name="Test User"
    )


def create_order(checkout: Checkout, number: FakeCard) -> PaymentOrder:
    method = CheckoutMethod.MADA if number.name.startswith("MADA") else CheckoutMethod.CARD
    return PaymentOrder(method=method, expected_total=checkout.total, card=create_card(number))
