from decimal import Decimal
from uuid import uuid4

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from dev.fake_gateway.models import FakeCharge, FakeRefund
from mithaq.contracts.models import Contract
from mithaq.escrow.models import Payment, Refund
from mithaq.escrow.reconciliation import find_discrepancies
from mithaq.escrow.services.refunds import request_refund
from mithaq.escrow.tasks.payments import reconcile_ledger, send_due_refunds
from mithaq.escrow.tests.builders import create_funded_contract
from mithaq.ledger.models import EscrowAccount, Wallet, WalletEntryType
from mithaq.ledger.services import record_charge, record_release
from mithaq.wallet.models import Withdrawal
from mithaq.wallet.tests.factories import (
    PayoutMethodFactory,
    add_available_earning,
    withdraw_amount,
)


@pytest.fixture(autouse=True)
def split_contract(db):
    """A milestone of 300 SAR, half released and half refunded."""
    contract = create_funded_contract()
    record_release(
        ref_id=uuid4(),
        entry_type=WalletEntryType.ESCROW_RELEASE,
        contract_id=contract.id,
        freelancer_id=contract.freelancer_id,
        currency="SAR",
        gross=Decimal("150.00"),
        commission_rate=contract.commission_rate,
    )
    request_refund(contract=contract, amount=Decimal("150.00"), ref_id=uuid4())
    send_due_refunds()


def record_orphan_charge():
    record_charge(
        payment_id=uuid4(),
        contract_id=uuid4(),
        currency="SAR",
        amount=Decimal(1),
        gateway_fee=Decimal(0),
    )


def fail_withdrawal_without_reversal():
    method = PayoutMethodFactory()
    add_available_earning(method.user)
    withdraw_amount(method, 100)
    Withdrawal.objects.update(status="failed", settled_at=timezone.now())


def close_contract_without_refund():
    Contract.objects.filter(id=create_funded_contract().id).update(status="cancelled")


def test_command_prints_balance_equation(capsys):
    call_command("reconcile_ledger")

    assert (
        "SAR: charged 307.50 = gateway_fees 7.50 + escrow 0.00 + wallet 135.00 + commission 15.00"
        " + card_refunds 150.00 + withdrawals 0.00"
    ) in capsys.readouterr().out


@pytest.mark.parametrize(
    ("corrupt_data", "expected_text"),
    [
        (lambda: Wallet.objects.update(balance=1), "balance 1.00, entries 135.00"),
        (lambda: EscrowAccount.objects.update(balance=1), "balance 1.00, entries 0.00"),
        (lambda: Payment.objects.update(status="failed"), "charged 0.00, ledger 307.50"),
        (lambda: Payment.objects.update(refunded_amount=0), "refunds 150.00"),
        (lambda: Refund.objects.update(status="sent_to_wallet"), "150.00 to card"),
        (lambda: FakeCharge.objects.update(status="FAILED"), "charged 307.50, gateway 0.00"),
        (lambda: FakeRefund.objects.update(amount=200), "refunded 150.00, gateway 200.00"),
        (record_orphan_charge, "has no payment"),
        (fail_withdrawal_without_reversal, "is failed, ledger 100.00"),
        (close_contract_without_refund, "is not ongoing, escrow 300.00"),
    ],
)
def test_discrepancy_is_reported(corrupt_data, expected_text):
    corrupt_data()

    assert expected_text in "\n".join(find_discrepancies())


def test_command_fails_on_discrepancy():
    Wallet.objects.update(balance=1)

    with pytest.raises(CommandError, match="Reconciliation failed"):
        call_command("reconcile_ledger")


def test_daily_task_emails_operator_about_discrepancy(mailoutbox, settings):
    Wallet.objects.update(balance=1)

    reconcile_ledger()

    assert [message.to for message in mailoutbox] == [[settings.OPERATOR_EMAIL]]


def test_daily_task_sends_nothing_when_ledger_reconciles(mailoutbox):
    reconcile_ledger()

    assert mailoutbox == []
