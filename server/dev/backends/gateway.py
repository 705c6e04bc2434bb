from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from django.conf import settings
from django.db import transaction
from django.db.models import Sum
from django.test import override_settings
from django.utils import timezone

from dev.fake_gateway.cards import FakeCard
from dev.fake_gateway.models import FakeCharge, FakeRefund
from mithaq.core.money import ZERO
from mithaq.escrow.cards import Card
from mithaq.escrow.gateway import (
    GatewayResult,
    GatewayStatus,
    GatewayUnavailableError,
    PaymentGateway,
    RefundOutcome,
)
from mithaq.escrow.models import PaymentFailureReason, PaymentMethod

TIMEOUT_RESOLUTION_DELAY = timedelta(seconds=8)
LATE_RESOLUTION_DELAY = timedelta(minutes=45)


@dataclass(frozen=True)
class Scenario:
    status: GatewayStatus
    failure_reason: PaymentFailureReason = PaymentFailureReason.DECLINED
    # With a delay, confirm_payment times out and the status is pending until the delay passes.
    delay: timedelta | None = None
    refuses_refunds: bool = False


APPROVAL = Scenario(GatewayStatus.SUCCEEDED)
DECLINE = Scenario(GatewayStatus.FAILED)
ACTION = Scenario(GatewayStatus.REQUIRES_ACTION, PaymentFailureReason.AUTHENTICATION_FAILED)

SCENARIO_BY_NUMBER: dict[str, Scenario] = {
    FakeCard.MADA_APPROVED: APPROVAL,
    FakeCard.MADA_DECLINED: DECLINE,
    FakeCard.MADA_INSUFFICIENT_FUNDS: Scenario(
        GatewayStatus.FAILED, PaymentFailureReason.INSUFFICIENT_FUNDS
    ),
    FakeCard.VISA_APPROVED: APPROVAL,
    FakeCard.MASTERCARD_APPROVED: APPROVAL,
    FakeCard.REQUIRES_3D_SECURE: ACTION,
    FakeCard.TIMEOUT_THEN_SUCCESS: Scenario(
        GatewayStatus.SUCCEEDED, delay=TIMEOUT_RESOLUTION_DELAY
    ),
    FakeCard.TIMEOUT_THEN_FAILURE: Scenario(GatewayStatus.FAILED, delay=TIMEOUT_RESOLUTION_DELAY),
    FakeCard.SUCCESS_AFTER_EXPIRY: Scenario(GatewayStatus.SUCCEEDED, delay=LATE_RESOLUTION_DELAY),
    FakeCard.REFUND_REFUSED: Scenario(GatewayStatus.SUCCEEDED, refuses_refunds=True),
}


class FakePaymentGateway(PaymentGateway):
    # Like a real provider's, its writes survive the caller's rollback: a durable block commits on
    # its own, and raises RuntimeError if the caller has a transaction open.
    is_durable = True

    def create_payment(
        self, *, idempotency_key: str, amount: Decimal, currency: str, method: PaymentMethod
    ) -> str:
        with transaction.atomic(durable=self.is_durable):
            charge, _ = FakeCharge.objects.get_or_create(
                idempotency_key=idempotency_key,
                defaults={"amount": amount, "currency": currency, "method": method},
            )
        return str(charge.id)

    def confirm_payment(self, *, reference: str, card: Card | None) -> GatewayResult:
        scenario = SCENARIO_BY_NUMBER.get(card.number, DECLINE) if card else ACTION
        with transaction.atomic(durable=self.is_durable):
            is_first_call = FakeCharge.objects.filter(id=reference, status="").update(
                status=scenario.status.name,
                failure_reason=scenario.failure_reason,
                visible_at=timezone.now() + scenario.delay if scenario.delay else None,
                refuses_refunds=scenario.refuses_refunds,
            )
        if is_first_call and scenario.delay:
            raise GatewayUnavailableError("confirm_payment timed out.")
        return self.get_payment_status(reference=reference)

    def get_payment_status(self, *, reference: str) -> GatewayResult:
        # A revealed result stays final, also for a process whose clock was not advanced.
        FakeCharge.objects.filter(id=reference, visible_at__lte=timezone.now()).update(
            visible_at=None
        )
        charge = FakeCharge.objects.get(id=reference)
        if not charge.status or charge.visible_at:
            return GatewayResult(GatewayStatus.PENDING)
        status = GatewayStatus[charge.status]
        if status == GatewayStatus.REQUIRES_ACTION:
            return GatewayResult(
                status, action_url=f"{settings.PUBLIC_URL}/dev/gateway/{reference}"
            )
        if status == GatewayStatus.FAILED:
            return GatewayResult(status, failure_reason=PaymentFailureReason(charge.failure_reason))
        return GatewayResult(
            status, charged_amount=charge.amount, refunded_amount=get_refunded_amount(charge)
        )

    def refund_payment(
        self, *, reference: str, idempotency_key: str, amount: Decimal
    ) -> RefundOutcome:
        with transaction.atomic(durable=self.is_durable):
            charge = FakeCharge.objects.select_for_update().get(id=reference)
            is_accepted = (
                charge.status == GatewayStatus.SUCCEEDED.name
                and not charge.refuses_refunds
                and get_refunded_amount(charge) + amount <= charge.amount
            )
            refund, _ = FakeRefund.objects.get_or_create(
                idempotency_key=idempotency_key,
                defaults={"charge": charge, "amount": amount, "is_accepted": is_accepted},
            )
        return RefundOutcome.ACCEPTED if refund.is_accepted else RefundOutcome.REFUSED


class TransactionalPaymentGateway(FakePaymentGateway):
    """Joins the caller's transaction, so a rolled-back seed or test leaves no charge behind."""

    is_durable = False


use_transactional_gateway = override_settings(
    PAYMENT_GATEWAY_BACKEND="dev.backends.gateway.TransactionalPaymentGateway"
)


def get_refunded_amount(charge: FakeCharge) -> Decimal:
    accepted_refunds = charge.refunds.filter(is_accepted=True)
    return Decimal(accepted_refunds.aggregate(total=Sum("amount", default=ZERO))["total"])


def complete_action(reference: str, *, is_approved: bool) -> None:
    status = GatewayStatus.SUCCEEDED if is_approved else GatewayStatus.FAILED
    FakeCharge.objects.filter(id=reference, status=GatewayStatus.REQUIRES_ACTION.name).update(
        status=status.name
    )
