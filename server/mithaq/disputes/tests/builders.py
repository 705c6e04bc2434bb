from io import BytesIO

from mithaq.audit.tests.factories import claim_subject_case
from mithaq.contracts.tests.builders import create_submitted_milestone
from mithaq.disputes.services import add_statement, open_milestone_dispute
from mithaq.files.services import store_file
from mithaq.ledger.models import Account
from mithaq.ledger.selectors import get_account_totals

OPENING = {"reason": "quality", "description": "الشعار لا يطابق الوصف."}
RULING = "أُنجز نصف العمل المتفق عليه."


def create_dispute(milestone=None, **fields):
    """The employer's dispute of a submitted milestone of 300 SAR."""
    milestone = milestone or create_submitted_milestone()
    return open_milestone_dispute(
        user=milestone.contract.employer, milestone_id=milestone.id, **OPENING, **fields
    )


def reply_to_dispute(dispute):
    add_statement(user=dispute.respondent, dispute_id=dispute.id, text="سلّمت ما اتفقنا عليه.")


def create_decidable_case(agent, dispute):
    reply_to_dispute(dispute)
    return claim_subject_case(agent, dispute)


def upload_file(user):
    return store_file(owner_id=user.id, name="دليل.txt", source=BytesIO(b"evidence"))


def get_totals():
    """The SAR in escrow, wallets, commission and card refunds."""
    totals = get_account_totals("SAR")
    accounts = (Account.ESCROW, Account.WALLET, Account.COMMISSION, Account.CARD_REFUNDS)
    return tuple(totals[account] for account in accounts)
