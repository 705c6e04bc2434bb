"""Contracts whose escrow was really paid through the services and the fake gateway."""

from dev.fake_gateway.cards import FakeCard, create_order
from mithaq.core.tests.support import create_idempotency_key
from mithaq.escrow.checkout import get_funding_checkout, get_hire_checkout
from mithaq.escrow.services.payments import fund_contract, hire_freelancer
from mithaq.proposals.tests.factories import HourlyProposalFactory, ProposalFactory


def pay_hire(proposal, card=FakeCard.VISA_APPROVED, key=None):
    checkout = get_hire_checkout(proposal=proposal, proposal_version=proposal.version)
    return hire_freelancer(
        proposal=proposal,
        proposal_version=proposal.version,
        order=create_order(checkout, card),
        key=key or create_idempotency_key(proposal.job.employer),
    )


def pay_funding(contract, milestone, card):
    checkout = get_funding_checkout(contract=contract, milestone=milestone)
    return fund_contract(
        contract=contract,
        milestone=milestone,
        order=create_order(checkout, card),
        key=create_idempotency_key(contract.employer),
    )


def fund_milestone(milestone, card=FakeCard.VISA_APPROVED):
    payment = pay_funding(milestone.contract, milestone, card)
    milestone.refresh_from_db()
    return payment


def top_up_contract(contract, card=FakeCard.VISA_APPROVED):
    return pay_funding(contract, None, card)


def hire_and_fund(proposal, card=FakeCard.VISA_APPROVED):
    contract = pay_hire(proposal, card).contract
    contract.refresh_from_db()
    return contract


def create_funded_contract(card=FakeCard.VISA_APPROVED, **proposal_fields):
    """An active contract of two milestones of 300 SAR, the first of them funded."""
    return hire_and_fund(ProposalFactory(**proposal_fields), card)


def create_funded_hourly_contract(card=FakeCard.VISA_APPROVED, **proposal_fields):
    """An active contract of 10 hours a week at 100 SAR, with 1,000 in escrow."""
    return hire_and_fund(HourlyProposalFactory(**proposal_fields), card)
