from decimal import Decimal
from uuid import uuid4

import pytest

from mithaq.ledger.models import TransactionLabel
from mithaq.ledger.posting import Label
from mithaq.ledger.services import erase_labels, record_wallet_refund


@pytest.fixture
def labelled_transaction(user):
    record_wallet_refund(
        refund_id=uuid4(),
        contract_id=uuid4(),
        employer_id=user.id,
        currency="SAR",
        amount=Decimal(150),
        label=Label(job_title="تصميم هوية", milestone_title="الشعار"),
    )
    return user.wallets.get().entries.get().transaction


def test_label_is_stored_beside_transaction(labelled_transaction):
    assert labelled_transaction.label.milestone_title == "الشعار"


def test_erasing_labels_keeps_entries(labelled_transaction):
    erase_labels(contract_ids=[labelled_transaction.contract_id])

    assert not TransactionLabel.objects.exists()
    assert labelled_transaction.entries.count() == 2
