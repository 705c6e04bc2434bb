"""Applies the gateway's result to a payment, its contract and the ledger, in one transaction."""

from collections.abc import Callable
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from mithaq.contracts.locks import lock_contract
from mithaq.contracts.models import Contract, ContractStatus
from mithaq.contracts.rules import get_fundable_milestone
from mithaq.contracts.services.activation import (
    activate_contract,
    discard_unpaid_contract,
    mark_milestone_funded,
)
from mithaq.core.errors import DomainError
from mithaq.escrow.checkout import accepts_top_up, check_hireable
from mithaq.escrow.gateway import GatewayResult, GatewayStatus
from mithaq.escrow.models import (
    CHARGED_STATUSES,
    Payment,
    PaymentFailureReason,
    PaymentPurpose,
    PaymentStatus,
)
from mithaq.escrow.services.payment_events import (
    notify_failure,
    notify_funding,
    notify_late_refund,
    publish_payment_change,
)
from mithaq.escrow.services.refunds import create_refund
from mithaq.jobs.locks import lock_job
from mithaq.jobs.services import mark_job_filled
from mithaq.ledger.services import record_charge
from mithaq.proposals.services.decisions import mark_proposal_hired

# Registered by higher layers. Each runs under the contract's lock, once the money is in escrow.
TOP_UP_HANDLERS: list[Callable[[Contract], None]] = []


@transaction.atomic
def settle_payment(
    *, payment_id: UUID, result: GatewayResult, should_notify_failure: bool = False
) -> Payment:
    payment = _lock_payment(payment_id)
    if payment.status in CHARGED_STATUSES:
        return payment
    is_in_flight = payment.status == PaymentStatus.INITIATED
    if result.status == GatewayStatus.SUCCEEDED:
        _settle_success(payment)
    elif result.status == GatewayStatus.FAILED:
        payment.next_check_at = None
        if is_in_flight:
            _mark_failed(payment, result.failure_reason, should_notify=should_notify_failure)
    elif is_in_flight and payment.action_url != result.action_url:
        payment.action_url = result.action_url
    else:
        return payment
    payment.save()
    publish_payment_change(payment)
    return payment


@transaction.atomic
def abandon_payment(
    *, payment_id: UUID, reason: PaymentFailureReason, should_notify_failure: bool = False
) -> Payment:
    """Fail an initiated payment whose outcome is unknown, which frees its job and milestone."""
    payment = _lock_payment(payment_id)
    if payment.status == PaymentStatus.INITIATED:
        _mark_failed(payment, reason, should_notify=should_notify_failure)
        if not payment.gateway_ref:
            payment.next_check_at = None
        payment.save()
        publish_payment_change(payment)
    return payment


def _lock_payment(payment_id: UUID) -> Payment:
    job_id, contract_id = Payment.objects.values_list("job", "contract").get(id=payment_id)
    job = lock_job(job_id)
    contract = lock_contract(contract_id)
    contract.job = job
    # The row lock also excludes the write of gateway_ref, which holds neither of the other locks.
    payments = Payment.objects.select_for_update(of=["self"], no_key=True)
    payment = payments.select_related("milestone").get(id=payment_id)
    payment.job, payment.contract = job, contract
    return payment


def _mark_failed(payment: Payment, reason: PaymentFailureReason, *, should_notify: bool) -> None:
    payment.status = PaymentStatus.FAILED
    payment.failure_reason = reason
    payment.action_url = ""
    payment.settled_at = timezone.now()
    if should_notify:
        notify_failure(payment)


def _settle_success(payment: Payment) -> None:
    is_applicable = _is_applicable(payment)
    payment.action_url = ""
    payment.next_check_at = None
    payment.settled_at = timezone.now()
    record_charge(
        payment_id=payment.id,
        contract_id=payment.contract_id,
        currency=payment.currency,
        amount=payment.amount,
        gateway_fee=payment.gateway_fee,
    )
    if is_applicable:
        payment.status = PaymentStatus.SUCCEEDED
        _apply_funding(payment)
        notify_funding(payment)
    else:
        payment.failure_reason = PaymentFailureReason.NO_LONGER_APPLICABLE
        create_refund(
            payment=payment,
            ref_id=payment.id,
            amount=payment.amount,
            gateway_fee=payment.gateway_fee,
        )
        notify_late_refund(payment)


def _is_applicable(payment: Payment) -> bool:
    """An employer who was notified that a payment failed is never bound by its late success."""
    contract = payment.contract
    if payment.status != PaymentStatus.INITIATED:
        return False
    if payment.purpose == PaymentPurpose.TOP_UP:
        return accepts_top_up(contract)
    if payment.purpose == PaymentPurpose.MILESTONE:
        milestone = get_fundable_milestone(contract)
        return milestone is not None and milestone.id == payment.milestone_id
    contract.proposal = payment.job.proposals.select_related("freelancer").get(
        id=contract.proposal_id
    )
    try:
        check_hireable(proposal=contract.proposal, proposal_version=contract.proposal_version)
    except DomainError:
        return False
    return contract.status == ContractStatus.AWAITING_PAYMENT


def _apply_funding(payment: Payment) -> None:
    contract = payment.contract
    if payment.purpose == PaymentPurpose.HIRE:
        activate_contract(contract=contract)
        mark_job_filled(job=payment.job)
        mark_proposal_hired(proposal=contract.proposal)
        for other_contract in payment.job.contracts.exclude(id=contract.id):
            discard_unpaid_contract(contract=lock_contract(other_contract.id))
    if payment.purpose == PaymentPurpose.TOP_UP:
        for handle_top_up in TOP_UP_HANDLERS:
            handle_top_up(contract)
    if payment.milestone is not None:
        mark_milestone_funded(contract=contract, milestone=payment.milestone)
