import pytest

from mithaq.audit.models import AuditAction, AuditRecord
from mithaq.wallet.models import ManualTransfer, PayoutFailureReason, WithdrawalStatus
from mithaq.wallet.services.payouts import process_withdrawal
from mithaq.wallet.tests.factories import (
    PayoutMethodFactory,
    add_available_earning,
    withdraw_amount,
)


@pytest.fixture
def withdrawal(db, settings):
    settings.PAYOUT_PROVIDER_BACKEND = "mithaq.wallet.manual_provider.ManualPayoutProvider"
    method = PayoutMethodFactory()
    add_available_earning(method.user)
    withdrawal = withdraw_amount(method)
    process_withdrawal(withdrawal.id)
    return withdrawal


@pytest.fixture
def transfer_url(withdrawal):
    return f"/admin/wallet/manualtransfer/{ManualTransfer.objects.get().id}/change/"


def test_page_shows_the_full_destination(console_client, withdrawal, transfer_url):
    assert withdrawal.payout_method.number in console_client.get(transfer_url).text


def test_viewing_the_destination_is_audited(console_client, withdrawal, transfer_url):
    console_client.get(transfer_url)

    assert AuditRecord.objects.get(subject_id=withdrawal.id).action == AuditAction.VIEWED


def test_bank_reference_marks_the_withdrawal_paid(console_client, withdrawal, transfer_url):
    console_client.post(transfer_url, {"reference": "FT2701100042"})

    withdrawal.refresh_from_db()
    assert withdrawal.status == WithdrawalStatus.PAID


def test_failure_returns_the_amount(console_client, withdrawal, transfer_url):
    console_client.post(transfer_url, {"failure_reason": PayoutFailureReason.values[0]})

    assert withdrawal.user.wallets.get().balance == 270


def test_empty_outcome_is_refused(console_client, transfer_url):
    assert "Give either" in console_client.post(transfer_url, {}).text
