from decimal import Decimal

import pytest

from mithaq.contracts.models import ContractStatus
from mithaq.contracts.services.activation import (
    activate_contract,
    discard_unpaid_contract,
    mark_milestone_funded,
    prepare_contract,
)
from mithaq.core.errors import ActionNotAllowedError
from mithaq.proposals.tests.factories import ProposalFactory

pytestmark = pytest.mark.django_db


def test_prepared_contract_awaits_payment_with_proposed_milestones():
    contract = prepare_contract(proposal=ProposalFactory())

    assert contract.status == ContractStatus.AWAITING_PAYMENT
    assert [milestone.amount for milestone in contract.milestones.all()] == [300, 300]


def test_preparing_again_applies_edited_terms_to_the_same_rows():
    proposal = ProposalFactory()
    first_milestone = prepare_contract(proposal=proposal).milestones.get(seq=1)
    proposal.milestones.filter(seq=2).delete()
    proposal.milestones.update(amount=Decimal("450.00"))

    contract = prepare_contract(proposal=proposal)

    assert list(contract.milestones.values_list("id", "amount")) == [(first_milestone.id, 450)]


def test_started_contract_cannot_be_prepared_again(contract):
    with pytest.raises(ActionNotAllowedError):
        prepare_contract(proposal=contract.proposal)


def test_discarded_contract_cannot_be_activated():
    contract = prepare_contract(proposal=ProposalFactory())
    discard_unpaid_contract(contract=contract)

    with pytest.raises(ActionNotAllowedError):
        activate_contract(contract=contract)


def test_discard_leaves_started_contract_active(contract):
    discard_unpaid_contract(contract=contract)

    contract.refresh_from_db()
    assert contract.status == ContractStatus.ACTIVE


def test_milestones_are_funded_in_order():
    contract = prepare_contract(proposal=ProposalFactory())

    with pytest.raises(ActionNotAllowedError):
        mark_milestone_funded(contract=contract, milestone=contract.milestones.get(seq=2))
