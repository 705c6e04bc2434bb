"""Starts a payment: commit the intent, call the gateway outside all locks, then settle."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.utils import timezone

from mithaq.contracts.locks import lock_contract
from mithaq.contracts.models import Contract, Milestone
from mithaq.contracts.services.activation import prepare_contract
from mithaq.core.idempotency import IdempotencyKey, run_once
from mithaq.escrow.backoff import get_next_retry_time
from mithaq.escrow.cards import Card, get_card_brand
from mithaq.escrow.checkout import Checkout, get_funding_checkout, get_hire_checkout
from mithaq.escrow.errors import (
    CheckoutTotalChangedError,
    PaymentInFlightError,
    PaymentMethodUnavailableError,
)
from mithaq.escrow.gateway import GatewayUnavailableError, get_gateway
from mithaq.escrow.models import (
    CheckoutMethod,
    Payment,
    PaymentFailureReason,
    PaymentMethod,
    PaymentStatus,
)
from mithaq.escrow.selectors import HIRE_PROPOSALS
from mithaq.escrow.services.settlement import abandon_payment, settle_payment
from mithaq.jobs.locks import lock_job
from mithaq.proposals.models import Proposal


@dataclass(frozen=True)
class PaymentOrder:
    """How the employer pays, and the total that checkout showed."""

    method: CheckoutMethod
    expected_total: Decimal
    card: Card | None = None


def hire_freelancer(
    *, proposal: Proposal, proposal_version: int, order: PaymentOrder, key: IdempotencyKey
) -> Payment:
    """Pay the first milestone or week. The contract starts only if the payment succeeds."""

    def record_hire_intent() -> UUID:
        lock_job(proposal.job_id)
        current_proposal = HIRE_PROPOSALS.get(id=proposal.id)
        checkout = get_hire_checkout(proposal=current_proposal, proposal_version=proposal_version)
        contract = prepare_contract(proposal=current_proposal)
        return _record_intent(checkout, contract, contract.milestones.first(), order)

    return _charge_payment(run_once(key, record_hire_intent), order.card)


def fund_contract(
    *, contract: Contract, milestone: Milestone | None, order: PaymentOrder, key: IdempotencyKey
) -> Payment:
    """Pay the next `milestone` or, without one, top up an hourly contract."""

    def record_funding_intent() -> UUID:
        current_contract = lock_contract(contract.id)
        current_milestone = current_contract.milestones.get(id=milestone.id) if milestone else None
        checkout = get_funding_checkout(contract=current_contract, milestone=current_milestone)
        return _record_intent(checkout, current_contract, current_milestone, order)

    return _charge_payment(run_once(key, record_funding_intent), order.card)


def _record_intent(
    checkout: Checkout, contract: Contract, milestone: Milestone | None, order: PaymentOrder
) -> UUID:
    if payment_in_flight := checkout.payment_in_flight:
        raise PaymentInFlightError(payment_id=payment_in_flight.id)
    if order.method not in checkout.methods:
        raise PaymentMethodUnavailableError(method=order.method, currency=contract.currency)
    if order.expected_total != checkout.total:
        raise CheckoutTotalChangedError(total=checkout.total)
    return Payment.objects.create(
        job_id=contract.job_id,
        contract=contract,
        milestone=milestone,
        purpose=checkout.purpose,
        currency=contract.currency,
        amount=checkout.amount,
        gateway_fee=checkout.gateway_fee,
        method=_get_payment_method(order),
        card_last_four=order.card.last_four if order.card else "",
        next_check_at=get_next_retry_time(timezone.now()),
    ).id


def _get_payment_method(order: PaymentOrder) -> PaymentMethod:
    if order.method == CheckoutMethod.CARD and order.card:
        return get_card_brand(order.card)
    return PaymentMethod(order.method)


def _charge_payment(payment_id: UUID, card: Card | None) -> Payment:
    """Each step is idempotent, so a repeated request resumes an interrupted payment."""
    reference = _register_with_gateway(Payment.objects.get(id=payment_id))
    if reference is None:
        return Payment.objects.get(id=payment_id)
    try:
        result = get_gateway().confirm_payment(reference=reference, card=card)
    except GatewayUnavailableError:
        # The outcome is unknown, so the payment stays initiated until a status check.
        return Payment.objects.get(id=payment_id)
    return settle_payment(payment_id=payment_id, result=result)


def _register_with_gateway(payment: Payment) -> str | None:
    """Return the gateway's reference, or None if `payment` must not be confirmed.

    The reference commits before any charge, so a payment without one was never charged.
    """
    if payment.status != PaymentStatus.INITIATED:
        return None
    if payment.gateway_ref:
        return str(payment.gateway_ref)
    try:
        reference = get_gateway().create_payment(
            idempotency_key=str(payment.id),
            amount=payment.total,
            currency=payment.currency,
            method=PaymentMethod(payment.method),
        )
    except GatewayUnavailableError:
        abandon_payment(payment_id=payment.id, reason=PaymentFailureReason.GATEWAY_UNAVAILABLE)
        return None
    initiated_payment = Payment.objects.filter(id=payment.id, status=PaymentStatus.INITIATED)
    return reference if initiated_payment.update(gateway_ref=reference) else None
