"""A refund leaves escrow when it is requested; a task then sends it until the gateway answers."""

from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from mithaq.contracts.locks import lock_contract
from mithaq.contracts.models import Contract, Milestone
from mithaq.core.money import ZERO
from mithaq.escrow.backoff import get_next_retry_time
from mithaq.escrow.gateway import GatewayUnavailableError, RefundOutcome, get_gateway
from mithaq.escrow.models import Payment, PaymentStatus, Refund, RefundStatus
from mithaq.escrow.services.payment_events import notify_refund, publish_payment_change
from mithaq.ledger.posting import Label
from mithaq.ledger.selectors import get_escrow_balance
from mithaq.ledger.services import record_card_refund, record_wallet_refund


@transaction.atomic
def request_refund(
    *, contract: Contract, amount: Decimal, ref_id: UUID, milestone: Milestone | None = None
) -> list[Refund]:
    """Return `amount` from escrow to the employer, once per `ref_id`. A zero amount is a no-op.

    It goes to the payment of `milestone` or, without one, to the contract's newest payments,
    which the gateway is most likely to still refund. The caller holds the contract's lock.
    """
    if earlier_refunds := list(Refund.objects.filter(payment__contract=contract, ref_id=ref_id)):
        return earlier_refunds
    escrow_balance = get_escrow_balance(contract.id)
    if not 0 <= amount <= escrow_balance:
        raise ValueError(f"amount={amount} must be between 0 and escrow_balance={escrow_balance}.")
    payments = contract.payments.filter(status=PaymentStatus.SUCCEEDED).order_by("-created_at")
    if milestone is not None:
        payments = payments.filter(milestone=milestone)

    refunds = []
    remaining_amount = amount
    for payment in payments:
        if share := min(remaining_amount, payment.amount - payment.refunded_amount):
            refunds.append(create_refund(payment=payment, ref_id=ref_id, amount=share))
            remaining_amount -= share
    if remaining_amount:
        raise ValueError(f"amount={amount} exceeds the refundable payments by {remaining_amount}.")
    return refunds


def create_refund(
    *, payment: Payment, ref_id: UUID, amount: Decimal, gateway_fee: Decimal = ZERO
) -> Refund:
    """Refund a part of one payment. The caller holds the contract's lock."""
    refund = Refund.objects.create(
        payment=payment,
        ref_id=ref_id,
        amount=amount,
        gateway_fee=gateway_fee,
        next_attempt_at=timezone.now(),
    )
    payment.refunded_amount += amount
    if payment.refunded_amount == payment.amount:
        payment.status = PaymentStatus.REFUNDED
    payment.save(update_fields=["refunded_amount", "status"])
    record_card_refund(
        refund_id=refund.id,
        contract_id=payment.contract_id,
        currency=payment.currency,
        amount=amount,
        gateway_fee=gateway_fee,
    )
    publish_payment_change(payment)
    return refund


def send_refund(refund_id: UUID) -> None:
    refund = Refund.objects.select_related("payment").get(id=refund_id)
    if refund.status != RefundStatus.PENDING:
        return
    try:
        outcome = get_gateway().refund_payment(
            reference=refund.payment.gateway_ref,
            idempotency_key=str(refund.id),
            amount=refund.total,
        )
    except GatewayUnavailableError:
        Refund.objects.filter(id=refund_id, status=RefundStatus.PENDING).update(
            next_attempt_at=get_next_retry_time(refund.created_at)
        )
    else:
        _settle_refund(refund, outcome)


@transaction.atomic
def _settle_refund(refund: Refund, outcome: RefundOutcome) -> None:
    payment = refund.payment
    contract = lock_contract(payment.contract_id)
    refund.refresh_from_db(fields=["status"])
    if refund.status != RefundStatus.PENDING:
        return
    if outcome == RefundOutcome.ACCEPTED:
        refund.status = RefundStatus.SENT_TO_CARD
    else:
        refund.status = RefundStatus.SENT_TO_WALLET
        record_wallet_refund(
            refund_id=refund.id,
            contract_id=contract.id,
            employer_id=contract.employer_id,
            currency=contract.currency,
            amount=refund.total,
            label=Label(job_title=payment.job.title, milestone_title=payment.milestone_title),
        )
    refund.next_attempt_at = None
    refund.settled_at = timezone.now()
    refund.save(update_fields=["status", "next_attempt_at", "settled_at"])
    notify_refund(refund)
