"""The interface that a payment provider's adapter implements.

Every call is idempotent and runs outside database transactions and locks.
"""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto

from django.conf import settings
from django.utils.module_loading import import_string

from mithaq.core.money import ZERO
from mithaq.escrow.cards import Card
from mithaq.escrow.models import PaymentFailureReason, PaymentMethod


class GatewayUnavailableError(Exception):
    """A timeout or a server error: the call may or may not have taken effect."""


class GatewayStatus(Enum):
    PENDING = auto()
    REQUIRES_ACTION = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class RefundOutcome(Enum):
    ACCEPTED = auto()
    # Permanent: the same request never succeeds later.
    REFUSED = auto()


@dataclass(frozen=True)
class GatewayResult:
    """SUCCEEDED and FAILED are final. A refund leaves the status SUCCEEDED."""

    status: GatewayStatus
    action_url: str = ""
    failure_reason: PaymentFailureReason = PaymentFailureReason.DECLINED
    charged_amount: Decimal = ZERO
    refunded_amount: Decimal = ZERO


class PaymentGateway(ABC):
    @abstractmethod
    def create_payment(
        self, *, idempotency_key: str, amount: Decimal, currency: str, method: PaymentMethod
    ) -> str:
        """Register a payment without charging it, and return the gateway's reference."""

    @abstractmethod
    def confirm_payment(self, *, reference: str, card: Card | None) -> GatewayResult:
        """Charge the payment at most once. `card` is None for Apple Pay."""

    @abstractmethod
    def get_payment_status(self, *, reference: str) -> GatewayResult:
        """Return the current result. A payment that was never confirmed is PENDING."""

    @abstractmethod
    def refund_payment(
        self, *, reference: str, idempotency_key: str, amount: Decimal
    ) -> RefundOutcome:
        """Return `amount`, which can be a part of the charge, once per `idempotency_key`."""


def get_gateway() -> PaymentGateway:
    gateway_class: type[PaymentGateway] = import_string(settings.PAYMENT_GATEWAY_BACKEND)
    return gateway_class()
