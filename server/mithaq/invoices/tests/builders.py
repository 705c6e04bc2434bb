from uuid import uuid4

from dev.fake_gateway.cards import FakeCard
from mithaq.contracts.tests.builders import create_submitted_milestone
from mithaq.escrow.services.refunds import request_refund
from mithaq.escrow.services.release import approve_milestone
from mithaq.escrow.tests.builders import create_funded_contract
from mithaq.ledger.models import LedgerEntry, WalletEntryType


def create_payment(**proposal_fields):
    """A payment of 300 SAR and a fee of 7.50."""
    return create_funded_contract(**proposal_fields).payments.get()


def create_pending_refund(card=FakeCard.VISA_APPROVED):
    """A refund of 150 SAR."""
    (refund,) = request_refund(contract=create_funded_contract(card), amount=150, ref_id=uuid4())
    return refund


def create_commission(**proposal_fields):
    """The wallet entry of a commission of 30 SAR."""
    milestone = create_submitted_milestone(**proposal_fields)
    approve_milestone(user=milestone.contract.employer, milestone_id=milestone.id)
    return LedgerEntry.objects.get(
        transaction__ref_id=milestone.id, type=WalletEntryType.COMMISSION
    )
