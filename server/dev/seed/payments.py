"""Hires and payments for the other seed modules."""

from uuid import UUID, uuid4

from dev.backends.gateway import use_transactional_gateway
from dev.fake_gateway.cards import FakeCard, create_order
from mithaq.contracts.models import Contract, Milestone
from mithaq.core.idempotency import IdempotencyKey
from mithaq.core.money import Currency
from mithaq.escrow.checkout import Checkout, get_funding_checkout, get_hire_checkout
from mithaq.escrow.services.payments import PaymentOrder, fund_contract, hire_freelancer
from mithaq.escrow.tasks.payments import send_due_refunds
from mithaq.proposals.models import Proposal


def create_idempotency_key(user_id: UUID) -> IdempotencyKey:
    return IdempotencyKey(user_id=user_id, value=str(uuid4()))


def create_approved_order(checkout: Checkout) -> PaymentOrder:
    is_sar = checkout.job.currency == Currency.SAR
    return create_order(checkout, FakeCard.MADA_APPROVED if is_sar else FakeCard.VISA_APPROVED)


def pay_for_hire(proposal: Proposal, *, card: FakeCard | None = None) -> Contract:
    """Without `card`, the payment is approved."""
    checkout = get_hire_checkout(proposal=proposal, proposal_version=proposal.version)
    with use_transactional_gateway:
        payment = hire_freelancer(
            proposal=proposal,
            proposal_version=proposal.version,
            order=create_order(checkout, card) if card else create_approved_order(checkout),
            key=create_idempotency_key(proposal.job.employer_id),
        )
    return Contract.objects.get(id=payment.contract_id)


def fund_milestone(milestone: Milestone) -> None:
    pay_into_escrow(milestone.contract_id, milestone)
    milestone.refresh_from_db()


def top_up_escrow(contract: Contract) -> None:
    pay_into_escrow(contract.id, None)


def pay_into_escrow(contract_id: UUID, milestone: Milestone | None) -> None:
    contract = Contract.objects.get(id=contract_id)
    checkout = get_funding_checkout(contract=contract, milestone=milestone)
    with use_transactional_gateway:
        fund_contract(
            contract=contract,
            milestone=milestone,
            order=create_approved_order(checkout),
            key=create_idempotency_key(contract.employer_id),
        )


@use_transactional_gateway
def send_refunds() -> None:
    send_due_refunds()
